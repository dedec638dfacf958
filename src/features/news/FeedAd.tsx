import { Component, type ReactNode } from 'react';

import type { AdSlotProps } from '@/services/adSlot';
import { useServices } from '@/services/Services';
import { useSettings } from '@/storage/settings';

export function FeedAd({ style }: Pick<AdSlotProps, 'style'>): ReactNode {
  const { AdSlot } = useServices();
  const audience = useSettings((settings) => (settings.studentMode ? 'general' : 'unrestricted'));
  // The key discards an ad that was loaded for the other audience.
  return (
    <CollapseOnError key={audience}>
      <AdSlot audience={audience} style={style} />
    </CollapseOnError>
  );
}

class CollapseOnError extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  render(): ReactNode {
    return this.state.hasFailed ? null : this.props.children;
  }
}
