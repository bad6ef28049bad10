import { HIERARCHY_RECORD_TYPES } from '../../csv/columns';
import { appendToList } from '../../model/appendToList';
import type { Inventory } from '../../model/inventory';
import { DEFAULT_RACK_HEIGHT_RU, HEIGHT_RU_RANGE } from '../../model/limits';
import { listUnsortedChildren } from '../../model/lookups';
import { normalizeName } from '../../model/names';
import { HIERARCHY_TABLES, ROOT_ID } from '../../model/records';
import type { Task } from '../../model/task';
import { RejectedRowError } from '../scheduleErrors';
import { requireValidText } from './cellRules';
import type { DefaultNames } from './scheduleRequest';

/** A building, room, rack or panel that is stored or that the import adds. */
export interface LocationNode {
  readonly name: string;
  /** The ancestors from the building down, and then the node itself. */
  readonly path: readonly LocationNode[];
  /** Keyed by `normalizeName`. */
  readonly children: Map<string, LocationNode>;
  /** Absent if the import adds the record. */
  readonly storedId?: string;
}

/** Building, room, rack and panel. An undefined level matches any name. */
export type PathPattern = readonly (string | undefined)[];

export const ROOM_DEPTH = 1;
export const RACK_DEPTH = 2;
export const PANEL_DEPTH = 3;

export function findChild(
  parent: LocationNode | undefined,
  name: string,
): LocationNode | undefined {
  return parent?.children.get(normalizeName(name));
}

export function matchesPattern({ path }: LocationNode, pattern: PathPattern): boolean {
  return pattern.every(
    (name, depth) => !name || normalizeName(name) === normalizeName(path[depth]?.name ?? ''),
  );
}

/** Returns those of `nodes` that share the most ancestors with `anchor`. */
function filterNearest(nodes: LocationNode[], anchor: LocationNode | undefined): LocationNode[] {
  return (anchor?.path ?? []).reduce((nearestNodes, ancestor, depth) => {
    const nearerNodes = nearestNodes.filter(({ path }) => path[depth] === ancestor);
    return nearerNodes.length > 0 ? nearerNodes : nearestNodes;
  }, nodes);
}

/** The stored hierarchy, together with the records that a schedule adds to it. */
export class LocationTree {
  /** In the order of their creation, so each is after its parent. */
  readonly addedNodes: { readonly node: LocationNode; readonly line: number }[] = [];
  readonly storedPanels: LocationNode[] = [];
  /** Keyed by depth and normalized name. */
  private readonly nodesByName = new Map<string, LocationNode[]>();
  /** For each room, the number of the first default rack that may have a free RU. */
  private readonly defaultRackNumbers = new Map<LocationNode, number>();
  private readonly root: LocationNode = {
    name: '',
    path: [],
    children: new Map(),
    storedId: ROOT_ID,
  };

  constructor(
    readonly inventory: Inventory,
    private readonly defaultNames: DefaultNames,
  ) {}

  *loadStoredNodes(parent: LocationNode = this.root): Task {
    const table = HIERARCHY_TABLES[parent.path.length] ?? 'panels';
    for (const { id, name } of listUnsortedChildren(this.inventory, table, parent.storedId ?? '')) {
      const child = this.addChild(parent, name, id);
      if (table === 'panels') this.storedPanels.push(child);
      else yield* this.loadStoredNodes(child);
    }
    yield;
  }

  /** Returns the nodes that match the deepest named level of `pattern` that has any match. */
  listMatches(pattern: PathPattern): LocationNode[] {
    let matches = [this.root];
    for (const [depth, name] of pattern.entries()) {
      if (!name) continue;
      const nodes = pattern[depth - 1]
        ? matches.flatMap((parent) => findChild(parent, name) ?? [])
        : this.nodesByName
            .get(`${depth}${normalizeName(name)}`)
            ?.filter((node) => matchesPattern(node, pattern.slice(0, depth)));
      if (!nodes?.length) break;
      matches = nodes;
    }
    return matches;
  }

  /**
   * Returns the panel that `pattern` names, and adds what is missing. An undefined level is taken
   * from a record that matches the levels below it, or else from `anchor`, or else is a default.
   */
  ensurePanel(pattern: PathPattern, line: number, anchor?: LocationNode): LocationNode {
    const { building, room } = this.defaultNames;
    const defaultRoom = findChild(findChild(this.root, building), room);
    const isAnchorPanel = anchor?.path[PANEL_DEPTH] !== undefined;
    const matches = filterNearest(this.listMatches(pattern), isAnchorPanel ? anchor : defaultRoom);
    let node = matches[0] ?? this.root;
    if (matches.length > 1) throw new RejectedRowError({ code: 'ambiguousName', value: node.name });

    for (const level of HIERARCHY_RECORD_TYPES.slice(node.path.length)) {
      const depth = node.path.length;
      const isInAnchor = depth === 0 || anchor?.path[depth - 1] === node;
      const anchorNode = isInAnchor ? anchor?.path[depth] : undefined;
      if (level === 'panel' && !this.hasFreeRU(node, HEIGHT_RU_RANGE.max)) {
        throw new RejectedRowError({ code: 'rackFull', value: node.name });
      }
      const name: string =
        pattern[depth] ??
        (level === 'rack'
          ? this.findRackName(node, anchorNode)
          : (anchorNode?.name ?? this.defaultNames[level]));
      node = findChild(node, name) ?? this.addNode(node, name, line);
    }
    return node;
  }

  private addChild(parent: LocationNode, name: string, storedId?: string): LocationNode {
    const path = [...parent.path];
    const child = { name, path, children: new Map(), storedId };
    path.push(child);
    parent.children.set(normalizeName(name), child);
    appendToList(this.nodesByName, `${parent.path.length}${normalizeName(name)}`, child);
    return child;
  }

  private addNode(parent: LocationNode, name: string, line: number): LocationNode {
    const node = this.addChild(parent, requireValidText(name.replace(/\s+/g, ' '), 'name'));
    this.addedNodes.push({ node, line });
    return node;
  }

  private hasFreeRU(rack: LocationNode, newRackHeightRU: number): boolean {
    const { racks, panels } = this.inventory;
    let freeCount = racks.get(rack.storedId ?? '')?.heightRU ?? newRackHeightRU;
    rack.children.forEach(({ storedId }) => (freeCount -= panels.get(storedId ?? '')?.ruSize ?? 1));
    return freeCount > 0;
  }

  /** Returns the first with a free RU of `anchorRack`, the default rack and its numbered successors. */
  private findRackName(room: LocationNode, anchorRack: LocationNode | undefined): string {
    if (anchorRack && this.hasFreeRU(anchorRack, HEIGHT_RU_RANGE.max)) return anchorRack.name;
    for (let number = this.defaultRackNumbers.get(room) ?? 1; ; number++) {
      this.defaultRackNumbers.set(room, number);
      const name = number === 1 ? this.defaultNames.rack : `${this.defaultNames.rack} ${number}`;
      const rack = findChild(room, name);
      if (!rack || this.hasFreeRU(rack, DEFAULT_RACK_HEIGHT_RU)) return name;
    }
  }
}
