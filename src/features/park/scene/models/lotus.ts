import { CircleGeometry } from 'three';

import { GARDEN_COLORS as COLORS } from '../../colors';
import { applyEmission, createPart, type Part, repeatRadially } from '../parts';
import { createBlade, createOctahedron } from '../primitives';

const PAD_SHAPE = new CircleGeometry(1, 10, 0, 2 * Math.PI - 0.5).rotateX(-Math.PI / 2);

export function buildLotus(): Part[] {
  const pads = [
    createPart(PAD_SHAPE, COLORS.leafDark, { scale: 0.38, position: [0, 0.04, 0] }),
    createPart(PAD_SHAPE, COLORS.leafLight, {
      scale: 0.27,
      position: [0.56, 0.04, 0.24],
      rotation: [0, 4, 0],
    }),
    createPart(PAD_SHAPE, COLORS.leaf, {
      scale: 0.2,
      position: [-0.42, 0.04, 0.4],
      rotation: [0, 2, 0],
    }),
  ];
  const outerPetal = createBlade(COLORS.blossomDark, [0.11, 1, 0.18], [0, 0.07, 0], [-0.45, 0, 0]);
  const innerPetal = createBlade(
    COLORS.blossomLight,
    [0.09, 1, 0.17],
    [0, 0.09, 0],
    [-0.95, 0.4, 0],
  );
  const petals = [...repeatRadially([outerPetal], 8), ...repeatRadially([innerPetal], 6)];
  const seedPod = createOctahedron(COLORS.gold, 0.08, [0, 0.26, 0]);
  return [...pads, ...applyEmission([...petals, seedPod], 0.4)];
}
