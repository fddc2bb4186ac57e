import { strFromU8, strToU8 } from 'fflate';
import * as v from 'valibot';

import type { FakeFileStore } from '@/dev/FakeFileStore';
import { AppError } from '@/utils/appError';

const poseSchema = v.pipe(v.array(v.number()), v.length(16));
const worldMapSchema = v.object({
  roomPose: poseSchema,
  anchors: v.record(v.string(), poseSchema),
});

export type WorldMap = v.InferOutput<typeof worldMapSchema>;

export function writeWorldMap(
  fileStore: FakeFileStore,
  outputUri: string,
  worldMap: WorldMap,
): Promise<void> {
  return fileStore.writeFile(outputUri, strToU8(JSON.stringify(worldMap)));
}

export async function readWorldMap(fileStore: FakeFileStore, uri: string): Promise<WorldMap> {
  try {
    return v.parse(worldMapSchema, JSON.parse(strFromU8(await fileStore.readFile(uri))));
  } catch (cause) {
    throw new AppError('unreadableWorldMap', `${uri} is not a readable world map`, { cause });
  }
}
