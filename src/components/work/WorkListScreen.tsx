import ListChecks from 'lucide-react-native/icons/list-checks';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import type { CableTotal } from '../../store/queries/work/cableTotals';
import { getWorkList, type WorkRow } from '../../store/queries/work/workList';
import { useInventoryState } from '../../store/state/hooks';
import { formatRackPath } from '../i18n/formatters';
import { openScreen } from '../navigation/navigate';
import { Screen } from '../navigation/Screen';
import { useFocusedQuery } from '../navigation/useFocusedQuery';
import { AppText, SectionHeading } from '../ui/AppText';
import { Button } from '../ui/Button';
import { CardSegment } from '../ui/Card';
import { ColourDot } from '../ui/ColourDot';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { SCROLL_CONTENT_PROPS } from '../ui/ScreenContent';
import { useItemCompletion } from './useItemCompletion';
import { WorkItemRow } from './WorkItemRow';
import { formatCableSpecification } from './workText';

interface WorkSection {
  readonly key: string;
  readonly title: string;
  readonly data: readonly (CableTotal | WorkRow)[];
}

function CableTotalRow({ total }: { readonly total: CableTotal }): ReactElement {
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
}

export function WorkListScreen(): ReactElement {
  const { t } = useTranslation();
  const { itemCount, racks, cableTotals } = useFocusedQuery(getWorkList);
  const completion = useItemCompletion();
  const sections: WorkSection[] = [
    { key: 'totals', title: t('work.cablesToBring'), data: cableTotals },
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
          <SectionHeading style={[styles.heading, section !== sections[0] && styles.laterHeading]}>
            {section.title}
          </SectionHeading>
        )}
        renderItem={({ item, index, section }) => (
          <CardSegment isFirst={index === 0} isLast={index === section.data.length - 1}>
            {'kind' in item ? (
              <WorkItemRow row={item} {...completion} />
            ) : (
              <CableTotalRow total={item} />
            )}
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

const styles = StyleSheet.create({
  heading: { marginBottom: 8 },
  laterHeading: { marginTop: 16 },
  quantity: { minWidth: 26 },
});
