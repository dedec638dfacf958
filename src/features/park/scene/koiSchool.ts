import { Group, type Object3D } from 'three';

import { GARDEN_COLORS as COLORS } from '../colors';
import type { MeshFactory } from './meshFactory';
import { buildKoi } from './models/koi';
import { mergeParts } from './parts';

// Each fish swims around an ellipse. `speed` is in radians per second.
const ROUTES = [
  { colors: [COLORS.koi, COLORS.white], x: 1.3, z: 3, radiusX: 1.2, speed: 0.3, phase: 0.5 },
  { colors: [COLORS.white, COLORS.koi], x: 1.3, z: 2.9, radiusX: 1.2, speed: 0.3, phase: 3.7 },
  { colors: [COLORS.gold, COLORS.koi], x: 2.4, z: 3.4, radiusX: 0.8, speed: -0.38, phase: 2.4 },
] as const;
const RADIUS_Z = 0.55;

interface KoiSchool {
  root: Object3D;
  applyTime: (timeSeconds: number) => void;
}

export function createKoiSchool({ createMesh }: MeshFactory): KoiSchool {
  const school = ROUTES.map((route) => {
    const model = buildKoi(route.colors[0], route.colors[1]);
    const tail = createMesh(mergeParts(model.tail), 'underwater');
    return { route, tail, body: createMesh(mergeParts(model.body), 'underwater').add(tail) };
  });

  function applyTime(timeSeconds: number): void {
    for (const { route, body, tail } of school) {
      const { x, z, radiusX, speed, phase } = route;
      const angle = phase + speed * timeSeconds;
      body.position.set(x + radiusX * Math.sin(angle), 0, z + RADIUS_Z * Math.cos(angle));
      body.rotation.y = Math.atan2(
        speed * radiusX * Math.cos(angle),
        -speed * RADIUS_Z * Math.sin(angle),
      );
      tail.rotation.y = 0.45 * Math.sin(timeSeconds * 5 + phase);
    }
  }

  return { root: new Group().add(...school.map(({ body }) => body)), applyTime };
}
