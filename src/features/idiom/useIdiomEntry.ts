import { type QueryKey, useQuery } from '@tanstack/react-query';

import { getErrorCode } from '@/api/errors';
import type { IdiomDetail, IdiomSummary } from '@/api/generated/types.gen';
import { queryClient } from '@/api/queryClient';
import { applySummary, type IdiomEntry } from '@/core/idiomEntries';
import { isIdiomVisible } from '@/core/studentFilter';
import { applyBundledPolarity } from '@/features/catalog/bundledPolarity';
import { catalogQuery } from '@/features/catalog/catalogQuery';
import { useKnownIdioms } from '@/features/catalog/useCatalog';
import { BUNDLED_IDIOMS } from '@/features/park/bundledIdioms';
import { useSettings } from '@/storage/settings';

import { deleteDetails, downloadDetail, readDetail } from './detailCache';

const STALE_TIME_MS = 60_000;

interface DetailResult {
  /** Undefined when the dictionary has no such idiom. */
  detail: IdiomDetail | undefined;
  isFromServer: boolean;
}

export interface IdiomEntryState {
  /** Undefined while nothing is known of the idiom, and when student mode hides it. */
  entry: IdiomEntry | undefined;
  /** The state of the whole entry. With `loading` or `failed`, `entry` is at most a summary. */
  status: 'loading' | 'failed' | 'settled' | 'hidden';
  error: unknown;
  retryRequest: () => void;
}

/** Puts the phone's copy on screen during the request. It stays there if the request fails. */
async function restoreDetail(id: string, queryKey: QueryKey): Promise<void> {
  const detail = (await readDetail(id)) ?? BUNDLED_IDIOMS.get(id);
  if (!detail) return;
  queryClient.setQueryData<DetailResult>(
    queryKey,
    { detail, isFromServer: false },
    { updatedAt: 0 },
  );
}

async function loadDetail(id: string, queryKey: QueryKey): Promise<DetailResult> {
  if (!queryClient.getQueryData(queryKey)) await restoreDetail(id, queryKey);
  try {
    return { detail: applyBundledPolarity(await downloadDetail(id)), isFromServer: true };
  } catch (error) {
    if (getErrorCode(error) !== 'not_found') throw error;
    await deleteDetails([id]);
    return { detail: BUNDLED_IDIOMS.get(id), isFromServer: false };
  }
}

function buildEntry(
  result: DetailResult | undefined,
  summary: IdiomSummary | undefined,
  dictionaryVersions: Record<string, string> | undefined,
): IdiomEntry | undefined {
  if (!summary || result?.isFromServer) return result?.detail;
  if (result?.detail) return applySummary(result.detail, summary);
  return { dictionaryVersion: dictionaryVersions?.[summary.dictionary], ...summary };
}

export function useIdiomEntry(id: string): IdiomEntryState {
  const studentMode = useSettings((settings) => settings.studentMode);
  const summary = useKnownIdioms().get(id);
  const catalog = useQuery({ ...catalogQuery, enabled: false });
  const { data, error, refetch } = useQuery({
    queryKey: ['idiom', id],
    queryFn: ({ queryKey }) => loadDetail(id, queryKey),
    staleTime: STALE_TIME_MS,
  });
  const request = { error, retryRequest: (): void => void refetch() };
  const entry = buildEntry(data, summary, catalog.data?.dictionaryVersions);
  // After a correction either copy can be the outdated one, so each labelled copy must be visible.
  const labelledCopies = [summary, data?.detail].filter((copy) => copy?.polarity);
  if (entry && ![entry, ...labelledCopies].every((copy) => isIdiomVisible(copy, studentMode))) {
    return { ...request, entry: undefined, status: 'hidden' };
  }
  if (data) return { ...request, entry, status: 'settled' };
  // Offline, the request fails before the catalog has been read from the disk.
  const isAwaitingCatalog = !entry && catalog.isLoading;
  return { ...request, entry, status: error && !isAwaitingCatalog ? 'failed' : 'loading' };
}
