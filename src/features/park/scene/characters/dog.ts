import { CHARACTER_COLORS as COLORS } from '../../colors';
import type { Part } from '../parts';
import { createSmallSphere, createSphere } from '../primitives';
import type { CharacterModel } from './model';
import { buildQuadruped, type Coat } from './quadruped';

export function buildDog(coat: Coat, features: Part[], tail: Part[]): CharacterModel {
  const snout = createSphere(coat.accentColor, [0.2, 0.135, 0.2], [0, -0.15, 0.33]);
  const nose = createSmallSphere(COLORS.ink, [0.075, 0.055, 0.05], [0, -0.09, 0.51]);
  const tongue = createSmallSphere(
    COLORS.tongue,
    [0.062, 0.09, 0.03],
    [0, -0.28, 0.47],
    [-0.4, 0, 0],
  );
  return buildQuadruped(coat, [snout, nose, tongue, ...features], {
    parts: tail,
    getRotation: ({ timeSeconds, speakWeight }) => [
      0,
      0,
      (0.3 + 0.4 * speakWeight) * Math.sin(timeSeconds * 11),
    ],
  });
}
