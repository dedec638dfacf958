import { Path, Shape, ShapeGeometry, Vector2 } from 'three';

import { GARDEN_COLORS as COLORS } from '../../colors';
import { createPart, type Part } from '../parts';
import { createDisc } from '../primitives';
import { getShoreline } from './pond';

const HALF_WIDTH = 30;
const BACK_Z = -10;
const FRONT_Z = 20;
// prettier-ignore
const PATCHES: [x: number, z: number, radius: number][] = [
  [-3.6, 4, 1.5], [-2.2, 7.6, 1.7], [2.4, 7.6, 1.6], [1, 6.4, 1.2], [-4.4, -1.4, 1.9],
  [5.8, 0.2, 1.6], [-7.5, 2, 2], [7.4, 5, 1.9], [-0.4, -4.2, 1.1], [-1, 11.5, 2],
];

export function buildLawn(): Part[] {
  const outline = new Shape()
    .moveTo(-HALF_WIDTH, BACK_Z)
    .lineTo(HALF_WIDTH, BACK_Z)
    .lineTo(HALF_WIDTH, FRONT_Z)
    .lineTo(-HALF_WIDTH, FRONT_Z);
  outline.holes.push(new Path(getShoreline(0.1).map(({ x, z }) => new Vector2(x, z))));
  const grass = createPart(new ShapeGeometry(outline), COLORS.grass, {
    rotation: [Math.PI / 2, 0, 0],
  });
  const patches = PATCHES.map(([x, z, radius]) => createDisc(COLORS.grassLight, radius, [x, 0, z]));
  return [grass, ...patches];
}
