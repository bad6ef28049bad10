import type { PortPath } from '../../store/model/paths';
import { requestReveal } from '../../store/state/canvasSelection';
import { openScreen } from '../navigation/navigate';
import { getCanvasHref } from '../navigation/routes';
import { hasSidePane } from './sidePane';

/** Moves the canvas to a port. On a phone the canvas opens above the calling detail screen. */
export function showPortOnCanvas({ room, panel, port }: PortPath): void {
  requestReveal({ panelId: panel.id, portId: port.id });
  if (!hasSidePane()) openScreen(getCanvasHref(room.id));
}
