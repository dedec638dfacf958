import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { GoToNewsButton } from '@/features/news/GoToNewsButton';
import { getErrorMessageKey } from '@/i18n/errors';
import { useTranslate } from '@/i18n/translate';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { EmptyState, RetryButton } from '@/ui/EmptyState';
import { layout } from '@/ui/layout';
import { ScreenBody } from '@/ui/Screen';
import { Skeleton, SkeletonBlock } from '@/ui/Skeleton';

import type { IdiomEntryState } from './useIdiomEntry';

/** Fills the screen while there is no entry to show. */
export function MissingEntry({ state }: { state: IdiomEntryState }): ReactNode {
  const translate = useTranslate();
  const isOnline = useIsOnline();
  switch (state.status) {
    case 'loading':
      return <EntrySkeleton />;
    case 'failed':
      return (
        <EmptyState
          pose="thinking"
          title={translate('idiom.unavailable.title')}
          message={translate(
            isOnline ? getErrorMessageKey(state.error) : 'idiom.unavailable.offline',
          )}
        >
          <RetryButton onPress={state.retryRequest} />
        </EmptyState>
      );
    case 'hidden':
      return (
        <EmptyState
          pose="asleep"
          title={translate('idiom.hidden.title')}
          message={translate('idiom.hidden.message')}
        >
          <GoToNewsButton />
        </EmptyState>
      );
    case 'settled':
      return (
        <EmptyState
          pose="thinking"
          title={translate('idiom.unknown.title')}
          message={translate('common.notFound.message')}
        >
          <Button
            icon={Search}
            label={translate('idiom.unknown.action')}
            onPress={() => router.replace('/search')}
          />
        </EmptyState>
      );
  }
}

/** Stands in for the rest of an entry of which only the summary is on screen. */
export function MissingDetail({ state }: { state: IdiomEntryState }): ReactNode {
  const translate = useTranslate();
  const isOnline = useIsOnline();
  if (state.status === 'settled') return null;
  if (state.status === 'loading') {
    return (
      <Skeleton>
        <SectionSkeleton />
      </Skeleton>
    );
  }
  return (
    <>
      <Banner message={translate(isOnline ? 'idiom.partial.failed' : 'idiom.partial.offline')} />
      {isOnline && <RetryButton variant="surface" size="compact" onPress={state.retryRequest} />}
    </>
  );
}

function EntrySkeleton(): ReactNode {
  return (
    <ScreenBody scrollEnabled={false}>
      <Skeleton>
        <Card>
          <View style={layout.row}>
            {[0, 1, 2, 3].map((index) => (
              <View key={index} style={layout.fill}>
                <SkeletonBlock height={86} />
              </View>
            ))}
          </View>
          <SkeletonBlock height={48} color="inset" />
        </Card>
        <SectionSkeleton />
        <SectionSkeleton />
      </Skeleton>
    </ScreenBody>
  );
}

function SectionSkeleton(): ReactNode {
  return (
    <Card>
      <SkeletonBlock height={14} width="25%" />
      <SkeletonBlock height={24} />
      <SkeletonBlock height={16} width="75%" color="inset" />
      <SkeletonBlock height={24} width="90%" />
      <SkeletonBlock height={16} width="60%" color="inset" />
    </Card>
  );
}
