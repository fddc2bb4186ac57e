import { glMatrix } from 'gl-matrix';

import { createAppServices } from '@/services/createAppServices';
import { createItem } from '@/services/layout/itemEdits';
import { stageUsdzModel } from '@/services/usdz/stageUsdzModel';
import type { UserModel } from '@/types/model';
import type { AppServices } from '@/types/services/appServices';
import type { PlacedItem, Space } from '@/types/space';
import { createPose, multiplyPoses } from '@/utils/pose';

import { getCatalogEntry, readCatalogModel } from '../catalogModels';
import { stageFile } from '../stageFile';
import type { BrowserServices } from './createBrowserServices';
import { SCANNED_MODEL_NAME, type SampleData, type SamplePlacement } from './sampleContent';

const PHOTO_SIZE_PIXELS = 1400;
const VIDEO_DURATION_MS = 2000;
/** Centers the furniture, so that a cropped thumbnail shows all of it. */
const PHOTO_FRAMING = {
  viewSize: { width: 414, height: 736 },
  orientation: { yawDegrees: 12, pitchDegrees: -11 },
};

type SeedServices = Omit<AppServices, keyof BrowserServices> & BrowserServices;

async function placeItem(
  { arEngine, fileStore, createId }: SeedServices,
  [modelName, x, z, yawDegrees]: SamplePlacement,
): Promise<PlacedItem> {
  const { id: modelId, modelAsset, clips } = getCatalogEntry(modelName);
  const poseInRoom = createPose([x, 0, z], glMatrix.toRadian(yawDegrees));
  const pose = multiplyPoses(arEngine.camera.roomPose, poseInRoom);
  const item = { ...createItem(createId(), modelId, pose), anchorTransform: pose };
  const options = { ...item, itemId: item.id, unitScale: 1, clips, hasPopInAnimation: false };
  await arEngine.place(await fileStore.getAssetUri(modelAsset), pose, options);
  return item;
}

/** Leaves the layout in the engine's scene. */
async function seedSpace(
  services: SeedServices,
  name: string,
  layout: SamplePlacement[],
): Promise<Space> {
  const { arEngine, fileStore, spaces } = services;
  for (const { itemId } of arEngine.getItems()) await arEngine.removeItem(itemId);
  const items = await Promise.all(layout.map((placement) => placeItem(services, placement)));
  const scan = {
    worldMapUri: fileStore.createTemporaryUri('worldmap'),
    thumbnailUri: fileStore.createTemporaryUri('jpg'),
    surfaces: await arEngine.getSurfaces(),
  };
  await arEngine.getWorldMap(
    scan.worldMapUri,
    items.map((item) => item.id),
  );
  await arEngine.capturePhoto(scan.thumbnailUri, { maxDimensionPixels: PHOTO_SIZE_PIXELS });
  return spaces.createSpace({ name, items, scan });
}

async function copyThumbnail(services: SeedServices, space: Space): Promise<string> {
  const { fileStore } = services;
  return stageFile(
    fileStore,
    'jpg',
    await fileStore.readFile(fileStore.getUri(space.thumbnailPath)),
  );
}

async function seedCaptures(services: SeedServices): Promise<void> {
  const { arEngine, captures, fileStore } = services;
  const spaces = services.spaces.getSpaces();
  for (const space of spaces) {
    const fileUri = await copyThumbnail(services, space);
    await captures.addCapture({
      type: 'photo',
      fileUri,
      posterUri: null,
      durationSec: null,
      spaceId: space.id,
    });
  }

  const fileUri = fileStore.createTemporaryUri('mp4');
  await arEngine.startVideo(fileUri, { hasAudio: false });
  await new Promise((resolve) => setTimeout(resolve, VIDEO_DURATION_MS));
  const { durationSeconds: durationSec } = await arEngine.stopVideo();
  const posterUri = await copyThumbnail(services, spaces[0]);
  await captures.addCapture({
    type: 'video',
    fileUri,
    posterUri,
    durationSec,
    spaceId: spaces[0].id,
  });
}

async function seedModel(
  services: SeedServices,
  name: string,
  source: UserModel['source'],
  catalogModelName: string,
): Promise<void> {
  const bytes = await readCatalogModel(services.fileStore, catalogModelName);
  const staged = await stageUsdzModel(services, {
    fileUri: await stageFile(services.fileStore, 'usdz', bytes),
    extension: 'usdz',
    onProgress: () => {},
    signal: new AbortController().signal,
  });
  await services.models.addModel(name, source, staged);
}

async function seedRooms(services: SeedServices, data: SampleData): Promise<void> {
  const { arEngine } = services;
  const { viewSize, orientation } = arEngine.camera;
  Object.assign(arEngine.camera, PHOTO_FRAMING);
  arEngine.setScenario({ mappingStatus: 'mapped' });
  await arEngine.start();
  await new Promise<void>((resolve) => arEngine.addListener('planeFound', resolve));
  for (const [name, layout] of Object.entries(data.spaces)) await seedSpace(services, name, layout);
  if (data.hasCaptures) await seedCaptures(services);
  await arEngine.stopSession();
  Object.assign(arEngine.camera, { viewSize, orientation });
}

/** Writes `data` through the app's own services. Call it before applying a scenario. */
export async function seedSampleData(platform: BrowserServices, data: SampleData): Promise<void> {
  const services = { ...(await createAppServices(platform)), ...platform };
  if (data.isPro) {
    await services.entitlement.buyPro();
    await seedModel(services, 'Hallway vases', 'captured', SCANNED_MODEL_NAME);
  }
  for (const [name, catalogModelName] of Object.entries(data.imports)) {
    await seedModel(services, name, 'imported', catalogModelName);
  }
  if (Object.keys(data.spaces).length > 0) await seedRooms(services, data);
}
