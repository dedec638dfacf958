import { Appearance } from 'react-native';

import { deviceSpeechEngine } from '@/services/device/speechEngine';
import type { Services } from '@/services/Services';

import { devCardSharer } from './cardSharer';
import { devFileExporter } from './fileExporter';
import { devIdentityProviders } from './identityProviders';
import { devReminderServices } from './reminders';
import { getDevApiUrl, isBrowser } from './runtime';
import { StubAdSlot } from './StubAdSlot';
import { devTokenStore } from './tokenStore';

export const devServices: Services = {
  apiUrl: getDevApiUrl(),
  AdSlot: StubAdSlot,
  cardSharer: devCardSharer,
  fileExporter: devFileExporter,
  identityProviders: devIdentityProviders,
  setNativeColorScheme: isBrowser ? () => undefined : Appearance.setColorScheme,
  speechEngine: deviceSpeechEngine,
  tokenStore: devTokenStore,
  ...devReminderServices,
};
