import { createFakeServices, type FakeServices } from '@/dev/createFakeServices';
import { copySourceFile } from '@/dev/fakeExternalFiles';
import { FakeObjectCapture } from '@/dev/FakeObjectCapture';
import { createFakeObjectCaptureView } from '@/dev/FakeObjectCaptureView';
import { encodeCanvas } from '@/dev/rendering/canvas';
import { createBrowserAr, type BrowserAr } from '@/dev/rendering/createBrowserAr';
import { createBrowserModelInspector } from '@/dev/rendering/createBrowserModelInspector';
import { createBrowserStores } from '@/dev/storage/browserStores';
import type { PlatformServices } from '@/types/platformServices';

import { readCatalogModel } from '../catalogModels';
import { chooseFiles, downloadFile } from './browserFiles';
import { BrowserPermissions } from './BrowserPermissions';
import { SCANNED_MODEL_NAME } from './sampleContent';

type BrowserServiceName = 'modelInspector' | 'documentPicker' | 'shareSheet' | 'glSnapshotWriter';
export type BrowserServices = BrowserAr &
  Omit<FakeServices, BrowserServiceName> &
  Pick<PlatformServices, BrowserServiceName>;

/** The stand-ins of the unit tests, with real files and pictures where a browser can make them. */
export async function createBrowserServices(): Promise<BrowserServices> {
  const stores = await createBrowserStores();
  const { fileStore } = stores;
  const objectCapture = new FakeObjectCapture(fileStore, () =>
    readCatalogModel(fileStore, SCANNED_MODEL_NAME),
  );

  return {
    ...createFakeServices({ ...stores, permissions: new BrowserPermissions() }),
    ...createBrowserAr(fileStore),
    objectCapture,
    ObjectCaptureView: createFakeObjectCaptureView(objectCapture),
    modelInspector: createBrowserModelInspector(fileStore),
    documentPicker: {
      async pickFiles() {
        const files = await chooseFiles();
        return Promise.all(files.map((file) => copySourceFile(fileStore, file)));
      },
    },
    shareSheet: {
      async shareFile(uri, displayName, extension) {
        const bytes = await fileStore.readFile(uri);
        downloadFile({ fileName: `${displayName}.${extension}`, bytes });
      },
    },
    glSnapshotWriter: {
      writeSnapshot: (gl, format, outputUri) =>
        fileStore.writeFile(outputUri, encodeCanvas(gl.canvas as HTMLCanvasElement, format)),
    },
  };
}
