import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getRedoEntry, getUndoEntry, type History } from '../../store/model/history';
import { useInventoryStore } from '../../store/state/hooks';
import { redoChange, undoChange } from '../changes/changeFeedback';
import { Button, ButtonRow } from '../ui/Button';

/** An undo can commit between the two taps of a double tap, and the second would undo another. */
const DOUBLE_TAP_INTERVAL_MS = 400;

export function HistoryButtons({ history }: { readonly history: History }): ReactElement {
  const { t } = useTranslation();
  const store = useInventoryStore();
  const [isBusy, setIsBusy] = useState(false);
  const undoEntry = getUndoEntry(history);
  const redoEntry = getRedoEntry(history);

  async function disableDuring(operation: Promise<void>): Promise<void> {
    setIsBusy(true);
    const interval = new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS));
    await Promise.all([operation, interval]);
    setIsBusy(false);
  }

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('history.redo')}
        disabled={isBusy || !redoEntry}
        onPress={() => redoEntry && disableDuring(redoChange(store, redoEntry))}
      />
      <Button
        label={t('common.undo')}
        disabled={isBusy || !undoEntry}
        onPress={() => undoEntry && disableDuring(undoChange(store, undoEntry))}
      />
    </ButtonRow>
  );
}
