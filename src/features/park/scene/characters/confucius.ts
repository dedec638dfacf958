import { CHARACTER_COLORS as COLORS } from '../../colors';
import { mirrorParts, type Part, transformParts } from '../parts';
import { createBox, createLathe, createRod, createSmallSphere } from '../primitives';
import type { CharacterModel, Limb } from './model';
import { buildArm, buildSage, SHOULDER_Y } from './sage';

const COSTUME = { robeColor: COLORS.crimson, trimColor: COLORS.brownDark, hairColor: COLORS.gray };

function buildScroll(): Part[] {
  const paper = createBox(COLORS.cream, [0.62, 0.34, 0.02]);
  const roller = createRod(COLORS.gold, [0.32, -0.23, 0], [0.32, 0.23, 0], 0.05);
  const writing = [0.14, 0.22, 0.17, 0.22].map((length, index) =>
    createBox(COLORS.ink, [0.03, length, 0.02], [index * 0.12 - 0.18, 0.11 - length / 2, 0.015]),
  );
  return [paper, ...mirrorParts([roller]), ...writing];
}

export function buildConfucius(): CharacterModel {
  const beard = transformParts(
    [
      createLathe(
        COLORS.white,
        [
          [0, -0.42],
          [0.12, -0.28],
          [0.22, -0.1],
          [0.22, 0],
          [0, 0.08],
        ],
        10,
      ),
    ],
    { position: [0, -0.27, 0.27], rotation: [-0.12, 0, 0], scale: [1, 1, 0.55] },
  );
  const moustache = createSmallSphere(
    COLORS.white,
    [0.13, 0.048, 0.05],
    [0.11, -0.16, 0.37],
    [0, 0.3, -0.45],
  );
  const eyebrow = createSmallSphere(
    COLORS.white,
    [0.115, 0.045, 0.045],
    [0.21, 0.14, 0.34],
    [0, 0.45, -0.3],
  );
  const topknot = createSmallSphere(COLORS.charcoal, [0.18, 0.2, 0.18], [0, 0.53, 0.03]);
  const hairpin = createRod(COLORS.gold, [-0.33, 0.54, 0.08], [0.33, 0.54, 0.08], 0.04, 0.02);
  const arms: Limb = {
    pivot: [0, SHOULDER_Y, 0],
    parts: [
      ...mirrorParts(buildArm(COSTUME, [0.27, 0, 0], [0.4, -0.26, 0.36])),
      ...transformParts(buildScroll(), { position: [0, -0.3, 0.5], rotation: [-0.35, 0, 0] }),
    ],
    getRotation: ({ timeSeconds, greetWeight }) => [
      0.04 * Math.sin(timeSeconds * 1.5) - 0.35 * greetWeight,
      0,
      0,
    ],
  };
  return buildSage(
    COSTUME,
    [...beard, ...mirrorParts([moustache, eyebrow]), topknot, hairpin],
    [arms],
  );
}
