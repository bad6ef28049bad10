import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type FlatList, Keyboard } from 'react-native';
import type { SearchHit, SearchIndex } from '../../store/queries/search/searchIndex';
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
  const listRef = useRef<FlatList<SearchHit>>(null);
  const [extension, setExtension] = useState<QueryProps & { readonly limit: number }>();
  const limit = extension?.queryText === queryText ? extension.limit : DEFAULT_HIT_LIMIT;
  const { hits, hasMore } = useMemo(
    () => querySearchIndex(index, queryText, limit),
    [index, queryText, limit],
  );
  const summary = t(hasMore ? 'search.bestResults' : 'search.results', { count: hits.length });
  useAnnouncement(summary);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [queryText]);
  return (
    <CardList
      ref={listRef}
      items={hits}
      // Keyed by index, a keystroke changes the text of the rows instead of replacing their views.
      keyExtractor={(_hit, rowIndex) => String(rowIndex)}
      renderRow={(hit) => <SearchResultRow hit={hit} queryText={queryText} />}
      onScrollBeginDrag={() => Keyboard.dismiss()}
      header={hits.length > 0 && <SectionHeading>{summary}</SectionHeading>}
      footer={
        hasMore ? (
          <TextButton
            label={t('search.showMore')}
            onPress={() => setExtension({ queryText, limit: limit * 2 })}
          />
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
  if (queryText && index) return <ResultList index={index} queryText={queryText} />;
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
