import { router, useLocalSearchParams } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { listSides, type Story } from '@/core/stories';
import { MissingStory } from '@/features/news/NewsStates';
import { useStory } from '@/features/news/storiesQuery';
import { useTranslate } from '@/i18n/translate';
import { LinkRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

import { FavoriteRow } from './FavoriteRow';

export function StoryMenuSheet(): ReactNode {
  const translate = useTranslate();
  const story = useStory(useLocalSearchParams<{ storyId: string }>().storyId);
  return (
    <Sheet title={story?.headline.text ?? translate('share.menu.title')}>
      {story ? <StoryMenu story={story} /> : <MissingStory />}
    </Sheet>
  );
}

// Each destination replaces the menu: on iOS a screen pushed above a sheet would become a modal.
function StoryMenu({ story }: { story: Story }): ReactNode {
  const translate = useTranslate();
  const { id } = story;
  return (
    <>
      <LinkRow
        icon={Share}
        title={translate('news.card.share')}
        description={translate('share.menu.shareHint')}
        onPress={() => router.replace({ pathname: '/share/[id]', params: { id } })}
      />
      <LinkRow
        icon={Flag}
        tint="incorrect"
        title={translate('report.title')}
        description={translate('share.menu.reportHint')}
        onPress={() => router.replace({ pathname: '/sheets/report', params: { storyId: id } })}
      />
      <View style={styles.favorites}>
        <Text role="heading" variant="label" color="textMuted">
          {translate('share.menu.favorite')}
        </Text>
        {listSides(story).map((side) => (
          <FavoriteRow key={side.tone} side={side} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  favorites: { gap: spacing.sm, marginTop: spacing.xs },
});
