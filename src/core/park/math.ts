/** In world units: x runs to the right, y up, and z towards the default camera. */
export interface Point3 {
  x: number;
  y: number;
  z: number;
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function interpolateValue(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

export function interpolatePoint(from: Point3, to: Point3, fraction: number): Point3 {
  return {
    x: interpolateValue(from.x, to.x, fraction),
    y: interpolateValue(from.y, to.y, fraction),
    z: interpolateValue(from.z, to.z, fraction),
  };
}

/** The signed shortest rotation from `from` to `to`, in radians. */
export function getAngleDifference(from: number, to: number): number {
  return Math.atan2(Math.sin(to - from), Math.cos(to - from));
}

/** The interpolation fraction of an exponential ease that does not depend on the frame rate. */
export function getEaseFraction(ratePerSecond: number, deltaSeconds: number): number {
  return 1 - Math.exp(-ratePerSecond * deltaSeconds);
}
