import { useQuery } from '@tanstack/react-query';

import { queryClient } from '@/api/queryClient';
import type { TimeOfDay } from '@/core/dates';
import { translateMessage } from '@/i18n/translate';
import { useServices } from '@/services/Services';
import { updateSettings, useSettings } from '@/storage/settings';
import { showRetryToast } from '@/ui/toast';

const PERMISSION_QUERY_KEY = ['notificationPermission'];
const DEFAULT_TIME = { hour: 20, minute: 0 };

interface Reminder {
  /** When the reminder fires: null if it is off or not permitted, undefined until that is known. */
  activeTime: TimeOfDay | null | undefined;
  isDenied: boolean;
  enableReminder: () => Promise<void>;
  /** Asks again while the system allows that, and otherwise opens its settings. */
  resolveDenial: () => Promise<void>;
}

export function useReminder(): Reminder {
  const { notificationPermission } = useServices();
  const reminderTime = useSettings((settings) => settings.reminderTime);
  // A query is fetched again on return to the foreground, which is how system settings are left.
  const { data: status } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: notificationPermission.getStatus,
    refetchOnMount: false,
    gcTime: Infinity,
  });

  async function enableReminder(): Promise<void> {
    try {
      queryClient.setQueryData(
        PERMISSION_QUERY_KEY,
        await notificationPermission.requestPermission(),
      );
      // The time is stored after a denial too, so that granting it later starts the reminder.
      await updateSettings({ reminderTime: reminderTime ?? DEFAULT_TIME });
    } catch {
      showRetryToast(translateMessage('settings.reminder.failed'), enableReminder);
    }
  }

  return {
    activeTime: status && (status === 'granted' ? reminderTime : null),
    // After one denial Android allows another request, and so reports `undetermined`.
    isDenied: status === 'denied' || (status === 'undetermined' && reminderTime !== null),
    enableReminder,
    resolveDenial: status === 'denied' ? notificationPermission.openSystemSettings : enableReminder,
  };
}
