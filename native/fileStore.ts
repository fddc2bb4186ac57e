import type * as ExpoAsset from 'expo-asset';
import type * as ExpoFileSystem from 'expo-file-system';

import type { DeviceStorageModule } from '@/modules/device-storage/DeviceStorageModule';
import type { ByteReader, ByteWriter, FileStore, StoredFile } from '@/types/fileStore';

import { runDiskWrite } from './diskFullErrors';

type FileSystem = Pick<typeof ExpoFileSystem, 'Directory' | 'File' | 'FileMode' | 'Paths'>;

/** `deviceStorage` is null on Android, where the app's manifest turns backups off. */
export function createNativeFileStore(
  fileSystem: FileSystem,
  Asset: typeof ExpoAsset.Asset,
  deviceStorage: Pick<DeviceStorageModule, 'excludeFromBackup' | 'getAvailableBytes'> | null,
): FileStore {
  const { Directory, File, Paths } = fileSystem;
  const rootDirectory = new Directory(Paths.document, 'roomtack');
  const dataDirectory = new Directory(rootDirectory, 'data');
  // Not in the cache directory, which the system may purge during an import or a scan.
  const temporaryDirectory = new Directory(rootDirectory, 'temporary');
  let temporaryEntryCount = 0;

  function createTemporaryName(): string {
    temporaryEntryCount += 1;
    return `${Date.now()}-${temporaryEntryCount}`;
  }

  async function prepareDirectories(): Promise<void> {
    dataDirectory.create({ intermediates: true, idempotent: true });
    temporaryDirectory.create({ idempotent: true });
    // An entry that cannot be deleted must not prevent the app from starting.
    await Promise.allSettled(temporaryDirectory.list().map(async (entry) => entry.delete()));
    await deviceStorage?.excludeFromBackup(rootDirectory.uri);
  }

  async function listFiles(directoryPath: string): Promise<StoredFile[]> {
    const directory = new Directory(dataDirectory, directoryPath);
    if (!directory.exists) return [];
    return directory
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => ({ path: `${directoryPath}/${file.name}`, sizeBytes: file.size }));
  }

  function prepareDataFile(path: string): ExpoFileSystem.File {
    const file = new File(dataDirectory, path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  }

  return {
    prepareDirectories: () => runDiskWrite(prepareDirectories),
    getAvailableBytes: async () => deviceStorage?.getAvailableBytes() ?? Paths.availableDiskSpace,

    getUri: (path) => Paths.join(dataDirectory, path),
    hasFile: async (path) => new File(dataDirectory, path).exists,
    listFiles,
    moveIntoDataDirectory: (temporaryUri, path) =>
      runDiskWrite(() => new File(temporaryUri).move(prepareDataFile(path))),
    // On iOS, `create` ignores a failure to create the file, whereas `write` throws.
    createEmptyFile: (path) => runDiskWrite(() => prepareDataFile(path).write('')),
    deleteFile: async (path) => deleteExistingEntry(new File(dataDirectory, path)),

    createTemporaryUri: (extension) =>
      Paths.join(temporaryDirectory, `${createTemporaryName()}.${extension}`),
    createTemporaryDirectory: () =>
      runDiskWrite(() => {
        const directory = new Directory(temporaryDirectory, createTemporaryName());
        directory.create();
        return directory.uri;
      }),
    async deleteTemporaryEntry(uri) {
      // `exists` is false for an entry of the other type.
      deleteExistingEntry(new File(uri));
      deleteExistingEntry(new Directory(uri));
    },

    async getAssetUri(assetModule) {
      // In an Android release build, fromModule marks an image as downloaded and gives its resource
      // name as localUri. A new Asset has no such mark, so it is copied to a file.
      const { localUri } = await new Asset(Asset.fromModule(assetModule)).downloadAsync();
      if (localUri === null) throw new Error(`assetModule ${assetModule} has no localUri`);
      return localUri;
    },
    openReader: async (uri) => openReader(fileSystem, uri),
    openWriter: (temporaryUri) => runDiskWrite(() => openWriter(fileSystem, temporaryUri)),
    readBase64: async (uri) => new File(uri).base64(),
  };
}

function deleteExistingEntry(entry: ExpoFileSystem.File | ExpoFileSystem.Directory): void {
  if (entry.exists) entry.delete();
}

function openReader({ File, FileMode }: FileSystem, uri: string): ByteReader {
  const file = new File(uri);
  // The default mode also opens for writing, which fails for an asset in the app bundle.
  const handle = file.open(FileMode.ReadOnly);
  const sizeBytes = file.size;
  return {
    sizeBytes,
    async readBytes(byteOffset, byteLength) {
      // Offsets come from imported files, and a failed seek is an uncatchable exception on iOS.
      if (byteOffset >= sizeBytes) return new Uint8Array();
      handle.offset = byteOffset;
      return handle.readBytes(Math.min(byteLength, sizeBytes - byteOffset));
    },
    close: () => handle.close(),
  };
}

function openWriter({ File, FileMode }: FileSystem, uri: string): ByteWriter {
  const file = new File(uri);
  file.write('');
  const handle = file.open(FileMode.WriteOnly);
  return {
    appendBytes: (bytes) => runDiskWrite(() => handle.writeBytes(bytes)),
    close: () => handle.close(),
  };
}
