import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { configureApi } from '@/api/client';
import { watchConnectivity } from '@/api/connectivity';
import { restoreSession } from '@/features/account/restoreSession';
import { commitAllNoteDrafts } from '@/features/idiom/note/noteActions';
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
  commitAllNoteDrafts();
}

interface Startup {
  status: 'loading' | 'ready' | 'failed';
  retryStartup: () => void;
}

export function useStartup(): Startup {
  const services = useServices();
  const [status, setStatus] = useState<Startup['status']>('loading');

  useEffect(() => watchConnectivity(), []);
  useEffect(() => {
    if (status !== 'loading') {
      hideSplashScreen();
      return;
    }
    loadStoredState(services).then(
      () => setStatus('ready'),
      (error: unknown) => {
        console.error('loadStoredState failed', error);
        setStatus('failed');
      },
    );
  }, [services, status]);

  return { status, retryStartup: () => setStatus('loading') };
}
