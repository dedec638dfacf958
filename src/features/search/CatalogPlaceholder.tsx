import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useIsOnline } from '@/api/connectivity';
import { catalogQuery } from '@/features/catalog/catalogQuery';
import { getErrorMessageKey } from '@/i18n/errors';
import { useTranslate } from '@/i18n/translate';
import { Card } from '@/ui/Card';
import { EmptyState, RetryButton } from '@/ui/EmptyState';
import { ScreenBody } from '@/ui/Screen';
import { Skeleton, SkeletonBlock } from '@/ui/Skeleton';

/** Stands in for results while the phone has no catalog: a skeleton, or the reason with a retry. */
export function CatalogPlaceholder(): ReactNode {
  const translate = useTranslate();
  const isOnline = useIsOnline();
  const { error, refetch } = useQuery({ ...catalogQuery, retryOnMount: false });
  if (error) {
    return (
      <EmptyState
        pose="thinking"
        title={translate('search.unavailable.title')}
        message={translate(isOnline ? getErrorMessageKey(error) : 'search.unavailable.offline')}
      >
        <RetryButton onPress={() => refetch()} />
      </EmptyState>
    );
  }
  return (
    <ScreenBody scrollEnabled={false}>
      <Skeleton>
        {[0, 1, 2, 3, 4].map((index) => (
          <Card key={index}>
            <SkeletonBlock height={32} width="55%" />
            <SkeletonBlock height={14} width="85%" />
          </Card>
        ))}
      </Skeleton>
    </ScreenBody>
  );
}
