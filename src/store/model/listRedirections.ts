import type { Inventory } from './inventory';
import { FAR_PORT_FIELDS, listPortEntries, type PortEntry } from './portIndex';
import {
  FAR_END_FIELDS,
  type Termination,
  TERMINATION_SIDES,
  type TerminationSide,
} from './records';
import type { Task } from './task';

/** A termination that keeps its far-end text, but stops resolving to `oldPortId`. */
export interface Redirection {
  /** The record in the draft. */
  readonly termination: Termination;
  readonly oldPortId: string;
  readonly newPortId: string | undefined;
}

function findRedirection(
  before: PortEntry,
  after: PortEntry | undefined,
  side: TerminationSide,
): Redirection | undefined {
  const termination = after?.[side];
  const oldPortId = before[FAR_PORT_FIELDS[side]];
  const newPortId = after?.[FAR_PORT_FIELDS[side]];
  if (!termination || !oldPortId || oldPortId === newPortId) return undefined;
  const keepsText = FAR_END_FIELDS.every((field) => termination[field] === before[side]?.[field]);
  return keepsText ? { termination, oldPortId, newPortId } : undefined;
}

/** Compares `draft` with its `base`, on the panels that it has written to. */
export function* listRedirections(base: Inventory, draft: Inventory): Task<Redirection[]> {
  const redirections: Redirection[] = [];
  for (const panelId of draft.portEntriesByPanelId.listOwnKeys()) {
    const draftEntries = listPortEntries(draft, panelId);
    listPortEntries(base, panelId).forEach((entry, index) => {
      for (const side of TERMINATION_SIDES) {
        const redirection = findRedirection(entry, draftEntries[index], side);
        if (redirection) redirections.push(redirection);
      }
    });
    yield;
  }
  return redirections;
}
