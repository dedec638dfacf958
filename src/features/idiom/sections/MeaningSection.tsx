import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IdiomEntry } from '@/core/idiomEntries';
import { findTranslation } from '@/core/languages';
import { buildSpeechText } from '@/core/voices';
import { useLanguage, useTranslate } from '@/i18n/translate';
import { Seal } from '@/ui/idioms/Seal';
import { layout } from '@/ui/layout';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

import { SourceBadge } from '../SourceBadge';
import { EntryText } from './EntryText';
import { SourceLabel } from './SourceLabel';
import { SpokenLine } from './SpokenLine';

export function MeaningSection({ entry }: { entry: IdiomEntry }): ReactNode {
  const translate = useTranslate();
  const explanation = findTranslation(entry.meaningByLang, useLanguage());
  const senses = entry.senses ?? [{ meaning: entry.meaning, usage: null }];
  return (
    <Section title={translate('idiom.meaning.title')} accessory={<PolarityLabel entry={entry} />}>
      {explanation && (
        <SpokenLine content={explanation} label={translate('idiom.meaning.playExplanation')}>
          <Text variant="bodyLarge" language={explanation.language} selectable>
            {explanation.text}
          </Text>
        </SpokenLine>
      )}
      {senses.map(({ meaning, usage }, index) => (
        <SpokenLine
          key={index}
          content={{ text: buildSpeechText(meaning, entry), language: 'zh-Hant' }}
          label={translate('idiom.meaning.play')}
        >
          <View style={styles.sense}>
            {senses.length > 1 && (
              <Text variant="heading" language="en" color="link" style={styles.senseNumber}>
                {index + 1}
              </Text>
            )}
            <View style={layout.fill}>
              <EntryText text={meaning} headword={entry.text} />
              {usage !== null && (
                <Text variant="studySmall" color="textMuted">
                  <Text variant="label" color="textMuted">
                    {translate('idiom.meaning.usage')}
                  </Text>{' '}
                  {usage}
                </Text>
              )}
            </View>
          </View>
        </SpokenLine>
      ))}
      <SourceLabel entry={entry} />
    </Section>
  );
}

function PolarityLabel({ entry }: { entry: IdiomEntry }): ReactNode {
  const translate = useTranslate();
  if (!entry.polarity) return null;
  return (
    <View testID="polarity" style={layout.row}>
      <Seal polarity={entry.polarity} />
      <Text variant="label">{translate(`common.polarity.${entry.polarity}`)}</Text>
      {entry.polaritySource === 'model' && <SourceBadge source="model" />}
    </View>
  );
}

const styles = StyleSheet.create({
  sense: { flexDirection: 'row', gap: spacing.sm },
  senseNumber: { minWidth: spacing.md, lineHeight: 28 },
});
