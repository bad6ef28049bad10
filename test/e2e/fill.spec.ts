import { openFillPorts, readStoredRows, saveFill } from './support/fillSteps';
import { expect, test } from './support/fixtures';
import { pickLocation } from './support/formSteps';

test.beforeEach(({ app }) => app.openSampleSite());

test('occupied ports are listed and skipped, and one Undo reverses an overwrite', async ({
  app,
  page,
}) => {
  const initialRows = await readStoredRows(app);
  await openFillPorts(app, 'MDF', 'ODF-A');
  await expect(app.getRadio('Patch cables')).toBeChecked();
  await app.fillFields({ 'From port': '12', 'To port': '16', 'First port on CORE-1': '20' });
  await expect(app.getText('3 occupied ports will be skipped')).toBeVisible();
  await expect(app.getText('Ports 12–13, 16')).toBeVisible();
  await expect(app.getButton('Fill 2 ports')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Overwrite occupied ports' }).click();
  await expect(app.getText('Replaces CORE-1 Te1/0/24 → FW-1 lan1')).toBeVisible();
  await saveFill(app, 5);
  await expect(app.getText('Added patch cables on ODF-A 12–16')).toBeVisible();
  await app.tapButton('Undo');
  await expect(app.getText(/^Undone/)).toBeVisible();
  expect(await readStoredRows(app)).toEqual(initialRows);
});

test('the short preview starts at the first port that changes', async ({ app }) => {
  await openFillPorts(app, 'MDF', 'ODF-A');
  await app.fillFields({ 'From port': '1', 'To port': '24', 'First port on CORE-1': '1' });
  await expect(app.getText(/^CORE-1 Te/)).toHaveText([/14$/, /15$/, /16$/, /23$/]);
});

test('a missing far panel and a range past either end are inline errors', async ({ app }) => {
  await openFillPorts(app, 'MDF', 'Carrier');
  await app.fillFields({ 'Cable ID': 'T-9' });
  await app.tapButton('Fill ports');
  await expect(app.getText('This is required')).toBeInViewport();
  await app.tapRows('Warehouse', 'PP-A');
  await app.fillFields({ 'To port': '7' });
  await expect(app.getText('Use a whole number from 2 to 6')).toBeVisible();
  await app.fillFields({ 'First port on PP-A': '22', 'To port': '5' });
  await expect(
    app.getText('The range would end at port 25, but PP-A ends at port 24'),
  ).toBeVisible();
  await app.tapButton('Fill ports');
  await expect(app.getField('First port on PP-A')).toBeFocused();

  await app.fillFields({ 'First port on PP-A': '21' });
  await app.tapRadio('2');
  await expect(app.getText('T-9 · Strand 7/8')).toBeVisible();
  await saveFill(app, 4);
});

test('crossed fibre pairs are saved as planned', async ({ app }) => {
  await openFillPorts(app, 'MDF', 'ODF-T');
  await pickLocation(app, { panel: 'ODF-B' });
  await app.fillFields({ 'From port': '21', 'To port': '22', 'First port on ODF-B': '71' });
  await app.tapRadio('Crossed');
  await app.tapRadio('Planned');
  await saveFill(app, 2);
  const rows = await readStoredRows(app);
  expect(
    rows.filter(({ panel, status }) => panel === 'ODF-T' && status === 'planned'),
  ).toMatchObject([
    { port: '21', toPort: '72' },
    { port: '22', toPort: '71' },
  ]);
});

test('labels and cable IDs count up in the preview and in the records', async ({ app }) => {
  await openFillPorts(app, 'Warehouse', 'FO-1');
  await app.tapRadio('Port labels');
  await app.fillFields({ 'First label': 'LC08' });
  await app.tapButton('Show all 12 ports');
  await expect(app.getText(/^LC\d\d$/)).toHaveCount(12);
  await saveFill(app, 12);

  await app.tapButton('Fill ports');
  await app.tapRadio('Cable IDs');
  await app.fillFields({ 'First cable ID': 'X-0099' });
  await app.tapRadio('Patch cable');
  await app.tapButton('Fill 1 port');
  await expect(app.getButton('Edit panel')).toBeVisible();
  const rows = await readStoredRows(app);
  expect(rows.filter(({ portLabels }) => /LC08.*LC19/s.test(portLabels ?? ''))).toHaveLength(1);
  expect(rows.filter(({ cableId }) => cableId?.startsWith('X-'))).toMatchObject([
    { record: 'patch', cableId: 'X-0099' },
  ]);
});

test('clearing asks first and removes a trunk at both ends', async ({ app }) => {
  await openFillPorts(app, 'Warehouse', 'FO-1');
  await app.tapRadio('Clear');
  await app.fillFields({ 'From port': '3' });
  await app.tapButton('Clear 10 ports');
  await expect(
    app.getText(/^This removes: Source termination, .*Planned patch cable\.$/),
  ).toBeVisible();
  await app.tapDialogButton('Clear');
  await expect(app.getText('Cleared FO-1 3–12')).toBeVisible();
  const rows = (await readStoredRows(app)).filter(({ cableId }) => cableId === 'BB-06');
  expect(rows.map(({ port }) => port)).toEqual(['61', '62', '1', '2']);
});

test('closing asks only after input', async ({ app }) => {
  await openFillPorts(app, 'Warehouse', 'PP-A');
  await app.tapRadio('Outlets');
  await app.tapButton('Close');
  await expect(app.getButton('Edit panel')).toBeVisible();
  await app.tapButton('Fill ports');
  await app.fillFields({ Service: 'Voice' });
  await app.tapButton('Close');
  await app.tapDialogButton('Keep editing');
  await expect(app.getField('Service')).toHaveValue('Voice');
});
