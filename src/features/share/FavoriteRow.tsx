import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { StorySide } from '@/core/stories';
import { toggleFavorite } from '@/features/favorites/favoriteActions';
import { useLanguage, useTranslate } from '@/i18n/translate';
import { useIsFavorite } from '@/storage/favorites';
import { Icon } from '@/ui/Icon';
import { Seal } from '@/ui/idioms/Seal';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { createStyles } from '@/ui/theme';
import { OPTION_HEIGHT, radius, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

export function FavoriteRow({ side: { tone, idiom } }: { side: StorySide }): ReactNode {
  const styles = useStyles();
  const translate = useTranslate();
  const language = useLanguage();
  const isFavorite = useIsFavorite(idiom.id);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isFavorite}
      label={translate('share.menu.favoriteIdiom', { idiom: idiom.text })}
      onPress={() => toggleFavorite(idiom.id)}
      style={[layout.row, styles.row]}
    >
      <Seal polarity={tone} size={30} />
      <View style={layout.fill}>
        <Text variant="idiom">{idiom.text}</Text>
        {language !== 'zh-Hant' && (
          <Text variant="pinyin" color="textMuted">
            {idiom.pinyin} · {translate(`common.polarity.${tone}`)}
          </Text>
        )}
      </View>
      <Icon
        icon={Star}
        size={24}
        color={isFavorite ? 'accent' : 'textMuted'}
        isFilled={isFavorite}
      />
    </Touchable>
  );
}

const useStyles = createStyles((palette) => ({
  row: {
    gap: spacing.md,
    minHeight: OPTION_HEIGHT,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
    backgroundColor: palette.inset,
  },
}));
