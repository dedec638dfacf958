import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { listSides, listTodayStories } from '@/core/stories';
import { useStories } from '@/features/news/storiesQuery';
import { useTranslate } from '@/i18n/translate';
import { Card } from '@/ui/Card';
import { layout } from '@/ui/layout';
import { MagpieAvatar } from '@/ui/mascots/MagpieAvatar';
import { Text } from '@/ui/Text';

import { IdiomResultList } from './IdiomResultList';

export function SearchSuggestions(): ReactNode {
  const translate = useTranslate();
  const sides = listTodayStories(useStories() ?? []).flatMap(listSides);
  const idioms = [...new Map(sides.map(({ idiom }) => [idiom.id, idiom])).values()];
  return (
    <IdiomResultList idioms={idioms} title={translate('search.inTheNews')}>
      <Card style={styles.tip}>
        <MagpieAvatar size={64} pose="thinking" />
        <View style={layout.fill}>
          <Text variant="heading">{translate('search.tips.title')}</Text>
          <Text variant="caption" color="textMuted">
            {translate('search.tips.message')}
          </Text>
        </View>
      </Card>
    </IdiomResultList>
  );
}

const styles = StyleSheet.create({
  tip: { flexDirection: 'row', alignItems: 'center' },
});
