import { normalizeName } from '../../model/names';
import { forEachInBatches, type Task } from '../../model/task';
import type { Circuit, NamedPort } from './circuit';

const SHORT_CODE_PATTERN = /^[a-z]?[\d.-]*$/i;

/**
 * Panels and switches share the names of a rack, so panel 1 and switch 1 would be one record. If a
 * switch has the code of a panel, this puts `switchWord` before the code of every switch.
 */
export function* qualifySwitchNames(
  circuits: readonly Circuit[],
  storedPanelKeys: ReadonlySet<string>,
  switchWord: string,
): Task {
  const panelKeys = new Set(storedPanelKeys);
  const codedPorts: NamedPort[] = [];
  yield* forEachInBatches(circuits, ({ first, second }) => {
    for (const { port, switchPort } of second ? [first, second] : [first]) {
      if (port.role === 'patchPanel') panelKeys.add(normalizeName(port.panel));
      if (typeof switchPort === 'object' && SHORT_CODE_PATTERN.test(switchPort.panel)) {
        codedPorts.push(switchPort);
      }
    }
  });
  if (!codedPorts.some(({ panel }) => panelKeys.has(normalizeName(panel)))) return;
  for (const port of codedPorts) port.panel = `${switchWord} ${port.panel}`;
}
