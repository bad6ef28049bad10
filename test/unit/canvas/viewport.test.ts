import { getRackRect, getSlotRect } from '../../../src/components/canvas/geometry/rackGeometry';
import {
  containsPoint,
  getBottom,
  getRight,
  type Rect,
} from '../../../src/components/canvas/geometry/rect';
import {
  getDrawingMargin,
  isDrawingInsufficient,
  STAGE_UNIT,
} from '../../../src/components/canvas/viewport/drawingArea';
import {
  getFitViewport,
  getPanelViewport,
  getRackViewport,
  getResizedViewport,
  getViewportLimits,
  panIntoView,
} from '../../../src/components/canvas/viewport/targetViewports';
import {
  clampViewport,
  getViewCentre,
  getVisibleRect,
  MAX_SCALE,
  panViewport,
  toRoomPoint,
  type Viewport,
  zoomViewport,
} from '../../../src/components/canvas/viewport/viewport';
import { PHONE_CANVAS_SIZE as SIZE } from '../../support/roomViews';

const RACK_RECT = getRackRect({ heightRU: 42 });
const LIMITS = getViewportLimits(RACK_RECT, SIZE);

function isFullyVisible(rect: Rect, viewport: Viewport) {
  const visibleRect = getVisibleRect(viewport, SIZE);
  return (
    containsPoint(visibleRect, rect) &&
    containsPoint(visibleRect, { x: getRight(rect), y: getBottom(rect) })
  );
}

test('the margin is a quarter of the view on a phone', () => {
  expect(getDrawingMargin({ width: 400, height: 800 }, 3)).toEqual({ x: 100, y: 200 });
});

test.each([
  [1376, 1032, 2],
  [1480, 924, 2],
  [412, 915, 3.5],
])(
  'the bitmap of a %i × %i pt view at %d× stays within 10 megapixels',
  (width, height, pixelRatio) => {
    const margin = getDrawingMargin({ width, height }, pixelRatio);
    const pixelCount = (width + 2 * margin.x) * (height + 2 * margin.y) * pixelRatio ** 2;
    expect(pixelCount).toBeLessThanOrEqual(10_000_000);
    expect(pixelCount).toBeGreaterThan(9_900_000);
  },
);

test('a drawing suffices until the margin runs out or the detail level changes', () => {
  const drawn = { x: 0, y: 1000, scale: 1 };
  const isInsufficient = (live: Viewport) =>
    isDrawingInsufficient(drawn, live, SIZE, { x: 97, y: 195 });
  const zoomBy = (factor: number) => zoomViewport(drawn, factor, getViewCentre(SIZE), LIMITS);
  expect([panViewport(drawn, 97, -195), zoomBy(1.5), zoomBy(0.7)].filter(isInsufficient)).toEqual(
    [],
  );
  const exceeding = [
    panViewport(drawn, -98, 0),
    panViewport(drawn, 0, 196),
    zoomBy(1.51),
    zoomBy(0.65),
  ];
  expect(exceeding.filter(isInsufficient)).toEqual(exceeding);
});

test.each([
  [2, 2],
  [100, 8],
  [0.01, 0.25],
])('zooming by %d gives scale %d and keeps the focal point in place', (factor, expectedScale) => {
  const viewport = { x: -40, y: 900, scale: 1 };
  const focalPoint = { x: 80, y: 600 };
  const zoomed = zoomViewport(viewport, factor, focalPoint, LIMITS);
  expect(zoomed.scale).toBe(expectedScale);
  expect(toRoomPoint(zoomed, focalPoint)).toEqual(toRoomPoint(viewport, focalPoint));
});

test('the centre of the view cannot leave the room', () => {
  const viewport = clampViewport({ x: 9000, y: -9000, scale: 2 }, LIMITS);
  expect(toRoomPoint(viewport, getViewCentre(SIZE))).toEqual({ x: 0, y: 0 });
});

test.each([40, 1000])('a room of %i racks fits, at a scale that Android can apply', (rackCount) => {
  const bounds = { ...RACK_RECT, width: getRight(getRackRect({ heightRU: 42 }, rackCount - 1)) };
  const viewport = getFitViewport(bounds, SIZE);
  expect(isFullyVisible(bounds, viewport)).toBe(true);
  expect(getViewportLimits(bounds, SIZE).minScale).toBe(viewport.scale);
  expect(Math.min(viewport.scale * STAGE_UNIT, 1 / (MAX_SCALE * STAGE_UNIT)) ** 2).toBeGreaterThan(
    1e-5,
  );
});

test.each([
  [320, 0.5],
  [390, 366 / 656],
  [1180, 1.5],
])('a focused rack opens %i pt wide at scale %d', (width, expectedScale) => {
  expect(getRackViewport(RACK_RECT, [], { ...SIZE, width }).scale).toBe(expectedScale);
});

test.each([[[42]], [[10]], [[1]], [[12, 30]]])(
  'a focused rack opens with its panels at RU %j in view',
  (ruPositions) => {
    const panels = ruPositions.map((ruPosition) => ({ ruPosition, ruSize: 1 }));
    const viewport = getRackViewport(RACK_RECT, panels, SIZE);
    expect(
      panels.filter((panel) => isFullyVisible(getSlotRect(RACK_RECT, panel), viewport)),
    ).toEqual(panels);
  },
);

test('panIntoView moves only for a rectangle that is out of view', () => {
  const viewport = { x: 0, y: 0, scale: 2 };
  const rect = { x: 100, y: 100, width: 18, height: 18 };
  expect(panIntoView(rect, viewport, SIZE)).toEqual(viewport);
  const distantRect = { ...rect, x: 5000, y: -700 };
  expect(isFullyVisible(distantRect, panIntoView(distantRect, viewport, SIZE))).toBe(true);
});

test('getPanelViewport keeps the scale, and moves only for a panel that is out of view', () => {
  const viewport = getRackViewport(RACK_RECT, [], SIZE);
  const visibleSlot = getSlotRect(RACK_RECT, { ruPosition: 40, ruSize: 1 });
  expect(getPanelViewport(visibleSlot, viewport, SIZE)).toEqual(viewport);
  const slotUnderToast = getSlotRect(RACK_RECT, { ruPosition: 22, ruSize: 1 });
  expect(getPanelViewport(slotUnderToast, viewport, SIZE).y).toBeLessThan(viewport.y);
  const distantSlot = getSlotRect(getRackRect({ heightRU: 42 }, 3), { ruPosition: 1, ruSize: 10 });
  const target = getPanelViewport(distantSlot, viewport, SIZE);
  expect(target.scale).toBe(viewport.scale);
  expect(isFullyVisible(distantSlot, target)).toBe(true);
});

test.each([
  [0.6, 0.6],
  [1.3, 766 / 656],
  [1.5, 766 / 656],
  [3, 3],
])('opening the side pane at 1180 pt turns scale %d into %d', (scale, expectedScale) => {
  const limits = getViewportLimits(RACK_RECT, { ...SIZE, width: 790 });
  const viewport = getResizedViewport({ x: 0, y: 0, scale }, { ...SIZE, width: 1180 }, limits);
  expect(viewport.scale).toBe(expectedScale);
});

test('a rotation to landscape leaves no empty space above a rack that was centred', () => {
  const rackRect = { ...RACK_RECT, height: 672 };
  const limits = getViewportLimits(rackRect, { width: 844, height: 330 });
  const { y, scale } = getResizedViewport(getRackViewport(rackRect, [], SIZE), SIZE, limits);
  expect(y + rackRect.y * scale).toBeCloseTo(46);
});
