import type { ExpoWebGLRenderingContext } from 'expo-gl';

import {
  DEFAULT_ORBIT,
  rotateOrbit,
  type ScreenPoint,
  type Viewport,
  zoomOrbit,
} from '@/core/park/camera';
import type { CharacterId } from '@/core/park/characters';
import { findCharacterAt } from '@/core/park/hitTest';
import {
  advancePark,
  createParkState,
  type ParkInput,
  type ParkState,
  snapPark,
  startGreeting,
} from '@/core/park/simulation';
import type { ColorScheme } from '@/ui/palettes';

import type * as RendererModule from './scene/gardenRenderer';

/** The scene resumes where it was after a pause or a slow frame. */
const MAX_FRAME_SECONDS = 0.1;

export type GardenStatus = 'loading' | 'ready' | 'failed';

export interface GardenOptions {
  viewport: Viewport;
  speakerId: CharacterId | null;
  colorScheme: ColorScheme;
  isVisible: boolean;
  isMotionReduced: boolean;
}

function loadRendererModule(): typeof RendererModule {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import would evaluate three at launch.
  return require('./scene/gardenRenderer');
}

/** Runs the frame loop outside React, so that neither a frame nor a gesture renders a component. */
export class GardenController {
  private orbit = DEFAULT_ORBIT;
  private state: ParkState;
  private renderer: RendererModule.GardenRenderer | null = null;
  private frameRequestId: number | null = null;
  private lastFrameMs: number | null = null;

  constructor(
    private options: GardenOptions,
    private readonly onStatusChange: (status: GardenStatus) => void,
  ) {
    this.state = createParkState(this.getInput(), Math.random);
  }

  attachContext(gl: ExpoWebGLRenderingContext): void {
    try {
      this.renderer ??= loadRendererModule().createGardenRenderer();
      this.renderer.attachContext(gl);
      this.requestFrame();
    } catch (error) {
      this.reportFailure(error);
    }
  }

  releaseResources(): void {
    this.cancelFrame();
    this.renderer?.releaseContext();
    this.renderer = null;
  }

  setOptions(options: GardenOptions): void {
    this.options = options;
    if (options.isVisible) this.requestFrame();
    else this.cancelFrame();
  }

  playGreeting(characterId: CharacterId): void {
    this.state = startGreeting(this.state, characterId);
  }

  rotateCamera(drag: ScreenPoint): void {
    this.orbit = rotateOrbit(this.orbit, drag);
    this.requestFrame();
  }

  zoomCamera(factor: number): void {
    this.orbit = zoomOrbit(this.orbit, factor);
    this.requestFrame();
  }

  findCharacter(point: ScreenPoint): CharacterId | null {
    return findCharacterAt(point, this.state, this.options.viewport);
  }

  requestFrame(): void {
    if (!this.renderer || !this.options.isVisible) return;
    this.frameRequestId ??= requestAnimationFrame((timeMs) => {
      this.frameRequestId = null;
      try {
        this.drawFrame(timeMs);
      } catch (error) {
        this.reportFailure(error);
      }
    });
  }

  private cancelFrame(): void {
    if (this.frameRequestId !== null) cancelAnimationFrame(this.frameRequestId);
    this.frameRequestId = null;
  }

  private getInput(): ParkInput {
    const { viewport, speakerId } = this.options;
    return { viewport, speakerId, orbit: this.orbit };
  }

  private drawFrame(timeMs: number): void {
    const { viewport, colorScheme, isMotionReduced } = this.options;
    const deltaSeconds = Math.min(
      (timeMs - (this.lastFrameMs ?? timeMs)) / 1000,
      MAX_FRAME_SECONDS,
    );
    this.state = isMotionReduced
      ? snapPark(this.state, this.getInput())
      : advancePark(this.state, this.getInput(), deltaSeconds, Math.random);
    this.renderer?.drawFrame(this.state, viewport, colorScheme);
    if (this.lastFrameMs === null) this.onStatusChange('ready');
    this.lastFrameMs = timeMs;
    if (!isMotionReduced) this.requestFrame();
  }

  private reportFailure(error: unknown): void {
    console.warn('Garden rendering failed:', error);
    this.onStatusChange('failed');
  }
}
