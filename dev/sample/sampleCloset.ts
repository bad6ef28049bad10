import type { PanelPath, RackPath, RoomPath } from '../../src/store/model/paths';
import { type PanelOptions, selectPort, type SiteWriter } from './SiteWriter';

export const PASSIVE_EQUIPMENT: PanelOptions = { role: 'equipment', portCount: 0 };
export const UPLINK_CABLE = { cableType: 'OS2 LC', colour: 'yellow', service: 'Uplink' };

const ACCESS_PORT_COUNT = 48;
const SERVICE_COLOURS = { Data: 'blue', Voice: 'yellow', 'Wi-Fi': 'green', CCTV: 'red' };

type Service = keyof typeof SERVICE_COLOURS;

export interface Closet {
  readonly fibrePanel: PanelPath;
  /** Ports 1 to `uplinkCount` of `fibrePanel` are patched to the closet's switches. */
  readonly uplinkCount: number;
}

/** Returns the service of an outlet in a fixed, irregular pattern; a spare outlet has none. */
function getOutletService(seed: number): Service | undefined {
  const percentile = (seed * seed * 7 + seed * 31) % 101;
  if (percentile < 8) return 'CCTV';
  if (percentile < 20) return 'Wi-Fi';
  if (percentile < 32) return 'Voice';
  return percentile < 76 ? 'Data' : undefined;
}

function addSwitch(
  writer: SiteWriter,
  rack: RackPath,
  name: string,
  ruPosition: number,
): PanelPath {
  const options: PanelOptions = { role: 'equipment', portCount: ACCESS_PORT_COUNT + 4 };
  const networkSwitch = writer.addPanel(rack, name, ruPosition, options);
  writer.labelPorts(networkSwitch, (number) =>
    number <= ACCESS_PORT_COUNT ? `Gi1/0/${number}` : `Te1/1/${number - ACCESS_PORT_COUNT}`,
  );
  return networkSwitch;
}

/** Adds a switch between two 24-port panels whose ports run to double outlets. */
function addAccessBlock(
  writer: SiteWriter,
  rack: RackPath,
  switchName: string,
  zoneNumber: number,
  blockIndex: number,
): PanelPath {
  const topRU = rack.rack.heightRU - 2 - (blockIndex % 2) * 4;
  const networkSwitch = addSwitch(writer, rack, switchName, topRU - 1);
  writer.addPanel(rack, `Cable manager ${blockIndex + 1}`, topRU - 3, PASSIVE_EQUIPMENT);

  for (const rowIndex of [0, 1]) {
    const panelIndex = blockIndex * 2 + rowIndex;
    const panel = writer.addPanel(rack, `PP-${'ABCDEF'[panelIndex]}`, topRU - rowIndex * 2);
    for (let number = 1; number <= 24; number++) {
      const outletIndex = panelIndex * 24 + number - 1;
      const service = getOutletService(outletIndex + zoneNumber * 5);
      const port = selectPort(panel, number);
      writer.addTermination(port, {
        device: `${zoneNumber}.${13 + Math.floor(outletIndex / 2)}-${'AB'[outletIndex % 2]}`,
        cableId: `C-${zoneNumber * 1000 + 25 + outletIndex}`,
        cableType: 'Cat6A F/UTP',
        service,
      });
      const isPlanned = !service && zoneNumber === 2 && panelIndex === 1;
      if (!service && !isPlanned) continue;
      writer.addPatchCable(port, selectPort(networkSwitch, rowIndex * 24 + number), {
        status: isPlanned ? 'planned' : 'installed',
        cableType: 'Cat6A',
        lengthM: 0.5,
        colour: SERVICE_COLOURS[service ?? 'Data'],
        service: service ?? 'Data',
      });
    }
  }
  return networkSwitch;
}

/** Fills `room` with up to three switches and their outlets, two switches in each rack. */
export function addCloset(
  writer: SiteWriter,
  room: RoomPath,
  closetCode: string,
  zoneNumber: number,
  switchCount: number,
): Closet {
  let rack = writer.addRack(room, 'R1', switchCount > 1 ? 24 : 12);
  const fibrePanel = writer.addPanel(rack, 'FO-1', rack.rack.heightRU, {
    type: 'fibre',
    portCount: 12,
  });
  writer.addPanel(rack, 'UPS', 1, { ...PASSIVE_EQUIPMENT, ruSize: 2 });
  for (let index = 0; index < switchCount; index++) {
    if (index === 2) rack = writer.addRack(room, 'R2', 24);
    const switchName = `SW-${closetCode}-${index + 1}`;
    const networkSwitch = addAccessBlock(writer, rack, switchName, zoneNumber, index);
    writer.addPatchCable(
      selectPort(fibrePanel, index + 1),
      selectPort(networkSwitch, ACCESS_PORT_COUNT + 1),
      { ...UPLINK_CABLE, lengthM: index + 1 },
    );
  }
  return { fibrePanel, uplinkCount: switchCount };
}
