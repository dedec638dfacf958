import { Group, type Object3D } from 'three';

import type { CharacterId } from '@/core/park/characters';
import type { Actor } from '@/core/park/simulation';

import { CHARACTER_COLORS } from '../../colors';
import type { MeshFactory } from '../meshFactory';
import { mergeParts, type Part } from '../parts';
import { createDisc } from '../primitives';
import { buildBrownDog } from './brownDog';
import { buildConfucius } from './confucius';
import type { CharacterModel } from './model';
import { buildTabbyCat } from './tabbyCat';
import { buildTuxedoCat } from './tuxedoCat';
import { buildWhiteDog } from './whiteDog';
import { buildZhugeLiang } from './zhugeLiang';

const GREETING_SECONDS = 1.1;
const BLINK_INTERVAL_SECONDS = 4;
const BLINK_SECONDS = 0.13;
/** Heads tilt back, because the camera looks down on them. */
const HEAD_PITCH = -0.3;

const MODEL_BUILDERS: Record<CharacterId, () => CharacterModel> = {
  tabbyCat: buildTabbyCat,
  tuxedoCat: buildTuxedoCat,
  brownDog: buildBrownDog,
  whiteDog: buildWhiteDog,
  confucius: buildConfucius,
  zhugeLiang: buildZhugeLiang,
};

interface CharacterRig {
  root: Object3D;
  applyPose: (actor: Actor, timeSeconds: number) => void;
}

export function createCharacterRig(id: CharacterId, { createMesh }: MeshFactory): CharacterRig {
  const model = MODEL_BUILDERS[id]();
  const createBone = (parts: Part[]): Object3D => createMesh(mergeParts(parts), 'character');

  const eyes = createBone(model.eyes);
  const head = createBone(model.head).add(eyes);
  head.position.set(...model.headCenter);
  const body = createBone(model.body).add(head);
  const limbs = model.limbs.map(({ pivot, parts, getRotation }) => {
    const bone = createBone(parts);
    bone.position.set(...pivot);
    body.add(bone);
    return { bone, getRotation };
  });
  const shadow = createDisc(CHARACTER_COLORS.ink, [0.54, 1, 0.6], [0.06, 0, 0]);
  const root = new Group().add(body, createMesh(mergeParts([shadow]), 'shadow'));

  function applyPose(actor: Actor, timeSeconds: number): void {
    const { movement, walkWeight, speakWeight } = actor;
    const greetingProgress = Math.min(actor.greetingSeconds / GREETING_SECONDS, 1);
    const greetWeight = Math.sin(greetingProgress * Math.PI);
    root.position.copy(movement.position);
    root.rotation.y = movement.heading;

    const { hopHeight, bowAngle, bodyYaw } = model.greeting;
    const hopWeight = Math.abs(Math.sin(greetingProgress * 2 * Math.PI));
    // A bow lifts the body, so that the front of the robe stays above the floor.
    const bowLift = 0.4 * bowAngle * greetWeight;
    body.position.y =
      bowLift + hopHeight * hopWeight + 0.03 * walkWeight * Math.abs(Math.sin(timeSeconds * 9));
    body.rotation.set(bowAngle * greetWeight, bodyYaw * speakWeight, 0);
    body.scale.y = 1 + 0.018 * Math.sin(timeSeconds * 2.2);

    const idleWeight = Math.max(1 - walkWeight - speakWeight, 0);
    const glance = 0.25 * Math.sin(timeSeconds * 0.6) - 0.5 * Math.sin(movement.heading);
    head.rotation.set(HEAD_PITCH, idleWeight * glance - body.rotation.y, 0.1 * speakWeight, 'YXZ');
    const isBlinking =
      timeSeconds % BLINK_INTERVAL_SECONDS > BLINK_INTERVAL_SECONDS - BLINK_SECONDS;
    eyes.scale.y = isBlinking ? 0.15 : 1;

    for (const { bone, getRotation } of limbs) {
      bone.rotation.set(...getRotation({ timeSeconds, walkWeight, speakWeight, greetWeight }));
    }
  }

  return { root, applyPose };
}
