import { deleteRecord, saveRecord } from '../../../src/store/commands/hierarchy';
import { getTermination } from '../../../src/store/model/lookups';
import { resolveTermination } from '../../../src/store/model/resolveTermination';
import { listInboundTerminations } from '../../../src/store/queries/trace/inboundTerminations';
import { TestSite } from '../../support/TestSite';

let site: TestSite;
let ownPortId: string;
let farPortId: string;

const getLink = () => getTermination(site.inventory, ownPortId, 'destination');
const editRecord = (table, record, fields) =>
  site.applyCommand((builder) => saveRecord(builder, table, { ...record, ...fields }));
const moveToLab = (name) =>
  editRecord('panels', site.getPanel(name).panel, {
    rackId: site.addPanel('X', { building: 'Lab' }).rack.id,
    ruPosition: 1,
  });

function addLink(text) {
  site = new TestSite().labelPort('C-1', 'F01').addTermination('B-1', 'destination', text);
  ownPortId = site.getPortId('B-1');
  farPortId = site.getPortId('C-1');
}

describe.each([
  { panel: 'c', port: '01' },
  { rack: 'r1', panel: 'C', port: 'f01' },
  { building: 'HQ', room: 'Room', rack: 'R1', panel: 'C', port: '1' },
])('a link written as %j', (text) => {
  test.each([
    [
      'a building rename',
      () => editRecord('buildings', site.getPanel('C').building, { name: 'New' }),
    ],
    ['a room rename', () => editRecord('rooms', site.getPanel('C').room, { name: 'New' })],
    ['a rack rename', () => editRecord('racks', site.getPanel('C').rack, { name: 'New' })],
    ['a panel rename', () => editRecord('panels', site.getPanel('C').panel, { name: 'New' })],
    ['a move of the far panel', () => moveToLab('C')],
    ['a move of its own panel', () => moveToLab('B')],
    ['a new panel of the same name', () => site.addPanel('C', { room: 'Other' })],
    ['a changed label', () => site.labelPort('C-1', 'G01')],
    ['a duplicate label', () => site.labelPort('C-2', 'F01')],
  ])('survives %s and keeps updatedAt', (_name, applyEdit) => {
    addLink(text);
    const { updatedAt } = getLink();
    applyEdit();
    expect(resolveTermination(site.inventory, getLink())).toEqual({
      status: 'resolved',
      portId: farPortId,
    });
    expect(listInboundTerminations(site.inventory, farPortId)).toEqual([getLink()]);
    expect(getLink().updatedAt).toBe(updatedAt);
  });

  test('keeps its text when the far panel is deleted', () => {
    addLink(text);
    const expectedLink = getLink();
    site.applyCommand((builder) => deleteRecord(builder, 'panels', site.getPanel('C').panel.id));
    expect(getLink()).toBe(expectedLink);
    expect(resolveTermination(site.inventory, getLink()).status).toBe('unmatched');
  });
});

test('text that names a deleted port is not redirected to another port', () => {
  addLink({ panel: 'C', port: '1' });
  const otherPanel = site.addPanel('D', { room: 'Other' }).panel;
  site.applyCommand((builder) => {
    builder.save('panels', { ...otherPanel, name: 'C' });
    return deleteRecord(builder, 'panels', site.getPanel('C').panel.id);
  });
  expect(getLink()).toMatchObject({ room: 'Room', panel: 'C' });
  expect(resolveTermination(site.inventory, getLink()).status).toBe('unmatched');
});
