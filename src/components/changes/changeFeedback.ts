import type { Command } from '../../store/commands/planCommand';
import type { HistoryEntry } from '../../store/model/history';
import type { RuleViolation } from '../../store/model/validationErrors';
import type { InventoryStore } from '../../store/state/InventoryStore';
import { formatChange, formatValidationError } from '../i18n/formatters';
import { i18n } from '../i18n/i18n';
import { dismissToast, showToast, type Toast } from '../ui/Toast';

/** Awaits `write`. If it fails, shows "Could not save" and resolves with undefined. */
export async function reportWriteFailure<Result>(
  write: Promise<Result>,
): Promise<Result | undefined> {
  try {
    return await write;
  } catch (error) {
    console.warn(error);
    showToast({ message: i18n.t('common.couldNotSave'), isError: true });
    return undefined;
  }
}

export async function undoChange(store: InventoryStore, entry: HistoryEntry): Promise<void> {
  if (await reportWriteFailure(store.undoEntry(entry.id))) {
    showToast({
      message: i18n.t('common.undone', { change: formatChange(i18n.t, entry.description) }),
    });
  }
}

export async function redoChange(store: InventoryStore, entry: HistoryEntry): Promise<void> {
  if (await reportWriteFailure(store.redoEntry(entry.id))) {
    showToast({
      message: i18n.t('history.redone', { change: formatChange(i18n.t, entry.description) }),
    });
  }
}

/** Confirms a committed change with a toast that offers Undo until the next commit. */
export function showChangeToast(store: InventoryStore, entry: HistoryEntry): void {
  const toast: Toast = {
    message: formatChange(i18n.t, entry.description),
    action: { label: i18n.t('common.undo'), onPress: () => undoChange(store, entry) },
  };
  showToast(toast);
  const unsubscribe = store.state.subscribe((state, previousState) => {
    if (state.inventory === previousState.inventory) return;
    unsubscribe();
    dismissToast(toast);
  });
}

function showViolationToast([violation]: readonly RuleViolation[]): void {
  if (violation)
    showToast({ message: formatValidationError(i18n.t, violation.error), isError: true });
}

/** Executes `command` and reports its outcome to the user. Resolves with whether it was saved. */
export async function submitCommand(
  store: InventoryStore,
  command: Command,
  showViolations: (violations: readonly RuleViolation[]) => void = showViolationToast,
): Promise<boolean> {
  const result = await reportWriteFailure(store.executeCommand(command));
  if (result?.status === 'invalid') showViolations(result.violations);
  else if (result?.entry) showChangeToast(store, result.entry);
  return result?.status === 'saved';
}
