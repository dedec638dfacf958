import { render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { type Services, ServicesContext } from '@/services/Services';
import { flushRows } from '@/storage/rowWriter';
import { type Settings, updateSettings } from '@/storage/settings';

import { createFakeServices } from './fakes/services';
import { resetProcessState } from './processState';

const APP_DIRECTORY = path.resolve(__dirname, '../app');

// Jest has no `require.context`.
const routeContext = Object.assign(
  (key: string) => jest.requireActual(path.join(APP_DIRECTORY, key)),
  {
    id: APP_DIRECTORY,
    resolve: (key: string) => key,
    keys: () =>
      readdirSync(APP_DIRECTORY, { recursive: true, encoding: 'utf8' })
        .filter((fileName) => fileName.endsWith('.tsx'))
        .map((fileName) => `./${fileName}`),
  },
);

interface LaunchOptions {
  settings?: Partial<Settings>;
  services?: Partial<Services>;
}

/** Launches the whole app at `url`, on whatever the fake storage and the fake server hold. */
export async function renderApp(url = '/', options: LaunchOptions = {}) {
  const services = { ...createFakeServices(), ...options.services };
  await updateSettings({ hasSeenWelcome: true, ...options.settings });
  render(
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} location={url} />
    </ServicesContext>,
  );
  await waitFor(() => expect(screen.queryAllByRole('button')).not.toHaveLength(0));
  return services as ReturnType<typeof createFakeServices>;
}

/** Closes the app once its writes have settled, and launches it again. */
export async function restartApp(url = '/', options: LaunchOptions = {}) {
  screen.unmount();
  await flushRows();
  await resetProcessState();
  return renderApp(url, options);
}
