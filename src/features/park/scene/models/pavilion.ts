import { GARDEN_COLORS as COLORS } from '../../colors';
import { type Part, repeatRadially, transformParts, mirrorParts } from '../parts';
import { createBox, createLathe, createRod } from '../primitives';
import { buildLantern } from './lantern';
import { buildRoof } from './roof';

const SIDE_LENGTH = 1.4;
const APOTHEM = SIDE_LENGTH * Math.cos(Math.PI / 6);
const FLOOR_Y = 0.4;
const EAVE_Y = 2.75;

function buildBay(): Part[] {
  const x = SIDE_LENGTH / 2;
  const column = createRod(COLORS.lacquer, [x, FLOOR_Y, APOTHEM], [x, EAVE_Y + 0.1, APOTHEM], 0.1);
  const beam = createBox(COLORS.lacquerDark, [SIDE_LENGTH, 0.26, 0.1], [0, EAVE_Y - 0.2, APOTHEM]);
  const brace = createRod(
    COLORS.gold,
    [x, EAVE_Y - 0.68, APOTHEM],
    [x - 0.36, EAVE_Y - 0.3, APOTHEM],
    0.04,
  );
  const upperWindow = {
    ...createBox(COLORS.gold, [0.5, 0.22, 0.04], [0, EAVE_Y + 0.8, 0.7]),
    emission: 0.5,
  };
  return [column, beam, ...mirrorParts([brace]), upperWindow];
}

function buildRailing(): Part[] {
  const handrail = createBox(
    COLORS.lacquer,
    [SIDE_LENGTH, 0.07, 0.09],
    [0, FLOOR_Y + 0.48, APOTHEM],
  );
  const balusters = [-0.35, 0, 0.35].map((x) =>
    createRod(COLORS.lacquerDark, [x, FLOOR_Y, APOTHEM], [x, FLOOR_Y + 0.48, APOTHEM], 0.035),
  );
  return [handrail, ...balusters];
}

/** A hexagonal pavilion with two roofs. Its entrance faces z. */
export function buildPavilion(): Part[] {
  const platform = createLathe(
    COLORS.stone,
    [
      [1.8, 0],
      [1.75, FLOOR_Y],
      [0, FLOOR_Y],
    ],
    6,
  );
  const steps = [
    createBox(COLORS.paving, [1.1, 0.27, 0.3], [0, 0.135, 1.66]),
    createBox(COLORS.paving, [1.1, 0.13, 0.3], [0, 0.065, 1.95]),
  ];
  const table = createLathe(
    COLORS.rock,
    [
      [0.24, FLOOR_Y],
      [0.14, 0.85],
      [0.45, 0.9],
      [0.45, 1],
      [0, 1],
    ],
    8,
  );
  const teapot = createLathe(
    COLORS.roof,
    [
      [0.08, 1],
      [0.15, 1.1],
      [0.07, 1.2],
      [0, 1.25],
    ],
    6,
  );
  const railings = [1, 2, 3, 4, 5].flatMap((side) =>
    transformParts(buildRailing(), { rotation: [0, (side * Math.PI) / 3, 0] }),
  );
  const lowerRoof = buildRoof({ topRadius: 0.75, eaveRadius: 2.05, height: 0.62 });
  const drum = createLathe(
    COLORS.lacquer,
    [
      [0.8, EAVE_Y + 0.5],
      [0.8, EAVE_Y + 1.4],
    ],
    6,
  );
  const upperRoof = buildRoof({ topRadius: 0.05, eaveRadius: 1.4, height: 1.1 });
  const finial = createLathe(
    COLORS.gold,
    [
      [0.2, -0.1],
      [0.08, 0.12],
      [0.19, 0.27],
      [0.07, 0.42],
      [0, 0.66],
    ],
    6,
  );
  const lantern = transformParts(buildLantern(), { position: [1.08, EAVE_Y + 0.15, 1.87] });
  return [
    platform,
    ...steps,
    table,
    teapot,
    ...repeatRadially(buildBay(), 6),
    ...railings,
    ...transformParts(lowerRoof, { position: [0, EAVE_Y, 0] }),
    drum,
    ...transformParts(upperRoof, { position: [0, EAVE_Y + 1.3, 0] }),
    ...transformParts([finial], { position: [0, EAVE_Y + 2.4, 0] }),
    ...mirrorParts(lantern),
  ];
}
