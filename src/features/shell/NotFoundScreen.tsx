import type { ReactNode } from 'react';

import { GoToNewsButton } from '@/features/news/GoToNewsButton';
import { useTranslate } from '@/i18n/translate';
import { EmptyState } from '@/ui/EmptyState';
import { Header } from '@/ui/Header';
import { Screen } from '@/ui/Screen';

export function NotFoundScreen(): ReactNode {
  const translate = useTranslate();
  return (
    <Screen>
      <Header hasBackButton title={translate('common.appName')} />
      <EmptyState
        pose="thinking"
        title={translate('common.notFound.title')}
        message={translate('common.notFound.message')}
      >
        <GoToNewsButton />
      </EmptyState>
    </Screen>
  );
}
