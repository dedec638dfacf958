import type { ColorName } from './palettes';

interface ControlColors {
  background: ColorName | null;
  foreground: ColorName;
}

export const CONTROL_COLORS = {
  /** The one main action of a screen. */
  accent: { background: 'accent', foreground: 'onAccent' },
  primary: { background: 'primary', foreground: 'onPrimary' },
  /** On a `primary` header. */
  header: { background: 'primaryDark', foreground: 'onPrimary' },
  soft: { background: 'primarySurface', foreground: 'link' },
  /** On the screen's background. */
  surface: { background: 'surface', foreground: 'link' },
  /** Inside a card. */
  inset: { background: 'inset', foreground: 'link' },
  plain: { background: null, foreground: 'link' },
  muted: { background: null, foreground: 'textMuted' },
  negativeInset: { background: 'negativeInset', foreground: 'negativeText' },
  /** On any dark surface. */
  plainLight: { background: null, foreground: 'onPrimary' },
} as const satisfies Record<string, ControlColors>;

export type ControlVariant = keyof typeof CONTROL_COLORS;

export const DISABLED_OPACITY = 0.45;
