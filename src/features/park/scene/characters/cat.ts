import { CHARACTER_COLORS as COLORS } from '../../colors';
import { mirrorParts, transformParts } from '../parts';
import { createRod, createSmallSphere, createTube } from '../primitives';
import type { CharacterModel } from './model';
import { buildQuadruped, type Coat } from './quadruped';

export function buildCat(coat: Coat): CharacterModel {
  const outerEar = createRod(coat.furColor, [0, -0.08, 0], [0, 0.32, 0], 0.22, 0.01);
  const innerEar = createRod(COLORS.blush, [0, 0, 0.1], [0, 0.25, 0.05], 0.11, 0.005);
  const ear = transformParts([outerEar, innerEar], {
    position: [0.25, 0.27, 0.04],
    rotation: [0.2, 0, -0.42],
    scale: [1, 1, 0.6],
  });
  const muzzle = createSmallSphere(coat.accentColor, [0.1, 0.075, 0.07], [0.07, -0.14, 0.35]);
  const whiskers = [-0.06, 0.04].map((rise) =>
    createRod(
      COLORS.white,
      [0.36, -0.1 + rise / 2, 0.2],
      [0.6, -0.1 + rise * 1.6, 0.22],
      0.012,
      0.006,
    ),
  );
  const nose = createSmallSphere(COLORS.tongue, [0.045, 0.032, 0.03], [0, -0.08, 0.41]);
  const tail = [
    createTube(
      coat.furColor,
      [
        [0, -0.04, 0.04],
        [0.04, 0.12, -0.2],
        [0.06, 0.42, -0.2],
        [0.14, 0.62, -0.28],
      ],
      0.075,
    ),
    createSmallSphere(coat.accentColor, 0.092, [0.14, 0.62, -0.28]),
  ];
  return buildQuadruped(coat, [...mirrorParts([...ear, muzzle, ...whiskers]), nose], {
    parts: tail,
    getRotation: ({ timeSeconds }) => [0, 0, 0.3 * Math.sin(timeSeconds * 1.8)],
  });
}
