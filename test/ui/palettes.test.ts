import { THEME_COLORS } from '@/storage/settings';
import { TINTS } from '@/ui/Badge';
import { CONTROL_COLORS } from '@/ui/controlColors';
import { buildPalette } from '@/ui/palettes';

const PLAIN_SURFACES = ['background', 'surface', 'inset', 'primarySurface', 'positiveSurface'];
const FEEDBACK_SURFACES = ['correctSurface', 'incorrectSurface'];
const BACKGROUNDS_BY_TEXT_COLOR = {
  text: [...PLAIN_SURFACES, ...FEEDBACK_SURFACES],
  textMuted: [...PLAIN_SURFACES, ...FEEDBACK_SURFACES],
  link: PLAIN_SURFACES,
  positiveText: PLAIN_SURFACES,
  correctText: PLAIN_SURFACES,
  incorrectText: PLAIN_SURFACES,
  onPrimaryMuted: ['primary', 'primaryDark'],
  highlight: ['primary', 'primaryDark', 'negativeSurface', 'negativeInset'],
  negativeText: ['negativeSurface', 'negativeInset', 'negativeSeal'],
  negativeTextMuted: ['negativeSurface', 'negativeInset'],
  onHighlight: ['highlight'],
  onLink: ['link'],
};
const PAIRS = [
  ...Object.values(TINTS),
  ...Object.values(CONTROL_COLORS).filter(({ background }) => background !== null),
  ...Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([foreground, backgrounds]) =>
    backgrounds.map((background) => ({ foreground, background })),
  ),
];

function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors: string[]) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'] as const)('%s', (colorScheme) => {
  it.each(THEME_COLORS)('holds every text pair of the %s palette to 4.5:1', (themeColor) => {
    const palette = buildPalette(themeColor, colorScheme);

    const failingPairs = PAIRS.filter(
      ({ foreground, background }) =>
        !(getContrastRatio(palette[foreground], palette[background]) >= 4.5),
    );

    expect(failingPairs).toEqual([]);
  });
});
