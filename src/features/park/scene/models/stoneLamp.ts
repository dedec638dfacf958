import { GARDEN_COLORS as COLORS } from '../../colors';
import { type Part, repeatRadially } from '../parts';
import { createBox, createLathe, createOctahedron } from '../primitives';

export function buildStoneLamp(): Part[] {
  const pedestal = createLathe(
    COLORS.rock,
    [
      [0.3, 0],
      [0.28, 0.1],
      [0.12, 0.16],
      [0.11, 0.4],
      [0.3, 0.5],
      [0, 0.52],
    ],
    6,
  );
  const firebox = { ...createBox(COLORS.lamp, [0.28, 0.36, 0.28], [0, 0.7, 0]), emission: 1 };
  const frame = repeatRadially([createBox(COLORS.rock, [0.06, 0.38, 0.06], [0.14, 0.7, 0.14])], 4);
  const cap = createLathe(
    COLORS.rockDark,
    [
      [0.2, 0.88],
      [0.36, 0.94],
      [0.14, 1.03],
      [0, 1.16],
    ],
    6,
  );
  const finial = createOctahedron(COLORS.rock, 0.08, [0, 1.19, 0]);
  return [pedestal, firebox, ...frame, cap, finial];
}
