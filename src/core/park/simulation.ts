import type { Random } from '../random';
import {
  type CameraPose,
  getCloseUpPose,
  getOverviewPose,
  interpolatePose,
  type Orbit,
  type Viewport,
} from './camera';
import { type Character, type CharacterId, CHARACTERS } from './characters';
import { getEaseFraction, interpolateValue, type Point3 } from './math';
import { advanceMovement, createMovement, type MovementState, turnToHeading } from './movement';

const EASE_RATE_PER_SECOND = 8;

export interface Actor {
  character: Character;
  movement: MovementState;
  /** Animation blend weights, from 0 to 1. */
  walkWeight: number;
  speakWeight: number;
  /** The time since the character last began a greeting. */
  greetingSeconds: number;
}

export interface ParkState {
  timeSeconds: number;
  actors: Actor[];
  camera: CameraPose;
}

export interface ParkInput {
  viewport: Viewport;
  orbit: Orbit;
  speakerId: CharacterId | null;
}

export function getActorCenter({ character, movement }: Actor): Point3 {
  return { ...movement.position, y: movement.position.y + character.height / 2 };
}

function getTargetPose(actors: Actor[], { viewport, orbit, speakerId }: ParkInput): CameraPose {
  const speaker = actors.find(({ character }) => character.id === speakerId);
  if (!speaker) return getOverviewPose(orbit, viewport);
  const subject = { center: getActorCenter(speaker), height: speaker.character.height };
  return getCloseUpPose(orbit, viewport, subject);
}

export function createParkState(input: ParkInput, random: Random): ParkState {
  const actors = CHARACTERS.map((character) => ({
    character,
    movement: createMovement(character, random),
    walkWeight: 0,
    speakWeight: 0,
    greetingSeconds: Infinity,
  }));
  return { timeSeconds: 0, actors, camera: getTargetPose(actors, input) };
}

export function startGreeting(state: ParkState, speakerId: CharacterId): ParkState {
  const actors = state.actors.map((actor) =>
    actor.character.id === speakerId ? { ...actor, greetingSeconds: 0 } : actor,
  );
  return { ...state, actors };
}

export function advancePark(
  state: ParkState,
  input: ParkInput,
  deltaSeconds: number,
  random: Random,
): ParkState {
  const fraction = getEaseFraction(EASE_RATE_PER_SECOND, deltaSeconds);
  const actors = state.actors.map((actor) => {
    const isSpeaking = actor.character.id === input.speakerId;
    const movement = isSpeaking
      ? turnToHeading(actor.movement, input.orbit.yaw, deltaSeconds)
      : advanceMovement(actor.movement, actor.character, deltaSeconds, random);
    const isWalking = !isSpeaking && movement.destination !== null;
    return {
      ...actor,
      movement,
      walkWeight: interpolateValue(actor.walkWeight, Number(isWalking), fraction),
      speakWeight: interpolateValue(actor.speakWeight, Number(isSpeaking), fraction),
      greetingSeconds: actor.greetingSeconds + deltaSeconds,
    };
  });
  return {
    timeSeconds: state.timeSeconds + deltaSeconds,
    actors,
    camera: interpolatePose(state.camera, getTargetPose(actors, input), fraction),
  };
}

/** Applies `input` with no transition and no passage of time, for reduced motion. */
export function snapPark(state: ParkState, input: ParkInput): ParkState {
  const actors = state.actors.map((actor) => {
    const isSpeaking = actor.character.id === input.speakerId;
    const heading = isSpeaking ? input.orbit.yaw : actor.character.idleHeading;
    return {
      ...actor,
      movement: { ...actor.movement, heading },
      speakWeight: Number(isSpeaking),
      greetingSeconds: Infinity,
    };
  });
  return { ...state, actors, camera: getTargetPose(actors, input) };
}
