import AudioLines from 'lucide-react-native/icons/audio-lines';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactNode } from 'react';

import { formatRate } from '@/core/voices';
import { useTranslate } from '@/i18n/translate';
import { useSettings } from '@/storage/settings';
import { LinkRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';

import { openSpeechSheet } from './openSpeechSheet';
import { useSelectedVoiceName } from './useVoiceOptions';

export function SpeechSection(): ReactNode {
  const translate = useTranslate();
  const voiceName = useSelectedVoiceName();
  const rate = useSettings((settings) => settings.rate);
  return (
    <Section title={translate('speech.title')}>
      <LinkRow
        icon={AudioLines}
        title={translate('speech.voice')}
        value={voiceName}
        onPress={() => openSpeechSheet()}
      />
      <LinkRow
        icon={Gauge}
        title={translate('speech.speed')}
        value={formatRate(rate)}
        onPress={() => openSpeechSheet()}
      />
    </Section>
  );
}
