import type { ImportCells, ImportRow } from '../../csv/importSource';
import type { Inventory } from '../../model/inventory';
import { getResolvedPortId } from '../../model/portIndex';
import {
  getOppositeSide,
  type PatchCable,
  type PatchStatus,
  type Termination,
  type TerminationSide,
} from '../../model/records';
import { parseColour } from '../cells/parseColour';
import {
  type CellLengthUnit,
  findHeaderLengthUnit,
  findLengthUnit,
  parseLength,
} from '../cells/parseLength';
import { RejectedRowError } from '../scheduleErrors';
import { ABSENT_CABLE_WORDS, STATUS_WORDS } from '../vocabulary/cellWords';
import { createWordLookup, getWordKey } from '../vocabulary/wordIndex';
import { rejectCell } from './cellRules';
import type { LinkedCircuit, PatchLink } from './linkCircuits';
import type { SchedulePort } from './PanelRegistry';
import {
  formatNote,
  getFieldHeader,
  type RowValues,
  type ScheduleRequest,
  takeValue,
} from './scheduleRequest';
import {
  applyStoredLinkKind,
  describesStoredFarEnd,
  findStoredCable,
  findStoredTermination,
  hasStoredTrunk,
  mergeComments,
} from './storedLinks';

const findStatusByWord = createWordLookup({ ...STATUS_WORDS, absent: ABSENT_CABLE_WORDS });

/** A termination or patch cable while its cells are collected. */
interface LinkRecord<Stored = Termination | PatchCable> {
  readonly cells: ImportCells;
  readonly stored?: Stored;
}

function getPortNumberText({ number, text }: SchedulePort): string {
  if (number) return String(number);
  throw new RejectedRowError({ value: text, error: { code: 'unknownPort' } });
}

function createPortCells(record: 'termination' | 'patch', port: SchedulePort): ImportCells {
  const [building, room, rack, panel] = port.panel.node.path;
  return {
    record,
    building: building?.name,
    room: room?.name,
    rack: rack?.name,
    panel: panel?.name,
    port: getPortNumberText(port),
  };
}

function addFarEndCells(cells: ImportCells, farPort: SchedulePort): void {
  const [building, room, rack, panel] = farPort.panel.node.path;
  cells.toBuilding = building?.name;
  cells.toRoom = room?.name;
  cells.toRack = rack?.name;
  cells.toPanel = panel?.name;
  cells.toPort = getPortNumberText(farPort);
}

/** Writes the `termination` and `patch` rows of circuits whose ports are numbered. */
export class LinkRowWriter {
  readonly rows: ImportRow[] = [];
  private readonly headers: readonly string[];
  private readonly lengthUnit: CellLengthUnit;
  /** The trunk ends that were written for the far port of a row, by that port. */
  private readonly farTrunkEnds = new Map<
    SchedulePort,
    { nearPort: SchedulePort; record: LinkRecord }
  >();

  constructor(
    private readonly inventory: Inventory,
    private readonly request: ScheduleRequest,
  ) {
    this.headers = request.table.columns.map(({ header }) => header);
    this.lengthUnit = findHeaderLengthUnit(getFieldHeader(request, 'length')) ?? request.lengthUnit;
  }

  writeCircuit(linkedCircuit: LinkedCircuit): void {
    const linked = applyStoredLinkKind(this.inventory, linkedCircuit);
    const { row } = linked.circuit;
    const values = { ...linked.circuit.values };
    const status = this.parseStatus(linked);
    const hasFixedCable = linked.trunk || linked.fixedDevice || values.outlet || values.device;
    if (status === 'planned' && hasFixedCable && linked.patches.length === 0) {
      throw new RejectedRowError({ code: 'plannedTrunk' });
    }

    const trunkEnds = this.writeTrunk(linked);
    const outlets = this.writeOutlets(linked, values);
    const patches = linked.patches.map((patch) => this.writePatch(row.line, patch, status));
    if (patches[0]) this.addPatchDetails(patches[0].cells, values, trunkEnds.length > 0);
    if (patches[0] ? status : hasFixedCable && status === 'installed') takeValue(values, 'status');
    const records = [...trunkEnds, ...outlets, ...patches];
    // In a schedule of outlets, Cable ID is the fixed cable's even where the outlet is missing.
    const hasFixedCableId = !!values.cableId && this.request.mapping.fields.includes('outlet');
    const hasDetails = row.notes.length > 0 || Object.values(values).some(Boolean);
    if (
      (records.length === 0 && hasDetails) ||
      (records.length === patches.length && hasFixedCableId)
    ) {
      records.unshift(this.writeTermination(row.line, linked.firstPort, 'destination'));
    }
    const [mainRecord] = records;
    if (!mainRecord) return;
    const cableRecords = trunkEnds.length > 0 ? trunkEnds : [mainRecord];
    this.copyValue(values, 'cableId', cableRecords);
    this.copyValue(values, 'cableType', cableRecords);
    if (mainRecord !== patches[0]) this.copyValue(values, 'strandPair', cableRecords);
    this.copyValue(values, 'service', records);
    const comment = this.createComment(values, row.notes);
    mainRecord.cells.comment = mergeComments(mainRecord.stored?.comment, comment, this.headers);
  }

  private parseStatus({ circuit: { values }, patches }: LinkedCircuit): PatchStatus | undefined {
    const status = values.status ? findStatusByWord(getWordKey(values.status)) : undefined;
    if (status !== 'absent') return status;
    if (patches.length > 0) rejectCell(this.request, 'absentCable', 'status', values.status);
    return undefined;
  }

  private copyValue(
    values: RowValues,
    field: 'cableId' | 'cableType' | 'strandPair' | 'service',
    records: readonly LinkRecord[],
  ): void {
    const value = values[field];
    if (!value) return;
    for (const { cells } of records) cells[field] ??= value;
    if (records[0]?.cells[field] === value) takeValue(values, field);
  }

  private createComment(values: RowValues, notes: readonly string[]): string {
    const lines = [takeValue(values, 'comment'), ...notes];
    this.request.mapping.fields.forEach((field, index) => {
      const value = field !== 'lengthUnit' || values.length ? values[field] : undefined;
      if (value) lines.push(formatNote(this.headers[index] ?? '', value));
    });
    return lines.filter(Boolean).join('\n');
  }

  private writeTermination(
    line: number,
    port: SchedulePort,
    side: TerminationSide,
  ): LinkRecord<Termination> {
    const cells = createPortCells('termination', port);
    cells.side = side;
    this.rows.push({ line, cells });
    return { cells, stored: findStoredTermination(this.inventory, port, side) };
  }

  /** Returns the ends of the trunk, the row's own first. A stored trunk keeps its direction. */
  private writeTrunk({ circuit, trunk, firstPort, secondPort }: LinkedCircuit): LinkRecord[] {
    if (!trunk || !secondPort) return [];
    const writtenEnd = this.farTrunkEnds.get(firstPort);
    if (writtenEnd?.nearPort === secondPort) {
      // The file lists this trunk from both of its ends.
      this.farTrunkEnds.delete(firstPort);
      return [writtenEnd.record];
    }
    const sourcePort = hasStoredTrunk(this.inventory, trunk[1], trunk[0]) ? trunk[1] : trunk[0];
    const writeEnd = (port: SchedulePort, farPort: SchedulePort): LinkRecord => {
      const side = port === sourcePort ? 'destination' : 'source';
      const record = this.writeTermination(circuit.row.line, port, side);
      // Merge would keep the stored device, and the trace would show it behind the trunk.
      if (record.stored?.device && !record.stored.panel) {
        throw new RejectedRowError({ code: 'storedCable', value: record.stored.device });
      }
      addFarEndCells(record.cells, farPort);
      return record;
    };
    const records = [writeEnd(firstPort, secondPort), writeEnd(secondPort, firstPort)] as const;
    this.farTrunkEnds.set(secondPort, { nearPort: firstPort, record: records[1] });
    return [...records];
  }

  /** A device that is stored on the port's other side stays there. A stored trunk is not extended. */
  private writeDevice(
    line: number,
    port: SchedulePort,
    side: TerminationSide,
    device: string,
  ): LinkRecord {
    const opposite = findStoredTermination(this.inventory, port, getOppositeSide(side));
    const record = this.writeTermination(
      line,
      port,
      opposite?.device === device ? opposite.side : side,
    );
    const { stored } = record;
    if (stored && !stored.device && getResolvedPortId(this.inventory, stored)) {
      throw new RejectedRowError({ code: 'storedCable', value: stored.panel });
    }
    record.cells.device = device;
    return record;
  }

  /** With both an outlet and a device, the cable ends at the outlet and the device is a comment. */
  private writeOutlets(linked: LinkedCircuit, values: RowValues): LinkRecord[] {
    const { line } = linked.circuit.row;
    const records: LinkRecord[] = [];
    if (linked.fixedDevice) {
      const { port, side } = linked.fixedDevice;
      const record = this.writeDevice(line, linked.firstPort, side, port.panel);
      record.cells.devicePort = port.portName;
      records.push(record);
      if (side === 'destination') return records;
    }
    const device = takeValue(values, 'outlet') ?? takeValue(values, 'device');
    if (!device) return records;
    const record = this.writeDevice(line, linked.outletPort, 'destination', device);
    if (!values.device) record.cells.devicePort = takeValue(values, 'devicePort');
    return [record, ...records];
  }

  private writePatch(line: number, { port, farEnd }: PatchLink, status?: PatchStatus): LinkRecord {
    const cells = createPortCells('patch', port);
    const stored = findStoredCable(this.inventory, port, status === 'planned');
    cells.status = status;
    if (typeof farEnd !== 'string') addFarEndCells(cells, farEnd);
    else if (!stored || !describesStoredFarEnd(this.inventory, stored, port, farEnd)) {
      cells.externalLabel = farEnd;
    }
    this.rows.push({ line, cells });
    return { cells, stored };
  }

  /** A length that cannot be read, or that is probably the trunk's, stays for the comment. */
  private addPatchDetails(cells: ImportCells, values: RowValues, hasTrunk: boolean): void {
    cells.cableId = takeValue(values, 'patchCableId');
    cells.cableType = takeValue(values, 'patchCableType');
    const colour = takeValue(values, 'colour');
    cells.colour = colour && parseColour(colour);
    const unit = values.lengthUnit ? findLengthUnit(values.lengthUnit) : this.lengthUnit;
    const lengthM = !hasTrunk && unit && values.length && parseLength(values.length, unit);
    if (!lengthM) return;
    takeValue(values, 'length');
    cells.lengthM = String(Number(lengthM.toFixed(6)));
  }
}
