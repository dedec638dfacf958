import { Vector3, type Vector2Tuple, type Vector3Tuple } from 'three';

import { createRandom } from '@/core/random';

import { GARDEN_COLORS as COLORS } from '../colors';
import { buildBamboo } from './models/bamboo';
import { buildBridge } from './models/bridge';
import { buildHills } from './models/hills';
import { buildLanternPost } from './models/lanternPost';
import { buildLawn } from './models/lawn';
import { buildLotus } from './models/lotus';
import { buildMoonGate } from './models/moonGate';
import { buildPavilion } from './models/pavilion';
import { buildPineTree } from './models/pineTree';
import { buildPlumTree } from './models/plumTree';
import { buildShore, buildShoreRocks } from './models/pond';
import { buildShrub } from './models/shrub';
import { buildClouds } from './models/sky';
import { buildStoneLamp } from './models/stoneLamp';
import { buildStonePath } from './models/stonePath';
import { buildTreeLine } from './models/treeLine';
import { buildGrassTuft, buildWildflowers } from './models/wildflowers';
import { type Part, transformParts } from './parts';

const LAYOUT_SEED = 8;

type Placement = [x: number, z: number, heading?: number, scale?: number];

// prettier-ignore
const PLACEMENTS = {
  pavilion: [[2.9, -3.2, -0.12]],
  bridge: [[0.3, 0.5]],
  moonGate: [[-2, -5.6]],
  treeLine: [[0, -9.8]],
  plumTrees: [[-5.9, -3.2, 0.2, 1.15], [5.9, -0.6, 3.3, 1], [0.4, -7.4, 0, 1.05]],
  pineTrees: [[6.6, -7, 0, 1.05], [-8.6, -3.4, 0.3]],
  bamboo: [[-4.6, -7.2, 0, 1.15], [-5.6, 0.9, 1, 0.75], [7.6, -3.4, 2]],
  lanternPosts: [[-3.5, 7.8, 0, 0.8], [4.3, 1.5, Math.PI, 0.85]],
  stoneLamps: [[3.3, 5.6, 0.4], [-1.85, 1.9, 0.3, 0.8]],
  lotuses: [[-0.4, 2.8], [3.2, 3.9, 2.6, 1.1], [-0.6, -1.8, 1, 0.8]],
  pinkShrubs: [[-4.7, -4.8], [4.1, 6.8, 0.3], [-3.1, 10.4, 0, 1.1], [6.4, 3.4]],
  whiteShrubs: [[5.6, -3.8], [-4.4, 6.6, 0.4], [3.1, 10.8, 0, 1.1], [-6.8, 0.4]],
  whiteFlowers: [[-3.9, 1.2], [2.1, 5.75], [-1.2, 9.9], [-3.1, 8.8], [4.6, 2.2], [-0.6, -3.6], [5.4, 8], [-5.6, 4.6]],
  pinkFlowers: [[-2.5, 6.2], [1.4, 10.2], [3.6, 8], [-3.6, -3], [-5.4, 8.6]],
  grassTufts: [[-4.2, 0.2], [-4.2, 4.9], [0.9, 9.8], [-2.2, 9.5], [2.6, 9.6], [2.7, 6.2], [3.4, 1.4], [-1.1, -4.4], [-1.3, 11], [1.9, 11.4]],
} satisfies Record<string, Placement[]>;

// prettier-ignore
const PATH_ROUTES: Vector2Tuple[][] = [
  [[-1.6, -8.4], [-2, -5.6], [-2.3, -3], [-2.3, -1], [-2.6, 0.8], [-2.4, 3], [-1.5, 5], [-0.2, 7], [0.2, 9], [-0.2, 14]],
  [[3.1, 0.5], [3.2, -0.1], [2.8, -0.7]],
];

export interface GardenLayout {
  distant: Part[];
  /** Flat parts, each of which covers those before it. */
  ground: Part[];
  /** Parts that cast a shadow and are mirrored in the pond. */
  reflected: Part[];
  /** Parts that only cast a shadow. */
  shadowed: Part[];
  /** Parts with neither, which saves their triangles. */
  unshadowed: Part[];
  lampPositions: Vector3Tuple[];
  plumTreePositions: Vector3Tuple[];
}

function placeCopies(model: Part[], placements: Placement[]): Part[] {
  return placements.flatMap(([x, z, heading = 0, scale]) =>
    transformParts(model, { position: [x, 0, z], rotation: [0, heading, 0], scale }),
  );
}

export function buildGardenLayout(): GardenLayout {
  const random = createRandom(LAYOUT_SEED);
  const reflected = [
    ...placeCopies(buildBridge(), PLACEMENTS.bridge),
    ...placeCopies(buildStoneLamp(), PLACEMENTS.stoneLamps),
  ];
  const shadowed = [
    ...placeCopies(buildPavilion(), PLACEMENTS.pavilion),
    ...placeCopies(buildMoonGate(), PLACEMENTS.moonGate),
    ...placeCopies(buildPlumTree(random), PLACEMENTS.plumTrees),
    ...placeCopies(buildLanternPost(), PLACEMENTS.lanternPosts),
    ...placeCopies(buildShrub(COLORS.blossom), PLACEMENTS.pinkShrubs),
    ...placeCopies(buildShrub(COLORS.plaster), PLACEMENTS.whiteShrubs),
  ];
  const unshadowed = [
    ...buildShoreRocks(random),
    ...placeCopies(buildBamboo(random), PLACEMENTS.bamboo),
    ...placeCopies(buildPineTree(), PLACEMENTS.pineTrees),
    ...placeCopies(buildTreeLine(random), PLACEMENTS.treeLine),
    ...placeCopies(buildLotus(), PLACEMENTS.lotuses),
    ...placeCopies(buildWildflowers(COLORS.white), PLACEMENTS.whiteFlowers),
    ...placeCopies(buildWildflowers(COLORS.blossom), PLACEMENTS.pinkFlowers),
    ...placeCopies(buildGrassTuft(), PLACEMENTS.grassTufts),
  ];
  const paths = PATH_ROUTES.flatMap((route) => buildStonePath(route, random));
  return {
    distant: [...buildClouds(), ...buildHills(random)],
    ground: [...buildLawn(), ...buildShore(), ...paths],
    reflected,
    shadowed,
    unshadowed,
    lampPositions: [...reflected, ...shadowed]
      .filter(({ emission }) => emission === 1)
      .map(({ matrix }) => new Vector3().setFromMatrixPosition(matrix).toArray()),
    plumTreePositions: PLACEMENTS.plumTrees.map(([x, z]) => [x, 0, z]),
  };
}
