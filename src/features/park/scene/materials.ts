import {
  CustomBlending,
  DoubleSide,
  NotEqualDepth,
  OneFactor,
  ShaderMaterial,
  type ShaderMaterialParameters,
  ZeroFactor,
} from 'three';

import {
  FRAGMENT_SHADERS,
  PARTICLE_FRAGMENT_SHADER,
  PARTICLE_VERTEX_SHADER,
  SURFACE_VERTEX_SHADER,
} from './shaders';

// The GL surface is composited with its alpha channel, which blending must leave at 1.
const BLENDED = { blending: CustomBlending, blendSrcAlpha: ZeroFactor, blendDstAlpha: OneFactor };
const PARTICLE = {
  ...BLENDED,
  vertexShader: PARTICLE_VERTEX_SHADER,
  fragmentShader: PARTICLE_FRAGMENT_SHADER,
  depthWrite: false,
};
// Android's depth buffer has 16 bits, too few to separate flat layers, so draw order stacks them.
const FLAT = { fragmentShader: FRAGMENT_SHADERS.ground, depthTest: false };

/** In draw order. */
const LAYERS = {
  sky: { fragmentShader: FRAGMENT_SHADERS.sky, depthTest: false },
  distant: { fragmentShader: FRAGMENT_SHADERS.distant },
  water: FLAT,
  reflection: {
    fragmentShader: FRAGMENT_SHADERS.reflection,
    defines: { ABOVE_GROUND: true, REFLECTION: true },
  },
  underwater: FLAT,
  ground: FLAT,
  shadow: {
    ...BLENDED,
    fragmentShader: FRAGMENT_SHADERS.shadow,
    defines: { ABOVE_GROUND: true, SHADOW: true },
    depthFunc: NotEqualDepth,
  },
  character: { fragmentShader: FRAGMENT_SHADERS.character },
  scenery: { fragmentShader: FRAGMENT_SHADERS.scenery, defines: { ABOVE_GROUND: true } },
  petal: { ...PARTICLE, defines: { FALLING: true } },
  glow: { ...PARTICLE, blendDst: OneFactor },
} satisfies Record<string, ShaderMaterialParameters>;

export type Layer = keyof typeof LAYERS;

export function getRenderOrder(layer: Layer): number {
  return Object.keys(LAYERS).indexOf(layer);
}

export function createMaterial(
  layer: Layer,
  uniforms: ShaderMaterial['uniforms'],
  lampCount: number,
): ShaderMaterial {
  const parameters: ShaderMaterialParameters = LAYERS[layer];
  return new ShaderMaterial({
    name: layer,
    vertexShader: SURFACE_VERTEX_SHADER,
    // Mirrored parts and reflections have reversed winding.
    side: DoubleSide,
    uniforms,
    ...parameters,
    defines: { ...parameters.defines, LAMP_COUNT: lampCount },
  });
}
