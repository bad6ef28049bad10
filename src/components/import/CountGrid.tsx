import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ImportPlan } from '../../store/csv/planImport';
import { HIERARCHY_TABLES } from '../../store/model/records';
import { AppText, Caption } from '../ui/AppText';
import { CARD_PADDING, RowGroup } from '../ui/Card';

const COUNTED_TABLES = [...HIERARCHY_TABLES, 'ports', 'patchCables', 'terminations'] as const;
const OUTCOMES = ['added', 'changed', 'unchanged'] as const;

function CountCell({
  count,
  label,
}: {
  readonly count: number;
  readonly label: string;
}): ReactElement {
  const { t } = useTranslation();
  const number = t('common.number', { value: count });
  return (
    <View accessible role="group" aria-label={`${number} ${label}`} style={styles.cell}>
      <AppText size="heading" font="semibold">
        {number}
      </AppText>
      <Caption>{label}</Caption>
    </View>
  );
}

/** The records in a file and, where `outcomeCounts` is given, what a Merge does with them. */
export function CountGrid({
  fileCounts,
  outcomeCounts,
}: Pick<ImportPlan, 'fileCounts'> & Partial<Pick<ImportPlan, 'outcomeCounts'>>): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <View style={styles.grid}>
        {COUNTED_TABLES.map((table) => (
          <CountCell
            key={table}
            count={fileCounts[table]}
            label={t(`csvImport.counts.${table}`, { count: fileCounts[table] })}
          />
        ))}
      </View>
      {outcomeCounts && (
        <View style={styles.grid}>
          {OUTCOMES.map((outcome) => (
            <CountCell
              key={outcome}
              count={outcomeCounts[outcome]}
              label={t(`csvImport.outcomes.${outcome}`, { count: outcomeCounts[outcome] })}
            />
          ))}
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 12, padding: CARD_PADDING },
  cell: { minWidth: '33.3%', maxWidth: '100%', paddingRight: 4 },
});
