import { TorusGeometry, type Vector3Tuple } from 'three';

import { CHARACTER_COLORS as COLORS } from '../../colors';
import { createPart, type Part } from '../parts';
import { createRod, createSmallSphere, createSphere } from '../primitives';
import { buildEyes, buildFace } from './face';
import type { CharacterModel, Limb, Motion } from './model';

export interface Coat {
  furColor: string;
  /** The color of the chest, the paws and the muzzle. */
  accentColor: string;
  collarColor: string;
}

function getStrideAngle({ timeSeconds, walkWeight }: Motion, direction: number): number {
  return direction * 0.6 * walkWeight * Math.sin(timeSeconds * 9);
}

function buildLegs({ furColor, accentColor }: Coat): Limb[] {
  const parts = [
    createRod(furColor, [0, 0.06, 0], [0, -0.32, 0], 0.11, 0.09),
    createSmallSphere(accentColor, [0.115, 0.1, 0.135], [0, -0.32, 0.02]),
  ];
  const createLeg = (pivot: Vector3Tuple, direction: number): Limb => ({
    pivot,
    parts,
    getRotation: (motion) => [getStrideAngle(motion, direction), 0, 0],
  });
  const wavingLeg: Limb = {
    pivot: [0.19, 0.41, 0.26],
    parts,
    getRotation: (motion) => [
      getStrideAngle(motion, 1),
      -0.6 * motion.speakWeight,
      1.85 * motion.speakWeight + 0.35 * motion.greetWeight * Math.sin(motion.timeSeconds * 16),
    ],
  };
  return [
    wavingLeg,
    createLeg([-0.18, 0.41, 0.22], -1),
    createLeg([0.18, 0.41, -0.27], -1),
    createLeg([-0.18, 0.41, -0.27], 1),
  ];
}

/** What cats and dogs share. `features` are added to the head. */
export function buildQuadruped(
  coat: Coat,
  features: Part[],
  tail: Omit<Limb, 'pivot'>,
): CharacterModel {
  const torso = createSphere(coat.furColor, [0.33, 0.3, 0.47], [0, 0.47, -0.04]);
  const chest = createSmallSphere(coat.accentColor, [0.19, 0.19, 0.14], [0, 0.41, 0.32]);
  const collar = createPart(new TorusGeometry(0.25, 0.055, 4, 12), coat.collarColor, {
    position: [0, 0.6, 0.23],
    rotation: [2, 0, 0],
  });
  const bell = createSmallSphere(COLORS.gold, 0.07, [0, 0.44, 0.5]);
  return {
    body: [torso, chest, collar, bell],
    headCenter: [0, 0.95, 0.22],
    head: [...buildFace(coat.furColor), ...features],
    eyes: buildEyes(),
    limbs: [...buildLegs(coat), { ...tail, pivot: [0, 0.58, -0.42] }],
    greeting: { hopHeight: 0.2, bowAngle: 0, bodyYaw: 0.7 },
  };
}
