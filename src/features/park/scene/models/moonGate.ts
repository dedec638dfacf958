import {
  CircleGeometry,
  ExtrudeGeometry,
  RingGeometry,
  Shape,
  Vector2,
  type Vector3Tuple,
} from 'three';

import { GARDEN_COLORS as COLORS } from '../../colors';
import { createPart, divideInterval, mirrorParts, type Part, transformParts } from '../parts';
import { createBox, createRod, createStrip } from '../primitives';
import { buildLantern } from './lantern';

const HALF_LENGTH = 18;
const HALF_THICKNESS = 0.16;
const GATE_RADIUS = 1.2;
const GATE_CENTER_Y = 1.05;
const TILE_WIDTH = 0.3;
const FACE_Z = HALF_THICKNESS + 0.03;

/** The wall rises in a wave over the gate. */
function getWallHeight(x: number): number {
  return 1.85 + 1.05 * Math.exp(-((Math.abs(x) / 2) ** 3));
}

function buildWall(): Part {
  const offsets = [-HALF_LENGTH, ...divideInterval(-3.6, 3.6, 24), HALF_LENGTH];
  const sillAngle = Math.asin(GATE_CENTER_Y / GATE_RADIUS);
  const outline = new Shape(offsets.map((x) => new Vector2(x, getWallHeight(x))))
    .lineTo(HALF_LENGTH, 0)
    .absarc(0, GATE_CENTER_Y, GATE_RADIUS, -sillAngle, Math.PI + sillAngle)
    .lineTo(-HALF_LENGTH, 0);
  const shape = new ExtrudeGeometry(outline, { depth: 2 * HALF_THICKNESS, bevelEnabled: false });
  return createPart(shape, COLORS.plaster, { position: [0, 0, -HALF_THICKNESS] });
}

function buildCoping(): Part[] {
  function getGable(x: number): Vector3Tuple[] {
    const y = getWallHeight(x);
    return [
      [x, y - 0.04, 0.34],
      [x, y + 0.2, 0],
      [x, y - 0.04, -0.34],
    ];
  }
  return divideInterval(-HALF_LENGTH, HALF_LENGTH, (2 * HALF_LENGTH) / TILE_WIDTH).map((x, index) =>
    createStrip(
      index % 2 ? COLORS.slate : COLORS.slateLight,
      getGable(x),
      getGable(x + TILE_WIDTH),
    ),
  );
}

function buildLatticeWindow(): Part[] {
  const opening = createPart(new CircleGeometry(0.38, 6), COLORS.pine);
  const frame = createPart(new RingGeometry(0.38, 0.47, 6), COLORS.rockDark);
  const bars = [-0.12, 0.12].flatMap((offset) => [
    createRod(COLORS.plaster, [offset, -0.33, 0.02], [offset, 0.33, 0.02], 0.022),
    createRod(COLORS.plaster, [-0.32, offset, 0.02], [0.32, offset, 0.02], 0.022),
  ]);
  return [opening, frame, ...bars];
}

/** The garden's wall along x, with the round gate at the origin. */
export function buildMoonGate(): Part[] {
  const surround = createPart(
    new RingGeometry(GATE_RADIUS - 0.02, GATE_RADIUS + 0.18, 28),
    COLORS.rockDark,
    {
      position: [0, GATE_CENTER_Y, FACE_Z + 0.03],
    },
  );
  const plinths = [-1, 1].map((side) =>
    createBox(
      COLORS.rock,
      [HALF_LENGTH - 1, 0.26, 2 * FACE_Z],
      [(side * (HALF_LENGTH + 1)) / 2, 0.13, 0],
    ),
  );
  const windows = [-8, -5.4, -2.6, 2.6, 8.6, 11.2, 13.8].flatMap((x) =>
    transformParts(buildLatticeWindow(), { position: [x, 1.05, FACE_Z] }),
  );
  const lanterns = mirrorParts(
    transformParts(buildLantern(), { position: [1.75, getWallHeight(1.75), 0.42] }),
  );
  return [buildWall(), ...buildCoping(), surround, ...lanterns, ...plinths, ...windows];
}
