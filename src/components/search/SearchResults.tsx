import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SearchIndex } from '../../store/queries/search/searchIndex';
import { DEFAULT_HIT_LIMIT, querySearchIndex } from '../../store/queries/search/searchInventory';
import { SectionHeading } from '../ui/AppText';
import { TextButton } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ProgressBar } from '../ui/ProgressBar';
import { CardList, ScrollContent } from '../ui/ScreenContent';
import { useAnnouncement } from '../ui/useAnnouncement';
import { SearchResultRow } from './SearchResultRow';
import { useSearchIndex } from './useSearchIndex';

interface QueryProps {
  readonly queryText: string;
}

function ResultList({
  index,
  queryText,
}: QueryProps & { readonly index: SearchIndex }): ReactElement {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(DEFAULT_HIT_LIMIT);
  const { hits, hasMore } = useMemo(
    () => querySearchIndex(index, queryText, limit),
    [index, queryText, limit],
  );
  const summary = t(hasMore ? 'search.bestResults' : 'search.results', { count: hits.length });
  useAnnouncement(summary);
  return (
    <CardList
      items={hits}
      renderRow={(hit) => <SearchResultRow hit={hit} queryText={queryText} />}
      keyboardDismissMode="on-drag"
      header={hits.length > 0 && <SectionHeading>{summary}</SectionHeading>}
      footer={
        hasMore ? (
          <TextButton label={t('search.showMore')} onPress={() => setLimit(limit * 2)} />
        ) : undefined
      }
      emptyState={
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title={t('search.noResults.title')}
          message={t('search.noResults.message')}
        />
      }
    />
  );
}

export const SearchResults = memo(function SearchResults({ queryText }: QueryProps): ReactElement {
  const { t } = useTranslation();
  const { index, progress } = useSearchIndex();
  // The key returns a new query to the top of its first page.
  if (queryText && index) return <ResultList key={queryText} index={index} queryText={queryText} />;
  return (
    <ScrollContent>
      <EmptyState
        icon={Search}
        title={t(queryText ? 'search.searching' : 'common.searchPlaceholder')}
        message={t('search.hint')}
      >
        {!!queryText && <ProgressBar fraction={progress} label={t('search.searching')} />}
      </EmptyState>
    </ScrollContent>
  );
});
