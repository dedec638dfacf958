import type { Vector3Tuple } from 'three';

import { GARDEN_COLORS as COLORS } from '../../colors';
import type { Part } from '../parts';
import { createDodecahedron, createRod } from '../primitives';

const TIERS: { center: Vector3Tuple; radius: number }[] = [
  { center: [0.85, 2.3, 0.1], radius: 0.95 },
  { center: [-0.7, 2.9, 0], radius: 0.9 },
  { center: [0.25, 3.6, 0], radius: 0.85 },
];

export function buildPineTree(): Part[] {
  const trunk = createRod(COLORS.bark, [0, 0, 0], [0.2, 3.5, 0], 0.2, 0.08);
  const tiers = TIERS.flatMap(({ center: [x, y, z], radius }) => [
    createRod(COLORS.bark, [0.1, y - 0.7, 0], [x, y, z], 0.06),
    createDodecahedron(COLORS.pine, [radius, 0.3, radius * 0.8], [x, y, z]),
    createDodecahedron(
      COLORS.leafDark,
      [radius * 0.65, 0.26, radius * 0.55],
      [x, y + 0.2, z],
      [0, 1, 0],
    ),
  ]);
  return [trunk, ...tiers];
}
