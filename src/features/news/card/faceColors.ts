/** The palette names and control variants of each face of a card. */
export const FACE_COLORS = {
  positive: {
    surface: 'surface',
    panel: 'positiveSurface',
    inset: 'inset',
    text: 'text',
    textMuted: 'textMuted',
    emphasis: 'positiveText',
    badge: 'primary',
    button: 'inset',
    plainButton: 'plain',
  },
  negative: {
    surface: 'negativeSurface',
    panel: 'negativeInset',
    inset: 'negativeInset',
    text: 'negativeText',
    textMuted: 'negativeTextMuted',
    emphasis: 'highlight',
    badge: 'negative',
    button: 'negativeInset',
    plainButton: 'plainLight',
  },
} as const;
