import type { ChangeSetBuilder } from '../../src/store/model/ChangeSetBuilder';
import type { ChangeDescription } from '../../src/store/model/history';
import type { PanelPath, RackPath, RoomPath } from '../../src/store/model/paths';
import { addCloset, type Closet, PASSIVE_EQUIPMENT, UPLINK_CABLE } from './sampleCloset';
import { type PanelOptions, selectPort, SiteWriter } from './SiteWriter';

const CORE_PORT_COUNT = 24;

function describeFibrePair(cableId: string, pairNumber: number): Record<string, string> {
  return { cableId, cableType: 'OS2', strandPair: `${pairNumber * 2 - 1}/${pairNumber * 2}` };
}

function addInternetEdge(writer: SiteWriter, rack: RackPath, coreSwitch: PanelPath): void {
  const carrierPanel = writer.addPanel(rack, 'Carrier', 38, { type: 'fibre', portCount: 6 });
  const firewall = writer.addPanel(rack, 'FW-1', 36, { role: 'equipment', portCount: 8 });
  writer.labelPorts(firewall, (number) => (number <= 2 ? `wan${number}` : `lan${number - 2}`));
  writer.addTermination(selectPort(carrierPanel, 1), {
    ...describeFibrePair('WAN-01', 1),
    side: 'source',
    device: 'Carrier NTE',
    devicePort: 'Port 1',
    service: 'Internet',
  });
  const internetCable = { ...UPLINK_CABLE, lengthM: 1, service: 'Internet' };
  writer.addPatchCable(selectPort(carrierPanel, 1), selectPort(firewall, 1), internetCable);
  writer.addPatchCable(
    selectPort(firewall, 3),
    selectPort(coreSwitch, CORE_PORT_COUNT),
    internetCable,
  );
  writer.addPatchCable(selectPort(firewall, 2), 'LTE router on the roof', {
    cableType: 'Cat6A',
    lengthM: 15,
    colour: 'orange',
    service: 'Backup internet',
  });
}

/** Each uplink runs core switch, ODF-A, tie cable, ODF-T, ODF-B, backbone cable, closet. */
function addBackbone(writer: SiteWriter, room: RoomPath, closets: readonly Closet[]): void {
  const frameRack = writer.addRack(room, 'R1', 42);
  const coreRack = writer.addRack(room, 'R2', 42);
  const fibre: PanelOptions = { type: 'fibre', portCount: CORE_PORT_COUNT };
  const tiePanel = writer.addPanel(frameRack, 'ODF-T', 42, fibre);
  const backbonePanel = writer.addPanel(frameRack, 'ODF-B', 38, {
    ...fibre,
    portCount: 72,
    ruSize: 3,
  });
  const corePanel = writer.addPanel(coreRack, 'ODF-A', 42, fibre);
  const coreSwitch = writer.addPanel(coreRack, 'CORE-1', 40, { ...fibre, role: 'equipment' });
  writer.labelPorts(coreSwitch, (number) => `Te1/0/${number}`);
  writer.addPanel(frameRack, 'Cable manager', 41, PASSIVE_EQUIPMENT);
  writer.addPanel(coreRack, 'Cable manager', 41, PASSIVE_EQUIPMENT);
  writer.addPanel(coreRack, 'UPS', 1, { ...PASSIVE_EQUIPMENT, ruSize: 4 });
  addInternetEdge(writer, coreRack, coreSwitch);

  for (let number = 1; number <= CORE_PORT_COUNT; number++) {
    const fields = describeFibrePair('F-0100', number);
    writer.addTrunkLink(selectPort(corePanel, number), selectPort(tiePanel, number), fields);
  }
  let corePortNumber = 0;
  closets.forEach(({ fibrePanel, uplinkCount }, closetIndex) => {
    const { portCount } = fibrePanel.panel;
    for (let number = 1; number <= portCount; number++) {
      const backbonePort = selectPort(backbonePanel, closetIndex * portCount + number);
      writer.addTrunkLink(backbonePort, selectPort(fibrePanel, number), {
        ...describeFibrePair(`BB-0${closetIndex + 1}`, number),
        service: number <= uplinkCount ? UPLINK_CABLE.service : undefined,
      });
      if (number > uplinkCount) continue;
      const cable = { ...UPLINK_CABLE, lengthM: 2 };
      const corePort = selectPort(coreSwitch, ++corePortNumber);
      writer.addPatchCable(selectPort(corePanel, corePortNumber), corePort, cable);
      writer.addPatchCable(selectPort(tiePanel, corePortNumber), backbonePort, cable);
    }
  });
}

/** An invented campus: three buildings with switches and outlets, joined by a fibre backbone. */
export function addSampleSite(builder: ChangeSetBuilder): ChangeDescription {
  const writer = new SiteWriter(builder);
  const headOffice = writer.addBuilding('Head Office', 'Closet keys are at reception.');
  const laboratory = writer.addBuilding('Laboratory');
  const warehouse = writer.addBuilding('Warehouse', 'A high-visibility vest is required.');
  addBackbone(writer, writer.addRoom(headOffice, 'MDF', 'Basement, behind the goods lift.'), [
    addCloset(writer, writer.addRoom(headOffice, 'Closet 1F'), '1F', 1, 2),
    addCloset(writer, writer.addRoom(headOffice, 'Closet 2F'), '2F', 2, 3),
    addCloset(writer, writer.addRoom(headOffice, 'Closet 3F'), '3F', 3, 3),
    addCloset(writer, writer.addRoom(laboratory, 'Comms room'), 'LAB', 4, 3),
    addCloset(writer, writer.addRoom(laboratory, 'Test hall'), 'TH', 5, 1),
    addCloset(writer, writer.addRoom(warehouse, 'Dock'), 'WH', 6, 1),
  ]);
  return { action: 'importMerge', subject: 'Sample site' };
}
