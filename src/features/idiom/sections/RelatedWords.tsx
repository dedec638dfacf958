import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IdiomSummary } from '@/api/generated/types.gen';
import { localizeMeaning } from '@/core/languages';
import { isIdiomVisible } from '@/core/studentFilter';
import { openIdiom } from '@/features/navigation';
import { useLanguage } from '@/i18n/translate';
import { useSettings } from '@/storage/settings';
import { Icon } from '@/ui/Icon';
import { layout } from '@/ui/layout';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { createStyles } from '@/ui/theme';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

interface RelatedWordsProps {
  title: string;
  words: readonly string[];
  knownIdioms: ReadonlyMap<string, IdiomSummary>;
}

/** Links the `words` that have an entry, and lists the others after them as text. */
export function RelatedWords({ title, words, knownIdioms }: RelatedWordsProps): ReactNode {
  const studentMode = useSettings((settings) => settings.studentMode);
  const visibleWords = [...new Set(words)].filter((word) =>
    isIdiomVisible(knownIdioms.get(word), studentMode),
  );
  if (visibleWords.length === 0) return null;
  const idioms = visibleWords.flatMap((word) => knownIdioms.get(word) ?? []);
  const unlinkedWords = visibleWords.filter((word) => !knownIdioms.has(word));
  return (
    <Section title={title}>
      <View style={layout.wrappingRow}>
        {idioms.map((idiom) => (
          <RelatedIdiomLink key={idiom.id} idiom={idiom} />
        ))}
        {unlinkedWords.map((word) => (
          <UnlinkedWord key={word} word={word} />
        ))}
      </View>
    </Section>
  );
}

function UnlinkedWord({ word }: { word: string }): ReactNode {
  const styles = useStyles();
  return (
    <Text variant="idiom" color="textMuted" style={styles.unlinkedWord}>
      {word}
    </Text>
  );
}

function RelatedIdiomLink({ idiom }: { idiom: IdiomSummary }): ReactNode {
  const styles = useStyles();
  const language = useLanguage();
  return (
    <Touchable
      role="link"
      label={idiom.text}
      accessibilityHint={localizeMeaning(idiom, language).text}
      onPress={() => openIdiom(idiom.id)}
      style={styles.link}
    >
      <View style={layout.shrink}>
        <Text variant="idiom" color="link">
          {idiom.text}
        </Text>
        {language !== 'zh-Hant' && (
          <Text variant="pinyin" color="link" style={styles.pinyin}>
            {idiom.pinyin}
          </Text>
        )}
      </View>
      <Icon icon={ChevronRight} color="link" size={16} />
    </Touchable>
  );
}

const useStyles = createStyles((palette) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    padding: 6,
    paddingLeft: spacing.md,
    borderRadius: radius.chip,
    backgroundColor: palette.primarySurface,
  },
  pinyin: { fontSize: 12, lineHeight: 16 },
  unlinkedWord: { paddingRight: spacing.sm },
}));
