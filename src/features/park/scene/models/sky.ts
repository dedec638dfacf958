import { CircleGeometry, PlaneGeometry } from 'three';

import { GARDEN_COLORS as COLORS } from '../../colors';
import { createPart, type Part, transformParts } from '../parts';

const SKY_Z = -18;
const PUFF_SHAPE = new CircleGeometry(1, 10, 0, Math.PI);
// prettier-ignore
const CLOUDS: [x: number, y: number, scale: number][] = [
  [-17, 4.2, 1], [-11.5, 4.8, 0.8], [-6, 4.7, 0.75], [-1.3, 2.85, 0.7], [1.6, 4.8, 0.6], [6.2, 4.4, 0.9], [12, 4.6, 1], [17, 4, 0.8],
];

/** The shader draws the gradient and the sun on this plane. */
export function buildSky(): Part[] {
  return [createPart(new PlaneGeometry(90, 30), COLORS.white, { position: [0, 5, SKY_Z] })];
}

export function buildClouds(): Part[] {
  const cloud = [
    createPart(PUFF_SHAPE, COLORS.white, { scale: 0.45, position: [-0.85, 0, 0] }),
    createPart(PUFF_SHAPE, COLORS.white, { scale: 0.75 }),
    createPart(PUFF_SHAPE, COLORS.white, { scale: 0.52, position: [0.85, 0, 0] }),
    createPart(PUFF_SHAPE, COLORS.white, { scale: 0.28, position: [1.45, 0, 0] }),
  ];
  return CLOUDS.flatMap(([x, y, scale]) =>
    transformParts(cloud, { position: [x, y, SKY_Z + 0.3], scale }),
  );
}
