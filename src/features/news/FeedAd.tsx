import type { ReactNode } from 'react';

import type { AdSlotProps } from '@/services/adSlot';
import { useServices } from '@/services/Services';
import { useSettings } from '@/storage/settings';
import { ErrorBoundary } from '@/ui/ErrorBoundary';

export function FeedAd({ style }: Pick<AdSlotProps, 'style'>): ReactNode {
  const { AdSlot } = useServices();
  const audience = useSettings((settings) => (settings.studentMode ? 'general' : 'unrestricted'));
  // The key discards an ad that was loaded for the other audience.
  return (
    <ErrorBoundary key={audience}>
      <AdSlot audience={audience} style={style} />
    </ErrorBoundary>
  );
}
