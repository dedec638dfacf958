import { useState } from 'react';

import { queryClient } from '@/api/queryClient';
import { showApiErrorToast } from '@/ui/toast';

import { storiesQuery } from './storiesQuery';

interface StoriesRefresh {
  /** True only during a refresh that the user asked for. */
  isRefreshing: boolean;
  refreshStories: () => void;
}

export function useStoriesRefresh(): StoriesRefresh {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshStories(): void {
    setIsRefreshing(true);
    queryClient
      .fetchQuery({ ...storiesQuery, staleTime: 0 })
      .catch((error: unknown) => showApiErrorToast(error, refreshStories))
      .finally(() => setIsRefreshing(false));
  }

  return { isRefreshing, refreshStories };
}
