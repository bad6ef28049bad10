import Upload from 'lucide-react-native/icons/upload';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listChildren } from '../../store/model/lookups';
import { ROOT_ID } from '../../store/model/records';
import { useInventoryQuery } from '../../store/state/hooks';
import { navigateBack } from '../navigation/navigate';
import { Screen } from '../navigation/Screen';
import { OperationProgress } from '../progress/OperationProgress';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ScrollContent } from '../ui/ScreenContent';
import { ExportedFiles } from './ExportedFiles';
import { ExportScopeList } from './ExportScopeList';
import { useCsvExport } from './useCsvExport';

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  const buildings = useInventoryQuery(listChildren<'buildings'>, 'buildings', ROOT_ID);
  const [buildingId, setBuildingId] = useState<string>();
  const building = buildings.find(({ id }) => id === buildingId);
  const { preparedExport, operation, isBusy, startExport, shareFile } = useCsvExport();
  const title = t('common.exportCsv');

  if (preparedExport) {
    return (
      <Screen
        title={title}
        bottomBar={<Button label={t('csvImport.done')} onPress={() => navigateBack()} />}
      >
        <ExportedFiles preparedExport={preparedExport} isBusy={isBusy} onShare={shareFile} />
      </Screen>
    );
  }
  const bottomBar = (
    <>
      {operation && <OperationProgress operation={operation} />}
      <Button
        icon={Upload}
        label={t('csvExport.export')}
        disabled={isBusy || buildings.length === 0}
        onPress={() => startExport(building)}
      />
    </>
  );
  return (
    <Screen title={title} bottomBar={bottomBar}>
      {buildings.length > 0 ? (
        <ExportScopeList buildings={buildings} selectedId={building?.id} onSelect={setBuildingId} />
      ) : (
        <ScrollContent>
          <EmptyState
            icon={Upload}
            title={t('sites.buildings.emptyTitle')}
            message={t('sites.nothingToExport')}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
