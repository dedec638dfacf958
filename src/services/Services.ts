import { createContext, use } from 'react';
import type { ColorSchemeName } from 'react-native';

import type { AdSlot } from './adSlot';
import type { CardSharer } from './cardSharer';
import type { FileExporter } from './fileExporter';
import type { IdentityProvider } from './identityProvider';
import type { NotificationPermission, ReminderScheduler, TimePicker } from './reminders';
import type { SpeechEngine } from './speechEngine';
import type { TokenStore } from './tokenStore';

/** Everything that has a second implementation. The entry point chooses them. */
export interface Services {
  apiUrl: string;
  AdSlot: AdSlot;
  cardSharer: CardSharer;
  fileExporter: FileExporter;
  identityProviders: readonly IdentityProvider[];
  notificationPermission: NotificationPermission;
  reminderScheduler: ReminderScheduler;
  /** Sets the color scheme of what the system draws, such as dialogs and scroll indicators. */
  setNativeColorScheme: (colorScheme: ColorSchemeName) => void;
  speechEngine: SpeechEngine;
  TimePicker: TimePicker;
  tokenStore: TokenStore;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}
