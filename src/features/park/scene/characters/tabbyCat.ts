import { TorusGeometry } from 'three';

import { CHARACTER_COLORS as COLORS } from '../../colors';
import { createPart } from '../parts';
import { createSmallSphere } from '../primitives';
import { buildCat } from './cat';
import type { CharacterModel } from './model';

export function buildTabbyCat(): CharacterModel {
  const cat = buildCat({
    furColor: COLORS.ginger,
    accentColor: COLORS.cream,
    collarColor: COLORS.teal,
  });
  const browStripes = [-0.11, 0, 0.11].map((x) =>
    createSmallSphere(
      COLORS.gingerDark,
      [0.032, x ? 0.085 : 0.12, 0.03],
      [x, 0.23, x ? 0.305 : 0.32],
      [-0.62, x * 2, 0],
    ),
  );
  const backStripes = [0.295, 0.28, 0.23].map((radius, index) =>
    createPart(new TorusGeometry(radius - 0.012, 0.03, 4, 8, Math.PI), COLORS.gingerDark, {
      position: [0, 0.47, -0.02 - index * 0.16],
      scale: [1.1, 1, 1.8],
    }),
  );
  return { ...cat, head: [...cat.head, ...browStripes], body: [...cat.body, ...backStripes] };
}
