import type { Panel } from '../../../store/model/records';
import { RU_HEIGHT } from './rackGeometry';
import type { Rect } from './rect';

export const NAME_STRIP_HEIGHT = 14;
/** The distance from a faceplate's left edge to its name and to a full-size first port. */
export const PANEL_PADDING = 15;
const MAX_PORT_SIZE = 18;

const STANDARD_COLUMN_COUNT = 24;
const MAX_COLUMN_COUNT = 48;
const STANDARD_ROWS_PER_RU = 2;
const GROUP_SIZE = 6;
const GRID_LEFT = 12.5;
const GRID_WIDTH = 576;
const GRID_BOTTOM_MARGIN = 3;
const MAX_COLUMN_PITCH = 23;
const MAX_ROW_PITCH = 46;
/** The gap between groups, in column pitches. */
const GROUP_GAP_RATIO = 8 / MAX_COLUMN_PITCH;
/** The line below a port that holds its label, in column pitches. */
const LABEL_HEIGHT_RATIO = 6.5 / MAX_COLUMN_PITCH;

export interface PortGrid {
  readonly portCount: number;
  readonly rowCount: number;
  readonly columnCount: number;
  /** True for two-row equipment, which numbers odd over even. */
  readonly isColumnMajor: boolean;
  readonly columnPitch: number;
  readonly rowPitch: number;
  readonly portSize: number;
  readonly labelHeight: number;
}

export function getPortGrid(panel: Pick<Panel, 'portCount' | 'ruSize' | 'role'>): PortGrid {
  const { portCount, ruSize } = panel;
  const rowCount = Math.max(
    Math.min(Math.ceil(portCount / STANDARD_COLUMN_COUNT), ruSize * STANDARD_ROWS_PER_RU),
    Math.ceil(portCount / MAX_COLUMN_COUNT),
    1,
  );
  const isColumnMajor = panel.role === 'equipment' && rowCount === 2;
  const minColumnCount = isColumnMajor ? 0 : Math.min(portCount, STANDARD_COLUMN_COUNT);
  const columnCount = Math.max(Math.ceil(portCount / rowCount), minColumnCount, 1);
  const widthInPitches = getColumnOffset(columnCount - 1) + 1;
  const columnPitch = Math.min(MAX_COLUMN_PITCH, GRID_WIDTH / widthInPitches);
  const gridHeight = ruSize * RU_HEIGHT - NAME_STRIP_HEIGHT - GRID_BOTTOM_MARGIN;
  const rowPitch = Math.min(MAX_ROW_PITCH, gridHeight / rowCount);
  const labelHeight = columnPitch * LABEL_HEIGHT_RATIO;
  const portSize = Math.min(
    (MAX_PORT_SIZE * columnPitch) / MAX_COLUMN_PITCH,
    rowPitch - labelHeight,
  );
  return {
    portCount,
    rowCount,
    columnCount,
    isColumnMajor,
    columnPitch,
    rowPitch,
    portSize,
    labelHeight,
  };
}

/** Returns the distance of a column from the first one, in column pitches. */
function getColumnOffset(columnIndex: number): number {
  return columnIndex + Math.floor(columnIndex / GROUP_SIZE) * GROUP_GAP_RATIO;
}

export function getPortRowIndex(grid: PortGrid, portNumber: number): number {
  const portIndex = portNumber - 1;
  return grid.isColumnMajor ? portIndex % grid.rowCount : Math.floor(portIndex / grid.columnCount);
}

function getPortColumnIndex(grid: PortGrid, portNumber: number): number {
  const portIndex = portNumber - 1;
  return grid.isColumnMajor ? Math.floor(portIndex / grid.rowCount) : portIndex % grid.columnCount;
}

/** Returns the square of port `portNumber` on the faceplate `panelRect`. */
export function getPortRect(panelRect: Rect, grid: PortGrid, portNumber: number): Rect {
  const { columnPitch, rowPitch, portSize, labelHeight } = grid;
  const cellX = GRID_LEFT + getColumnOffset(getPortColumnIndex(grid, portNumber)) * columnPitch;
  const cellY = NAME_STRIP_HEIGHT + getPortRowIndex(grid, portNumber) * rowPitch;
  return {
    x: panelRect.x + cellX + (columnPitch - portSize) / 2,
    y: panelRect.y + cellY + (rowPitch - portSize - labelHeight) / 2,
    width: portSize,
    height: portSize,
  };
}
