import { SCAN_STORAGE_BYTES } from '@/config/objectCapture';
import { stageUsdzModel } from '@/services/usdz/stageUsdzModel';
import type { ObjectCapture, ScanStatus } from '@/types/objectCapture';
import type { AppServices } from '@/types/services/appServices';
import type { StagedModel } from '@/types/stagedModel';
import type { Unsubscribe } from '@/types/subscription';
import { AppError } from '@/utils/appError';
import { throwIfCancelled } from '@/utils/cancellation';

import { removeCaptureMarker, writeCaptureMarker } from './captureMarker';

/** The reconstruction's part of the reported progress; staging is the remainder. */
const RECONSTRUCTION_WEIGHT = 0.95;

interface CaptureRequest {
  onScanStatus(status: ScanStatus): void;
  /** Receives a fraction from 0 to 1, starting when the scan has completed. */
  onProgress(fraction: number): void;
  /** Aborting rejects with 'cancelled'. */
  signal: AbortSignal;
}

export interface CapturedObject {
  stagedModel: StagedModel;
  thumbnailDataUri: string | null;
  /** Deletes the temporary files that remain. Call it after storing or discarding the model. */
  deleteFiles(): Promise<void>;
}

/** Resolves with the model's URI. `objectCapture` is idle by the time this settles. */
async function scanAndReconstruct(
  objectCapture: ObjectCapture,
  directoryUri: string,
  { onScanStatus, onProgress, signal }: CaptureRequest,
): Promise<string> {
  throwIfCancelled(signal);
  const unsubscribeFunctions: Unsubscribe[] = [];
  try {
    return await new Promise<string>((resolve, reject) => {
      function handleScanStatus(status: ScanStatus): void {
        if (status.state !== 'completed') return onScanStatus(status);
        onProgress(0);
        objectCapture.reconstructModel().then(resolve, reject);
      }

      signal.addEventListener('abort', () =>
        reject(new AppError('cancelled', 'signal was aborted')),
      );
      unsubscribeFunctions.push(
        objectCapture.addListener('scanStatus', handleScanStatus),
        objectCapture.addListener('scanFailed', reject),
        objectCapture.addListener('reconstructionProgress', onProgress),
      );
      objectCapture.startScan(directoryUri).catch(reject);
    });
  } finally {
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    await objectCapture.cancel();
  }
}

/**
 * Runs one capture from the camera's start to a staged model, while the caller advances the scan
 * through `services.objectCapture`. It deletes all of its files before it rejects.
 */
export async function captureObject(
  services: AppServices,
  request: CaptureRequest,
): Promise<CapturedObject> {
  const { fileStore, keyValueStore, objectCapture, storage } = services;
  const { onProgress, signal } = request;
  const temporaryUris: string[] = [];

  // Startup empties the temporary directory, so a failed deletion needs no handling.
  async function deleteFiles(): Promise<void> {
    const deletions = temporaryUris.map((uri) => fileStore.deleteTemporaryEntry(uri));
    await Promise.allSettled([...deletions, removeCaptureMarker(keyValueStore)]);
  }

  try {
    await storage.requireAvailableBytes(SCAN_STORAGE_BYTES);
    await writeCaptureMarker(keyValueStore);
    const directoryUri = await fileStore.createTemporaryDirectory();
    temporaryUris.push(directoryUri);

    const fileUri = await scanAndReconstruct(objectCapture, directoryUri, {
      ...request,
      onProgress: (fraction) => onProgress(fraction * RECONSTRUCTION_WEIGHT),
    });
    const stagedModel = await stageUsdzModel(services, {
      fileUri,
      extension: 'usdz',
      onProgress: (fraction) =>
        onProgress(RECONSTRUCTION_WEIGHT + fraction * (1 - RECONSTRUCTION_WEIGHT)),
      signal,
    });

    let thumbnailDataUri: string | null = null;
    if (stagedModel.thumbnailUri !== null) {
      temporaryUris.push(stagedModel.thumbnailUri);
      const base64 = await fileStore.readBase64(stagedModel.thumbnailUri);
      thumbnailDataUri = `data:image/png;base64,${base64}`;
    }
    throwIfCancelled(signal);
    return { stagedModel, thumbnailDataUri, deleteFiles };
  } catch (error) {
    await deleteFiles();
    throw error;
  }
}
