import type { ReactNode } from 'react';

import { useTranslate } from '@/i18n/translate';
import { updateSettings, useSettings } from '@/storage/settings';
import { Switch } from '@/ui/Switch';

export function StudentModeSwitch(): ReactNode {
  const translate = useTranslate();
  const isOn = useSettings((settings) => settings.studentMode);
  return (
    <Switch
      label={translate('settings.studentMode.title')}
      value={isOn}
      onChange={(studentMode) => updateSettings({ studentMode })}
    />
  );
}
