import type { AppDriver } from './support/AppDriver';
import {
  countShapes,
  getCanvasText,
  locateRU,
  openPanel,
  pinchCanvas,
  tapPort,
} from './support/canvasSteps';
import { exportCsv, importFile, previewFile } from './support/csvSteps';
import { expect, test } from './support/fixtures';
import {
  addPanel,
  addTermination,
  getPortChoice,
  patchPort,
  pickLocation,
  pickPort,
} from './support/formSteps';
import { getHopTitles, getPortSection } from './support/portSteps';
import { addBuildingAndRoom } from './support/siteSteps';

/** From Sites, adds a building, a room and a 42 RU rack with `panelNames` and opens its canvas. */
async function addRackHierarchy(app: AppDriver, ...panelNames: string[]) {
  await addBuildingAndRoom(app);
  await app.tapButton('Add rack');
  await app.saveForm({ Name: 'R1', 'Height in RU': '42' });
  await app.tapRows('R1');
  for (const name of panelNames) await addPanel(app, { Name: name });
}

async function recordAndTraceCircuit(app: AppDriver) {
  await tapPort(app, 'B', 7);
  await addTermination(app, 'destination', { Device: 'Desk 12' });
  await app.tapButton('Back');
  await tapPort(app, 'A', 3);
  await addTermination(app, 'source', { Device: 'SW1', 'Device port': 'Gi1/0/3' });
  await patchPort(app, { panel: 'B', port: 7 });
  await app.tapButton('Trace');
  await expect(getHopTitles(app)).toHaveText(['SW1', 'A-3', 'B-7', 'Desk 12']);
}

test.beforeEach(({ app }) => app.openEmptyApp());

test('1. a fresh install shows the empty state', async ({ app }) => {
  await expect(app.getText('No buildings yet')).toBeVisible();
  await expect(app.getButton('Add building')).toBeVisible();
  await expect(app.getButton('Import CSV')).toBeVisible();
});

test('2. the canvas shows a new panel at its RU with 24 empty ports', async ({ app }) => {
  await addRackHierarchy(app);
  await addPanel(
    app,
    { Name: 'A', 'Port count': '24', 'RU position': '10', 'RU size': '1' },
    'Copper',
  );
  await expect.poll(() => countShapes(app, 'port-empty-copper')).toBe(24);
  const slotCentre = await locateRU(app, 10);
  await expect(getCanvasText(app, 'A')).toBeInViewport();
  const { y, height } = (await getCanvasText(app, 'A').boundingBox())!;
  const ruHeight = (await locateRU(app, 9)).y - slotCentre.y;
  expect(Math.abs(y + height / 2 - slotCentre.y)).toBeLessThan(ruHeight / 2);
});

test('3. an overlapping panel is an error and is not saved', async ({ app }) => {
  await addRackHierarchy(app);
  await addPanel(app, { Name: 'A', 'RU position': '10', 'RU size': '2' });
  await app.tapButton('Add panel');
  await app.fillFields({ Name: 'B', 'RU position': '11', 'RU size': '1' });
  await app.tapButton('Save');
  await expect(app.getText('Overlaps A at RU 10–11')).toBeVisible();
  await app.openEmptyApp();
  await app.tapRows('HQ', 'Closet');
  await expect(app.getRow('R1')).toContainText('1 panel');
});

test('4. lowering the port count below a patched port is blocked', async ({ app }) => {
  await addRackHierarchy(app, 'A');
  await tapPort(app, 'A', 20);
  await patchPort(app, 'ISP');
  await app.tapButton('Back');
  await openPanel(app, 'A');
  await app.tapButton('Edit panel');
  await app.fillFields({ 'Port count': '12' });
  await app.tapButton('Save');
  await expect(
    app.getText('These ports still have a termination or patch cable: 20'),
  ).toBeVisible();
});

test('5. a patch shows at both ports, and its far end is no longer offered', async ({ app }) => {
  await addRackHierarchy(app, 'A', 'B');
  await tapPort(app, 'A', 3);
  await patchPort(app, { panel: 'B', port: 7 }, { Length: '2' }, 'Blue');
  await expect(getPortSection(app, 'Patch cable')).toContainText(/B-7.*2 m.*Blue/);
  await app.tapButton('Back');
  await tapPort(app, 'B', 7);
  await expect(getPortSection(app, 'Patch cable')).toContainText(/A-3.*2 m.*Blue/);
  await app.tapButton('Back');
  await tapPort(app, 'A', 4);
  await app.tapButton('Add patch cable');
  await pickLocation(app, { panel: 'B' });
  await expect(getPortChoice(app, 8)).toBeVisible();
  await expect(getPortChoice(app, 7)).toBeHidden();
});

test('6. a patch ends at a port or at an external label, not both', async ({ app }) => {
  await addRackHierarchy(app, 'A', 'B');
  await tapPort(app, 'A', 1);
  await app.tapButton('Add patch cable');
  await pickPort(app, { panel: 'B', port: 1 });
  await app.tapRadio('External label');
  await app.fillFields({ 'External label': 'ISP router' });
  await app.tapButton('Save');
  await expect(app.getText(/not both/)).toBeVisible();
  await app.tapButton('Clear port B-1');
  await app.saveForm();
  await expect(getPortSection(app, 'Patch cable')).toContainText('ISP router');
});

test('7. a trace runs from the switch to the desk', async ({ app }) => {
  await addRackHierarchy(app, 'A', 'B');
  await recordAndTraceCircuit(app);
  await expect(app.getText('Gi1/0/3')).toBeVisible();
});

test('8. pinching shows port numbers past 1.5 and hides ports below 0.5', async ({ app }) => {
  await addRackHierarchy(app, 'A');
  const portNumbers = getCanvasText(app, /\b7 8 9 10\b/);
  await expect.poll(() => countShapes(app, /^port-/)).toBe(24);
  await expect(portNumbers).toBeHidden();
  const focalPoint = { x: 130, y: (await locateRU(app, 42)).y };
  await pinchCanvas(app, 3.4, focalPoint);
  await expect(portNumbers).toBeVisible();
  await pinchCanvas(app, 0.15, focalPoint);
  await expect.poll(() => countShapes(app, /^port-/)).toBe(0);
  await expect(getCanvasText(app, 'A')).toBeVisible();
});

test('9. export, delete and Replace all restore the same records', async ({ app }) => {
  const buildingNames = ['Head Office', 'Laboratory', 'Warehouse'];
  const getSummaries = () => Promise.all(buildingNames.map((name) => app.getRow(name).innerText()));
  await app.openSampleSite();
  const expectedCsv = await exportCsv(app);
  const expectedSummaries = await getSummaries();
  for (const name of buildingNames) {
    await app.selectMenuItem(name, 'Delete building');
    await app.tapDialogButton('Delete');
  }
  await expect(app.getText('No buildings yet')).toBeVisible();
  await importFile(app, expectedCsv, { mode: 'Replace all' });
  expect(await getSummaries()).toEqual(expectedSummaries);
  expect(await exportCsv(app)).toBe(expectedCsv);
});

test('10. an import error names its line and changes nothing', async ({ app }) => {
  await app.openSampleSite();
  const expectedCsv = await exportCsv(app);
  const lines = [
    'record,building,room,rack,panel,port,type,portCount,ruPosition,ruSize,side',
    'building,Annex',
    'room,Annex,Closet',
    'rack,Annex,Closet,R1',
    'termination,Annex,Closet,R1,A,30,,,,,source',
    'panel,Annex,Closet,R1,A,,copper,24,10,1',
  ];
  await previewFile(app, lines.join('\n'));
  await expect(app.getText('Line 5: port 30 exceeds panel port count (24)')).toBeVisible();
  await expect(app.getButton('Import')).toBeDisabled();
  await app.tapButton('Back');
  expect(await exportCsv(app)).toBe(expectedCsv);
});

test("11. create, edit, trace and export work offline and request only the app's own files", async ({
  app,
  context,
  page,
  baseURL,
}) => {
  const requests: string[] = [];
  context.on('request', (request) => requests.push(`${request.method()} ${request.url()}`));
  page.on('websocket', (socket) => requests.push(socket.url()));
  await app.openEmptyApp();
  await context.setOffline(true);
  await addRackHierarchy(app, 'A', 'B');
  await recordAndTraceCircuit(app);
  for (let index = 0; index < 5; index++) await app.tapButton('Back');
  await app.selectMenuItem('HQ', 'Edit building');
  await app.saveForm({ Name: 'Head Office' });
  expect(await exportCsv(app)).toContain('patch,Head Office,Closet,R1,A,3,');
  const ownFilePattern = new RegExp(`^GET ${baseURL}/(|favicon.ico|(_expo|assets)/[^?]+)$`);
  expect(requests.filter((request) => !ownFilePattern.test(request))).toEqual([]);
});
