import type { TestSite } from '../support/TestSite';
import { buildPortChain, buildTopology } from '../support/topology';
import type { AppDriver } from './support/AppDriver';
import { getCanvasText, openPanel } from './support/canvasSteps';
import { readSharedFile } from './support/csvSteps';
import { expect, test } from './support/fixtures';
import { getHopTitles, openPort } from './support/portSteps';
import { openSitePort } from './support/topologySteps';

const UPLINK_TITLES = ['CORE-1', 'ODF-A-13', 'ODF-T-13', 'ODF-B-61', 'FO-1-1', 'SW-WH-1'];

async function openTrace(app: AppDriver, site: TestSite, panelName: string, portNumber: number) {
  await openSitePort(app, site, panelName, portNumber);
  await app.tapButton('Trace');
}

async function traceWarehouseUplink(app: AppDriver) {
  await app.tapRows('Warehouse', 'Dock', 'R1');
  await openPanel(app, 'FO-1');
  await openPort(app, 1);
  await app.tapButton('Trace');
}

for (const width of [390, 1180]) {
  test(`CORE-1=ODF-A, d:ODF-T=ODF-B, d:FO-1=SW: opens a hop in another building at ${width} pt`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width, height: 844 });
    await app.openSampleSite();
    await traceWarehouseUplink(app);
    await expect(getHopTitles(app)).toHaveText(UPLINK_TITLES);
    await expect(app.getRow('FO-1-1')).toContainText('Start');
    await expect(app.getText('Cable BB-06 · Strand 1/2')).toBeVisible();
    await expect(app.getText('Patch cable · Yellow · 1 m')).toBeVisible();
    await expect(app.getText('Path ends')).toBeHidden();
    await app.tapRows('CORE-1');
    await expect(app.getHeading('CORE-1 · Port 13')).toBeVisible();
    await app.tapElement(app.getButton('Back').last());
    await app.tapButton('Show on canvas');
    await expect(getCanvasText(app, 'FO-1')).toBeVisible();
  });
}

test('CORE-1=ODF-A, d:ODF-T=ODF-B, d:FO-1=SW: shows and shares lengths in feet', async ({
  app,
  page,
}) => {
  await app.openSampleSite();
  await app.selectMenuItem('Sites', 'Settings');
  await app.tapRadio(/ft/);
  await app.tapButton('Back');
  await traceWarehouseUplink(app);
  await expect(app.getText('6 hops · 16.4 ft of patch cable')).toBeVisible();
  const { text } = await readSharedFile(app, 'Share trace');
  expect(text.match(/(?<=^\d\. )\S+/gm)).toEqual(UPLINK_TITLES);
  expect(text).toContain('↓ Patch cable · Yellow · 3.28 ft · OS2 LC · Uplink');
});

test('A-1 s:SW1, A-1=B-1, B-1 d:A-1: reports the loop and the unused link', async ({ app }) => {
  await openTrace(app, buildTopology('A-1 s:SW1, A-1=B-1, B-1 d:A-1'), 'A', 1);
  await expect(getHopTitles(app)).toHaveText(['SW1', 'A-1', 'B-1']);
  await expect(app.getText('Path ends')).toBeVisible();
  await expect(app.getText('Loop detected')).toBeVisible();
  await expect(app.getText('Also connected')).toHaveCount(2);
});

test('A-1="ISP", A-1 d:Bx-1, B-1 d:PC: corrects unmatched text from the end card', async ({
  app,
}) => {
  await openTrace(app, buildTopology('A-1="ISP", A-1 d:Bx-1, B-1 d:PC'), 'A', 1);
  await expect(getHopTitles(app)).toHaveText(['ISP', 'A-1', 'Bx-1']);
  await expect(app.getText(/^No port matches “Bx-1”/)).toBeVisible();
  await app.tapButton('Edit destination termination');
  await app.saveForm({ Panel: 'B' });
  await expect(getHopTitles(app)).toHaveText(['ISP', 'A-1', 'B-1', 'PC']);
  await expect(app.getText('Path ends')).toBeHidden();
});

test('L-1 d:L-2, … d:L-100: shows 64 hops and opens at the start port', async ({ app }) => {
  await openTrace(app, buildPortChain(100), 'L', 50);
  await expect(getHopTitles(app)).toHaveCount(64);
  await expect(app.getRow('L-50')).toBeInViewport();
  await expect(app.getText(/^A trace shows at most 64 hops/)).toHaveCount(2);
});
