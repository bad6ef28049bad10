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

const PREVIEW_ROW_COUNT = 3;

interface CircuitPreviewsProps {
  readonly plan: SchedulePlan;
  readonly hasPortColumn: boolean;
}

/** The first rows as the circuits that they would become, and a count of the rows that would not. */
export function CircuitPreviews({ plan, hasPortColumn }: CircuitPreviewsProps): ReactElement {
  const { t } = useTranslation();
  const previews = useMemo(() => listCircuitPreviews(plan, PREVIEW_ROW_COUNT), [plan]);
  const { skippedRows, errors } = plan;
  const firstCauses = (errors.length > 1 ? errors.slice(1) : skippedRows)
    .slice(0, PREVIEW_ROW_COUNT)
    .map((rejection) => formatRejection(t, rejection))
    .join('\n');
  if (errors[0]) {
    const message =
      firstCauses && !hasPortColumn ? t('schedule.preview.noPortColumn') : firstCauses;
    return <Banner tone="error" title={formatRejection(t, errors[0])} message={message} />;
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
