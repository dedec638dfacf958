import PencilLine from 'lucide-react-native/icons/pencil-line';
import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { FavoriteEntry } from '@/core/favoriteEntries';
import { localizeMeaning } from '@/core/languages';
import { openIdiom } from '@/features/navigation';
import { SpeakIdiomButton } from '@/features/speech/SpeakButton';
import { useLanguage, useTranslate } from '@/i18n/translate';
import { Icon } from '@/ui/Icon';
import { IdiomMeaning } from '@/ui/idioms/IdiomMeaning';
import { RubyIdiom } from '@/ui/idioms/RubyIdiom';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { createStyles } from '@/ui/theme';
import { idiomSize, MIN_TOUCH_SIZE, radius, spacing } from '@/ui/tokens';

import { removeFavorite } from './favoriteActions';
import { SwipeToDelete } from './SwipeToDelete';

// The gutter and the card's padding on both sides, and the play button.
const HORIZONTAL_INSET = 4 * spacing.lg + MIN_TOUCH_SIZE;

export const FavoriteRow = memo(function FavoriteRow({
  idiomId,
  idiom,
  note,
}: FavoriteEntry): ReactNode {
  const styles = useStyles();
  const translate = useTranslate();
  const language = useLanguage();
  const { width } = useWindowDimensions();
  const meaning = idiom && localizeMeaning(idiom, language).text;
  return (
    <SwipeToDelete
      label={[idiomId, meaning, note].filter(Boolean).join(', ')}
      deleteLabel={translate('favorites.remove')}
      onPress={() => openIdiom(idiomId)}
      onDelete={() => removeFavorite(idiomId)}
      accessory={idiom && <SpeakIdiomButton idiom={idiom} style={styles.playButton} />}
    >
      <View style={styles.headword}>
        {idiom ? (
          <RubyIdiom idiom={idiom} size={idiomSize.medium} maxWidth={width - HORIZONTAL_INSET} />
        ) : (
          <Text variant="idiom">{idiomId}</Text>
        )}
      </View>
      {idiom && <IdiomMeaning idiom={idiom} color="textMuted" numberOfLines={3} />}
      {note !== '' && (
        <View style={[layout.row, styles.note]}>
          <Icon icon={PencilLine} size={16} />
          <Text variant="pinyin" numberOfLines={3} style={layout.fill}>
            {note}
          </Text>
        </View>
      )}
    </SwipeToDelete>
  );
});

const useStyles = createStyles((palette) => ({
  headword: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  playButton: { position: 'absolute', top: spacing.lg, right: spacing.lg },
  note: {
    marginTop: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.chip,
    backgroundColor: palette.inset,
  },
}));
