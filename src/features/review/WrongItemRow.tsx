import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ReviewEntry } from '@/core/quiz/review';
import { STREAK_TO_CLEAR } from '@/core/wrongItems';
import { IdiomRow } from '@/features/practice/IdiomRow';
import { useTranslate } from '@/i18n/translate';
import { Badge } from '@/ui/Badge';
import { Icon } from '@/ui/Icon';
import { IdiomMeaning } from '@/ui/idioms/IdiomMeaning';
import { layout } from '@/ui/layout';

const KIND_TINTS = { quiz: 'positive', crossword: 'primary' } as const;

export function WrongItemRow({ item, idiom }: ReviewEntry): ReactNode {
  const translate = useTranslate();
  const kind = translate(`${item.kind}.title`);
  const missCount = translate('review.missCount', { count: item.missCount });
  const streak = translate('review.streak', { count: item.streak, total: STREAK_TO_CLEAR });
  return (
    <IdiomRow idiom={idiom} details={[kind, missCount, streak]}>
      <IdiomMeaning idiom={idiom} color="textMuted" numberOfLines={3} />
      <View style={layout.row}>
        <View style={[layout.wrappingRow, layout.fill]}>
          <Badge label={kind} tint={KIND_TINTS[item.kind]} />
          <Badge label={missCount} tint="incorrect" />
        </View>
        <View style={styles.streak}>
          {Array.from({ length: STREAK_TO_CLEAR }, (_, index) =>
            index < item.streak ? (
              <Icon key={index} icon={CircleCheck} color="correctText" />
            ) : (
              <Icon key={index} icon={Circle} color="outline" />
            ),
          )}
        </View>
      </View>
    </IdiomRow>
  );
}

const styles = StyleSheet.create({
  streak: { flexDirection: 'row', gap: 2 },
});
