import type { AppDriver } from '../support/AppDriver';
import {
  countShapes,
  dragTouch,
  expectSamePoint,
  getCanvasText,
  getDrawing,
  getViewport,
  holdTouches,
  locatePort,
  locateRU,
  longPressRU,
  openSampleRack,
  pinchCanvas,
  tapCanvas,
  tapPort,
} from '../support/canvasSteps';
import { expect, test } from '../support/fixtures';
import { getRenderCount, installRenderCounter } from '../support/renderCounter';
import { createEmptyRoom } from '../support/siteSteps';

const LONG_PRESS_TIMEOUT_MS = 900;

async function getScale(app: AppDriver) {
  return (await getViewport(app)).scale;
}

test('a pinch changes the detail level and keeps the point between the fingers in place', async ({
  app,
}) => {
  await openSampleRack(app);
  await expect(getCanvasText(app, /C-2034/)).toHaveCount(0);
  const portPoint = await locatePort(app, 'PP-A', 10);

  await pinchCanvas(app, 4, portPoint);
  await expect(getCanvasText(app, /C-2034/)).toBeVisible();
  expectSamePoint(await locatePort(app, 'PP-A', 10), portPoint);

  await pinchCanvas(app, 0.2, portPoint);
  await expect.poll(() => countShapes(app, /^port-/)).toBe(0);
  await expect(getCanvasText(app, 'PP-A')).toBeInViewport();
});

test('a drag renders nothing within the margin, and its redraw does not move the drawing', async ({
  app,
}) => {
  await installRenderCounter(app.page);
  await openSampleRack(app);
  const locateName = async () => (await getCanvasText(app, 'PP-D').boundingBox())!;
  const start = await locateRU(app, 8);
  const initialRenderCount = await getRenderCount(app.page);
  const initialNamePoint = await locateName();

  await holdTouches(app, [start], async (moveTouches) => {
    await dragTouch(moveTouches, start, { x: start.x, y: start.y - 150 });
    await getViewport(app);
    const draggedNamePoint = await locateName();
    expect(initialNamePoint.y - draggedNamePoint.y).toBeGreaterThan(100);
    expect(await getRenderCount(app.page)).toBe(initialRenderCount);
  });
  await expect.poll(() => getRenderCount(app.page)).toBeGreaterThan(initialRenderCount);
  const panDistance = start.y - (await locateRU(app, 8)).y;
  expectSamePoint(await locateName(), {
    x: initialNamePoint.x,
    y: initialNamePoint.y - panDistance,
  });
});

test('a pinch renders once when it crosses a detail threshold, and not before', async ({ app }) => {
  await installRenderCounter(app.page);
  await openSampleRack(app);
  const getTouches = (radius: number) => [195 - radius, 195 + radius].map((x) => ({ x, y: 220 }));
  const initialRenderCount = await getRenderCount(app.page);
  await holdTouches(app, getTouches(40), async (moveTouches) => {
    for (let radius = 45; radius <= 100; radius += 5) await moveTouches(getTouches(radius));
    expect(await getScale(app)).toBeGreaterThan(1.3);
    expect(await getRenderCount(app.page)).toBe(initialRenderCount);
    for (let radius = 105; radius <= 150; radius += 5) await moveTouches(getTouches(radius));
    await expect(getCanvasText(app, /C-2034/)).toBeVisible();
    expect(await getRenderCount(app.page)).toBe(initialRenderCount + 1);
  });
});

test('a drag past the bounds returns the rack to the centre of the view', async ({ app }) => {
  await openSampleRack(app);
  const start = { x: 20, y: 400 };
  await holdTouches(app, [start], (moveTouches) =>
    dragTouch(moveTouches, start, { x: 385, y: 400 }),
  );
  await expect.poll(async () => Math.round((await getViewport(app)).x)).toBe(195);
});

test('the buttons zoom and fit, and a tap on a rack in the overview focuses it', async ({
  app,
}) => {
  await openSampleRack(app);
  const initialScale = await getScale(app);
  await app.tapButton('Zoom in');
  await app.tapButton('Zoom in');
  expect(await getScale(app)).toBeGreaterThan(1.5);
  await app.tapButton('Zoom out');
  await app.tapButton('Zoom out');
  expect(await getScale(app)).toBeCloseTo(initialScale);

  await app.tapButton('Fit');
  await expect(app.getHeading('Closet 2F')).toBeVisible();
  await expect(getDrawing(app).getByTestId('frame')).toBeInViewport({ ratio: 0.99 });
  await tapCanvas(app, await locateRU(app, 8, 1));
  await expect(app.getHeading('R2')).toBeVisible();
});

test('the wheel pans, and zooms about the pointer with Control', async ({ app }) => {
  await openSampleRack(app);
  const { mouse, keyboard } = app.page;
  const { x, y } = await locatePort(app, 'PP-C', 4);
  const pointer = { x, y: y - 60 };
  await mouse.move(pointer.x, pointer.y);
  await mouse.wheel(0, 60);
  expectSamePoint(await locatePort(app, 'PP-C', 4), pointer);

  await keyboard.down('Control');
  await mouse.wheel(0, -100);
  await mouse.wheel(0, -100);
  expect(await getScale(app)).toBeGreaterThan(0.9);
  expectSamePoint(await locatePort(app, 'PP-C', 4), pointer);
});

test('a tap opens a port, or the panel on its name strip', async ({ app }) => {
  await openSampleRack(app);
  await tapPort(app, 'SW-2F-1', 18, { portCount: 52, role: 'equipment' });
  await expect(app.getHeading('SW-2F-1 · Port 18')).toBeVisible();
  await app.tapButton('Back');
  const { x, y, height } = (await getCanvasText(app, 'PP-B').boundingBox())!;
  await tapCanvas(app, { x: x + 5, y: y + height / 2 });
  await expect(app.getHeading('PP-B')).toBeVisible();
});

test('an empty rack explains the long press, which adds a panel at that RU', async ({ app }) => {
  await createEmptyRoom(app);
  await app.tapButton('Add rack');
  await app.saveForm({ Name: 'R1' });
  await app.tapRows('R1');
  await expect(app.getText('No panels yet')).toBeVisible();

  await longPressRU(app, 32);
  await app.tapDialogButton('Add panel here');
  await expect(app.getField('RU position')).toHaveValue('32');
  await app.saveForm({ Name: 'A' });
  await expect.poll(() => countShapes(app, 'port-empty-copper')).toBe(24);
  await expect(app.getText('No panels yet')).toBeHidden();
});

test('a second finger cancels a long press', async ({ app }) => {
  await openSampleRack(app);
  await holdTouches(app, [await locateRU(app, 8), await locateRU(app, 10)], () =>
    app.page.waitForTimeout(LONG_PRESS_TIMEOUT_MS),
  );
  await expect(app.page.getByRole('dialog')).toBeHidden();
  await longPressRU(app, 8);
  await expect(app.getHeading('R1 · RU 8')).toBeVisible();
});

test('"Add panel" asks for the rack when several are in view', async ({ app }) => {
  await openSampleRack(app);
  await app.tapButton('Fit');
  await expect(app.getHeading('Closet 2F')).toBeVisible();
  await app.tapButton('Add panel');
  await app.tapRows('R2');
  await expect(app.getText('Head Office › Closet 2F › R2')).toBeVisible();
  await app.saveForm({ Name: 'New' });
  await expect(getCanvasText(app, 'New')).toBeInViewport();
});
