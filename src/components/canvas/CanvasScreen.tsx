import { router } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, View } from 'react-native';
import { formatRecordPath } from '../../store/model/paths';
import { getParentId, type Room } from '../../store/model/records';
import { useInventoryQuery, useInventoryStore } from '../../store/state/hooks';
import { getPanelListHref, getRoomsHref } from '../navigation/routes';
import { Screen, SearchButton } from '../navigation/Screen';
import { AddLocationButton } from '../sites/LocationList';
import { LOCATION_ICONS } from '../sites/locations';
import { useRecordMenuItems } from '../sites/useRecordMenuItems';
import { EmptyState } from '../ui/EmptyState';
import { MenuButton } from '../ui/Menu';
import { ScrollContent } from '../ui/ScreenContent';
import { createThemedStyles } from '../ui/theme';
import { type CanvasOptions, CanvasSurface } from './CanvasSurface';
import type { Size } from './geometry/rect';
import { getRoomGeometry } from './geometry/roomGeometry';
import { openNewPanelForm } from './openNewPanelForm';

interface CanvasScreenProps extends Omit<CanvasOptions, 'roomId'> {
  readonly room: Room;
  readonly onBack: () => void;
}

/** A hidden view measures zero, so the size keeps its last visible value. */
function useVisibleSize(): [Size | undefined, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>();
  function updateSize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // react-native-svg truncates its size to whole points.
    const width = Math.round(layout.width);
    const height = Math.round(layout.height);
    if (width * height > 0 && (width !== size?.width || height !== size.height))
      setSize({ width, height });
  }
  return [size, updateSize];
}

function EmptyRoom(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <EmptyState
        icon={LOCATION_ICONS.racks}
        title={t('sites.racks.emptyTitle')}
        message={t('sites.racks.emptyMessage')}
      />
    </ScrollContent>
  );
}

/** The header and its menu are those of the focused rack, or else of the room. */
export function CanvasScreen({ room, onBack, ...options }: CanvasScreenProps): ReactElement {
  const styles = useStyles();
  const store = useInventoryStore();
  const geometry = useInventoryQuery(getRoomGeometry, room.id);
  const [size, updateSize] = useVisibleSize();
  const [focusedRackId, setFocusedRackId] = useState(options.rackId);
  const focusedRack = geometry?.racksById.get(focusedRackId ?? '')?.rack;
  const record = focusedRack ?? room;
  const menuItems = useRecordMenuItems(
    focusedRack ? 'racks' : 'rooms',
    record,
    focusedRack ? undefined : () => router.dismissTo(getRoomsHref(room.buildingId)),
  );

  const { onOpenDetail } = options;
  const rackId = geometry?.racks.length === 1 ? geometry.racks[0]?.rack.id : focusedRack?.id;
  const listPanels = useCallback(
    () => onOpenDetail(getPanelListHref(room.id, rackId)),
    [onOpenDetail, room.id, rackId],
  );
  const addPanel = useCallback(
    () => openNewPanelForm(store, room.id, rackId),
    [store, room.id, rackId],
  );

  return (
    <Screen
      isKeyboardIgnored
      title={record.name}
      subtitle={useInventoryQuery(formatRecordPath, getParentId(record))}
      onBack={onBack}
      headerActions={
        <>
          <SearchButton />
          <MenuButton title={record.name} items={menuItems} />
        </>
      }
      bottomBar={!geometry && <AddLocationButton table="racks" parentId={room.id} />}
    >
      {geometry ? (
        <View style={styles.canvas} onLayout={updateSize}>
          {size && (
            <CanvasSurface
              {...options}
              roomId={room.id}
              geometry={geometry}
              size={size}
              onFocusRack={setFocusedRackId}
              onListPanels={listPanels}
              onAddPanel={addPanel}
            />
          )}
        </View>
      ) : (
        <EmptyRoom />
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  canvas: { flex: 1, backgroundColor: colors.canvasBackground },
}));
