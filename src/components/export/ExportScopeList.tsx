import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecordCounts } from '../../store/model/changeSet';
import { countRecords, type Inventory } from '../../store/model/inventory';
import type { Building } from '../../store/model/records';
import { useInventoryQuery } from '../../store/state/hooks';
import { formatRecordCounts } from '../i18n/formatters';
import { Caption, SectionHeading } from '../ui/AppText';
import { RowGroup } from '../ui/Card';
import { ChoiceRow } from '../ui/ChoiceRows';
import { CardList } from '../ui/ScreenContent';
import { Column } from '../ui/Stacks';

interface ExportScopeListProps {
  readonly buildings: readonly Building[];
  /** Undefined selects everything. */
  readonly selectedId?: string;
  readonly onSelect: (buildingId: string | undefined) => void;
}

function countMainRecords(inventory: Inventory): Partial<RecordCounts> {
  const tables = ['buildings', 'racks', 'ports', 'patchCables'] as const;
  return Object.fromEntries(tables.map((table) => [table, countRecords(inventory, table)]));
}

export function ExportScopeList({
  buildings,
  selectedId,
  onSelect,
}: ExportScopeListProps): ReactElement {
  const { t } = useTranslation();
  const counts = useInventoryQuery(countMainRecords);
  const header = (
    <>
      <RowGroup>
        <ChoiceRow
          role="radio"
          title={t('csvExport.everything')}
          subtitle={formatRecordCounts(t, counts)}
          isChecked={selectedId === undefined}
          onPress={() => onSelect(undefined)}
        />
      </RowGroup>
      <Column gap={2}>
        <SectionHeading>{t('csvExport.oneBuilding')}</SectionHeading>
        <Caption>{t('csvExport.oneBuildingHint')}</Caption>
      </Column>
    </>
  );
  return (
    <Column isFlexible role="radiogroup" aria-label={t('csvExport.scope')}>
      <CardList
        items={buildings}
        header={header}
        renderRow={({ id, name }) => (
          <ChoiceRow
            role="radio"
            title={name}
            isChecked={id === selectedId}
            onPress={() => onSelect(id)}
          />
        )}
      />
    </Column>
  );
}
