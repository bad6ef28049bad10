import type { ChangeSetBuilder } from '../../model/ChangeSetBuilder';
import { hasValidPortCount } from '../../model/fieldRules';
import { getNameKey } from '../../model/lookups';
import { normalizeName } from '../../model/names';
import { parseDecimal } from '../../model/numbers';
import { getPortId, type Panel, ROOT_ID } from '../../model/records';
import { type FAR_END_COLUMNS, PATH_COLUMNS } from '../columns';
import type { ImportRow } from '../importSource';
import type { RowReader } from './RowReader';

type PathColumns = typeof PATH_COLUMNS | typeof FAR_END_COLUMNS;
/** An index into `PathColumns`: building, room, rack or panel. */
export type PathLevel = 0 | 1 | 2 | 3;

export const PATH_LEVELS: readonly PathLevel[] = [0, 1, 2, 3];
const PANEL_LEVEL = 3;
const PORT_LEVEL = 4;

/** An empty `toBuilding`, `toRoom` or `toRack` means the row's own. */
function getPathName({ cells }: ImportRow, columns: PathColumns, level: PathLevel): string {
  return cells[columns[level]] || (level < PANEL_LEVEL && cells[PATH_COLUMNS[level]]) || '';
}

/** Returns the key of the path down to `lastLevel`, with any name at `wildcardLevel`. */
function getPathKey(
  row: ImportRow,
  columns: PathColumns,
  lastLevel: number,
  wildcardLevel?: number,
): string {
  return PATH_LEVELS.slice(0, lastLevel + 1)
    .map((level) =>
      level === wildcardLevel ? '' : normalizeName(getPathName(row, columns, level)),
    )
    .join('\0');
}

/** Finds the stored and imported records that path cells name, and reports unknown paths. */
export class PathResolver {
  private readonly addedIdsByNameKey = new Map<string, string>();
  /** By parent ID and then by cell text, so that a repeated name is normalized once. */
  private readonly idCache = new Map<string, Map<string, string>>();
  private readonly labelKeysByPanelId = new Map<string, string[]>();
  /** The paths of invalid rows. A row below one of them gets no path error of its own. */
  private readonly invalidPathKeys = new Set<string>();
  private placeholderCount = 0;

  constructor(
    private readonly builder: ChangeSetBuilder,
    private readonly reader: RowReader,
  ) {}

  /**
   * Returns an ID that no record has. An invalid row is written under it, where the rules still
   * check its other cells and it conflicts with nothing.
   */
  createPlaceholderId(): string {
    return getPortId(`placeholder${++this.placeholderCount}`, 1);
  }

  registerRecord(parentId: string, name: string, id: string): void {
    this.addedIdsByNameKey.set(getNameKey(parentId, name), id);
  }

  /** Marks the record of `row` at `level` as invalid; its name at `invalidLevel` may be wrong. */
  registerInvalidRow(row: ImportRow, level: number, invalidLevel?: number): void {
    this.invalidPathKeys.add(getPathKey(row, PATH_COLUMNS, level, invalidLevel));
  }

  findChildId(parentId: string, name: string): string | undefined {
    const cachedIds = this.idCache.get(parentId);
    let id = cachedIds?.get(name);
    if (id !== undefined) return id;
    const nameKey = getNameKey(parentId, name);
    id =
      this.addedIdsByNameKey.get(nameKey) ?? this.builder.inventory.childIdByNameKey.get(nameKey);
    if (id !== undefined) this.idCache.set(parentId, (cachedIds ?? new Map()).set(name, id));
    return id;
  }

  /** Returns the parent of the record that `columns` name at `ownLevel`, or reports its path. */
  resolveParentId(row: ImportRow, columns: PathColumns, ownLevel: number): string | undefined {
    let parentId = ROOT_ID;
    for (let level = 0 as PathLevel; level < ownLevel; level++) {
      const name = getPathName(row, columns, level);
      const id = name && this.findChildId(parentId, name);
      if (!id) {
        this.reportPathError(row, columns, level, ownLevel);
        return undefined;
      }
      parentId = id;
    }
    return parentId;
  }

  /** Returns a placeholder after an error. The rules check a number against the port count. */
  resolvePortId(row: ImportRow, columns: PathColumns): string {
    const panelId = this.resolveParentId(row, columns, PORT_LEVEL);
    const column = columns[PORT_LEVEL];
    const text = row.cells[column];
    if (!text) this.reader.reportError(row, column, { code: 'missingValue' });
    if (!text || panelId === undefined) return this.createPlaceholderId();

    const number = parseDecimal(text);
    if (Number.isSafeInteger(number) && number >= 1) return getPortId(panelId, number);
    const panel = this.builder.getRequired('panels', panelId);
    if (!hasValidPortCount(panel)) return this.createPlaceholderId();

    // Digits alone are always a port number, even where a port has them as its label.
    const labelKeys = number === 0 ? [] : this.listLabelKeys(panel);
    const labelKey = normalizeName(text);
    const index = labelKeys.indexOf(labelKey);
    if (index >= 0 && index === labelKeys.lastIndexOf(labelKey))
      return getPortId(panelId, index + 1);
    this.reader.reportError(row, column, { code: index < 0 ? 'unknownPort' : 'ambiguousPort' });
    return this.createPlaceholderId();
  }

  private listLabelKeys({ id, portCount }: Panel): string[] {
    const labelKeys =
      this.labelKeysByPanelId.get(id) ??
      Array.from({ length: portCount }, (_, index) =>
        normalizeName(this.builder.get('ports', getPortId(id, index + 1))?.label ?? ''),
      );
    this.labelKeysByPanelId.set(id, labelKeys);
    return labelKeys;
  }

  private reportPathError(
    row: ImportRow,
    columns: PathColumns,
    level: PathLevel,
    ownLevel: number,
  ): void {
    const name = getPathName(row, columns, level);
    // A far end that is inherited up to here fails where the row's own path did.
    const isInherited =
      columns !== PATH_COLUMNS &&
      level < PANEL_LEVEL &&
      !columns.slice(0, level + 1).some((column) => row.cells[column]);
    if (isInherited || (name && this.hasInvalidAncestor(row, columns, level, ownLevel))) return;
    this.reader.reportError(
      row,
      columns[level],
      { code: name ? 'unknownParent' : 'missingValue' },
      name || undefined,
    );
    if (ownLevel <= PANEL_LEVEL) this.registerInvalidRow(row, ownLevel, level);
  }

  private hasInvalidAncestor(
    row: ImportRow,
    columns: PathColumns,
    failedLevel: number,
    ownLevel: number,
  ): boolean {
    if (this.invalidPathKeys.size === 0) return false;
    const wildcardLevels = [undefined, ...PATH_LEVELS.slice(0, failedLevel + 1)];
    return PATH_LEVELS.slice(failedLevel, ownLevel).some((ancestorLevel) =>
      wildcardLevels.some((wildcardLevel) =>
        this.invalidPathKeys.has(getPathKey(row, columns, ancestorLevel, wildcardLevel)),
      ),
    );
  }
}
