import { randomUUID } from 'node:crypto';

import { strToU8 } from 'fflate';

import { INITIAL_ROOM_POSE } from '@/dev/ar/SimulatedCamera';
import type { WorldMap } from '@/dev/ar/worldMapFile';
import { getCatalogEntry } from '@/dev/catalogModels';
import { createCubeUsdz } from '@/dev/createCubeUsdz';
import { FILE_SIGNATURES } from '@/dev/fileSignatures';
import { stageFile } from '@/dev/stageFile';
import { createItem } from '@/services/layout/itemEdits';
import { ROW_BYTE_LENGTH } from '@/services/splat/splatRows';
import type { Capture, StagedCapture } from '@/types/capture';
import type { FileStore } from '@/types/fileStore';
import type { UserModel } from '@/types/model';
import type { AppServices } from '@/types/services/appServices';
import type { DraftContent } from '@/types/services/draftService';
import type { Draft, PlacedItem, Space, StagedScan, Surface } from '@/types/space';
import type { StagedModel } from '@/types/stagedModel';

const IDENTITY_POSE = [1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1];

export function getBuiltInModelId(name: string): string {
  return getCatalogEntry(name).id;
}

/** By default, an armchair at the origin. */
export function createPlacedItem(overrides: Partial<PlacedItem> = {}): PlacedItem {
  const item = createItem(randomUUID(), getBuiltInModelId('Armchair'), [...IDENTITY_POSE]);
  return { ...item, ...overrides };
}

/** FakeArEngine can load its world map, which has no anchors. */
export async function stageScan(
  fileStore: FileStore,
  surfaces: Surface[] = [],
): Promise<StagedScan> {
  const worldMap: WorldMap = { roomPose: INITIAL_ROOM_POSE, anchors: {} };
  const worldMapUri = await stageFile(fileStore, 'worldmap', strToU8(JSON.stringify(worldMap)));
  const thumbnailUri = await stageFile(fileStore, 'jpg', FILE_SIGNATURES.jpeg);
  return { worldMapUri, thumbnailUri, surfaces };
}

export async function stageModel(
  fileStore: FileStore,
  overrides: Partial<Pick<StagedModel, 'boundsMeters' | 'timelines'>> = {},
): Promise<StagedModel> {
  const bytes = createCubeUsdz();
  return {
    fileUri: await stageFile(fileStore, 'usdz', bytes),
    extension: 'usdz',
    fileSizeBytes: bytes.length,
    thumbnailUri: await stageFile(fileStore, 'png', FILE_SIGNATURES.png),
    boundsMeters: [0.5, 0.8, 0.4],
    timelines: [],
    splat: null,
    ...overrides,
  };
}

/** A scene of one splat whose bytes are all zero. */
export async function stageSplat(fileStore: FileStore): Promise<StagedModel> {
  const bytes = new Uint8Array(ROW_BYTE_LENGTH);
  const cacheUri = await stageFile(fileStore, 'cache', bytes);
  return {
    fileUri: await stageFile(fileStore, 'splat', bytes),
    extension: 'splat',
    fileSizeBytes: bytes.length,
    thumbnailUri: null,
    boundsMeters: [4, 2.5, 3],
    timelines: [],
    splat: { cacheUri, splatCount: 1, renderedSplatCount: 1, center: [0, 0, 0] },
  };
}

export async function stageCapture(
  fileStore: FileStore,
  overrides: Partial<Pick<Capture, 'type' | 'durationSec' | 'spaceId'>> = {},
): Promise<StagedCapture> {
  const imageUri = await stageFile(fileStore, 'jpg', FILE_SIGNATURES.jpeg);
  const isVideo = overrides.type === 'video';
  return {
    type: 'photo',
    fileUri: isVideo ? await stageFile(fileStore, 'mp4', FILE_SIGNATURES.mp4) : imageUri,
    posterUri: isVideo ? imageUri : null,
    durationSec: isVideo ? 12 : null,
    spaceId: null,
    ...overrides,
  };
}

export async function seedSpace(
  services: AppServices,
  name: string,
  items: PlacedItem[] = [createPlacedItem()],
  surfaces: Surface[] = [],
): Promise<Space> {
  const scan = await stageScan(services.fileStore, surfaces);
  return services.spaces.createSpace({ name, items, scan });
}

/** By default, the draft of a new AR session with a world map. `scan: null` omits the map. */
export async function seedDraft(
  services: AppServices,
  overrides: Partial<DraftContent> = {},
): Promise<Draft> {
  return services.drafts.saveDraft({
    id: services.createId(),
    editor: 'ar',
    spaceId: null,
    items: [createPlacedItem()],
    ...overrides,
    scan: 'scan' in overrides ? overrides.scan : await stageScan(services.fileStore),
  });
}

export async function seedImport(
  services: AppServices,
  name: string,
  overrides?: Parameters<typeof stageModel>[1],
): Promise<UserModel> {
  const staged = await stageModel(services.fileStore, overrides);
  return services.models.addModel(name, 'imported', staged);
}

export async function seedCapture(
  services: AppServices,
  overrides?: Parameters<typeof stageCapture>[1],
): Promise<Capture> {
  return services.captures.addCapture(await stageCapture(services.fileStore, overrides));
}

export async function seedPro(services: AppServices): Promise<void> {
  const { status } = await services.entitlement.buyPro();
  if (status !== 'success') throw new Error(`buyPro returned the status "${status}"`);
}
