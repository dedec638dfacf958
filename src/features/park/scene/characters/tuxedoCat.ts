import { CHARACTER_COLORS as COLORS } from '../../colors';
import { mirrorParts } from '../parts';
import { createSmallSphere } from '../primitives';
import { buildCat } from './cat';
import type { CharacterModel } from './model';

export function buildTuxedoCat(): CharacterModel {
  const cat = buildCat({
    furColor: COLORS.charcoal,
    accentColor: COLORS.white,
    collarColor: COLORS.red,
  });
  const blaze = createSmallSphere(COLORS.white, [0.055, 0.14, 0.04], [0, -0.03, 0.38]);
  const chin = createSmallSphere(COLORS.white, [0.19, 0.12, 0.08], [0, -0.2, 0.3], [0.55, 0, 0]);
  const iris = createSmallSphere(
    COLORS.gold,
    [0.092, 0.1, 0.025],
    [0.18, 0.01, 0.368],
    [0, 0.35, 0],
  );
  return { ...cat, head: [...cat.head, blaze, chin], eyes: [...cat.eyes, ...mirrorParts([iris])] };
}
