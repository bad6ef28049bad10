/** What a user did. Components translate it as `changes.<action>`. */
export type ChangeAction =
  | `${'add' | 'edit' | 'delete'}${'Building' | 'Room' | 'Rack' | 'Panel'}`
  | `${'move' | 'duplicate'}${'Rack' | 'Panel'}`
  | `${'add' | 'edit' | 'delete'}${'Termination' | 'PatchCable'}`
  | 'editPortLabel'
  | 'movePatchCable'
  | `fill${'Outlets' | 'CableIds' | 'PortLabels' | 'Trunk' | 'PatchCables'}`
  | 'clearPorts'
  | `plan${'PatchCable' | 'Move' | 'Swap' | 'Removal'}`
  | `${'complete' | 'cancel'}WorkItem`
  | `import${'Merge' | 'Replace'}`;

export interface ChangeDescription {
  readonly action: ChangeAction;
  /** The name of the record, port range or file at the time of the change. */
  readonly subject: string;
  /** The path to the subject, where it has one. */
  readonly location?: string;
}

export interface HistoryEntry {
  readonly id: number;
  readonly description: ChangeDescription;
  readonly createdAt: number;
  /** An undone entry can be redone until the next edit. */
  readonly isUndone: boolean;
  /** Whether the entry was applied, undone or redone an odd number of times since the export. */
  readonly differsFromExport: boolean;
  /** The length of the entry's stored patches, in UTF-16 code units. */
  readonly patchSize: number;
}

export interface History {
  /** Oldest first. Undone entries are always last. */
  readonly entries: readonly HistoryEntry[];
  readonly unexportedChangeCount: number;
  /** When the last full export was created. */
  readonly lastExportAt?: number;
}

export const EMPTY_HISTORY: History = { entries: [], unexportedChangeCount: 0 };

const MAX_HISTORY_ENTRY_COUNT = 100;
export const MAX_HISTORY_PATCH_SIZE = 8 * 1024 * 1024;

const BULK_ACTIONS: ReadonlySet<ChangeAction> = new Set<ChangeAction>([
  'importMerge',
  'importReplace',
  'deleteBuilding',
  'deleteRoom',
  'deleteRack',
  'deletePanel',
]);

/**
 * The size limit exempts the latest import or cascading delete and every entry after it. It also
 * exempts the latest entry that exceeds it alone, so a small delete keeps a large import undoable.
 */
function pruneEntries(allEntries: readonly HistoryEntry[]): HistoryEntry[] {
  const newestFirst = allEntries.slice(-MAX_HISTORY_ENTRY_COUNT).reverse();
  const bulkIndex = newestFirst.findIndex(({ description }) =>
    BULK_ACTIONS.has(description.action),
  );
  const oversizedIndex = newestFirst.findIndex(
    ({ patchSize }) => patchSize > MAX_HISTORY_PATCH_SIZE,
  );
  let totalSize = 0;
  return newestFirst
    .filter(({ patchSize }, index) => {
      if (index > Math.max(bulkIndex, oversizedIndex)) totalSize += patchSize;
      return totalSize <= MAX_HISTORY_PATCH_SIZE;
    })
    .reverse();
}

export function getNextEntryId({ entries }: History): number {
  return (entries.at(-1)?.id ?? 0) + 1;
}

export function getUndoEntry({ entries }: History): HistoryEntry | undefined {
  return entries.filter(({ isUndone }) => !isUndone).at(-1);
}

export function getRedoEntry({ entries }: History): HistoryEntry | undefined {
  return entries.find(({ isUndone }) => isUndone);
}

/** Adds an edit, which discards the entries that could be redone. */
export function appendEntry(
  history: History,
  entry: Omit<HistoryEntry, 'isUndone' | 'differsFromExport'>,
): History {
  const appliedEntries = history.entries.filter(({ isUndone }) => !isUndone);
  const newEntry = { ...entry, isUndone: false, differsFromExport: true };
  return {
    ...history,
    entries: pruneEntries([...appliedEntries, newEntry]),
    unexportedChangeCount: history.unexportedChangeCount + 1,
  };
}

/** Records that `entry` was undone or redone, and that its patches now have `patchSize`. */
export function toggleEntry(history: History, entry: HistoryEntry, patchSize: number): History {
  const differsFromExport = !entry.differsFromExport;
  const toggledEntry = { ...entry, isUndone: !entry.isUndone, differsFromExport, patchSize };
  return {
    ...history,
    entries: history.entries.map((other) => (other.id === entry.id ? toggledEntry : other)),
    unexportedChangeCount: history.unexportedChangeCount + (differsFromExport ? 1 : -1),
  };
}

export function markExported(history: History, exportedAt: number): History {
  return {
    entries: history.entries.map((entry) => ({ ...entry, differsFromExport: false })),
    unexportedChangeCount: 0,
    lastExportAt: exportedAt,
  };
}
