import { createDefaultValues } from '../../../src/components/fill/suggestFillValues';
import { applyFill } from '../../support/fillCommands';
import { TestSite } from '../../support/TestSite';

const LAST_PATCH_DETAILS = { cableType: 'Cat6A', lengthM: '0.5', colour: 'blue' };

function getDefaults(site: TestSite, panelName: string, lastPatchPanelName?: string) {
  return createDefaultValues({
    panel: site.getPanel(panelName).panel,
    inventory: site.inventory,
    lastPatchPanelId: lastPatchPanelName && site.getPanel(lastPatchPanelName).panel.id,
    lastPatchDetails: LAST_PATCH_DETAILS,
  });
}

test.each([
  [{}, 'outlets'],
  [{ type: 'fibre' }, 'trunk'],
  [{ role: 'equipment' }, 'portLabels'],
] as const)('an empty panel with %j starts with %s on all ports', (options, mode) => {
  const site = new TestSite();
  site.addPanel('A', options);
  expect(getDefaults(site, 'A')).toMatchObject({
    mode,
    firstPort: '1',
    lastPort: '24',
    cableType: '',
  });
});

test.each([
  ['2.01-A', undefined, { firstValue: '2.13-A', socketCount: '' }],
  ['301-1', 2, { firstValue: '313-1', socketCount: '2' }],
  ['D001', undefined, { firstValue: 'D025' }],
])('outlets from %s continue in the next rack', (firstValue, socketCount, expectedValues) => {
  const site = new TestSite();
  applyFill(site, 'outlets', 'A 1-24', { firstValue, socketCount });
  site.addPanel('B', { rack: 'R2' });
  expect(getDefaults(site, 'B')).toMatchObject(expectedValues);
});

test('outlets continue at the first free port, but never repeat a nearby outlet', () => {
  const site = new TestSite();
  applyFill(site, 'outlets', 'A 1-10', { firstValue: 'D01' });
  expect(getDefaults(site, 'A')).toMatchObject({ firstPort: '11', firstValue: 'D11' });
  applyFill(site, 'outlets', 'B 1-2', { firstValue: 'D11' });
  expect(getDefaults(site, 'A').firstValue).toBe('');
});

test('a terminated panel is patched to the free ports of the nearest switch', () => {
  const site = new TestSite();
  applyFill(site, 'outlets', 'A 1-24', { firstValue: 'D01' });
  const nearSwitch = site.addPanel('S', { role: 'equipment' }).panel;
  const farSwitch = site.addPanel('T', { role: 'equipment' }).panel;
  applyFill(site, 'patchCables', 'B 1-8 S 1');
  expect(getDefaults(site, 'A', 'T')).toMatchObject({
    ...LAST_PATCH_DETAILS,
    mode: 'patchCables',
    farPanelId: nearSwitch.id,
    farFirstPort: '9',
    lastPort: '16',
  });
  applyFill(site, 'patchCables', 'B 9-24 S 9');
  expect(getDefaults(site, 'A', 'S')).toMatchObject({ farPanelId: farSwitch.id, lastPort: '24' });
});

test('without a switch in the rack, the panel used last is suggested within the room', () => {
  const site = new TestSite();
  applyFill(site, 'outlets', 'A 1-24', { firstValue: 'D01' });
  const { panel } = site.addPanel('B', { rack: 'R2' });
  site.addPanel('C', { room: 'Other' });
  expect(getDefaults(site, 'A', 'B').farPanelId).toBe(panel.id);
  expect(getDefaults(site, 'A', 'C').farPanelId).toBe('');
});
