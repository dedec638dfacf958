import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import type { IdiomSummary } from '@/api/generated/types.gen';
import type { LocalizedText } from '@/core/languages';
import { useTranslate } from '@/i18n/translate';
import { IconButton, type IconButtonProps } from '@/ui/IconButton';
import { layout } from '@/ui/layout';
import { showToast } from '@/ui/toast';

import { useSpeech } from './useSpeech';

type Appearance = Partial<Pick<IconButtonProps, 'icon' | 'isFilled' | 'variant' | 'style'>>;

interface SpeakButtonProps extends Appearance {
  content: LocalizedText;
  label: string;
}

export function SpeakButton({
  content,
  icon = Volume2,
  isFilled,
  style,
  ...props
}: SpeakButtonProps): ReactNode {
  const translate = useTranslate();
  const { isPlaying, hasNoVoice, togglePlayback } = useSpeech(content);
  if (hasNoVoice) {
    const hint = translate('speech.noVoice');
    // A disabled view takes no touch on Android, so its parent takes the tap that asks why.
    return (
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => showToast({ kind: 'warning', message: hint })}
        style={[layout.center, styles.hintTarget, style]}
      >
        <IconButton {...props} disabled icon={VolumeOff} accessibilityHint={hint} />
      </Pressable>
    );
  }
  return (
    <IconButton
      {...props}
      icon={isPlaying ? Square : icon}
      isFilled={isPlaying || isFilled}
      label={isPlaying ? translate('speech.stop') : props.label}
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

const styles = StyleSheet.create({
  hintTarget: { pointerEvents: 'box-only' },
});
