import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TINTS } from '@/ui/Badge';
import { layout } from '@/ui/layout';
import { DEFAULT_THEME } from '@/ui/theme';
import { radius } from '@/ui/tokens';

import { NicknameText } from './NicknameText';

const AVATAR_TINTS = [TINTS.primary, TINTS.positive, TINTS.correct, TINTS.incorrect];
// A person has the same color in every theme, light enough to stand out on any header.
const { palette } = DEFAULT_THEME;

/** The first character of `displayName`, on a color that the name determines. */
export function Avatar({ displayName, size }: { displayName: string; size: number }): ReactNode {
  const characters = Array.from(displayName);
  const checksum = characters.reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const tint = AVATAR_TINTS[checksum % AVATAR_TINTS.length] ?? TINTS.primary;
  const circleStyle = { width: size, height: size, borderRadius: radius.round };
  return (
    <View
      aria-hidden
      style={[layout.center, circleStyle, { backgroundColor: palette[tint.background] }]}
    >
      <NicknameText
        allowFontScaling={false}
        style={{ color: palette[tint.foreground], fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {characters[0]?.toUpperCase()}
      </NicknameText>
    </View>
  );
}
