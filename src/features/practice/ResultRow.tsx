import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IdiomSummary } from '@/api/generated/types.gen';
import { Badge } from '@/ui/Badge';
import { IdiomMeaning } from '@/ui/idioms/IdiomMeaning';
import { IdiomSentence } from '@/ui/idioms/IdiomSentence';
import { layout } from '@/ui/layout';

import { useExerciseCardColor } from './ExerciseScreen';
import { IdiomRow } from './IdiomRow';

interface ResultRowProps {
  idiom: IdiomSummary;
  isSuccess: boolean;
  status: string;
  sentence?: string;
}

export function ResultRow({ idiom, isSuccess, status, sentence }: ResultRowProps): ReactNode {
  const backgroundColor = useExerciseCardColor();
  return (
    <IdiomRow idiom={idiom} details={[status]} style={{ backgroundColor }}>
      {sentence !== undefined && (
        <IdiomSentence sentence={sentence} idiomText={idiom.text} idiomColor="link" />
      )}
      <IdiomMeaning idiom={idiom} color="textMuted" />
      <View style={layout.row}>
        <Badge
          label={status}
          tint={isSuccess ? 'correct' : 'incorrect'}
          icon={isSuccess ? CircleCheck : CircleDot}
        />
      </View>
    </IdiomRow>
  );
}
