import type { Vector3Tuple } from 'three';

import type { Part } from '../parts';

export interface Motion {
  timeSeconds: number;
  walkWeight: number;
  speakWeight: number;
  /** Rises from 0 to 1 and returns to 0 during a greeting. */
  greetWeight: number;
}

/** Its parts are relative to `pivot`. */
export interface Limb {
  pivot: Vector3Tuple;
  parts: Part[];
  getRotation: (motion: Motion) => Vector3Tuple;
}

/** A character that stands on the origin and faces z. */
export interface CharacterModel {
  body: Part[];
  headCenter: Vector3Tuple;
  /** `head` and `eyes` are relative to `headCenter`. A blink scales `eyes` towards y = 0. */
  head: Part[];
  eyes: Part[];
  limbs: Limb[];
  /** `bodyYaw` turns the body aside while the head faces the camera, so that all legs show. */
  greeting: { hopHeight: number; bowAngle: number; bodyYaw: number };
}
