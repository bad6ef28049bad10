import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { runTaskInSlices, TaskCancelledError } from '../../store/model/task';
import { buildSearchIndex, type SearchIndex } from '../../store/queries/search/searchIndex';
import { useInventoryState } from '../../store/state/hooks';

interface SearchIndexState {
  /** Absent during a build that takes more than one time slice. */
  readonly index?: SearchIndex;
  /** From 0 to 1. */
  readonly progress: number;
}

/** Builds the index in time slices, and only while the screen has the focus, so no save waits. */
export function useSearchIndex(): SearchIndexState {
  const inventory = useInventoryState((state) => state.inventory);
  const [state, setState] = useState<SearchIndexState>({ progress: 0 });
  useFocusEffect(
    useCallback(() => {
      const controller = new AbortController();
      runTaskInSlices(buildSearchIndex(inventory), {
        signal: controller.signal,
        onProgress: (progress) => setState({ progress }),
      }).then(
        (index) => setState({ index, progress: 1 }),
        (error: unknown) => {
          if (!(error instanceof TaskCancelledError)) throw error;
        },
      );
      return () => controller.abort();
    }, [inventory]),
  );
  return state;
}
