import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IdiomEntry } from '@/core/idiomEntries';
import { buildSpeechText } from '@/core/voices';
import { useLanguage, useTranslate } from '@/i18n/translate';
import { IdiomSentence } from '@/ui/idioms/IdiomSentence';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { createStyles } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

import { SourceBadge } from '../SourceBadge';
import { SpokenLine } from './SpokenLine';

export function ExamplesSection({ entry }: { entry: IdiomEntry }): ReactNode {
  const styles = useStyles();
  const translate = useTranslate();
  const language = useLanguage();
  const { examples, examplesByLang, exampleSource } = entry;
  if (!examples?.length) return null;
  return (
    <Section
      title={translate('idiom.examples.title')}
      accessory={exampleSource && <SourceBadge source={exampleSource} />}
    >
      {examples.map((sentence, index) => {
        const translation = examplesByLang?.[language]?.[index];
        const number = index + 1;
        return (
          <View key={index} style={index > 0 && styles.separator}>
            <SpokenLine
              content={{ text: buildSpeechText(sentence, entry), language: 'zh-Hant' }}
              label={translate('idiom.examples.play', { number })}
            >
              <IdiomSentence sentence={sentence} idiomText={entry.text} />
            </SpokenLine>
            {translation ? (
              <SpokenLine
                content={{ text: translation, language }}
                label={translate('idiom.examples.playTranslation', { number })}
              >
                <Text color="textMuted">{translation}</Text>
              </SpokenLine>
            ) : null}
          </View>
        );
      })}
    </Section>
  );
}

const useStyles = createStyles((palette) => ({
  separator: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: palette.divider },
}));
