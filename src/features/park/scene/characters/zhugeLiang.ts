import { CHARACTER_COLORS as COLORS } from '../../colors';
import { divideInterval, mirrorParts, type Part, transformParts } from '../parts';
import { createBox, createLathe, createRod, createSmallSphere, createTube } from '../primitives';
import type { CharacterModel, Limb } from './model';
import { buildArm, buildSage, SHOULDER_Y } from './sage';

const COSTUME = { robeColor: COLORS.blue, trimColor: COLORS.white, hairColor: COLORS.ink };

function buildFeatherFan(): Part[] {
  const handle = createRod(COLORS.brownDark, [0, -0.14, 0], [0, 0.16, 0], 0.03);
  const feathers = divideInterval(-0.56, 0.56, 4).flatMap((angle, index) => {
    const vane = createSmallSphere(
      index % 2 ? COLORS.silver : COLORS.white,
      [0.1, 0.3, 0.025],
      [0, 0.3, 0],
    );
    return transformParts([vane], {
      position: [0, 0.1, 0],
      rotation: [0, 0, angle],
      scale: 1.1 - Math.abs(angle) / 3,
    });
  });
  const boss = createSmallSphere(COLORS.gold, [0.08, 0.08, 0.05], [0, 0.16, 0.02]);
  return [handle, ...feathers, boss];
}

/** The pleated silk cap (綸巾). */
function buildCap(): Part[] {
  const band = createLathe(
    COLORS.navy,
    [
      [0.34, 0.26],
      [0.31, 0.44],
      [0, 0.46],
    ],
    12,
  );
  const pleats = divideInterval(-0.2, 0.2, 4).map((x, index) =>
    createSmallSphere(
      index % 2 ? COLORS.navy : COLORS.blue,
      [0.095, 0.3 - Math.abs(x) / 4, 0.27],
      [x, 0.49, 0],
    ),
  );
  const jewel = createSmallSphere(COLORS.gold, [0.07, 0.06, 0.03], [0, 0.36, 0.33]);
  const ribbon = createBox(COLORS.navy, [0.09, 0.75, 0.02], [0.36, 0, -0.32], [0.2, 0, 0.35]);
  return [band, ...pleats, jewel, ...mirrorParts([ribbon])];
}

export function buildZhugeLiang(): CharacterModel {
  const goatee = createRod(COLORS.ink, [0, -0.27, 0.26], [0, -0.56, 0.37], 0.075, 0.005);
  const moustache = createRod(COLORS.ink, [0.02, -0.13, 0.39], [0.2, -0.22, 0.35], 0.028, 0.008);
  const eyebrow = createTube(
    COLORS.ink,
    [
      [0.11, 0.15, 0.36],
      [0.19, 0.16, 0.335],
      [0.27, 0.11, 0.31],
    ],
    0.016,
  );
  const fanArm: Limb = {
    pivot: [-0.27, SHOULDER_Y, 0],
    parts: [
      ...buildArm(COSTUME, [0, 0, 0], [-0.24, -0.1, 0.26]),
      ...transformParts(buildFeatherFan(), {
        position: [-0.25, -0.08, 0.38],
        rotation: [-0.2, 0, 0.45],
      }),
    ],
    getRotation: ({ timeSeconds, greetWeight }) => [
      0,
      0.2 * Math.sin(timeSeconds * 2.4),
      0.25 * greetWeight * Math.sin(timeSeconds * 12),
    ],
  };
  const freeArm: Limb = {
    pivot: [0.27, SHOULDER_Y, 0],
    parts: buildArm(COSTUME, [0, 0, 0], [0.14, -0.24, 0.24]),
    getRotation: ({ speakWeight }) => [0, 0.3 * speakWeight, 0.6 * speakWeight],
  };
  return buildSage(
    COSTUME,
    [...buildCap(), goatee, ...mirrorParts([moustache, eyebrow])],
    [fanArm, freeArm],
  );
}
