import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ReportSubject } from '@/core/reports';
import { useVisibleIdioms } from '@/features/catalog/useCatalog';
import { useStory } from '@/features/news/storiesQuery';
import { IconTile } from '@/ui/IconTile';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/Text';

/** Names what is being reported, unless it has expired or student mode hides it. */
export function SubjectSummary({ storyId, idiomId }: ReportSubject): ReactNode {
  const headline = useStory(storyId)?.headline;
  const idiom = useVisibleIdioms().find(({ id }) => id === idiomId);
  const title = headline?.text ?? idiom?.text;
  if (title === undefined) return null;
  return (
    <View style={layout.row}>
      <IconTile icon={Flag} tint="incorrect" />
      <Text
        variant={headline ? 'bodyBold' : 'idiom'}
        language={headline?.language}
        numberOfLines={2}
        style={layout.fill}
      >
        {title}
      </Text>
    </View>
  );
}
