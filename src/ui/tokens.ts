export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const radius = {
  header: 26,
  card: 24,
  option: 20,
  button: 18,
  chip: 14,
  bubbleCorner: 6,
  round: 999,
} as const;

export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 58;
export const OPTION_HEIGHT = 62;

/** The largest system text scale for text in headers, tab bars and other fixed-height controls. */
export const MAX_CHROME_FONT_SCALE = 1.3;

export const durationMs = { fast: 120, normal: 200, slow: 380 } as const;

export const idiomSize = { hero: 48, large: 40, medium: 28, small: 23 } as const;

export const fontFamily = {
  heading: 'Fredoka_600SemiBold',
  body: 'NunitoSans_400Regular',
  bodyBold: 'NunitoSans_700Bold',
  kai: 'QuebaoKai',
} as const;
