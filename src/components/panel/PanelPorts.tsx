import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { PanelPath } from '../../store/model/paths';
import { splitIntoChunks } from '../../store/model/splitIntoChunks';
import { listPortSummaries } from '../../store/queries/portSummaries';
import { useInventoryQuery } from '../../store/state/hooks';
import { SIDE_PANE_WIDTH, useHasSidePane } from '../room/sidePane';
import { CardSegment } from '../ui/Card';
import { SCROLL_CONTENT_PROPS } from '../ui/ScreenContent';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Column } from '../ui/Stacks';
import { GUTTER } from '../ui/theme';
import { PortCell } from './PortCell';
import { PortLegend } from './PortLegend';
import { PortListRow } from './PortListRow';

const PORT_VIEWS = ['grid', 'list'] as const;
type PortView = (typeof PORT_VIEWS)[number];

const CELL_GAP = 8;
const MIN_CELL_WIDTH = 76;
/** Divisors of 12, so that the usual port counts fill their last row. */
const COLUMN_COUNTS = [6, 4, 3, 2];
const INITIAL_PORT_COUNT = 24;

function useGridColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = (useHasSidePane() ? SIDE_PANE_WIDTH : width) - 2 * GUTTER + CELL_GAP;
  const columnWidth = MIN_CELL_WIDTH * Math.max(1, fontScale) + CELL_GAP;
  return COLUMN_COUNTS.find((columnCount) => columnCount * columnWidth <= gridWidth) ?? 1;
}

interface PortListProps {
  readonly path: PanelPath;
  readonly view: PortView;
  readonly header: ReactElement;
}

/** One virtualised list serves both views, so its header keeps the focus when the view changes. */
function PortList({ path: { room, panel }, view, header }: PortListProps): ReactElement {
  const { t } = useTranslation();
  const ports = useInventoryQuery(listPortSummaries, panel.id);
  const columnCount = useGridColumnCount();
  const rows = splitIntoChunks(ports, view === 'grid' ? columnCount : 1);
  return (
    <FlatList
      {...SCROLL_CONTENT_PROPS}
      data={rows}
      windowSize={5}
      initialNumToRender={view === 'grid' ? INITIAL_PORT_COUNT / columnCount : undefined}
      renderItem={({ item: row, index }) =>
        view === 'grid' ? (
          <View style={styles.gridRow}>
            {row.map((summary) => (
              <View key={summary.port.id} style={[styles.slot, { width: `${100 / columnCount}%` }]}>
                <PortCell {...summary} room={room} t={t} />
              </View>
            ))}
          </View>
        ) : (
          <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
            {row[0] && <PortListRow {...row[0]} room={room} t={t} />}
          </CardSegment>
        )
      }
      ListHeaderComponent={header}
      ListFooterComponent={
        view === 'grid' ? (
          <PortLegend
            hasReservedPort={ports.some(({ isReserved }) => isReserved)}
            hasPlannedRemoval={ports.some(
              ({ presentCable }) => presentCable?.status === 'plannedRemoval',
            )}
          />
        ) : null
      }
    />
  );
}

interface PanelPortsProps {
  readonly path: PanelPath;
  readonly header: ReactNode;
}

export function PanelPorts({ path, header }: PanelPortsProps): ReactElement {
  const { t } = useTranslation();
  const [view, setView] = useState<PortView>('grid');
  const listHeader = (
    <Column gap={12} style={view === 'grid' ? styles.gridHeader : styles.listHeader}>
      {header}
      <SegmentedControl
        label={t('panel.view')}
        options={PORT_VIEWS.map((value) => ({ value, label: t(`panel.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
    </Column>
  );
  return <PortList path={path} view={view} header={listHeader} />;
}

const styles = StyleSheet.create({
  gridRow: { flexDirection: 'row', marginHorizontal: -CELL_GAP / 2 },
  slot: { padding: CELL_GAP / 2 },
  gridHeader: { marginBottom: 12 - CELL_GAP / 2 },
  listHeader: { marginBottom: 12 },
});
