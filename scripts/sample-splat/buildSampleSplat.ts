/** Generates the built-in splat scene, its thumbnail and its measurements. */
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { type Color, Matrix4, Quaternion, Vector3 } from 'three';

import { getBoundsSize } from '@/services/splat/splatBounds';
import { readSplatScene } from '@/services/splat/splatScene';
import { renderSplatThumbnail } from '@/services/splat/thumbnail/splatThumbnail';
import { createTimeSlicer } from '@/services/splat/timeSlicer';

import { formatSource } from '../formatSource';
import { createRandomGenerator } from '../seededRandom';
import { createRowSource, encodeDotSplat, type Gaussian } from '../splatEncoding';
import { sampleBuildings } from './buildings';
import { bakeLighting, getNormal } from './lighting';
import { samplePlants } from './plants';
import type { Surfel } from './surfels';
import { sampleTerrain } from './terrain';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const SCENE_PATH = path.join(ROOT_DIRECTORY, 'assets/splats/pagoda-garden.splat');
const THUMBNAIL_PATH = path.join(ROOT_DIRECTORY, 'assets/splats/pagoda-garden-thumbnail.png');
const MANIFEST_PATH = path.join(ROOT_DIRECTORY, 'data/splatManifest.json');

const THUMBNAIL_SIZE_PIXELS = 640;
const SURFEL_THICKNESS_METERS = 0.01;
/** Undoes the half turn with which the viewer makes a Y-down file upright. */
const TO_FILE_SPACE = new Quaternion().setFromAxisAngle(new Vector3(0, 0, 1), Math.PI);

function createGaussian(surfel: Surfel, linearColor: Color): Gaussian {
  const normal = getNormal(surfel);
  const xAxis = surfel.tangent.clone().normalize();
  const yAxis = normal.clone().cross(xAxis);
  const basis = new Matrix4().makeBasis(xAxis, yAxis, normal);
  const { w, x, y, z } = new Quaternion().setFromRotationMatrix(basis).premultiply(TO_FILE_SPACE);
  const { r, g, b } = linearColor.clone().convertLinearToSRGB();
  return {
    position: surfel.position.clone().applyQuaternion(TO_FILE_SPACE).toArray(),
    scale: [surfel.tangent.length(), surfel.bitangent.dot(yAxis), SURFEL_THICKNESS_METERS],
    rotation: [w, x, y, z],
    color: [r, g, b],
    opacity: 1,
  };
}

async function buildSampleSplat(): Promise<void> {
  const getRandom = createRandomGenerator(7);
  const surfels = [sampleTerrain(getRandom), sampleBuildings(), samplePlants(getRandom)].flat();
  const colors = bakeLighting(surfels);
  const rows = encodeDotSplat(
    surfels.map((surfel, index) => createGaussian(surfel, colors[index])),
  );

  const slicer = createTimeSlicer(Infinity, new AbortController().signal);
  const scene = await readSplatScene(createRowSource(rows), { maxCount: surfels.length, slicer });
  const manifest = {
    boundsMeters: getBoundsSize(scene.bounds).map((size) => Number(size.toFixed(2))),
    fileSizeBytes: rows.length,
  };

  await writeFile(SCENE_PATH, rows);
  await writeFile(THUMBNAIL_PATH, await renderSplatThumbnail(scene, slicer, THUMBNAIL_SIZE_PIXELS));
  await writeFile(MANIFEST_PATH, await formatSource(MANIFEST_PATH, JSON.stringify(manifest)));
  console.log(`Wrote ${surfels.length} splats (${rows.length} bytes) to ${SCENE_PATH}`);
}

void buildSampleSplat();
