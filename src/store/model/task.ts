/**
 * A long computation, written once and run either synchronously or in time slices. Each `yield`
 * is a point where the runner may return to the event loop; a yielded number is progress from 0
 * to 1.
 */
export type Task<Result = void> = Generator<number | undefined, Result, undefined>;

export interface TaskOptions {
  readonly signal?: AbortSignal;
  readonly onProgress?: (fraction: number) => void;
  readonly timeSliceMs?: number;
  /** Awaited between slices, so that a background task can pause for more urgent work. */
  readonly waitUntilRunnable?: () => Promise<void>;
}

export class TaskCancelledError extends Error {
  constructor() {
    super('The task was cancelled through options.signal');
    this.name = 'TaskCancelledError';
  }
}

const BATCH_SIZE = 128;
const TIME_SLICE_MS = 24;
/** Half a frame, so that rendering and scrolling stay smooth during work that nobody waits for. */
export const BACKGROUND_TIME_SLICE_MS = 8;

export function* forEachInBatches<Item>(
  items: Iterable<Item>,
  processItem: (item: Item) => void,
  batchSize: number = BATCH_SIZE,
): Task {
  let itemCount = 0;
  for (const item of items) {
    processItem(item);
    if (++itemCount % batchSize === 0) yield;
  }
}

export function* flatMapInBatches<Item, Result>(
  items: Iterable<Item>,
  mapItem: (item: Item) => readonly Result[],
): Task<Result[]> {
  const results: Result[] = [];
  yield* forEachInBatches(items, (item) => {
    for (const result of mapItem(item)) results.push(result);
  });
  return results;
}

/** Resolves in a later macrotask, so that input and rendering come first. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

export function throwIfCancelled({ signal }: TaskOptions): void {
  if (signal?.aborted) throw new TaskCancelledError();
}

export function runTask<Result>(task: Task<Result>): Result {
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
  }
}

/** Runs `task` in time slices. Rejects with `TaskCancelledError` once `options.signal` aborts. */
export async function runTaskInSlices<Result>(
  task: Task<Result>,
  options: TaskOptions = {},
): Promise<Result> {
  let progress: number | undefined;
  for (;;) {
    throwIfCancelled(options);
    const deadline = Date.now() + (options.timeSliceMs ?? TIME_SLICE_MS);
    do {
      const step = task.next();
      if (step.done) return step.value;
      progress = step.value ?? progress;
    } while (Date.now() < deadline);
    if (progress !== undefined) options.onProgress?.(progress);
    await yieldToEventLoop();
    await options.waitUntilRunnable?.();
  }
}
