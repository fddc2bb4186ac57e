import type { ExternalFileDependencies } from '@/native/externalFiles';

/** A stand-in for the parts of expo-file-system's File that the external file adapters use. */
export function createExternalFileSystem(initialSizeByUri: Record<string, number>) {
  const sizeByUri = new Map(Object.entries(initialSizeByUri));
  /** Copying or moving one of these fails as on a full disk. */
  const failingUris = new Set<string>();
  let temporaryUriCount = 0;

  class File {
    constructor(readonly uri: string) {}

    get exists() {
      return sizeByUri.has(this.uri);
    }

    get size() {
      return sizeByUri.get(this.uri) ?? 0;
    }

    get name() {
      return decodeURIComponent(this.uri.slice(this.uri.lastIndexOf('/') + 1));
    }

    async copy(destination: File) {
      if (failingUris.has(this.uri)) throw new Error('ENOSPC');
      sizeByUri.set(destination.uri, this.size);
    }

    async move(destination: File) {
      await this.copy(destination);
      sizeByUri.delete(this.uri);
    }
  }

  const dependencies: ExternalFileDependencies = {
    File: File as unknown as ExternalFileDependencies['File'],
    fileStore: {
      createTemporaryUri: (extension) => `file:///temporary/${++temporaryUriCount}.${extension}`,
      deleteTemporaryEntry: async (uri) => void sizeByUri.delete(uri),
    },
  };
  return { dependencies, failingUris, listUris: () => [...sizeByUri.keys()] };
}
