import { appendToList } from '../../model/appendToList';
import type { Inventory } from '../../model/inventory';
import { MAX_PANEL_PORT_COUNT } from '../../model/limits';
import { listPortCables, listPorts, listTerminations } from '../../model/lookups';
import { compareCodeUnits, getNaturalSortKey } from '../../model/names';
import { getPortId } from '../../model/records';
import { isSwitchName } from '../cells/portNames';
import { RejectedRowError } from '../scheduleErrors';
import { findChild, RACK_DEPTH } from './LocationTree';
import type { PanelRegistry, SchedulePanel, SchedulePort } from './PanelRegistry';

const PANEL_PORT_COUNTS = [24, 48, 72, 96];
const SWITCH_PORT_COUNTS = [24, 48, 52, 96];
/** For a switch's uplinks, a server's interfaces and a panel's modules. */
const MODULE_PORT_COUNTS = { equipment: [1, 2, 4, 8, 16, 24, 48], patchPanel: [6, 12, 24, 48] };
const MAX_STACK_MEMBER_COUNT = 9;
/** Among plain numbers, `6-3`, `7.5` and `7a` are no further ports. */
const MISTYPED_NUMBER = /^\d+(?:[-.]\d+|[a-z])$/i;

/** Port `n` of a series is port `offset + n` of `panel`. */
interface SeriesOrigin {
  readonly panel: SchedulePanel;
  readonly offset: number;
}

function roundUpCount(count: number, usualCounts: readonly number[]): number {
  return usualCounts.find((usualCount) => usualCount >= count) ?? MAX_PANEL_PORT_COUNT;
}

function sortNaturally<Item>(items: readonly Item[], getText: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, key: getNaturalSortKey(getText(item)) }))
    .sort((left, right) => compareCodeUnits(left.key, right.key))
    .map(({ item }) => item);
}

/** `gi1/0` and `gi2/0` are series of one family. */
function getFamilyKey(seriesKey: string): string {
  return seriesKey.replace(/\d+/, '');
}

/**
 * Gives each port name of one panel its own port. A stored label or number is reused, each series
 * gets its own block of ports, and blocks past 144 ports continue on `<name> (2)`.
 */
class PortNumberer {
  private readonly inventory: Inventory;
  /** The panel and its continuations, each with its labels. */
  private readonly labelsByPanel = new Map<SchedulePanel, (string | undefined)[]>();
  private readonly origins = new Map<string, SeriesOrigin>();
  private readonly plainNumbers = new Set<number>();
  /** The panel that takes the next block, and the last port of its last block. */
  private lastPanel: SchedulePanel;
  private lastNumber = 0;

  constructor(
    private readonly registry: PanelRegistry,
    private readonly panel: SchedulePanel,
  ) {
    this.inventory = registry.tree.inventory;
    this.lastPanel = panel;
  }

  numberPorts(): void {
    const { panel } = this;
    this.matchStoredLabels(panel);
    const rack = panel.node.path[RACK_DEPTH];
    const ports = Array.from(panel.ports.values());
    const hasSeries = ports.some(({ name }) => name.seriesKey !== '');
    while (
      hasSeries &&
      this.isContinued() &&
      findChild(rack, this.getContinuationName())?.storedId
    ) {
      this.matchStoredLabels(this.continueOnNextPanel());
    }

    const portsBySeries = new Map<string, SchedulePort[]>();
    const otherPorts: SchedulePort[] = [];
    const hasPlainNumbers = ports.some(({ text }) => /^\d+$/.test(text));
    for (const port of ports) {
      const { seriesKey, number = Infinity } = port.name;
      if (port.number !== undefined) continue;
      if (seriesKey !== '' && hasPlainNumbers && MISTYPED_NUMBER.test(port.text)) continue;
      if (seriesKey === '' || number <= MAX_PANEL_PORT_COUNT)
        appendToList(portsBySeries, seriesKey, port);
      else otherPorts.push(port);
    }
    this.numberPlainPorts(portsBySeries.get('') ?? []);
    portsBySeries.delete('');
    const unassignedPorts = this.numberSeries(portsBySeries).concat(otherPorts);
    for (const port of sortNaturally(unassignedPorts, ({ text }) => text)) {
      const { panel: blockPanel, offset } = this.allocateBlock(1);
      if (this.isUnused(blockPanel, offset + 1)) this.assignPort(port, blockPanel, offset + 1);
    }
    for (const other of this.labelsByPanel.keys()) {
      if (!other.stored && other.role === 'patchPanel') {
        other.portCount = roundUpCount(other.portCount, PANEL_PORT_COUNTS);
      }
    }
  }

  /** A name such as `SW (2)` is a continuation only if the schedule does not name it itself. */
  private isContinued(): boolean {
    const node = findChild(this.panel.node.path[RACK_DEPTH], this.getContinuationName());
    return !node || !this.registry.panels.get(node)?.ports.size;
  }

  private getContinuationName(): string {
    return `${this.panel.node.name} (${this.labelsByPanel.size + 1})`;
  }

  private continueOnNextPanel(): SchedulePanel {
    const { node, role, line } = this.panel;
    const pattern = [...node.path.slice(0, -1).map(({ name }) => name), this.getContinuationName()];
    if (!this.isContinued())
      throw new RejectedRowError({ code: 'ambiguousName', value: pattern.at(-1) });
    this.lastPanel = this.registry.getPanel(
      this.registry.tree.ensurePanel(pattern, line),
      role,
      line,
    );
    this.lastPanel.isFibre = this.panel.isFibre;
    this.lastNumber = 0;
    this.labelsByPanel.set(this.lastPanel, []);
    return this.lastPanel;
  }

  private matchStoredLabels(panel: SchedulePanel): void {
    const labels = listPorts(this.inventory, panel.stored?.id ?? '').map(({ label }) => label);
    this.labelsByPanel.set(panel, labels);
    labels.forEach((label, index) => {
      if (!label) return;
      const { key, seriesKey, number } = this.panel.parsePortName(label);
      // A plain number within the panel is a port number, unless the labels count from zero.
      const isPortNumber = !!number && number <= labels.length && labels[0] !== '0';
      if (seriesKey === '' && isPortNumber) return;
      const port = this.panel.ports.get(key);
      if (port && port.number === undefined) Object.assign(port, { panel, number: index + 1 });
      if (number === undefined || seriesKey === '' || number > index + 1) return;
      if (!this.origins.has(seriesKey))
        this.origins.set(seriesKey, { panel, offset: index + 1 - number });
      this.lastNumber = index + 1;
    });
  }

  /** A number past a panel's end is kept, so that `planImport` reports it. */
  private numberPlainPorts(ports: readonly SchedulePort[]): void {
    const { panel } = this;
    if (ports.length === 0) return;
    const isZeroBased = panel.stored
      ? this.labelsByPanel.get(panel)?.[0] === '0'
      : panel.role === 'equipment' && ports.some(({ name }) => name.number === 0);
    let maxNumber = 1;
    for (const port of ports) {
      port.number = (port.name.number ?? 0) + (isZeroBased ? 1 : 0);
      if (port.number > MAX_PANEL_PORT_COUNT) continue;
      if (isZeroBased) this.assignPort(port, panel, port.number);
      this.plainNumbers.add(port.number);
      maxNumber = Math.max(maxNumber, port.number);
    }
    if (panel.portCount === 0 || !panel.stored) {
      const usualCounts = panel.role === 'equipment' ? SWITCH_PORT_COUNTS : PANEL_PORT_COUNTS;
      panel.portCount = roundUpCount(maxNumber, usualCounts);
    }
    if (this.lastPanel === panel) this.lastNumber = panel.portCount;
  }

  /** Returns the ports whose position in their series is taken. */
  private numberSeries(portsBySeries: ReadonlyMap<string, SchedulePort[]>): SchedulePort[] {
    const seriesByFamily = new Map<string, [string, SchedulePort[]][]>();
    for (const entry of sortNaturally([...portsBySeries], ([seriesKey]) => seriesKey)) {
      appendToList(seriesByFamily, getFamilyKey(entry[0]), entry);
    }
    const families = Array.from(seriesByFamily.values(), (series) => ({
      series,
      numbers: series.flatMap(([, ports]) => ports.map(({ name }) => name.number ?? 0)),
    }));
    if (this.panel.role === 'equipment') {
      families.sort((left, right) => right.numbers.length - left.numbers.length);
    }
    return families.flatMap(({ series, numbers }, familyIndex) => {
      const shift = numbers.includes(0) ? 1 : 0;
      const maxNumber = numbers.reduce((max, number) => Math.max(max, number)) + shift;
      return series.flatMap(([seriesKey, ports]) => {
        const isAccessSeries =
          this.panel.role === 'equipment' &&
          familyIndex === 0 &&
          series.length <= MAX_STACK_MEMBER_COUNT &&
          (/\d/.test(seriesKey) || isSwitchName(this.panel.node.name));
        const usualCounts = isAccessSeries
          ? SWITCH_PORT_COUNTS
          : MODULE_PORT_COUNTS[this.panel.role];
        const knownOrigin = this.findOrigin(seriesKey, portsBySeries.size);
        const { panel, offset } =
          knownOrigin ?? this.allocateBlock(roundUpCount(maxNumber, usualCounts));
        const seriesOffset = offset + (this.origins.has(seriesKey) ? 0 : shift);
        this.origins.set(seriesKey, { panel, offset: seriesOffset });
        return ports.filter((port) => {
          const number = seriesOffset + (port.name.number ?? 0);
          const isFree = knownOrigin
            ? this.isAvailable(panel, number)
            : this.isUnused(panel, number);
          if (isFree) this.assignPort(port, panel, number);
          return !isFree;
        });
      });
    });
  }

  /** On a stored panel without such labels, the first series names the ports from the first on. */
  private findOrigin(seriesKey: string, seriesCount: number): SeriesOrigin | undefined {
    const { panel } = this;
    const origin = this.origins.get(seriesKey);
    if (origin || !panel.stored?.portCount || this.plainNumbers.size > 0) return origin;
    const isFirstSeries = Array.from(this.origins.values()).every(({ offset }) => offset > 1);
    const isCertain = panel.role === 'equipment' || seriesCount === 1;
    return isFirstSeries && isCertain ? { panel, offset: 0 } : undefined;
  }

  private allocateBlock(size: number): SeriesOrigin {
    // The stored ports of equipment belong to other series; a stored patch panel cannot grow.
    if (this.lastPanel.role === 'equipment') this.lastNumber = this.lastPanel.portCount;
    const isFixedSize = this.getCapacity(this.lastPanel) < MAX_PANEL_PORT_COUNT;
    if (!isFixedSize && this.lastNumber + size > MAX_PANEL_PORT_COUNT) this.continueOnNextPanel();
    const origin = { panel: this.lastPanel, offset: this.lastNumber };
    this.lastNumber += size;
    if (!isFixedSize) origin.panel.portCount = Math.max(origin.panel.portCount, this.lastNumber);
    return origin;
  }

  private getCapacity({ stored }: SchedulePanel): number {
    return stored?.role === 'patchPanel' ? stored.portCount : MAX_PANEL_PORT_COUNT;
  }

  /** Whether no other port name holds `number`. A label without a number, like `Uplink`, is none. */
  private isAvailable(panel: SchedulePanel, number: number): boolean {
    if (number < 1 || number > this.getCapacity(panel)) return false;
    if (panel === this.panel && this.plainNumbers.has(number)) return false;
    const label = this.labelsByPanel.get(panel)?.[number - 1];
    return (
      !label || (!/\d$/.test(label) && !this.panel.ports.has(this.panel.parsePortName(label).key))
    );
  }

  /** A guessed position must not join the schedule's cable to a stored one. */
  private isUnused(panel: SchedulePanel, number: number): boolean {
    if (!this.isAvailable(panel, number) || this.labelsByPanel.get(panel)?.[number - 1])
      return false;
    const portId = panel.stored && getPortId(panel.stored.id, number);
    const { inventory } = this;
    return (
      !portId ||
      listTerminations(inventory, portId).length + listPortCables(inventory, portId).length === 0
    );
  }

  private assignPort(port: SchedulePort, panel: SchedulePanel, number: number): void {
    port.panel = panel;
    port.number = number;
    panel.portCount = Math.max(panel.portCount, number);
    const labels = this.labelsByPanel.get(panel) ?? [];
    if (labels[number - 1]) return;
    labels[number - 1] = port.text;
    panel.labels = labels;
  }
}

/** Sets the `number` of each port of `panel` that can be assigned one, and its `portCount` and `labels`. */
export function numberPorts(registry: PanelRegistry, panel: SchedulePanel): void {
  new PortNumberer(registry, panel).numberPorts();
}
