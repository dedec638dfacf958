import { GARDEN_COLORS as COLORS } from '../../colors';
import { type Part, transformParts } from '../parts';
import { createLathe, createRod } from '../primitives';

/** A paper lantern that hangs from the origin. */
export function buildLantern(): Part[] {
  const cord = createRod(COLORS.bark, [0, 0.2, 0], [0, 0.42, 0], 0.015);
  const paper = createLathe(
    COLORS.lantern,
    [
      [0.1, -0.21],
      [0.22, -0.14],
      [0.26, 0],
      [0.22, 0.14],
      [0.1, 0.21],
    ],
    8,
  );
  const belly = createLathe(
    COLORS.lantern,
    [
      [0.24, -0.1],
      [0.275, 0],
      [0.24, 0.1],
    ],
    8,
  );
  const caps = createLathe(
    COLORS.gold,
    [
      [0.11, -0.26],
      [0.11, 0.26],
      [0, 0.26],
    ],
    6,
  );
  const tassel = createRod(COLORS.gold, [0, -0.52, 0], [0, -0.24, 0], 0.05, 0.015);
  const parts = [cord, { ...paper, emission: 0.55 }, { ...belly, emission: 1 }, caps, tassel];
  return transformParts(parts, { position: [0, -0.42, 0] });
}
