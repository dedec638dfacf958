import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Polarity } from '@/api/generated/types.gen';

import { layout } from '../layout';
import { Text } from '../Text';
import { usePalette } from '../theme';

const SEALS = {
  positive: { character: '褒', background: 'accent', foreground: 'onAccent' },
  negative: { character: '貶', background: 'negativeSeal', foreground: 'negativeText' },
  neutral: { character: '中', background: 'primarySurface', foreground: 'link' },
} as const;

interface SealProps {
  polarity: Polarity;
  size?: number;
}

export function Seal({ polarity, size = 24 }: SealProps): ReactNode {
  const { character, background, foreground } = SEALS[polarity];
  const backgroundColor = usePalette()[background];
  return (
    <View
      aria-hidden
      style={[
        layout.center,
        { width: size, height: size, borderRadius: size * 0.28, backgroundColor },
      ]}
    >
      <Text
        variant="idiom"
        color={foreground}
        allowFontScaling={false}
        style={{ fontSize: size * 0.76, lineHeight: size }}
      >
        {character}
      </Text>
    </View>
  );
}
