import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  type Command,
  type InvalidPlan,
  planCommand,
  planRestore,
  type ValidPlan,
} from '../commands/planCommand';
import { loadTables } from '../database/loadInventory';
import { type HistoryUpdate, Repository } from '../database/Repository';
import type { SqlDriver } from '../database/SqlDriver';
import { type ChangeSet, countChanges } from '../model/changeSet';
import type { CommandContext } from '../model/ChangeSetBuilder';
import {
  appendEntry,
  type ChangeDescription,
  getNextEntryId,
  getRedoEntry,
  getUndoEntry,
  type History,
  type HistoryEntry,
  markExported,
  toggleEntry,
} from '../model/history';
import { createInventory, type Inventory, preparePublication } from '../model/inventory';
import { LOCATION_TABLES, RACK_CONTENT_TABLES } from '../model/records';
import type { Settings } from '../model/settings';
import { runTaskInSlices, type Task, type TaskOptions, yieldToEventLoop } from '../model/task';

export interface InventoryState {
  readonly inventory: Inventory;
  /** False while panels, ports, terminations and patch cables are still loading. */
  readonly isLoaded: boolean;
  readonly settings: Settings;
  readonly history: History;
  /** The changes that the latest commit made to panels. */
  readonly panelChanges?: ChangeSet['panels'];
}

interface SavedResult {
  readonly status: 'saved';
  /** The new history entry; absent when the change set was empty. */
  readonly entry?: HistoryEntry;
}

export interface StoreDependencies extends CommandContext {
  readonly openDatabase: () => Promise<SqlDriver>;
}

async function waitUntilSettled(promise: Promise<unknown>): Promise<void> {
  await promise.catch(() => undefined);
}

async function closeAndRethrow(repository: Repository, error: unknown): Promise<never> {
  await repository.close();
  throw error;
}

/**
 * The committed state and the only way to change it. One queue runs each operation to its end, so
 * a command always validates against committed state. A failed write rejects with `StorageError`
 * and leaves the state untouched.
 */
export class InventoryStore {
  /** Resolves when all records are loaded. If it rejects, the database has been closed. */
  readonly loadCompletion: Promise<void>;
  private queueTail: Promise<void>;

  private constructor(
    private readonly repository: Repository,
    readonly context: CommandContext,
    readonly state: StoreApi<InventoryState>,
  ) {
    this.loadCompletion = loadTables(repository, this.inventory, RACK_CONTENT_TABLES).then(
      async (inventory) => {
        // The render that this causes would otherwise extend the load's last time slice.
        await yieldToEventLoop();
        state.setState({ inventory, isLoaded: true });
      },
      (error: unknown) => closeAndRethrow(repository, error),
    );
    this.queueTail = waitUntilSettled(this.loadCompletion);
  }

  /** Resolves once buildings, rooms and racks are loaded; the rest loads in the queue. */
  static async open(dependencies: StoreDependencies): Promise<InventoryStore> {
    const repository = await Repository.open(dependencies.openDatabase);
    try {
      const { history, ...settings } = await repository.readValues();
      const inventory = await loadTables(repository, createInventory(), LOCATION_TABLES);
      const initialState: InventoryState = { inventory, isLoaded: false, settings, history };
      return new InventoryStore(
        repository,
        dependencies,
        createStore(() => initialState),
      );
    } catch (error) {
      return closeAndRethrow(repository, error);
    }
  }

  get inventory(): Inventory {
    return this.state.getState().inventory;
  }

  async close(): Promise<void> {
    await this.queueTail;
    await this.repository.close();
  }

  /** Resolves once no operation is queued or running. */
  async waitUntilIdle(): Promise<void> {
    const awaitedTail = this.queueTail;
    await awaitedTail;
    if (awaitedTail !== this.queueTail) await this.waitUntilIdle();
  }

  executeCommand(command: Command): Promise<SavedResult | InvalidPlan> {
    return this.enqueueOperation(async () => {
      const plan = await runTaskInSlices(planCommand(this.inventory, this.context, command));
      return plan.status === 'valid' ? this.commitEdit(plan, plan.description) : plan;
    });
  }

  /** Commits a plan that the user has previewed, unless another commit has made it stale. */
  commitPlan(
    plan: ValidPlan,
    description: ChangeDescription,
    options?: TaskOptions,
  ): Promise<SavedResult | { readonly status: 'stale' }> {
    return this.enqueueOperation(async () =>
      plan.base === this.inventory
        ? this.commitEdit(plan, description, options)
        : { status: 'stale' as const },
    );
  }

  /** Runs a long read in time slices while holding the queue, so that no commit interleaves. */
  runExclusiveTask<Result>(
    createTask: (inventory: Inventory) => Task<Result>,
    options?: TaskOptions,
  ): Promise<Result> {
    return this.enqueueOperation(() => runTaskInSlices(createTask(this.inventory), options));
  }

  /** Undoes `entryId` if it is the latest applied entry, so a double tap undoes one change. */
  undoEntry(entryId: number): Promise<boolean> {
    return this.restoreEntry(entryId, getUndoEntry);
  }

  /** Redoes `entryId` if it is the earliest undone entry. */
  redoEntry(entryId: number): Promise<boolean> {
    return this.restoreEntry(entryId, getRedoEntry);
  }

  updateSettings(changedSettings: Partial<Settings>): Promise<void> {
    return this.enqueueOperation(async () => {
      await this.repository.writeValues(changedSettings);
      this.publishSettings(changedSettings);
    });
  }

  /** Like `updateSettings`, but publishes before the write, for defaults that the next form reads. */
  rememberSettings(changedSettings: Partial<Settings>): Promise<void> {
    this.publishSettings(changedSettings);
    return this.enqueueOperation(() => this.repository.writeValues(changedSettings));
  }

  /** Resets the count of unexported changes, unless a commit followed `exportedInventory`. */
  recordFullExport(exportedInventory: Inventory): Promise<void> {
    return this.enqueueOperation(async () => {
      if (exportedInventory !== this.inventory) return;
      const history = markExported(this.state.getState().history, this.context.getCurrentTime());
      await this.repository.writeValues({ history });
      this.state.setState({ history });
    });
  }

  private publishSettings(changedSettings: Partial<Settings>): void {
    this.state.setState(({ settings }) => ({ settings: { ...settings, ...changedSettings } }));
  }

  private enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    // After a failed load every operation rejects: partial records must not be edited or exported.
    const result = this.queueTail.then(() => this.loadCompletion).then(operation);
    this.queueTail = waitUntilSettled(result);
    return result;
  }

  private restoreEntry(
    entryId: number,
    selectEntry: (history: History) => HistoryEntry | undefined,
  ): Promise<boolean> {
    return this.enqueueOperation(async () => {
      const { history } = this.state.getState();
      const entry = selectEntry(history);
      if (entry?.id !== entryId) return false;
      const patches = await this.repository.readPatches(entryId);
      const plan = await runTaskInSlices(planRestore(this.inventory, this.context, patches));
      await this.writePlan(plan, {
        entryId,
        createHistory: (patchSize) => toggleEntry(history, entry, patchSize),
      });
      return true;
    });
  }

  private async commitEdit(
    plan: ValidPlan,
    description: ChangeDescription,
    options?: TaskOptions,
  ): Promise<SavedResult> {
    if (countChanges(plan.changeSet) === 0) return { status: 'saved' };
    const { history } = this.state.getState();
    const id = getNextEntryId(history);
    const createdAt = this.context.getCurrentTime();
    const createHistory = (patchSize: number): History =>
      appendEntry(history, { id, description, createdAt, patchSize });
    await this.writePlan(plan, { entryId: id, createHistory }, options);
    return { status: 'saved', entry: getUndoEntry(this.state.getState().history) };
  }

  private async writePlan(
    plan: ValidPlan,
    historyUpdate: HistoryUpdate,
    options?: TaskOptions,
  ): Promise<void> {
    const publishDraft = await runTaskInSlices(preparePublication(plan.draft), options);
    const history = await this.repository.applyChangeSet(plan.changeSet, historyUpdate, options);
    this.state.setState({
      inventory: publishDraft(),
      history,
      panelChanges: plan.changeSet.panels,
    });
  }
}
