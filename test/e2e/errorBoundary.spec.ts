import type { AppDriver } from './support/AppDriver';
import { exportCsv, readSharedFile } from './support/csvSteps';
import { expect, test } from './support/fixtures';
import { failRenderingAfterTap } from './support/renderingFaults';
import { createEmptyRoom } from './support/siteSteps';

async function causeRenderingError(app: AppDriver, tapControl: () => Promise<void>) {
  const restoreRendering = await failRenderingAfterTap(app.page);
  await tapControl();
  await expect(app.getHeading('Something went wrong')).toBeVisible();
  await restoreRendering();
}

test('a rendering error offers a complete export and a restart', async ({ app }) => {
  await app.openSampleSite();
  const expectedCsv = await exportCsv(app);
  await app.tapRows('Head Office');
  await causeRenderingError(app, () => app.tapRows('Closet 2F'));
  await expect(app.getText('Error: Injected failure of select')).toBeVisible();

  expect((await readSharedFile(app, 'Export CSV')).text).toBe(expectedCsv);

  await app.tapButton('Restart');
  expect(await exportCsv(app)).toBe(expectedCsv);
});

test('a record is kept when rendering fails right after its save', async ({ app }) => {
  await createEmptyRoom(app);
  await app.tapButton('Add rack');
  await app.fillFields({ Name: 'R7' });
  await causeRenderingError(app, () => app.tapButton('Save'));
  await app.tapButton('Restart');
  await app.tapRows('HQ', 'Closet');
  await expect(app.getRow('R7')).toBeVisible();
});
