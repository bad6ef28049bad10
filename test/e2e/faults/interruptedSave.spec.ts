import { failNextCommit, holdNextCommit, releaseHeldScript } from '../support/databaseFaults';
import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.openSampleSite();
  await app.tapRows('Warehouse');
  await app.tapButton('Add room');
  await app.fillFields({ Name: 'Gatehouse' });
});

test('a failed write shows "Could not save", keeps the input, and the next save works', async ({
  app,
  page,
}) => {
  await failNextCommit(page);
  await app.tapButton('Save');
  await expect(page.getByRole('alert')).toHaveText('Could not save');
  await expect(app.getField('Name')).toHaveValue('Gatehouse');
  await app.saveForm();
  await page.reload();
  await expect(app.getRow('Gatehouse')).toHaveCount(1);
});

test('a double tap on Save creates one record and closes one screen', async ({ app, page }) => {
  await holdNextCommit(page);
  await app.getButton('Save').dblclick();
  await releaseHeldScript(page);
  await expect(app.getRow('Gatehouse')).toHaveCount(1);
  await expect(app.getHeading('Warehouse')).toBeVisible();
});

test('Back during a save keeps the record and closes one screen', async ({ app, page }) => {
  await holdNextCommit(page);
  await app.tapButton('Save');
  await app.tapButton('Close');
  await releaseHeldScript(page);
  await expect(app.getRow('Gatehouse')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a double tap on Undo undoes one change', async ({ app, page }) => {
  await app.saveForm();
  await holdNextCommit(page);
  await app.getButton('Undo').dblclick();
  await releaseHeldScript(page);
  await expect(app.getRow('Gatehouse')).toBeHidden();
  await page.reload();
  await expect(app.getRow('Dock')).toBeVisible();
});

test('a form left open on a record that is then deleted keeps its input and saves nothing', async ({
  app,
  page,
}) => {
  await app.saveForm();
  await holdNextCommit(page);
  await app.tapButton('Undo');
  await app.selectMenuItem('Gatehouse', 'Edit room');
  await app.fillFields({ Notes: 'Key 7' });
  await releaseHeldScript(page);
  await app.tapButton('Save');
  await expect(app.getText(/has been deleted/)).toBeVisible();
  await expect(app.getField('Notes')).toHaveValue('Key 7');
  await app.tapButton('Close');
  await app.tapDialogButton('Discard');
  await expect(app.getRow('Dock')).toBeVisible();
  await expect(app.getRow('Gatehouse')).toBeHidden();
});
