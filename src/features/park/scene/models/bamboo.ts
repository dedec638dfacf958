import type { Random } from '@/core/random';

import { GARDEN_COLORS as COLORS } from '../../colors';
import { createRange, type Part, transformParts } from '../parts';
import { createBlade, createRod } from '../primitives';

const STALK_COUNT = 6;
const SEGMENT_LENGTH = 0.72;

function buildLeafSpray(y: number, heading: number): Part[] {
  return [-0.65, 0, 0.65].map((spread) =>
    createBlade(
      spread ? COLORS.leaf : COLORS.leafDark,
      [0.1, 1, 0.42],
      [0, y, 0],
      [spread - 0.15, heading + spread, 0.7],
    ),
  );
}

function buildStalk(segmentCount: number, random: Random): Part[] {
  return createRange(segmentCount).flatMap((index) => {
    const top = (index + 1) * SEGMENT_LENGTH;
    const segment = createRod(COLORS.leaf, [0, top - SEGMENT_LENGTH, 0], [0, top - 0.06, 0], 0.06);
    const node = createRod(COLORS.sand, [0, top - 0.06, 0], [0, top, 0], 0.069);
    if (index < 2) return [segment, node];
    const heading = random() * 2 * Math.PI;
    return [segment, node, ...buildLeafSpray(top, heading), ...buildLeafSpray(top, heading + 2.8)];
  });
}

export function buildBamboo(random: Random): Part[] {
  return createRange(STALK_COUNT).flatMap((index) => {
    const heading = index * 2.4;
    const radius = 0.2 + index * 0.08;
    return transformParts(buildStalk(6 - (index % 3), random), {
      position: [Math.sin(heading) * radius, -random() * 0.4, Math.cos(heading) * radius],
      rotation: [radius * 0.2, heading, 0],
    });
  });
}
