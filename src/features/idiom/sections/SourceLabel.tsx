import { router } from 'expo-router';
import BookOpenCheck from 'lucide-react-native/icons/book-open-check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatDictionaryTitle } from '@/core/dictionaries';
import { type IdiomEntry, listAttributions } from '@/core/idiomEntries';
import type { Language } from '@/core/languages';
import { type Translate, useLanguage, useTranslate } from '@/i18n/translate';
import { Icon } from '@/ui/Icon';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { createStyles } from '@/ui/theme';
import { MIN_TOUCH_SIZE, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

function describeDictionary(entry: IdiomEntry, translate: Translate): string {
  const dictionary = [formatDictionaryTitle(entry.dictionary), entry.dictionaryVersion]
    .join(' ')
    .trim();
  return entry.dictionary === 'quebao'
    ? translate('idiom.source.readingOnly', { dictionary })
    : dictionary;
}

function describeModelParts(
  entry: IdiomEntry,
  language: Language,
  translate: Translate,
): string | null {
  if (entry.dictionary === 'quebao') return translate('idiom.source.ownMeanings');
  const parts = listAttributions(entry, language)
    .filter(({ source }) => source === 'model')
    .map(({ part }) => translate(`idiom.source.parts.${part}`).toLowerCase())
    .join(language === 'zh-Hant' || language === 'ja' ? '、' : ', ');
  return parts ? translate('idiom.source.modelParts', { parts }) : null;
}

/** Names the dictionary and the AI-written parts, and opens the ministry's credit. */
export function SourceLabel({ entry }: { entry: IdiomEntry }): ReactNode {
  const styles = useStyles();
  const translate = useTranslate();
  const dictionaryText = describeDictionary(entry, translate);
  const modelText = describeModelParts(entry, useLanguage(), translate);
  return (
    <Touchable
      label={[translate('idiom.source.title'), dictionaryText, modelText]
        .filter(Boolean)
        .join(', ')}
      onPress={() =>
        router.navigate({ pathname: '/sheets/dictionary-credit', params: { idiomId: entry.id } })
      }
      style={[layout.row, styles.label]}
    >
      <Icon icon={BookOpenCheck} color="link" size={20} />
      <View style={layout.fill}>
        <Text variant="label" color="link">
          {dictionaryText}
        </Text>
        {modelText !== null && (
          <Text variant="caption" color="textMuted">
            {modelText}
          </Text>
        )}
      </View>
      <Icon icon={ChevronRight} color="textMuted" size={20} />
    </Touchable>
  );
}

const useStyles = createStyles((palette) => ({
  label: {
    minHeight: MIN_TOUCH_SIZE,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
  },
}));
