import { i18n } from '../../src/components/i18n/i18n';
import { formatWorkStep } from '../../src/components/work/workText';
import { type PatchCableInput, planCableMove } from '../../src/store/commands/patchCables';
import type { Command } from '../../src/store/commands/planCommand';
import { planRemoval, planSwap } from '../../src/store/commands/workItems';
import { getPresentCable } from '../../src/store/model/lookups';
import { formatPortTitle, getPortPath } from '../../src/store/model/paths';
import { listCablePortIds } from '../../src/store/model/records';
import { getWorkList } from '../../src/store/queries/work/workList';
import { TestSite } from './TestSite';
import { buildTopology } from './topology';

/** A `TestSite` with shorthand for plans. `topology` is as for `buildTopology`. */
export class WorkSite extends TestSite {
  constructor(topology?: string) {
    super();
    if (topology) buildTopology(topology, this);
  }

  getCable(title: string) {
    return getPresentCable(this.inventory, this.getPortId(title))!;
  }

  planMove(title: string, farTitle: string, fields: Partial<PatchCableInput> = {}) {
    const ends = { fromPortId: this.getPortId(title), toPortId: this.getPortId(farTitle) };
    const input = { ...this.getCable(title), externalLabel: undefined, ...ends, ...fields };
    return this.applyCommand((builder) => planCableMove(builder, input));
  }

  createSwapCommand(title: string, otherTitle: string): Command {
    return (builder) => planSwap(builder, this.getPortId(title), this.getPortId(otherTitle));
  }

  planSwap(title: string, otherTitle: string) {
    return this.applyCommand(this.createSwapCommand(title, otherTitle));
  }

  planRemoval(title: string) {
    return this.applyCommand((builder) => planRemoval(builder, this.getPortId(title)));
  }

  listRows() {
    return getWorkList(this.inventory).racks.flatMap(({ rows }) => rows);
  }

  /** Returns each row as its kind, followed by `<action> <ports>` for each step. */
  describeRows() {
    return this.listRows().map(({ kind, path, unplugSteps, plugSteps }) => [
      kind,
      ...[...unplugSteps, ...plugSteps].map(
        (step) => `${step.action} ${formatWorkStep(i18n.t, step, path, 'm').ports}`,
      ),
    ]);
  }

  /** Returns every cable as `A-1=B-1`, followed by its status unless it is installed. */
  describeCables() {
    const descriptions = this.inventory.patchCables.listValues().map((cable) => {
      const titles = listCablePortIds(cable).map((id) =>
        formatPortTitle(getPortPath(this.inventory, id)!),
      );
      const ends = titles
        .sort()
        .concat(cable.externalLabel ?? [])
        .join('=');
      return cable.status === 'installed' ? ends : `${ends} ${cable.status}`;
    });
    return descriptions.sort();
  }
}
