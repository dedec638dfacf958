import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MissingStory } from '@/features/news/NewsStates';
import { useStory } from '@/features/news/storiesQuery';
import { useTranslate } from '@/i18n/translate';
import { Header } from '@/ui/Header';
import { Screen } from '@/ui/Screen';
import { createStyles } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

import { SharePreview } from './SharePreview';

export function ShareScreen(): ReactNode {
  const styles = useStyles();
  const translate = useTranslate();
  const story = useStory(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen background={story ? 'primaryDark' : 'background'}>
      <Header hasBackButton title={translate('share.title')} style={story && styles.flatHeader} />
      {story ? <SharePreview story={story} /> : <MissingStory />}
    </Screen>
  );
}

const useStyles = createStyles((palette) => ({
  flatHeader: { paddingBottom: spacing.sm, backgroundColor: palette.primaryDark },
}));
