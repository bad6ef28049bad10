import * as fc from 'fast-check';
import { cancelWorkItem, completeWorkItem } from '../../../src/store/commands/workItems';
import { splitIntoChunks } from '../../../src/store/model/splitIntoChunks';
import { createPatchRow, CsvSite, PANEL_ROWS } from '../../support/CsvSite';

const PORT_TITLES = ['A-1', 'A-2', 'A-3', 'A-4', 'B-1', 'B-2', 'B-3', 'B-4'];

/** Joins the ports in `titles` in pairs. */
function createPatchRows(titles: string[], getCells: (index: number) => object) {
  return splitIntoChunks(titles, 2).map(([fromTitle, toTitle], index) =>
    createPatchRow(fromTitle!, toTitle, {
      externalLabel: toTitle ? undefined : 'ISP',
      ...getCells(index),
    }),
  );
}

/** Ignores the direction and timestamp of each cable. */
function describeCables(site: CsvSite) {
  return site
    .exportRows('patch')
    .map(({ panel, port, toPanel, toPort, externalLabel, cableId, status }) =>
      [
        ...[`${panel}-${port}`, externalLabel ?? `${toPanel}-${toPort}`].sort(),
        cableId,
        status,
      ].join(' '),
    )
    .sort();
}

test('an export merged back after any work items gives the cables of the device that did them', () => {
  const property = fc.property(
    fc.shuffledSubarray(PORT_TITLES, { minLength: 2 }),
    fc.shuffledSubarray(PORT_TITLES, { minLength: 2 }),
    fc.array(fc.tuple(fc.nat(), fc.constantFrom(completeWorkItem, cancelWorkItem)), {
      maxLength: 4,
    }),
    (presentTitles, plannedTitles, steps) => {
      const planningSite = new CsvSite().importRows(
        ...PANEL_ROWS,
        ...createPatchRows(presentTitles, (index) => ({
          cableId: `P${index}`,
          status: index === 2 ? 'plannedRemoval' : 'installed',
        })),
        ...createPatchRows(plannedTitles, (index) => ({
          cableId: index === 1 ? 'New' : undefined,
          status: 'planned',
        })),
      );
      const fieldSite = new CsvSite().importText(planningSite.exportText()).advanceClock();
      for (const [index, command] of steps) {
        const cables = fieldSite.inventory.pendingCables.listValues();
        const cable = cables[index % cables.length];
        if (cable) fieldSite.applyCommand((builder) => command(builder, cable.id));
      }
      const text = fieldSite.exportText();
      expect(planningSite.planImport(text).newerRecordCount).toBe(0);
      planningSite.importText(text, { removesMissingCables: true });
      expect(describeCables(planningSite)).toEqual(describeCables(fieldSite));
      expect(planningSite.planImport(text).outcomeCounts).toMatchObject({ added: 0, changed: 0 });
    },
  );
  fc.assert(property, { seed: 4 });
});
