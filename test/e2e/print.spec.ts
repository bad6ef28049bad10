import { expect, test } from './support/fixtures';
import { measureDistance, sharePdf } from './support/pdfSteps';
import { createEmptyRoom } from './support/siteSteps';

test('the report of a building lists its racks, then draws and tabulates each', async ({ app }) => {
  await app.openSampleSite();
  await app.selectMenuItem('Laboratory', 'Print rack report');
  const { fileName, pages } = await sharePdf(app);
  expect(fileName).toMatch(/^patchline-Rack-report-Laboratory-[\d-]+\.pdf/);
  expect([pages[0]!.widthMm, pages[0]!.heightMm].map(Math.round)).toEqual([210, 297]);
  expect(pages[0]!.text).toContain('3racks');
  expect(pages.filter(({ text }) => /Rackreport·R\d/.test(text))).toHaveLength(3);
  expect(pages[2]!.text).toContain('CORE-1Te1/0/9HeadOffice›MDF›R2SW-LAB-1Te1/1/1');
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('the work list prints on Letter until A4 is chosen', async ({ app, page }) => {
    await app.openSampleSite();
    await app.tapRows('Work list');
    await app.tapButton('Print work list');
    const [sheet] = (await sharePdf(app)).pages;
    expect([sheet!.widthMm, sheet!.heightMm].map(Math.round)).toEqual([216, 279]);
    expect(sheet!.text).toContain('4Cat6A0.5mBlue');
    expect(sheet!.text).toContain('PP-B-3→SW-2F-1Gi1/0/27');
    await app.tapRadio('A4');
    await expect(app.getRadio('A4')).toBeChecked();
    await page.reload();
    await expect(app.getRadio('A4')).toBeChecked();
  });
});

test('label options are validated, previewed, printed and remembered', async ({ app, page }) => {
  await app.openSampleSite();
  await app.selectMenuItem('Warehouse', 'Print port labels');
  await app.fillFields({ 'Port pitch': '2', 'Ports in a group': '1.5' });
  await expect(app.getText('Use 5 to 80 mm')).toBeVisible();
  await expect(app.getText('Use a whole number from 1 to 48')).toBeVisible();
  await expect(app.getButton('Share PDF')).toBeDisabled();

  await app.fillFields({ 'Port pitch': '19,05', 'Ports in a group': '8' });
  await app.tapRadio('Panel and port');
  await expect(page.getByRole('img', { name: /^FO-1-1, .*FO-1-8$/ })).toBeVisible();
  const { pages } = await sharePdf(app);
  expect(measureDistance(pages[0]!, 'FO-1-1', 'FO-1-8')).toBeCloseTo(7 * 19.05, 1);

  await page.reload();
  await expect(app.getField('Port pitch')).toHaveValue('19.05');
  await expect(app.getRadio('Panel and port')).toBeChecked();
});

test('a failed share is reported, and the next one works', async ({ app, page }) => {
  await app.openSampleSite();
  await app.selectMenuItem('Warehouse', 'Print rack report');
  await page.evaluate(() => {
    const { createObjectURL } = URL;
    URL.createObjectURL = () => {
      URL.createObjectURL = createObjectURL;
      throw new Error('Injected failure of URL.createObjectURL');
    };
  });
  await app.tapButton('Share PDF');
  await expect(app.getText('Could not share')).toBeVisible();
  expect((await sharePdf(app)).pages[0]!.text).toContain('Warehouse›Dock');
});

test('Cancel stops a report before anything is shared', async ({ app, page }) => {
  await app.openSampleSite();
  await app.selectMenuItem('Head Office', 'Print rack report');
  await expect(app.getButton('Share PDF')).toBeVisible();
  let downloadCount = 0;
  page.on('download', () => downloadCount++);
  // A time slice now ends after one step, and the next one waits for the paused clock.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.evaluate(() => {
    let currentTime = Date.now();
    Date.now = () => (currentTime += 100);
  });
  await app.tapButton('Share PDF');
  await expect(page.getByRole('progressbar', { name: 'Preparing the pages…' })).toBeVisible();
  await app.tapButton('Cancel');
  await page.clock.resume();
  await expect(app.getButton('Share PDF')).toBeEnabled();
  expect(downloadCount).toBe(0);
});

test('a room without racks has nothing to print', async ({ app }) => {
  await createEmptyRoom(app);
  for (const item of ['Print rack report', 'Print port labels']) {
    await app.selectMenuItem('Closet', item);
    await expect(app.getHeading('Nothing to print')).toBeVisible();
    await expect(app.getButton('Share PDF')).toBeHidden();
    await app.tapButton('Back');
  }
});
