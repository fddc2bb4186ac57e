import { strFromU8, unzipSync } from 'fflate';
import {
  AnimationClip,
  Box3,
  Group,
  Mesh,
  MeshLambertMaterial,
  Vector3,
  type BufferGeometry,
  type Material,
  type MeshStandardMaterial,
} from 'three';
import { USDCParser } from 'three/examples/jsm/loaders/usd/USDCParser.js';
import { USDLoader } from 'three/examples/jsm/loaders/USDLoader.js';

import type { FakeFileStore } from '@/dev/FakeFileStore';
import { AppError } from '@/utils/appError';

/** USD's default, which RealityKit applies. USDLoader assumes 1 instead. */
const DEFAULT_METERS_PER_UNIT = 0.01;
const CRATE_SIGNATURE = 'PXR-USDC';

export interface LoadedModel {
  /** In meters with +Y up. Its origin is the bottom center of its bounds. */
  root: Group;
  size: Vector3;
  /** Every animated track of the file. Its duration is 0 if there are none. */
  timeline: AnimationClip;
}

function hasMetersPerUnit(usdzBytes: Uint8Array): boolean {
  const [rootLayer] = Object.values(unzipSync(usdzBytes));
  if (strFromU8(rootLayer.subarray(0, CRATE_SIGNATURE.length)) !== CRATE_SIGNATURE) {
    return strFromU8(rootLayer).includes('metersPerUnit');
  }
  const { specsByPath } = new USDCParser().parseData(rootLayer.slice().buffer);
  return 'metersPerUnit' in specsByPath['/'].fields;
}

export function replaceMaterials<Source extends Material>(
  mesh: Mesh<BufferGeometry, Source | Source[]>,
  convertMaterial: (material: Source) => Material,
): void {
  const { material } = mesh;
  Object.assign(mesh, {
    material: Array.isArray(material) ? material.map(convertMaterial) : convertMaterial(material),
  });
}

/** Physically based shading is slow in software WebGL. */
function createDiffuseMaterial(material: MeshStandardMaterial): Material {
  const { color, map, emissive, emissiveMap, opacity, transparent, alphaTest, side } = material;
  return new MeshLambertMaterial({
    color,
    map,
    emissive,
    emissiveMap,
    opacity,
    transparent,
    alphaTest,
    side,
  });
}

async function parseUsdz(bytes: Uint8Array): Promise<LoadedModel> {
  const content = await new Promise<Group>((resolve, reject) => {
    new USDLoader().parse(bytes.slice().buffer, '', resolve, reject);
  });
  if (!hasMetersPerUnit(bytes)) content.scale.setScalar(DEFAULT_METERS_PER_UNIT);
  content.traverse((object) => {
    if (!(object instanceof Mesh)) return;
    Object.assign(object, { castShadow: true, receiveShadow: true, frustumCulled: false });
    replaceMaterials(object, createDiffuseMaterial);
  });

  content.updateMatrixWorld(true);
  const bounds = new Box3().setFromObject(content, true);
  if (bounds.isEmpty()) throw new Error('The file has no geometry');
  content.position.sub(bounds.getCenter(new Vector3()).setY(bounds.min.y));
  const tracks = content.animations.flatMap((clip) => clip.tracks);
  return {
    root: new Group().add(content),
    size: bounds.getSize(new Vector3()),
    timeline: new AnimationClip('timeline', undefined, tracks),
  };
}

export async function loadUsdzModel(
  fileStore: FakeFileStore,
  modelUri: string,
): Promise<LoadedModel> {
  try {
    return await parseUsdz(await fileStore.readFile(modelUri));
  } catch (cause) {
    throw new AppError('unreadableModel', `${modelUri} is not a readable USDZ file`, {
      cause,
      userDetail: "The browser preview can't draw this file. It may still work on a phone.",
    });
  }
}
