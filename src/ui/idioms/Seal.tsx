import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Polarity } from '@/api/generated/types.gen';
import { useLanguage, useTranslate } from '@/i18n/translate';

import { layout } from '../layout';
import type { ColorName } from '../palettes';
import { Text } from '../Text';
import { usePalette } from '../theme';
import { MAX_CHROME_FONT_SCALE } from '../tokens';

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

/** The seal, with its meaning in words for users who do not read Chinese. */
export function LabelledSeal({
  color,
  ...sealProps
}: SealProps & { color?: ColorName }): ReactNode {
  const translate = useTranslate();
  const language = useLanguage();
  return (
    <View style={styles.labelled}>
      <Seal {...sealProps} />
      {language !== 'zh-Hant' && (
        <Text variant="label" color={color} maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {translate(`common.polarity.${sealProps.polarity}`)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  labelled: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
