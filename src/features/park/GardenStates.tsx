import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { CharacterId } from '@/core/park/characters';
import { useTranslate } from '@/i18n/translate';
import { EmptyState, RetryButton } from '@/ui/EmptyState';
import { layout } from '@/ui/layout';
import { Landscape } from '@/ui/mascots/Landscape';
import { Skeleton } from '@/ui/Skeleton';
import { spacing } from '@/ui/tokens';

import { Portrait } from './portraits/Portrait';

export function GardenSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.skeleton}>
      <Landscape style={layout.fill} />
    </Skeleton>
  );
}

export function GardenFailure({ onRetry }: { onRetry: () => void }): ReactNode {
  const translate = useTranslate();
  return (
    <EmptyState
      pose="thinking"
      title={translate('park.failure.title')}
      message={translate('park.failure.message')}
    >
      <RetryButton onPress={onRetry} />
    </EmptyState>
  );
}

/** Shows the speaker under its bubble when the garden cannot. */
export function FlatCloseUp({
  characterId,
  height,
}: {
  characterId: CharacterId;
  height: number;
}): ReactNode {
  return (
    <Landscape style={styles.closeUp}>
      <Portrait characterId={characterId} size={height * 0.75} />
    </Landscape>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, padding: spacing.lg },
  closeUp: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginHorizontal: spacing.lg,
    marginVertical: spacing.sm,
  },
});
