import type { Settings } from '@/storage/settings';

export type ColorScheme = 'light' | 'dark';
export type ThemeColor = Settings['themeColor'];

const LIGHT_NEUTRALS = {
  background: '#F7F1E5',
  surface: '#FFFFFF',
  /** A recessed area inside a `surface` card. */
  inset: '#F7F1E5',
  divider: '#E9E1D0',
  outline: '#868CA1',
  text: '#1A2033',
  textMuted: '#596078',
  accent: '#C93F27',
  onAccent: '#FFFFFF',
  highlight: '#FFD25A',
  onHighlight: '#1A2033',
  onPrimary: '#FFF9EE',
  positiveSurface: '#FDECE3',
  positiveText: '#A8321C',
  negativeSurface: '#272D42',
  negativeInset: '#373F5A',
  negativeSeal: '#596283',
  negativeText: '#FFF9EE',
  negativeTextMuted: '#BCC2D8',
  correctSurface: '#E2F4D2',
  correctText: '#2F6A12',
  incorrectSurface: '#FDEBC4',
  incorrectText: '#7D5000',
  /** Text on a control that is filled with `link`. */
  onLink: '#FFF9EE',
  scrim: '#0A0D1699',
};

const DARK_NEUTRALS: typeof LIGHT_NEUTRALS = {
  ...LIGHT_NEUTRALS,
  background: '#10141F',
  surface: '#1C2232',
  inset: '#10141F',
  divider: '#2E364C',
  outline: '#727A96',
  text: '#F1F0EA',
  textMuted: '#A4ABC2',
  accent: '#FF8A6B',
  onAccent: '#2B0D05',
  positiveSurface: '#3A2622',
  positiveText: '#FFB09A',
  negativeSurface: '#332E52',
  negativeInset: '#211D39',
  negativeTextMuted: '#C6C4E0',
  correctSurface: '#22361A',
  correctText: '#B5E48C',
  incorrectSurface: '#3B2F12',
  incorrectText: '#FFD27A',
  onLink: '#10141F',
  scrim: '#000000B3',
};

// `sky`, `farHill` and `nearHill` stay light in dark mode, since the magpie needs a light backdrop.
const THEME_TONES = {
  blue: {
    shared: { onPrimaryMuted: '#C3D3FA', sky: '#E4ECFF', farHill: '#C6D6FA', nearHill: '#A9C1F5' },
    light: {
      primary: '#21449C',
      primaryDark: '#152C69',
      primarySurface: '#E4ECFF',
      link: '#21449C',
    },
    dark: {
      primary: '#1B3478',
      primaryDark: '#111F4A',
      primarySurface: '#26355E',
      link: '#9CBEFF',
    },
  },
  green: {
    shared: { onPrimaryMuted: '#B2E2CF', sky: '#DDF2E8', farHill: '#B9E2D0', nearHill: '#96D1B8' },
    light: {
      primary: '#12614A',
      primaryDark: '#0B4232',
      primarySurface: '#DDF2E8',
      link: '#12614A',
    },
    dark: {
      primary: '#0F4A3A',
      primaryDark: '#092E24',
      primarySurface: '#1B3E38',
      link: '#8FDCBE',
    },
  },
  purple: {
    shared: { onPrimaryMuted: '#E6C4EA', sky: '#F4E5F5', farHill: '#E5C9E8', nearHill: '#D5ADDA' },
    light: {
      primary: '#6B2F72',
      primaryDark: '#481D4E',
      primarySurface: '#F4E5F5',
      link: '#6B2F72',
    },
    dark: {
      primary: '#522558',
      primaryDark: '#341638',
      primarySurface: '#3F2B4D',
      link: '#E2AEEA',
    },
  },
  brown: {
    shared: { onPrimaryMuted: '#F0D2B4', sky: '#F6E6D5', farHill: '#EBCFB1', nearHill: '#DEB78E' },
    light: {
      primary: '#7A4420',
      primaryDark: '#522C13',
      primarySurface: '#F6E6D5',
      link: '#7A4420',
    },
    dark: {
      primary: '#5C341A',
      primaryDark: '#3A200F',
      primarySurface: '#41322A',
      link: '#F0BE8E',
    },
  },
};

type ThemeTones = (typeof THEME_TONES)[ThemeColor];
export type Palette = typeof LIGHT_NEUTRALS & ThemeTones['shared'] & ThemeTones[ColorScheme];
export type ColorName = keyof Palette;

export function buildPalette(themeColor: ThemeColor, colorScheme: ColorScheme): Palette {
  const tones = THEME_TONES[themeColor];
  const neutrals = colorScheme === 'dark' ? DARK_NEUTRALS : LIGHT_NEUTRALS;
  return { ...neutrals, ...tones.shared, ...tones[colorScheme] };
}
