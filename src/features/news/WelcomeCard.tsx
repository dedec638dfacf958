import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { StudentModeSwitch } from '@/features/settings/StudentModeSwitch';
import { useTranslate } from '@/i18n/translate';
import { updateSettings, useSettings } from '@/storage/settings';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { layout } from '@/ui/layout';
import { MagpieAvatar } from '@/ui/mascots/MagpieAvatar';
import { Text } from '@/ui/Text';
import { createStyles } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

/** The first-launch tip. It scrolls with the stories, so it never blocks them. */
export function WelcomeCard({ style }: { style: StyleProp<ViewStyle> }): ReactNode {
  const styles = useStyles();
  const translate = useTranslate();
  const hasSeenWelcome = useSettings((settings) => settings.hasSeenWelcome);
  const studentMode = useSettings((settings) => settings.studentMode);
  if (hasSeenWelcome) return null;
  return (
    <Card style={[styles.card, style]}>
      <View style={styles.introduction}>
        <MagpieAvatar size={56} pose="cheering" />
        <View style={layout.fill}>
          <Text role="heading" variant="heading">
            {translate('news.welcome.title')}
          </Text>
          <Text variant="caption">
            {translate(studentMode ? 'news.welcome.studentMessage' : 'news.welcome.message')}
          </Text>
        </View>
      </View>
      <View style={[layout.wrappingRow, styles.actions]}>
        <View style={[layout.row, layout.shrink]}>
          <StudentModeSwitch />
          <Text variant="label" style={layout.shrink}>
            {translate('settings.studentMode.title')}
          </Text>
        </View>
        <Button
          variant="surface"
          size="compact"
          label={translate('common.gotIt')}
          onPress={() => updateSettings({ hasSeenWelcome: true })}
        />
      </View>
    </Card>
  );
}

const useStyles = createStyles((palette) => ({
  card: { gap: spacing.sm, paddingVertical: spacing.md, backgroundColor: palette.primarySurface },
  introduction: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  actions: { justifyContent: 'space-between' },
}));
