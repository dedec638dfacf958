import { GARDEN_COLORS as COLORS } from '../../colors';
import { type Part, transformParts } from '../parts';
import { createBox, createOctahedron, createRod } from '../primitives';
import { buildLantern } from './lantern';

/** Its arm extends along x. */
export function buildLanternPost(): Part[] {
  const footing = createBox(COLORS.stone, [0.3, 0.22, 0.3], [0, 0.11, 0]);
  const post = createBox(COLORS.lacquerDark, [0.11, 2.1, 0.11], [0, 1.15, 0]);
  const arm = createBox(COLORS.lacquerDark, [0.85, 0.08, 0.08], [0.26, 2.05, 0]);
  const brace = createRod(COLORS.lacquerDark, [0, 1.75, 0], [0.28, 2.05, 0], 0.03);
  const finial = createOctahedron(COLORS.gold, 0.11, [0, 2.27, 0]);
  const lantern = transformParts(buildLantern(), { position: [0.55, 2.03, 0] });
  return [footing, post, arm, brace, finial, ...lantern];
}
