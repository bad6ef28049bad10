import type { PatchCableInput } from '../../src/store/commands/patchCables';
import { putPortLabel } from '../../src/store/commands/ports';
import { putTermination, type TerminationInput } from '../../src/store/commands/terminations';
import type { ChangeSetBuilder } from '../../src/store/model/ChangeSetBuilder';
import {
  getFullFarEndText,
  type PanelPath,
  type PortPath,
  type RackPath,
  type RoomPath,
} from '../../src/store/model/paths';
import { type Building, getPortId, type Panel } from '../../src/store/model/records';

export type PanelOptions = Partial<Pick<Panel, 'type' | 'role' | 'portCount' | 'ruSize' | 'notes'>>;

export function selectPort(path: PanelPath, number: number): PortPath {
  const panelId = path.panel.id;
  return { ...path, port: { id: getPortId(panelId, number), panelId, number } };
}

/** Shorthand for writing a generated site into one change set. */
export class SiteWriter {
  constructor(private readonly builder: ChangeSetBuilder) {}

  addBuilding(name: string, notes?: string): Building {
    return this.builder.save('buildings', { id: this.builder.generateId(), name, notes });
  }

  addRoom(building: Building, name: string, notes?: string): RoomPath {
    const fields = { id: this.builder.generateId(), buildingId: building.id, name, notes };
    return { building, room: this.builder.save('rooms', fields) };
  }

  addRack(path: RoomPath, name: string, heightRU: number): RackPath {
    const fields = { id: this.builder.generateId(), roomId: path.room.id, name, heightRU };
    return { ...path, rack: this.builder.save('racks', fields) };
  }

  addPanel(path: RackPath, name: string, ruPosition: number, options?: PanelOptions): PanelPath {
    const defaults = { type: 'copper', role: 'patchPanel', portCount: 24, ruSize: 1 } as const;
    const fields = { id: this.builder.generateId(), rackId: path.rack.id, name, ruPosition };
    return { ...path, panel: this.builder.save('panels', { ...defaults, ...fields, ...options }) };
  }

  labelPorts({ panel }: PanelPath, getLabel: (portNumber: number) => string): void {
    for (let number = 1; number <= panel.portCount; number++) {
      putPortLabel(this.builder, panel.id, number, getLabel(number));
    }
  }

  addTermination({ port }: PortPath, fields: Partial<TerminationInput>): void {
    putTermination(this.builder, { portId: port.id, side: 'destination', ...fields });
  }

  /** Records one strand or pair of a trunk at both of its ends. */
  addTrunkLink(source: PortPath, destination: PortPath, fields: Partial<TerminationInput>): void {
    this.addTermination(source, { ...fields, ...getFullFarEndText(destination) });
    this.addTermination(destination, { ...fields, ...getFullFarEndText(source), side: 'source' });
  }

  /** A string `farEnd` is an external label. */
  addPatchCable(from: PortPath, farEnd: PortPath | string, fields: Partial<PatchCableInput>): void {
    this.builder.save('patchCables', {
      fromPortId: from.port.id,
      ...(typeof farEnd === 'string' ? { externalLabel: farEnd } : { toPortId: farEnd.port.id }),
      status: 'installed',
      ...fields,
      id: this.builder.generateId(),
    });
  }
}
