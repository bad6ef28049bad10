import { type ReactElement, useCallback, useEffect, useMemo, useState } from 'react';
import { PixelRatio } from 'react-native';
import { listUnsortedChildren } from '../../store/model/lookups';
import { countChildren } from '../../store/queries/childCounts';
import { type CanvasSelection, useCanvasSelectionState } from '../../store/state/canvasSelection';
import { useInventoryState } from '../../store/state/hooks';
import { type CanvasActions, CanvasControls } from './CanvasControls';
import { CanvasDrawing } from './CanvasDrawing';
import { EmptyRackHint } from './EmptyRackHint';
import { RACK_WIDTH, RAIL_WIDTH } from './geometry/rackGeometry';
import type { Rect, Size } from './geometry/rect';
import { findPanelRect, findPortRect, type RoomGeometry } from './geometry/roomGeometry';
import { GestureLayer } from './GestureLayer';
import type { RoomView } from './scene/sceneContext';
import { findFocusedRack, listRacksInView } from './scene/viewLocation';
import { type OpenDetail, usePressHandlers } from './usePressHandlers';
import { getDrawingMargin } from './viewport/drawingArea';
import {
  getFitViewport,
  getRackViewport,
  getResizedViewport,
  getViewportLimits,
} from './viewport/targetViewports';
import { useViewport } from './viewport/useViewport';
import { type CanvasVisibility, useViewportTracking } from './viewport/useViewportTracking';
import type { Viewport } from './viewport/viewport';

export type SavedView = Pick<RoomView, 'viewport' | 'size'>;

export interface CanvasOptions {
  readonly roomId: string;
  /** The rack to open on. Without it the canvas opens on the selection, or on the whole room. */
  readonly rackId?: string;
  readonly visibility: CanvasVisibility;
  /** Keeps each room's viewport during a hop to another. */
  readonly savedViewsByRoomId: Map<string, SavedView>;
  readonly onOpenDetail: OpenDetail;
}

interface CanvasSurfaceProps extends CanvasOptions, CanvasActions {
  readonly geometry: RoomGeometry;
  readonly size: Size;
  readonly onFocusRack: (rackId: string | undefined) => void;
}

function getInitialViewport(
  { inventory, geometry, size }: Omit<RoomView, 'viewport'>,
  rackId: string | undefined,
  selection: CanvasSelection | undefined,
): Viewport {
  const panel = rackId ? undefined : inventory.panels.get(selection?.panelId ?? '');
  const placedRack = geometry.racksById.get(rackId ?? panel?.rackId ?? '');
  if (!placedRack) return getFitViewport(geometry.bounds, size);
  const panels = panel ? [panel] : listUnsortedChildren(inventory, 'panels', placedRack.rack.id);
  return getRackViewport(placedRack.rect, panels, size);
}

/** Returns the faceplate of `panelId` at the width of its rack, which includes its RU numbers. */
function findPanelRowRect(
  { inventory, geometry }: RoomView,
  panelId: string | undefined,
): Rect | undefined {
  const rect = findPanelRect(inventory, geometry, panelId ?? '');
  return rect && { ...rect, x: rect.x - RAIL_WIDTH, width: RACK_WIDTH };
}

/**
 * The drawing of a room that has racks, with its gestures and buttons, at a measured `size`.
 * It must not be wrapped in `memo`, where React 19.2 never updates a `useEffectEvent` callback.
 */
export function CanvasSurface({
  roomId,
  rackId,
  geometry,
  size,
  visibility,
  savedViewsByRoomId,
  onOpenDetail,
  onFocusRack,
  ...actions
}: CanvasSurfaceProps): ReactElement {
  // `useInventoryQuery` would also build the scene while the canvas is covered.
  const inventory = useInventoryState((state) => state.inventory);
  const selection = useCanvasSelectionState((state) => state.selection);
  const pendingPanelId = useCanvasSelectionState((state) => state.pendingPanelId);
  const limits = useMemo(() => getViewportLimits(geometry.bounds, size), [geometry, size]);
  const margin = useMemo(() => getDrawingMargin(size, PixelRatio.get()), [size]);
  const [initialViewport] = useState(() => {
    const savedView = savedViewsByRoomId.get(roomId);
    return savedView
      ? getResizedViewport(savedView.viewport, savedView.size, limits)
      : getInitialViewport({ inventory, geometry, size }, rackId, selection);
  });
  const updateFocusedRack = useCallback(
    (viewport: Viewport) => onFocusRack(findFocusedRack({ geometry, viewport, size })?.id),
    [onFocusRack, geometry, size],
  );
  const [viewport, controller] = useViewport(initialViewport, limits, margin, updateFocusedRack);
  useEffect(
    () =>
      function saveViewport(): void {
        savedViewsByRoomId.set(roomId, { viewport: controller.getRestingViewport(), size });
      },
    [savedViewsByRoomId, roomId, controller, size],
  );

  const view = { inventory, geometry, viewport, size };
  const selectedRect = selection?.portId
    ? findPortRect(inventory, geometry, selection.portId)
    : findPanelRowRect(view, selection?.panelId);
  const pendingPanelRect = findPanelRowRect(view, pendingPanelId);
  useViewportTracking(controller, { selectedRect, pendingPanelRect }, visibility);
  const pressHandlers = usePressHandlers(geometry, controller, onOpenDetail);

  const isCovered = visibility === 'covered';
  const racksInView = isCovered ? [] : listRacksInView(view);
  const isEmpty =
    racksInView.length > 0 &&
    racksInView.every(({ rack }) => countChildren(inventory, rack.id) === 0);
  return (
    <>
      <CanvasDrawing
        {...view}
        margin={margin}
        selection={selection}
        liveViewport={controller.liveViewport}
        isCovered={isCovered}
      />
      {/* iOS destroys hidden views, and their gesture recognisers with them. */}
      {!isCovered && <GestureLayer controller={controller} {...pressHandlers} />}
      {isEmpty && <EmptyRackHint />}
      <CanvasControls controller={controller} {...actions} />
    </>
  );
}
