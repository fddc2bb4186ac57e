import AsyncStorage from '@react-native-async-storage/async-storage';
import { Asset } from 'expo-asset';
import Constants from 'expo-constants';
import * as Crypto from 'expo-crypto';
import * as DocumentPicker from 'expo-document-picker';
import * as FileSystem from 'expo-file-system';
import { GLView } from 'expo-gl';
import * as Haptics from 'expo-haptics';
import * as Localization from 'expo-localization';
import * as MediaLibrary from 'expo-media-library';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { Linking } from 'react-native';

import { arSessionModule } from '@/modules/ar-session/ArSessionModule';
import { mediaPermissionsModule } from '@/modules/ar-session/MediaPermissionsModule';
import { modelInspectorModule } from '@/modules/ar-session/ModelInspectorModule';
import { billingModule } from '@/modules/billing/BillingModule';
import { deviceStorageModule } from '@/modules/device-storage/DeviceStorageModule';
import { objectCaptureModule } from '@/modules/object-capture/ObjectCaptureModule';
import type { PlatformServices } from '@/types/platformServices';

import { createNativeArEngine } from './arEngine';
import { createNativeArView } from './arView';
import { createNativeBilling } from './billing';
import { createNativeDevice } from './device';
import { createNativeDocumentPicker } from './documentPicker';
import { createNativeFileStore } from './fileStore';
import { createNativeGlSnapshotWriter } from './glSnapshotWriter';
import { createNativeHaptics } from './haptics';
import { createNativeIncomingFiles } from './incomingFiles';
import { createNativeKeyValueStore } from './keyValueStore';
import { createNativeModelInspector } from './modelInspector';
import { createNativeObjectCapture } from './objectCapture';
import { createNativeObjectCaptureView } from './objectCaptureView';
import { createNativePdfWriter } from './pdfWriter';
import { createNativePermissions } from './permissions';
import { createNativePhotoLibrary } from './photoLibrary';
import { createNativeShareSheet } from './shareSheet';

/** The Swift modules are null on Android, where their adapters report no support. */
export function createNativeServices(): PlatformServices {
  const fileStore = createNativeFileStore(FileSystem, Asset, deviceStorageModule);
  const fileDependencies = { File: FileSystem.File, fileStore };
  const inboxDirectory = new FileSystem.Directory(FileSystem.Paths.document, 'Inbox');
  return {
    arEngine: createNativeArEngine(arSessionModule),
    ArView: createNativeArView(arSessionModule),
    modelInspector: createNativeModelInspector(modelInspectorModule),
    objectCapture: createNativeObjectCapture(objectCaptureModule),
    ObjectCaptureView: createNativeObjectCaptureView(objectCaptureModule),
    billing: createNativeBilling(billingModule),
    permissions: createNativePermissions(mediaPermissionsModule),
    fileStore,
    keyValueStore: createNativeKeyValueStore(AsyncStorage),
    documentPicker: createNativeDocumentPicker(DocumentPicker, fileDependencies),
    incomingFiles: createNativeIncomingFiles(Linking, fileDependencies, inboxDirectory),
    photoLibrary: createNativePhotoLibrary(MediaLibrary),
    shareSheet: createNativeShareSheet(Sharing, fileDependencies),
    pdfWriter: createNativePdfWriter(Print, FileSystem),
    glSnapshotWriter: createNativeGlSnapshotWriter(GLView, FileSystem),
    haptics: createNativeHaptics(Haptics),
    device: createNativeDevice({
      constants: Constants,
      crypto: Crypto,
      localization: Localization,
    }),
  };
}
