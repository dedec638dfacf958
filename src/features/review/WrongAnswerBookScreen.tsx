import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { type ReviewEntry, selectReviewEntries } from '@/core/quiz/review';
import { getWrongItemKey } from '@/core/wrongItems';
import { TitledScreen } from '@/features/practice/TitledScreen';
import { TooFewIdioms } from '@/features/practice/TooFewIdioms';
import { usePracticeIdioms } from '@/features/practice/usePracticeIdioms';
import { useTranslate } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { layout } from '@/ui/layout';
import { MagpieAvatar } from '@/ui/mascots/MagpieAvatar';
import { ScreenBody, useBottomPadding } from '@/ui/Screen';
import { Skeleton, SkeletonBlock } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

import { EmptyBook } from './EmptyBook';
import { useExamplePrefetch } from './examples';
import { useReviewEntries } from './useReviewEntries';
import { WrongItemRow } from './WrongItemRow';

export function WrongAnswerBookScreen(): ReactNode {
  return (
    <TitledScreen titleKey="review.title">
      <BookContent />
    </TitledScreen>
  );
}

function BookContent(): ReactNode {
  const practiceIdioms = usePracticeIdioms();
  const entries = useReviewEntries(practiceIdioms);
  if (!entries)
    return practiceIdioms.catalogStatus === 'loading' ? <BookSkeleton /> : <TooFewIdioms />;
  return entries.length > 0 ? <EntryList entries={entries} /> : <EmptyBook />;
}

function EntryList({ entries }: { entries: ReviewEntry[] }): ReactNode {
  const translate = useTranslate();
  const paddingBottom = useBottomPadding();
  useExamplePrefetch(selectReviewEntries(entries).map(({ idiom }) => idiom.id));
  return (
    <>
      <FlatList
        data={entries}
        keyExtractor={({ item }) => getWrongItemKey(item)}
        renderItem={({ item: entry }) => <WrongItemRow {...entry} />}
        initialNumToRender={5}
        windowSize={7}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={layout.row}>
            <MagpieAvatar size={60} />
            <View style={layout.fill}>
              <Text role="heading" variant="title">
                {translate('review.pendingCount', { count: entries.length })}
              </Text>
              <Text color="textMuted">{translate('review.description')}</Text>
            </View>
          </View>
        }
      />
      <View style={[styles.footer, { paddingBottom }]}>
        <Button label={translate('review.start')} onPress={() => router.navigate('/review')} />
      </View>
    </>
  );
}

function BookSkeleton(): ReactNode {
  return (
    <ScreenBody scrollEnabled={false}>
      <Skeleton>
        {[0, 1, 2].map((index) => (
          <Card key={index}>
            <SkeletonBlock height={40} width="60%" />
            <SkeletonBlock height={16} width="85%" />
            <SkeletonBlock height={24} width="45%" />
          </Card>
        ))}
      </Skeleton>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, padding: spacing.lg },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
