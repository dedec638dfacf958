import type { ExpoWebGLRenderingContext } from 'expo-gl';
import { WebGLRenderer } from 'three';

import type { Viewport } from '@/core/park/camera';
import type { ParkState } from '@/core/park/simulation';
import type { ColorScheme } from '@/ui/palettes';

import { applyCameraPose, createCamera } from './camera';
import { polyfillFinalizationRegistry } from './finalizationRegistry';
import { createGardenScene } from './gardenScene';

export interface GardenRenderer {
  /** Replaces the previous context. Android creates a new one whenever the view is shown again. */
  attachContext: (gl: ExpoWebGLRenderingContext) => void;
  drawFrame: (state: ParkState, viewport: Viewport, colorScheme: ColorScheme) => void;
  /** Frees every GPU resource. */
  releaseContext: () => void;
}

/** The members of a canvas that `WebGLRenderer` uses when it is given a context. */
function createCanvasAdapter(gl: ExpoWebGLRenderingContext): HTMLCanvasElement {
  const adapter: Partial<HTMLCanvasElement> = {
    width: gl.drawingBufferWidth,
    height: gl.drawingBufferHeight,
    addEventListener: () => {},
    removeEventListener: () => {},
  };
  return adapter as HTMLCanvasElement;
}

export function createGardenRenderer(): GardenRenderer {
  polyfillFinalizationRegistry();
  const garden = createGardenScene();
  const camera = createCamera();
  let output: { gl: ExpoWebGLRenderingContext; renderer: WebGLRenderer } | null = null;

  function releaseContext(): void {
    garden.disposeMeshes();
    output?.renderer.dispose();
    output = null;
  }

  function attachContext(gl: ExpoWebGLRenderingContext): void {
    releaseContext();
    const renderer = new WebGLRenderer({ canvas: createCanvasAdapter(gl), context: gl });
    // By default three only logs the error, and draws nothing.
    renderer.debug.onShaderError = (_gl, program) => {
      throw new Error(`Shader program failed to link: ${gl.getProgramInfoLog(program)}`);
    };
    output = { gl, renderer };
  }

  function drawFrame(state: ParkState, viewport: Viewport, colorScheme: ColorScheme): void {
    if (!output) return;
    const { gl, renderer } = output;
    garden.applyState(state, colorScheme);
    applyCameraPose(camera, state.camera, viewport);
    renderer.setViewport(0, 0, gl.drawingBufferWidth, gl.drawingBufferHeight);
    renderer.render(garden.scene, camera);
    gl.endFrameEXP();
  }

  return { attachContext, drawFrame, releaseContext };
}
