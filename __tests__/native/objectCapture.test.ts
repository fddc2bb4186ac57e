import { createNanoEvents } from 'nanoevents';
import { View } from 'react-native';

import type {
  ObjectCaptureEvents,
  ObjectCaptureModule,
} from '@/modules/object-capture/ObjectCaptureModule';
import { createNativeObjectCapture } from '@/native/objectCapture';
import { createNativeObjectCaptureView } from '@/native/objectCaptureView';
import type { ScanStatus } from '@/types/objectCapture';

const DIRECTORY_URI = 'file:///temporary/scan/';

function createScriptedCapture() {
  const emitter = createNanoEvents<ObjectCaptureEvents>();
  const nativeModule = {
    isSupported: true,
    startScan: jest.fn(),
    startDetecting: jest.fn(),
    resetDetection: jest.fn(),
    startCapturing: jest.fn(),
    beginNextPass: jest.fn(),
    finishScan: jest.fn(),
    reconstructModel: jest.fn(),
    cancel: jest.fn(),
    addListener: (eventName: keyof ObjectCaptureEvents, listener: () => void) => ({
      remove: emitter.on(eventName, listener),
    }),
  };
  const objectCapture = createNativeObjectCapture(nativeModule as unknown as ObjectCaptureModule);
  return { objectCapture, nativeModule, emitter, listener: jest.fn() };
}

it.each([
  'startDetecting',
  'resetDetection',
  'startCapturing',
  'beginNextPass',
  'finishScan',
  'reconstructModel',
  'cancel',
] as const)('forwards %s', async (methodName) => {
  const { objectCapture, nativeModule } = createScriptedCapture();

  await objectCapture[methodName]();

  expect(nativeModule[methodName]).toHaveBeenCalledTimes(1);
});

it('forwards the scan status', () => {
  const { objectCapture, emitter, listener } = createScriptedCapture();
  const status: ScanStatus = {
    state: 'capturing',
    feedback: ['objectTooFar'],
    imageCount: 12,
    maxImageCount: 200,
    isPassComplete: false,
    isTrackingNormal: true,
  };
  objectCapture.addListener('scanStatus', listener);

  emitter.emit('onScanStatus', status);

  expect(listener).toHaveBeenCalledWith(status);
});

it('forwards the reconstruction progress as a fraction', () => {
  const { objectCapture, emitter, listener } = createScriptedCapture();
  objectCapture.addListener('reconstructionProgress', listener);

  emitter.emit('onReconstructionProgress', { fraction: 0.4 });

  expect(listener).toHaveBeenCalledWith(0.4);
});

it.each([
  [true, 'insufficientStorage'],
  [false, undefined],
])(
  'converts a scan failure with isStorageFailure %s to the code %s',
  (isStorageFailure, expectedCode) => {
    const { objectCapture, emitter, listener } = createScriptedCapture();
    objectCapture.addListener('scanFailed', ({ code, message }: Error & { code?: string }) =>
      listener(code, message),
    );

    emitter.emit('onScanFailure', { isStorageFailure, message: 'Native reason' });

    expect(listener).toHaveBeenCalledWith(expectedCode, 'Native reason');
  },
);

it.each([
  ['ERR_CANCELLED', 'cancelled'],
  ['ERR_INSUFFICIENT_STORAGE', 'insufficientStorage'],
])('converts the reconstruction error %s to %s', async (nativeCode, expectedCode) => {
  const { objectCapture, nativeModule } = createScriptedCapture();
  nativeModule.reconstructModel.mockRejectedValue(Object.assign(new Error(), { code: nativeCode }));

  await expect(objectCapture.reconstructModel()).rejects.toMatchObject({ code: expectedCode });
});

it('starts a scan only after a pending cancellation has completed', async () => {
  const { objectCapture, nativeModule } = createScriptedCapture();
  const completedCalls: string[] = [];
  nativeModule.cancel.mockImplementation(async () => {
    await new Promise((resolve) => setImmediate(resolve));
    completedCalls.push('cancel');
  });
  nativeModule.startScan.mockImplementation(async (uri) => completedCalls.push(`startScan ${uri}`));

  await Promise.all([objectCapture.cancel(), objectCapture.startScan(DIRECTORY_URI)]);

  expect(completedCalls).toEqual(['cancel', `startScan ${DIRECTORY_URI}`]);
});

describe.each([
  ['without a native module', null],
  ['on an unsupported device', { isSupported: false } as ObjectCaptureModule],
])('%s', (_description, nativeModule) => {
  it('is unsupported', () => {
    expect(createNativeObjectCapture(nativeModule).isSupported).toBe(false);
  });

  it('rejects startScan with unsupportedDevice', async () => {
    await expect(
      createNativeObjectCapture(nativeModule).startScan(DIRECTORY_URI),
    ).rejects.toMatchObject({ code: 'unsupportedDevice' });
  });

  it('provides an empty view', () => {
    expect(createNativeObjectCaptureView(nativeModule)).toBe(View);
  });
});
