import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';
import { addTermination, pickPort } from '../support/formSteps';
import { getPortSection } from '../support/portSteps';
import { createRack, expectFieldValues, openPortByTitle } from './formFixtures';

test.beforeEach(({ app }) => createRack(app, 'A', 'B'));

/** Records A-1 d:B-1 and B-1 s:A-1, and stays on B-1. */
async function recordTrunk(app: AppDriver) {
  await openPortByTitle(app, 'A-1');
  await addTermination(app, 'destination', { 'Cable ID': 'T-1' }, { panel: 'B', port: 1 });
  await openPortByTitle(app, 'B-1');
  await addTermination(app, 'source', { 'Cable ID': 'T-1' }, { panel: 'A', port: 1 });
}

test('the far-end status follows the text, and a port label resolves', async ({ app }) => {
  await recordTrunk(app);
  await app.tapButton('Add port label');
  await app.saveForm({ 'Port label': 'Uplink' });
  await openPortByTitle(app, 'A-2');
  await app.tapButton('Add destination termination');
  await app.fillFields({ Panel: 'b' });
  await expect(app.getText('A link needs a panel and a port')).toBeVisible();
  await app.fillFields({ Port: '99' });
  await expect(app.getText('No port matches')).toBeVisible();
  await app.fillFields({ Port: 'uplink' });
  await expect(app.getText('B-1 is already linked to A-1')).toBeVisible();
  await app.tapButton('Pick a port');
  await expect(app.getRadio('Port 1, Uplink')).toBeVisible();
  await pickPort(app, { port: 2 });
  await expectFieldValues(app, { Building: 'HQ', Room: 'Closet', Rack: 'R1', Panel: 'B' });
  await expect(app.getText('Links to B-2')).toBeVisible();
});

test('Save and next counts identifiers and never overwrites the next record', async ({ app }) => {
  await openPortByTitle(app, 'A-3');
  await addTermination(app, 'destination', { Device: 'Printer' });
  await openPortByTitle(app, 'A-1');
  await app.tapButton('Add destination termination');
  await expect(app.getField('Device')).toBeFocused();
  await app.fillFields({ Device: '2.14-B', 'Cable ID': 'C-0099', Service: 'Data' });
  await app.tapButton('Save and next');
  await expectFieldValues(app, { Device: '2.15-A', 'Cable ID': 'C-0100', Service: 'Data' });
  await app.tapButton('Save and next');
  await expect(app.getText('Port 3 already has this termination')).toBeVisible();
  await expectFieldValues(app, { Device: 'Printer', 'Cable ID': '', Service: '' });
  await app.tapButton('Close');
  await openPortByTitle(app, 'A-2');
  await expect(getPortSection(app, 'Destination termination')).toContainText('C-0100');
});

test('an edit applies to both ends of a trunk in one undo step', async ({ app }) => {
  await recordTrunk(app);
  for (const cableId of ['T-2', 'T-3']) {
    await app.tapButton('Edit source termination');
    await app.fillFields({ 'Cable ID': cableId });
    await app.tapButton('Save');
    await app.tapDialogButton('Change both ends');
    await expect(getPortSection(app, 'Source termination')).toContainText(cableId);
  }
  await app.tapButton('Undo');
  await expect(getPortSection(app, 'Source termination')).toContainText('T-2');
  await openPortByTitle(app, 'A-1');
  await expect(getPortSection(app, 'Destination termination')).toContainText('T-2');
});

for (const [action, expectedText] of [
  ['Delete both ends', 'Nothing recorded'],
  ['Delete only this end', 'Recorded at the far end'],
] as const) {
  test(`"${action}" leaves "${expectedText}"`, async ({ app }) => {
    await recordTrunk(app);
    await app.tapButton('Edit source termination');
    await app.tapButton('Delete');
    await app.tapDialogButton(action);
    await expect(getPortSection(app, 'Source termination')).toContainText(expectedText);
  });
}
