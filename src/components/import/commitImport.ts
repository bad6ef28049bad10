import type { ValidPlan } from '../../store/commands/planCommand';
import type { ImportMode } from '../../store/csv/planImport';
import { countRecords, type Inventory } from '../../store/model/inventory';
import { mapTables } from '../../store/model/records';
import { TaskCancelledError, type TaskOptions } from '../../store/model/task';
import type { InventoryStore } from '../../store/state/InventoryStore';
import { reportWriteFailure, showChangeToast } from '../changes/changeFeedback';
import { formatDeletionMessage } from '../changes/confirmAndDelete';
import { i18n } from '../i18n/i18n';
import { confirmDestructiveAction } from '../ui/prompts';
import { showToast } from '../ui/Toast';

const ACTIONS_BY_MODE = { merge: 'importMerge', replace: 'importReplace' } as const;

/** States what Replace all deletes and asks, unless there is nothing to delete. */
export async function confirmReplacement(inventory: Inventory): Promise<boolean> {
  const counts = mapTables((table) => countRecords(inventory, table));
  if (counts.buildings === 0) return true;
  const prompt = {
    title: i18n.t('csvImport.replacePrompt'),
    message: formatDeletionMessage(counts),
  };
  return confirmDestructiveAction(prompt, i18n.t('csvImport.modes.replace'));
}

function ignoreCancellation(error: unknown): undefined {
  if (!(error instanceof TaskCancelledError)) throw error;
}

/** Commits `plan` as one undo step and reports the outcome. Resolves with whether it was saved. */
export async function commitImport(
  store: InventoryStore,
  plan: ValidPlan,
  { mode, subject }: { readonly mode: ImportMode; readonly subject: string },
  options: TaskOptions,
): Promise<boolean> {
  const commit = store.commitPlan(plan, { action: ACTIONS_BY_MODE[mode], subject }, options);
  const result = await reportWriteFailure(commit.catch(ignoreCancellation));
  if (result?.status === 'stale') showToast({ message: i18n.t('csvImport.stalePreview') });
  else if (result?.entry) showChangeToast(store, result.entry);
  return result?.status === 'saved';
}
