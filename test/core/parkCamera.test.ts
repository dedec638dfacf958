import {
  DEFAULT_ORBIT,
  getCloseUpHeight,
  getOverviewPose,
  MAX_ORBIT,
  MIN_ORBIT,
  projectPoint,
  rotateOrbit,
  zoomOrbit,
} from '@/core/park/camera';
import { CHARACTERS } from '@/core/park/characters';
import { findCharacterAt } from '@/core/park/hitTest';
import { createParkState, getActorCenter } from '@/core/park/simulation';
import { createRandom } from '@/core/random';

const VIEWPORTS = [
  { width: 320, height: 440, bottomInset: 72 },
  { width: 390, height: 657, bottomInset: 72 },
  { width: 430, height: 733, bottomInset: 72 },
];

it.each([
  [{ x: -5000, y: 5000 }, MAX_ORBIT],
  [{ x: 5000, y: -5000 }, MIN_ORBIT],
])('stops a drag of %j at the limits', (drag, { yaw, pitch }) => {
  expect(rotateOrbit(DEFAULT_ORBIT, drag)).toMatchObject({ yaw, pitch });
});

it.each([
  [100, MAX_ORBIT.zoom],
  [0.01, MIN_ORBIT.zoom],
])('stops a pinch by %d at zoom %d', (factor, expectedZoom) => {
  expect(zoomOrbit(DEFAULT_ORBIT, factor).zoom).toBe(expectedZoom);
});

describe.each(VIEWPORTS)('at $width points wide', (viewport) => {
  const createState = (speakerId = null) =>
    createParkState({ viewport, orbit: DEFAULT_ORBIT, speakerId }, createRandom(1));

  it.each([MIN_ORBIT.yaw, 0, MAX_ORBIT.yaw])('shows every movement area at yaw %d', (yaw) => {
    const pose = getOverviewPose({ ...DEFAULT_ORBIT, yaw }, viewport);

    for (const { origin, movementRadius } of CHARACTERS) {
      const { x, y, scale } = projectPoint(origin, pose, viewport);
      expect(Math.abs(x - viewport.width / 2) + movementRadius * scale).toBeLessThan(
        viewport.width / 2,
      );
      expect(y + movementRadius * scale).toBeLessThan(viewport.height - viewport.bottomInset);
    }
  });

  it('gives each character a target at least 44 points wide', () => {
    const state = createState();

    for (const actor of state.actors) {
      const { x, y } = projectPoint(getActorCenter(actor), state.camera, viewport);
      expect(findCharacterAt({ x: x - 22, y }, state, viewport)).toBe(actor.character.id);
      expect(findCharacterAt({ x: x + 22, y }, state, viewport)).toBe(actor.character.id);
    }
  });

  it('finds no character in the sky', () => {
    expect(findCharacterAt({ x: 160, y: 30 }, createState(), viewport)).toBeNull();
  });

  it.each(CHARACTERS)(
    'frames $id between the bubble and the portraits',
    ({ id, origin, height }) => {
      const { camera } = createState(id);
      const bottomY = viewport.height - viewport.bottomInset;

      const head = projectPoint({ ...origin, y: origin.y + height }, camera, viewport);

      expect(head.y).toBeGreaterThan(bottomY - getCloseUpHeight(viewport));
      expect(projectPoint(origin, camera, viewport).y).toBeLessThan(bottomY);
    },
  );
});
