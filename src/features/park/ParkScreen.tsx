import { type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { getCloseUpHeight, type Viewport } from '@/core/park/camera';
import { useTranslate } from '@/i18n/translate';
import { ErrorBoundary } from '@/ui/ErrorBoundary';
import { Header } from '@/ui/Header';
import { Screen } from '@/ui/Screen';
import { radius } from '@/ui/tokens';

import type { GardenStatus } from './GardenController';
import { FlatCloseUp, GardenFailure, GardenSkeleton } from './GardenStates';
import { GardenView } from './GardenView';
import { GreetingBubble } from './GreetingBubble';
import { PORTRAIT_ROW_INSET, PortraitRow } from './PortraitRow';
import { useGreeting } from './useGreeting';

export function ParkScreen(): ReactNode {
  const translate = useTranslate();
  const { greeting, selectCharacter } = useGreeting();
  const [status, setStatus] = useState<GardenStatus>('loading');
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const closeUpHeight = viewport ? getCloseUpHeight(viewport) : 0;

  function updateViewport({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A hidden tab can be laid out with no size.
    if (width > 0) setViewport({ width, height, bottomInset: PORTRAIT_ROW_INSET });
  }

  return (
    <Screen>
      <Header
        title={translate('common.tabs.park')}
        subtitle={translate('park.hint')}
        style={styles.header}
      />
      <View testID="park-viewport" onLayout={updateViewport} style={styles.viewport}>
        {viewport && status !== 'failed' && (
          <ErrorBoundary onError={() => setStatus('failed')}>
            <GardenView
              viewport={viewport}
              greeting={greeting}
              onSelect={selectCharacter}
              onStatusChange={setStatus}
            />
          </ErrorBoundary>
        )}
        <View style={styles.overlay}>
          {!greeting && status === 'loading' && <GardenSkeleton />}
          {!greeting && status === 'failed' && (
            <GardenFailure onRetry={() => setStatus('loading')} />
          )}
          {greeting && (
            <>
              <GreetingBubble
                key={greeting.characterId}
                greeting={greeting}
                onNext={() => selectCharacter(greeting.characterId)}
                onClose={() => selectCharacter(null)}
              />
              <View style={[styles.closeUp, { height: closeUpHeight }]}>
                {status !== 'ready' && (
                  <FlatCloseUp characterId={greeting.characterId} height={closeUpHeight} />
                )}
              </View>
            </>
          )}
        </View>
        <PortraitRow selectedId={greeting?.characterId} onSelect={selectCharacter} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The garden extends under the header's round corners.
  header: { zIndex: 1 },
  viewport: { flex: 1, marginTop: -radius.header, paddingTop: radius.header },
  overlay: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  closeUp: { pointerEvents: 'none' },
});
