import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Screen, SearchButton } from '../navigation/Screen';
import { EmptyState } from '../ui/EmptyState';
import { CardList } from '../ui/ScreenContent';
import { useThemeColors } from '../ui/theme';
import { FindingRow } from './FindingRow';
import { useAuditFindings } from './useAuditFindings';

export function AuditScreen(): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const findings = useAuditFindings();
  // The previous list stays during a new audit, so a correction keeps the scroll position.
  const [listedFindings, setListedFindings] = useState(findings);
  if (findings && findings !== listedFindings) setListedFindings(findings);
  const countText = findings?.length ? t('audit.toReview', { count: findings.length }) : undefined;
  return (
    <Screen
      title={t('common.checkRecords')}
      subtitle={findings ? countText : t('audit.checking')}
      headerActions={<SearchButton />}
    >
      <CardList
        items={listedFindings ?? []}
        renderRow={(finding) => <FindingRow finding={finding} />}
        emptyState={
          findings ? (
            <EmptyState
              icon={CircleCheck}
              title={t('audit.emptyTitle')}
              message={t('audit.emptyMessage')}
            />
          ) : (
            <ActivityIndicator
              size="large"
              aria-label={t('audit.checking')}
              color={colors.accent}
              style={styles.indicator}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ indicator: { flexGrow: 1 } });
