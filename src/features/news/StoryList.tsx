import { useQuery } from '@tanstack/react-query';
import { useScrollToTop } from 'expo-router';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { shiftIsoDate } from '@/core/dates';
import type { Story } from '@/core/stories';
import { formatDay } from '@/i18n/dates';
import { useLanguage, useTranslate } from '@/i18n/translate';
import { useSettings } from '@/storage/settings';
import { Banner } from '@/ui/Banner';
import { useToday } from '@/ui/clock';
import { Text } from '@/ui/Text';
import { usePalette } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

import { StoryCard } from './card/StoryCard';
import { FeedAd } from './FeedAd';
import { buildListItems, type NewsListItem } from './listItems';
import { storiesQuery } from './storiesQuery';
import { StoryRow } from './StoryRow';
import { useStoriesRefresh } from './useStoriesRefresh';
import { WelcomeCard } from './WelcomeCard';

export function StoryList({ stories }: { stories: Story[] }): ReactNode {
  const palette = usePalette();
  const today = useToday();
  const newsLayout = useSettings((settings) => settings.newsLayout);
  const { isRefreshing, refreshStories } = useStoriesRefresh();
  const listRef = useRef<FlatList<NewsListItem>>(null);
  useScrollToTop(listRef);

  function renderItem({ item }: { item: NewsListItem }): ReactElement {
    if (item.type === 'day') return <DayHeading date={item.date} />;
    if (item.type === 'ad') return <FeedAd style={styles.item} />;
    const StoryView = newsLayout === 'list' ? StoryRow : StoryCard;
    return (
      <View style={styles.item}>
        <StoryView story={item.story} />
      </View>
    );
  }

  return (
    <>
      <ConnectionBanner />
      <FlatList
        key={newsLayout}
        ref={listRef}
        testID="story-list"
        data={buildListItems(stories, today)}
        renderItem={renderItem}
        initialNumToRender={newsLayout === 'list' ? 7 : 3}
        maxToRenderPerBatch={3}
        windowSize={7}
        ListHeaderComponent={<WelcomeCard style={styles.item} />}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshStories}
            tintColor={palette.link}
            colors={[palette.primary]}
          />
        }
      />
    </>
  );
}

function ConnectionBanner(): ReactNode {
  const translate = useTranslate();
  const isOnline = useIsOnline();
  const { isError } = useQuery({ ...storiesQuery, enabled: false });
  if (isOnline && !isError) return null;
  return (
    <View style={styles.item}>
      <Banner message={translate(isOnline ? 'news.staleBanner' : 'news.offlineBanner')} />
    </View>
  );
}

function DayHeading({ date }: { date: string }): ReactNode {
  const translate = useTranslate();
  const language = useLanguage();
  const isYesterday = date === shiftIsoDate(useToday(), -1);
  return (
    <Text role="heading" variant="label" color="textMuted" style={[styles.item, styles.dayHeading]}>
      {isYesterday ? translate('news.yesterday') : formatDay(date, language)}
    </Text>
  );
}

const styles = StyleSheet.create({
  item: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  dayHeading: { paddingTop: spacing.xs, paddingHorizontal: spacing.xs },
});
