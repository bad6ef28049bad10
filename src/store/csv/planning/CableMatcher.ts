import { listDisplacedCables } from '../../commands/installPlannedCable';
import type { Inventory } from '../../model/inventory';
import { getPlannedCable } from '../../model/lookups';
import type { PatchCable } from '../../model/records';
import { forEachInBatches, type Task } from '../../model/task';
import { listWorkItems } from '../../queries/work/workItems';
import { getMatchableCable, hasSameEnds, type PatchRow } from './readPatchRows';

/** Decides which stored cable each patch row edits. A row without one adds a cable. */
export class CableMatcher {
  readonly cablesByRow = new Map<PatchRow, PatchCable>();
  /** For each row that completes a plan, the present cables that the plan unplugs. */
  readonly displacedCablesByRow = new Map<PatchRow, PatchCable[]>();
  /** The stored cables that a row edits or displaces. */
  readonly matchedCableIds = new Set<string>();
  private readonly movedCableIds = new Set<string>();
  private workCablesById?: Map<string, PatchCable>;

  constructor(private readonly inventory: Inventory) {}

  /** Planned rows go first, since a plan that the file lists is not completed. */
  *matchRows(patchRows: readonly PatchRow[]): Task {
    yield* this.matchGroup(patchRows.filter(({ status }) => status === 'planned'));
    yield* this.matchGroup(patchRows.filter(({ status }) => status !== 'planned'));
  }

  /** Returns the values that `patchRow` starts from: for a plan, those that the work list installs. */
  getInitialValues(patchRow: PatchRow): PatchCable | undefined {
    const stored = this.cablesByRow.get(patchRow);
    if (!stored || !this.displacedCablesByRow.has(patchRow)) return stored;
    this.workCablesById ??= new Map(
      listWorkItems(this.inventory)
        .flatMap(({ pendingCables }) => pendingCables)
        .map(({ cable }) => [cable.id, cable]),
    );
    return this.workCablesById.get(stored.id);
  }

  private *matchGroup(patchRows: readonly PatchRow[]): Task {
    const movingRows: PatchRow[] = [];
    const completedPlans = new Map<PatchRow, PatchCable>();
    yield* forEachInBatches(patchRows, (patchRow) => {
      const plan = this.findCompletedPlan(patchRow);
      const cable = plan ?? this.getStoredCable(patchRow, patchRow.fromPortId);
      if (plan) completedPlans.set(patchRow, plan);
      if (cable && hasSameEnds(cable, patchRow)) this.claimCable(patchRow, cable);
      else if (cable) movingRows.push(patchRow);
    });
    yield* this.displaceCables(completedPlans);

    const laterRows: PatchRow[] = [];
    yield* forEachInBatches(movingRows, (patchRow) => {
      const cable = this.getStoredCable(patchRow, patchRow.fromPortId);
      if (cable && this.movedCableIds.has(cable.id)) laterRows.push(patchRow);
      else if (cable && this.claimCable(patchRow, cable)) this.movedCableIds.add(cable.id);
    });
    // An earlier row took the cable from its other end, so these take the cable at their far end.
    yield* forEachInBatches(laterRows, (patchRow) => {
      const cable = this.getStoredCable(patchRow, patchRow.toPortId);
      if (cable) this.claimCable(patchRow, cable);
    });
  }

  private getStoredCable({ status }: PatchRow, portId: string | undefined): PatchCable | undefined {
    return portId === undefined ? undefined : getMatchableCable(this.inventory, portId, status);
  }

  private findCompletedPlan(patchRow: PatchRow): PatchCable | undefined {
    if (patchRow.status === 'planned' || !patchRow.hasFarEnd) return undefined;
    const plan = getPlannedCable(this.inventory, patchRow.fromPortId);
    const isCompleted = plan && hasSameEnds(plan, patchRow) && !this.matchedCableIds.has(plan.id);
    return isCompleted ? plan : undefined;
  }

  /** A cable that another row lists as it is stays, so that the rules report the conflict. */
  private *displaceCables(completedPlans: ReadonlyMap<PatchRow, PatchCable>): Task {
    yield* forEachInBatches(completedPlans, ([patchRow, plan]) => {
      const cables = listDisplacedCables(this.inventory, plan);
      this.displacedCablesByRow.set(
        patchRow,
        cables.filter(({ id }) => !this.matchedCableIds.has(id)),
      );
    });
    yield* forEachInBatches(this.displacedCablesByRow.values(), (cables) => {
      for (const { id } of cables) this.matchedCableIds.add(id);
    });
  }

  /** Matches `cable` to `patchRow` and returns true, unless it is already matched. */
  private claimCable(patchRow: PatchRow, cable: PatchCable): boolean {
    if (this.matchedCableIds.has(cable.id)) return false;
    this.matchedCableIds.add(cable.id);
    this.cablesByRow.set(patchRow, cable);
    return true;
  }
}
