import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import type { ReactNode } from 'react';

import type { IdiomSummary } from '@/api/generated/types.gen';
import type { LocalizedText } from '@/core/languages';
import { useTranslate } from '@/i18n/translate';
import { DISABLED_OPACITY } from '@/ui/controlColors';
import { IconButton, type IconButtonProps } from '@/ui/IconButton';
import { showToast } from '@/ui/toast';

import { useSpeech } from './useSpeech';

type Appearance = Pick<IconButtonProps, 'variant' | 'style'>;

interface SpeakButtonProps extends Appearance {
  content: LocalizedText;
  label: string;
}

export function SpeakButton({ content, label, variant, style }: SpeakButtonProps): ReactNode {
  const translate = useTranslate();
  const { isPlaying, hasNoVoice, togglePlayback } = useSpeech(content);
  if (hasNoVoice) {
    const hint = translate('speech.noVoice');
    // It is disabled for playback, but still takes the tap that asks why.
    return (
      <IconButton
        icon={VolumeOff}
        variant={variant}
        label={label}
        accessibilityState={{ disabled: true }}
        accessibilityHint={hint}
        onPress={() => showToast({ kind: 'warning', message: hint })}
        style={[style, { opacity: DISABLED_OPACITY }]}
      />
    );
  }
  return (
    <IconButton
      icon={isPlaying ? Square : Volume2}
      isFilled={isPlaying}
      variant={variant}
      label={isPlaying ? translate('speech.stop') : label}
      onPress={togglePlayback}
      style={style}
    />
  );
}

export function SpeakIdiomButton({
  idiom,
  ...appearance
}: Appearance & { idiom: Pick<IdiomSummary, 'text' | 'speechText'> }): ReactNode {
  const translate = useTranslate();
  return (
    <SpeakButton
      content={{ text: idiom.speechText ?? idiom.text, language: 'zh-Hant' }}
      label={translate('speech.playIdiom', { idiom: idiom.text })}
      {...appearance}
    />
  );
}
