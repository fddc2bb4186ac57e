import { FakeFileStore } from '@/dev/FakeFileStore';
import { stageSplatModel } from '@/services/splat/stageSplatModel';
import type { StagingRequest } from '@/types/stagedModel';
import { createGaussian, createGaussianSequence, encodePly } from '../../support/splatFiles';
import { decodeFile, expectGaussians, matchRefusal } from '../../support/splatSources';

const GAUSSIANS = createGaussianSequence(10_001);
const FILE_BYTES = encodePly(GAUSSIANS);
const FILE_URI = 'file:///temporary/scan.ply';

let fileStore: FakeFileStore;

beforeEach(async () => {
  fileStore = new FakeFileStore();
  await fileStore.writeFile(FILE_URI, FILE_BYTES);
});

function stagePlyFile(overrides: Partial<StagingRequest> = {}) {
  const { signal } = new AbortController();
  return stageSplatModel(fileStore, {
    fileUri: FILE_URI,
    extension: 'ply',
    onProgress() {},
    signal,
    ...overrides,
  });
}

test('reports the size, the counts and the percentile bounds', async () => {
  expect(await stagePlyFile()).toMatchObject({
    fileUri: FILE_URI,
    fileSizeBytes: FILE_BYTES.length,
    boundsMeters: [9800, 0, 0],
    splat: { splatCount: 10_001, renderedSplatCount: 10_001, center: [5000, 0, 0] },
  });
});

test('writes every splat to the cache', async () => {
  const { splat } = await stagePlyFile();

  expectGaussians(await decodeFile(await fileStore.readFile(splat!.cacheUri), 'cache'), GAUSSIANS);
});

test('reports progress that increases to 1', async () => {
  const fractions: number[] = [];

  await stagePlyFile({ onProgress: (fraction) => fractions.push(fraction) });

  expect(fractions.length).toBeGreaterThan(3);
  expect(fractions).toEqual([...new Set(fractions)].sort());
  expect(fractions.at(-1)).toBe(1);
});

test('refuses a file in which no row is valid', async () => {
  await fileStore.writeFile(FILE_URI, encodePly([createGaussian({ position: [NaN, 0, 0] })]));

  await expect(stagePlyFile()).rejects.toMatchObject(matchRefusal('no splats'));
});

test('deletes its files when it is cancelled', async () => {
  const abortController = new AbortController();

  const staging = stagePlyFile({
    signal: abortController.signal,
    onProgress: () => abortController.abort(),
  });

  await expect(staging).rejects.toMatchObject({ code: 'cancelled' });
  expect(fileStore.listAllUris()).toEqual([FILE_URI]);
});

test('deletes its files when the disk fills', async () => {
  const staging = stagePlyFile({ onProgress: () => (fileStore.isDiskFull = true) });

  await expect(staging).rejects.toMatchObject({ code: 'insufficientStorage' });
  expect(fileStore.listAllUris()).toEqual([FILE_URI]);
});
