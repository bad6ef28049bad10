import type { AppDriver } from './support/AppDriver';
import { getViewport, openSampleRack } from './support/canvasSteps';
import { failNextCommit } from './support/databaseFaults';
import { expect, test } from './support/fixtures';
import { keepToastsOpen } from './support/toastSteps';

test('focus moves into a dialog, stays in it and returns to its opener', async ({ app, page }) => {
  await app.openEmptyApp();
  await app.getButton('Menu for Sites').press('Enter');
  const focusedControl = page.getByRole('dialog').locator(':focus');
  for (const expected of ['Import CSV', 'Recent changes', 'Settings', 'Cancel', 'Import CSV']) {
    await expect(focusedControl).toHaveText(expected);
    await page.keyboard.press('Tab');
  }
  await page.keyboard.press('Escape');
  await expect(app.getButton('Menu for Sites')).toBeFocused();
});

test('errors and toasts are announced, also when a toast repeats', async ({ app, page }) => {
  const alert = page.getByRole('alert');
  await keepToastsOpen(page);
  await app.openEmptyApp();
  await app.tapButton('Add building');
  await app.tapButton('Save');
  await expect(alert).toHaveText('This is required');
  await expect(app.getField('Name')).toBeFocused();

  await app.fillFields({ Name: 'HQ' });
  await failNextCommit(page);
  await app.tapButton('Save');
  await expect(alert).toHaveText('Could not save');
  const firstAlert = (await alert.elementHandle())!;
  await failNextCommit(page);
  await app.tapButton('Save');
  await firstAlert.waitForElementState('hidden');
  await expect(alert).toHaveText('Could not save');

  await app.tapButton('Save');
  await expect(alert).toHaveText('Added building HQ');
});

/** Returns how many transforms the canvas takes after one tap on Zoom in. */
async function countZoomFrames(app: AppDriver) {
  await openSampleRack(app);
  const transforms = await app.page.getByTestId('canvas-stage').evaluateHandle((stage) => {
    const values = new Set<string>();
    const observer = new MutationObserver(() => values.add(stage.style.transform));
    observer.observe(stage, { attributes: true });
    return values;
  });
  await app.tapButton('Zoom in');
  await getViewport(app);
  return transforms.evaluate((values) => values.size);
}

test('with reduced motion the canvas zooms in one step', async ({ app, page }) => {
  expect(await countZoomFrames(app)).toBeGreaterThan(1);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  expect(await countZoomFrames(app)).toBe(1);
});

test('a change of the system theme keeps unsaved input', async ({ app, page }) => {
  await app.openEmptyApp();
  await app.tapButton('Add building');
  await app.fillFields({ Name: 'HQ' });
  for (const [colorScheme, expectedColor] of [
    ['dark', 'rgb(237, 241, 245)'],
    ['light', 'rgb(20, 25, 31)'],
  ] as const) {
    await page.emulateMedia({ colorScheme });
    await expect(app.getField('Name')).toHaveCSS('color', expectedColor);
    expect(await app.getField('Name').inputValue()).toBe('HQ');
  }
});
