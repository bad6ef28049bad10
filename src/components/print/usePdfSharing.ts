import { useTranslation } from 'react-i18next';
import { getExportFileName } from '../../store/csv/exportFileName';
import type { Inventory } from '../../store/model/inventory';
import type { Task } from '../../store/model/task';
import { useServices } from '../../store/services/useServices';
import { useInventoryState, useInventoryStore } from '../../store/state/hooks';
import { reportShareFailure } from '../progress/reportShareFailure';
import {
  type RunningOperation,
  useCancellableOperation,
} from '../progress/useCancellableOperation';
import { useExclusiveCall } from '../progress/useExclusiveCall';
import type { PrintDocument, PrintOptions } from './document/renderDocument';
import { usePaperSize } from './usePaperSize';

export type CreatePrintTask = (inventory: Inventory, options: PrintOptions) => Task<PrintDocument>;

interface PdfSharing {
  readonly operation?: RunningOperation;
  /** True from the tap until the share sheet closes. */
  readonly isBusy: boolean;
  readonly sharePdf: () => Promise<void>;
}

export function usePdfSharing(createTask: CreatePrintTask): PdfSharing {
  const { t, i18n } = useTranslation();
  const store = useInventoryStore();
  const services = useServices();
  const paperSize = usePaperSize();
  const lengthUnit = useInventoryState((state) => state.settings.lengthUnit);
  const { operation, runOperation } = useCancellableOperation();
  const { isBusy, callExclusively } = useExclusiveCall();

  async function renderAndShare(): Promise<void> {
    const createdAt = services.getCurrentTime();
    const options = { language: i18n.language, paperSize, lengthUnit, createdAt };
    const document = await runOperation(t('print.preparing'), (taskOptions) =>
      store.runExclusiveTask((inventory) => createTask(inventory, options), taskOptions),
    );
    if (!document) return;
    const titleWords = document.title.replace(/[·›]/g, '');
    const name = getExportFileName(createdAt, titleWords).replace(/csv$/, 'pdf');
    await services.sharePdf({ ...document.page, name, html: document.html });
  }

  return {
    operation,
    isBusy,
    sharePdf: () => callExclusively(renderAndShare).catch(reportShareFailure),
  };
}
