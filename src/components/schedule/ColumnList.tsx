import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { listSampleCells } from '../../store/patchSchedule/mapping/columnProfiles';
import {
  assignField,
  LINK_KINDS,
  type ScheduleMapping,
} from '../../store/patchSchedule/mapping/scheduleFields';
import {
  getColumnLetters,
  type ScheduleTable,
} from '../../store/patchSchedule/mapping/scheduleTable';
import { joinDetails } from '../i18n/formatters';
import { abbreviateValue } from '../import/formatLineError';
import { Caption } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { RowGroup } from '../ui/Card';
import { ChipGroup } from '../ui/Chip';
import { Field } from '../ui/Field';
import { ListRow } from '../ui/ListRow';
import { Row } from '../ui/Stacks';
import { formatField, selectField } from './selectField';

const SAMPLE_VALUE_COUNT = 3;

interface ColumnListProps {
  readonly table: ScheduleTable;
  readonly mapping: ScheduleMapping;
  readonly onChange: (mapping: ScheduleMapping) => void;
}

/** Each column with its first values and its field. */
export function ColumnList({ table, mapping, onChange }: ColumnListProps): ReactElement {
  const { t } = useTranslation();
  const sampleCells = useMemo(() => listSampleCells(table), [table]);
  const rows = table.columns.map(({ cellIndex, header }, index) => {
    const field = mapping.fields[index] ?? 'unmapped';
    const title =
      abbreviateValue(header) ||
      t('schedule.unnamedColumn', { letters: getColumnLetters(cellIndex) });
    const values = Array.from(new Set(sampleCells[index]?.filter(Boolean))).slice(
      0,
      SAMPLE_VALUE_COUNT,
    );
    const samples = joinDetails(...values.map(abbreviateValue)) || t('schedule.noValues');
    async function changeField(): Promise<void> {
      const newField = await selectField(t, { title, message: samples }, field);
      if (newField) onChange(assignField(mapping, index, newField));
    }
    const label = formatField(t, field);
    return (
      <ListRow key={cellIndex} title={title} hasChevron onPress={changeField}>
        <Row isWrapping gap={4} style={styles.details}>
          <Caption numberOfLines={2} style={styles.samples}>
            {samples}
          </Caption>
          {field === 'unmapped' ? (
            <Caption font="semibold">{label}</Caption>
          ) : (
            <Badge label={label} tone={field === 'ignored' ? 'warning' : 'accent'} />
          )}
        </Row>
      </ListRow>
    );
  });
  return (
    <>
      <RowGroup>{rows}</RowGroup>
      {mapping.fields.includes('far.port') && (
        <Field label={t('schedule.linkKinds.label')} hint={t('schedule.linkKinds.hint')}>
          <ChipGroup
            label={t('schedule.linkKinds.label')}
            options={LINK_KINDS.map((value) => ({
              value,
              label: t(
                value === 'patchCable' ? 'common.patchCable' : `schedule.linkKinds.${value}`,
              ),
            }))}
            value={mapping.linkKind}
            onChange={(linkKind) => onChange({ ...mapping, linkKind })}
          />
        </Field>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  details: { justifyContent: 'space-between' },
  samples: { flexShrink: 1, paddingRight: 8 },
});
