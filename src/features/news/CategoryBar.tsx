import GalleryVertical from 'lucide-react-native/icons/gallery-vertical';
import List from 'lucide-react-native/icons/list';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { zCategory } from '@/api/generated/zod.gen';
import { useTranslate } from '@/i18n/translate';
import { updateSettings, useSettings } from '@/storage/settings';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { createStyles } from '@/ui/theme';
import { MAX_CHROME_FONT_SCALE, MIN_TOUCH_SIZE, radius, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

const CATEGORY_FILTERS = ['all', ...zCategory.options] as const;

export type CategoryFilter = (typeof CATEGORY_FILTERS)[number];

interface CategoryBarProps {
  category: CategoryFilter;
  onChange: (category: CategoryFilter) => void;
}

export function CategoryBar({ category, onChange }: CategoryBarProps): ReactNode {
  const styles = useStyles();
  const translate = useTranslate();
  const isList = useSettings((settings) => settings.newsLayout === 'list');
  return (
    <View style={styles.bar}>
      <IconButton
        icon={isList ? GalleryVertical : List}
        variant="soft"
        label={translate(isList ? 'news.showCards' : 'news.showList')}
        onPress={() => updateSettings({ newsLayout: isList ? 'cards' : 'list' })}
        style={styles.toggle}
      />
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View role="tablist" style={styles.chips}>
          {CATEGORY_FILTERS.map((filter) => {
            const isSelected = filter === category;
            const label = translate(`news.categories.${filter}`);
            return (
              <Touchable
                key={filter}
                role="tab"
                aria-selected={isSelected}
                label={label}
                onPress={() => onChange(filter)}
                style={[styles.chip, isSelected && styles.selectedChip]}
              >
                <Text
                  variant="bodyBold"
                  color={isSelected ? 'onLink' : 'textMuted'}
                  maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                >
                  {label}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
  },
  toggle: { borderRadius: radius.chip },
  chips: { flexDirection: 'row', gap: spacing.sm, paddingRight: spacing.lg },
  chip: {
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.round,
    backgroundColor: palette.surface,
  },
  selectedChip: { backgroundColor: palette.link },
}));
