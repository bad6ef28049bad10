import { addSampleSite } from '../../../dev/sample/sampleSite';
import { formatPortTitle, getPortPath } from '../../../src/store/model/paths';
import { getPortId } from '../../../src/store/model/records';
import { runTask } from '../../../src/store/model/task';
import { auditInventory } from '../../../src/store/queries/audit/auditInventory';
import { TestSite } from '../../support/TestSite';
import { buildPortChain, buildTopology } from '../../support/topology';

/** Returns each finding as its rule, its port and up to three other ports. */
function listFindings({ inventory }: TestSite) {
  return runTask(auditInventory(inventory)).map(({ rule, portId, otherPortIds }) => {
    const portIds = [portId, ...otherPortIds.slice(0, 3)];
    return [rule, ...portIds.map((id) => formatPortTitle(getPortPath(inventory, id)!))].join(' ');
  });
}

/** F and G are fibre patch panels. */
function testTopologies(cases: [topology: string, expected: string[]][]) {
  test.each(cases)('%s', (topology, expected) => {
    const site = new TestSite();
    for (const name of 'ABCDFG') site.addPanel(name, { type: name < 'F' ? 'copper' : 'fibre' });
    expect(listFindings(buildTopology(topology, site))).toEqual(expected);
  });
}

test('the sample site has no findings', () => {
  expect(listFindings(new TestSite().applyCommand(addSampleSite))).toEqual([]);
});

describe('conflictingLinks', () => {
  testTopologies([
    ['B-1 d:C-1, C-1 s:B-2', ['conflictingLinks C-1 B-2 B-1']],
    ['B-1 d:C-1, B-2 d:C-1, B-3 d:C-1', ['conflictingLinks C-1 B-1 B-2 B-3']],
    ['B-1 d:C-1, C-1 s:B-1', []],
    ['B-1 d:C-1, C-1 d:B-1', []],
    ['B-1 d:C-1, C-1 d:D-1', []],
    ['B-1 d:C-1, C-1 s:SW1', []],
    ['SW-5=A-1, SW-5 d:A-1, A-1 s:B-1', []],
    ['SW-5=A-1, A-1 s:SW-5, B-1 d:A-1', ['conflictingLinks A-1 SW-5 B-1']],
  ]);
});

describe('unresolvedTermination', () => {
  testTopologies([
    ['A-1 d:Missing-1', ['unresolvedTermination A-1']],
    ['A-1 d:B-25', ['unresolvedTermination A-1']],
    ['A-1 d:Missing-1+PC', ['unresolvedTermination A-1']],
    ['A-1 s:A-1, A-1 d:PC', []],
  ]);

  test('A-1 d:PP-1, with a panel PP in two rooms', () => {
    const site = buildTopology('A-1 d:PC');
    for (const room of ['East', 'West']) site.addPanel('PP', { room });
    expect(listFindings(buildTopology('A-1 d:PP-1', site))).toEqual(['unresolvedTermination A-1']);
  });

  test('A-1 d: with a panel and no port', () => {
    const site = new TestSite().addTermination('A-1', 'destination', { panel: 'Landlord' });
    expect(listFindings(site)).toEqual([]);
  });
});

describe('loop', () => {
  testTopologies([
    ['A-1 s:SW1, A-1=B-1, B-1 d:A-1', ['loop A-1 B-1']],
    ['A-1=B-1, B-1 d:C-1, C-1=D-1, D-1 d:A-1', ['loop A-1 B-1 C-1 D-1']],
    ['A-1=B-1, B-1 d:C-1, C-1=D-1, D-1 d:B-1', ['loop B-1 C-1 D-1']],
    ['A-1=B-1, B-1 d:A-1, A-2=B-2, B-2 d:A-2', ['loop A-1 B-1', 'loop A-2 B-2']],
    ['A-3 s:SW1, A-3=B-7, B-7 d:Desk 12, A-3 d:B-7, B-7 s:A-3', []],
    ['SW-5=A-1, A-1 s:SW-5', []],
    ['SW-1=A-1, A-1 d:B-1, B-1=SW-2', []],
  ]);

  test('L-1 d:L-2, … L-80 d:L-1: reports a ring past the hop limit once', () => {
    const findings = listFindings(buildTopology('L-80 d:L-1', buildPortChain(80)));
    expect(findings).toEqual([expect.stringMatching(/^loop L-1 /)]);
  });

  test('L-1 d:L-2, … L-144 d:L-1: reports a ring whose traces are cut at both ends', () => {
    const findings = listFindings(buildTopology('L-144 d:L-1', buildPortChain(144)));
    expect(findings).toEqual([expect.stringMatching(/^loop /)]);
  });
});

describe('duplicateDevicePort', () => {
  const bothPorts = ['duplicateDevicePort A-1 A-2', 'duplicateDevicePort A-2 A-1'];
  testTopologies([
    ['A-1 s:SW1@Gi0/1, A-2 s:SW1@Gi0/1', bothPorts],
    ['A-1 s:Büro  1@gi0/1, A-2 d:BÜRO 1@Ｇｉ0/1', bothPorts],
    ['A-1 s:B-1+SW1@1, A-2 s:SW1@1', bothPorts],
    ['SW-5=A-1, A-2 s:SW@5', ['duplicateDevicePort A-2 SW-5']],
    ['SW-5=A-1, A-2 s:SW-5', ['duplicateDevicePort A-2 SW-5']],
    ['SW-5=A-1, A-1 s:SW-5, A-2 s:SW-5+SW@5', ['duplicateDevicePort A-2 SW-5']],
    ['SW-5=A-1, SW-5 d:A-2', ['duplicateDevicePort A-2 SW-5']],
    ['SW-5=F-1, F-2 s:SW-5', []],
    ['SW-5=F-1, A-2 s:SW-5', []],
    ['SW-5=A-1, A-1 d:B-1, B-1=C-1, C-1 s:SW-5', ['loop A-1 SW-5 B-1 C-1']],
    ['SW-4=A-1, A-2 s:SW@5', []],
    ['SW-5=A-1, A-1 s:SW@5, A-1 d:Outlet', []],
    ['A-1 s:SW1@1, A-2 s:SW1@2', []],
    ['A-1 s:SW1, A-2 s:SW1', []],
    ['A-1 s:SW1@1, A-1=B-1, B-1 s:SW1@1, B-1 d:Desk', []],
    ['F-1 s:SW1@Te1, F-2 s:SW1@Te1', []],
  ]);

  test('SW-5=A-1, A-1 s:SW@5, and the same with another SW in a second room', () => {
    const site = buildTopology('SW-5=A-1, A-1 s:SW@5, B-1 s:SW@5');
    const { panel } = site.addPanel('SW', { role: 'equipment', room: 'East' });
    site.addPatchCable('B-1', undefined, { toPortId: getPortId(panel.id, 5) });
    expect(listFindings(site)).toEqual([]);
  });

  test('A-1 s:SW@5, B-1 s:SW@5 in two buildings: one device, unless one has the equipment', () => {
    const site = new TestSite();
    site.addPanel('B', { building: 'Store' });
    buildTopology('A-1 s:SW@5, B-1 s:SW@5', site);
    expect(listFindings(site)).toEqual([
      'duplicateDevicePort A-1 B-1',
      'duplicateDevicePort B-1 A-1',
    ]);
    expect(listFindings(buildTopology('SW-5=A-1', site))).toEqual([]);
  });
});

describe('mediaMismatch', () => {
  testTopologies([
    ['F-1=A-1', ['mediaMismatch A-1 F-1']],
    ['F-1 d:A-1', ['mediaMismatch A-1 F-1']],
    ['A-1 d:F-1, F-1 s:A-1', ['mediaMismatch A-1 F-1']],
    ['SW-1=F-1, F-1 d:G-1', []],
  ]);

  test('A-1=F-1 planned', () => {
    const site = new TestSite();
    site.addPanel('F', { type: 'fibre' });
    expect(listFindings(site.addPatchCable('A-1', 'F-1', { status: 'planned' }))).toEqual([]);
  });
});
