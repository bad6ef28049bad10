import { openPanel } from '../support/canvasSteps';
import { expect, test } from '../support/fixtures';
import { addTermination, patchPort } from '../support/formSteps';
import { getPortSection } from '../support/portSteps';
import { createRack, expectFieldValues, openPortByTitle } from './formFixtures';

const CHANGED_MESSAGE = /^This record changed after the form was opened/;

test.beforeEach(({ app }) => createRack(app, 'PP-A'));

test('a double tap on "Add panel" opens the form and saves nothing', async ({ app }) => {
  await app.getButton('Add panel').dblclick({ delay: 80 });
  await expectFieldValues(app, { Name: 'PP-B' });
  await app.saveForm({ Name: 'Voice' });
  await app.tapButton('Panels');
  await expect(app.getRow('Voice')).toBeVisible();
  await expect(app.getRow('PP-B')).toBeHidden();
});

test('a form does not overwrite a termination that Undo restored under it', async ({ app }) => {
  await openPortByTitle(app, 'PP-A-1');
  await addTermination(app, 'source', { Device: 'SW1' });
  await app.tapButton('Edit source termination');
  await app.tapButton('Delete');
  await app.tapDialogButton('Delete');
  await app.tapButton('Add source termination');
  await app.tapButton('Undo');
  await app.tapButton('Save');
  await expect(app.getText(CHANGED_MESSAGE)).toBeVisible();
  await app.tapButton('Close');
  await expect(getPortSection(app, 'Source termination')).toContainText('SW1');
});

test('the Patch Form does not repeat an edit that was undone under it', async ({ app }) => {
  await openPortByTitle(app, 'PP-A-1');
  await patchPort(app, 'ISP');
  await app.tapButton('Edit patch cable');
  await app.saveForm({ 'External label': 'Carrier' });
  await app.tapButton('Edit patch cable');
  await app.tapButton('Undo');
  await app.tapButton('Save');
  await expect(app.getText(CHANGED_MESSAGE)).toBeVisible();
  await app.tapButton('Close');
  await expect(getPortSection(app, 'Patch cable')).toContainText('ISP');
});

test('the Panel Editor does not repeat an edit that was undone under it', async ({ app }) => {
  await openPanel(app, 'PP-A');
  await app.tapButton('Edit panel');
  await app.saveForm({ Name: 'Voice' });
  await app.tapButton('Edit panel');
  await app.tapButton('Undo');
  await app.tapButton('Save');
  await expect(app.getText(CHANGED_MESSAGE)).toBeVisible();
  await app.tapButton('Close');
  await expect(app.getHeading('PP-A')).toBeVisible();
});
