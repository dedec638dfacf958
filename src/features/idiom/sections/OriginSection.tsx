import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { IdiomEntry } from '@/core/idiomEntries';
import { useTranslate } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

import { SourceBadge } from '../SourceBadge';
import { EntryText } from './EntryText';

const MAX_UNCOLLAPSED_LENGTH = 120;
const COLLAPSED_LINE_COUNT = 4;

export function OriginSection({ entry }: { entry: IdiomEntry }): ReactNode {
  const translate = useTranslate();
  const [isExpanded, setIsExpanded] = useState(false);
  const { originSource, originStory } = entry;
  if (!originSource && !originStory) return null;
  const isCollapsible = (originStory?.length ?? 0) > MAX_UNCOLLAPSED_LENGTH;
  return (
    <Section
      title={translate('idiom.origin.title')}
      accessory={entry.dictionary === 'quebao' && <SourceBadge source="model" />}
    >
      {originSource ? (
        <Text variant="studySmall" color="textMuted">
          {originSource}
        </Text>
      ) : null}
      {originStory ? (
        <EntryText
          text={originStory}
          headword={entry.text}
          numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
          style={styles.story}
        />
      ) : null}
      {isCollapsible && (
        <Button
          variant="inset"
          size="compact"
          icon={isExpanded ? ChevronUp : ChevronDown}
          label={translate(isExpanded ? 'idiom.origin.collapse' : 'idiom.origin.expand')}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  story: { lineHeight: 31 },
});
