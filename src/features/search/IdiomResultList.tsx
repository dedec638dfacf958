import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { IdiomSummary } from '@/api/generated/types.gen';
import { localizeMeaning } from '@/core/languages';
import { openIdiom } from '@/features/navigation';
import { useLanguage } from '@/i18n/translate';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { IdiomMeaning } from '@/ui/idioms/IdiomMeaning';
import { RubyIdiom } from '@/ui/idioms/RubyIdiom';
import { LabelledSeal } from '@/ui/idioms/Seal';
import { layout } from '@/ui/layout';
import { useBottomPadding } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { idiomSize, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

// The gutter and the card's padding on both sides, the seal and the chevron.
const HORIZONTAL_INSET = 4 * spacing.lg + spacing.xxxl + spacing.xxl;

interface IdiomResultListProps {
  idioms: IdiomSummary[];
  title: string;
  /** Shown above the title. */
  children?: ReactNode;
}

export function IdiomResultList({ idioms, title, children }: IdiomResultListProps): ReactNode {
  const paddingBottom = useBottomPadding();
  return (
    <FlatList
      data={idioms}
      renderItem={({ item }) => <IdiomResult idiom={item} />}
      ListHeaderComponent={
        <>
          {children}
          {idioms.length > 0 && (
            <Text role="heading" variant="label" color="textMuted" style={styles.title}>
              {title}
            </Text>
          )}
        </>
      }
      ListHeaderComponentStyle={styles.header}
      initialNumToRender={7}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.list, { paddingBottom }]}
    />
  );
}

const IdiomResult = memo(function IdiomResult({ idiom }: { idiom: IdiomSummary }): ReactNode {
  const { width } = useWindowDimensions();
  const language = useLanguage();
  return (
    <Touchable
      label={idiom.text}
      accessibilityHint={localizeMeaning(idiom, language).text}
      onPress={() => openIdiom(idiom.id)}
    >
      <Card style={styles.result}>
        <View style={layout.row}>
          <View style={layout.fill}>
            <RubyIdiom idiom={idiom} size={idiomSize.medium} maxWidth={width - HORIZONTAL_INSET} />
          </View>
          {idiom.polarity && <LabelledSeal polarity={idiom.polarity} color="textMuted" />}
          <Icon icon={ChevronRight} color="textMuted" size={20} />
        </View>
        <IdiomMeaning idiom={idiom} color="textMuted" numberOfLines={2} />
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  list: { gap: spacing.sm, padding: spacing.lg },
  header: { gap: spacing.lg },
  title: { paddingHorizontal: spacing.xs },
  result: { gap: spacing.xs, paddingVertical: spacing.md },
});
