import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useIsOnline } from '@/api/connectivity';
import { getErrorMessageKey } from '@/i18n/errors';
import { useTranslate } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { EmptyState, RetryButton } from '@/ui/EmptyState';
import { ScreenBody } from '@/ui/Screen';
import { Skeleton, SkeletonBlock } from '@/ui/Skeleton';

import { GoToNewsButton } from './GoToNewsButton';
import { storiesQuery } from './storiesQuery';
import { useStoriesRefresh } from './useStoriesRefresh';

/** Stands in for the stories while none are cached: a skeleton, or the reason with a retry. */
export function StoriesPlaceholder(): ReactNode {
  const translate = useTranslate();
  const isOnline = useIsOnline();
  const { error, refetch } = useQuery({ ...storiesQuery, retryOnMount: false });
  if (!error) return <StoriesSkeleton />;
  return (
    <EmptyState
      pose={isOnline ? 'thinking' : 'standing'}
      title={translate('news.unavailable.title')}
      message={translate(isOnline ? getErrorMessageKey(error) : 'news.unavailable.offline')}
    >
      <RetryButton onPress={() => refetch()} />
      <Button
        variant="plain"
        size="compact"
        label={translate('news.unavailable.visitPark')}
        onPress={() => router.navigate('/park')}
      />
    </EmptyState>
  );
}

function StoriesSkeleton(): ReactNode {
  return (
    <ScreenBody scrollEnabled={false}>
      <Skeleton>
        <SkeletonBlock height={40} />
        {[0, 1].map((index) => (
          <Card key={index}>
            <SkeletonBlock height={22} width="45%" />
            <SkeletonBlock height={26} width="90%" />
            <SkeletonBlock height={14} />
            <SkeletonBlock height={14} width="70%" />
            <SkeletonBlock height={104} color="positiveSurface" />
            <SkeletonBlock height={80} color="inset" />
            <SkeletonBlock height={44} width="55%" color="inset" />
          </Card>
        ))}
      </Skeleton>
    </ScreenBody>
  );
}

/** `onShowAll` is given when a category filter is what left the list empty. */
export function NoStories({ onShowAll }: { onShowAll?: () => void }): ReactNode {
  const translate = useTranslate();
  const { isRefreshing, refreshStories } = useStoriesRefresh();
  return (
    <EmptyState
      pose={onShowAll ? 'asleep' : 'standing'}
      title={translate('news.empty.title')}
      message={translate(onShowAll ? 'news.empty.categoryMessage' : 'news.empty.message')}
    >
      {onShowAll ? (
        <Button label={translate('news.empty.showAll')} onPress={onShowAll} />
      ) : (
        <RetryButton isBusy={isRefreshing} onPress={refreshStories} />
      )}
    </EmptyState>
  );
}

/** For a screen whose story is still loading, has expired, or is hidden. */
export function MissingStory(): ReactNode {
  const translate = useTranslate();
  const { data: feed } = useQuery({ ...storiesQuery, enabled: false });
  if (!feed) return <StoriesPlaceholder />;
  return (
    <EmptyState
      pose="thinking"
      title={translate('news.missingStory.title')}
      message={translate('news.missingStory.message')}
    >
      <GoToNewsButton />
    </EmptyState>
  );
}
