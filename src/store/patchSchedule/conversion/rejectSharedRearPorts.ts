import { foldAccents, normalizeName } from '../../model/names';
import { forEachInBatches, type Task } from '../../model/task';
import { isFibreText } from '../cells/portKinds';
import { createPortNameParser, type PortName } from '../cells/portNames';
import type { RejectionsByLine } from '../scheduleErrors';
import { MULTI_POSITION_PATTERN } from '../vocabulary/cellWords';
import type { Circuit, NamedPort } from './circuit';

/** An MPO-8 connector serves four duplex front ports. */
const USUAL_MIN_POSITION_COUNT = 4;
/** Twelve MPO-12 connectors serve the largest panel. */
const USUAL_MAX_SHARED_PORT_COUNT = 12;
/** A four-pair cable serves one port. */
const FOUR_PAIR_PATTERN = /cat\W?[5-8]/;

interface PortUse {
  readonly port: NamedPort;
  readonly name: PortName;
  readonly farPort?: NamedPort;
  readonly circuit: Circuit;
}

interface PanelUses {
  readonly panelName: string;
  readonly parsePortName: (text: string) => PortName;
  readonly frontUses: PortUse[];
  readonly rearUses: PortUse[];
}

function getPanelKey({ building, room, rack, panel }: NamedPort): string {
  return normalizeName([building, room, rack, panel].join('\0'));
}

function getMaxNumber(uses: readonly PortUse[]): number {
  return uses.reduce((max, { name }) => Math.max(max, name.number ?? 0), 0);
}

function joinCableTypes(uses: readonly PortUse[]): string {
  return foldAccents(Array.from(new Set(uses.map((use) => use.circuit.values.cableType))).join());
}

function hasMultiPositionConnector(uses: readonly PortUse[]): boolean {
  return (
    MULTI_POSITION_PATTERN.test(joinCableTypes(uses)) ||
    uses.some(({ name }) => MULTI_POSITION_PATTERN.test(name.seriesKey))
  );
}

/** Whether a panel's own cables indicate that its rear ports each serve several front ports. */
function hasSharedRearPorts({ panelName, frontUses, rearUses }: PanelUses): boolean {
  if (rearUses.length === 0) return false;
  // The rear ports have names of their own, as `MPO1` has behind `1` to `6`.
  const frontSeriesKeys = new Set(frontUses.map(({ name }) => name.seriesKey));
  const hasCommonSeries = rearUses.some(({ name }) => frontSeriesKeys.has(name.seriesKey));
  if (frontUses.length > 0 && !hasCommonSeries) return true;

  const maxFrontNumber = getMaxNumber(frontUses);
  const maxRearNumber = getMaxNumber(rearUses);
  const panelText = foldAccents(panelName);
  const isBreakout =
    (MULTI_POSITION_PATTERN.test(panelText) || hasMultiPositionConnector(rearUses)) &&
    !hasMultiPositionConnector(frontUses);
  if (isBreakout) return Math.max(maxFrontNumber, maxRearNumber) > 1;
  const rearText = `${panelText} ${joinCableTypes(rearUses)}`;
  if (frontUses.length === 0 || FOUR_PAIR_PATTERN.test(rearText)) return false;
  return isFibreText(rearText)
    ? maxFrontNumber > maxRearNumber * 2
    : maxFrontNumber >= maxRearNumber * USUAL_MIN_POSITION_COUNT;
}

function canHaveSharedRearPorts({ rearUses }: PanelUses): boolean {
  return (
    getMaxNumber(rearUses) <= USUAL_MAX_SHARED_PORT_COUNT &&
    !FOUR_PAIR_PATTERN.test(joinCableTypes(rearUses))
  );
}

/** A port that is not stated to be a rear port counts as a front port. */
function* groupUsesByPanel(circuits: readonly Circuit[]): Task<Map<string, PanelUses>> {
  const panelsByKey = new Map<string, PanelUses>();
  const addUse = (circuit: Circuit, port: NamedPort, farPort?: NamedPort): void => {
    const key = getPanelKey(port);
    const panel: PanelUses = panelsByKey.get(key) ?? {
      panelName: port.panel,
      parsePortName: createPortNameParser(port.panel),
      frontUses: [],
      rearUses: [],
    };
    panelsByKey.set(key, panel);
    const uses = port.kind === 'rear' ? panel.rearUses : panel.frontUses;
    uses.push({ port, name: panel.parsePortName(port.portName), farPort, circuit });
  };
  yield* forEachInBatches(circuits, (circuit) => {
    const { first, second } = circuit;
    addUse(circuit, first.port, second?.port);
    if (second?.port.role === 'patchPanel') addUse(circuit, second.port, first.port);
  });
  return panelsByKey;
}

/**
 * A cable list does not state which front ports a rear port serves. Rear port n is behind front
 * port n only if it has one position, so this rejects the rear cables of every other panel.
 */
export function* rejectSharedRearPorts(
  circuits: readonly Circuit[],
  rejections: RejectionsByLine,
): Task {
  if (!circuits.some(({ first, second }) => first.port.kind ?? second?.port.kind)) return;
  const sharedPanels = new Set<PanelUses>();
  const candidatesByKey = new Map<string, PanelUses>();
  yield* forEachInBatches(yield* groupUsesByPanel(circuits), ([key, panel]) => {
    if (hasSharedRearPorts(panel)) sharedPanels.add(panel);
    else if (canHaveSharedRearPorts(panel)) candidatesByKey.set(key, panel);
  });
  yield* forEachInBatches(sharedPanels, ({ rearUses }) => {
    for (const { port, farPort, circuit } of rearUses) {
      const { line } = circuit.row;
      const value = `${port.panel} ${port.portName}`;
      rejections.set(line, { line, code: 'sharedRearPort', value });
      // Both ends of a trunk have the same position count. The iteration includes added panels.
      const farPanel = farPort?.kind === 'rear' && candidatesByKey.get(getPanelKey(farPort));
      if (farPanel) sharedPanels.add(farPanel);
    }
  });
}
