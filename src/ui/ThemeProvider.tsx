import { type ReactNode, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { useSettings } from '@/storage/settings';

import { buildPalette } from './palettes';
import { ThemeContext } from './theme';

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const themeMode = useSettings((settings) => settings.themeMode);
  const themeColor = useSettings((settings) => settings.themeColor);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = themeMode === 'system' ? systemScheme : themeMode;
  const theme = useMemo(
    () => ({ colorScheme, palette: buildPalette(themeColor, colorScheme), allowFontScaling: true }),
    [themeColor, colorScheme],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
