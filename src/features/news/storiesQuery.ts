import { queryOptions, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { listStories } from '@/api/generated/sdk.gen';
import type { StoryFeed } from '@/api/generated/types.gen';
import { zStoryFeed } from '@/api/generated/zod.gen';
import { queryClient } from '@/api/queryClient';
import { listVisibleStories, type Story } from '@/core/stories';
import { useLanguage } from '@/i18n/translate';
import { readCache, writeCache } from '@/storage/cache';
import { useSettings } from '@/storage/settings';

const CACHE_NAME = 'stories';
const STALE_TIME_MS = 5 * 60_000;

export const storiesQuery = queryOptions({
  queryKey: ['stories'],
  async queryFn({ signal }) {
    const { uiLang, studentMode } = useSettings.getState();
    const { data } = await listStories({ query: { lang: uiLang, student: studentMode }, signal });
    void writeCache({ [CACHE_NAME]: data });
    return data;
  },
  staleTime: STALE_TIME_MS,
  gcTime: Infinity,
  refetchOnReconnect: 'always',
});

export async function restoreStories(): Promise<void> {
  const feed = await readCache(CACHE_NAME, zStoryFeed);
  queryClient.setQueryData(storiesQuery.queryKey, feed, { updatedAt: 0 });
}

/** The stories that the user may see, newest first; undefined until a feed has been loaded. */
export function useStories(): Story[] | undefined {
  const language = useLanguage();
  const studentMode = useSettings((settings) => settings.studentMode);
  const select = useCallback(
    (feed: StoryFeed) => listVisibleStories(feed, { language, studentMode }),
    [language, studentMode],
  );
  return useQuery({ ...storiesQuery, select }).data;
}

export function useStory(storyId: string | undefined): Story | undefined {
  return useStories()?.find((story) => story.id === storyId);
}
