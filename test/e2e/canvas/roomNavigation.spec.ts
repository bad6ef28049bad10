import type { AppDriver } from '../support/AppDriver';
import {
  countShapes,
  expectSamePoint,
  getCanvasText,
  getDrawing,
  getViewport,
  locatePort,
  locateRU,
  openPanel,
  openSampleRack,
  tapCanvas,
  tapPort,
} from '../support/canvasSteps';
import { expect, test } from '../support/fixtures';
import { addPanel, patchPort, pickLocation } from '../support/formSteps';
import { openFullRoom } from '../support/fullRoomSteps';
import { searchFor } from '../support/searchSteps';
import { createEmptyRoom } from '../support/siteSteps';

const PHONE = { width: 390, height: 844 };
const TABLET = { width: 1180, height: 820 };

function getSelectionOutline(app: AppDriver) {
  return getDrawing(app).getByTestId('selected');
}

/** On a tablet the canvas has the first Back button, and the side pane the last. */
async function tapBack(app: AppDriver, pane: 'first' | 'last') {
  await app.tapElement(app.getButton('Back')[pane]());
}

async function openPortFromSearch(app: AppDriver) {
  await app.openSampleSite();
  await searchFor(app, 'C-2027');
  await app.tapRows('PP-A-3');
  await expect(app.getHeading('PP-A · Port 3')).toBeVisible();
}

for (const viewport of [PHONE, TABLET]) {
  test.describe(`at ${viewport.width} pt`, () => {
    test.use({ viewport });
    const closeLabel = viewport === TABLET ? 'Close' : 'Back';

    test('Back returns to Search from a port that Search opened', async ({ app }) => {
      await openPortFromSearch(app);
      await app.tapButton('Back');
      await expect(app.getField('Search')).toHaveValue('C-2027');
    });

    test('a deep link to a panel leads back through the canvas to the racks', async ({ app }) => {
      await openSampleRack(app);
      await openPanel(app, 'PP-E');
      await expect(app.getHeading('PP-E')).toBeVisible();
      await app.page.reload();
      await expect(app.getHeading('PP-E')).toBeVisible();
      await app.tapButton(closeLabel);
      await expect(getCanvasText(app, 'PP-E')).toBeInViewport();
      await app.tapButton('Back');
      await expect(app.getButton('View room canvas')).toBeVisible();
    });

    test('a hop into another room shows that room, and returning keeps the viewport', async ({
      app,
    }) => {
      await openSampleRack(app);
      await app.page.mouse.move(200, 400);
      await app.page.mouse.wheel(-120, -40);
      const initialViewport = await getViewport(app);
      await tapPort(app, 'FO-1', 1, { portCount: 12 });
      await app.tapButton('Trace');
      await app.tapRows('ODF-B-13');
      await app.selectMenuItem('ODF-B · Port 13', 'Show on canvas');
      await expect(getCanvasText(app, 'ODF-B')).toBeInViewport();
      await expect(getSelectionOutline(app)).toBeInViewport();

      if (viewport === PHONE) await app.tapButton('Back');
      await tapBack(app, 'last');
      await tapBack(app, 'last');
      await expect(app.getHeading('FO-1 · Port 1')).toBeVisible();
      await app.tapButton(closeLabel);
      await expect(getCanvasText(app, 'FO-1')).toBeInViewport();
      expectSamePoint(await getViewport(app), initialViewport);
    });

    test('a panel that moves to another RU comes into view at the same scale', async ({ app }) => {
      await openSampleRack(app);
      await app.tapButton('Zoom in');
      const { scale } = await getViewport(app);
      await openPanel(app, 'PP-A');
      await app.tapButton('Edit panel');
      await app.saveForm({ 'RU position': '4' });
      await app.tapButton(closeLabel === 'Back' ? 'Back' : 'Panels');
      await app.tapButton(closeLabel);
      await expect(getCanvasText(app, 'PP-A')).toBeInViewport();
      expect((await getViewport(app)).scale).toBe(scale);
    });

    test('deleting the room leaves its canvas, and a link to it is not found', async ({ app }) => {
      await openSampleRack(app);
      const canvasUrl = app.page.url();
      await tapPort(app, 'PP-A', 3);
      await expect(app.page).toHaveURL(/port/);
      const portUrl = app.page.url();
      await app.tapButton(closeLabel);
      await app.tapButton('Fit');
      await app.selectMenuItem('Closet 2F', 'Delete room');
      await app.tapDialogButton('Delete');
      await expect(app.getHeading('Head Office')).toBeVisible();
      for (const url of [canvasUrl, portUrl]) {
        await app.page.goto(url);
        await app.tapButton('Go to Sites');
        await expect(app.getHeading('Sites')).toBeVisible();
      }
    });
  });
}

test('an empty room offers to add a rack, and then draws it', async ({ app }) => {
  await createEmptyRoom(app);
  await expect(app.page).toHaveURL(/rooms/);
  await app.page.goto(app.page.url().replace('rooms', 'canvas'));
  await expect(app.getHeading('No racks yet')).toBeVisible();
  await app.tapButton('Add rack');
  await app.saveForm({ Name: 'R1' });
  await expect(getCanvasText(app, 'R1')).toBeInViewport();
});

test.describe('on a phone', () => {
  test('40 full racks fit with every panel drawn, and a tap zooms to one', async ({ app }) => {
    await openFullRoom(app, { rackCount: 40, heightRU: 12, portCount: 1 });
    expect(await countShapes(app, 'faceplate-copper')).toBe(40 * 12);
    await tapCanvas(app, await locateRU(app, 6, 39));
    await expect(app.getHeading('R40')).toBeVisible();
    await expect(getCanvasText(app, 'PP-40.6')).toBeInViewport();
  });

  test('"Show on canvas" centres the port with its circuit, and Back returns to the trace', async ({
    app,
  }) => {
    await openPortFromSearch(app);
    await app.tapButton('Trace');
    await app.tapButton('Show on canvas');
    await expect.poll(async () => (await getViewport(app)).scale).toBeGreaterThan(1.5);
    expectSamePoint(await locatePort(app, 'PP-A', 3), { x: 195, y: 452.5 });
    expect(await countShapes(app, /^(selected|circuit|cable-blue)$/)).toBe(3);

    await tapPort(app, 'PP-A', 4);
    await expect(app.getHeading('PP-A · Port 4')).toBeVisible();
    await app.tapButton('Back');
    await expect(app.getHeading('R1')).toBeVisible();
    await app.tapButton('Back');
    await expect(app.getHeading('Trace')).toBeVisible();
  });

  test('a covered canvas does not draw, and shows a save at the same viewport on return', async ({
    app,
  }) => {
    await openSampleRack(app);
    await app.tapButton('Zoom in');
    const initialViewport = await getViewport(app);
    const getMarkup = () => app.page.getByTestId('canvas-drawing').innerHTML();
    const initialMarkup = await getMarkup();
    await tapPort(app, 'PP-C', 8);
    await patchPort(app, 'ISP', {}, 'Aqua');
    expect(await getMarkup()).toBe(initialMarkup);

    await app.tapButton('Back');
    await expect.poll(() => countShapes(app, 'port-patched-aqua')).toBe(1);
    expect(await getViewport(app)).toEqual(initialViewport);
  });
});

test.describe('on a tablet', () => {
  test.use({ viewport: TABLET });

  test('taps on ports replace the side pane, so one system Back closes it', async ({ app }) => {
    await openSampleRack(app);
    for (const portNumber of [8, 9, 10, 11, 12]) {
      await tapPort(app, 'PP-A', portNumber);
      await expect(app.getHeading(`PP-A · Port ${portNumber}`)).toBeVisible();
      if (portNumber === 10) await app.tapButton('Trace');
    }
    await expect(
      app.page.getByRole('heading', { name: /^(Trace|PP-A · Port)/, includeHidden: true }),
    ).toHaveCount(1);
    await app.page.evaluate(() => history.go(-1));
    await expect(app.getButton('Close')).toBeHidden();
    await expect(app.getHeading('R1')).toBeVisible();
  });

  test('Back in the canvas header leaves the room with the side pane open', async ({ app }) => {
    await openSampleRack(app);
    await tapPort(app, 'PP-A', 8);
    await app.tapButton('Trace');
    await tapBack(app, 'first');
    await expect(app.getButton('View room canvas')).toBeVisible();
  });

  test('Close clears the selection and keeps the canvas, also after Search', async ({ app }) => {
    await openPortFromSearch(app);
    await expect(getSelectionOutline(app)).toBeInViewport();
    await app.tapButton('Close');
    await expect(app.getHeading('PP-A · Port 3')).toBeHidden();
    await expect(getCanvasText(app, 'PP-A')).toBeInViewport();
    await expect(getSelectionOutline(app)).toHaveCount(0);
  });

  test('the selected port stays in view when the side pane opens over it', async ({ app }) => {
    await openSampleRack(app);
    await tapPort(app, 'PP-A', 23);
    await app.tapButton('Next port');
    await expect(app.getHeading('PP-A · Port 24')).toBeVisible();
    // At rest, the drawing starts a quarter of the 790 pt canvas to its left.
    await expect.poll(async () => (await getDrawing(app).boundingBox())!.x).toBeCloseTo(-197, 0);
    await expect(getSelectionOutline(app)).toBeInViewport({ ratio: 0.99 });
  });

  test('a focused rack fits beside the side pane, and closing it restores the view', async ({
    app,
  }) => {
    await openSampleRack(app);
    const initialViewport = await getViewport(app);
    await tapPort(app, 'PP-A', 3);
    await expect.poll(async () => (await getViewport(app)).scale).toBeCloseTo(766 / 656);
    expect((await getViewport(app)).x).toBeCloseTo(12);
    await app.tapButton('Close');
    await expect.poll(async () => (await getViewport(app)).scale).toBe(1.5);
    expectSamePoint(await getViewport(app), initialViewport);
  });

  test('a new panel comes into view although the side pane shows a distant port', async ({
    app,
  }) => {
    await openSampleRack(app);
    await tapPort(app, 'PP-A', 3);
    await addPanel(app, { Name: 'PP-Z', 'RU position': '4' });
    await getViewport(app);
    await expect(getCanvasText(app, 'PP-Z')).toBeInViewport();
  });

  test('the canvas follows an open panel that moves to another room', async ({ app }) => {
    await openSampleRack(app);
    await openPanel(app, 'PP-A');
    await app.selectMenuItem('PP-A', 'Move to another rack');
    await pickLocation(app, { room: 'MDF', rack: 'R2' });
    await app.tapButton('Move');
    await expect(app.getText('Head Office › MDF')).toBeVisible();
    await expect(getCanvasText(app, 'PP-A')).toBeInViewport();
  });

  test('rotation across 768 pt keeps the selection and form input', async ({ app }) => {
    await openSampleRack(app);
    await tapPort(app, 'PP-A', 10);
    await app.tapButton('Add source termination');
    await app.fillFields({ Device: 'SW9' });
    await app.page.setViewportSize({ width: 767, height: 1133 });
    await expect(app.getField('Device')).toHaveValue('SW9');
    await app.saveForm();
    await expect(app.getHeading('PP-A · Port 10')).toBeVisible();
    await expect(getDrawing(app)).toHaveCount(0);

    await app.page.setViewportSize({ width: 768, height: 744 });
    await expect(app.getHeading('PP-A · Port 10')).toBeVisible();
    await expect(getSelectionOutline(app)).toBeInViewport({ ratio: 0.99 });
  });
});
