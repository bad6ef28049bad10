import { TestSite } from '../../support/TestSite';
import { getCanvasText, getViewport } from '../support/canvasSteps';
import { expect, test } from '../support/fixtures';
import { importSite } from '../support/topologySteps';

const RACK_NAME = 'Netzwerkverteiler'.repeat(4).slice(0, 60);

test.use({ viewport: { width: 1180, height: 820 } });

for (const languageName of ['Deutsch', '日本語', '中文']) {
  test(`in ${languageName}, the height of a rack follows its 60-character name`, async ({
    app,
    page,
  }) => {
    const site = new TestSite();
    const { building, room } = site.addPanel('A', { rack: RACK_NAME });
    await importSite(app, site);
    await app.tapRows(building.name, room.name, RACK_NAME);
    await expect(page).toHaveURL(/canvas/);
    const canvasUrl = page.url();
    await page.goto('/settings');
    await app.tapRadio(languageName);
    await expect(app.getRadio(languageName)).toBeChecked();
    await page.goto(canvasUrl);

    await getViewport(app);
    const nameBox = (await getCanvasText(app, RACK_NAME).boundingBox())!;
    const heightBox = (await getCanvasText(app, /^· 42/).boundingBox())!;
    const gapWidth = heightBox.x - (nameBox.x + nameBox.width);
    expect(gapWidth).toBeGreaterThan(0);
    expect(gapWidth).toBeLessThan(15);
  });
}
