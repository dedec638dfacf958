import { getLocales } from 'expo-localization';
import { z } from 'zod';
import { create } from 'zustand';

import { LANGUAGES, matchLanguage } from '@/core/languages';
import { MAX_SPEECH_RATE, MIN_SPEECH_RATE } from '@/core/voices';

import { listKeys, readRows, writeRows } from './rows';

export const THEME_MODES = ['system', 'light', 'dark'] as const;
export const THEME_COLORS = ['blue', 'green', 'purple', 'brown'] as const;

const settingsSchema = z.object({
  studentMode: z.boolean(),
  themeMode: z.enum(THEME_MODES),
  themeColor: z.enum(THEME_COLORS),
  uiLang: z.enum(LANGUAGES),
  voiceId: z.string().nullable(),
  rate: z.number().min(MIN_SPEECH_RATE).max(MAX_SPEECH_RATE),
  reminderTime: z.object({ hour: z.int(), minute: z.int() }).nullable(),
  newsLayout: z.enum(['cards', 'list']),
  hasSeenWelcome: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

function buildDefaultSettings(): Settings {
  return {
    studentMode: false,
    themeMode: 'system',
    themeColor: 'blue',
    uiLang: matchLanguage(getLocales().map((locale) => locale.languageTag)),
    voiceId: null,
    rate: 1,
    reminderTime: null,
    newsLayout: 'cards',
    hasSeenWelcome: false,
  };
}

// One row a setting, so that a corrupt row cannot reset the others, student mode among them.
function getSettingKey(name: string): string {
  return `settings/${name}`;
}

export const useSettings = create<Settings>(buildDefaultSettings);

export async function loadSettings(): Promise<void> {
  const keys = Object.keys(settingsSchema.shape).map(getSettingKey);
  const hasStudentModeRow = (await listKeys(getSettingKey('studentMode'))).length > 0;
  const storedSettings = await readRows(keys, settingsSchema.partial());
  useSettings.setState(Object.assign(buildDefaultSettings(), ...storedSettings));
  // A row that cannot be read may have held `true`, and a student must not see more by accident.
  if (hasStudentModeRow && !storedSettings.some((row) => 'studentMode' in row)) {
    await updateSettings({ studentMode: true });
  }
}

export function updateSettings(changes: Partial<Settings>): Promise<boolean> {
  useSettings.setState(changes);
  return writeRows(
    Object.entries(changes).map(([name, value]) => [getSettingKey(name), { [name]: value }]),
  );
}
