import {
  Box2,
  Box3,
  MathUtils,
  Mesh,
  type Object3D,
  OrthographicCamera,
  PerspectiveCamera,
  Vector2,
  Vector3,
} from 'three';

const FIELD_OF_VIEW_DEGREES = 20;
const AZIMUTH_DEGREES = 32;
/** The camera distance, in diagonals of the model's bounds. */
const DISTANCE_RATIO = 3;
/** Limits on the longer side and the diagonal of the silhouette, in thumbnail widths. */
const MAX_SIDE_RATIO = 0.84;
const MAX_DIAGONAL_RATIO = 1.06;

/** Flat models are seen from higher up, so that their top face is legible. */
function getElevationDegrees(size: Vector3): number {
  const heightRatio = size.y / Math.min(size.x, size.z);
  return MathUtils.lerp(48, 17, Math.min(1, heightRatio) ** 0.35);
}

/** Returns the bounds of the model's vertices in normalized device coordinates. */
function projectBounds(model: Object3D, camera: PerspectiveCamera): Box2 {
  const bounds = new Box2();
  model.traverse((object) => {
    if (!(object instanceof Mesh)) return;
    const positions = object.geometry.getAttribute('position');
    for (let index = 0; index < positions.count; index++) {
      const { x, y } = new Vector3().fromBufferAttribute(positions, index).project(camera);
      bounds.expandByPoint(new Vector2(x, y));
    }
  });
  return bounds;
}

/** A three-quarter view, cropped to the silhouette plus a margin. */
export function createThumbnailCamera(model: Object3D): PerspectiveCamera {
  const bounds = new Box3().setFromObject(model);
  const size = bounds.getSize(new Vector3());
  const center = bounds.getCenter(new Vector3());
  const distance = DISTANCE_RATIO * size.length();
  const camera = new PerspectiveCamera(FIELD_OF_VIEW_DEGREES, 1, distance / 3, distance * 3);
  const polarAngle = MathUtils.degToRad(90 - getElevationDegrees(size));
  camera.position
    .setFromSphericalCoords(distance, polarAngle, MathUtils.degToRad(AZIMUTH_DEGREES))
    .add(center);
  camera.lookAt(center);
  camera.updateMatrixWorld();

  const silhouette = projectBounds(model, camera);
  const extent = silhouette.getSize(new Vector2());
  const cropSize = Math.max(
    Math.max(extent.x, extent.y) / MAX_SIDE_RATIO,
    extent.length() / MAX_DIAGONAL_RATIO,
  );
  const { x, y } = silhouette.getCenter(new Vector2());
  camera.setViewOffset(2, 2, 1 + x - cropSize / 2, 1 - y - cropSize / 2, cropSize, cropSize);
  return camera;
}

/** Covers exactly the X and Z extents of `size`, with +X right and +Z down. */
export function createTopViewCamera(size: Vector3): OrthographicCamera {
  const camera = new OrthographicCamera(
    -size.x / 2,
    size.x / 2,
    size.z / 2,
    -size.z / 2,
    0,
    size.y + 2,
  );
  camera.position.set(0, size.y + 1, 0);
  camera.up.set(0, 0, -1);
  camera.lookAt(0, 0, 0);
  return camera;
}
