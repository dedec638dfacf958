import Slider from '@react-native-community/slider';
import Rabbit from 'lucide-react-native/icons/rabbit';
import Turtle from 'lucide-react-native/icons/turtle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  formatRate,
  MAX_SPEECH_RATE,
  MIN_SPEECH_RATE,
  normalizeRate,
  SPEECH_RATE_STEP,
} from '@/core/voices';
import { useTranslate } from '@/i18n/translate';
import { updateSettings, useSettings } from '@/storage/settings';
import { IconButton } from '@/ui/IconButton';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { usePalette } from '@/ui/theme';
import { MIN_TOUCH_SIZE } from '@/ui/tokens';

/** `onCommit` is called when the user releases the slider or presses a step button. */
export function SpeedPicker({ onCommit }: { onCommit: () => void }): ReactNode {
  const translate = useTranslate();
  const palette = usePalette();
  const rate = useSettings((settings) => settings.rate);

  function setRate(value: number): void {
    void updateSettings({ rate: normalizeRate(value) });
  }

  function shiftRate(stepCount: number): void {
    setRate(rate + stepCount * SPEECH_RATE_STEP);
    onCommit();
  }

  return (
    <>
      <View style={layout.row}>
        <Text role="heading" variant="bodyBold" style={layout.fill}>
          {translate('speech.speed')}
        </Text>
        <Text variant="title" language="en" color="link">
          {formatRate(rate)}
        </Text>
      </View>
      <View style={layout.row}>
        <IconButton
          icon={Turtle}
          label={translate('speech.slower')}
          disabled={rate <= MIN_SPEECH_RATE}
          onPress={() => shiftRate(-1)}
        />
        <Slider
          accessibilityLabel={translate('speech.speed')}
          accessibilityValue={{ text: formatRate(rate) }}
          aria-valuenow={rate}
          minimumValue={MIN_SPEECH_RATE}
          maximumValue={MAX_SPEECH_RATE}
          step={SPEECH_RATE_STEP}
          value={rate}
          tapToSeek
          minimumTrackTintColor={palette.link}
          maximumTrackTintColor={palette.outline}
          thumbTintColor={palette.link}
          onValueChange={setRate}
          onSlidingComplete={onCommit}
          style={styles.slider}
        />
        <IconButton
          icon={Rabbit}
          label={translate('speech.faster')}
          disabled={rate >= MAX_SPEECH_RATE}
          onPress={() => shiftRate(1)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
});
