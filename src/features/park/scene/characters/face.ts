import { CHARACTER_COLORS as COLORS } from '../../colors';
import { mirrorParts, type Part } from '../parts';
import { createSmallSphere, createSphere } from '../primitives';

/** Every character has this skull, so that the same features fit all of them. */
export function buildFace(color: string): Part[] {
  const skull = createSphere(color, [0.46, 0.4, 0.4]);
  const blush = createSmallSphere(
    COLORS.blush,
    [0.07, 0.045, 0.02],
    [0.3, -0.11, 0.28],
    [0.25, 0.65, 0],
  );
  return [skull, ...mirrorParts([blush])];
}

export function buildEyes(): Part[] {
  const pupil = createSmallSphere(
    COLORS.ink,
    [0.055, 0.072, 0.035],
    [0.18, 0.01, 0.375],
    [0, 0.35, 0],
  );
  const highlights = [-0.195, 0.165].map((x) =>
    createSmallSphere(COLORS.white, 0.02, [x, 0.04, 0.405]),
  );
  return [...mirrorParts([pupil]), ...highlights];
}
