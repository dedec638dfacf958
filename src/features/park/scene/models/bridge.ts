import { ExtrudeGeometry, RingGeometry, Shape, Vector2, type Vector3Tuple } from 'three';

import { GARDEN_COLORS as COLORS } from '../../colors';
import { createPart, createRange, divideInterval, type Part, repeatRadially } from '../parts';
import { createBox, createOctahedron, createTube } from '../primitives';

const HALF_LENGTH = 2.3;
const HALF_WIDTH = 0.65;
const CROWN_Y = 1.05;
const ARCH_RADIUS = 0.78;
const ARCH_STRETCH = 1.25;
const ARCH_STONE_COUNT = 9;

function getDeckY(x: number): number {
  return 0.08 + (CROWN_Y - 0.08) * Math.cos(((x / HALF_LENGTH) * Math.PI) / 2) ** 1.2;
}

function buildMasonry(): Part {
  const deck = divideInterval(-HALF_LENGTH, HALF_LENGTH, 16).map(
    (x) => new Vector2(x, getDeckY(x)),
  );
  const outline = new Shape(deck)
    .lineTo(HALF_LENGTH, 0)
    .absellipse(0, 0, ARCH_RADIUS * ARCH_STRETCH, ARCH_RADIUS, 0, Math.PI)
    .lineTo(-HALF_LENGTH, 0);
  const shape = new ExtrudeGeometry(outline, {
    depth: 2 * HALF_WIDTH,
    bevelEnabled: false,
    curveSegments: 6,
  });
  return createPart(shape, COLORS.paving, { position: [0, 0, -HALF_WIDTH] });
}

function buildArchStones(): Part[] {
  const angle = Math.PI / ARCH_STONE_COUNT;
  return createRange(ARCH_STONE_COUNT).map((index) =>
    createPart(
      new RingGeometry(ARCH_RADIUS - 0.02, ARCH_RADIUS + 0.2, 1, 1, index * angle, angle),
      index % 2 ? COLORS.rock : COLORS.rockDark,
      { position: [0, 0, HALF_WIDTH + 0.03], scale: [ARCH_STRETCH, 1, 1] },
    ),
  );
}

function buildRailing(): Part[] {
  const postOffsets = [-2.1, -1.4, -0.62, 0.62, 1.4, 2.1];
  const getPoint = (x: number, height: number): Vector3Tuple => [
    x,
    getDeckY(x) + height,
    HALF_WIDTH - 0.06,
  ];
  const posts = postOffsets.flatMap((x) => [
    createBox(COLORS.lacquer, [0.12, 0.56, 0.12], getPoint(x, 0.22)),
    createOctahedron(COLORS.gold, 0.1, getPoint(x, 0.56)),
  ]);
  const rails = [0.17, 0.38].map((height) =>
    createTube(
      COLORS.lacquer,
      divideInterval(-2.1, 2.1, 6).map((x) => getPoint(x, height)),
      0.02 + height / 10,
    ),
  );
  return [...posts, ...rails];
}

/** An arched bridge that spans x. */
export function buildBridge(): Part[] {
  return [buildMasonry(), ...buildArchStones(), ...repeatRadially(buildRailing(), 2)];
}
