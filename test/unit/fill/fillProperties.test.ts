import * as fc from 'fast-check';
import { FILL_MODES } from '../../../src/store/commands/fill/fillInput';
import { fillPorts } from '../../../src/store/commands/fill/fillPorts';
import type { RecordChange } from '../../../src/store/model/changeSet';
import { type Inventory, mergeDraft } from '../../../src/store/model/inventory';
import { listPortLinks } from '../../../src/store/queries/trace/listPortLinks';
import {
  buildInitialSite,
  RANDOM_COMMANDS,
  RANDOM_SEEDS,
  RandomInput,
} from '../../support/randomCommands';

function listConflictingPortIds(inventory: Inventory) {
  const portIds = inventory.ports.listValues().map(({ id }) => id);
  return portIds.filter((id) => listPortLinks(inventory, id).some((link) => link.hasConflict));
}

test('no fill adds a conflict, and without shouldOverwrite none changes a stored value', () => {
  const property = fc.property(RANDOM_SEEDS, (seeds) => {
    const site = buildInitialSite();
    for (const seed of seeds) {
      const input = new RandomInput(site.inventory, seed);
      const edit = site.planCommand((builder) => input.pickItem(RANDOM_COMMANDS)(builder, input));
      if (edit.status === 'valid') site.inventory = mergeDraft(edit.draft);

      const fill = input.pickFill(input.pickItem(FILL_MODES));
      const plan = site.planCommand((builder) => fillPorts(builder, fill));
      if (plan.status === 'invalid') continue;
      expect(listConflictingPortIds(plan.base)).toEqual(
        expect.arrayContaining(listConflictingPortIds(plan.draft)),
      );
      if (fill.shouldOverwrite || fill.mode === 'clear') continue;
      const changes: RecordChange<object>[] = Object.values(plan.changeSet).flat();
      for (const { before, after } of changes) {
        expect({ ...after, updatedAt: 0 }).toMatchObject({ ...before, updatedAt: 0 });
      }
    }
  });
  fc.assert(property, { seed: 5, numRuns: 100 });
});
