import { failNextCommit } from '../support/databaseFaults';
import { expect, test } from '../support/fixtures';
import { getPortChoice, patchPort, pickPort } from '../support/formSteps';
import { getPortSection } from '../support/portSteps';
import { createRack, expectFieldValues, openPortByTitle } from './formFixtures';

// A-3 = B-7, and Port Detail shows A-4.
test.beforeEach(async ({ app }) => {
  await createRack(app, 'A', 'B');
  await openPortByTitle(app, 'A-3');
  await patchPort(
    app,
    { panel: 'B', port: 7 },
    { 'Cable type': 'Cat6A', Service: 'Data' },
    '2',
    'Blue',
  );
  await app.tapButton(/^Next port/);
});

test('the next cable starts from the last one, and is offered only free ports', async ({ app }) => {
  await app.tapButton('Add patch cable');
  await expectFieldValues(app, { 'Cable type': 'Cat6A', Length: '2', Service: '' });
  await expect(app.getRadio('Blue')).toBeChecked();
  await expect(app.getButton('Panel: B')).toBeVisible();
  await expect(app.getRadio(/^Port \d/)).toHaveCount(23);
  await expect(getPortChoice(app, 7)).toBeHidden();
  await app.tapRadio('Data');
  await expectFieldValues(app, { Service: 'Data' });
  await pickPort(app, { panel: 'A', port: 5 });
  await expect(getPortChoice(app, 4)).toBeHidden();
});

test('a port and a label together are an error that one tap resolves', async ({ app }) => {
  await app.tapButton('Add patch cable');
  await app.tapButton('Save');
  await expect(app.getText(/needs a far-end port or an external label$/)).toBeVisible();
  await pickPort(app, { port: 8 });
  await app.tapRadio('External label');
  await app.tapButton('More colours');
  await app.fillFields({ 'External label': 'ISP', 'Other colour': 'Bluegrey', Comment: 'Spare' });
  await app.tapButton('Save');
  await expect(app.getText(/not both$/)).toBeInViewport();
  await app.tapButton('Clear port B-8');
  await app.saveForm();
  await expect(getPortSection(app, 'Patch cable')).toContainText(/ISP.*Bluegrey/);
});

test('Save and next advances both ends past occupied ports, once for a double tap', async ({
  app,
}) => {
  await app.tapButton('Add patch cable');
  await pickPort(app, { port: 6 });
  await app.fillFields({ 'Cable ID': 'P-099', Length: '1,5', Comment: 'First' });
  await app.getButton('Save and next').dblclick({ delay: 80 });
  await expect(app.getText('From A · Port 5')).toBeVisible();
  await expect(getPortChoice(app, 8)).toBeChecked();
  await expectFieldValues(app, { 'Cable ID': 'P-100', Length: '1,5', Comment: '' });
  await app.saveForm();
  await openPortByTitle(app, 'B-8');
  await expect(getPortSection(app, 'Patch cable')).toContainText(/A-5.*1\.5 m/);
});

test('either end moves with its details, and Delete frees both', async ({ app, page }) => {
  await openPortByTitle(app, 'B-7');
  await app.tapButton('Edit patch cable');
  await pickPort(app, { port: 1 });
  await app.tapRows('Move');
  await page.getByRole('group', { name: 'This end' }).locator(getPortChoice(app, 9)).click();
  await app.saveForm();
  await expect(app.getButton('Add patch cable')).toBeVisible();
  await openPortByTitle(app, 'A-1');
  await expect(getPortSection(app, 'Patch cable')).toContainText(/B-9.*Cat6A.*2 m.*Blue/);
  await app.tapButton('Edit patch cable');
  await app.tapButton('Delete');
  await app.tapDialogButton('Delete');
  await openPortByTitle(app, 'B-9');
  await expect(app.getButton('Add patch cable')).toBeVisible();
});

test('lengths are entered in feet, and an unedited length is kept exactly', async ({
  app,
  page,
}) => {
  await openPortByTitle(app, 'B-7');
  const portUrl = page.url();
  await page.goto('/settings');
  await app.tapRadio(/^Feet/);
  await expect(app.getRadio(/^Feet/)).toBeChecked();
  await page.goto(portUrl);
  await app.tapButton('Edit patch cable');
  await expectFieldValues(app, { Length: '6.56' });
  await app.saveForm();
  // A save that changes nothing has no toast.
  expect(await app.getButton('Undo').count()).toBe(0);
  await app.tapButton('Edit patch cable');
  await app.fillFields({ Length: '985' });
  await app.tapButton('Save');
  await expect(app.getText('Use a length from 0.33 to 984 ft')).toBeVisible();
  await app.saveForm({ Length: '984' });
  await expect(app.getText('984 ft')).toBeVisible();
});

test('a planned move offers patched ports and marks reserved ones', async ({ app }) => {
  await patchPort(app, { port: 9 }, {}, 'Planned');
  await openPortByTitle(app, 'A-5');
  await patchPort(app, { port: 8 });
  await app.selectMenuItem('A · Port 5', 'Plan move');
  await expect(app.getRadio('Port 9, Reserved')).toBeDisabled();
  await expect(getPortChoice(app, 8)).toBeHidden();
  await app.tapRadio('Port 7, Patched');
  await expect(app.getText('The cable in B-7 will have to be unplugged first')).toBeVisible();
  await app.saveForm();
  await expect(app.getText('Planned a move on A-5')).toBeVisible();
  await expect(getPortSection(app, 'Patch cable')).toContainText('B-8');
  await app.tapButton('Edit planned cable');
  await expect(getPortChoice(app, 7)).toBeChecked();
});

test('a reserved port can be patched but not planned twice', async ({ app }) => {
  await patchPort(app, { port: 9 }, {}, 'Planned');
  await app.tapButton('Add patch cable');
  await pickPort(app, { port: 10 });
  await app.tapRadio('Planned');
  await app.tapButton('Save');
  await expect(app.getText('A-4 is already reserved by a planned cable')).toBeInViewport();
  await app.tapRadio('Installed');
  await app.saveForm();
  await expect(getPortSection(app, 'Patch cable')).toContainText('B-10');
});

test('a failed write keeps the input, and leaving asks first', async ({ app, page }) => {
  await app.tapButton('Add patch cable');
  await pickPort(app, { port: 8 });
  await failNextCommit(page);
  await app.tapButton('Save and next');
  await expect(app.getText('Could not save')).toBeVisible();
  await app.tapButton('Close');
  await app.tapDialogButton('Keep editing');
  await app.saveForm();
  await expect(getPortSection(app, 'Patch cable')).toContainText('B-8');
});
