import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { Provider } from '@/api/generated/types.gen';
import { queryClient } from '@/api/queryClient';
import { discardedNotes } from '@/storage/discardedNotes';
import { editFavorite, favorites } from '@/storage/favorites';
import { queuedWrites } from '@/storage/writeQueue';

import { fakeAsyncStorage } from '../fakes/asyncStorage';
import { setAppState } from '../fakes/device';
import { pressButton } from '../interactions';
import { server } from '../server/server';

export const IDIOM_ID = '未雨綢繆';

export async function navigateTo(url: string) {
  await act(async () => router.navigate(url));
}

export async function pressProviderButton(provider: Provider = 'google') {
  await navigateTo('/sheets/sign-in');
  await pressButton(provider);
}

/** Google signs in to the account `alice`, and Apple to `bob`. */
export async function signIn(provider: Provider = 'google') {
  await pressProviderButton(provider);
  await screen.findByText(/^Signed in as/);
  await waitForSync();
}

export async function signOut() {
  await navigateTo('/sheets/sign-out');
  await pressButton('Sign out');
  await screen.findByText('Signed out');
}

export function waitForSync() {
  return waitFor(() => {
    expect(queuedWrites.listRecords()).toHaveLength(0);
    expect(queryClient.isFetching()).toBe(0);
  });
}

export async function saveNote(note: string, idiomId = IDIOM_ID) {
  await act(() => editFavorite({ idiomId, note, deleted: false }));
}

export async function returnToForeground() {
  await setAppState('background');
  await setAppState('active');
}

export async function expireSession() {
  server.accounts.accountsByToken.clear();
  await returnToForeground();
  await screen.findAllByText('Your sign-in has expired');
}

export function listNotes() {
  return favorites.listRecords().map((favorite) => favorite.note);
}

export function listDiscardedNotes() {
  return discardedNotes.listRecords().map((discarded) => discarded.note);
}

export function listServerNotes(userId = 'alice') {
  const account = server.accounts.getAccount(userId);
  return account.listFavorites().map((favorite) => favorite.note);
}

export function dumpStorage() {
  return JSON.stringify([...fakeAsyncStorage.rows]);
}

/** Replaces the handler of `route`; returns the function that restores it. */
export function replaceHandler(route: string, handler) {
  const originalHandler = server.handlers[route];
  server.handlers[route] = handler;
  return () => void (server.handlers[route] = originalHandler);
}

/** Lets the server handle requests to `route`, and delays their answers until `releaseReplies`. */
export function delayReplies(route: string) {
  const handler = server.handlers[route];
  const resolvers: (() => void)[] = [];
  const restoreHandler = replaceHandler(route, (request) => {
    const reply = handler(request);
    return new Promise((resolve) => resolvers.push(() => resolve(reply)));
  });
  return {
    waitForRequest: () => waitFor(() => expect(resolvers).not.toHaveLength(0)),
    async releaseReplies() {
      restoreHandler();
      await act(async () => resolvers.forEach((resolve) => resolve()));
    },
  };
}
