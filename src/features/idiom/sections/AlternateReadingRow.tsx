import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { AlternateReading } from '@/api/generated/types.gen';
import { alignReading, type Headword } from '@/core/readings';
import { useTranslate } from '@/i18n/translate';
import { Text } from '@/ui/Text';
import { createStyles } from '@/ui/theme';
import { radius, spacing } from '@/ui/tokens';

import { type CharacterCell, CharacterGrid } from '../CharacterGrid';

const MAX_FONT_SIZE = 15;
// The longest syllable has three symbols and a tone mark.
const FONT_SIZE_PER_WIDTH = 0.23;

interface AlternateReadingRowProps {
  headword: Headword;
  alternate: AlternateReading;
}

/** A sandhi or second reading, with the syllables that differ from `headword`'s marked. */
export function AlternateReadingRow({ headword, alternate }: AlternateReadingRowProps): ReactNode {
  const styles = useStyles();
  const translate = useTranslate();
  const characters = alignReading(headword);

  function renderSyllable({ reading, index, width }: CharacterCell): ReactNode {
    const isChanged = reading.zhuyin !== characters[index]?.reading?.zhuyin;
    const color = isChanged ? 'onHighlight' : 'textMuted';
    const metrics = {
      fontSize: Math.min(MAX_FONT_SIZE, width * FONT_SIZE_PER_WIDTH),
      lineHeight: 20,
    };
    return (
      <View
        testID={isChanged ? 'changed-syllable' : undefined}
        style={[styles.syllable, isChanged && styles.changedSyllable]}
      >
        <Text variant="studySmall" color={color} allowFontScaling={false} style={metrics}>
          {reading.zhuyin}
        </Text>
        <Text
          variant="pinyin"
          color={color}
          allowFontScaling={false}
          style={[metrics, isChanged && styles.changedPinyin]}
        >
          {reading.pinyin}
        </Text>
      </View>
    );
  }

  return (
    <View style={styles.row}>
      <Text variant="label" color="textMuted">
        {translate(`idiom.reading.${alternate.kind}`)}
      </Text>
      <CharacterGrid
        headword={{ ...alternate, text: headword.text }}
        label={alternate.zhuyin}
        renderCell={renderSyllable}
      />
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  row: { gap: spacing.xs },
  syllable: {
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.chip,
    backgroundColor: palette.inset,
  },
  changedSyllable: { backgroundColor: palette.highlight },
  changedPinyin: { fontWeight: '700' },
}));
