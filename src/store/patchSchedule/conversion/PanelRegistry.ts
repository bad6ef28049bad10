import { appendToList } from '../../model/appendToList';
import { normalizeName } from '../../model/names';
import type { Panel, PanelRole, RuPlacement } from '../../model/records';
import { forEachInBatches, type Task } from '../../model/task';
import { createPortNameParser, getShortPanelKey, type PortName } from '../cells/portNames';
import { RejectedRowError } from '../scheduleErrors';
import { requireValidText } from './cellRules';
import type { NamedPort } from './circuit';
import {
  type LocationNode,
  type LocationTree,
  matchesPattern,
  PANEL_DEPTH,
  type PathPattern,
} from './LocationTree';

/** A panel or piece of equipment that the schedule names. */
export interface SchedulePanel {
  readonly node: LocationNode;
  readonly stored?: Panel;
  readonly role: PanelRole;
  /** The first line that names it. */
  readonly line: number;
  readonly parsePortName: (text: string) => PortName;
  /** Keyed by `PortName.key`. */
  readonly ports: Map<string, SchedulePort>;
  /** As the file gives it, until `assignPlacements` has run. */
  placement?: RuPlacement;
  isPlacementGuessed?: boolean;
  isFibre?: boolean;
  /** Set by `numberPorts`. */
  portCount: number;
  /** All port labels in port order; set by `numberPorts` if any is new. */
  labels?: (string | undefined)[];
}

/** A port that the schedule names. `numberPorts` sets its `number` and may change its `panel`. */
export interface SchedulePort {
  readonly text: string;
  readonly name: PortName;
  panel: SchedulePanel;
  number?: number;
}

/** Gives every spelling of one panel or port the same object. */
export class PanelRegistry {
  readonly panels = new Map<LocationNode, SchedulePanel>();
  private readonly nodesByAnchor = new Map<LocationNode | undefined, Map<string, LocationNode>>();
  /** Stored patch panels by their port labels, and by `getShortPanelKey` after a NUL. */
  private readonly storedPanelsByAlias = new Map<string, LocationNode[]>();

  constructor(readonly tree: LocationTree) {}

  /** Lets `A12` find the stored panel `PP-A`, or the stored port that is labelled `A12`. */
  *loadAliases(): Task {
    const { panels, labelKeysByPanelId } = this.tree.inventory;
    yield* forEachInBatches(this.tree.storedPanels, (node) => {
      const { storedId = '', name } = node;
      if (panels.get(storedId)?.role !== 'patchPanel') return;
      const aliases = [`\0${getShortPanelKey(name)}`, ...(labelKeysByPanelId.get(storedId) ?? [])];
      for (const alias of aliases) appendToList(this.storedPanelsByAlias, alias, node);
    });
  }

  getPanel(node: LocationNode, role: PanelRole, line: number): SchedulePanel {
    let panel = this.panels.get(node);
    if (!panel) {
      const stored = this.tree.inventory.panels.get(node.storedId ?? '');
      const parsePortName = createPortNameParser(node.name);
      const portCount = stored?.portCount ?? 0;
      panel = {
        node,
        stored,
        role: stored?.role ?? role,
        line,
        parsePortName,
        ports: new Map(),
        portCount,
      };
      this.panels.set(node, panel);
    }
    return panel;
  }

  /** `anchor` is the row's other panel, or a room for new racks. */
  getPort(namedPort: NamedPort, line: number, anchor?: LocationNode): SchedulePort {
    const { building, room, rack, cellText } = namedPort;
    const pattern = [building, room, rack, namedPort.panel];
    const labelledNode = cellText && this.findByAlias(normalizeName(cellText), pattern);
    const node = labelledNode || this.getNode(pattern, !!cellText, line, anchor);
    const panel = this.getPanel(node, namedPort.role, line);
    const { placement } = namedPort;
    panel.placement ??= placement;
    // The rows of a 2 RU panel may differ by one RU; further apart, they are two panels.
    const distance = (placement?.ruPosition ?? NaN) - (panel.placement?.ruPosition ?? NaN);
    if (panel.role === 'patchPanel' && Math.abs(distance) > 1) {
      throw new RejectedRowError({
        code: 'positionMismatch',
        value: node.name,
        conflictingLine: panel.line,
      });
    }

    const text = labelledNode ? cellText : namedPort.portName;
    const name = panel.parsePortName(text);
    let port = panel.ports.get(name.key);
    if (!port) {
      port = { text: requireValidText(text, 'name'), name, panel };
      panel.ports.set(name.key, port);
    }
    return port;
  }

  private findByAlias(alias: string, pattern: PathPattern): LocationNode | undefined {
    const rackPattern = pattern.slice(0, PANEL_DEPTH);
    const nodes = this.storedPanelsByAlias
      .get(alias)
      ?.filter((node) => matchesPattern(node, rackPattern));
    if (nodes?.length !== 1) return undefined;
    return this.tree.listMatches(pattern)[0]?.path[PANEL_DEPTH]?.storedId ? undefined : nodes[0];
  }

  private getNode(
    pattern: PathPattern,
    allowsAlias: boolean,
    line: number,
    anchor: LocationNode | undefined,
  ): LocationNode {
    const nodesByPattern = this.nodesByAnchor.get(anchor) ?? new Map<string, LocationNode>();
    const patternKey = pattern.join('\0');
    let node = nodesByPattern.get(patternKey);
    if (!node) {
      const alias = `\0${getShortPanelKey(pattern[PANEL_DEPTH] ?? '')}`;
      node =
        (allowsAlias && this.findByAlias(alias, pattern)) ||
        this.tree.ensurePanel(pattern, line, anchor);
      this.nodesByAnchor.set(anchor, nodesByPattern.set(patternKey, node));
    }
    return node;
  }
}
