import { createFakeServices, type FakeServices } from '@/dev/createFakeServices';
import { FakeFileStore } from '@/dev/FakeFileStore';
import { FakeKeyValueStore } from '@/dev/FakeKeyValueStore';
import { FaultInjector } from '@/dev/storage/FaultInjector';
import { createAppServices } from '@/services/createAppServices';
import type { AppServices } from '@/types/services/appServices';

export type TestServices = AppServices & FakeServices;

/** Both stores share one FaultInjector, so a scheduled fault counts the writes of both. */
export function createTestPlatform(): FakeServices {
  const faults = new FaultInjector();
  return createFakeServices({
    fileStore: new FakeFileStore(faults),
    keyValueStore: new FakeKeyValueStore(faults),
  });
}

export async function startServices(platform = createTestPlatform()): Promise<TestServices> {
  return { ...(await createAppServices(platform)), ...platform };
}

/** Starts a new process on the same disk. A scheduled fault stays in effect. */
export function restartServices({
  fileStore,
  keyValueStore,
  billing,
}: FakeServices): Promise<TestServices> {
  keyValueStore.simulateRestart();
  return startServices(createFakeServices({ fileStore, keyValueStore, billing }));
}

export function setDiskFull({ fileStore, keyValueStore }: FakeServices, isDiskFull: boolean): void {
  fileStore.isDiskFull = isDiskFull;
  keyValueStore.isDiskFull = isDiskFull;
}

function sortById<Value extends { id: string }>(records: Value[]): Value[] {
  return [...records].sort((first, second) => first.id.localeCompare(second.id));
}

/** Everything that the user has stored, in an order that does not depend on timestamps. */
export function getUserRecords({ spaces, drafts, models, captures }: AppServices) {
  return {
    spaces: sortById(spaces.getSpaces()),
    drafts: sortById(drafts.getDrafts()),
    models: sortById(models.getModels().filter((model) => model.source !== 'builtin')),
    captures: sortById(captures.getCaptures()),
  };
}

/** Sorted, for comparison with `listAllUris`. */
export function getReferencedUris(services: AppServices): string[] {
  const { spaces, drafts, models, captures } = getUserRecords(services);
  const paths = [
    ...[...spaces, ...drafts].flatMap((layout) => [layout.worldMapPath, layout.thumbnailPath]),
    ...models.flatMap((model) => [model.filePath, model.thumbnailPath, model.splat?.cachePath]),
    ...captures.flatMap((capture) => [capture.filePath, capture.posterPath]),
  ];
  return paths.flatMap((path) => (path ? [services.fileStore.getUri(path)] : [])).sort();
}

/** Reads the disk as a new process would. */
export async function readStoredRecords(services: FakeServices) {
  return getUserRecords(await createAppServices(services));
}
