import { validateInteger } from '../../model/fieldRules';
import { getRecord, type Inventory } from '../../model/inventory';
import { getPortId } from '../../model/records';
import { offsetIdentifier } from '../../model/sequence';
import { RejectedCommandError, type ValidationError } from '../../model/validationErrors';
import type { CountedRange, PairedRange, PortRange } from './fillInput';

export interface PortPair {
  readonly portId: string;
  readonly farPortId: string;
}

/** `field` is a field of the `FillInput`. */
function rejectInput(range: PortRange, field: string, error: ValidationError): never {
  throw new RejectedCommandError({ table: 'panels', recordId: range.panelId, field, error });
}

export function requireInteger<Field extends string>(
  input: PortRange & Record<Field, number>,
  field: Field,
  min: number,
  max: number,
): void {
  const error = validateInteger(input[field], { min, max });
  if (error) rejectInput(input, field, error);
}

/** Like every function here, rejects the command if its input is invalid. */
export function listRangePortIds(inventory: Inventory, range: PortRange): string[] {
  const { panelId, firstPort, lastPort } = range;
  const panel = inventory.panels.get(panelId);
  if (!panel) rejectInput(range, 'panelId', { code: 'recordMissing' });
  requireInteger(range, 'firstPort', 1, panel.portCount);
  requireInteger(range, 'lastPort', firstPort, panel.portCount);
  return Array.from({ length: lastPort - firstPort + 1 }, (_, index) =>
    getPortId(panelId, firstPort + index),
  );
}

export function listPortPairs(inventory: Inventory, range: PairedRange): PortPair[] {
  const portIds = listRangePortIds(inventory, range);
  const { farFirstPort, isCrossed } = range;
  const farPanel = getRecord(inventory, 'panels', range.farPanelId);
  if (!farPanel) {
    rejectInput(range, 'farPanelId', { code: range.farPanelId ? 'recordMissing' : 'required' });
  }
  const { name: panelName, portCount } = farPanel;
  requireInteger(range, 'farFirstPort', 1, portCount);
  const lastPort = farFirstPort + portIds.length - 1;
  if (lastPort > portCount) {
    const error = { code: 'rangePastPanelEnd', panelName, portCount, lastPort } as const;
    rejectInput(range, 'farFirstPort', error);
  }
  if (
    farPanel.id === range.panelId &&
    farFirstPort <= range.lastPort &&
    lastPort >= range.firstPort
  ) {
    rejectInput(range, 'farFirstPort', { code: 'rangesOverlap' });
  }
  if (isCrossed && portIds.length % 2 > 0) rejectInput(range, 'lastPort', { code: 'oddPortCount' });
  return portIds.map((portId, index) => {
    const partnerIndex = index % 2 === 0 ? index + 1 : index - 1;
    const farPort = farFirstPort + (isCrossed ? partnerIndex : index);
    return { portId, farPortId: getPortId(farPanel.id, farPort) };
  });
}

/** Returns the value of the port at `index` in `range`. */
export function getCountedValue(range: CountedRange, index: number): string {
  const firstValue = range.firstValue.trim();
  if (firstValue === '') rejectInput(range, 'firstValue', { code: 'required' });
  return (
    offsetIdentifier(firstValue, index, range.socketCount) ??
    rejectInput(range, 'firstValue', { code: 'notCountable' })
  );
}

/** Returns the cable ID of the port at `index` in `range`, if the range has a `firstCableId`. */
export function getCountedCableId(
  range: PortRange & { readonly firstCableId?: string },
  index: number,
): string | undefined {
  const firstCableId = range.firstCableId?.trim();
  if (!firstCableId) return undefined;
  return (
    offsetIdentifier(firstCableId, index) ??
    rejectInput(range, 'firstCableId', { code: 'notCountable' })
  );
}
