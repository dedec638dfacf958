import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { configureApi } from '@/api/client';
import { watchConnectivity } from '@/api/connectivity';
import { restoreSession } from '@/features/account/restoreSession';
import { restoreStories } from '@/features/news/storiesQuery';
import { type Services, useServices } from '@/services/Services';
import { loadOwner } from '@/storage/ownerSwitch';
import { loadSettings } from '@/storage/settings';
import { loadFonts } from '@/ui/fonts';

/** Reads what the first screen needs from the phone. It waits for no request. */
async function loadStoredState(services: Services): Promise<void> {
  configureApi(services.apiUrl);
  await Promise.all([loadFonts(), loadSettings(), loadOwner(), restoreStories()]);
  await restoreSession(services);
}

/** Returns whether the app can render, and throws a start-up failure to the error boundary. */
export function useStartup(): boolean {
  const services = useServices();
  const [outcome, setOutcome] = useState<{ error?: unknown } | null>(null);

  useEffect(() => watchConnectivity(), []);
  useEffect(() => {
    loadStoredState(services)
      .then(
        () => setOutcome({}),
        (error: unknown) => setOutcome({ error }),
      )
      .finally(hideSplashScreen);
  }, [services]);

  if (outcome?.error) throw outcome.error;
  return outcome !== null;
}
