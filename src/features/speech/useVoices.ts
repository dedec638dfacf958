import { useQuery, type UseQueryOptions } from '@tanstack/react-query';

import { queryClient } from '@/api/queryClient';
import type { Voice } from '@/core/voices';
import { useServices } from '@/services/Services';
import type { SpeechEngine } from '@/services/speechEngine';

const QUERY_KEY = ['voices'];
const LIST_TIMEOUT_MS = 2000;

/** Rejects when the list is empty or late, as it is while Android's engine starts. */
function fetchVoices(engine: SpeechEngine): Promise<Voice[]> {
  return new Promise((resolve, reject) => {
    const rejectAsEmpty = (): void => reject(new Error('listVoices returned no voice'));
    const timer = setTimeout(rejectAsEmpty, LIST_TIMEOUT_MS);
    engine
      .listVoices()
      .then((voices) => (voices.length > 0 ? resolve(voices) : rejectAsEmpty()), reject)
      .finally(() => clearTimeout(timer));
  });
}

function buildVoicesQuery(engine: SpeechEngine): UseQueryOptions<Voice[]> {
  return {
    queryKey: QUERY_KEY,
    queryFn: () => fetchVoices(engine),
    retry: 2,
    retryDelay: 500,
    retryOnMount: false,
    // The user can add or remove a voice only while the app is in the background.
    refetchOnMount: false,
    gcTime: Infinity,
  };
}

export function loadVoices(engine: SpeechEngine): Promise<Voice[]> {
  return queryClient.ensureQueryData(buildVoicesQuery(engine));
}

/** The installed voices, or undefined until the engine has answered or timed out. */
export function useVoices(): Voice[] | undefined {
  const { data, isFetched } = useQuery(buildVoicesQuery(useServices().speechEngine));
  return data ?? (isFetched ? [] : undefined);
}
