import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { AdSlotProps } from '@/services/adSlot';
import { createStyles } from '@/ui/theme';
import { radius } from '@/ui/tokens';

export function StubAdSlot({ audience, style }: AdSlotProps): ReactNode {
  const styles = useStyles();
  return <View testID={`ad-${audience}`} style={[styles.box, style]} />;
}

const useStyles = createStyles((palette) => ({
  box: {
    height: 64,
    borderRadius: radius.chip,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: palette.divider,
  },
}));
