import { screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { accountFakes } from '../fakes/accountServices';
import { fakeAsyncStorage } from '../fakes/asyncStorage';
import { setOnline } from '../fakes/device';
import { pressButton } from '../interactions';
import { renderApp, restartApp } from '../renderApp';
import { buildErrorReply, CAPTIVE_PORTAL_REPLY } from '../server/http';
import { server } from '../server/server';
import {
  delayReplies,
  dumpStorage,
  navigateTo,
  pressProviderButton,
  replaceHandler,
  returnToForeground,
  signIn,
} from './steps';

const GUEST_STATUS = 'Guest · saved on this phone';
const SIGNED_IN_STATUS = 'alice-nickname · synced';

function findStatus(status: string) {
  return screen.findByText(status, { includeHiddenElements: true });
}

function waitForNoSession() {
  return waitFor(() => expect(server.accounts.accountsByToken.size).toBe(0));
}

beforeEach(() => renderApp('/me'));

it('closes the sheet and shows the account', async () => {
  await pressButton('Sign in');
  await pressButton('google');

  expect(await screen.findByText(SIGNED_IN_STATUS)).toBeOnTheScreen();
  expect(screen.getByText('Signed in with Google')).toBeOnTheScreen();
});

it('sends the provider’s whole credential', async () => {
  const credential = { idToken: 'bob', nonce: 'nonce', authorizationCode: 'code' };
  accountFakes.apple.requestCredential.mockResolvedValue(credential);

  await signIn('apple');

  const [request] = server.listRequests('POST /auth/login');
  expect(request.body).toEqual({ provider: 'apple', ...credential });
});

it('keeps the session token only in the token store', async () => {
  await signIn();

  expect(accountFakes.tokenStore.serializedTokens).toContain('session-token-1');
  expect(dumpStorage()).not.toContain('session-token-1');
});

it('is still signed in after a restart', async () => {
  await signIn();

  await restartApp('/me');

  expect(await findStatus(SIGNED_IN_STATUS)).toBeOnTheScreen();
});

it('revokes a token that outlived a reinstall, and starts as a guest', async () => {
  await signIn();

  fakeAsyncStorage.reset();
  await restartApp('/me');

  await waitForNoSession();
  expect(await findStatus(GUEST_STATUS)).toBeOnTheScreen();
});

it('hides a provider that the phone does not support', async () => {
  accountFakes.apple.checkAvailability.mockResolvedValue(false);

  await navigateTo('/sheets/sign-in');

  expect(await screen.findByRole('button', { name: 'google' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'apple' })).toBeNull();
});

it('offers no provider while offline', async () => {
  await navigateTo('/sheets/sign-in');

  await setOnline(false);

  expect(await screen.findByText('You’re offline. Connect to sign in.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'google' })).toBeNull();
});

it('is silent when the provider’s dialog is cancelled', async () => {
  accountFakes.google.requestCredential.mockResolvedValue(null);

  await pressProviderButton();

  expect(await screen.findByRole('button', { name: 'google' })).toBeOnTheScreen();
  expect(screen.queryByText(/Sign-in didn’t go through/)).toBeNull();
});

it.each([
  ['a timeout', 'POST /auth/login', () => Promise.reject(new AxiosError('', 'ECONNABORTED'))],
  ['a refusal', 'POST /auth/login', () => buildErrorReply(401, 'invalid_id_token')],
  ['a captive portal', 'POST /auth/login', () => CAPTIVE_PORTAL_REPLY],
  ['a failed first pull', 'GET /sync', () => buildErrorReply(503)],
])('stays a guest and says so after %s', async (_name, route, handler) => {
  replaceHandler(route, handler);

  await pressProviderButton();

  expect(await screen.findByText(/^Sign-in didn’t go through\. \w/)).toBeOnTheScreen();
  expect(await findStatus(GUEST_STATUS)).toBeOnTheScreen();
});

it('stays a guest when the token store cannot be written', async () => {
  jest.spyOn(accountFakes.tokenStore, 'writeTokens').mockRejectedValue(new Error('keystore error'));

  await pressProviderButton();

  expect(await screen.findByText('Sign-in didn’t go through.')).toBeOnTheScreen();
  expect(await findStatus(GUEST_STATUS)).toBeOnTheScreen();
});

it('signs in from the toast’s retry', async () => {
  const restoreHandler = replaceHandler('POST /auth/login', () => buildErrorReply(503));
  await pressProviderButton();
  await screen.findByText(/Sign-in didn’t go through/);
  restoreHandler();

  await pressButton('Try again');

  expect(await findStatus(SIGNED_IN_STATUS)).toBeOnTheScreen();
});

it('cancels and revokes a sign-in whose sheet is closed', async () => {
  const login = delayReplies('POST /auth/login');
  await pressProviderButton();
  await login.waitForRequest();

  await pressButton('Close');
  await login.releaseReplies();

  await waitForNoSession();
  expect(await findStatus(GUEST_STATUS)).toBeOnTheScreen();
});

it('does not revoke the new token when the app returns to the foreground during sign-in', async () => {
  const pull = delayReplies('GET /sync');
  await pressProviderButton();
  await pull.waitForRequest();

  await returnToForeground();
  await pull.releaseReplies();

  await findStatus(SIGNED_IN_STATUS);
  expect(server.listRequests('POST /auth/logout')).toEqual([]);
});
