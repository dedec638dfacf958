import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { listAttributions } from '@/core/idiomEntries';
import { useLanguage, useTranslate } from '@/i18n/translate';
import { layout } from '@/ui/layout';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { createStyles } from '@/ui/theme';
import { radius, spacing } from '@/ui/tokens';

import { DictionaryCredit } from './DictionaryCredit';
import { SourceBadge } from './SourceBadge';
import { useIdiomEntry } from './useIdiomEntry';

export function DictionaryCreditSheet(): ReactNode {
  const { idiomId } = useLocalSearchParams<{ idiomId?: string }>();
  return idiomId ? <EntrySources idiomId={idiomId} /> : <Redirect href="/" />;
}

function EntrySources({ idiomId }: { idiomId: string }): ReactNode {
  const styles = useStyles();
  const translate = useTranslate();
  const language = useLanguage();
  const { entry } = useIdiomEntry(idiomId);
  const attributions = entry ? listAttributions(entry, language) : [];
  return (
    <Sheet title={translate('idiom.source.title')}>
      <View style={styles.credit}>
        <DictionaryCredit
          dictionary={entry?.dictionary ?? 'idioms'}
          version={entry?.dictionaryVersion}
        />
      </View>
      {attributions.map(({ part, source }) => (
        <View key={part} accessible style={[layout.wrappingRow, styles.attribution]}>
          <Text variant="bodyBold">{translate(`idiom.source.parts.${part}`)}</Text>
          <SourceBadge source={source} />
        </View>
      ))}
      <Text variant="caption" color="textMuted">
        {translate('idiom.source.notice')}
      </Text>
    </Sheet>
  );
}

const useStyles = createStyles((palette) => ({
  credit: {
    padding: spacing.lg,
    paddingBottom: spacing.xs,
    borderRadius: radius.option,
    backgroundColor: palette.inset,
  },
  attribution: { justifyContent: 'space-between' },
}));
