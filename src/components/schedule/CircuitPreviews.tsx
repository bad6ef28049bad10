import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { listCircuitPreviews } from '../../store/patchSchedule/describePlan';
import type { SchedulePlan } from '../../store/patchSchedule/planSchedule';
import { formatRackPath, joinDetails } from '../i18n/formatters';
import { Caption } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { formatRejection } from './formatRejection';

const CIRCUIT_COUNT = 3;

interface CircuitPreviewsProps {
  readonly plan: SchedulePlan;
  readonly hasPortColumn: boolean;
}

/** The first rows as the circuits that they would become, and a count of the rows that would not. */
export function CircuitPreviews({ plan, hasPortColumn }: CircuitPreviewsProps): ReactElement {
  const { t } = useTranslation();
  const previews = useMemo(() => listCircuitPreviews(plan, CIRCUIT_COUNT), [plan]);
  const {
    skippedRows,
    errors: [error],
  } = plan;
  const firstCauses = skippedRows
    .slice(0, CIRCUIT_COUNT)
    .map((row) => formatRejection(t, row))
    .join('\n');
  if (error && skippedRows.length === 0)
    return <Banner tone="error" title={formatRejection(t, error)} />;
  if (error) {
    const message = hasPortColumn ? firstCauses : t('schedule.preview.noPortColumn');
    return <Banner tone="error" title={t('schedule.preview.noUsableRow')} message={message} />;
  }
  return (
    <>
      {previews.length === 0 && <Caption>{t('schedule.preview.noCircuits')}</Caption>}
      <RowGroup>
        {previews.map(({ line, hopNames, rackPath, isPlanned }, index) => (
          <ListRow
            key={index}
            titleFont="medium"
            title={hopNames.join(' → ')}
            subtitle={joinDetails(
              t('csvImport.line', { line }),
              formatRackPath(rackPath),
              isPlanned && t('common.patchStatuses.planned'),
            )}
          />
        ))}
      </RowGroup>
      {skippedRows.length > 0 && (
        <Banner
          tone="warning"
          title={t('schedule.skippedCount', { count: skippedRows.length })}
          message={firstCauses}
        />
      )}
    </>
  );
}
