/** All texts are folded, in the format of `joinFields`. */
export interface SearchTarget {
  readonly ownText: string;
  /** The names of the enclosing building, room, rack and panel. */
  readonly pathText: string;
}

/**
 * Consecutive entries with their texts joined in `ownText`, so that one scan covers all of them.
 * A block is itself a target, and can be an entry of a larger block.
 */
export interface SearchBlock<Entry extends SearchTarget> extends SearchTarget {
  readonly entries: readonly Entry[];
  /** Entry N spans `ownText` from `offsets[N]` to `offsets[N + 1]`. */
  readonly offsets: readonly number[];
}

/** Without `sharedPathText`, the block's text includes the `pathText` of each entry. */
export function createBlock<Entry extends SearchTarget>(
  entries: readonly Entry[],
  sharedPathText: string = '',
): SearchBlock<Entry> {
  // The path is first, so that a scan for one of its words ends before the longer `ownText`.
  const texts = entries.map(({ ownText, pathText }) => (sharedPathText ? '' : pathText) + ownText);
  let offset = 0;
  const offsets = [0, ...texts.map(({ length }) => (offset += length))];
  return { ownText: texts.join(''), pathText: sharedPathText, entries, offsets };
}
