import type { PlatformServices } from '@/types/platformServices';

import { createFakeArMedia } from './ar/createFakeArMedia';
import { createCubeUsdz } from './createCubeUsdz';
import { FakeArEngine } from './FakeArEngine';
import { FakeArView } from './FakeArView';
import { FakeBilling } from './FakeBilling';
import { FakeDevice } from './FakeDevice';
import { FakeDocumentPicker, FakeIncomingFiles } from './fakeExternalFiles';
import {
  FakeGlSnapshotWriter,
  FakePdfWriter,
  FakePhotoLibrary,
  FakeShareSheet,
} from './fakeFileExport';
import { FakeFileStore } from './FakeFileStore';
import { FakeHaptics } from './FakeHaptics';
import { FakeKeyValueStore } from './FakeKeyValueStore';
import { FakeModelInspector } from './FakeModelInspector';
import { FakeObjectCapture } from './FakeObjectCapture';
import { createFakeObjectCaptureView } from './FakeObjectCaptureView';
import { FakePermissions } from './FakePermissions';

/** The state of a phone that outlives the app's process. */
interface PersistentFakes {
  fileStore: FakeFileStore;
  keyValueStore: FakeKeyValueStore;
  billing: FakeBilling;
  permissions: FakePermissions;
}

export interface FakeServices
  extends Omit<PlatformServices, keyof PersistentFakes>, PersistentFakes {
  arEngine: FakeArEngine;
  modelInspector: FakeModelInspector;
  objectCapture: FakeObjectCapture;
  documentPicker: FakeDocumentPicker;
  incomingFiles: FakeIncomingFiles;
  photoLibrary: FakePhotoLibrary;
  shareSheet: FakeShareSheet;
  pdfWriter: FakePdfWriter;
  glSnapshotWriter: FakeGlSnapshotWriter;
  haptics: FakeHaptics;
  device: FakeDevice;
}

/** By default, a fresh install on a phone that supports everything and has granted all access. */
export function createFakeServices({
  fileStore = new FakeFileStore(),
  keyValueStore = new FakeKeyValueStore(),
  billing = new FakeBilling(),
  permissions = new FakePermissions(),
}: Partial<PersistentFakes> = {}): FakeServices {
  const modelInspector = new FakeModelInspector(fileStore);
  const objectCapture = new FakeObjectCapture(fileStore, async () => createCubeUsdz());
  return {
    fileStore,
    keyValueStore,
    billing,
    permissions,
    arEngine: new FakeArEngine(fileStore, createFakeArMedia(fileStore, modelInspector)),
    ArView: FakeArView,
    modelInspector,
    objectCapture,
    ObjectCaptureView: createFakeObjectCaptureView(objectCapture),
    documentPicker: new FakeDocumentPicker(fileStore),
    incomingFiles: new FakeIncomingFiles(fileStore),
    photoLibrary: new FakePhotoLibrary(),
    shareSheet: new FakeShareSheet(fileStore),
    pdfWriter: new FakePdfWriter(fileStore),
    glSnapshotWriter: new FakeGlSnapshotWriter(fileStore),
    haptics: new FakeHaptics(),
    device: new FakeDevice(),
  };
}
