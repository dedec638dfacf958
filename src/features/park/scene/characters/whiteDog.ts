import { CHARACTER_COLORS as COLORS } from '../../colors';
import { mirrorParts } from '../parts';
import { createSmallSphere, createSphere } from '../primitives';
import { buildDog } from './dog';
import type { CharacterModel } from './model';

export function buildWhiteDog(): CharacterModel {
  const ear = createSphere(COLORS.charcoal, [0.13, 0.23, 0.14], [0.42, 0.19, 0.08], [-0.2, 0, 0.7]);
  const eyePatch = createSmallSphere(
    COLORS.skinDark,
    [0.125, 0.14, 0.04],
    [-0.19, 0.03, 0.345],
    [-0.08, -0.4, 0],
  );
  const forelock = [-0.06, 0.05].map((x) =>
    createSmallSphere(COLORS.white, [0.06, 0.11, 0.06], [x, 0.4, 0.1], [0.3, 0, -x * 7]),
  );
  const tail = [
    createSmallSphere(COLORS.white, 0.12, [0, 0.06, -0.08]),
    createSmallSphere(COLORS.charcoal, 0.16, [0, 0.24, -0.08]),
  ];
  const coat = { furColor: COLORS.white, accentColor: COLORS.cream, collarColor: COLORS.red };
  return buildDog(coat, [...mirrorParts([ear]), eyePatch, ...forelock], tail);
}
