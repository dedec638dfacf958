import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { IdiomSummary } from '@/api/generated/types.gen';
import { PlaybackControls } from '@/features/speech/PlaybackControls';
import { Card } from '@/ui/Card';
import { RUBY_WIDTH_SCALE, RubyCharacter } from '@/ui/idioms/RubyCharacter';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { usePalette } from '@/ui/theme';
import { idiomSize, radius, spacing } from '@/ui/tokens';

import { type CharacterCell, CharacterGrid } from '../CharacterGrid';
import { AlternateReadingRow } from './AlternateReadingRow';

const TILE_COLORS = {
  positive: { background: 'positiveSurface', color: 'text', readingColor: 'textMuted' },
  negative: {
    background: 'negativeSurface',
    color: 'negativeText',
    readingColor: 'negativeTextMuted',
  },
  neutral: { background: 'primarySurface', color: 'text', readingColor: 'textMuted' },
} as const;
const TILE_HEIGHT_SCALE = 1.8;
const PINYIN_SIZE = 17;
// The longest syllable, "zhuàng", fits its column at this ratio.
const PINYIN_SIZE_PER_WIDTH = 0.28;

export function HeadwordCard({ idiom }: { idiom: IdiomSummary }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const { background, ...textColors } = TILE_COLORS[idiom.polarity ?? 'neutral'];
  const backgroundColor = usePalette()[background];

  function renderTile({ character, reading, width }: CharacterCell): ReactNode {
    const size = Math.min(idiomSize.hero, Math.floor((width - spacing.sm) / RUBY_WIDTH_SCALE));
    const fontSize = Math.min(PINYIN_SIZE * fontScale, width * PINYIN_SIZE_PER_WIDTH);
    return (
      <>
        <View
          style={[
            layout.center,
            styles.tile,
            { height: size * TILE_HEIGHT_SCALE, backgroundColor },
          ]}
        >
          <RubyCharacter
            character={character}
            zhuyin={reading.zhuyin}
            size={size}
            {...textColors}
          />
        </View>
        <Text
          variant="pinyin"
          color="textMuted"
          align="center"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.35 }}
        >
          {reading.pinyin}
        </Text>
      </>
    );
  }

  return (
    <Card>
      <CharacterGrid
        headword={idiom}
        label={`${idiom.text}, ${idiom.zhuyin}`}
        renderCell={renderTile}
      />
      {idiom.alternateReadings.map((alternate) => (
        <AlternateReadingRow key={alternate.zhuyin} headword={idiom} alternate={alternate} />
      ))}
      <PlaybackControls idiom={idiom} />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { marginBottom: 2, borderRadius: radius.chip },
});
