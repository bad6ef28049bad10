import { ROOT_ID } from '../../../src/store/model/records';
import {
  findNextFreePortId,
  getNextTerminationIdentifiers,
} from '../../../src/store/queries/nextPortValues';
import { skipSingleChoices } from '../../../src/store/queries/pickerChoices';
import { listFreeRanges } from '../../../src/store/queries/rackSpace';
import {
  listUsedValues,
  selectSuggestions,
  type SuggestionSource,
} from '../../../src/store/queries/valueSuggestions';
import { TestSite } from '../../support/TestSite';

const EMPTY_IDENTIFIERS = { device: '', devicePort: '', cableId: '', strandPair: '', port: '' };

test.each([
  [{ device: '2.14-B', cableId: 'C-0099' }, {}, { device: '2.15-A', cableId: 'C-0100' }],
  [{ device: 'SW1', devicePort: 'Gi1/0/9' }, {}, { device: 'SW1', devicePort: 'Gi1/0/10' }],
  [
    { cableId: 'BB-01', strandPair: '1/2', port: '11' },
    {},
    { cableId: 'BB-01', strandPair: '3/4', port: '12' },
  ],
  [{ cableId: 'T-1' }, { cableId: 'T-1' }, { cableId: 'T-1' }],
  [
    { device: 'AP-2', devicePort: 'eth0' },
    { device: 'AP-1', devicePort: 'eth0' },
    { device: 'AP-3', devicePort: 'eth0' },
  ],
  [{ device: 'Reception' }, {}, {}],
])('the termination %j after %j continues with %j', (current, previous, expected) => {
  expect(getNextTerminationIdentifiers({ ...EMPTY_IDENTIFIERS, ...current }, previous)).toEqual({
    ...EMPTY_IDENTIFIERS,
    ...expected,
  });
});

test('the next free port skips a reservation only for a planned cable, and never wraps', () => {
  const site = new TestSite()
    .addPatchCable('A-2', 'B-2')
    .addPatchCable('A-3', 'B-3', { status: 'planned' });
  const portId = site.getPortId('A-1');
  expect(findNextFreePortId(site.inventory, portId, 'installed')).toBe(site.getPortId('A-3'));
  expect(findNextFreePortId(site.inventory, portId, 'planned')).toBe(site.getPortId('A-4'));
  expect(findNextFreePortId(site.inventory, site.getPortId('A-24'), 'installed')).toBeUndefined();
});

test('the picker skips single choices, and equipment without ports is no choice', () => {
  const site = new TestSite();
  const { room, rack, panel } = site.addPanel('A');
  site.addPanel('UPS', { role: 'equipment', portCount: 0 });
  expect(skipSingleChoices(site.inventory, ROOT_ID, 4)).toBe(panel.id);
  expect(skipSingleChoices(site.inventory, ROOT_ID, 2)).toBe(room.id);
  site.addPanel('B');
  expect(skipSingleChoices(site.inventory, ROOT_ID, 4)).toBe(rack.id);
});

test('free ranges run from the top down and include the ignored panel', () => {
  const site = new TestSite();
  const { rack, panel } = site.addPanel('A', { ruPosition: 10, ruSize: 2 });
  expect(listFreeRanges(site.inventory, rack.id)).toEqual([
    { ruPosition: 12, ruSize: 31 },
    { ruPosition: 1, ruSize: 9 },
  ]);
  expect(listFreeRanges(site.inventory, rack.id, panel.id)).toEqual([
    { ruPosition: 1, ruSize: 42 },
  ]);
});

describe('suggestions', () => {
  function listSuggestions(site: TestSite, source: SuggestionSource, inputText: string) {
    const usedValues = listUsedValues(site.inventory, source, site.getPanel('A').panel.id);
    return selectSuggestions(usedValues, inputText);
  }

  test('rank by frequency, reach other buildings, and complete without accents', () => {
    const site = new TestSite();
    site.addPanel('B', { building: 'Annex' });
    site
      .addTermination('A-1', 'destination', { service: 'Téléphonie' })
      .addTermination('B-1', 'destination', { service: 'Data' })
      .addPatchCable('B-1', 'B-2', { service: 'Data' });
    expect(listSuggestions(site, 'service', '')).toEqual(['Data', 'Téléphonie']);
    expect(listSuggestions(site, 'service', 'Data')).toEqual(['Data', 'Téléphonie']);
    expect(listSuggestions(site, 'service', 'tele')).toEqual(['Téléphonie']);
  });

  test('reach another building from one that has thousands of empty ports', () => {
    const site = new TestSite();
    for (let index = 0; index < 20; index++) {
      site.addPanel('A', { building: 'Annex', rack: `R${index}`, portCount: 144 });
    }
    site.addPatchCable('B-1', 'B-2', { cableType: 'Cat6A' });
    expect(listSuggestions(site, 'patchCableType', '')).toEqual(['Cat6A']);
  });

  test('reach another building from one whose records lack the field', () => {
    const site = new TestSite();
    for (const name of 'ACD') {
      site.addPanel(name, { building: 'Annex', portCount: 144 });
      for (let number = 1; number <= 144; number++) {
        site.addTermination(`${name}-${number}`, 'destination', { device: `${name}${number}` });
      }
    }
    site.addPatchCable('B-1', 'B-2', { service: 'Data' });
    expect(listSuggestions(site, 'service', '')).toEqual(['Data']);
  });

  test('offer a device that is used once only as a completion', () => {
    const site = new TestSite()
      .addTermination('A-1', 'source', { device: 'SW1' })
      .addTermination('A-2', 'source', { device: 'SW1' })
      .addTermination('A-1', 'destination', { device: 'Desk 12' });
    expect(listSuggestions(site, 'device', '')).toEqual(['SW1']);
    expect(listSuggestions(site, 'device', 'de')).toEqual(['Desk 12']);
  });

  test('read the same number of records in a site three times the size', () => {
    const [smallCount, largeCount] = [20, 60].map((rackCount) => {
      const site = new TestSite();
      for (let index = 0; index < rackCount; index++) {
        site.addPanel('A', { rack: `R${index}`, portCount: 144 });
      }
      const getSpy = jest.spyOn(site.inventory.portEntriesByPanelId, 'get');
      listSuggestions(site, 'service', '');
      return getSpy.mock.calls.length;
    });
    expect(smallCount).toBeGreaterThan(0);
    expect(largeCount).toBe(smallCount);
  });
});
