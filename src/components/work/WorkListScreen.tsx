import ListChecks from 'lucide-react-native/icons/list-checks';
import Printer from 'lucide-react-native/icons/printer';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import type { CableTotal } from '../../store/queries/work/cableTotals';
import { getWorkList, type WorkRow } from '../../store/queries/work/workList';
import { useInventoryState } from '../../store/state/hooks';
import { formatRackPath } from '../i18n/formatters';
import { openScreen } from '../navigation/navigate';
import { Screen, SearchButton } from '../navigation/Screen';
import { useFocusedQuery } from '../navigation/useFocusedQuery';
import { AppText, SectionHeading } from '../ui/AppText';
import { Button, TextButton } from '../ui/Button';
import { CardSegment } from '../ui/Card';
import { ColourDot } from '../ui/ColourDot';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { SCROLL_CONTENT_PROPS } from '../ui/ScreenContent';
import { Row } from '../ui/Stacks';
import { ItemCompletionProvider } from './ItemCompletionProvider';
import { WorkItemRow } from './WorkItemRow';
import { formatCableSpecification } from './workText';

/** Further totals are hidden at first, so that the first item is on the screen. */
const COLLAPSED_TOTAL_COUNT = 3;

interface WorkSection {
  readonly key: string;
  readonly title: string;
  readonly action?: ReactElement | false;
  readonly data: readonly (CableTotal | WorkRow)[];
}

const CableTotalRow = memo(function CableTotalRow(total: CableTotal): ReactElement {
  const { t } = useTranslation();
  const lengthUnit = useInventoryState((state) => state.settings.lengthUnit);
  return (
    <ListRow
      title={formatCableSpecification(t, total, lengthUnit) || t('common.patchCable')}
      titleFont="regular"
      leading={
        <AppText font="semibold" style={styles.quantity}>
          {t('work.quantity', { value: total.cableCount })}
        </AppText>
      }
      trailing={<ColourDot colour={total.colour} size={16} />}
    />
  );
});

const SectionHeader = memo(function SectionHeader({
  title,
  action,
  isFirst,
}: Pick<WorkSection, 'title' | 'action'> & { readonly isFirst: boolean }): ReactElement {
  return (
    <Row style={[!action && styles.heading, !isFirst && styles.laterHeading]}>
      <SectionHeading style={styles.title}>{title}</SectionHeading>
      {action}
    </Row>
  );
});

function useTotalsSection(totals: readonly CableTotal[]): WorkSection {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return {
    key: 'totals',
    title: t('work.cablesToBring'),
    action: totals.length > COLLAPSED_TOTAL_COUNT && (
      <TextButton
        size="small"
        label={
          isExpanded ? t('work.showFewerTotals') : t('work.showAllTotals', { value: totals.length })
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
    ),
    data: isExpanded ? totals : totals.slice(0, COLLAPSED_TOTAL_COUNT),
  };
}

function WorkList(): ReactElement {
  const { t } = useTranslation();
  const { itemCount, racks, cableTotals } = useFocusedQuery(getWorkList);
  const totalsSection = useTotalsSection(cableTotals);
  const sections: WorkSection[] = [
    totalsSection,
    ...racks.map(({ path, rows }) => ({
      key: path.rack.id,
      title: formatRackPath(path),
      data: rows,
    })),
  ].filter(({ data }) => data.length > 0);
  return (
    <Screen
      title={t('common.workList')}
      subtitle={itemCount > 0 ? t('work.itemCount', { count: itemCount }) : undefined}
      headerActions={<SearchButton />}
      bottomBar={
        itemCount > 0 && (
          <Button
            variant="secondary"
            icon={Printer}
            label={t('work.print')}
            onPress={() => openScreen('/print/work')}
          />
        )
      }
    >
      <SectionList
        {...SCROLL_CONTENT_PROPS}
        sections={sections}
        windowSize={5}
        stickySectionHeadersEnabled={false}
        renderSectionHeader={({ section }) => (
          <SectionHeader
            title={section.title}
            action={section.action}
            isFirst={section === sections[0]}
          />
        )}
        renderItem={({ item, index, section }) => (
          <CardSegment isFirst={index === 0} isLast={index === section.data.length - 1}>
            {'kind' in item ? <WorkItemRow row={item} /> : <CableTotalRow {...item} />}
          </CardSegment>
        )}
        ListEmptyComponent={
          <EmptyState
            icon={ListChecks}
            title={t('work.emptyTitle')}
            message={t('work.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

/** The provider is outermost, so that a commit does not render every control through its context. */
export function WorkListScreen(): ReactElement {
  return (
    <ItemCompletionProvider>
      <WorkList />
    </ItemCompletionProvider>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: 8 },
  laterHeading: { marginTop: 16 },
  title: { flex: 1 },
  quantity: { minWidth: 26 },
});
