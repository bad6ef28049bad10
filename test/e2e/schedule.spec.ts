import { createWorkbook } from '../support/createWorkbook';
import { readScheduleFixture } from '../support/scheduleImport';
import type { AppDriver } from './support/AppDriver';
import { chooseFile, exportCsv, finishImport, previewFile } from './support/csvSteps';
import { expect, test } from './support/fixtures';

async function previewFixture(app: AppDriver, name: string) {
  await app.openEmptyApp();
  await previewFile(app, readScheduleFixture(name), { name });
}

async function mapColumn(app: AppDriver, header: string, field: string) {
  await app.tapRows(header);
  await app.getRadio(field).first().click();
}

async function importAndExport(app: AppDriver) {
  await app.tapButton('Continue');
  await finishImport(app);
  return exportCsv(app);
}

test('imports a schedule file with the suggested mapping, and undoes it in one step', async ({
  app,
}) => {
  await previewFixture(app, 'row-per-circuit.csv');
  await expect(app.getText('SW-1 Gi1/0/2 → PP-A-2 → 1.01-B')).toBeVisible();
  await expect(app.getRow('PP Port')).toContainText(/01 · 02 · 03.*Panel port/);
  await expect(app.getRow('VLAN')).toContainText('Add to comment');
  await app.fillFields({ Building: 'Riverside ', Room: 'Comms' });
  await expect(app.getText('Line 5 · Riverside › Comms › CAB-1')).toBeVisible();

  await app.tapButton('Continue');
  await expect(app.getText('New, position guessed')).toHaveCount(5);
  await app.tapButton('Import');
  await app.tapButton('Done');
  await expect(app.getRow('Riverside')).toContainText('2 racks');
  await app.tapButton('Undo');
  await expect(app.getHeading('No buildings yet')).toBeVisible();
});

test('keeps Import disabled until the listed rows are skipped', async ({ app }) => {
  await previewFixture(app, 'row-per-switch-port.tsv');
  await app.tapButton('Continue');
  await expect(app.getText('Line 4: Touches no patch panel')).toBeVisible();
  await expect(app.getText(/^Line 6: .*line 2/)).toBeVisible();
  await expect(app.getText('Patches')).toBeVisible();
  await expect(app.getButton('Import')).toBeDisabled();

  await app.page.getByRole('checkbox', { name: 'Skip 2 rows' }).click();
  await finishImport(app);
  const text = await exportCsv(app);
  expect(text.match(/^patch,/gm)).toHaveLength(3);
  expect(text).not.toMatch(/Camera|NAS/);
});

test('imports pasted cells into a stored rack that the user picks', async ({ app }) => {
  await app.openSampleSite();
  await app.selectMenuItem('Sites', 'Import CSV');
  await app.tapButton('Paste cells');
  await expect(app.getButton('Continue')).toBeDisabled();
  await app.fillFields({ 'Pasted cells': 'Port\tOutlet\tSwitch port\n1\tKiosk\t7\n' });
  await app.tapButton('Continue');
  await app.tapButton('Choose: Rack');
  for (const name of [/Head Office/, /Closet 2F/, /R1/]) await app.tapDialogButton(name);
  await app.fillFields({ Panel: 'PP-New', Switch: 'SW-New' });
  await expect(app.getText('SW-New-7 → PP-New-1 → Kiosk')).toBeVisible();
  expect(await importAndExport(app)).toMatch(
    /^termination,Head Office,Closet 2F,R1,PP-New,1,.*Kiosk/m,
  );
});

test('suggests a sheet of a workbook, and imports the one that the user picks', async ({ app }) => {
  const header = ['Panel', 'Port', 'Outlet'];
  const workbook = createWorkbook(
    { name: 'Cover', rows: [['Riverside office']] },
    { name: 'Ground', rows: [header, ['PP-G', 1, 'G.01']] },
    { name: 'Upstairs', rows: [header.slice(1), [2, 'U.02']] },
  );
  await app.openEmptyApp();
  await previewFile(app, workbook, { name: 'site.xlsx' });
  await expect(app.getText('PP-G-1 → G.01')).toBeVisible();
  await app.tapRows('Sheet');
  await app.tapRadio(/Upstairs/);
  await expect(app.getText('Upstairs-2 → U.02')).toBeVisible();
  const text = await importAndExport(app);
  expect(text).toContain('U.02');
  expect(text).not.toContain('PP-G');
});

test('lists a struck-through row of a workbook, and imports the others', async ({ app }) => {
  const rows = [
    ['Panel', 'Port', 'Outlet'],
    ['PP-A', 1, 'Kiosk'].map((struck) => ({ struck })),
    ['PP-A', 2, 'Lobby'],
  ];
  await app.openEmptyApp();
  await previewFile(app, createWorkbook({ name: 'Ports', rows }), { name: 'site.xlsx' });
  await app.tapButton('Continue');
  await app.page.getByRole('checkbox', { name: 'Skip 1 row' }).click();
  await expect(app.getText('Line 2: Port "1": Struck through in the workbook')).toBeVisible();
  await finishImport(app);
  const text = await exportCsv(app);
  expect(text).toContain('Lobby');
  expect(text).not.toContain('Kiosk');
});

test('remembers a changed header row and mapping after a restart', async ({ app }) => {
  const createSchedule = (outlet: string) =>
    `Rack,Survey 12\nPaneel,Poort,Aansluiting\nX,4,${outlet}\n`;
  await app.openEmptyApp();
  await previewFile(app, createSchedule('Hal'));
  await app.fillFields({ Building: 'Depot' });
  await app.tapRows('Header row');
  await app.tapRadio(/^Line 2/);
  await mapColumn(app, 'Paneel', 'Panel');
  await mapColumn(app, 'Poort', 'Leave out');
  await expect(app.getText('No row can be imported')).toBeVisible();
  await expect(app.getButton('Continue')).toBeDisabled();
  await mapColumn(app, 'Poort', 'Panel port');
  await mapColumn(app, 'Aansluiting', 'Outlet');
  await expect(app.getText('X-4 → Hal')).toBeVisible();
  await expect(app.getText(/^Line 3 · Depot › /)).toBeVisible();

  await app.tapButton('Continue');
  await app.tapButton('Back');
  await expect(app.getText('X-4 → Hal')).toBeVisible();
  await app.tapButton('Continue');
  await finishImport(app);

  await app.page.reload();
  await previewFile(app, createSchedule('Keuken'));
  await expect(app.getText('X-4 → Keuken')).toBeVisible();
  await app.tapButton('Reset');
  await expect(app.getRow('Aansluiting')).toContainText('Add to comment');
});

test('refuses a damaged and a password-protected workbook', async ({ app }) => {
  await app.openEmptyApp();
  await previewFile(app, createWorkbook({ name: 'A', rows: [['Port']] }).slice(0, 200));
  await expect(app.getText(/^This file is damaged/)).toBeVisible();
  await chooseFile(app, Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'locked.xlsx', 'Change file');
  await expect(app.getText(/^This workbook has a password/)).toBeVisible();
});

test("reads a workbook with a record column in the app's own format", async ({ app }) => {
  await app.openEmptyApp();
  await previewFile(
    app,
    createWorkbook({
      name: 'A',
      rows: [
        ['record', 'building'],
        ['building', 'HQ'],
      ],
    }),
  );
  await finishImport(app);
  await expect(app.getRow('HQ')).toBeVisible();
});
