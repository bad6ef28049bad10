import { expect, test } from './support/fixtures';
import { createEmptyRoom } from './support/siteSteps';

test('racks get the next name, survive a reload, and Back works from a deep link', async ({
  app,
  page,
}) => {
  await createEmptyRoom(app);
  await app.tapButton('Add rack');
  await app.saveForm();
  await app.tapButton('Add rack');
  await app.tapRadio('24');
  await app.saveForm();
  await page.reload();
  await expect(app.getRow('R1')).toContainText('42 RU');
  await expect(app.getRow('R2')).toContainText('24 RU');
  await app.tapButton('Back');
  await expect(app.getRow('Closet')).toContainText('2 racks');
});

test('a duplicate name is an inline error, and leaving asks first', async ({ app }) => {
  await app.openSampleSite();
  await app.tapButton('Add building');
  await app.fillFields({ Name: 'WAREHOUSE' });
  await app.tapButton('Save');
  await expect(app.getText('The name Warehouse is already used here')).toBeVisible();
  await app.tapButton('Close');
  await app.tapDialogButton('Keep editing');
  await expect(app.getField('Name')).toHaveValue('WAREHOUSE');
  await app.tapButton('Close');
  await app.tapDialogButton('Discard');
  await expect(app.getHeading('Sites')).toBeVisible();
});

test('a building is renamed and its notes are edited', async ({ app }) => {
  await app.openSampleSite();
  await app.selectMenuItem('Warehouse', 'Edit building');
  await app.saveForm({ Name: 'Depot', Notes: 'Gate 4' });
  await app.tapRows('Depot');
  await expect(app.getText('Gate 4')).toBeVisible();
});

test('a cascading delete states its counts and offers Undo', async ({ app, page }) => {
  await app.openSampleSite();
  await app.selectMenuItem('Warehouse', 'Delete building');
  await expect(page.getByRole('dialog')).toContainText(
    '1 building, 1 room, 1 rack, 6 panels, 112 ports, 60 terminations',
  );
  await app.tapDialogButton('Delete');
  await expect(app.getRow('Warehouse')).toBeHidden();
  await app.tapButton('Undo');
  await expect(app.getRow('Warehouse')).toBeVisible();
});

test('a link to a missing record offers "Go to Sites"', async ({ app, page }) => {
  await page.goto('/rooms/missing');
  await app.tapButton('Go to Sites');
  await expect(app.getText('No buildings yet')).toBeVisible();
});
