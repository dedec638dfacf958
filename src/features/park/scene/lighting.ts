import type { Color, Vector3Tuple } from 'three';

import type { ColorScheme } from '@/ui/palettes';

import { parseColor } from './parts';

/** Shader uniforms: day in light mode, and dusk in dark mode. */
interface Lighting {
  /** Multipliers of a surface's color where it faces the sun, and where it faces away. */
  directLight: Vector3Tuple;
  ambientLight: Vector3Tuple;
  zenithColor: Color;
  midSkyColor: Color;
  horizonColor: Color;
  sunColor: Color;
  /** 1 lights the lanterns, the stars and the fireflies. */
  glowIntensity: number;
}

export const LIGHTING: Record<ColorScheme, Lighting> = {
  light: {
    directLight: [1.05, 1.03, 0.98],
    ambientLight: [0.78, 0.79, 0.89],
    zenithColor: parseColor('#6DBBF7'),
    midSkyColor: parseColor('#BCE6F8'),
    horizonColor: parseColor('#F4F8E4'),
    sunColor: parseColor('#FFD95E'),
    glowIntensity: 0,
  },
  dark: {
    directLight: [0.42, 0.47, 0.78],
    ambientLight: [0.3, 0.27, 0.55],
    zenithColor: parseColor('#252A6E'),
    midSkyColor: parseColor('#8A559E'),
    horizonColor: parseColor('#FFA27A'),
    sunColor: parseColor('#FFF3CF'),
    glowIntensity: 1,
  },
};
