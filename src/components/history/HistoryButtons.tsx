import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getRedoEntry,
  getUndoEntry,
  type History,
  type HistoryEntry,
} from '../../store/model/history';
import { useInventoryStore } from '../../store/state/hooks';
import { redoChange, undoChange } from '../changes/changeFeedback';
import { useExclusiveCall } from '../progress/useExclusiveCall';
import { Button, ButtonRow } from '../ui/Button';
import { waitForDoubleTapInterval } from '../ui/doubleTap';

export function HistoryButtons({ history }: { readonly history: History }): ReactElement {
  const { t } = useTranslation();
  const store = useInventoryStore();
  const { isBusy, callExclusively } = useExclusiveCall();
  const undoEntry = getUndoEntry(history);
  const redoEntry = getRedoEntry(history);

  // An undo can commit between the two taps of a double tap, and the second would undo another.
  function restoreEntry(restoreChange: typeof undoChange, entry: HistoryEntry): Promise<void> {
    return callExclusively(async () => {
      await Promise.all([restoreChange(store, entry), waitForDoubleTapInterval()]);
    });
  }

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('history.redo')}
        disabled={isBusy || !redoEntry}
        onPress={() => redoEntry && restoreEntry(redoChange, redoEntry)}
      />
      <Button
        label={t('common.undo')}
        disabled={isBusy || !undoEntry}
        onPress={() => undoEntry && restoreEntry(undoChange, undoEntry)}
      />
    </ButtonRow>
  );
}
