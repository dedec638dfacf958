import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '../layout';
import { useTheme } from '../theme';
import { Magpie, type MascotPose } from './Magpie';

/** The magpie for cards and sheets: in dark mode it stands on a light tile. */
export function MagpieAvatar({ size, pose }: { size: number; pose?: MascotPose }): ReactNode {
  const { palette, colorScheme } = useTheme();
  if (colorScheme === 'light') return <Magpie size={size} pose={pose} />;
  const tileStyle = { width: size, height: size, borderRadius: size * 0.28 };
  return (
    <View style={[layout.center, tileStyle, { backgroundColor: palette.farHill }]}>
      <Magpie size={size * 0.84} pose={pose} />
    </View>
  );
}
