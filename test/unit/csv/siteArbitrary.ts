import * as fc from 'fast-check';
import { saveRecord } from '../../../src/store/commands/hierarchy';
import { savePatchCable } from '../../../src/store/commands/patchCables';
import type { Command } from '../../../src/store/commands/planCommand';
import { savePortLabel } from '../../../src/store/commands/ports';
import { saveTermination } from '../../../src/store/commands/terminations';
import type { ChangeSetBuilder } from '../../../src/store/model/ChangeSetBuilder';
import {
  PANEL_ROLES,
  PANEL_TYPES,
  PATCH_STATUSES,
  type TableName,
  TERMINATION_SIDES,
} from '../../../src/store/model/records';
import { CsvSite } from '../../support/CsvSite';

const FRAGMENTS = [
  ...'"\',;|\t\n\r =+-@.01７eAß机😀\ufeff',
  '\r\n',
  'TRUE',
  'DEC',
  '=A1',
  'record',
  '__proto__',
  'Gray',
];

/** Text made of the characters and words that quoting and escaping treat specially. */
export const textArbitrary = fc.oneof(
  { weight: 5, arbitrary: fc.string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 5 }) },
  fc.string({ unit: 'binary' }),
);

/** The common values make two sites share paths, and make far-end text resolve. */
const name = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom('A', 'B', 'R1', '1', '2') },
  textArbitrary,
);
const createOptional = <Value>(arbitrary: fc.Arbitrary<Value>) =>
  fc.option(arbitrary, { nil: undefined, freq: 2 });
const text = createOptional(textArbitrary);
const cableFields = { cableId: text, cableType: text, service: text, comment: text };

function selectId({ inventory }: ChangeSetBuilder, table: TableName, index: number): string {
  const records = inventory[table].listValues();
  return records[index % records.length]!.id;
}

function createCommandArbitrary<Fields>(
  model: { [Field in keyof Fields]: fc.Arbitrary<Fields[Field]> },
  writeRecord: (builder: ChangeSetBuilder, fields: Fields, index: number) => ReturnType<Command>,
): fc.Arbitrary<Command> {
  return fc.tuple(fc.record(model), fc.nat()).map(
    ([fields, index]) =>
      (builder) =>
        writeRecord(builder, fields as Fields, index),
  );
}

const hierarchyCommand = fc.oneof(
  createCommandArbitrary({ name, notes: text }, (builder, fields) =>
    saveRecord(builder, 'buildings', fields),
  ),
  createCommandArbitrary({ name, notes: text }, (builder, fields, index) =>
    saveRecord(builder, 'rooms', { ...fields, buildingId: selectId(builder, 'buildings', index) }),
  ),
  createCommandArbitrary({ name, heightRU: fc.nat(60) }, (builder, fields, index) =>
    saveRecord(builder, 'racks', { ...fields, roomId: selectId(builder, 'rooms', index) }),
  ),
);

const panelCommand = createCommandArbitrary(
  {
    name,
    notes: text,
    type: fc.constantFrom(...PANEL_TYPES),
    role: fc.constantFrom(...PANEL_ROLES),
    portCount: fc.nat(4),
    ruPosition: fc.nat(20),
    ruSize: fc.integer({ min: 1, max: 2 }),
  },
  (builder, fields, index) =>
    saveRecord(builder, 'panels', { ...fields, rackId: selectId(builder, 'racks', index) }),
);

const labelCommand = createCommandArbitrary({ label: name }, (builder, { label }, index) =>
  savePortLabel(builder, selectId(builder, 'ports', index), label),
);

const terminationCommand = createCommandArbitrary(
  {
    ...cableFields,
    side: fc.constantFrom(...TERMINATION_SIDES),
    strandPair: text,
    device: text,
    devicePort: text,
    farEnd: fc.oneof(
      fc.record({ panel: name, port: name }),
      fc.record({ building: text, room: text, rack: text, panel: text, port: text }),
    ),
  },
  (builder, { farEnd, ...fields }, index) =>
    saveTermination(builder, { ...fields, ...farEnd, portId: selectId(builder, 'ports', index) }),
);

const cableCommand = createCommandArbitrary(
  {
    ...cableFields,
    status: fc.constantFrom(...PATCH_STATUSES),
    colour: text,
    lengthM: createOptional(fc.double({ min: 0.1, max: 300, noNaN: true })),
    farEnd: fc.oneof({ weight: 3, arbitrary: fc.nat() }, textArbitrary),
  },
  (builder, { farEnd, ...fields }, index) =>
    savePatchCable(builder, {
      ...fields,
      fromPortId: selectId(builder, 'ports', index),
      ...(typeof farEnd === 'string'
        ? { externalLabel: farEnd }
        : { toPortId: selectId(builder, 'ports', farEnd) }),
    }),
);

/** Functions that build a valid site through the real commands, skipping those that break a rule. */
export const siteFactoryArbitrary = fc
  .array(fc.oneof(hierarchyCommand, panelCommand, labelCommand, terminationCommand, cableCommand), {
    maxLength: 40,
    size: 'max',
  })
  .map((commands) => () => {
    const site = new CsvSite();
    for (const panelName of ['A', 'B']) site.addPanel(panelName, { portCount: 3 });
    for (const command of commands) {
      if (site.advanceClock().listErrors(command).length === 0) site.applyCommand(command);
    }
    return site;
  });
