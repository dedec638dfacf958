import {
  BufferAttribute,
  BufferGeometry,
  Color,
  Euler,
  LinearSRGBColorSpace,
  Matrix3,
  Matrix4,
  Quaternion,
  Vector3,
  type Vector3Tuple,
} from 'three';

/** A shape of one color. A model is a list of parts, which `mergeParts` makes one draw call. */
export interface Part {
  shape: BufferGeometry;
  color: string;
  matrix: Matrix4;
  /** How strongly the part glows at dusk, from 0 to 1. At 1 it also lights its surroundings. */
  emission?: number;
}

export interface Transform {
  position?: Vector3Tuple;
  /** Radians, applied about z, then x, then y. */
  rotation?: Vector3Tuple;
  scale?: Vector3Tuple | number;
}

/** The shaders work in display values, so the components are taken without conversion. */
export function parseColor(hexColor: string): Color {
  return new Color().setStyle(hexColor, LinearSRGBColorSpace);
}

function composeMatrix({
  position = [0, 0, 0],
  rotation = [0, 0, 0],
  scale = 1,
}: Transform): Matrix4 {
  return new Matrix4().compose(
    new Vector3(...position),
    new Quaternion().setFromEuler(new Euler(...rotation, 'YXZ')),
    typeof scale === 'number' ? new Vector3().setScalar(scale) : new Vector3(...scale),
  );
}

export function createPart(shape: BufferGeometry, color: string, transform: Transform = {}): Part {
  return { shape, color, matrix: composeMatrix(transform) };
}

export function transformParts(parts: Part[], transform: Transform): Part[] {
  const matrix = composeMatrix(transform);
  return parts.map((part) => ({ ...part, matrix: matrix.clone().multiply(part.matrix) }));
}

export function applyEmission(parts: Part[], emission: number): Part[] {
  return parts.map((part) => ({ ...part, emission }));
}

/** Returns `parts` and their mirror images across x = 0. */
export function mirrorParts(parts: Part[]): Part[] {
  return [...parts, ...transformParts(parts, { scale: [-1, 1, 1] })];
}

export function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

/** Returns `segmentCount + 1` evenly spaced values from `start` to `end`. */
export function divideInterval(start: number, end: number, segmentCount: number): number[] {
  return createRange(segmentCount + 1).map(
    (index) => start + ((end - start) * index) / segmentCount,
  );
}

/** Returns `copyCount` copies of `parts`, evenly rotated about y. */
export function repeatRadially(parts: Part[], copyCount: number): Part[] {
  return createRange(copyCount).flatMap((index) =>
    transformParts(parts, { rotation: [0, (2 * Math.PI * index) / copyCount, 0] }),
  );
}

export function mergeParts(parts: Part[]): BufferGeometry {
  const vertexCount = parts.reduce(
    (sum, { shape }) => sum + shape.getAttribute('position').count,
    0,
  );
  const positions = new Float32Array(vertexCount * 3);
  const normals = new Float32Array(vertexCount * 3);
  const surfaces = new BufferAttribute(new Float32Array(vertexCount * 4), 4);
  const indices: number[] = [];
  const vector = new Vector3();
  const normalMatrix = new Matrix3();

  let baseIndex = 0;
  for (const { shape, color, matrix, emission = 0 } of parts) {
    const position = shape.getAttribute('position');
    const normal = shape.getAttribute('normal');
    const { r, g, b } = parseColor(color);
    normalMatrix.getNormalMatrix(matrix);
    for (let index = 0; index < position.count; index++) {
      const offset = (baseIndex + index) * 3;
      vector.fromBufferAttribute(position, index).applyMatrix4(matrix).toArray(positions, offset);
      vector
        .fromBufferAttribute(normal, index)
        .applyNormalMatrix(normalMatrix)
        .toArray(normals, offset);
      surfaces.setXYZW(baseIndex + index, r, g, b, emission);
    }
    for (const index of shape.index?.array ?? createRange(position.count)) {
      indices.push(baseIndex + index);
    }
    baseIndex += position.count;
  }

  return new BufferGeometry()
    .setIndex(indices)
    .setAttribute('position', new BufferAttribute(positions, 3))
    .setAttribute('normal', new BufferAttribute(normals, 3))
    .setAttribute('surface', surfaces);
}
