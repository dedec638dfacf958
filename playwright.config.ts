import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, APP_PORT, APP_URL } from './e2e/support/addresses';
import { CHROMIUM_LAUNCH_OPTIONS } from './tools/chromium';

const DEV_SERVER = '.venv/bin/python -m dev';
const DATABASE_OPTION = '--database quebao_test_e2e';
const reuseExistingServer = process.env.E2E_REUSE_SERVERS === '1';

export default defineConfig({
  tsconfig: './tsconfig.json',
  // The tests share one database and one test account for each provider.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    timezoneId: 'Asia/Taipei',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e/scenes', testMatch: '*.scenes.ts', fullyParallel: true },
  ],
  webServer: [
    {
      command: [
        `${DEV_SERVER} seed-database ${DATABASE_OPTION} --reset`,
        `${DEV_SERVER} run-api ${DATABASE_OPTION} --port ${API_PORT}`,
      ].join(' && '),
      cwd: 'server',
      url: `${API_URL}/health`,
      timeout: 180_000,
      reuseExistingServer,
    },
    {
      command: `npx expo start dev --no-dev --port ${APP_PORT}`,
      env: {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_PUBLIC_DEV_API_PORT: `${API_PORT}`,
      },
      url: APP_URL,
      timeout: 600_000,
      reuseExistingServer,
    },
  ],
});
