import {
  BoxGeometry,
  CylinderGeometry,
  Group,
  Mesh,
  MeshBasicMaterial,
  MeshLambertMaterial,
  PlaneGeometry,
} from 'three';

import { CEILING_HEIGHT_METERS, FLOOR, TABLETOP, type RoomRectangle } from '@/dev/ar/simulatedRoom';
import type { Vector3 } from '@/types/geometry';

import {
  createTexture,
  paintCurtain,
  paintFloor,
  paintGarden,
  paintPrint,
  paintTabletop,
  paintWall,
  type TexturePainter,
} from './roomTextures';

const TRIM_COLOR = '#ffffff';
const WALNUT_COLOR = '#8f6745';

export function getRectangleSize({ minX, maxX, minZ, maxZ }: RoomRectangle): [number, number] {
  return [maxX - minX, maxZ - minZ];
}

export function getRectangleCenter({ minX, maxX, minZ, maxZ, y }: RoomRectangle): Vector3 {
  return [(minX + maxX) / 2, y, (minZ + maxZ) / 2];
}

function createBox(size: Vector3, center: Vector3, color: string): Mesh {
  const material = new MeshLambertMaterial({ color, emissive: color, emissiveIntensity: 0.3 });
  return new Mesh(new BoxGeometry(...size).translate(...center), material);
}

/** An unlit rectangle that faces +Z. Its texture includes its shading. */
function createPanel(
  size: [number, number],
  center: Vector3,
  pixelsPerMeter: number,
  paintTexture: TexturePainter,
): Mesh {
  const map = createTexture(size, pixelsPerMeter, paintTexture);
  return new Mesh(
    new PlaneGeometry(...size).translate(...center),
    new MeshBasicMaterial({ map, toneMapped: false }),
  );
}

function createFloorMesh(): Mesh {
  const size = getRectangleSize(FLOOR);
  const material = new MeshLambertMaterial({ map: createTexture(size, 320, paintFloor) });
  const floor = new Mesh(new PlaneGeometry(...size).rotateX(-Math.PI / 2), material);
  floor.receiveShadow = true;
  return floor;
}

function createWindow(): Group {
  const [width, height] = [1.2, 1.35];
  const curtainX = width / 2 + 0.14;
  return new Group().add(
    createPanel([width, height], [0, 0, 0.01], 60, paintGarden),
    ...[-width / 2, 0, width / 2].map((x) =>
      createBox([0.05, height, 0.05], [x, 0, 0.03], TRIM_COLOR),
    ),
    ...[height / 2, height / 5].map((y) =>
      createBox([width, 0.045, 0.04], [0, y, 0.03], TRIM_COLOR),
    ),
    createBox([width + 0.1, 0.05, 0.1], [0, -height / 2, 0.05], TRIM_COLOR),
    ...[-curtainX, curtainX].map((x) =>
      createPanel([0.3, 2.42], [x, -0.39, 0.11], 200, paintCurtain),
    ),
    createBox([width + 0.7, 0.018, 0.018], [0, 0.83, 0.11], '#3a3632'),
  );
}

function createFramedPrint(): Group {
  return new Group().add(
    createBox([0.6, 0.8, 0.03], [0, 0, 0.015], WALNUT_COLOR),
    createPanel([0.56, 0.76], [0, 0, 0.035], 400, paintPrint),
  );
}

/** Index 0 is the wall at -Z, and the rest follow counterclockwise. */
function createWall(wallIndex: number): Group {
  const floorSize = getRectangleSize(FLOOR);
  const [length, oppositeWallDistance] = wallIndex % 2 === 0 ? floorSize : floorSize.reverse();
  return new Group()
    .add(
      createPanel(
        [length, CEILING_HEIGHT_METERS],
        [0, CEILING_HEIGHT_METERS / 2, 0],
        50,
        paintWall,
      ),
      createBox([length, 0.11, 0.02], [0, 0.055, 0.01], TRIM_COLOR),
    )
    .rotateY((wallIndex * Math.PI) / 2)
    .translateZ(-oppositeWallDistance / 2);
}

function createTable(): Group {
  const [width, depth] = getRectangleSize(TABLETOP);
  const topThickness = 0.03;
  const legHeight = TABLETOP.y - topThickness;
  const legGeometries = [-1, 1].flatMap((signX) =>
    [-1, 1].map((signZ) =>
      new CylinderGeometry(0.03, 0.018, legHeight).translate(
        signX * (width / 2 - 0.09),
        -topThickness - legHeight / 2,
        signZ * (depth / 2 - 0.09),
      ),
    ),
  );
  const topGeometry = new BoxGeometry(width, topThickness, depth).translate(
    0,
    -topThickness / 2,
    0,
  );
  const material = new MeshLambertMaterial({
    map: createTexture([width, depth], 400, paintTabletop),
  });
  const table = new Group();
  for (const geometry of [topGeometry, ...legGeometries]) {
    table.add(
      Object.assign(new Mesh(geometry, material), { castShadow: true, receiveShadow: true }),
    );
  }
  table.position.set(...getRectangleCenter(TABLETOP));
  return table;
}

/** The picture of the simulated room, in room space. */
export function createRoomMeshes(): Group {
  const walls = [0, 1, 2, 3].map(createWall);
  walls[0].add(createWindow().translateX(-1.25).translateY(1.65));
  walls[0].add(createFramedPrint().translateX(0.05).translateY(1.5));
  return new Group().add(createFloorMesh(), ...walls, createTable());
}
