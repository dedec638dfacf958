import {
  BoxGeometry,
  CatmullRomCurve3,
  CircleGeometry,
  CylinderGeometry,
  DodecahedronGeometry,
  IcosahedronGeometry,
  LatheGeometry,
  OctahedronGeometry,
  PlaneGeometry,
  Quaternion,
  SphereGeometry,
  TubeGeometry,
  Vector2,
  type Vector2Tuple,
  Vector3,
  type Vector3Tuple,
  type BufferGeometry,
} from 'three';

import { createPart, type Part } from './parts';

type Size = Vector3Tuple | number;
type PartFactory = (
  color: string,
  size: Size,
  position?: Vector3Tuple,
  rotation?: Vector3Tuple,
) => Part;

function createPartFactory(shape: BufferGeometry): PartFactory {
  return (color, scale, position, rotation) =>
    createPart(shape, color, { scale, position, rotation });
}

// `size` is the edge lengths of a box, and the radii of every other shape.
export const createBox = createPartFactory(new BoxGeometry());
export const createSphere = createPartFactory(new SphereGeometry(1, 16, 10));
export const createSmallSphere = createPartFactory(
  new SphereGeometry(1, 10, 4).rotateX(Math.PI / 2),
);
export const createIcosphere = createPartFactory(new IcosahedronGeometry(1, 1));
export const createIcosahedron = createPartFactory(new IcosahedronGeometry());
export const createDodecahedron = createPartFactory(new DodecahedronGeometry());
export const createOctahedron = createPartFactory(new OctahedronGeometry());
/** Lies flat, facing up. */
export const createDisc = createPartFactory(new CircleGeometry(1, 20).rotateX(-Math.PI / 2));
/** A flat rhombus that starts at its position and extends along z. */
export const createBlade = createPartFactory(
  new PlaneGeometry(Math.SQRT2, Math.SQRT2)
    .rotateZ(Math.PI / 4)
    .rotateX(-Math.PI / 2)
    .translate(0, 0, 1),
);

export function createRod(
  color: string,
  start: Vector3Tuple,
  end: Vector3Tuple,
  startRadius: number,
  endRadius = startRadius,
): Part {
  const axis = new Vector3(...end).sub(new Vector3(...start));
  const length = axis.length();
  const sideCount = startRadius < 0.07 ? 4 : 8;
  const shape = new CylinderGeometry(endRadius, startRadius, length, sideCount, 1, true)
    .translate(0, length / 2, 0)
    .applyQuaternion(new Quaternion().setFromUnitVectors(new Vector3(0, 1, 0), axis.normalize()));
  return createPart(shape, color, { position: start });
}

/** A smooth tube through `points`. */
export function createTube(color: string, points: Vector3Tuple[], radius: number): Part {
  const curve = new CatmullRomCurve3(points.map((point) => new Vector3(...point)));
  const sideCount = radius < 0.07 ? 4 : 6;
  return createPart(new TubeGeometry(curve, points.length * 2, radius, sideCount), color);
}

/** Revolves a profile of `[radius, y]` pairs about y. */
export function createLathe(color: string, profile: Vector2Tuple[], sideCount: number): Part {
  const points = profile.map((point) => new Vector2(...point));
  return createPart(new LatheGeometry(points, sideCount, Math.PI / sideCount), color);
}

/** The surface between two polylines with the same number of points. */
export function createStrip(
  color: string,
  firstEdge: Vector3Tuple[],
  secondEdge: Vector3Tuple[],
): Part {
  const shape = new PlaneGeometry(1, 1, firstEdge.length - 1, 1);
  shape.setFromPoints([...firstEdge, ...secondEdge].map((point) => new Vector3(...point)));
  shape.computeVertexNormals();
  return createPart(shape, color);
}
