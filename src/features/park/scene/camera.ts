import { MathUtils, PerspectiveCamera } from 'three';

import { CAMERA_DISTANCE, type CameraPose, type Viewport } from '@/core/park/camera';

// A narrow range keeps Android's 16-bit depth buffer precise.
const NEAR_DISTANCE = 8;
const FAR_DISTANCE = 90;

export function createCamera(): PerspectiveCamera {
  return new PerspectiveCamera(undefined, undefined, NEAR_DISTANCE, FAR_DISTANCE);
}

export function applyCameraPose(
  camera: PerspectiveCamera,
  pose: CameraPose,
  { width, height }: Viewport,
): void {
  const { yaw, pitch, target, scale, targetScreenY } = pose;
  camera.position.setFromSphericalCoords(CAMERA_DISTANCE, Math.PI / 2 - pitch, yaw).add(target);
  camera.lookAt(target.x, target.y, target.z);
  camera.fov = MathUtils.radToDeg(2 * Math.atan(height / 2 / scale / CAMERA_DISTANCE));
  camera.setViewOffset(width, height, 0, height / 2 - targetScreenY, width, height);
}
