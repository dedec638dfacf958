import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import SettingsIcon from 'lucide-react-native/icons/settings';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatTimeOfDay } from '@/core/dates';
import { AccountCard } from '@/features/account/AccountCard';
import { useSyncStatusLabel } from '@/features/account/useSyncStatusLabel';
import { useReminder } from '@/features/settings/useReminder';
import { useTranslate } from '@/i18n/translate';
import { useSettings } from '@/storage/settings';
import { useSyncStateField } from '@/storage/syncStates';
import { Card } from '@/ui/Card';
import { Header } from '@/ui/Header';
import { IconButton } from '@/ui/IconButton';
import { LinkRow } from '@/ui/ListRow';
import { Screen, ScreenBody } from '@/ui/Screen';
import { spacing } from '@/ui/tokens';

import { StatsCard } from './StatsCard';

function openSettings(): void {
  router.navigate('/settings');
}

export function MeScreen(): ReactNode {
  const translate = useTranslate();
  const displayName = useSyncStateField('displayName');
  const syncStatus = useSyncStatusLabel();
  const studentMode = useSettings((settings) => settings.studentMode);
  const { activeTime } = useReminder();
  return (
    <Screen>
      <Header
        title={translate('common.tabs.me')}
        subtitle={`${displayName ?? translate('me.guest')} · ${syncStatus}`}
        actions={
          <IconButton
            icon={SettingsIcon}
            variant="header"
            label={translate('settings.title')}
            onPress={openSettings}
          />
        }
      />
      <ScreenBody>
        <StatsCard />
        <AccountCard />
        <Card style={styles.links}>
          <LinkRow
            icon={Trophy}
            title={translate('me.leaderboard')}
            onPress={() => router.navigate('/leaderboard')}
          />
          <LinkRow
            icon={GraduationCap}
            title={translate('settings.studentMode.title')}
            value={translate(studentMode ? 'common.on' : 'common.off')}
            onPress={openSettings}
          />
          <LinkRow
            icon={Bell}
            title={translate('settings.reminder.title')}
            value={activeTime ? formatTimeOfDay(activeTime) : translate('common.off')}
            onPress={openSettings}
          />
        </Card>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: { gap: spacing.xs, paddingVertical: spacing.sm },
});
