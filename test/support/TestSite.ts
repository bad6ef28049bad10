import { type Command, planCommand } from '../../src/store/commands/planCommand';
import { savePatchCable, type PatchCableInput } from '../../src/store/commands/patchCables';
import { type RecordInput, saveRecord } from '../../src/store/commands/hierarchy';
import { savePortLabel } from '../../src/store/commands/ports';
import { saveTermination, type TerminationInput } from '../../src/store/commands/terminations';
import type { CommandContext } from '../../src/store/model/ChangeSetBuilder';
import { createInventory, mergeDraft } from '../../src/store/model/inventory';
import { findChildByName, listChildren } from '../../src/store/model/lookups';
import { getPanelPath, type PanelPath } from '../../src/store/model/paths';
import {
  getPortId,
  type HierarchyTable,
  type Panel,
  ROOT_ID,
  type TerminationSide,
} from '../../src/store/model/records';
import { findHighestFreePosition } from '../../src/store/model/placementRules';
import { runTask } from '../../src/store/model/task';

export const START_TIME = Date.UTC(2027, 0, 7, 10);

/** Sequential IDs, and a clock that advances one second on each read. */
export function createTestContext(idPrefix = 'id'): CommandContext {
  let idCount = 0;
  let readCount = 0;
  return {
    generateId: () => `${idPrefix}${++idCount}`,
    getCurrentTime: () => START_TIME + 1000 * readCount++,
  };
}

type PanelOptions = Partial<Panel> & { building?: string; room?: string; rack?: string };

/** Builds an inventory through the real commands, without a database. */
export class TestSite {
  inventory = createInventory();

  constructor(readonly context = createTestContext()) {}

  planCommand(command: Command) {
    return runTask(planCommand(this.inventory, this.context, command));
  }

  /** Returns the errors of `command` without applying it. */
  listErrors(command: Command) {
    const plan = this.planCommand(command);
    return plan.status === 'valid'
      ? []
      : plan.violations.map(({ field, error }) => ({ field, ...error }));
  }

  applyCommand(command: Command): this {
    const plan = this.planCommand(command);
    if (plan.status === 'invalid')
      throw new Error(`command has violations ${JSON.stringify(plan.violations)}`);
    this.inventory = mergeDraft(plan.draft);
    return this;
  }

  /** Adds a 24-port copper panel at the highest free RU, creating HQ, Room and R1 as needed. */
  addPanel(name: string, options: PanelOptions = {}): PanelPath {
    const { building = 'HQ', room = 'Room', rack = 'R1', ...fields } = options;
    const buildingId = this.ensureRecord('buildings', ROOT_ID, { name: building });
    const roomId = this.ensureRecord('rooms', buildingId, { name: room, buildingId });
    const rackId = this.ensureRecord('racks', roomId, { name: rack, roomId, heightRU: 42 });
    const siblings = listChildren(this.inventory, 'panels', rackId);
    const ruPosition = findHighestFreePosition(siblings, 42, fields.ruSize ?? 1) ?? 0;
    const defaults = { type: 'copper', role: 'patchPanel', portCount: 24, ruSize: 1 } as const;
    const panelId = this.ensureRecord('panels', rackId, {
      ...defaults,
      name,
      rackId,
      ruPosition,
      ...fields,
    });
    return getPanelPath(this.inventory, panelId)!;
  }

  /** Returns the first panel called `name`, adding it if there is none. */
  getPanel(name: string): PanelPath {
    const panel = this.inventory.panels.listValues().find((record) => record.name === name);
    return getPanelPath(this.inventory, panel?.id) ?? this.addPanel(name);
  }

  /** Returns the ID of a port written as `<panel>-<number>`, adding its panel if there is none. */
  getPortId(title: string): string {
    const [, panelName, number] = /^(.+)-(\d+)$/.exec(title)!;
    return getPortId(this.getPanel(panelName!).panel.id, Number(number));
  }

  /** Without `toTitle`, `fields` must have an `externalLabel`. */
  addPatchCable(fromTitle: string, toTitle?: string, fields: Partial<PatchCableInput> = {}): this {
    const ends = {
      fromPortId: this.getPortId(fromTitle),
      toPortId: toTitle && this.getPortId(toTitle),
    };
    return this.applyCommand((builder) =>
      savePatchCable(builder, { ...ends, status: 'installed', ...fields }),
    );
  }

  addTermination(title: string, side: TerminationSide, fields: Partial<TerminationInput>): this {
    const portId = this.getPortId(title);
    return this.applyCommand((builder) => saveTermination(builder, { portId, side, ...fields }));
  }

  labelPort(title: string, label: string): this {
    const portId = this.getPortId(title);
    return this.applyCommand((builder) => savePortLabel(builder, portId, label));
  }

  private ensureRecord<Table extends HierarchyTable>(
    table: Table,
    parentId: string,
    input: RecordInput<Table> & { name: string },
  ): string {
    const findRecord = () => findChildByName(this.inventory, table, parentId, input.name);
    if (!findRecord()) this.applyCommand((builder) => saveRecord(builder, table, input));
    return findRecord()!.id;
  }
}
