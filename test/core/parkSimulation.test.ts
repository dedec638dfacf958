import { DEFAULT_ORBIT } from '@/core/park/camera';
import { getAngleDifference } from '@/core/park/math';
import { advancePark, createParkState, snapPark, startGreeting } from '@/core/park/simulation';
import { getGroundDistance } from '@/core/park/movement';
import { createRandom } from '@/core/random';

const FRAME_SECONDS = 0.1;
const IDLE_INPUT = {
  viewport: { width: 390, height: 657, bottomInset: 72 },
  orbit: DEFAULT_ORBIT,
  speakerId: null,
};
const CAT_INPUT = { ...IDLE_INPUT, orbit: { ...DEFAULT_ORBIT, yaw: -0.3 }, speakerId: 'tabbyCat' };
const INITIAL_STATE = createParkState(IDLE_INPUT, createRandom(1));

function simulateFrames(state, input, durationSeconds) {
  const random = createRandom(2);
  const states = [state];
  while (states.length <= durationSeconds / FRAME_SECONDS) {
    states.push(advancePark(states.at(-1), input, FRAME_SECONDS, random));
  }
  return states;
}

function getCat(state) {
  return state.actors.find(({ character }) => character.id === 'tabbyCat');
}

function getDisplacement({ character, movement }) {
  return getGroundDistance(character.origin, movement.position);
}

it('moves the four animals and nobody else', () => {
  const { actors } = simulateFrames(INITIAL_STATE, IDLE_INPUT, 10).at(-1);

  const movedIds = actors
    .filter((actor) => getDisplacement(actor) > 0)
    .map(({ character }) => character.id);

  expect(movedIds).toEqual(['tabbyCat', 'tuxedoCat', 'brownDog', 'whiteDog']);
});

it('keeps every character inside its movement area for ten minutes', () => {
  const actors = simulateFrames(INITIAL_STATE, IDLE_INPUT, 600).flatMap((state) => state.actors);

  expect(
    actors.filter((actor) => getDisplacement(actor) > actor.character.movementRadius + 1e-9),
  ).toEqual([]);
});

it('stops a walking character that is selected', () => {
  const walkingState = simulateFrames(INITIAL_STATE, IDLE_INPUT, 10).find(
    (state) => getCat(state).movement.destination,
  );

  const finalState = simulateFrames(walkingState, CAT_INPUT, 10).at(-1);

  expect(getCat(finalState).movement.position).toEqual(getCat(walkingState).movement.position);
});

it('turns the selected character to the camera', () => {
  const { movement } = getCat(simulateFrames(INITIAL_STATE, CAT_INPUT, 1).at(-1));

  expect(getAngleDifference(movement.heading, CAT_INPUT.orbit.yaw)).toBeCloseTo(0);
});

it('starts the greeting of only the selected character', () => {
  const state = startGreeting(INITIAL_STATE, 'tabbyCat');

  expect(state.actors.filter((actor) => actor.greetingSeconds === 0)).toEqual([getCat(state)]);
});

it('turns the selected character at once under reduced motion', () => {
  expect(getCat(snapPark(INITIAL_STATE, CAT_INPUT)).movement.heading).toBe(CAT_INPUT.orbit.yaw);
});

it('changes nothing without input under reduced motion', () => {
  expect(snapPark(INITIAL_STATE, IDLE_INPUT)).toEqual(INITIAL_STATE);
});
