import AudioLines from 'lucide-react-native/icons/audio-lines';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Gauge from 'lucide-react-native/icons/gauge';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IdiomSummary } from '@/api/generated/types.gen';
import { formatRate } from '@/core/voices';
import { useTranslate } from '@/i18n/translate';
import { useSettings } from '@/storage/settings';
import { Icon } from '@/ui/Icon';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { createStyles } from '@/ui/theme';
import { MAX_CHROME_FONT_SCALE, radius, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

import { openSpeechSheet } from './openSpeechSheet';
import { SpeakIdiomButton } from './SpeakButton';
import { useSelectedVoiceName, useVoiceOptions } from './useVoiceOptions';

/** The play button of `idiom`, with the speed and the voice beside it. */
export function PlaybackControls({ idiom }: { idiom: IdiomSummary }): ReactNode {
  const styles = useStyles();
  const translate = useTranslate();
  const rateText = formatRate(useSettings((settings) => settings.rate));
  const voiceName = useSelectedVoiceName() ?? '…';
  const hasNoVoice = useVoiceOptions()?.length === 0;
  return (
    <>
      <View style={layout.row}>
        <SpeakIdiomButton
          idiom={idiom}
          icon={Play}
          isFilled
          variant="accent"
          style={styles.playButton}
        />
        <Touchable
          label={`${translate('speech.speed')}, ${rateText}`}
          onPress={() => openSpeechSheet(idiom.id)}
          style={[layout.row, styles.picker]}
        >
          <Icon icon={Gauge} size={18} />
          <Text variant="bodyBold" language="en" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
            {rateText}
          </Text>
        </Touchable>
        <Touchable
          label={`${translate('speech.voice')}, ${voiceName}`}
          onPress={() => openSpeechSheet(idiom.id)}
          style={[layout.row, layout.fill, styles.picker]}
        >
          <Icon icon={AudioLines} size={18} />
          <Text
            variant="bodyBold"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            style={layout.fill}
          >
            {voiceName}
          </Text>
          <Icon icon={ChevronDown} size={16} />
        </Touchable>
      </View>
      {hasNoVoice && (
        <Text variant="caption" color="textMuted">
          {translate('speech.noMandarinVoice')}
        </Text>
      )}
    </>
  );
}

const useStyles = createStyles((palette) => ({
  playButton: { width: 52, height: spacing.xxxl, borderRadius: radius.button },
  picker: {
    gap: spacing.xs,
    height: spacing.xxxl,
    paddingHorizontal: 10,
    borderRadius: radius.button,
    backgroundColor: palette.inset,
  },
}));
