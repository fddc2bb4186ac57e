import {
  BoxGeometry,
  CircleGeometry,
  Group,
  Mesh,
  MeshBasicMaterial,
  PlaneGeometry,
  RepeatWrapping,
  RingGeometry,
  SphereGeometry,
  Vector3,
} from 'three';

import { FLOOR, TABLETOP, type RoomRectangle } from '@/dev/ar/simulatedRoom';

import { getRectangleCenter, getRectangleSize } from './roomMeshes';
import { createTexture, fillCircle } from './roomTextures';

/** Keeps a decal clear of depth fighting with its surface. */
const DECAL_OFFSET_METERS = 0.002;
const DOT_SPACING_METERS = 0.2;
const CONTACT_SHADOW_SPREAD = 1.35;

const lineMaterial = new MeshBasicMaterial({ color: '#ffffff', toneMapped: false });
const outlineMaterial = new MeshBasicMaterial({ color: '#3b82f6', toneMapped: false });
const unitBoxGeometry = new BoxGeometry();
const endpointGeometry = new SphereGeometry(0.022);

function createDecal(size: [number, number], material: MeshBasicMaterial): Mesh {
  Object.assign(material, { transparent: true, depthWrite: false, toneMapped: false });
  const geometry = new PlaneGeometry(...size).rotateX(-Math.PI / 2);
  return new Mesh(geometry.translate(0, DECAL_OFFSET_METERS, 0), material);
}

function createDotGrid(rectangle: RoomRectangle): Mesh {
  const size = getRectangleSize(rectangle);
  const alphaMap = createTexture([1, 1], 128, (context) => {
    context.fillRect(0, 0, 1, 1);
    fillCircle(context, [0.5, 0.5, 0.045], '#eeeeee');
  });
  Object.assign(alphaMap, { wrapS: RepeatWrapping, wrapT: RepeatWrapping });
  alphaMap.repeat.set(...size).divideScalar(DOT_SPACING_METERS);
  const grid = createDecal(size, new MeshBasicMaterial({ alphaMap }));
  grid.position.set(...getRectangleCenter(rectangle));
  return grid;
}

export function createSurfaceIndicator(): Group {
  return new Group().add(createDotGrid(FLOOR), createDotGrid(TABLETOP));
}

export function createReticle(): Group {
  const meshes = [new RingGeometry(0.13, 0.15, 48), new CircleGeometry(0.025)].map(
    (geometry) =>
      new Mesh(
        geometry.rotateX(-Math.PI / 2).translate(0, 2 * DECAL_OFFSET_METERS, 0),
        lineMaterial,
      ),
  );
  return new Group().add(...meshes);
}

export function createContactShadow(size: Vector3): Mesh {
  const map = createTexture([1, 1], 64, (context) => {
    context.filter = 'blur(5px)';
    context.roundRect(0.17, 0.17, 0.66, 0.66, 0.2);
    context.fill();
  });
  const material = new MeshBasicMaterial({ map, opacity: 0.22 });
  return createDecal([size.x * CONTACT_SHADOW_SPREAD, size.z * CONTACT_SHADOW_SPREAD], material);
}

/** The twelve edges of a box whose bottom center is the origin. WebGL lines are too thin to see. */
export function createOutline(size: Vector3): Group {
  const thickness = 0.004 + 0.004 * size.length();
  const outline = new Group().translateY(size.y / 2);
  for (const axis of [0, 1, 2]) {
    for (const [firstOffset, secondOffset] of [
      [-0.5, -0.5],
      [-0.5, 0.5],
      [0.5, -0.5],
      [0.5, 0.5],
    ]) {
      const edge = new Mesh(unitBoxGeometry, outlineMaterial);
      edge.scale.setScalar(thickness).setComponent(axis, size.getComponent(axis) + thickness);
      edge.position
        .setComponent((axis + 1) % 3, firstOffset)
        .setComponent((axis + 2) % 3, secondOffset)
        .multiply(size);
      outline.add(edge);
    }
  }
  return outline;
}

export function createMeasurementLine(start: Vector3, end: Vector3): Group {
  const line = new Mesh(unitBoxGeometry, lineMaterial);
  line.position.lerpVectors(start, end, 0.5);
  line.scale.set(0.012, 0.012, start.distanceTo(end));
  line.lookAt(end);
  const endpoints = [start, end].map((position) => {
    const endpoint = new Mesh(endpointGeometry, outlineMaterial);
    endpoint.position.copy(position);
    return endpoint;
  });
  return new Group().add(line, ...endpoints);
}
