import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Polarity } from '@/api/generated/types.gen';
import { useLanguage, useTranslate } from '@/i18n/translate';

import { layout } from '../layout';
import type { ColorName } from '../palettes';
import { Text } from '../Text';
import { usePalette } from '../theme';

const DEFAULT_SIZE = 24;
const LABEL_SCALE = 0.4;
const MAX_LABEL_SIZE = 13;
const SEALS = {
  positive: { character: '褒', background: 'accent', foreground: 'onAccent' },
  negative: { character: '貶', background: 'negativeSeal', foreground: 'negativeText' },
  neutral: { character: '中', background: 'primarySurface', foreground: 'link' },
} as const;

interface SealProps {
  polarity: Polarity;
  size?: number;
}

export function Seal({ polarity, size = DEFAULT_SIZE }: SealProps): ReactNode {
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

/** The seal, with its meaning in a word under it where the interface is not Chinese. */
export function LabelledSeal({
  polarity,
  size = DEFAULT_SIZE,
  color,
}: SealProps & { color: ColorName }): ReactNode {
  const translate = useTranslate();
  const hasLabel = useLanguage() !== 'zh-Hant';
  const fontSize = Math.min(size * LABEL_SCALE, MAX_LABEL_SIZE);
  return (
    <View style={layout.center}>
      <Seal polarity={polarity} size={size} />
      {hasLabel && (
        <Text variant="label" color={color} allowFontScaling={false} style={{ fontSize }}>
          {translate(`common.polarity.${polarity}`)}
        </Text>
      )}
    </View>
  );
}
