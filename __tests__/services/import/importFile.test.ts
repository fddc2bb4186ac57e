import { FREE_IMPORT_LIMIT, MAX_IMPORT_BYTES, STORAGE_RESERVE_BYTES } from '@/config/limits';
import { copySourceFile, type SourceFile } from '@/dev/fakeExternalFiles';
import { importFile, type ImportOptions } from '@/services/import/importFile';
import {
  createSplatFile,
  createTextFile,
  createUsdzFile,
  seedImports,
} from '../../support/importFixtures';
import { seedPro } from '../../support/records';
import {
  getReferencedUris,
  getUserRecords,
  startServices,
  type TestServices,
} from '../../support/storage';

let services: TestServices;

beforeEach(async () => {
  services = await startServices();
});

async function importSourceFile(sourceFile: SourceFile, options: Partial<ImportOptions> = {}) {
  return importFile(services, await copySourceFile(services.fileStore, sourceFile), {
    onProgress: () => {},
    signal: new AbortController().signal,
    requestUpgrade: async () => {},
    ...options,
  });
}

function expectNothingStored(): void {
  expect(getUserRecords(services).models).toEqual([]);
  expect(services.fileStore.listAllUris()).toEqual([]);
}

describe('importFile', () => {
  it('stores a USDZ under its file name, with the extension in any letter case', async () => {
    const model = await importSourceFile(createUsdzFile('Blue vase.USDZ'));

    expect(model).toMatchObject({ name: 'Blue vase', source: 'imported', kind: 'usdz' });
  });

  it('stores a splat scene', async () => {
    const model = await importSourceFile(createSplatFile());

    expect(model).toMatchObject({ kind: 'splat', splat: { splatCount: 1 } });
  });

  it('leaves only the files of the stored model', async () => {
    await importSourceFile(createUsdzFile());

    expect(services.fileStore.listAllUris()).toEqual(getReferencedUris(services));
  });

  it('accepts a file of exactly MAX_IMPORT_BYTES', async () => {
    const model = await importSourceFile({ ...createUsdzFile(), sizeBytes: MAX_IMPORT_BYTES });

    expect(model.name).toBe('Vase');
  });

  it('rejects a larger file without reading it', async () => {
    const openReader = jest.spyOn(services.fileStore, 'openReader');

    await expect(
      importSourceFile({ ...createUsdzFile(), sizeBytes: MAX_IMPORT_BYTES + 1 }),
    ).rejects.toMatchObject({ code: 'fileTooLarge' });

    expect(openReader).not.toHaveBeenCalled();
    expectNothingStored();
  });

  it.each(['Notes.txt', 'Notes.usdz', 'Notes.ply', 'Notes.splat'])(
    'rejects a text file named %s',
    async (fileName) => {
      await expect(importSourceFile(createTextFile(fileName))).rejects.toMatchObject({
        code: 'unreadableModel',
      });

      expectNothingStored();
    },
  );

  it('rejects a model that the inspector cannot load', async () => {
    services.modelInspector.outcome = 'unreadable';

    await expect(importSourceFile(createUsdzFile())).rejects.toMatchObject({
      code: 'unreadableModel',
    });

    expectNothingStored();
  });

  it('rejects when only the storage reserve is available', async () => {
    services.fileStore.availableBytes = STORAGE_RESERVE_BYTES;

    await expect(importSourceFile(createUsdzFile())).rejects.toMatchObject({
      code: 'insufficientStorage',
    });

    expectNothingStored();
  });

  it('rejects when the disk fills before the record is written', async () => {
    services.keyValueStore.isDiskFull = true;

    await expect(importSourceFile(createUsdzFile())).rejects.toMatchObject({
      code: 'insufficientStorage',
    });

    expectNothingStored();
  });

  it.each([createUsdzFile(), createSplatFile()])(
    'rejects when $fileName is cancelled midway',
    async (sourceFile) => {
      const abortController = new AbortController();
      const options = { signal: abortController.signal, onProgress: () => abortController.abort() };

      await expect(importSourceFile(sourceFile, options)).rejects.toMatchObject({
        code: 'cancelled',
      });

      expectNothingStored();
    },
  );

  describe('at FREE_IMPORT_LIMIT', () => {
    beforeEach(() => seedImports(services, FREE_IMPORT_LIMIT));

    it('rejects and deletes the file when the upgrade is declined', async () => {
      const expectedUris = services.fileStore.listAllUris();

      await expect(importSourceFile(createUsdzFile())).rejects.toMatchObject({
        code: 'importLimit',
      });

      expect(services.fileStore.listAllUris()).toEqual(expectedUris);
    });

    it('continues after an upgrade', async () => {
      await importSourceFile(createUsdzFile(), { requestUpgrade: () => seedPro(services) });

      expect(getUserRecords(services).models).toHaveLength(FREE_IMPORT_LIMIT + 1);
    });

    it('does not request an upgrade for an unsupported extension', async () => {
      const requestUpgrade = jest.fn();

      await expect(
        importSourceFile(createTextFile('Notes.txt'), { requestUpgrade }),
      ).rejects.toThrow();

      expect(requestUpgrade).not.toHaveBeenCalled();
    });
  });
});
