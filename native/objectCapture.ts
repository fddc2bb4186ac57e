import { Mutex } from 'async-mutex';
import { createNanoEvents } from 'nanoevents';

import type { ObjectCaptureModule } from '@/modules/object-capture/ObjectCaptureModule';
import type { ObjectCapture, ObjectCaptureEvents } from '@/types/objectCapture';
import { AppError } from '@/utils/appError';

import { callNativeModule } from './nativeErrors';

/** With a null `nativeModule`, object capture is unsupported. */
export function createNativeObjectCapture(nativeModule: ObjectCaptureModule | null): ObjectCapture {
  const supportedModule = nativeModule?.isSupported ? nativeModule : null;
  const emitter = createNanoEvents<ObjectCaptureEvents>();
  // Swift's async functions are unordered, and a scan can start only after the last has ended.
  const lifecycleMutex = new Mutex();

  function callModule<Result>(
    call: (module: ObjectCaptureModule) => Promise<Result>,
  ): Promise<Result> {
    return callNativeModule(supportedModule, call);
  }

  supportedModule?.addListener('onScanStatus', (status) => emitter.emit('scanStatus', status));
  supportedModule?.addListener('onScanFailure', ({ isStorageFailure, message }) => {
    const error = isStorageFailure
      ? new AppError('insufficientStorage', message)
      : new Error(message);
    emitter.emit('scanFailed', error);
  });
  supportedModule?.addListener('onReconstructionProgress', ({ fraction }) =>
    emitter.emit('reconstructionProgress', fraction),
  );

  return {
    isSupported: supportedModule !== null,
    addListener: (eventName, listener) => emitter.on(eventName, listener),
    startScan: (directoryUri) =>
      lifecycleMutex.runExclusive(() => callModule((module) => module.startScan(directoryUri))),
    startDetecting: () => callModule((module) => module.startDetecting()),
    resetDetection: () => callModule((module) => module.resetDetection()),
    startCapturing: () => callModule((module) => module.startCapturing()),
    beginNextPass: () => callModule((module) => module.beginNextPass()),
    finishScan: () => callModule((module) => module.finishScan()),
    reconstructModel: () => callModule((module) => module.reconstructModel()),
    cancel: () => lifecycleMutex.runExclusive(async () => supportedModule?.cancel()),
  };
}
