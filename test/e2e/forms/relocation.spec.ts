import { openPanel } from '../support/canvasSteps';
import { expect, test } from '../support/fixtures';
import { pickLocation } from '../support/formSteps';
import { getHopTitles, openPort } from '../support/portSteps';
import { expectFieldValues } from './formFixtures';

test.beforeEach(async ({ app }) => {
  await app.openSampleSite();
  await app.tapRows('Warehouse', 'Dock');
});

test('a panel moves to another building once its name and RU are free', async ({ app }) => {
  await app.tapRows('R1');
  await openPanel(app, 'FO-1');
  await app.selectMenuItem('FO-1', 'Move to another rack');
  await pickLocation(app, { building: 'Laboratory', room: 'Test hall' });
  await expect(app.getButton('Rack: R1')).toBeVisible();
  await expectFieldValues(app, { 'RU position': '11' });
  await app.fillFields({ 'RU position': '1' });
  await app.tapButton('Move');
  await expect(app.getText('The name FO-1 is already used here')).toBeVisible();
  await expect(app.getText('Overlaps UPS at RU 1–2')).toBeVisible();
  await app.fillFields({ Name: 'FO-9', 'RU position': '3' });
  await app.tapButton('Move');
  await expect(app.getText('Laboratory › Test hall › R1')).toBeVisible();
  await openPort(app, 1);
  await app.tapButton('Trace');
  await expect(getHopTitles(app)).toHaveText([
    'CORE-1',
    'ODF-A-13',
    'ODF-T-13',
    'ODF-B-61',
    'FO-9-1',
    'SW-WH-1',
  ]);
});

test('a rack is duplicated without cabling, and moved to another room', async ({ app }) => {
  await app.selectMenuItem('R1', 'Duplicate rack');
  await app.tapButton('Duplicate');
  await expect(app.getRow('R2')).toContainText(/6 panels.*0 patched · 112 free/);
  await app.selectMenuItem('R2', 'Move to another room');
  await app.tapButton('Move');
  await expect(app.getText('This is required')).toBeVisible();
  await pickLocation(app, { building: 'Laboratory', room: 'Test hall' });
  await app.tapButton('Move');
  await expect(app.getRow('R1')).toBeVisible();
  await expect(app.getRow('R2')).toBeHidden();
  await app.page.goto('/');
  await app.tapRows('Laboratory');
  await expect(app.getRow('Test hall')).toContainText('2 racks');
});
