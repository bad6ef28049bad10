import * as fc from 'fast-check';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';
import {
  CABLE_ID_TARGETS,
  CLEAR_TARGETS,
  FILL_MODES,
  type FillInput,
  type FillMode,
} from '../../src/store/commands/fill/fillInput';
import { fillPorts } from '../../src/store/commands/fill/fillPorts';
import { deleteRecord, saveRecord } from '../../src/store/commands/hierarchy';
import {
  deletePatchCable,
  planCableMove,
  savePatchCable,
  savePatchCableFromPort,
} from '../../src/store/commands/patchCables';
import { savePortLabel } from '../../src/store/commands/ports';
import {
  deleteBothTrunkEnds,
  saveBothTrunkEnds,
} from '../../src/store/commands/reciprocalTerminations';
import {
  duplicatePanel,
  duplicateRack,
  movePanel,
  moveRack,
} from '../../src/store/commands/relocation';
import { deleteTermination, saveTermination } from '../../src/store/commands/terminations';
import {
  cancelWorkItem,
  completeWorkItem,
  planRemoval,
  planSwap,
} from '../../src/store/commands/workItems';
import type { ChangeSetBuilder } from '../../src/store/model/ChangeSetBuilder';
import type { ChangeDescription } from '../../src/store/model/history';
import type { Inventory } from '../../src/store/model/inventory';
import { getPresentCable } from '../../src/store/model/lookups';
import {
  HIERARCHY_TABLES,
  PANEL_ROLES,
  PANEL_TYPES,
  PATCH_STATUSES,
  type TableName,
  TERMINATION_SIDES,
} from '../../src/store/model/records';
import { TestSite } from './TestSite';
import { buildTopology } from './topology';

/** One seed for each operation, so that shrinking removes whole operations. */
export const RANDOM_SEEDS = fc.array(fc.noShrink(fc.noBias(fc.integer())), {
  maxLength: 50,
  size: 'max',
});

/** Few names, some equal after normalization, so that far-end text often matches or is ambiguous. */
export const RANDOM_NAMES = ['A', 'a', 'B', 'Ｂ', 'C', 'Büro', 'D 1', 'E'];

export function buildInitialSite() {
  const site = new TestSite();
  for (const name of ['A', 'B', 'C'])
    site.addPanel(name, { building: 'A', room: 'A', rack: name, portCount: 6 });
  site.addPanel('E', { building: 'B', room: 'A', rack: 'A', portCount: 6, role: 'equipment' });
  return buildTopology(
    'A-1 d:B-1, B-1 s:A-1, A-2 d:C-2, C-1 d:PC, A-1=E-1, B-1=C-1, B-2="ISP"',
    site,
  );
}

/** Makes seeded choices among the records of `inventory`. An empty table gives a missing ID. */
export class RandomInput {
  private readonly generator;

  constructor(
    private readonly inventory: Inventory,
    seed: number,
  ) {
    this.generator = mersenne(seed);
  }

  pickInteger(min: number, max: number) {
    return uniformInt(this.generator, min, max);
  }

  pickItem<const Item>(items: readonly Item[]) {
    return items[this.pickInteger(0, Math.max(items.length - 1, 0))] as Item;
  }

  pickName() {
    return this.pickItem(RANDOM_NAMES);
  }

  pickOptionalText() {
    return this.pickItem([undefined, '', this.pickName()]);
  }

  pickId(mapName: TableName | 'pendingCables') {
    return this.pickItem<{ id: string }>(this.inventory[mapName].listValues())?.id ?? 'missing';
  }

  pickPatchedPortId() {
    const portIds = this.inventory.ports.listValues().map(({ id }) => id);
    return this.pickItem(portIds.filter((id) => getPresentCable(this.inventory, id))) ?? 'missing';
  }

  pickPlacement() {
    return {
      name: this.pickName(),
      rackId: this.pickId('racks'),
      ruPosition: this.pickInteger(1, 12),
    };
  }

  pickRackLocation() {
    return { name: this.pickName(), roomId: this.pickId('rooms') };
  }

  pickPanel() {
    return {
      ...this.pickPlacement(),
      type: this.pickItem(PANEL_TYPES),
      role: this.pickItem(PANEL_ROLES),
      portCount: this.pickInteger(4, 6),
      ruSize: 1,
    };
  }

  /** Prefers a side that has a termination. */
  pickPortSide() {
    const stored = this.inventory.terminations.get(this.pickId('terminations'));
    const randomSide = { portId: this.pickId('ports'), side: this.pickItem(TERMINATION_SIDES) };
    const { portId, side } = this.pickItem([stored, stored, randomSide]) ?? randomSide;
    return [portId, side] as const;
  }

  pickTermination() {
    const [portId, side] = this.pickPortSide();
    return {
      portId,
      side,
      building: this.pickOptionalText(),
      rack: this.pickOptionalText(),
      panel: this.inventory.panels.get(this.pickId('panels'))?.name,
      port: this.pickItem([String(this.pickInteger(1, 6)), '1', this.pickName()]),
      cableId: this.pickOptionalText(),
      device: this.pickOptionalText(),
      comment: this.pickOptionalText(),
    };
  }

  pickCable() {
    return {
      fromPortId: this.pickId('ports'),
      ...this.pickItem([{ toPortId: this.pickId('ports') }, { externalLabel: this.pickName() }]),
      status: this.pickItem(PATCH_STATUSES),
      lengthM: this.pickItem([undefined, 0.3048, 2]),
      service: this.pickOptionalText(),
    };
  }

  pickFill(mode: FillMode): FillInput {
    const firstPort = this.pickInteger(1, 3);
    return {
      mode,
      panelId: this.pickId('panels'),
      firstPort,
      lastPort: this.pickInteger(firstPort, 4),
      shouldOverwrite: this.pickItem([true, false]),
      firstValue: `${this.pickName()}1`,
      target: this.pickItem(CABLE_ID_TARGETS),
      farPanelId: this.pickId('panels'),
      farFirstPort: this.pickInteger(1, 3),
      isCrossed: this.pickItem([true, false, false]),
      side: this.pickItem(TERMINATION_SIDES),
      firstStrand: 1,
      strandsPerPort: this.pickItem([1, 2]),
      status: this.pickItem(['installed', 'planned']),
      cableType: this.pickOptionalText(),
      clearTargets: CLEAR_TARGETS.filter(() => this.pickItem([true, false])),
    };
  }
}

type RandomCommand = (builder: ChangeSetBuilder, input: RandomInput) => ChangeDescription;

function createSaveCommands(isEdit: boolean): RandomCommand[] {
  return HIERARCHY_TABLES.map((table) => (builder, input) => {
    const building = { name: input.pickName(), notes: input.pickOptionalText() };
    const fields = {
      buildings: building,
      rooms: { ...building, buildingId: input.pickId('buildings') },
      racks: { ...input.pickRackLocation(), heightRU: input.pickInteger(10, 14) },
      panels: input.pickPanel(),
    };
    return saveRecord(builder, table, {
      ...fields[table],
      id: isEdit ? input.pickId(table) : undefined,
    });
  });
}

/** Every kind of command, with input that may break a rule. */
export const RANDOM_COMMANDS: readonly RandomCommand[] = [
  ...createSaveCommands(false),
  ...createSaveCommands(true),
  ...FILL_MODES.map<RandomCommand>(
    (mode) => (builder, input) => fillPorts(builder, input.pickFill(mode)),
  ),
  (builder, input) => {
    const table = input.pickItem(HIERARCHY_TABLES);
    return deleteRecord(builder, table, input.pickId(table));
  },
  (builder, input) => movePanel(builder, { ...input.pickPlacement(), id: input.pickId('panels') }),
  (builder, input) =>
    duplicatePanel(builder, { ...input.pickPlacement(), id: input.pickId('panels') }),
  (builder, input) => moveRack(builder, { ...input.pickRackLocation(), id: input.pickId('racks') }),
  (builder, input) =>
    duplicateRack(builder, { ...input.pickRackLocation(), id: input.pickId('racks') }),
  (builder, input) => savePortLabel(builder, input.pickId('ports'), input.pickName()),
  (builder, input) => saveTermination(builder, input.pickTermination()),
  (builder, input) => saveBothTrunkEnds(builder, input.pickTermination()),
  (builder, input) => deleteTermination(builder, ...input.pickPortSide()),
  (builder, input) => deleteBothTrunkEnds(builder, ...input.pickPortSide()),
  (builder, input) => savePatchCable(builder, input.pickCable()),
  (builder, input) =>
    savePatchCableFromPort(builder, input.pickId('ports'), {
      ...input.pickCable(),
      id: input.pickId('patchCables'),
    }),
  (builder, input) =>
    savePatchCable(builder, {
      ...builder.getRequired('patchCables', input.pickId('patchCables')),
      cableId: input.pickName(),
    }),
  (builder, input) =>
    planCableMove(builder, { ...input.pickCable(), id: input.pickId('patchCables') }),
  (builder, input) => deletePatchCable(builder, input.pickId('patchCables')),
  (builder, input) => planRemoval(builder, input.pickPatchedPortId()),
  (builder, input) => planSwap(builder, input.pickPatchedPortId(), input.pickPatchedPortId()),
  (builder, input) => completeWorkItem(builder, input.pickId('pendingCables')),
  (builder, input) => cancelWorkItem(builder, input.pickId('pendingCables')),
];
