import type { Random } from '../random';
import type { Character } from './characters';
import {
  clampValue,
  getAngleDifference,
  interpolatePoint,
  interpolateValue,
  type Point3,
} from './math';

const WALK_UNITS_PER_SECOND = 0.5;
const TURN_RADIANS_PER_SECOND = 4;
const MIN_PAUSE_SECONDS = 2;
const MAX_PAUSE_SECONDS = 6;

export interface MovementState {
  position: Point3;
  heading: number;
  /** Null during a pause. */
  destination: Point3 | null;
  pauseSeconds: number;
}

export function createMovement(character: Character, random: Random): MovementState {
  return {
    position: character.origin,
    heading: character.idleHeading,
    destination: null,
    pauseSeconds: random() * MAX_PAUSE_SECONDS,
  };
}

export function getGroundDistance(from: Point3, to: Point3): number {
  return Math.hypot(to.x - from.x, to.z - from.z);
}

function getBearing(from: Point3, to: Point3): number {
  return Math.atan2(to.x - from.x, to.z - from.z);
}

export function turnToHeading(
  movement: MovementState,
  heading: number,
  deltaSeconds: number,
): MovementState {
  const maxTurn = TURN_RADIANS_PER_SECOND * deltaSeconds;
  const turn = clampValue(getAngleDifference(movement.heading, heading), -maxTurn, maxTurn);
  return { ...movement, heading: movement.heading + turn };
}

/** A point on the far half of the disc's edge. A disc is convex, so the route stays inside it. */
function pickDestination(character: Character, position: Point3, random: Random): Point3 {
  const { origin, movementRadius } = character;
  const bearing = getBearing(position, origin) + (random() - 0.5) * Math.PI;
  return {
    x: origin.x + Math.sin(bearing) * movementRadius,
    y: origin.y,
    z: origin.z + Math.cos(bearing) * movementRadius,
  };
}

export function advanceMovement(
  movement: MovementState,
  character: Character,
  deltaSeconds: number,
  random: Random,
): MovementState {
  const { position, destination } = movement;
  if (!destination) {
    const pauseSeconds = movement.pauseSeconds - deltaSeconds;
    if (pauseSeconds <= 0 && character.movementRadius > 0) {
      return { ...movement, destination: pickDestination(character, position, random) };
    }
    return { ...turnToHeading(movement, character.idleHeading, deltaSeconds), pauseSeconds };
  }

  const stepLength = WALK_UNITS_PER_SECOND * deltaSeconds;
  const distance = getGroundDistance(position, destination);
  if (distance <= stepLength) {
    const pauseSeconds = interpolateValue(MIN_PAUSE_SECONDS, MAX_PAUSE_SECONDS, random());
    return { ...movement, position: destination, destination: null, pauseSeconds };
  }
  return {
    ...turnToHeading(movement, getBearing(position, destination), deltaSeconds),
    position: interpolatePoint(position, destination, stepLength / distance),
  };
}
