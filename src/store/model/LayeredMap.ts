import { forEachInBatches, runTask, type Task } from './task';

const COPY_BATCH_SIZE = 2048;

/**
 * A string-keyed map that can be a writable layer over a base map. A layer reads through to its
 * base and leaves it untouched, so an edit can be validated without copying a table.
 */
export class LayeredMap<Value> {
  /** In a layer, `null` marks a key that is deleted from the base. */
  private readonly entries = new Map<string, Value | null>();

  constructor(private readonly base?: LayeredMap<Value>) {}

  /** The number of keys written to this layer; for a map without a base, its size. */
  get ownKeyCount(): number {
    return this.entries.size;
  }

  get(key: string): Value | undefined {
    const value = this.entries.get(key);
    return value === undefined ? this.base?.get(key) : (value ?? undefined);
  }

  /** Returns the value only if this layer wrote it, in which case mutating it is safe. */
  getOwn(key: string): Value | undefined {
    return this.entries.get(key) ?? undefined;
  }

  /** Sets `key`, or deletes it when `value` is undefined. */
  set(key: string, value: Value | undefined): void {
    if (value !== undefined) this.entries.set(key, value);
    else if (this.base?.get(key) === undefined) this.entries.delete(key);
    else this.entries.set(key, null);
  }

  listOwnKeys(): string[] {
    return Array.from(this.entries.keys());
  }

  listValues(): Value[] {
    return Array.from(this.getFlatEntries().values());
  }

  /** Writes this layer into its base and returns the base. */
  mergeIntoBase(): LayeredMap<Value> {
    const base = this.base ?? this;
    this.entries.forEach((value, key) => base.set(key, value ?? undefined));
    return base;
  }

  /** Returns a new map without a base that has the same contents. */
  *copyFlattened(): Task<LayeredMap<Value>> {
    const copy = this.base ? yield* this.base.copyFlattened() : new LayeredMap<Value>();
    yield* forEachInBatches(
      this.entries,
      ([key, value]) => copy.set(key, value ?? undefined),
      COPY_BATCH_SIZE,
    );
    return copy;
  }

  private getFlatEntries(): Map<string, Value> {
    const flatMap = this.base ? runTask(this.copyFlattened()) : this;
    return flatMap.entries as Map<string, Value>;
  }
}

/** Adds `amount` to the count under `key`. A count of zero is not stored. */
export function addToCount(counts: LayeredMap<number>, key: string, amount: number): void {
  counts.set(key, (counts.get(key) ?? 0) + amount || undefined);
}

/** An index from a key to a set of record IDs. */
export type GroupIndex = LayeredMap<Set<string>>;

export function addToGroup(index: GroupIndex, key: string, id: string): void {
  const group = index.getOwn(key);
  if (group) group.add(id);
  else index.set(key, new Set(index.get(key)).add(id));
}

export function removeFromGroup(index: GroupIndex, key: string, id: string): void {
  const group = index.getOwn(key) ?? new Set(index.get(key));
  group.delete(id);
  index.set(key, group.size > 0 ? group : undefined);
}
