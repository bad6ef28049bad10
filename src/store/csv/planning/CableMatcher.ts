import type { Inventory } from '../../model/inventory';
import { getPlannedCable } from '../../model/lookups';
import type { PatchCable } from '../../model/records';
import { forEachInBatches, type Task } from '../../model/task';
import { listDisplacedCables } from '../../queries/work/plannedMoves';
import { listWorkItems, type PendingCable } from '../../queries/work/workItems';
import { getMatchableCable, hasSameEnds, type PatchRow } from './readPatchRows';

/** Decides which stored cable each patch row edits. A row without one adds a cable. */
export class CableMatcher {
  readonly cablesByRow = new Map<PatchRow, PatchCable>();
  /** For each row that completes a plan, the present cables that the plan unplugs. */
  readonly displacedCablesByRow = new Map<PatchRow, PatchCable[]>();
  /** The stored plans and planned removals, as the work list interprets them. */
  readonly pendingCablesById: ReadonlyMap<string, PendingCable>;
  private readonly claimedCableIds = new Set<string>();
  private readonly movedCableIds = new Set<string>();
  private readonly displacedCableIds = new Set<string>();

  constructor(private readonly inventory: Inventory) {
    const pendingCables = listWorkItems(inventory).flatMap((item) => item.pendingCables);
    this.pendingCablesById = new Map(pendingCables.map((pending) => [pending.cable.id, pending]));
  }

  /** Planned rows go first, since a plan that the file lists is not completed. */
  *matchRows(patchRows: readonly PatchRow[]): Task {
    yield* this.matchGroup(patchRows.filter(({ status }) => status === 'planned'));
    yield* this.matchGroup(patchRows.filter(({ status }) => status !== 'planned'));
  }

  /** Returns whether a row edits or displaces the stored cable `id`. */
  isMatched(id: string): boolean {
    return this.claimedCableIds.has(id) || this.displacedCableIds.has(id);
  }

  /** Returns the values that a row starts from. A plan inherits those of its displaced cable. */
  getInitialValues(stored: PatchCable): PatchCable {
    const { cable = stored, move } = this.pendingCablesById.get(stored.id) ?? {};
    return move && this.displacedCableIds.has(move.installedCable.id) ? cable : stored;
  }

  private *matchGroup(patchRows: readonly PatchRow[]): Task {
    const movingRows = new Map<PatchRow, PatchCable>();
    const completedPlans = new Map<PatchRow, PatchCable>();
    yield* forEachInBatches(patchRows, (patchRow) => {
      const plan = this.findCompletedPlan(patchRow);
      const cable = plan ?? this.getStoredCable(patchRow, patchRow.fromPortId);
      if (cable && hasSameEnds(cable, patchRow)) this.claimCable(patchRow, cable);
      else if (cable) movingRows.set(patchRow, cable);
      if (!plan) return;
      completedPlans.set(patchRow, plan);
      const move = this.pendingCablesById.get(plan.id)?.move;
      if (move) this.movedCableIds.add(move.installedCable.id);
    });

    const laterRows: PatchRow[] = [];
    yield* forEachInBatches(movingRows, ([patchRow, cable]) => {
      if (this.movedCableIds.has(cable.id)) laterRows.push(patchRow);
      else if (this.claimCable(patchRow, cable)) this.movedCableIds.add(cable.id);
    });
    // Another row took the cable from its other end, so these take the cable at their far end.
    yield* forEachInBatches(laterRows, (patchRow) => {
      const cable = this.getStoredCable(patchRow, patchRow.toPortId);
      if (cable && !this.movedCableIds.has(cable.id)) this.claimCable(patchRow, cable);
    });
    // A claimed cable stays: either its row moves it, or the rules report the conflict.
    yield* forEachInBatches(completedPlans, ([patchRow, plan]) => {
      const cables = listDisplacedCables(this.inventory, plan).filter(
        ({ id }) => !this.claimedCableIds.has(id),
      );
      this.displacedCablesByRow.set(patchRow, cables);
      for (const { id } of cables) this.displacedCableIds.add(id);
    });
  }

  private getStoredCable({ status }: PatchRow, portId: string | undefined): PatchCable | undefined {
    return portId === undefined ? undefined : getMatchableCable(this.inventory, portId, status);
  }

  private findCompletedPlan(patchRow: PatchRow): PatchCable | undefined {
    if (patchRow.status === 'planned' || !patchRow.hasFarEnd) return undefined;
    const plan = getPlannedCable(this.inventory, patchRow.fromPortId);
    const isCompleted = plan && hasSameEnds(plan, patchRow) && !this.claimedCableIds.has(plan.id);
    return isCompleted ? plan : undefined;
  }

  /** Matches `cable` to `patchRow` and returns true, unless another row has it. */
  private claimCable(patchRow: PatchRow, cable: PatchCable): boolean {
    if (this.claimedCableIds.has(cable.id)) return false;
    this.claimedCableIds.add(cable.id);
    this.cablesByRow.set(patchRow, cable);
    return true;
  }
}
