import type { Asset } from 'expo-asset';
// Under Jest, expo-file-system runs on the in-memory native module that it ships.
import * as FileSystem from 'expo-file-system';

import { createFakeServices } from '@/dev/createFakeServices';
import { stageFile } from '@/dev/stageFile';
import { createNativeFileStore } from '@/native/fileStore';
import { createAppServices } from '@/services/createAppServices';
import { seedSpace } from '../support/records';

const BYTES = Uint8Array.of(1, 2, 3, 4, 5);
const ASSET_URI = 'file:///cache/armchair-top.webp';

/** Like an image in an Android release build, whose localUri starts as a resource name. */
class DrawableAsset {
  localUri: string | null = null;

  static fromModule() {
    return Object.assign(new DrawableAsset(), { localUri: 'assets_models_armchairtop' });
  }

  async downloadAsync() {
    this.localUri ??= ASSET_URI;
    return this;
  }
}

const assets = DrawableAsset as unknown as typeof Asset;
const deviceStorage = {
  excludeFromBackup: jest.fn(async (_directoryUri: string) => {}),
  getAvailableBytes: async () => 7_000,
};
const fileStore = createNativeFileStore(FileSystem, assets, deviceStorage);

beforeEach(() => fileStore.prepareDirectories());

afterEach(() => {
  jest.restoreAllMocks();
  new FileSystem.Directory(FileSystem.Paths.document, 'roomtack').delete();
});

async function storeFile(path: string): Promise<void> {
  await fileStore.moveIntoDataDirectory(await stageFile(fileStore, 'bin', BYTES), path);
}

describe('prepareDirectories', () => {
  it('excludes the directory that contains the data from backup', () => {
    const [[directoryUri]] = deviceStorage.excludeFromBackup.mock.calls;

    expect(fileStore.getUri('model/a.usdz')).toBe(
      FileSystem.Paths.join(directoryUri, 'data/model/a.usdz'),
    );
  });

  it('deletes temporary files and keeps stored ones', async () => {
    await storeFile('model/a.usdz');
    const temporaryUri = await stageFile(fileStore, 'bin', BYTES);

    await fileStore.prepareDirectories();

    expect(new FileSystem.File(temporaryUri).exists).toBe(false);
    expect(await fileStore.hasFile('model/a.usdz')).toBe(true);
  });
});

describe('getAvailableBytes', () => {
  it('uses DeviceStorageModule on iOS', async () => {
    expect(await fileStore.getAvailableBytes()).toBe(7_000);
  });

  it('uses Paths.availableDiskSpace without the module', async () => {
    const androidFileStore = createNativeFileStore(FileSystem, assets, null);

    expect(await androidFileStore.getAvailableBytes()).toBe(FileSystem.Paths.availableDiskSpace);
  });
});

describe('the data directory', () => {
  it('lists files with their relative paths and sizes', async () => {
    await storeFile('model/a.usdz');
    await fileStore.createEmptyFile('model/b.write');

    expect(await fileStore.listFiles('model')).toEqual([
      { path: 'model/a.usdz', sizeBytes: 5 },
      { path: 'model/b.write', sizeBytes: 0 },
    ]);
  });

  it('lists no files in a missing directory', async () => {
    expect(await fileStore.listFiles('journal/model')).toEqual([]);
  });

  it('resolves a delete of a missing file', async () => {
    await expect(fileStore.deleteFile('model/a.usdz')).resolves.toBeUndefined();
  });

  it('holds the files of a Space until it is deleted', async () => {
    const services = await createAppServices({ ...createFakeServices(), fileStore });
    const space = await seedSpace(services, 'Den');
    expect(await fileStore.listFiles('space')).toHaveLength(2);

    await services.spaces.deleteSpace(space.id);

    expect(await fileStore.listFiles('space')).toEqual([]);
  });
});

describe('deleteTemporaryEntry', () => {
  it('deletes a file', async () => {
    const uri = await stageFile(fileStore, 'bin', BYTES);

    await fileStore.deleteTemporaryEntry(uri);

    expect(new FileSystem.File(uri).exists).toBe(false);
  });

  it('deletes a directory', async () => {
    const uri = await fileStore.createTemporaryDirectory();

    await fileStore.deleteTemporaryEntry(uri);

    expect(new FileSystem.Directory(uri).exists).toBe(false);
  });
});

describe('reading and writing', () => {
  it.each([
    [1, 2, [2, 3]],
    [3, 100, [4, 5]],
    [2 ** 64, 1, []],
  ])('reads at byteOffset %d with byteLength %d', async (byteOffset, byteLength, expectedBytes) => {
    const reader = await fileStore.openReader(await stageFile(fileStore, 'bin', BYTES));

    expect([...(await reader.readBytes(byteOffset, byteLength))]).toEqual(expectedBytes);
  });

  it('opens a reader read-only', async () => {
    const uri = await stageFile(fileStore, 'bin', BYTES);
    const openSpy = jest.spyOn(FileSystem.File.prototype, 'open');

    await fileStore.openReader(uri);

    expect(openSpy).toHaveBeenCalledWith(FileSystem.FileMode.ReadOnly);
  });

  it('appends chunks in order', async () => {
    const uri = fileStore.createTemporaryUri('bin');
    const writer = await fileStore.openWriter(uri);

    await writer.appendBytes(BYTES.subarray(0, 2));
    await writer.appendBytes(BYTES.subarray(2));
    writer.close();

    expect(await new FileSystem.File(uri).bytes()).toEqual(BYTES);
  });

  it('reads base64', async () => {
    expect(await fileStore.readBase64(await stageFile(fileStore, 'bin', BYTES))).toBe('AQIDBAU=');
  });

  it('resolves an asset to a file URI, not to an Android resource name', async () => {
    expect(await fileStore.getAssetUri(1)).toBe(ASSET_URI);
  });

  it.each([
    'The file “a.bin” couldn’t be saved because there isn’t enough space.',
    'You can’t save the file “a.bin” because the volume “User” is out of space.',
    'open failed: ENOSPC (No space left on device)',
  ])('rejects with insufficientStorage on "%s"', async (message) => {
    jest.spyOn(FileSystem.File.prototype, 'write').mockImplementation(() => {
      throw new Error(message);
    });

    await expect(stageFile(fileStore, 'bin', BYTES)).rejects.toMatchObject({
      code: 'insufficientStorage',
    });
  });
});
