import type { Random } from '@/core/random';

import { GARDEN_COLORS as COLORS } from '../../colors';
import { divideInterval, type Part } from '../parts';
import { createDodecahedron } from '../primitives';

/** A row of treetops along x, which hides the lawn's far edge. */
export function buildTreeLine(random: Random): Part[] {
  return divideInterval(-19, 19, 28).map((x, index) =>
    createDodecahedron(
      index % 2 ? COLORS.leafDark : COLORS.leaf,
      0.95 + random() * 0.35,
      [x, 0.1 + random() * 0.3, random() * 0.6],
      [random() * 3, random() * 3, 0],
    ),
  );
}
