import {
  duplicatePanel,
  duplicateRack,
  movePanel,
  moveRack,
} from '../../../src/store/commands/relocation';
import { countRecords } from '../../../src/store/model/inventory';
import { findChildByName, listChildren, listPorts } from '../../../src/store/model/lookups';
import { traceCircuit } from '../../../src/store/queries/trace/traceCircuit';
import { TestSite } from '../../support/TestSite';

// HQ › Room › R1:  A-1 d:B-1, B-1 = C-1, C-1 d:D-1
// HQ › Room › R2:  D-1 d:PC
// Annex › Room › R9 has an unrelated panel that is also named D.
function createSite() {
  const site = new TestSite();
  site.addPanel('D', { rack: 'R2' });
  site
    .addTermination('A-1', 'destination', { rack: 'R1', panel: 'B', port: '1' })
    .addPatchCable('B-1', 'C-1')
    .addTermination('C-1', 'destination', { panel: 'D', port: '1' })
    .addTermination('D-1', 'destination', { device: 'PC' })
    .labelPort('B-1', 'Uplink');
  const annex = site.addPanel('D', { building: 'Annex', rack: 'R9' });
  return { site, annex, source: site.getPanel('B') };
}

function listTracedIds(site: TestSite) {
  const { hops } = traceCircuit(site.inventory, site.getPortId('A-1'));
  return hops.map(({ portId, title }) => portId ?? title);
}

test('a panel moved to another building and renamed keeps its trace', () => {
  const { site, annex, source } = createSite();
  const expectedIds = listTracedIds(site);
  const input = { id: source.panel.id, name: 'X', rackId: annex.rack.id, ruPosition: 1 };
  site.applyCommand((builder) => movePanel(builder, input));
  expect(site.getPanel('X').building.name).toBe('Annex');
  expect(expectedIds).toHaveLength(5);
  expect(listTracedIds(site)).toEqual(expectedIds);
});

test('a moved rack is not redirected to a panel of the same name in its new building', () => {
  const { site, annex, source } = createSite();
  const expectedIds = listTracedIds(site);
  const input = { id: source.rack.id, name: 'R1', roomId: annex.room.id };
  site.applyCommand((builder) => moveRack(builder, input));
  expect(site.getPanel('B').building.name).toBe('Annex');
  expect(listTracedIds(site)).toEqual(expectedIds);
});

test.each([movePanel, duplicatePanel])('%p reports a taken name and RU', (relocatePanel) => {
  const { site, annex, source } = createSite();
  const input = { id: source.panel.id, name: 'd', rackId: annex.rack.id, ruPosition: 42 };
  expect(site.listErrors((builder) => relocatePanel(builder, input))).toMatchObject([
    { field: 'name', code: 'duplicateName' },
    { field: 'ruPosition', code: 'panelOverlap' },
  ]);
});

test('a duplicated rack has the layout and labels, no cabling, and breaks no trace', () => {
  const { site, source } = createSite();
  const expectedIds = listTracedIds(site);
  const input = { id: source.rack.id, name: 'R3', roomId: source.room.id };
  site.applyCommand((builder) => duplicateRack(builder, input));
  const describeLayout = (rackId: string) =>
    listChildren(site.inventory, 'panels', rackId).map(({ id, name, ruPosition }) => ({
      name,
      ruPosition,
      labels: listPorts(site.inventory, id).map(({ label }) => label),
    }));
  const copy = findChildByName(site.inventory, 'racks', source.room.id, 'R3')!;
  expect(describeLayout(copy.id)).toEqual(describeLayout(source.rack.id));
  expect(countRecords(site.inventory, 'terminations')).toBe(3);
  expect(countRecords(site.inventory, 'patchCables')).toBe(1);
  expect(listTracedIds(site)).toEqual(expectedIds);
});
