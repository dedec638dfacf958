import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { parseZhuyin } from '@/core/readings';

import type { ColorName } from '../palettes';
import { usePalette } from '../theme';
import { fontFamily } from '../tokens';

const SYMBOL_SCALE = 0.34;
const COLUMN_WIDTH_IN_SYMBOLS = 1.6;
const LINE_HEIGHT_SCALE = 1.2;

/** The width of a character with its Zhuyin column, in multiples of the character's size. */
export const RUBY_WIDTH_SCALE = 1 + SYMBOL_SCALE * COLUMN_WIDTH_IN_SYMBOLS;

interface RubyCharacterProps {
  character: string;
  zhuyin: string | undefined;
  size: number;
  color?: ColorName;
  readingColor?: ColorName;
}

/** One character with its Zhuyin in a column at the right, as in Taiwan's schoolbooks. */
export function RubyCharacter({
  character,
  zhuyin,
  size,
  color = 'text',
  readingColor = 'textMuted',
}: RubyCharacterProps): ReactNode {
  const palette = usePalette();
  const metrics = { fontSize: size, lineHeight: size * LINE_HEIGHT_SCALE };
  return (
    <View style={styles.character}>
      <Text allowFontScaling={false} style={[styles.glyph, metrics, { color: palette[color] }]}>
        {character}
      </Text>
      {zhuyin !== undefined && (
        <ZhuyinColumn zhuyin={zhuyin} size={size * SYMBOL_SCALE} color={palette[readingColor]} />
      )}
    </View>
  );
}

interface ZhuyinColumnProps {
  zhuyin: string;
  size: number;
  color: string;
}

function ZhuyinColumn({ zhuyin, size, color }: ZhuyinColumnProps): ReactNode {
  const { symbols, toneMark, isNeutral } = parseZhuyin(zhuyin);
  const glyphStyle = [styles.glyph, { fontSize: size, lineHeight: size, color }];
  return (
    <View style={{ width: size * COLUMN_WIDTH_IN_SYMBOLS }}>
      {isNeutral && (
        <Text allowFontScaling={false} style={[glyphStyle, styles.mark, { top: -0.62 * size }]}>
          ˙
        </Text>
      )}
      <Text allowFontScaling={false} style={glyphStyle}>
        {symbols.join('\n')}
      </Text>
      {toneMark !== null && (
        <Text
          allowFontScaling={false}
          style={[glyphStyle, styles.mark, { left: 0.68 * size, bottom: 0.36 * size }]}
        >
          {toneMark}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  character: { flexDirection: 'row', alignItems: 'center' },
  glyph: { fontFamily: fontFamily.kai, includeFontPadding: false },
  mark: { position: 'absolute' },
});
