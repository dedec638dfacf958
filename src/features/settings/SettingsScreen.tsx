import { router } from 'expo-router';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';

import { AccountSection } from '@/features/account/AccountSection';
import { SpeechSection } from '@/features/speech/SpeechSection';
import { useTranslate } from '@/i18n/translate';
import { Card } from '@/ui/Card';
import { Header } from '@/ui/Header';
import { LinkRow, ListRow } from '@/ui/ListRow';
import { Screen, ScreenBody } from '@/ui/Screen';
import { Section } from '@/ui/Section';

import { AppearanceSection } from './AppearanceSection';
import { LanguageSection } from './LanguageSection';
import { ReminderRows } from './ReminderRows';
import { StudentModeSwitch } from './StudentModeSwitch';

export function SettingsScreen(): ReactNode {
  const translate = useTranslate();
  return (
    <Screen>
      <Header hasBackButton title={translate('settings.title')} />
      <ScreenBody>
        <Section title={translate('settings.learning')}>
          <ListRow
            icon={GraduationCap}
            title={translate('settings.studentMode.title')}
            description={translate('settings.studentMode.description')}
          >
            <StudentModeSwitch />
          </ListRow>
          <ReminderRows />
        </Section>
        <AppearanceSection />
        <LanguageSection />
        <SpeechSection />
        <AccountSection />
        <Card>
          <LinkRow
            icon={Info}
            title={translate('about.title')}
            onPress={() => router.navigate('/about')}
          />
        </Card>
      </ScreenBody>
    </Screen>
  );
}
