import { openPanel } from '../support/canvasSteps';
import { holdNextCommit, releaseHeldScript } from '../support/databaseFaults';
import { expect, test } from '../support/fixtures';
import { addPanel, patchPort } from '../support/formSteps';
import { openPort } from '../support/portSteps';
import { createRack, expectFieldValues } from './formFixtures';

test('a new panel continues the name series and takes the highest RU that fits', async ({
  app,
  page,
}) => {
  await createRack(app, 'PP-A');
  await app.tapButton('Add panel');
  await expectFieldValues(app, { Name: 'PP-B', 'Port count': '24', 'RU position': '41' });
  await app.tapRadio('Equipment');
  await app.tapRadio('3');
  await expectFieldValues(app, { Name: 'SW-1', 'RU position': '39' });
  await app.saveForm();

  await app.tapButton('Add panel');
  await expect(app.getField('Name')).toHaveJSProperty('selectionStart', 0);
  await expect(app.getField('Name')).toHaveJSProperty('selectionEnd', 4);
  await page.keyboard.type('UPS');
  await app.fillFields({ 'RU position': '30' });
  for (const choice of ['Equipment', '0', '2']) await app.tapRadio(choice);
  await expectFieldValues(app, { Name: 'UPS', 'RU position': '30' });
  await app.saveForm();
  await app.tapButton('Panels');
  await expect(app.getRow('UPS')).toContainText('RU 30–31');
});

test('an overlap is an inline error beside the free RUs, and saves nothing', async ({ app }) => {
  await createRack(app);
  await addPanel(app, { Name: 'A', 'RU position': '10', 'RU size': '2' });
  await app.tapButton('Add panel');
  await app.fillFields({ 'RU position': '11', 'Port count': '145' });
  await app.tapButton('Save');
  await expect(app.getText('Overlaps A at RU 10–11')).toBeVisible();
  await expect(app.getText('Use a whole number from 1 to 144')).toBeVisible();
  await expect(app.getText(/Free: RU 12–42, RU 1–9$/)).toBeVisible();
  await app.tapButton('Close');
  await app.tapDialogButton('Discard');
  await app.tapButton('Back');
  await expect(app.getRow('R1')).toContainText('1 panel');
});

test('lowering the port count lists the ports in use', async ({ app }) => {
  await createRack(app, 'A');
  await openPanel(app, 'A');
  await openPort(app, 20);
  await patchPort(app, 'ISP');
  await app.tapButton('Back');
  await app.tapButton('Edit panel');
  await app.tapRadio('12');
  await app.tapButton('Save');
  await expect(app.getText(/termination or patch cable: 20$/)).toBeVisible();
});

test('a form whose panel was removed keeps its input and says so', async ({ app, page }) => {
  await createRack(app, 'A');
  await holdNextCommit(page);
  await app.tapButton('Undo');
  await openPanel(app, 'A');
  await app.tapButton('Edit panel');
  await app.fillFields({ Name: 'Orphan' });
  await releaseHeldScript(page);
  await app.tapButton('Save');
  await expect(app.getText(/has been deleted$/)).toBeVisible();
  await expectFieldValues(app, { Name: 'Orphan' });
});
