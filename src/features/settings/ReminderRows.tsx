import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';

import { useTranslate } from '@/i18n/translate';
import { useServices } from '@/services/Services';
import { updateSettings } from '@/storage/settings';
import { LinkRow, ListRow } from '@/ui/ListRow';
import { Switch } from '@/ui/Switch';

import { useReminder } from './useReminder';

export function ReminderRows(): ReactNode {
  const translate = useTranslate();
  const { TimePicker } = useServices();
  const { activeTime, isDenied, enableReminder, resolveDenial } = useReminder();
  const title = translate('settings.reminder.title');

  if (isDenied) {
    return (
      <LinkRow
        icon={BellOff}
        tint="incorrect"
        title={title}
        description={translate('settings.reminder.denied')}
        onPress={resolveDenial}
      />
    );
  }
  return (
    <>
      <ListRow icon={Bell} title={title}>
        <Switch
          label={title}
          value={Boolean(activeTime)}
          onChange={(isOn) => (isOn ? enableReminder() : updateSettings({ reminderTime: null }))}
        />
      </ListRow>
      {activeTime && (
        <ListRow icon={Clock} title={translate('settings.reminder.shortTime')}>
          <TimePicker
            label={translate('settings.reminder.time')}
            value={activeTime}
            onChange={(reminderTime) => updateSettings({ reminderTime })}
          />
        </ListRow>
      )}
    </>
  );
}
