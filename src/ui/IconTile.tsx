import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Tint, TINTS } from './Badge';
import { Icon } from './Icon';
import { layout } from './layout';
import { usePalette } from './theme';

interface IconTileProps {
  icon: LucideIcon;
  tint?: Tint;
  size?: number;
}

export function IconTile({ icon, tint = 'primary', size = 38 }: IconTileProps): ReactNode {
  const { background, foreground } = TINTS[tint];
  const backgroundColor = usePalette()[background];
  return (
    <View
      style={[
        layout.center,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor },
      ]}
    >
      <Icon icon={icon} color={foreground} size={Math.round(size / 2)} />
    </View>
  );
}
