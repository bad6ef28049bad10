import type { AppDriver } from './support/AppDriver';
import { exportCsv, importFile } from './support/csvSteps';
import { expect, test } from './support/fixtures';
import { pickPort } from './support/formSteps';
import { searchFor } from './support/searchSteps';

/** `PP-n` is patched to `SW-n` with the cable `P<n>`, for each n up to `cableCount`. */
async function openPatchedSite(
  app: AppDriver,
  cableCount: number,
  status = 'installed',
  getLengthM = (_number: number) => 2,
) {
  const patchRows = Array.from({ length: cableCount }, (_, index) => index + 1).map(
    (number) =>
      `patch,HQ,Closet,R1,PP,,,,,${number},SW,${number},P${number},Cat6,${getLengthM(number)},blue,${status}`,
  );
  const rows = [
    'record,building,room,rack,panel,type,portCount,ruPosition,ruSize,port,toPanel,toPort,cableId,cableType,lengthM,colour,status',
    'building,HQ',
    'room,HQ,Closet',
    'rack,HQ,Closet,R1',
    ...['PP', 'SW', 'NEW'].map(
      (name, index) => `panel,HQ,Closet,R1,${name},copper,48,${40 - index},1`,
    ),
  ];
  await app.openEmptyApp();
  await importFile(app, [...rows, ...patchRows].join('\n'));
}

async function openFirstPort(app: AppDriver) {
  await searchFor(app, 'PP-1');
  await app.tapRows('PP-1');
}

/** Returns `<cable ID> <from port> <far port> <status>` for each patch row of an export. */
function listExportedCables(csv: string) {
  const [header, ...rows] = csv
    .trim()
    .split('\r\n')
    .map((line) => line.split(','));
  return rows
    .filter(([record]) => record === 'patch')
    .map((cells) => Object.fromEntries(header!.map((column, index) => [column, cells[index]])))
    .map(
      (row) => `${row.cableId} ${row.panel}-${row.port} ${row.toPanel}-${row.toPort} ${row.status}`,
    );
}

test('40 planned moves, including a swap, survive a restore and take one tap each', async ({
  app,
  page,
}) => {
  test.slow();
  await openPatchedSite(app, 42);
  await openFirstPort(app);
  await app.selectMenuItem('PP · Port 1', 'Plan swap');
  await pickPort(app, { port: 2 });
  await expect(app.getText('PP-1 → SW-2')).toBeVisible();
  await app.saveForm();
  await app.tapButton('Next port');
  const expected = ['P1 PP-1 SW-2 installed', 'P2 PP-2 SW-1 installed'];
  for (let number = 3; number <= 41; number++) {
    // The last move takes the port of the cable P42.
    const farEnd = number < 41 ? { panel: 'NEW', port: number } : { panel: 'SW', port: 42 };
    await app.tapButton('Next port');
    await app.selectMenuItem(`PP · Port ${number}`, 'Plan move');
    await pickPort(app, farEnd);
    await app.saveForm();
    expected.push(`P${number} PP-${number} ${farEnd.panel}-${farEnd.port} installed`);
  }

  await page.goto('/');
  const plannedCsv = await exportCsv(app);
  expect(listExportedCables(plannedCsv)).toContain('P1 PP-1 SW-1 installed');
  await importFile(app, plannedCsv, { mode: 'Replace all' });
  await expect(app.getRow('Work list')).toContainText('40 to do');
  await app.tapRows('Work list');
  await expect(app.getHeading('HQ › Closet › R1')).toBeVisible();
  await expect(app.getHeading('Cables to bring')).toBeHidden();

  app.tapCount = 0;
  await app.tapButton('Complete PP-1');
  for (let number = 3; number <= 40; number++) await app.tapButton(`Complete PP-${number}`);
  await expect(app.getRow('PP-41 → SW-42')).toContainText(
    'Unplug firstPP-42 → SW-42Remove the cable',
  );
  await app.tapButton('Complete PP-41');
  await expect(app.getHeading('Nothing to do')).toBeVisible();
  expect(app.tapCount).toBe(40);
  await app.tapButton('Back');
  expect(listExportedCables(await exportCsv(app))).toEqual(expected);
});

test('a double tap completes one item, and Undo brings it back', async ({ app, page }) => {
  await openPatchedSite(app, 3, 'planned');
  await app.tapRows('Work list');
  await expect(app.getText('Cat6 · 2 m · Blue')).toBeVisible();
  await expect(app.getText('3×')).toBeVisible();
  const box = (await app.getButton('Complete PP-1').boundingBox())!;
  const tapFirstRow = () => page.touchscreen.tap(box.x + box.width / 2, box.y + box.height / 2);

  // With the clock paused, the second tap is within the double-tap interval on any machine.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  await tapFirstRow();
  await expect.poll(() => app.getButton('Complete PP-2').boundingBox()).toEqual(box);
  await tapFirstRow();
  await page.clock.runFor(1000);
  await expect(app.getButton('Complete PP-2')).toBeEnabled();
  await expect(app.getText('2×')).toBeVisible();

  await app.tapButton('Undo');
  await expect(app.getText('3 to do')).toBeVisible();
});

test('the first item stays on the screen with 40 kinds of cable to bring', async ({ app }) => {
  await openPatchedSite(app, 40, 'planned', (number) => number);
  await app.tapRows('Work list');
  await expect(app.getButton('Complete PP-1')).toBeInViewport();
  await expect(app.getText('Cat6 · 4 m · Blue')).toBeHidden();
  await app.tapButton('Show all (40)');
  await expect(app.getText('Cat6 · 12 m · Blue')).toBeVisible();
  await app.tapButton('Show fewer');
  await expect(app.getButton('Complete PP-1')).toBeInViewport();
});

test('a removal is cancelled from the list, and completed from its port', async ({ app, page }) => {
  await openPatchedSite(app, 2);
  await openFirstPort(app);
  for (const number of [1, 2]) {
    await app.selectMenuItem(`PP · Port ${number}`, 'Mark for removal');
    await expect(app.getText('To be removed')).toBeVisible();
    await app.tapButton('Next port');
  }
  await page.goto('/work');
  await app.selectMenuItem('PP-1', 'Cancel removal');
  await app.tapRows('PP-2 → SW-2');
  await app.tapButton('Mark as removed');
  await expect(app.getText('Nothing plugged in')).toBeVisible();
  await page.goto('/');
  expect(listExportedCables(await exportCsv(app))).toEqual(['P1 PP-1 SW-1 installed']);
});

test('the swap form requires the other cable', async ({ app }) => {
  await openPatchedSite(app, 3);
  await openFirstPort(app);
  await app.selectMenuItem('PP · Port 1', 'Plan swap');
  await expect(app.getRadio(/^Port /)).toHaveText(['2', '3']);
  await app.tapButton('Save');
  await expect(app.getText('Choose the port of the other cable')).toBeVisible();
});
