import { selectPort, SiteWriter } from '../../dev/sample/SiteWriter';
import type { Command } from '../../src/store/commands/planCommand';
import { PRESET_COLOURS } from '../../src/store/model/cableColours';

export interface FullRoom {
  readonly rackCount: number;
  readonly heightRU: number;
  /** The ports of the panel in each RU; 0 leaves the racks empty. */
  readonly portCount: number;
}

export const TEN_RACKS = { rackCount: 10, heightRU: 42, portCount: 24, maxElementCount: 1000 };
export const DENSE_RACK = { rackCount: 1, heightRU: 60, portCount: 144, maxElementCount: 1500 };

/** Writes a room of HQ with the racks R1, R2 and so on. Each port has a coloured, labelled cable. */
export function createFullRoom(
  { rackCount, heightRU, portCount }: FullRoom,
  roomName = 'Hall',
): Command {
  return (builder) => {
    const writer = new SiteWriter(builder);
    const room = writer.addRoom(writer.addBuilding('HQ'), roomName);
    let cableCount = 0;
    for (let rackNumber = 1; rackNumber <= rackCount; rackNumber++) {
      const rack = writer.addRack(room, `R${rackNumber}`, heightRU);
      for (let ruPosition = 1; portCount > 0 && ruPosition <= heightRU; ruPosition++) {
        const panel = writer.addPanel(rack, `PP-${rackNumber}.${ruPosition}`, ruPosition, {
          portCount,
        });
        for (let number = 1; number <= portCount; number++) {
          const colour = PRESET_COLOURS[(number + ruPosition) % PRESET_COLOURS.length];
          writer.addPatchCable(selectPort(panel, number), 'Uplink', {
            colour,
            cableId: `C${++cableCount}`,
          });
        }
      }
    }
    return { action: 'importMerge', subject: roomName };
  };
}
