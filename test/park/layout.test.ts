import { DoubleSide, Mesh, MeshBasicMaterial, Raycaster, Vector3 } from 'three';

import {
  DEFAULT_ORBIT,
  getOverviewPose,
  MAX_ORBIT,
  MIN_ORBIT,
  projectPoint,
} from '@/core/park/camera';
import { CHARACTERS } from '@/core/park/characters';
import { getGroundDistance } from '@/core/park/movement';
import { applyCameraPose, createCamera } from '@/features/park/scene/camera';
import { buildGardenLayout } from '@/features/park/scene/gardenLayout';
import { getShoreline } from '@/features/park/scene/models/pond';
import { createRange, mergeParts } from '@/features/park/scene/parts';

const VIEWPORT = { width: 390, height: 657, bottomInset: 72 };
const BODY_RADIUS = 0.7;
const ANIMALS = CHARACTERS.filter(({ movementRadius }) => movementRadius > 0);

const { reflected, shadowed, unshadowed } = buildGardenLayout();
const sceneryGeometry = mergeParts([...reflected, ...shadowed, ...unshadowed]);

function createOverviewCamera(orbit) {
  const camera = createCamera();
  applyCameraPose(camera, getOverviewPose(orbit, VIEWPORT), VIEWPORT);
  camera.updateMatrixWorld();
  return camera;
}

describe.each(ANIMALS)('the movement area of $id', (animal) => {
  const isInReach = (point) =>
    getGroundDistance(animal.origin, point) < animal.movementRadius + BODY_RADIUS;

  it('holds no scenery', () => {
    const positions = sceneryGeometry.getAttribute('position');
    const vertices = createRange(positions.count).map((index) =>
      new Vector3().fromBufferAttribute(positions, index),
    );

    expect(vertices.find(isInReach)).toBeUndefined();
  });

  it('does not reach the pond', () => {
    expect(getShoreline(0).find(isInReach)).toBeUndefined();
  });

  it('overlaps no other movement area', () => {
    for (const other of CHARACTERS.filter((character) => character !== animal)) {
      const minDistance = animal.movementRadius + other.movementRadius + 2 * BODY_RADIUS;
      expect(getGroundDistance(animal.origin, other.origin)).toBeGreaterThan(minDistance);
    }
  });
});

it.each([MIN_ORBIT.yaw, 0, MAX_ORBIT.yaw])('hides no character behind scenery at yaw %d', (yaw) => {
  const { position } = createOverviewCamera({ ...DEFAULT_ORBIT, yaw });
  const scenery = new Mesh(sceneryGeometry, new MeshBasicMaterial({ side: DoubleSide }));

  const hiddenCharacters = CHARACTERS.filter(({ origin, height }) => {
    const center = new Vector3(origin.x, origin.y + height / 2, origin.z);
    const raycaster = new Raycaster(center, position.clone().sub(center).normalize());
    return raycaster.intersectObject(scenery).length > 0;
  });

  expect(hiddenCharacters).toEqual([]);
});

it('projects a point for hit testing to where three draws it', () => {
  const point = new Vector3(-2, 1.5, 6);
  const { x, y } = point.clone().project(createOverviewCamera(MAX_ORBIT));

  expect(projectPoint(point, getOverviewPose(MAX_ORBIT, VIEWPORT), VIEWPORT)).toMatchObject({
    x: expect.closeTo(((1 + x) / 2) * VIEWPORT.width),
    y: expect.closeTo(((1 - y) / 2) * VIEWPORT.height),
  });
});
