import * as fc from 'fast-check';
import { CSV_DELIMITERS, parseCsv } from '../../../src/store/csv/parseCsv';
import { IMPORT_MODES } from '../../../src/store/csv/planImport';
import { serializeCsvRow } from '../../../src/store/csv/serializeCsv';
import { countChanges } from '../../../src/store/model/changeSet';
import type { Inventory } from '../../../src/store/model/inventory';
import { mapTables } from '../../../src/store/model/records';
import { runTask } from '../../../src/store/model/task';
import { formatErrors } from '../../support/CsvSite';
import { siteFactoryArbitrary, textArbitrary } from './siteArbitrary';

const PARAMETERS = { seed: 20270107, numRuns: 200 };
const ID_FIELD = /^(id|(building|room|rack|panel|port|fromPort|toPort)Id)$/;
const mergeOptionsArbitrary = fc.record({
  keepsNewerRecords: fc.boolean(),
  removesMissingCables: fc.boolean(),
});

/** Returns the records without their IDs, so that a field that export omits is noticed. */
function listRecordValues(inventory: Inventory) {
  return mapTables((table) =>
    inventory[table]
      .listValues()
      .map((record) =>
        JSON.stringify(
          record,
          Object.keys(record)
            .filter((field) => !ID_FIELD.test(field))
            .sort(),
        ),
      )
      .sort(),
  );
}

test('parseCsv reads what serializeCsvRow writes', () => {
  const rowsArbitrary = fc.array(fc.array(textArbitrary).map((cells) => ['x', ...cells]));
  fc.assert(
    fc.property(rowsArbitrary, fc.constantFrom(...CSV_DELIMITERS), (rows, delimiter) => {
      const text = rows.map((cells) => serializeCsvRow(cells, delimiter)).join('\r\n');
      expect(runTask(parseCsv(text, delimiter)).rows.map(({ cells }) => cells)).toEqual(rows);
    }),
    PARAMETERS,
  );
});

test('any inventory survives export and Replace all', () => {
  fc.assert(
    fc.property(siteFactoryArbitrary, siteFactoryArbitrary, (createSite, createOtherSite) => {
      const site = createSite();
      const restoredSite = createOtherSite()
        .advanceClock()
        .importText(site.exportText(), { mode: 'replace' });
      expect(restoredSite.exportText()).toBe(site.exportText());
      expect(listRecordValues(restoredSite.inventory)).toEqual(listRecordValues(site.inventory));
    }),
    PARAMETERS,
  );
});

test('merging its own export changes nothing', () => {
  fc.assert(
    fc.property(siteFactoryArbitrary, mergeOptionsArbitrary, (createSite, options) => {
      const site = createSite().advanceClock();
      expect(countChanges(site.planImport(site.exportText(), options).plan!.changeSet)).toBe(0);
    }),
    PARAMETERS,
  );
});

test('a second Merge of another inventory changes nothing', () => {
  fc.assert(
    fc.property(
      siteFactoryArbitrary,
      siteFactoryArbitrary,
      mergeOptionsArbitrary,
      fc.boolean(),
      (createSite, createOtherSite, options, hasTimestamps) => {
        const site = createSite();
        const exportedText = createOtherSite().exportText();
        const text = hasTimestamps ? exportedText : exportedText.replace('updatedAt', 'unknown');
        fc.pre(site.planImport(text, options).plan !== undefined);
        const { plan, errors, changes } = site
          .importText(text, options)
          .advanceClock()
          .planImport(text, options);
        expect([...errors, ...changes]).toEqual([]);
        expect(countChanges(plan!.changeSet)).toBe(0);
      },
    ),
    PARAMETERS,
  );
});

test('any text gives either a plan or line errors', () => {
  const editArbitrary = fc.tuple(
    fc.nat(),
    fc.nat(4),
    fc.oneof(textArbitrary, fc.nat(200).map(String)),
  );
  fc.assert(
    fc.property(
      siteFactoryArbitrary,
      fc.array(editArbitrary),
      fc.constantFrom(...IMPORT_MODES),
      textArbitrary,
      (createSite, edits, mode, randomText) => {
        const site = createSite();
        const damagedText = edits.reduce((text, [position, deleteCount, insertion]) => {
          const index = position % text.length;
          return text.slice(0, index) + insertion + text.slice(index + deleteCount);
        }, site.exportText());
        for (const text of [damagedText, randomText]) {
          const importPlan = site.planImport(text, { mode });
          expect(formatErrors(importPlan).length === 0).toBe(importPlan.plan !== undefined);
        }
      },
    ),
    PARAMETERS,
  );
});
