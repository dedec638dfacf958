import type { Random } from '@/core/random';

import { GARDEN_COLORS as COLORS } from '../../colors';
import { type Part, transformParts } from '../parts';
import { createLathe } from '../primitives';

const BASE_Y = -3;
/** The peaks repeat at this interval along x. */
const PERIOD = 17;
// prettier-ignore
const RANGES: { color: string; z: number; peaks: [x: number, summitY: number][] }[] = [
  { color: COLORS.hillFar, z: -16.5, peaks: [[-7.4, 3.2], [-4.6, 3.6], [-2.6, 2.2], [0.4, 3.3], [2.4, 2.4], [5.2, 2.9], [7.4, 4]] },
  { color: COLORS.hillNear, z: -13.5, peaks: [[-8, 2.6], [-6, 3.9], [-4.2, 2.4], [-1, 2.7], [0.8, 1.9], [4.4, 2.2], [6.4, 3.3]] },
];

/** Karst peaks. They start below the lawn's far edge, which acts as the horizon. */
export function buildHills(random: Random): Part[] {
  return RANGES.flatMap(({ color, z, peaks }) => {
    const peak = createLathe(
      color,
      [
        [1.6, 0],
        [0.8, 0.5],
        [0.42, 0.82],
        [0.2, 0.96],
        [0, 1],
      ],
      7,
    );
    return [-PERIOD, 0, PERIOD].flatMap((offset) =>
      peaks.flatMap(([x, summitY]) =>
        transformParts(transformParts([peak], { rotation: [0, random() * 6, 0.04] }), {
          position: [x + offset, BASE_Y, z + random() * 0.5],
          scale: [1.8 + random() * 1.1, summitY - BASE_Y, 0.9],
        }),
      ),
    );
  });
}
