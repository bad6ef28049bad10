import { expect } from '@playwright/test';
import { getPortGrid, getPortRect } from '../../../src/components/canvas/geometry/portGeometry';
import {
  getPanelRect,
  getRackRect,
  getRuPositionAt,
  getSlotRect,
  RACK_PITCH,
} from '../../../src/components/canvas/geometry/rackGeometry';
import { getCentre, type Point } from '../../../src/components/canvas/geometry/rect';
import { STAGE_UNIT } from '../../../src/components/canvas/viewport/drawingArea';
import { toRoomPoint, type Viewport } from '../../../src/components/canvas/viewport/viewport';
import type { Panel } from '../../../src/store/model/records';
import type { AppDriver } from './AppDriver';

type PanelShape = Partial<Pick<Panel, 'portCount' | 'ruSize' | 'role'>>;
type MoveTouches = (points: Point[]) => Promise<unknown>;

const GESTURE_STEP_COUNT = 12;

export function getDrawing(app: AppDriver) {
  return app.page.getByTestId('canvas-drawing').filter({ visible: true });
}

export function getCanvasText(app: AppDriver, text: string | RegExp) {
  return getDrawing(app).getByText(text, { exact: true });
}

/** Counts the drawn shapes of one style, such as `port-empty-copper` or `port-patched-blue`. */
export function countShapes(app: AppDriver, styleKey: string | RegExp) {
  return getDrawing(app)
    .getByTestId(styleKey)
    .evaluateAll((paths) => paths.flatMap((path) => path.getAttribute('d')!.match(/M/g)).length);
}

/** Waits until the canvas is at rest, and returns its viewport relative to the page. */
export async function getViewport(app: AppDriver): Promise<Viewport> {
  return getDrawing(app)
    .evaluate(async (drawing) => {
      const stage = drawing.closest<HTMLElement>('[data-testid=canvas-stage]')!;
      for (let stableFrameCount = 0; stableFrameCount < 6;) {
        const { transform } = stage.style;
        await new Promise(requestAnimationFrame);
        stableFrameCount = stage.style.transform === transform ? stableFrameCount + 1 : 0;
      }
      const { x, y } = stage.getBoundingClientRect();
      return { x, y, scale: new DOMMatrix(stage.style.transform).a };
    })
    .then((stage) => ({ ...stage, scale: stage.scale / STAGE_UNIT }));
}

function toPagePoint({ x, y, scale }: Viewport, roomPoint: Point) {
  return { x: x + roomPoint.x * scale, y: y + roomPoint.y * scale };
}

/** Returns the centre of a port on the page. `shape` defaults to a 24-port patch panel of 1 RU. */
export async function locatePort(
  app: AppDriver,
  panelName: string,
  portNumber: number,
  shape: PanelShape = {},
) {
  const panel = { portCount: 24, ruSize: 1, role: 'patchPanel' as const, ...shape };
  const viewport = await getViewport(app);
  const nameBox = await getCanvasText(app, panelName).boundingBox();
  const namePoint = toRoomPoint(viewport, getCentre(nameBox!));
  const rackRect = getRackRect({ heightRU: 1 }, Math.floor(namePoint.x / RACK_PITCH));
  const ruPosition = getRuPositionAt(rackRect, namePoint.y) - panel.ruSize + 1;
  const panelRect = getPanelRect(rackRect, { ...panel, ruPosition });
  return toPagePoint(viewport, getCentre(getPortRect(panelRect, getPortGrid(panel), portNumber)));
}

/** Returns the centre of an RU on the page. */
export async function locateRU(app: AppDriver, ruPosition: number, rackIndex = 0) {
  const slot = getSlotRect(getRackRect({ heightRU: 1 }, rackIndex), { ruPosition, ruSize: 1 });
  return toPagePoint(await getViewport(app), getCentre(slot));
}

export async function tapCanvas(app: AppDriver, { x, y }: Point) {
  app.tapCount++;
  await app.page.touchscreen.tap(x, y);
}

export async function tapPort(
  app: AppDriver,
  panelName: string,
  portNumber: number,
  shape?: PanelShape,
) {
  await tapCanvas(app, await locatePort(app, panelName, portNumber, shape));
}

/** Opens Panel Detail from the canvas, through the Panels list. */
export async function openPanel(app: AppDriver, name: string) {
  await app.tapButton('Panels');
  await app.tapRows(name);
}

/** Holds fingers at `points` while `operate` runs, which can move them. */
export async function holdTouches(
  app: AppDriver,
  points: Point[],
  operate: (moveTouches: MoveTouches) => Promise<unknown>,
) {
  const session = await app.page.context().newCDPSession(app.page);
  const sendTouches = (type: 'touchStart' | 'touchMove' | 'touchEnd', touches: Point[]) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: touches.map(({ x, y }, id) => ({ x, y, id })),
    });
  await sendTouches('touchStart', points);
  await operate((touches) => sendTouches('touchMove', touches));
  await sendTouches('touchEnd', []);
  await session.detach();
}

/** Holds an empty RU until its menu opens. */
export async function longPressRU(app: AppDriver, ruPosition: number, rackIndex = 0) {
  app.tapCount++;
  await holdTouches(app, [await locateRU(app, ruPosition, rackIndex)], () =>
    expect(app.page.getByRole('dialog')).toBeVisible(),
  );
}

/** Pinches with two fingers about `centre`, which multiplies the scale by `factor`. */
export async function pinchCanvas(app: AppDriver, factor: number, centre = { x: 195, y: 400 }) {
  const startRadius = factor > 1 ? 120 / factor : 120;
  const getTouches = (progress: number) =>
    [-1, 1].map((side) => ({ x: centre.x + side * startRadius * factor ** progress, y: centre.y }));
  await getViewport(app);
  await holdTouches(app, getTouches(0), async (moveTouches) => {
    for (let step = 1; step <= GESTURE_STEP_COUNT; step++) {
      await moveTouches(getTouches(step / GESTURE_STEP_COUNT));
    }
  });
}

export async function dragTouch(moveTouches: MoveTouches, start: Point, end: Point) {
  for (let step = 1; step <= GESTURE_STEP_COUNT; step++) {
    const progress = step / GESTURE_STEP_COUNT;
    await moveTouches([
      { x: start.x + (end.x - start.x) * progress, y: start.y + (end.y - start.y) * progress },
    ]);
  }
}

export function expectSamePoint(actual: Point, expected: Point) {
  const distance = Math.hypot(actual.x - expected.x, actual.y - expected.y);
  expect(distance, JSON.stringify({ actual, expected })).toBeLessThan(1.5);
}

/** Opens the canvas on Head Office › Closet 2F › R1 of the sample site. */
export async function openSampleRack(app: AppDriver) {
  await app.openSampleSite();
  await app.tapRows('Head Office', 'Closet 2F', 'R1');
  await getViewport(app);
}
