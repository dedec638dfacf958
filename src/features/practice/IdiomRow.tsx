import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import {
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';

import type { IdiomSummary } from '@/api/generated/types.gen';
import { openIdiom } from '@/features/navigation';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { RubyIdiom } from '@/ui/idioms/RubyIdiom';
import { layout } from '@/ui/layout';
import { idiomSize, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

/** The gutters, the card's padding and the chevron. */
const RESERVED_WIDTH = 4 * spacing.lg + spacing.xxl;

interface IdiomRowProps {
  idiom: IdiomSummary;
  /** What a screen reader says after the idiom. */
  details: string[];
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A card that opens Idiom Detail, with `children` under the idiom. */
export function IdiomRow({ idiom, details, style, children }: IdiomRowProps): ReactNode {
  const maxWidth = useWindowDimensions().width - RESERVED_WIDTH;
  return (
    <Touchable label={[idiom.text, ...details].join(', ')} onPress={() => openIdiom(idiom.id)}>
      <Card style={[styles.card, style]}>
        <View style={[layout.row, styles.titleRow]}>
          <RubyIdiom idiom={idiom} size={idiomSize.medium} maxWidth={maxWidth} />
          <Icon icon={ChevronRight} color="textMuted" size={20} />
        </View>
        {children}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  titleRow: { justifyContent: 'space-between' },
});
