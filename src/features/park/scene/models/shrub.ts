import { Vector3 } from 'three';

import { GARDEN_COLORS as COLORS } from '../../colors';
import { createRange, type Part } from '../parts';
import { createDodecahedron, createIcosahedron, createIcosphere } from '../primitives';

export function buildShrub(flowerColor: string): Part[] {
  const foliage = [
    createIcosphere(COLORS.leaf, 0.55, [0, 0.2, 0]),
    createDodecahedron(COLORS.leafDark, 0.4, [0.55, 0.14, 0.05]),
    createDodecahedron(COLORS.leafLight, 0.32, [-0.5, 0.1, 0.2]),
  ];
  const flowers = createRange(7).map((index) => {
    const { x, y, z } = new Vector3().setFromSphericalCoords(0.55, 0.3 + index * 0.15, index * 2.4);
    return createIcosahedron(flowerColor, 0.085, [x, y + 0.2, Math.abs(z)], [index, index, 0]);
  });
  return [...foliage, ...flowers];
}
