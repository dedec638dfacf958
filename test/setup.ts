/* eslint-disable @typescript-eslint/no-require-imports -- jest.mock factories cannot use imports. */
import 'react-native-gesture-handler/jestSetup';

import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

import { fakeAsyncStorage } from './fakes/asyncStorage';
import { resetDevice } from './fakes/device';
import { resetProcessState } from './processState';
import { server } from './server/server';

jest.mock('@react-native-async-storage/async-storage', () => ({
  __esModule: true,
  default: require('./fakes/asyncStorage').fakeAsyncStorage,
}));
jest.mock('expo-network', () => require('./fakes/device').fakeNetworkModule);
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => require('node:crypto').randomUUID(),
}));
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: jest.fn(() => false),
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
// iOS mounts a LogBox in each modal, and its timer updates it outside `act`.
jest.mock('react-native/Libraries/LogBox/LogBoxNotificationContainer', () => ({
  __esModule: true,
  default: () => null,
}));

configure({ asyncUtilTimeout: 15_000 });
notifyManager.setNotifyFunction(act);

beforeEach(async () => {
  await resetProcessState();
  fakeAsyncStorage.reset();
  resetDevice();
  server.reset();
});

afterEach(() => {
  jest.useRealTimers();
});

afterAll(resetProcessState);
