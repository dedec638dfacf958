import {
  CatmullRomCurve3,
  RingGeometry,
  Vector3,
  type Vector2Tuple,
  type Vector3Tuple,
} from 'three';

import type { Random } from '@/core/random';

import { GARDEN_COLORS as COLORS } from '../../colors';
import { createPart, type Part } from '../parts';
import { createDisc, createDodecahedron, createStrip } from '../primitives';

const SHORE_SEGMENT_COUNT = 56;
// prettier-ignore
const SHORE_CONTROL_POINTS: Vector2Tuple[] = [
  [-1.1, 0.6], [-1.45, 2.2], [-0.9, 3.6], [0.8, 4.15], [2.4, 4.9], [4, 4.5], [4.3, 3], [3.2, 1.9],
  [1.9, 1.2], [1.6, -0.4], [0.8, -1.9], [-0.4, -2.7], [-1.4, -1.9], [-1.3, -0.6],
];
const SHORE = new CatmullRomCurve3(
  SHORE_CONTROL_POINTS.map(([x, z]) => new Vector3(x, 0, z)),
  true,
);

/** The closed shoreline, moved `offset` away from the water. */
export function getShoreline(offset: number): Vector3[] {
  return SHORE.getSpacedPoints(SHORE_SEGMENT_COUNT).map((point, index) => {
    const tangent = SHORE.getTangentAt((index % SHORE_SEGMENT_COUNT) / SHORE_SEGMENT_COUNT);
    return point.add(new Vector3(-tangent.z * offset, 0, tangent.x * offset));
  });
}

/** It is larger than the pond, and shows through the hole in the lawn. */
export function buildWater(): Part[] {
  return [createDisc(COLORS.water, [4.6, 1, 5.4], [1.2, 0, 1.4])];
}

export function buildShore(): Part[] {
  const getEdge = (offset: number): Vector3Tuple[] =>
    getShoreline(offset).map((point) => point.toArray());
  const foam = createStrip(COLORS.ripple, getEdge(-0.09), getEdge(0.02));
  const bank = createStrip(COLORS.sand, getEdge(0), getEdge(0.24));
  const ripples = [0.2, 0.36].map((radius) =>
    createPart(new RingGeometry(radius, radius + 0.025, 18), COLORS.ripple, {
      position: [2.3, 0, 2.5],
      rotation: [-Math.PI / 2, 0, 0],
    }),
  );
  return [foam, bank, ...ripples];
}

export function buildShoreRocks(random: Random): Part[] {
  return getShoreline(0.05)
    .filter((_, index) => index % 7 < 3)
    .map(({ x, z }, index) => {
      const radius = index % 3 === 1 ? 0.3 : 0.15 + random() * 0.07;
      const color = index % 2 ? COLORS.rock : COLORS.stone;
      return createDodecahedron(
        color,
        [radius, radius * 0.8, radius],
        [x, 0.06, z],
        [random(), random() * 3, 0],
      );
    });
}
