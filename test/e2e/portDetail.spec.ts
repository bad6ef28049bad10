import { TestSite } from '../support/TestSite';
import { buildTopology } from '../support/topology';
import { expect, test } from './support/fixtures';
import { patchPort } from './support/formSteps';
import { getHopTitles, getPortCell, getPortSection } from './support/portSteps';
import { searchFor } from './support/searchSteps';
import { importSite, openSitePort } from './support/topologySteps';

test('shows the circuit and every field of a termination and a patch cable', async ({ app }) => {
  const terminationFields = {
    building: 'Annex',
    room: 'Loft',
    rack: 'R9',
    panel: 'PX',
    port: '17',
    device: 'SW1',
    devicePort: 'Gi0/3',
    cableId: 'C-001',
    cableType: 'Cat6A',
    strandPair: '4/5',
    service: 'Voice',
    comment: 'Tested twice',
  };
  const cableFields = { cableId: 'P-9', cableType: 'Cat5e', service: 'Data', comment: 'Too long' };
  const site = buildTopology('B-7 d:Desk 12')
    .addTermination('A-3', 'source', terminationFields)
    .addPatchCable('A-3', 'B-7', { ...cableFields, lengthM: 2, colour: 'blue' });
  await openSitePort(app, site, 'A', 3);
  await expect(app.getText('SW1 Gi0/3 → Desk 12')).toBeVisible();
  const textsBySection = {
    'Source termination': [...Object.values(terminationFields), /^No port matches “PX-17”/],
    'Destination termination': ['Nothing recorded'],
    'Patch cable': [...Object.values(cableFields), 'B-7', '2 m', 'Blue'],
  };
  for (const [title, texts] of Object.entries(textsBySection)) {
    for (const text of texts) {
      await expect(getPortSection(app, title).getByText(text, { exact: true })).toBeVisible();
    }
  }
  await app.tapRows('B-7');
  await expect(getPortSection(app, 'Patch cable')).toContainText('A-3');
  await app.tapButton('Back');
  await expect(app.getHeading('A · Port 3')).toBeVisible();
});

test('previous and next port replace the route, so one Back returns to the panel', async ({
  app,
  page,
}) => {
  await openSitePort(app, buildTopology('A-3 d:Desk 12'), 'A', 2);
  await app.tapButton('Previous port');
  await expect(app.getButton('Previous port')).toBeDisabled();
  await app.tapButton('Next port');
  await app.tapButton('Next port');
  await expect(app.getText('A-3 → Desk 12')).toBeVisible();
  await expect(page).toHaveURL(/\/port\/[^/?]+_3$/);
  await app.tapButton('Back');
  await expect(getPortCell(app, 1)).toBeVisible();
});

test('a link recorded only at its far end opens that port in another building', async ({ app }) => {
  const site = new TestSite();
  site.addPanel('A');
  site.addPanel('F', { building: 'Annex' });
  site.addTermination('F-2', 'destination', {
    building: 'HQ',
    panel: 'A',
    port: '1',
    cableId: 'T-1',
  });
  await openSitePort(app, site, 'A', 1);
  await expect(getPortSection(app, 'Source termination')).toContainText(
    /Recorded at the far end.*F-2.*Annex › Room › R1.*T-1/,
  );
  await expect(app.getButton('Add source termination')).toBeVisible();
  await app.tapRows('F-2');
  await expect(app.getHeading('F · Port 2')).toBeVisible();
  await expect(app.getButton('Edit destination termination')).toBeVisible();
});

test('every cable that claims one side of a port can be reached', async ({ app }) => {
  const topology = [1, 2, 3, 4, 5, 6].map((number) => `B-${number} d:A-1`).join(', ');
  await openSitePort(app, buildTopology(topology), 'A', 1);
  await expect(getPortSection(app, 'Source termination')).toContainText('Records disagree');
  await app.tapButton('Show more (2)');
  await expect(app.getRow(/^B-\d$/)).toHaveCount(6);
});

test('a port label is added, and appears in the grid', async ({ app }) => {
  await openSitePort(app, buildTopology('A-1=B-1'), 'A', 2);
  await app.tapButton('Add port label');
  await app.saveForm({ 'Port label': 'Lobby' });
  await expect(getPortSection(app, 'Port label')).toContainText('Lobby');
  await app.tapButton('Back');
  await expect(getPortCell(app, 2)).toContainText('Lobby');
});

test('covered screens show a later save when Back uncovers them', async ({ app }) => {
  await openSitePort(app, buildTopology('A-1 d:B-1'), 'A', 1);
  await app.tapButton('Trace');
  await app.tapRows('B-1');
  await patchPort(app, 'ISP');
  await app.tapButton('Back');
  await expect(getHopTitles(app)).toContainText(['ISP']);
  await app.tapButton('Back');
  await expect(app.getText('A-1 → ISP')).toBeVisible();
});

test('Search shows a later save in the same task that uncovers it', async ({ app, page }) => {
  await importSite(app, buildTopology('A-1 d:Desk'));
  await searchFor(app, 'Desk');
  await app.tapRows('A-1');
  await patchPort(app, 'ISP');
  const observation = await page.evaluateHandle(() => ({
    firstText: new Promise((resolve) => {
      new MutationObserver(() => {
        if (document.body.innerText.includes('1 result')) resolve(document.body.innerText);
      }).observe(document.body, { subtree: true, childList: true, attributes: true });
    }),
  }));
  await app.tapButton('Back');
  expect(await observation.evaluate(({ firstText }) => firstText)).toContain('ISP → Desk');
});

test('covered screens whose port was deleted survive a theme change', async ({ app, page }) => {
  await openSitePort(app, buildTopology('A-1=B-1'), 'A', 1);
  await app.tapButton('Trace');
  await searchFor(app, 'R1 A');
  await app.tapRows('A');
  await app.selectMenuItem('A', 'Delete panel');
  await app.tapDialogButton('Delete');
  await expect(app.getField('Search')).toBeVisible();
  await expect(app.getRow('A')).toBeHidden();
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.tapButton('Back');
  await expect(app.getButton('Go to Sites')).toBeVisible();
});

test('a planned cable is shown beside the present one, and joins the circuit once installed', async ({
  app,
}) => {
  const site = buildTopology('A-1=B-1').addPatchCable('A-1', 'C-1', { status: 'planned' });
  await openSitePort(app, site, 'A', 1);
  await expect(getPortSection(app, 'Reserved')).toContainText('C-1');
  await app.selectMenuItem('A · Port 1', 'Mark for removal');
  await expect(getPortSection(app, 'Patch cable')).toContainText('To be removed');
  await expect(app.getText('A-1 → B-1')).toBeVisible();
  await app.tapButton('Mark as installed');
  await expect(app.getText('A-1 → C-1')).toBeVisible();
  await expect(getPortSection(app, 'Reserved')).toBeHidden();
});

test('a link to a port that does not exist offers "Go to Sites"', async ({ app, page }) => {
  await openSitePort(app, buildTopology('A-1=B-1'), 'A', 1);
  await page.goto(page.url().replace(/_1$/, '_99'));
  await app.tapButton('Go to Sites');
  await expect(app.getHeading('Sites')).toBeVisible();
});

test('a port form without its portId parameter shows Not found', async ({ app, page }) => {
  for (const formName of ['patch', 'port-label', 'swap', 'termination']) {
    await page.goto(`/edit/${formName}`);
    await expect(app.getHeading('Not found'), formName).toBeVisible();
  }
});
