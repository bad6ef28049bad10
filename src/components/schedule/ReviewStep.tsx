import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { listPanelPreviews, type PanelPreview } from '../../store/patchSchedule/describePlan';
import type { SchedulePlan } from '../../store/patchSchedule/planSchedule';
import { formatPlacement, formatRackPath, joinDetails } from '../i18n/formatters';
import { FileRow } from '../import/FileRow';
import { ImportPreview } from '../import/ImportPreview';
import { createPreviewSection } from '../import/PreviewList';
import { AppText, Caption } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { TextButton } from '../ui/Button';
import { CARD_PADDING, RowGroup } from '../ui/Card';
import { ChoiceRow } from '../ui/ChoiceRows';
import { ListRow } from '../ui/ListRow';
import { PanelIconTile } from '../ui/PanelIconTile';
import { formatRejection } from './formatRejection';
import { useStepBack } from './useStepBack';

interface ReviewStepProps {
  readonly subject: string;
  readonly plan: SchedulePlan;
  readonly onBack: () => void;
}

function PanelRow({ path, origin }: PanelPreview): ReactElement {
  const { t } = useTranslation();
  const { panel } = path;
  return (
    <ListRow
      leading={<PanelIconTile panel={panel} />}
      title={panel.name}
      subtitle={formatRackPath(path)}
    >
      <Caption>
        {joinDetails(
          formatPlacement(t, panel),
          t('common.counts.ports', { count: panel.portCount }),
        )}
      </Caption>
      <Caption font="medium" color={origin === 'positionGuessed' ? 'warning' : 'accent'}>
        {t(`schedule.panelOrigins.${origin}`)}
      </Caption>
    </ListRow>
  );
}

/** The preview of every import, with the schedule's skipped rows and its panels. */
export function ReviewStep({ subject, plan, onBack }: ReviewStepProps): ReactElement {
  const { t } = useTranslation();
  useStepBack(onBack);
  const [skipsRows, setSkipsRows] = useState(false);
  // The plan's draft inventory must not be read after the commit.
  const [panels] = useState(() => listPanelPreviews(plan));
  const [source] = useState({ rows: plan.conversion?.rows ?? [] });
  const skippedCount = plan.skippedRows.length;
  const guessedCount = panels.filter(({ origin }) => origin === 'positionGuessed').length;
  const sections = [
    createPreviewSection(t('schedule.lists.skipped'), plan.skippedRows, (rejection) => (
      <AppText size="small" style={styles.skippedRow}>
        {formatRejection(t, rejection)}
      </AppText>
    )),
    createPreviewSection(t('schedule.lists.panels'), panels, (panel) => <PanelRow {...panel} />),
  ];
  return (
    <ImportPreview
      source={source}
      mode="merge"
      subject={subject}
      sections={sections}
      isBlocked={skippedCount > 0 && !skipsRows}
    >
      <RowGroup>
        <FileRow name={subject} note={t('schedule.title')}>
          <TextButton label={t('schedule.columns')} onPress={onBack} />
        </FileRow>
      </RowGroup>
      {skippedCount > 0 && (
        <>
          <Banner
            tone="warning"
            title={t('schedule.skippedCount', { count: skippedCount })}
            message={t('schedule.skipHint')}
          />
          <RowGroup>
            <ChoiceRow
              role="checkbox"
              title={t('schedule.skipRows', { count: skippedCount })}
              isChecked={skipsRows}
              onPress={() => setSkipsRows(!skipsRows)}
            />
          </RowGroup>
        </>
      )}
      {guessedCount > 0 && <Caption>{t('schedule.guessedCount', { count: guessedCount })}</Caption>}
    </ImportPreview>
  );
}

const styles = StyleSheet.create({ skippedRow: { padding: CARD_PADDING } });
