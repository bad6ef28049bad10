import type { Href } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { scheduleOnUI } from 'react-native-worklets';
import type { Inventory } from '../../store/model/inventory';
import { listUnsortedChildren } from '../../store/model/lookups';
import { getPanelPath, getPortPath } from '../../store/model/paths';
import { getPortId, type Rack } from '../../store/model/records';
import { useServices } from '../../store/services/useServices';
import { useInventoryStore } from '../../store/state/hooks';
import { joinDetails } from '../i18n/formatters';
import { i18n } from '../i18n/i18n';
import { createLinkItem } from '../navigation/createLinkItem';
import { getEditorHref, getPanelHref, getPortHref } from '../navigation/routes';
import { showMenu } from '../ui/Menu';
import { RU_HEIGHT } from './geometry/rackGeometry';
import type { RoomGeometry } from './geometry/roomGeometry';
import { hitTestScene, type SceneHit } from './scene/hitTestScene';
import { getRackViewport } from './viewport/targetViewports';
import type { PressHandlers } from './viewport/useCanvasGesture';
import type { ViewportController } from './viewport/useViewport';
import { getDetailLevel } from './viewport/viewport';

/** Opens a detail screen in place of any open one. Without `href`, it clears the selection. */
export type OpenDetail = (href?: Href) => void;

/** In points. A finger cannot aim at a thinner panel, and its name is illegible. */
const MIN_TAPPABLE_PANEL_HEIGHT = 4;

function shouldZoomToRack(hit: SceneHit, scale: number): boolean {
  return hit.kind === 'panel'
    ? hit.panel.ruSize * RU_HEIGHT * scale < MIN_TAPPABLE_PANEL_HEIGHT
    : getDetailLevel(scale) === 'panels';
}

function getDetailHref(inventory: Inventory, hit: SceneHit | undefined): Href | undefined {
  if (hit?.kind === 'port') {
    const path = getPortPath(inventory, getPortId(hit.panel.id, hit.portNumber));
    return path && getPortHref(path);
  }
  const path = hit?.kind === 'panel' ? getPanelPath(inventory, hit.panel.id) : undefined;
  return path && getPanelHref(path);
}

function offerNewPanel(rack: Rack, ruPosition: number): Promise<void> {
  const { t } = i18n;
  const title = joinDetails(rack.name, t('common.ruPosition', { position: ruPosition }));
  const href = getEditorHref('panels', { parentId: rack.id, ruPosition: String(ruPosition) });
  return showMenu({ title }, [
    createLinkItem({ label: t('canvas.addPanelHere'), icon: Plus, href }),
  ]);
}

export function usePressHandlers(
  geometry: RoomGeometry,
  { animateTo, limits }: ViewportController,
  openDetail: OpenDetail,
): PressHandlers {
  const store = useInventoryStore();
  const { triggerHaptic } = useServices();
  return useMemo(
    (): PressHandlers => ({
      onTap: (point, viewport) => {
        const { inventory } = store;
        const hit = hitTestScene({ inventory, geometry, viewport }, point);
        if (!hit || !shouldZoomToRack(hit, viewport.scale)) {
          return openDetail(getDetailHref(inventory, hit));
        }
        const { rack, rect } = hit.placedRack;
        const panels = listUnsortedChildren(inventory, 'panels', rack.id);
        scheduleOnUI(animateTo, getRackViewport(rect, panels, limits.size));
      },
      onLongPress: (point, viewport) => {
        const hit = hitTestScene({ inventory: store.inventory, geometry, viewport }, point);
        if (hit?.kind !== 'emptyRU') return;
        triggerHaptic();
        void offerNewPanel(hit.placedRack.rack, hit.ruPosition);
      },
    }),
    [store, geometry, animateTo, limits, openDetail, triggerHaptic],
  );
}
