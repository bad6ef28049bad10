import { countCascadeDeletions, deleteRecord } from '../../store/commands/hierarchy';
import type { RecordCounts } from '../../store/model/changeSet';
import type { HierarchyRecord, HierarchyTable } from '../../store/model/records';
import type { InventoryStore } from '../../store/state/InventoryStore';
import { formatRecordCounts } from '../i18n/formatters';
import { i18n } from '../i18n/i18n';
import { confirmDestructiveAction } from '../ui/prompts';
import { submitCommand } from './changeFeedback';

export function formatDeletionMessage(counts: RecordCounts): string {
  return i18n.t('common.deletePrompt.message', {
    count: Object.values(counts).reduce((sum, count) => sum + count),
    records: formatRecordCounts(i18n.t, counts),
  });
}

/** States what a cascading delete removes, asks, and deletes. Resolves with whether it did. */
export async function confirmAndDelete(
  store: InventoryStore,
  table: HierarchyTable,
  { id, name }: HierarchyRecord,
): Promise<boolean> {
  const { t } = i18n;
  const counts = await store.runExclusiveTask((inventory) =>
    countCascadeDeletions(inventory, store.context, table, id),
  );
  const prompt = {
    title: t('common.deletePrompt.title', { name }),
    message: formatDeletionMessage(counts),
  };
  return (
    (await confirmDestructiveAction(prompt, t('common.delete'))) &&
    submitCommand(store, (builder) => deleteRecord(builder, table, id))
  );
}
