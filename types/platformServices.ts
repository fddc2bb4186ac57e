import type { ComponentType } from 'react';
import type { ViewProps } from 'react-native';

import type { ArEngine } from './arEngine';
import type { Billing } from './billing';
import type { Device } from './device';
import type { DocumentPicker, IncomingFiles } from './externalFiles';
import type { GlSnapshotWriter, PdfWriter, PhotoLibrary, ShareSheet } from './fileExport';
import type { FileStore } from './fileStore';
import type { Haptics } from './haptics';
import type { KeyValueStore } from './keyValueStore';
import type { ModelInspector } from './modelInspector';
import type { ObjectCapture } from './objectCapture';
import type { Permissions } from './permissions';

/** Everything that the app needs from the phone. The entry point passes it to App. */
export interface PlatformServices {
  arEngine: ArEngine;
  /** The camera image and the scene of `arEngine`. At most one is mounted. */
  ArView: ComponentType<ViewProps>;
  modelInspector: ModelInspector;
  objectCapture: ObjectCapture;
  ObjectCaptureView: ComponentType<ViewProps>;
  billing: Billing;
  permissions: Permissions;
  fileStore: FileStore;
  keyValueStore: KeyValueStore;
  documentPicker: DocumentPicker;
  incomingFiles: IncomingFiles;
  photoLibrary: PhotoLibrary;
  shareSheet: ShareSheet;
  pdfWriter: PdfWriter;
  glSnapshotWriter: GlSnapshotWriter;
  haptics: Haptics;
  device: Device;
}
