import { forEachInBatches, type Task } from './task';

/** Runs `task` as the part of a longer task that spans the progress from `start` to `end`. */
export function* scaleProgress<Result>(
  task: Task<Result>,
  start: number,
  end: number,
): Task<Result> {
  yield start;
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
    yield step.value === undefined ? undefined : start + (end - start) * step.value;
  }
}

const BATCH_SIZE = 64;

/** Like `forEachInBatches`, and yields the fraction of `items` that is done. */
export function* forEachWithProgress<Item>(
  items: readonly Item[],
  processItem: (item: Item) => void,
  batchSize: number = BATCH_SIZE,
): Task {
  const batches = forEachInBatches(items, processItem, batchSize);
  for (let doneCount = batchSize; !batches.next().done; doneCount += batchSize) {
    yield doneCount / items.length;
  }
}
