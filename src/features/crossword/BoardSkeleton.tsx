import type { ReactNode } from 'react';

import { ScreenBody } from '@/ui/Screen';
import { Skeleton, SkeletonBlock } from '@/ui/Skeleton';

import { useFullGridSize } from './BoardGrid';

export function BoardSkeleton(): ReactNode {
  return (
    <ScreenBody scrollEnabled={false}>
      <Skeleton>
        <SkeletonBlock height={useFullGridSize()} />
        <SkeletonBlock height={76} />
        <SkeletonBlock height={112} />
      </Skeleton>
    </ScreenBody>
  );
}
