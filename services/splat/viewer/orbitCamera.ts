/** The camera of Immersive. Lengths are in radii of the subject, whose center is the origin. */
import { mat4, vec3 } from 'gl-matrix';

import { INITIAL_ORBIT_PITCH, INITIAL_ORBIT_YAW } from '@/config/splatViewer';
import type { Matrix4, Vector3, ViewSize } from '@/types/geometry';
import { clampNumber } from '@/utils/numbers';

/** Across the view's longer side. */
const FIELD_OF_VIEW = Math.PI / 3;
const NEAR_PLANE = 0.005;
const MAX_PITCH = 1.5;
const MIN_DISTANCE = 0.02;
/** At this distance the subject is still about 20 points wide. */
const MAX_DISTANCE = 60;
/** With the target this close, orbiting amounts to looking around. */
const WALKING_DISTANCE = 0.2;
/** These leave room for the controls, and for the splats beyond the percentile bounds. */
const FRAMED_WIDTH_FRACTION = 0.92;
const FRAMED_HEIGHT_FRACTION = 0.43;
/** Raises the image, in clip space, because the lower controls are the taller ones. */
const LENS_SHIFT = 0.1;

export interface OrbitCamera {
  target: Vector3;
  distance: number;
  /** Radians about +Y. At 0 the camera looks along -Z. */
  yaw: number;
  /** Radians. Positive looks down. */
  pitch: number;
}

/** In points: the on-screen length of one unit at distance 1. */
function getFocalLength({ width, height }: ViewSize): number {
  return Math.max(width, height) / 2 / Math.tan(FIELD_OF_VIEW / 2);
}

/** Frames a subject of this width, height and depth from the opening angle. */
export function createFramingCamera(subjectSize: Vector3, viewSize: ViewSize): OrbitCamera {
  const [width, height, depth] = subjectSize;
  const diagonal = Math.hypot(width, depth);
  const projectedHeight =
    height * Math.cos(INITIAL_ORBIT_PITCH) + diagonal * Math.sin(INITIAL_ORBIT_PITCH);
  const unitsPerPoint = Math.max(
    diagonal / (FRAMED_WIDTH_FRACTION * viewSize.width),
    projectedHeight / (FRAMED_HEIGHT_FRACTION * viewSize.height),
  );
  return {
    target: [0, 0, 0],
    distance: Math.max(unitsPerPoint * getFocalLength(viewSize), 1),
    yaw: INITIAL_ORBIT_YAW,
    pitch: INITIAL_ORBIT_PITCH,
  };
}

/** Converts a direction from view space, where +X is right and +Z points backwards. */
function convertToWorldDirection({ yaw, pitch }: OrbitCamera, direction: Vector3): Vector3 {
  const rotated: Vector3 = [0, 0, 0];
  vec3.rotateX(rotated, direction, [0, 0, 0], -pitch);
  vec3.rotateY(rotated, rotated, [0, 0, 0], yaw);
  return rotated;
}

function translateCamera(camera: OrbitCamera, [x, y, z]: Vector3): OrbitCamera {
  const { target } = camera;
  return { ...camera, target: [target[0] + x, target[1] + y, target[2] + z] };
}

export function orbitAroundTarget(
  camera: OrbitCamera,
  yawDelta: number,
  pitchDelta: number,
): OrbitCamera {
  const pitch = clampNumber(camera.pitch + pitchDelta, -MAX_PITCH, MAX_PITCH);
  return { ...camera, yaw: camera.yaw + yawDelta, pitch };
}

/** Changes the viewing direction and keeps the eye's position. */
export function rotateAroundEye(
  camera: OrbitCamera,
  yawDelta: number,
  pitchDelta: number,
): OrbitCamera {
  const rotated = orbitAroundTarget(camera, yawDelta, pitchDelta);
  const targetAtEye = translateCamera(
    rotated,
    convertToWorldDirection(camera, [0, 0, camera.distance]),
  );
  return translateCamera(targetAtEye, convertToWorldDirection(rotated, [0, 0, -camera.distance]));
}

/** Moves what is at the target's depth by this many points on the screen. */
export function panCamera(
  camera: OrbitCamera,
  deltaX: number,
  deltaY: number,
  viewSize: ViewSize,
): OrbitCamera {
  const unitsPerPoint = camera.distance / getFocalLength(viewSize);
  const offset: Vector3 = [-deltaX * unitsPerPoint, deltaY * unitsPerPoint, 0];
  return translateCamera(camera, convertToWorldDirection(camera, offset));
}

/** A `ratio` above 1 moves closer. */
export function zoomCamera(camera: OrbitCamera, ratio: number): OrbitCamera {
  return { ...camera, distance: clampNumber(camera.distance / ratio, MIN_DISTANCE, MAX_DISTANCE) };
}

/**
 * From outside, walking follows the line of sight to the target, since a level walk would pass
 * above the scene. Within WALKING_DISTANCE it keeps its height.
 */
export function walkCamera(
  camera: OrbitCamera,
  rightDistance: number,
  forwardDistance: number,
): OrbitCamera {
  const levelCamera = { ...camera, pitch: 0 };
  if (camera.distance <= WALKING_DISTANCE) {
    return translateCamera(
      camera,
      convertToWorldDirection(levelCamera, [rightDistance, 0, -forwardDistance]),
    );
  }
  return {
    ...translateCamera(camera, convertToWorldDirection(levelCamera, [rightDistance, 0, 0])),
    distance: clampNumber(camera.distance - forwardDistance, WALKING_DISTANCE, MAX_DISTANCE),
  };
}

export function getViewMatrix({ target, distance, yaw, pitch }: OrbitCamera): Matrix4 {
  const matrix: Matrix4 = [];
  mat4.fromTranslation(matrix, [0, 0, -distance]);
  mat4.rotateX(matrix, matrix, pitch);
  mat4.rotateY(matrix, matrix, -yaw);
  mat4.translate(matrix, matrix, [-target[0], -target[1], -target[2]]);
  return matrix;
}

/** Has no far plane, so that a backdrop at any distance is drawn. */
export function getProjectionMatrix(viewSize: ViewSize): Matrix4 {
  const verticalFieldOfView = 2 * Math.atan(viewSize.height / 2 / getFocalLength(viewSize));
  const matrix: Matrix4 = [];
  mat4.perspective(
    matrix,
    verticalFieldOfView,
    viewSize.width / viewSize.height,
    NEAR_PLANE,
    Infinity,
  );
  matrix[9] = -LENS_SHIFT;
  return matrix;
}
