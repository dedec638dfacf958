import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  alignReading,
  type AnnotatedCharacter,
  breakIntoLines,
  type Headword,
} from '@/core/readings';
import { useLanguage } from '@/i18n/translate';

import type { ColorName } from '../palettes';
import { Text } from '../Text';
import { useTheme } from '../theme';
import { MAX_CHROME_FONT_SCALE, spacing } from '../tokens';
import { RUBY_WIDTH_SCALE, RubyCharacter } from './RubyCharacter';

const MAX_PINYIN_SIZE = 15;
// The longest syllable, "zhuàng", fits under a character and its Zhuyin at this scale.
const PINYIN_SCALE = 0.42;

interface RubyIdiomProps {
  idiom: Headword;
  /** The character size, which shrinks until the longest line fits `maxWidth`. */
  size: number;
  maxWidth: number;
  color?: ColorName;
  readingColor?: ColorName;
}

function measureLine(line: AnnotatedCharacter[]): number {
  return line.reduce((width, { reading }) => width + (reading ? RUBY_WIDTH_SCALE : 1), 0);
}

/** An idiom in calligraphy with its Zhuyin, and with its pinyin outside the Chinese interface. */
export function RubyIdiom({
  idiom,
  size,
  maxWidth,
  color,
  readingColor = 'textMuted',
}: RubyIdiomProps): ReactNode {
  const hasPinyin = useLanguage() !== 'zh-Hant';
  const { fontScale } = useWindowDimensions();
  const scale = useTheme().allowFontScaling ? Math.min(fontScale, MAX_CHROME_FONT_SCALE) : 1;
  const lines = breakIntoLines(alignReading(idiom));
  const fittedSize = Math.floor(
    Math.min(size * scale, maxWidth / Math.max(...lines.map(measureLine))),
  );
  const pinyinSize = Math.min(MAX_PINYIN_SIZE, fittedSize * PINYIN_SCALE);
  return (
    <View
      accessible
      role="img"
      aria-label={idiom.text}
      accessibilityLanguage="zh-TW"
      style={styles.lines}
    >
      {lines.map((line, lineIndex) => (
        <View key={lineIndex} style={styles.line}>
          {line.map(({ character, reading }, index) => (
            <View key={index} style={styles.cell}>
              <RubyCharacter
                character={character}
                zhuyin={reading?.zhuyin}
                size={fittedSize}
                color={color}
                readingColor={readingColor}
              />
              {hasPinyin && reading && (
                <Text
                  variant="pinyin"
                  color={readingColor}
                  allowFontScaling={false}
                  style={{ fontSize: pinyinSize, lineHeight: pinyinSize * 1.35 }}
                >
                  {reading.pinyin}
                </Text>
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.xs },
  line: { flexDirection: 'row' },
  cell: { alignItems: 'center' },
});
