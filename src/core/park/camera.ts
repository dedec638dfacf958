import { clampValue, interpolatePoint, interpolateValue, type Point3 } from './math';

/** In points, from the viewport's top left corner. */
export interface ScreenPoint {
  x: number;
  y: number;
}

export interface Viewport {
  width: number;
  height: number;
  /** The height that controls cover at the bottom. */
  bottomInset: number;
}

/** The part of the camera that the user controls. Angles are in radians. */
export interface Orbit {
  yaw: number;
  pitch: number;
  zoom: number;
}

export interface CameraPose {
  yaw: number;
  pitch: number;
  target: Point3;
  /** Points per world unit at the target. */
  scale: number;
  /** Where the target appears, in points from the top. */
  targetScreenY: number;
}

/** Zooming changes the focal length, so the camera never enters the scenery. */
export const CAMERA_DISTANCE = 22;
export const DEFAULT_ORBIT: Orbit = { yaw: 0, pitch: 0.52, zoom: 1 };
export const MIN_ORBIT: Orbit = { yaw: -0.4, pitch: 0.42, zoom: 0.9 };
export const MAX_ORBIT: Orbit = { yaw: 0.4, pitch: 0.66, zoom: 1.8 };

const RADIANS_PER_POINT = 0.004;
const OVERVIEW = { target: { x: 0, y: 0.8, z: 2.2 }, width: 10.3, height: 14.7, screenY: 0.585 };
const TARGET_SHIFT_PER_RADIAN = 3;
// A short screen gives the close-up a smaller share, since the bubble above it cannot shrink.
const CLOSE_UP = { screenFraction: 0.55, reservedHeight: 90, fillFraction: 0.83, centerY: 0.55 };
/** In world units. It keeps an animal smaller on screen than a person. */
const MIN_SUBJECT_HEIGHT = 1.9;

export function rotateOrbit(orbit: Orbit, drag: ScreenPoint): Orbit {
  return {
    ...orbit,
    yaw: clampValue(orbit.yaw - drag.x * RADIANS_PER_POINT, MIN_ORBIT.yaw, MAX_ORBIT.yaw),
    pitch: clampValue(
      orbit.pitch + (drag.y * RADIANS_PER_POINT) / 2,
      MIN_ORBIT.pitch,
      MAX_ORBIT.pitch,
    ),
  };
}

export function zoomOrbit(orbit: Orbit, factor: number): Orbit {
  return { ...orbit, zoom: clampValue(orbit.zoom * factor, MIN_ORBIT.zoom, MAX_ORBIT.zoom) };
}

export function getOverviewPose({ yaw, pitch, zoom }: Orbit, viewport: Viewport): CameraPose {
  const visibleHeight = viewport.height - viewport.bottomInset;
  return {
    yaw,
    pitch,
    // The sideways shift keeps the animals in the foreground on screen while the view turns.
    target: { ...OVERVIEW.target, x: -yaw * TARGET_SHIFT_PER_RADIAN },
    scale: zoom * Math.min(viewport.width / OVERVIEW.width, visibleHeight / OVERVIEW.height),
    targetScreenY: visibleHeight * OVERVIEW.screenY,
  };
}

/** The height of the strip above `bottomInset` in which a close-up shows its character. */
export function getCloseUpHeight(viewport: Viewport): number {
  return (
    (viewport.height - viewport.bottomInset) * CLOSE_UP.screenFraction - CLOSE_UP.reservedHeight
  );
}

export function getCloseUpPose(
  { yaw, pitch }: Orbit,
  viewport: Viewport,
  subject: { center: Point3; height: number },
): CameraPose {
  const stripHeight = getCloseUpHeight(viewport);
  return {
    yaw,
    pitch,
    target: subject.center,
    scale: (CLOSE_UP.fillFraction * stripHeight) / Math.max(subject.height, MIN_SUBJECT_HEIGHT),
    targetScreenY: viewport.height - viewport.bottomInset - stripHeight * CLOSE_UP.centerY,
  };
}

export function interpolatePose(from: CameraPose, to: CameraPose, fraction: number): CameraPose {
  return {
    yaw: interpolateValue(from.yaw, to.yaw, fraction),
    pitch: interpolateValue(from.pitch, to.pitch, fraction),
    target: interpolatePoint(from.target, to.target, fraction),
    scale: interpolateValue(from.scale, to.scale, fraction),
    targetScreenY: interpolateValue(from.targetScreenY, to.targetScreenY, fraction),
  };
}

/** Returns where `point` appears, and the points per world unit at its depth. */
export function projectPoint(
  point: Point3,
  { yaw, pitch, target, scale, targetScreenY }: CameraPose,
  viewport: Viewport,
): ScreenPoint & { scale: number } {
  const offset = { x: point.x - target.x, y: point.y - target.y, z: point.z - target.z };
  const right = offset.x * Math.cos(yaw) - offset.z * Math.sin(yaw);
  const forward = offset.x * Math.sin(yaw) + offset.z * Math.cos(yaw);
  const up = offset.y * Math.cos(pitch) - forward * Math.sin(pitch);
  const depth = CAMERA_DISTANCE - offset.y * Math.sin(pitch) - forward * Math.cos(pitch);
  const pointScale = (scale * CAMERA_DISTANCE) / depth;
  return {
    x: viewport.width / 2 + right * pointScale,
    y: targetScreenY - up * pointScale,
    scale: pointScale,
  };
}
