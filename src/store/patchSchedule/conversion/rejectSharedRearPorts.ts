import { foldAccents, normalizeName } from '../../model/names';
import { forEachInBatches, type Task } from '../../model/task';
import { isFibreText } from '../cells/portKinds';
import { createPortNameParser, type PortName } from '../cells/portNames';
import type { RejectionsByLine } from '../scheduleErrors';
import { MULTI_POSITION_PATTERN } from '../vocabulary/cellWords';
import { appendToList } from './appendToList';
import type { Circuit, NamedPort } from './parseCircuits';

/** An MPO-8 connector serves four duplex front ports. */
const USUAL_MIN_POSITION_COUNT = 4;

interface PortUse {
  readonly port: NamedPort;
  readonly circuit: Circuit;
}

function getMaxNumber(names: readonly PortName[]): number {
  return names.reduce((max, { number = 0 }) => Math.max(max, number), 0);
}

function joinCableTypes(uses: readonly PortUse[]): string {
  return foldAccents(Array.from(new Set(uses.map((use) => use.circuit.values.cableType))).join());
}

/** Whether the file gives a sign that the rear ports of one panel each serve several front ports. */
function hasSharedRearPorts(frontUses: readonly PortUse[], rearUses: readonly PortUse[]): boolean {
  const panelName = frontUses[0]?.port.panel;
  if (!panelName || rearUses.length === 0) return false;
  const parsePortName = createPortNameParser(panelName);
  const frontNames = frontUses.map(({ port }) => parsePortName(port.portName));
  const rearNames = rearUses.map(({ port }) => parsePortName(port.portName));
  // The rear ports have names of their own, as `MPO1` has behind `1` to `6`.
  const frontSeriesKeys = new Set(frontNames.map(({ seriesKey }) => seriesKey));
  if (!rearNames.some(({ seriesKey }) => frontSeriesKeys.has(seriesKey))) return true;

  const maxFrontNumber = getMaxNumber(frontNames);
  const maxRearNumber = getMaxNumber(rearNames);
  const rearText = `${foldAccents(panelName)} ${joinCableTypes(rearUses)}`;
  const isBreakout =
    MULTI_POSITION_PATTERN.test(rearText) &&
    !MULTI_POSITION_PATTERN.test(joinCableTypes(frontUses));
  if (isBreakout) return maxFrontNumber > 1;
  // A four-pair cable serves one port.
  if (/cat\W?[5-8]/.test(rearText)) return false;
  return isFibreText(rearText)
    ? maxFrontNumber > maxRearNumber * 2
    : maxFrontNumber >= maxRearNumber * USUAL_MIN_POSITION_COUNT;
}

/**
 * A cable list does not state which front ports a rear port serves. Rear port n is behind front
 * port n only if it has one position, so this rejects the rear cables of every other panel.
 */
export function* rejectSharedRearPorts(
  circuits: readonly Circuit[],
  rejections: RejectionsByLine,
): Task {
  const usesByPanel = new Map<string, PortUse[]>();
  yield* forEachInBatches(circuits, (circuit) => {
    for (const port of [circuit.first.port, circuit.second?.port]) {
      if (!port?.kind) continue;
      const panelKey = normalizeName([port.building, port.room, port.rack, port.panel].join('\0'));
      appendToList(usesByPanel, panelKey, { port, circuit });
    }
  });
  yield* forEachInBatches(usesByPanel.values(), (uses) => {
    const frontUses = uses.filter(({ port }) => port.kind === 'front');
    const rearUses = uses.filter(({ port }) => port.kind === 'rear');
    if (!hasSharedRearPorts(frontUses, rearUses)) return;
    for (const { port, circuit } of rearUses) {
      const { line } = circuit.row;
      const value = `${port.panel} ${port.portName}`;
      rejections.set(line, { line, code: 'sharedRearPort', value });
    }
  });
}
