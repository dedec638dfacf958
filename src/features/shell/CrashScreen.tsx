import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { useTranslate } from '@/i18n/translate';
import { EmptyState, RetryButton } from '@/ui/EmptyState';
import { Header } from '@/ui/Header';
import { Screen } from '@/ui/Screen';
import { ThemeProvider } from '@/ui/ThemeProvider';

/** Replaces the root layout after a render error, so it brings its own theme. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const translate = useTranslate();
  return (
    <ThemeProvider>
      <Screen>
        <Header title={translate('common.appName')} subtitle={translate('common.tagline')} />
        <EmptyState
          pose="thinking"
          title={translate('common.crash.title')}
          message={translate('common.crash.message')}
        >
          <RetryButton onPress={retry} />
        </EmptyState>
      </Screen>
    </ThemeProvider>
  );
}
