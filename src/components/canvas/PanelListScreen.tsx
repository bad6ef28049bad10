import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { formatRecordPath, listPanelPaths, type PanelPath } from '../../store/model/paths';
import type { Rack } from '../../store/model/records';
import { useInventoryQuery } from '../../store/state/hooks';
import { formatPlacement, joinDetails } from '../i18n/formatters';
import { openScreen } from '../navigation/navigate';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { getEditorHref, getPanelHref } from '../navigation/routes';
import { DetailScreen } from '../room/DetailScreen';
import { Caption, SectionHeading } from '../ui/AppText';
import { TextButton } from '../ui/Button';
import { Card, RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { PanelIconTile } from '../ui/PanelIconTile';
import { SCROLL_CONTENT_PROPS } from '../ui/ScreenContent';
import { Row } from '../ui/Stacks';
import { getRoomGeometry } from './geometry/roomGeometry';

function PanelRow({ path }: { readonly path: PanelPath }): ReactElement {
  const { t } = useTranslation();
  const { panel } = path;
  const portCount = panel.portCount > 0 && t('common.counts.ports', { count: panel.portCount });
  return (
    <ListRow
      hasChevron
      title={panel.name}
      subtitle={joinDetails(formatPlacement(t, panel), portCount)}
      leading={<PanelIconTile panel={panel} />}
      onPress={() => openScreen(getPanelHref(path))}
    />
  );
}

function RackSection({ rack }: { readonly rack: Rack }): ReactElement {
  const { t } = useTranslation();
  const paths = useInventoryQuery(listPanelPaths, rack.id);
  return (
    <View style={styles.section}>
      <Row>
        <SectionHeading style={styles.heading}>
          {joinDetails(rack.name, t('common.ruCount', { value: rack.heightRU }))}
        </SectionHeading>
        <TextButton
          size="small"
          label={t('sites.panels.add')}
          accessibilityLabel={joinDetails(t('sites.panels.add'), rack.name)}
          onPress={() => openScreen(getEditorHref('panels', { parentId: rack.id }))}
        />
      </Row>
      <RowGroup>
        {paths.map((path) => (
          <PanelRow key={path.panel.id} path={path} />
        ))}
      </RowGroup>
      {paths.length === 0 && (
        <Card>
          <Caption>{t('canvas.emptyRack.title')}</Caption>
        </Card>
      )}
    </View>
  );
}

interface PanelListScreenProps {
  readonly roomId: string;
  /** The rack to list first. */
  readonly rackId?: string;
}

/** Every panel of a room, for a screen reader and for names that are too small to tap. */
export function PanelListScreen({ roomId, rackId }: PanelListScreenProps): ReactElement {
  const { t } = useTranslation();
  const geometry = useInventoryQuery(getRoomGeometry, roomId);
  const roomPath = useInventoryQuery(formatRecordPath, roomId);
  const racks = useMemo(() => {
    const roomRacks = geometry?.racks.map(({ rack }) => rack) ?? [];
    return [
      ...roomRacks.filter(({ id }) => id === rackId),
      ...roomRacks.filter(({ id }) => id !== rackId),
    ];
  }, [geometry, rackId]);
  if (!geometry) return <NotFoundScreen />;
  return (
    <DetailScreen roomId={roomId} title={t('sites.panels.heading')} subtitle={roomPath}>
      <FlatList
        {...SCROLL_CONTENT_PROPS}
        data={racks}
        initialNumToRender={2}
        maxToRenderPerBatch={2}
        windowSize={5}
        renderItem={({ item }) => <RackSection rack={item} />}
      />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({ section: { marginBottom: 8 }, heading: { flex: 1 } });
