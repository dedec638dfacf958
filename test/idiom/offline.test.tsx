import { screen } from '@testing-library/react-native';

import { listStoredDetailIds } from '@/features/idiom/detailCache';
import { BUNDLED_IDIOMS } from '@/features/park/bundledIdioms';

import { networkState, setOnline } from '../fakes/device';
import { pressButton } from '../interactions';
import { renderApp, restartApp } from '../renderApp';
import { buildErrorReply, CAPTIVE_PORTAL_REPLY } from '../server/http';
import { server } from '../server/server';
import { ENTRY, ENTRY_PATH, EXAMPLE_TRANSLATION, openEntry, waitForQueries } from './fixtures';

const DETAIL_ROUTE = 'GET /idioms/{id}';

async function restartOffline() {
  networkState.isConnected = false;
  await restartApp(ENTRY_PATH);
  await waitForQueries();
}

async function storeCatalog() {
  server.content.idioms.push(ENTRY);
  await renderApp();
  await screen.findByText('City adds twelve pumping stations');
  await waitForQueries();
}

it('shows the summary while the entry is loading', async () => {
  server.content.idioms.push(ENTRY);
  server.handlers[DETAIL_ROUTE] = () => new Promise(() => {});

  await renderApp(ENTRY_PATH);

  expect(await screen.findByText(ENTRY.meaning)).toBeOnTheScreen();
});

it('opens a viewed idiom whole when offline', async () => {
  await openEntry();

  await restartOffline();

  expect(screen.getByText(EXAMPLE_TRANSLATION)).toBeOnTheScreen();
});

it('opens an unviewed idiom offline with its meaning and its source', async () => {
  await storeCatalog();

  await restartOffline();

  expect(screen.getByText(ENTRY.meaning)).toBeOnTheScreen();
  expect(screen.getByText('教育部《成語典》 2020_20260929')).toBeOnTheScreen();
});

it('loads the rest of the entry on reconnect', async () => {
  await storeCatalog();
  await restartOffline();

  await setOnline(true);

  expect(await screen.findByText(EXAMPLE_TRANSLATION)).toBeOnTheScreen();
});

it('opens an idiom of the park whole on a fresh offline install', async () => {
  const [bundled] = BUNDLED_IDIOMS.values();
  networkState.isConnected = false;

  await renderApp(`/idiom/${bundled.id}`);
  await waitForQueries();

  expect(screen.getByText(bundled.examplesByLang.en[0])).toBeOnTheScreen();
  expect(screen.queryByText(/^Offline/)).toBeNull();
});

it('says that the phone is offline when nothing is stored', async () => {
  networkState.isConnected = false;

  await openEntry();

  expect(screen.getByText(/the dictionary stays on your phone/)).toBeOnTheScreen();
});

it('retries after a server error', async () => {
  const handler = server.handlers[DETAIL_ROUTE];
  server.handlers[DETAIL_ROUTE] = () => buildErrorReply(503);
  await openEntry();
  server.handlers[DETAIL_ROUTE] = handler;

  await pressButton('Try again');

  expect(await screen.findByText(EXAMPLE_TRANSLATION)).toBeOnTheScreen();
});

it('keeps the stored entry when a captive portal answers', async () => {
  await openEntry();
  server.handlers[DETAIL_ROUTE] = () => CAPTIVE_PORTAL_REPLY;

  await restartApp(ENTRY_PATH);
  await waitForQueries();

  expect(screen.getByText(EXAMPLE_TRANSLATION)).toBeOnTheScreen();
});

it('replaces the stored entry with a corrected one', async () => {
  await openEntry({ examples: [] });
  server.content.idioms = [ENTRY];

  await restartApp(ENTRY_PATH);

  expect(await screen.findByText(EXAMPLE_TRANSLATION)).toBeOnTheScreen();
});

it('deletes a stored entry that the server has withdrawn', async () => {
  await openEntry();
  server.content.idioms.pop();

  await restartApp(ENTRY_PATH);
  await screen.findByText('Not in the dictionary');

  expect(await listStoredDetailIds()).toEqual([]);
});
