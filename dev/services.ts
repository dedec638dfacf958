import { deviceSpeechEngine } from '@/services/device/speechEngine';
import type { Services } from '@/services/Services';

import { devCardSharer } from './cardSharer';
import { devFileExporter } from './fileExporter';
import { devIdentityProviders } from './identityProviders';
import { devReminderServices } from './reminders';
import { getDevApiUrl } from './runtime';
import { StubAdSlot } from './StubAdSlot';
import { devTokenStore } from './tokenStore';

export const devServices: Services = {
  apiUrl: getDevApiUrl(),
  AdSlot: StubAdSlot,
  cardSharer: devCardSharer,
  fileExporter: devFileExporter,
  identityProviders: devIdentityProviders,
  speechEngine: deviceSpeechEngine,
  tokenStore: devTokenStore,
  ...devReminderServices,
};
