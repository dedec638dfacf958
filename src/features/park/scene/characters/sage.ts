import { SphereGeometry, type Vector3Tuple } from 'three';

import { CHARACTER_COLORS as COLORS } from '../../colors';
import { createPart, mirrorParts, type Part } from '../parts';
import { createBox, createLathe, createRod, createSmallSphere, createTube } from '../primitives';
import { buildEyes, buildFace } from './face';
import type { CharacterModel, Limb } from './model';

export interface Costume {
  robeColor: string;
  trimColor: string;
  hairColor: string;
}

export const SHOULDER_Y = 1;

/** A wide sleeve from `shoulder` to `wrist`, with its hand. */
export function buildArm(costume: Costume, shoulder: Vector3Tuple, wrist: Vector3Tuple): Part[] {
  const [x, y, z] = wrist;
  return [
    createSmallSphere(costume.robeColor, 0.135, shoulder),
    createRod(costume.robeColor, shoulder, [x, y - 0.04, z - 0.08], 0.125, 0.16),
    createSmallSphere(costume.robeColor, [0.18, 0.28, 0.18], [x, y - 0.12, z - 0.1]),
    createSmallSphere(costume.trimColor, [0.13, 0.22, 0.08], [x, y - 0.1, z + 0.02]),
    createSmallSphere(COLORS.skin, 0.085, [x, y, z + 0.1]),
  ];
}

function buildRobe({ robeColor, trimColor }: Costume): Part[] {
  const gown = createLathe(
    robeColor,
    [
      [0.48, 0.12],
      [0.39, 0.45],
      [0.34, 0.75],
      [0.31, 1],
      [0.14, 1.2],
    ],
    14,
  );
  const hem = createLathe(
    trimColor,
    [
      [0.51, 0.02],
      [0.48, 0.14],
    ],
    14,
  );
  const sash = createLathe(
    COLORS.gold,
    [
      [0.385, 0.58],
      [0.36, 0.72],
    ],
    14,
  );
  const sashEnd = createBox(COLORS.gold, [0.14, 0.4, 0.03], [0, 0.41, 0.41], [-0.24, 0, 0]);
  const lapel = createTube(
    trimColor,
    [
      [0.17, 1.16, 0.1],
      [0.14, 1, 0.28],
      [0, 0.72, 0.34],
    ],
    0.05,
  );
  const shoe = createSmallSphere(COLORS.ink, [0.11, 0.07, 0.14], [0.16, 0.06, 0.45]);
  return [gown, hem, sash, sashEnd, ...mirrorParts([lapel, shoe])];
}

/** What the ancient figures share. `features` are added to the head. */
export function buildSage(costume: Costume, features: Part[], limbs: Limb[]): CharacterModel {
  const hair = createPart(
    new SphereGeometry(1, 16, 5, 0, 2 * Math.PI, 0, Math.PI / 2),
    costume.hairColor,
    {
      scale: [0.485, 0.43, 0.43],
      rotation: [-0.8, 0, 0],
    },
  );
  const ear = createSmallSphere(COLORS.skin, [0.07, 0.1, 0.06], [0.46, -0.04, 0.06]);
  const nose = createSmallSphere(COLORS.skinDark, [0.055, 0.045, 0.05], [0, -0.07, 0.4]);
  const smile = createTube(
    COLORS.crimson,
    [
      [-0.06, -0.19, 0.37],
      [0, -0.22, 0.38],
      [0.06, -0.19, 0.37],
    ],
    0.018,
  );
  return {
    body: buildRobe(costume),
    headCenter: [0, 1.5, 0.02],
    head: [...buildFace(COLORS.skin), hair, ...mirrorParts([ear]), nose, smile, ...features],
    eyes: buildEyes(),
    limbs,
    greeting: { hopHeight: 0, bowAngle: 0.3, bodyYaw: 0 },
  };
}
