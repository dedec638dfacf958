import { CHARACTER_COLORS as COLORS } from '../../colors';
import { mirrorParts } from '../parts';
import { createSmallSphere, createSphere, createTube } from '../primitives';
import { buildDog } from './dog';
import type { CharacterModel } from './model';

export function buildBrownDog(): CharacterModel {
  const ear = createSphere(COLORS.brownDark, [0.13, 0.31, 0.19], [0.47, 0, 0.04], [0, 0, 0.3]);
  const eyebrow = createSmallSphere(
    COLORS.cream,
    [0.05, 0.032, 0.02],
    [0.18, 0.16, 0.33],
    [-0.4, 0.4, 0],
  );
  const blaze = createSmallSphere(COLORS.cream, [0.06, 0.2, 0.07], [0, 0.08, 0.345], [-0.25, 0, 0]);
  const tail = [
    createTube(
      COLORS.brownDark,
      [
        [0, -0.04, 0.04],
        [0, 0.1, -0.15],
        [0, 0.34, -0.2],
      ],
      0.07,
    ),
    createSmallSphere(COLORS.cream, [0.08, 0.12, 0.08], [0, 0.37, -0.2]),
  ];
  const coat = { furColor: COLORS.brown, accentColor: COLORS.cream, collarColor: COLORS.blue };
  return buildDog(coat, [...mirrorParts([ear, eyebrow]), blaze], tail);
}
