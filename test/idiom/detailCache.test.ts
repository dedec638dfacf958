import { onlineManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import {
  downloadDetail,
  listStoredDetailIds,
  markDetailViewed,
  MAX_VIEWED_COUNT,
  pruneDetails,
  readDetail,
} from '@/features/idiom/detailCache';
import { useFavoriteDetailPrefetch } from '@/features/idiom/useFavoriteDetailPrefetch';
import { favorites } from '@/storage/favorites';
import { loadOwner } from '@/storage/ownerSwitch';

import { buildFavorite } from '../builders';
import { buildErrorReply } from '../server/http';
import { server } from '../server/server';
import { ENTRY } from './fixtures';

const DETAIL_ROUTE = 'GET /idioms/{id}';

function storeFavorites(idiomIds: string[]) {
  return act(() => favorites.putRecords(idiomIds.map((idiomId) => buildFavorite({ idiomId }))));
}

function buildIds(count: number) {
  return Array.from({ length: count }, (_, index) => `idiom-${index}`);
}

beforeEach(async () => {
  server.content.idioms.push(ENTRY);
  await loadOwner();
});

describe('pruning', () => {
  async function viewEntryBefore(laterViewCount: number) {
    await downloadDetail(ENTRY.id);
    for (const id of [ENTRY.id, ...buildIds(laterViewCount)]) await markDetailViewed(id);
  }

  it('keeps the oldest entry within the limit', async () => {
    await viewEntryBefore(MAX_VIEWED_COUNT - 1);

    await pruneDetails();

    expect(await listStoredDetailIds()).toEqual([ENTRY.id]);
  });

  it('deletes an entry beyond the limit', async () => {
    await viewEntryBefore(MAX_VIEWED_COUNT);

    await pruneDetails();

    expect(await listStoredDetailIds()).toEqual([]);
  });

  it('keeps a starred entry beyond the limit', async () => {
    await viewEntryBefore(MAX_VIEWED_COUNT);
    await storeFavorites([ENTRY.id]);

    await pruneDetails();

    expect(await listStoredDetailIds()).toEqual([ENTRY.id]);
  });
});

describe('prefetch', () => {
  const advanceSeconds = (seconds: number) =>
    act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
  const countRequests = () => server.listRequests(DETAIL_ROUTE).length;

  beforeEach(() => {
    jest.useFakeTimers();
    renderHook(useFavoriteDetailPrefetch);
  });

  it('stores the entry of a favorite that was never opened', async () => {
    await storeFavorites([ENTRY.id]);

    await advanceSeconds(1);

    expect(await readDetail(ENTRY.id)).toEqual(ENTRY);
  });

  it('does not request a stored entry', async () => {
    await downloadDetail(ENTRY.id);
    await storeFavorites([ENTRY.id]);

    await advanceSeconds(5);

    expect(countRequests()).toBe(1);
  });

  it('sends 10 requests in 3 seconds for 5,000 favorites', async () => {
    server.handlers[DETAIL_ROUTE] = ({ params }) => ({ data: { ...ENTRY, id: params.id } });
    await storeFavorites(buildIds(5000));

    await advanceSeconds(3);

    expect(countRequests()).toBe(10);
  });

  it('waits a minute after a server error', async () => {
    server.handlers[DETAIL_ROUTE] = () => buildErrorReply(503);
    await storeFavorites(buildIds(10));

    await advanceSeconds(90);

    expect(countRequests()).toBe(2);
  });

  it('requests an unknown idiom only once', async () => {
    await storeFavorites(['查無此語']);
    await advanceSeconds(1);

    await storeFavorites([ENTRY.id]);
    await advanceSeconds(120);

    expect(server.listRequests(DETAIL_ROUTE).map(({ params }) => params.id)).toEqual([
      '查無此語',
      ENTRY.id,
    ]);
  });

  it('waits for a connection', async () => {
    act(() => onlineManager.setOnline(false));
    await storeFavorites([ENTRY.id]);
    await advanceSeconds(5);
    expect(countRequests()).toBe(0);

    act(() => onlineManager.setOnline(true));
    await advanceSeconds(1);

    expect(countRequests()).toBe(1);
  });
});
