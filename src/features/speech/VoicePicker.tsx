import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslate } from '@/i18n/translate';
import { updateSettings } from '@/storage/settings';
import { Banner } from '@/ui/Banner';
import { Icon } from '@/ui/Icon';
import { layout } from '@/ui/layout';
import { Skeleton, SkeletonBlock } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import { createStyles } from '@/ui/theme';
import { OPTION_HEIGHT, radius, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

import { useVoiceOptions } from './useVoiceOptions';

/** `onCommit` is called after the user picks a voice. */
export function VoicePicker({ onCommit }: { onCommit: () => void }): ReactNode {
  const styles = useStyles();
  const translate = useTranslate();
  const options = useVoiceOptions();
  if (!options) {
    return (
      <Skeleton>
        <SkeletonBlock height={OPTION_HEIGHT} />
        <SkeletonBlock height={OPTION_HEIGHT} />
      </Skeleton>
    );
  }
  if (options.length === 0) {
    return <Banner icon={VolumeOff} message={translate('speech.noMandarinVoice')} />;
  }
  return (
    <View role="radiogroup" aria-label={translate('speech.voice')} style={styles.options}>
      <Text role="heading" variant="bodyBold">
        {translate('speech.voice')}
      </Text>
      {options.map(({ id, name, description, isSelected }) => (
        <Touchable
          key={id}
          role="radio"
          aria-checked={isSelected}
          label={`${name}, ${description}`}
          onPress={() => {
            void updateSettings({ voiceId: id });
            onCommit();
          }}
          style={[layout.row, styles.option, isSelected && styles.selectedOption]}
        >
          <View style={layout.fill}>
            <Text variant="bodyBold">{name}</Text>
            <Text variant="caption" color="textMuted">
              {description}
            </Text>
          </View>
          <Icon icon={isSelected ? CircleCheck : Circle} color={isSelected ? 'link' : 'outline'} />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  options: { gap: spacing.sm },
  option: {
    minHeight: OPTION_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.option,
    backgroundColor: palette.inset,
  },
  selectedOption: { backgroundColor: palette.primarySurface },
}));
