import { CircleGeometry, SplineCurve, Vector2, type Vector2Tuple } from 'three';

import type { Random } from '@/core/random';

import { GARDEN_COLORS as COLORS } from '../../colors';
import { createPart, type Part, type Transform } from '../parts';

const STONE_SPACING = 0.82;
const STONE_SHAPE = new CircleGeometry(1, 7).rotateX(-Math.PI / 2);

/** Flat stepping stones along a route of `[x, z]` points. */
export function buildStonePath(route: Vector2Tuple[], random: Random): Part[] {
  const curve = new SplineCurve(route.map((point) => new Vector2(...point)));
  return curve
    .getSpacedPoints(Math.round(curve.getLength() / STONE_SPACING))
    .flatMap((point, index) => {
      const x = point.x + (index % 2 ? 0.1 : -0.1);
      const transform: Transform = {
        scale: [0.44 + random() * 0.12, 1, 0.35],
        rotation: [0, (index % 2) * Math.PI + (random() - 0.5) * 0.7, 0],
      };
      const edge = createPart(STONE_SHAPE, COLORS.pavingEdge, {
        ...transform,
        position: [x, 0, point.y + 0.09],
      });
      const top = createPart(STONE_SHAPE, COLORS.paving, {
        ...transform,
        position: [x, 0, point.y],
      });
      return [edge, top];
    });
}
