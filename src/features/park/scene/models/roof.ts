import type { Vector3Tuple } from 'three';

import { GARDEN_COLORS as COLORS } from '../../colors';
import { createRange, divideInterval, type Part, repeatRadially } from '../parts';
import { createOctahedron, createStrip, createTube } from '../primitives';

const TILE_ROW_COUNT = 9;
const HALF_SIDE_ANGLE = Math.PI / 6;

interface RoofSize {
  topRadius: number;
  eaveRadius: number;
  height: number;
}

/** A hexagonal roof with upturned corners. Its eaves are at y = 0. */
export function buildRoof({ topRadius, eaveRadius, height }: RoofSize): Part[] {
  /** `across` runs from -1 to 1 between two ridges, and `down` from 0 at the top to 1 at the eave. */
  function getPoint(across: number, down: number, offsetY = 0): Vector3Tuple {
    const upturn = Math.abs(across) ** 2.4 * down ** 4;
    const radius = topRadius + (eaveRadius - topRadius) * down + 0.1 * upturn;
    return [
      across * radius * Math.sin(HALF_SIDE_ANGLE),
      height * Math.max(1 - down, 0) ** 1.7 + 0.2 * eaveRadius * upturn + offsetY,
      radius * Math.cos(HALF_SIDE_ANGLE),
    ];
  }

  function getSlope(rowIndex: number): Vector3Tuple[] {
    return divideInterval(0, 1, 4).map((down) =>
      getPoint((2 * rowIndex) / TILE_ROW_COUNT - 1, down),
    );
  }

  function getEave(offsetY: number): Vector3Tuple[] {
    return divideInterval(-1, 1, TILE_ROW_COUNT).map((across) => getPoint(across, 1, offsetY));
  }

  const tiles = createRange(TILE_ROW_COUNT).map((index) =>
    createStrip(index % 2 ? COLORS.roofLight : COLORS.roof, getSlope(index), getSlope(index + 1)),
  );
  const fascia = createStrip(COLORS.gold, getEave(0), getEave(-0.08));
  const ridgePoints = [0, 0.45, 0.85, 1.1].map((down) => getPoint(1, down, 0.03));
  const ridge = createTube(COLORS.roofRidge, ridgePoints, 0.06);
  const ridgeTip = createOctahedron(COLORS.gold, 0.1, getPoint(1, 1.1, 0.05));
  return repeatRadially([...tiles, fascia, ridge, ridgeTip], 6);
}
