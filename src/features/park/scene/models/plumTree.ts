import { Vector3, type Vector3Tuple } from 'three';

import type { Random } from '@/core/random';

import { GARDEN_COLORS as COLORS } from '../../colors';
import { applyEmission, createRange, type Part } from '../parts';
import { createIcosahedron, createIcosphere, createRod } from '../primitives';

const KNEE: Vector3Tuple = [-0.18, 0.75, 0];
const FORK: Vector3Tuple = [0.12, 1.4, 0];
const CROWNS: { center: Vector3Tuple; radius: number; color: string }[] = [
  { center: [0.05, 3.05, -0.1], radius: 0.8, color: COLORS.blossom },
  { center: [1.1, 2.45, 0.15], radius: 0.62, color: COLORS.blossomLight },
  { center: [-0.95, 2.35, 0.25], radius: 0.66, color: COLORS.blossom },
  { center: [0.35, 2.3, -0.85], radius: 0.6, color: COLORS.blossomDark },
];

export function buildPlumTree(random: Random): Part[] {
  const trunk = [
    createRod(COLORS.bark, [0, -0.1, 0], KNEE, 0.24, 0.16),
    createIcosahedron(COLORS.bark, 0.18, KNEE),
    createRod(COLORS.bark, KNEE, FORK, 0.16, 0.12),
    createIcosahedron(COLORS.bark, 0.15, FORK),
  ];
  const boughs = CROWNS.flatMap(({ center, radius, color }) => {
    const branch = createRod(COLORS.bark, FORK, center, 0.1, 0.04);
    const crown = createIcosphere(color, [radius, radius * 0.76, radius], center, [
      0,
      random() * 3,
      0,
    ]);
    const sprays = createRange(5).map((index) => {
      const offset = new Vector3().setFromSphericalCoords(
        radius * 0.92,
        0.8 + random(),
        index * 1.26 + random(),
      );
      const position = offset
        .setY(offset.y * 0.76)
        .add(new Vector3(...center))
        .toArray();
      const sprayColor = index % 2 ? COLORS.blossom : COLORS.blossomLight;
      return createIcosahedron(sprayColor, radius * (0.28 + random() * 0.16), position, [
        index,
        index,
        0,
      ]);
    });
    const blossoms = applyEmission([crown, ...sprays], 0.13);
    return [branch, ...blossoms];
  });
  return [...trunk, ...boughs];
}
