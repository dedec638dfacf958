import { useEffect } from 'react';

import type { TimeOfDay } from '@/core/dates';
import { type Translate, useTranslate } from '@/i18n/translate';
import type { ReminderScheduler } from '@/services/reminders';
import { useServices } from '@/services/Services';
import { showRetryToast } from '@/ui/toast';

import { useReminder } from './useReminder';

function applyReminder(
  scheduler: ReminderScheduler,
  time: TimeOfDay | null,
  translate: Translate,
): void {
  const content = {
    title: translate('settings.reminder.notificationTitle'),
    body: translate('settings.reminder.notificationBody'),
    channelName: translate('settings.reminder.title'),
  };
  (time ? scheduler.schedule(time, content) : scheduler.cancel()).catch(() =>
    showRetryToast(translate('settings.reminder.failed'), () =>
      applyReminder(scheduler, time, translate),
    ),
  );
}

/** Schedules the reminder at launch, and whenever its time, permission or language changes. */
export function useReminderSchedule(): void {
  const { reminderScheduler } = useServices();
  const translate = useTranslate();
  const { activeTime } = useReminder();
  useEffect(() => {
    if (activeTime !== undefined) applyReminder(reminderScheduler, activeTime, translate);
  }, [reminderScheduler, activeTime, translate]);
}
