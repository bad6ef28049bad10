import { TestSite } from '../support/TestSite';
import { buildTopology } from '../support/topology';
import { expect, test } from './support/fixtures';
import { getPortCell, openPort } from './support/portSteps';
import { openSitePanel } from './support/topologySteps';

test('the grid states each port’s records, and the list both ends of its circuit', async ({
  app,
}) => {
  const site = new TestSite();
  site.addPanel('A', { notes: 'Behind the door' });
  buildTopology('A-1 s:SW1@Gi0/1, B-1 d:Desk 12, B-4 d:A-4', site)
    .addPatchCable('A-1', 'B-1', { colour: 'blue' })
    .addPatchCable('A-2', 'B-2', { status: 'planned' })
    .addPatchCable('A-3', 'B-3', { status: 'plannedRemoval' });
  await openSitePanel(app, site, 'A');
  await expect(app.getText('RU 42 · 24 ports · 2 patched · 22 free')).toBeVisible();
  await expect(app.getText('Behind the door')).toBeVisible();
  for (const name of [
    'Port 1, SW1, Source termination, Patch cable, Blue',
    'Port 2, Free, Reserved',
    'Port 3, Patch cable, To be removed',
    'Port 4, Source termination, Free',
    'Port 24, Free',
  ]) {
    await expect(app.getButton(name)).toBeVisible();
  }
  await app.tapRadio('List');
  await expect(getPortCell(app, 1)).toContainText('SW1 Gi0/1 → Desk 12');
  await expect(getPortCell(app, 2)).toContainText('No path recorded');
  await openPort(app, 4);
});

test('the grid of a 144-port panel is virtualised and reaches its last port', async ({
  app,
  page,
}) => {
  const site = new TestSite();
  site.addPanel('ODF', { type: 'fibre', portCount: 144 });
  await page.setViewportSize({ width: 320, height: 568 });
  await openSitePanel(app, site, 'ODF');
  await expect(getPortCell(app, 1)).toBeVisible();
  await expect(getPortCell(app, 144)).toHaveCount(0);
  await openPort(app, 144);
  await expect(app.getButton('Next port')).toBeDisabled();
});

test('equipment without ports offers Edit panel, which can give it some', async ({ app }) => {
  const site = new TestSite();
  site.addPanel('UPS', { role: 'equipment', portCount: 0 });
  await openSitePanel(app, site, 'UPS');
  await expect(app.getHeading('No ports')).toBeVisible();
  await expect(app.getButton('Fill ports')).toBeHidden();
  await app.tapButton('Edit panel');
  await app.saveForm({ 'Port count': '2' });
  await expect(getPortCell(app, 2)).toBeVisible();
  await expect(app.getButton('Fill ports')).toBeVisible();
});

test('deleting a panel states its records and returns to the previous screen', async ({
  app,
  page,
}) => {
  await openSitePanel(app, buildTopology('A-1 s:SW1, A-1=B-1'), 'A');
  await app.selectMenuItem('A', 'Delete panel');
  await expect(page.getByRole('dialog')).toContainText(
    '27 records: 1 panel, 24 ports, 1 termination, 1 patch cable',
  );
  await app.tapDialogButton('Delete');
  await expect(app.getRow('B')).toBeVisible();
  await expect(app.getRow('A')).toBeHidden();
});
