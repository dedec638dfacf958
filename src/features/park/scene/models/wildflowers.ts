import { GARDEN_COLORS as COLORS } from '../../colors';
import { type Part, repeatRadially, transformParts } from '../parts';
import { createBlade, createOctahedron } from '../primitives';

export function buildGrassTuft(): Part[] {
  return [-1, 0, 1].map((side) =>
    createBlade(
      COLORS.grassDark,
      [0.04, 1, 0.14 - 0.02 * Math.abs(side)],
      [side * 0.03, 0, 0],
      [-2.2, -side * 0.8, 0],
    ),
  );
}

export function buildWildflowers(petalColor: string): Part[] {
  const petals = repeatRadially([createBlade(petalColor, [0.05, 1, 0.065])], 5);
  const flower = [...petals, createOctahedron(COLORS.gold, 0.04)];
  return [
    ...buildGrassTuft(),
    ...transformParts(flower, { position: [0.17, 0.14, 0.05], rotation: [0.6, 0, 0] }),
    ...transformParts(flower, { position: [-0.13, 0.1, 0.2], rotation: [0.6, 0, 0], scale: 0.8 }),
  ];
}
