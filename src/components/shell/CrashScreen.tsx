import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countRecords } from '../../store/model/inventory';
import { useServices } from '../../store/services/useServices';
import { useInventoryQuery, useInventoryStore } from '../../store/state/hooks';
import { ExportedFiles } from '../export/ExportedFiles';
import { useCsvExport } from '../export/useCsvExport';
import { OperationProgress } from '../progress/OperationProgress';
import { useExclusiveCall } from '../progress/useExclusiveCall';
import { Button, ButtonRow } from '../ui/Button';
import { ScreenFrame } from '../ui/ScreenFrame';
import { BrandHeader } from './BrandHeader';
import { ErrorContent } from './ErrorContent';

function RestartButton(): ReactElement {
  const { t } = useTranslation();
  const store = useInventoryStore();
  const { restartApp } = useServices();
  const { isBusy, callExclusively } = useExclusiveCall();
  return (
    <Button
      icon={RotateCw}
      label={t('settings.crash.restart')}
      disabled={isBusy}
      // Closing waits for the queued writes.
      onPress={() => callExclusively(() => store.close().then(restartApp, restartApp))}
    />
  );
}

/** The router is unmounted here, so nothing on this screen may navigate. */
export function CrashScreen({ errorDetails }: { readonly errorDetails: string }): ReactElement {
  const { t } = useTranslation();
  const hasRecords = useInventoryQuery(countRecords, 'buildings') > 0;
  const { preparedExport, operation, isBusy, startExport, shareFile } = useCsvExport();
  const bottomBar = (
    <>
      {operation && <OperationProgress operation={operation} />}
      <ButtonRow>
        {hasRecords && !preparedExport && (
          <Button
            variant="secondary"
            icon={Upload}
            label={t('common.exportCsv')}
            disabled={isBusy}
            onPress={() => startExport()}
          />
        )}
        <RestartButton />
      </ButtonRow>
    </>
  );
  return (
    <ScreenFrame header={<BrandHeader title={t('common.appName')} />} bottomBar={bottomBar}>
      {preparedExport ? (
        <ExportedFiles preparedExport={preparedExport} isBusy={isBusy} onShare={shareFile} />
      ) : (
        <ErrorContent
          icon={TriangleAlert}
          title={t('settings.crash.title')}
          message={t('settings.crash.message')}
          details={errorDetails}
        />
      )}
    </ScreenFrame>
  );
}
