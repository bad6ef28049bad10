import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getUndoEntry, type HistoryEntry } from '../../store/model/history';
import { useInventoryState } from '../../store/state/hooks';
import { formatChange, formatDateTime } from '../i18n/formatters';
import { Screen } from '../navigation/Screen';
import { Caption } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { CardList } from '../ui/ScreenContent';
import { Row } from '../ui/Stacks';
import { HistoryButtons } from './HistoryButtons';

interface HistoryRowProps {
  readonly entry: HistoryEntry;
  readonly isNextUndo: boolean;
}

function HistoryRow({ entry, isNextUndo }: HistoryRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      title={formatChange(t, entry.description)}
      titleFont={entry.isUndone ? 'regular' : 'medium'}
      titleColor={entry.isUndone ? 'secondaryText' : undefined}
      subtitle={entry.description.location}
    >
      <Row isWrapping>
        <Caption>{formatDateTime(t, entry.createdAt)}</Caption>
        {entry.isUndone && <Badge tone="neutral" label={t('history.undone')} />}
        {isNextUndo && <Badge label={t('history.nextUndo')} />}
      </Row>
    </ListRow>
  );
}

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const history = useInventoryState((state) => state.history);
  const hasEntries = history.entries.length > 0;
  const undoEntry = getUndoEntry(history);
  return (
    <Screen
      title={t('common.recentChanges')}
      bottomBar={hasEntries && <HistoryButtons history={history} />}
    >
      <CardList
        items={[...history.entries].reverse()}
        keyExtractor={({ id }) => String(id)}
        // No row is a control, so a keyboard scrolls the list by focusing it.
        tabIndex={0}
        renderRow={(entry) => <HistoryRow entry={entry} isNextUndo={entry === undoEntry} />}
        header={hasEntries && <Caption>{t('history.explanation')}</Caption>}
        emptyState={
          <EmptyState
            icon={RotateCcwClock}
            title={t('history.empty.title')}
            message={t('history.empty.message')}
          />
        }
      />
    </Screen>
  );
}
