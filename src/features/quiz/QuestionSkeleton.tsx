import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OPTION_COUNT } from '@/core/quiz/questions';
import { ExerciseScreen, exerciseStyles } from '@/features/practice/ExerciseScreen';
import { layout } from '@/ui/layout';
import { Skeleton, SkeletonBlock } from '@/ui/Skeleton';
import { OPTION_HEIGHT } from '@/ui/tokens';

export function QuestionSkeleton(): ReactNode {
  return (
    <ExerciseScreen
      header={
        <View style={layout.fill}>
          <SkeletonBlock height={8} color="primary" />
        </View>
      }
    >
      <Skeleton style={exerciseStyles.body}>
        <SkeletonBlock height={24} width="70%" color="primary" />
        <SkeletonBlock height={120} color="primary" />
        {Array.from({ length: OPTION_COUNT }, (_, index) => (
          <SkeletonBlock key={index} height={OPTION_HEIGHT} color="primary" />
        ))}
      </Skeleton>
    </ExerciseScreen>
  );
}
