import type { ReactNode } from 'react';

import { useTranslate } from '@/i18n/translate';
import { EmptyState, RetryButton } from '@/ui/EmptyState';
import { ErrorBoundary } from '@/ui/ErrorBoundary';
import { Header } from '@/ui/Header';
import { Screen } from '@/ui/Screen';

interface CrashScreenProps {
  hasBackButton?: boolean;
  onRetry: () => void;
}

export function CrashScreen({ hasBackButton, onRetry }: CrashScreenProps): ReactNode {
  const translate = useTranslate();
  return (
    <Screen>
      <Header hasBackButton={hasBackButton} title={translate('common.appName')} />
      <EmptyState
        pose="thinking"
        title={translate('common.crash.title')}
        message={translate('common.crash.message')}
      >
        <RetryButton onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}

/** Confines a render error to one screen, so the navigator and the other screens keep working. */
export function ScreenBoundary({
  hasBackButton,
  children,
}: {
  hasBackButton?: boolean;
  children: ReactNode;
}): ReactNode {
  return (
    <ErrorBoundary
      renderFallback={(retry) => <CrashScreen hasBackButton={hasBackButton} onRetry={retry} />}
    >
      {children}
    </ErrorBoundary>
  );
}
