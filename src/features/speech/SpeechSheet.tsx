import { useLocalSearchParams } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';

import { buildSpeechText } from '@/core/voices';
import { useVisibleIdioms } from '@/features/catalog/useCatalog';
import { useTranslate } from '@/i18n/translate';
import { zhHant } from '@/i18n/zh-Hant';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';

import { SpeedPicker } from './SpeedPicker';
import { useSpeech } from './useSpeech';
import { VoicePicker } from './VoicePicker';

export function SpeechSheet(): ReactNode {
  const translate = useTranslate();
  const { idiomId } = useLocalSearchParams<{ idiomId?: string }>();
  const idiom = useVisibleIdioms().find(({ id }) => id === idiomId);
  const { isPlaying, hasNoVoice, startPlayback, togglePlayback } = useSpeech({
    text: idiom ? buildSpeechText(idiom.text, idiom) : zhHant.common.tagline,
    language: 'zh-Hant',
  });
  return (
    <Sheet
      title={translate('speech.title')}
      footer={
        <Button
          icon={isPlaying ? Square : Play}
          label={translate(isPlaying ? 'speech.stop' : 'speech.preview')}
          disabled={hasNoVoice}
          onPress={togglePlayback}
        />
      }
    >
      <SpeedPicker onCommit={startPlayback} />
      <VoicePicker onCommit={startPlayback} />
    </Sheet>
  );
}
