import { glMatrix, mat4 } from 'gl-matrix';

import { STANDARD_PHONE_SIZE } from '@/dev/phoneMetrics';
import type { CameraMatrices } from '@/types/arEngine';
import type { Matrix4, Ray, ScreenPoint, Vector3 } from '@/types/geometry';
import { createPose, getPosition, invertPose, multiplyPoses } from '@/utils/pose';

import { createRay, transformPoint, transformRay } from './rays';
import { intersectRoom } from './simulatedRoom';

/** Relative to the room. Positive yaw turns left and positive pitch turns up. */
export interface CameraOrientation {
  yawDegrees: number;
  pitchDegrees: number;
}

export const CAMERA_ORIENTATIONS = {
  floor: { yawDegrees: 12, pitchDegrees: -21 },
  table: { yawDegrees: -50, pitchDegrees: -26 },
} satisfies Record<string, CameraOrientation>;

const POSITION_IN_ROOM: Vector3 = [0.1, 1.45, 2.4];
const VERTICAL_FIELD_OF_VIEW = glMatrix.toRadian(68);
const NEAR_PLANE_METERS = 0.05;
const FAR_PLANE_METERS = 100;

/** As in ARKit, a new session's origin is the camera, with -Z along its heading. */
export const INITIAL_ROOM_POSE = invertPose(
  createPose(POSITION_IN_ROOM, glMatrix.toRadian(CAMERA_ORIENTATIONS.floor.yawDegrees)),
);

/** A pinhole camera that is fixed in the room. Its methods use world space. */
export class SimulatedCamera {
  viewSize = STANDARD_PHONE_SIZE;
  orientation: CameraOrientation = CAMERA_ORIENTATIONS.floor;
  /** Transforms room space to world space. */
  roomPose = INITIAL_ROOM_POSE;

  getPosition(): Vector3 {
    return getPosition(this.getPose());
  }

  getMatrices(): CameraMatrices {
    const projectionMatrix: Matrix4 = [];
    mat4.perspective(
      projectionMatrix,
      VERTICAL_FIELD_OF_VIEW,
      this.viewSize.width / this.viewSize.height,
      NEAR_PLANE_METERS,
      FAR_PLANE_METERS,
    );
    return { viewMatrix: invertPose(this.getPose()), projectionMatrix };
  }

  getRay({ x, y }: ScreenPoint): Ray {
    const { width, height } = this.viewSize;
    const clipPoint: Vector3 = [(2 * x) / width - 1, 1 - (2 * y) / height, 0];
    const target = transformPoint(invertPose(this.getViewProjectionMatrix()), clipPoint);
    return createRay(this.getPosition(), target);
  }

  projectPoint(position: Vector3): ScreenPoint {
    const { width, height } = this.viewSize;
    const [clipX, clipY] = transformPoint(this.getViewProjectionMatrix(), position);
    return { x: ((clipX + 1) * width) / 2, y: ((1 - clipY) * height) / 2 };
  }

  /** The position on the floor or the tabletop that is visible at `point`. */
  findSurfacePosition(point: ScreenPoint): Vector3 | null {
    const roomPoint = intersectRoom(transformRay(invertPose(this.roomPose), this.getRay(point)));
    return roomPoint && transformPoint(this.roomPose, roomPoint);
  }

  private getPose(): Matrix4 {
    const poseInRoom = createPose(POSITION_IN_ROOM, glMatrix.toRadian(this.orientation.yawDegrees));
    mat4.rotateX(poseInRoom, poseInRoom, glMatrix.toRadian(this.orientation.pitchDegrees));
    return multiplyPoses(this.roomPose, poseInRoom);
  }

  private getViewProjectionMatrix(): Matrix4 {
    const { viewMatrix, projectionMatrix } = this.getMatrices();
    return multiplyPoses(projectionMatrix, viewMatrix);
  }
}
