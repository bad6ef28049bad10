import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PAPER_SIZES } from '../../store/model/printOptions';
import { useInventoryStore } from '../../store/state/hooks';
import { reportWriteFailure } from '../changes/changeFeedback';
import { Screen, type ScreenProps } from '../navigation/Screen';
import { OperationProgress } from '../progress/OperationProgress';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Field } from '../ui/Field';
import { ScrollContent } from '../ui/ScreenContent';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Column } from '../ui/Stacks';
import { usePaperSize } from './usePaperSize';
import { type CreatePrintTask, usePdfSharing } from './usePdfSharing';

function PaperSizeField(): ReactElement {
  const { t } = useTranslation();
  const store = useInventoryStore();
  return (
    <Field label={t('print.paperSize')}>
      <SegmentedControl
        label={t('print.paperSize')}
        options={PAPER_SIZES.map((value) => ({ value, label: t(`print.paperSizes.${value}`) }))}
        value={usePaperSize()}
        onChange={(paperSize) => reportWriteFailure(store.updateSettings({ paperSize }))}
      />
    </Field>
  );
}

interface PrintScreenProps extends Pick<
  ScreenProps,
  'title' | 'subtitle' | 'parentHref' | 'children'
> {
  readonly createTask: CreatePrintTask;
  /** When given, there is nothing to print and the screen shows only this text. */
  readonly emptyMessage: string | false;
  /** Whether an option among `children` has an error. */
  readonly isInvalid?: boolean;
}

/** The options of one document, followed by the paper size and the Share button. */
export function PrintScreen({
  createTask,
  emptyMessage,
  isInvalid,
  children,
  ...screenProps
}: PrintScreenProps): ReactElement {
  const { t } = useTranslation();
  const { operation, isBusy, sharePdf } = usePdfSharing(createTask);
  const bottomBar = (
    <>
      {operation && <OperationProgress operation={operation} />}
      <Button
        icon={Share}
        label={t(isBusy ? 'print.creating' : 'print.share')}
        disabled={isBusy || isInvalid}
        onPress={sharePdf}
      />
    </>
  );
  return (
    <Screen {...screenProps} bottomBar={!emptyMessage && bottomBar}>
      <ScrollContent>
        {emptyMessage ? (
          <EmptyState icon={Printer} title={t('print.nothingToPrint')} message={emptyMessage} />
        ) : (
          <Column gap={16}>
            {children}
            <PaperSizeField />
          </Column>
        )}
      </ScrollContent>
    </Screen>
  );
}
