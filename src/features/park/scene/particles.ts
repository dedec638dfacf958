import { BufferGeometry, Float32BufferAttribute, type Vector3Tuple } from 'three';

import { createRandom } from '@/core/random';

import { GARDEN_COLORS, GLOW_COLORS } from '../colors';
import { createRange, parseColor } from './parts';

const QUAD_CORNERS = [-1, -1, 1, -1, 1, 1, -1, 1];
const QUAD_INDICES = [0, 1, 2, 0, 2, 3];

/** A quad that faces the camera, and wanders up to `drift` from `position`. */
interface Particle {
  position: Vector3Tuple;
  color: string;
  radius: number;
  drift: number;
}

function mergeParticles(particles: Particle[]): BufferGeometry {
  const vertices = particles.flatMap((particle) => createRange(4).map(() => particle));
  const positions = vertices.flatMap(({ position }) => position);
  const tints = vertices.flatMap(({ color }) => parseColor(color).toArray());
  const extents = vertices.flatMap(({ radius, drift }) => [radius, drift]);
  const corners = particles.flatMap(() => QUAD_CORNERS);
  return new BufferGeometry()
    .setIndex(particles.flatMap((_, index) => QUAD_INDICES.map((corner) => index * 4 + corner)))
    .setAttribute('position', new Float32BufferAttribute(positions, 3))
    .setAttribute('tint', new Float32BufferAttribute(tints, 3))
    .setAttribute('extent', new Float32BufferAttribute(extents, 2))
    .setAttribute('uv', new Float32BufferAttribute(corners, 2));
}

function scatterPoints(count: number, [x, y, z]: Vector3Tuple, size: Vector3Tuple): Vector3Tuple[] {
  const random = createRandom(count);
  return createRange(count).map(() => [
    x + (random() - 0.5) * size[0],
    y + (random() - 0.5) * size[1],
    z + (random() - 0.5) * size[2],
  ]);
}

/** The lamps' halos, the stars and the fireflies. */
export function buildGlowGeometry(lampPositions: Vector3Tuple[]): BufferGeometry {
  const halos = lampPositions.map((position) => ({
    position,
    color: GLOW_COLORS.halo,
    radius: 1.05,
    drift: 0,
  }));
  const stars = scatterPoints(150, [0, 7, -17.9], [44, 5.2, 0]).map((position, index) => ({
    position,
    color: GLOW_COLORS.star,
    radius: 0.05 + 0.02 * (index % 3),
    drift: 0,
  }));
  const fireflies = scatterPoints(30, [0, 1.2, 2.5], [12, 1.4, 13]).map((position) => ({
    position,
    color: GLOW_COLORS.firefly,
    radius: 0.075,
    drift: 0.4,
  }));
  return mergeParticles([...halos, ...stars, ...fireflies]);
}

export function buildPetalGeometry(treePositions: Vector3Tuple[]): BufferGeometry {
  const positions = treePositions.flatMap(([x, , z]) =>
    scatterPoints(14, [x, 2.8, z + 1], [3.4, 0.6, 3]),
  );
  return mergeParticles(
    positions.map((position) => ({
      position,
      color: GARDEN_COLORS.blossomLight,
      radius: 0.08,
      drift: 0.3,
    })),
  );
}
