import { importScheduleText } from '../../support/scheduleImport';
import { TestSite } from '../../support/TestSite';

const HEADER = 'Rack,Panel,Port,Outlet,Switch,Switch port,VLAN';

/** SW-1 Gi1/0/5 = PP-A-3 d:Desk, with Gi1/0/5 as port 9. */
function createSite() {
  const site = new TestSite();
  site.addPanel('PP-A', { ruPosition: 10, notes: 'Keystone' });
  site.addPanel('SW-1', { role: 'equipment', portCount: 28, rack: 'R2' });
  return site
    .labelPort('SW-1-9', 'Gi1/0/5')
    .labelPort('PP-A-4', 'D104')
    .addPatchCable('SW-1-9', 'PP-A-3', { colour: 'red', status: 'plannedRemoval' })
    .addTermination('PP-A-3', 'destination', {
      device: 'Desk',
      cableId: 'C-3',
      comment: 'Under the floor\nVLAN: 10',
    });
}

test('reuses stored racks, panels, switches and labels, and keeps their details', () => {
  const result = importScheduleText(
    `${HEADER}\nr1,pp-a,3,Desk,sw-1,GigabitEthernet1/0/5,20\n,,5,Till,,Gi1/0/6,\nR9,PP-Z,1,Gate,,,`,
    createSite().inventory,
  );
  expect(result.panelPaths).toEqual(['HQ/Room/R1/PP-A', 'HQ/Room/R2/SW-1', 'HQ/Room/R9/PP-Z']);
  expect(result.panels).toMatchObject([
    { ruPosition: 10, notes: 'Keystone' },
    { portCount: 28 },
    {},
  ]);
  expect(result.traces).toEqual([
    'SW-1 Gi1/0/5 > PP-A-3 > Desk',
    'SW-1 Gi1/0/6 > PP-A-5 > Till',
    'PP-Z-1 > Gate',
  ]);
  expect(result.cables).toMatchObject([
    { colour: 'red', status: 'plannedRemoval' },
    { toPortId: expect.stringMatching(/_10$/) },
  ]);
  expect(result.terminations[0]).toMatchObject({
    cableId: 'C-3',
    comment: 'Under the floor\nVLAN: 20',
  });
});

test('finds a stored panel by its short name or a port label, and keeps a cable to a switch that the file does not name', () => {
  const result = importScheduleText(
    'Patch port,Outlet,Switch port\nA03,Desk,Gi1/0/5\nD104,Hall,',
    createSite().inventory,
  );
  expect(result.traces).toEqual(['SW-1 Gi1/0/5 > PP-A-3 > Desk', 'PP-A-4 > Hall']);
});

test('labels a stored switch without labels, and adds ports for a second stack member', () => {
  const site = new TestSite();
  site.addPanel('SW', { role: 'equipment' });
  site.addPatchCable('A-1', 'SW-5');
  const result = importScheduleText(
    'Panel,Port,Switch,Switch port\nA,1,SW,Gi1/0/5\nA,2,SW,Gi2/0/5',
    site.inventory,
  );
  expect(result.traces).toEqual(['SW Gi1/0/5 > A-1', 'SW Gi2/0/5 > A-2']);
  expect(result.cables.map(({ toPortId }) => toPortId)).toEqual([
    site.getPortId('SW-5'),
    site.getPortId('SW-29'),
  ]);
});

test('keeps stack members apart across two imports', () => {
  const { inventory } = importScheduleText('Panel,Port,Switch,Switch port\nA,1,SW,Gi2/0/1');
  const { traces } = importScheduleText(
    'Panel,Port,Switch,Switch port\nA,2,SW,Gi1/0/1\nA,3,SW,2/0/1',
    inventory,
  );
  expect(traces).toEqual(['SW Gi2/0/1 > A-1', 'SW Gi1/0/1 > A-2']);
});

test('lists rows that contradict stored records, and changes nothing for them', () => {
  const result = importScheduleText(
    `${HEADER}\nR1,PP-A,7,Till,SW-1,Gi1/0/5,\nR1,PP-A,30,Gate,,,\nR1,PP-A,3,Desk,,,`,
    createSite().inventory,
  );
  expect(result).toMatchObject({
    skipped: ['2:portAlreadyPatched', '3:portOutOfRange'],
    changes: [],
  });
});

test('asks for the room of a name that is stored twice, and follows the target', () => {
  const site = createSite();
  site.addPanel('PP-A', { room: 'Attic' });
  const text = 'Rack,Panel,Port,Outlet\nR1,PP-A,1,Loft';
  expect(importScheduleText(text, site.inventory).skipped).toEqual(['2:ambiguousName']);
  const { panelPaths } = importScheduleText(text, site.inventory, {
    target: { building: 'HQ', room: 'Cellar' },
  });
  expect(panelPaths).toContain('HQ/Cellar/R1/PP-A');
});

test('keeps the direction of a stored trunk', () => {
  const site = new TestSite().addTermination('B-1', 'destination', { panel: 'A', port: '1' });
  site.addPanel('A');
  const { traces, terminations } = importScheduleText(
    'A Panel,A Port,B Panel,B Port,Strand\nA,1,B,1,7',
    site.inventory,
  );
  expect(traces).toEqual(['B-1 > A-1']);
  expect(terminations).toMatchObject([{ strandPair: '7' }, { strandPair: '7' }]);
});

test('adds no patch cable beside a stored trunk, and no trunk beside a stored patch cable', () => {
  const site = new TestSite()
    .addPatchCable('A-2', 'B-2')
    .addTermination('A-1', 'destination', { panel: 'B', port: '1' });
  const { cables, terminations } = importScheduleText(
    'A Panel,A Port,B Panel,B Port,Strand\nA,1,B,1,\nA,2,B,2,2',
    site.inventory,
  );
  expect([cables.length, terminations.length]).toEqual([1, 2]);
});

test('does not attach an outlet to a stored trunk, or a trunk to a stored outlet', () => {
  const site = createSite().addTermination('PP-A-1', 'destination', { panel: 'PP-A', port: '2' });
  expect(importScheduleText('Panel,Port,Outlet\nPP-A,1,Hall', site.inventory).skipped).toEqual([
    '2:storedCable',
  ]);
  expect(
    importScheduleText('A Panel,A Port,B Panel,B Port,Strand\nPP-A,3,PP-B,1,1', site.inventory)
      .skipped,
  ).toEqual(['2:storedCable']);
});
