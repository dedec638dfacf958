import { GLView } from 'expo-gl';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { useIsForeground } from '@/api/connectivity';
import type { Viewport } from '@/core/park/camera';
import type { CharacterId } from '@/core/park/characters';
import { useTranslate } from '@/i18n/translate';
import { layout } from '@/ui/layout';
import { useTheme } from '@/ui/theme';

import { GardenController, type GardenStatus } from './GardenController';
import type { Greeting } from './useGreeting';

const DRAG_THRESHOLD = 10;

interface GardenViewProps {
  viewport: Viewport;
  greeting: Greeting | null;
  onSelect: (characterId: CharacterId | null) => void;
  /** Only the function of the first render is called. */
  onStatusChange: (status: GardenStatus) => void;
}

export function GardenView({
  viewport,
  greeting,
  onSelect,
  onStatusChange,
}: GardenViewProps): ReactNode {
  const translate = useTranslate();
  const { colorScheme } = useTheme();
  const isMotionReduced = useReducedMotion();
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;
  const speakerId = greeting?.characterId ?? null;
  const options = useMemo(
    () => ({ viewport, speakerId, colorScheme, isVisible, isMotionReduced }),
    [viewport, speakerId, colorScheme, isVisible, isMotionReduced],
  );
  const [controller] = useState(() => new GardenController(options, onStatusChange));

  useEffect(() => controller.setOptions(options), [controller, options]);
  useEffect(() => () => controller.releaseResources(), [controller]);
  useEffect(() => {
    if (greeting) controller.playGreeting(greeting.characterId);
  }, [controller, greeting]);

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart((point) => onSelect(controller.findCharacter(point)));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(DRAG_THRESHOLD)
    .onChange(({ changeX, changeY }) => controller.rotateCamera({ x: changeX, y: changeY }));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    // A close-up has a fixed zoom, so a pinch returns to the overview.
    .onStart(() => onSelect(null))
    .onChange(({ scaleChange }) => controller.zoomCamera(scaleChange));

  return (
    <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(drag, pinch), tap)}>
      <View
        accessible
        role="img"
        aria-label={translate('park.sceneLabel')}
        collapsable={false}
        style={StyleSheet.absoluteFill}
      >
        <GLView
          // expo-gl reads a context's buffer size only once, so a new size needs a new context.
          key={`${viewport.width}x${viewport.height}`}
          style={layout.fill}
          onContextCreate={(gl) => controller.attachContext(gl)}
          onLayout={() => controller.requestFrame()}
        />
      </View>
    </GestureDetector>
  );
}
