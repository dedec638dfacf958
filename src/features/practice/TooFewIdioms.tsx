import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useIsOnline } from '@/api/connectivity';
import { catalogQuery } from '@/features/catalog/catalogQuery';
import { GoToNewsButton } from '@/features/news/GoToNewsButton';
import { getErrorMessageKey } from '@/i18n/errors';
import { useTranslate } from '@/i18n/translate';
import { EmptyState, RetryButton } from '@/ui/EmptyState';

/** Says why an exercise cannot be built: the catalog is missing, or it is too small. */
export function TooFewIdioms(): ReactNode {
  const translate = useTranslate();
  const isOnline = useIsOnline();
  const { data, error, isFetching, refetch } = useQuery({ ...catalogQuery, enabled: false });
  if (data) {
    return (
      <EmptyState
        pose="thinking"
        title={translate('practice.tooFewIdioms.title')}
        message={translate('practice.tooFewIdioms.message')}
      >
        <GoToNewsButton />
      </EmptyState>
    );
  }
  const messageKey =
    isOnline && error ? getErrorMessageKey(error) : 'practice.noDictionary.offline';
  return (
    <EmptyState title={translate('practice.noDictionary.title')} message={translate(messageKey)}>
      <RetryButton isBusy={isFetching} onPress={() => refetch()} />
    </EmptyState>
  );
}
