import { createNativeArEngine } from '@/native/arEngine';
import type { ArEngine, PlaceOptions } from '@/types/arEngine';
import { createPose } from '@/utils/pose';

import {
  createNativeError,
  createScriptedArSession,
  WORLD_MAP_URI,
} from '../support/scriptedArSession';

const MODEL_URI = 'file:///data/chair.usdz';
const POSE = createPose([1, 0, -2], 0.5);
const PLACE_OPTIONS: PlaceOptions = {
  itemId: 'chair',
  unitScale: 0.01,
  scale: 2,
  heightOffset: 0.1,
  rotationY: 1,
  clips: [],
  hasPopInAnimation: true,
};

type EngineCall = { [Name in keyof ArEngine]: [Name, Parameters<ArEngine[Name]>] }[keyof ArEngine];

const QUERIES: EngineCall[] = [
  ['getWorldMap', [WORLD_MAP_URI, ['chair']]],
  ['hitTest', [10, 20]],
  ['findItemAtPoint', [10, 20]],
  ['getScreenRay', [10, 20]],
  ['getCameraPosition', []],
  ['getSurfaces', []],
  ['getItemPoses', []],
  ['stopVideo', []],
];

const COMMANDS: EngineCall[] = [
  ['stopSession', []],
  ['setCameraEventsEnabled', [true]],
  ['update', ['chair', { scale: 3 }]],
  ['commitItemPose', ['chair', POSE]],
  ['removeItem', ['chair']],
  ['select', [null]],
  ['setPreviewModel', [{ modelUri: MODEL_URI, unitScale: 0.01 }]],
  ['setSurfaceIndicatorVisible', [false]],
  ['setMeasurementLine', [null]],
  ['playClip', ['robot', 'Wave', true]],
  ['pauseClip', ['robot']],
  ['resumeClip', ['robot']],
  ['stopClip', ['robot']],
];

function invokeFunction(engine: ArEngine, functionName: keyof ArEngine, args: unknown[]) {
  return Reflect.apply(engine[functionName], engine, args);
}

describe('with the native module', () => {
  it.each<EngineCall>([
    ...QUERIES,
    ...COMMANDS,
    ['place', [MODEL_URI, POSE, PLACE_OPTIONS]],
    ['capturePhoto', ['file:///photo.jpg', { maxDimensionPixels: 600 }]],
  ])('passes the arguments of %s', async (functionName, args) => {
    const nativeFunction = jest.fn();
    const { engine } = createScriptedArSession({ [functionName]: nativeFunction });

    await invokeFunction(engine, functionName, args);

    expect(nativeFunction.mock.calls).toEqual([args]);
  });

  it.each(QUERIES)('returns the native result of %s', async (functionName, args) => {
    const nativeResult = Symbol('nativeResult');
    const { engine } = createScriptedArSession({ [functionName]: async () => nativeResult });

    expect(await invokeFunction(engine, functionName, args)).toBe(nativeResult);
  });

  it.each([true, false])('reports isSupported as %s', (isSupported) => {
    const { engine } = createScriptedArSession({ isSupported: () => isSupported });

    expect(engine.getCapabilities()).toEqual({ isSupported });
  });

  it('passes empty photo options by default', async () => {
    const capturePhoto = jest.fn();

    await createScriptedArSession({ capturePhoto }).engine.capturePhoto('file:///photo.jpg');

    expect(capturePhoto).toHaveBeenCalledWith('file:///photo.jpg', {});
  });

  it('passes hasAudio to startVideo', async () => {
    const startVideo = jest.fn();
    const { engine } = createScriptedArSession({ startVideo });

    await engine.startVideo('file:///video.mp4', { hasAudio: false });

    expect(startVideo).toHaveBeenCalledWith('file:///video.mp4', false);
  });

  it('invokes native functions in call order while a model is loading', () => {
    const callNames: string[] = [];
    function createPendingCall(name: string) {
      return () => new Promise<void>(() => callNames.push(name));
    }
    const { engine } = createScriptedArSession({
      start: createPendingCall('start'),
      place: createPendingCall('place'),
      removeItem: createPendingCall('removeItem'),
    });

    void engine.start();
    void engine.place(MODEL_URI, POSE, PLACE_OPTIONS);
    void engine.removeItem('chair');

    expect(callNames).toEqual(['start', 'place', 'removeItem']);
  });

  it('converts a native rejection to an AppError', async () => {
    const place = jest.fn().mockRejectedValue(createNativeError('ERR_UNREADABLE_MODEL'));
    const { engine } = createScriptedArSession({ place });

    await expect(engine.place(MODEL_URI, POSE, PLACE_OPTIONS)).rejects.toMatchObject({
      code: 'unreadableModel',
    });
  });

  it('rejects setPreviewModel with unreadableModel', async () => {
    const setPreviewModel = jest.fn().mockRejectedValue(createNativeError('ERR_UNREADABLE_MODEL'));
    const { engine } = createScriptedArSession({ setPreviewModel });

    const result = engine.setPreviewModel({ modelUri: MODEL_URI, unitScale: 1 });

    await expect(result).rejects.toMatchObject({ code: 'unreadableModel' });
  });
});

describe('without the native module', () => {
  it('reports an unsupported device', () => {
    expect(createNativeArEngine(null).getCapabilities()).toEqual({ isSupported: false });
  });

  it('rejects start with unsupportedDevice', async () => {
    await expect(createNativeArEngine(null).start()).rejects.toMatchObject({
      code: 'unsupportedDevice',
    });
  });

  it.each(COMMANDS)('resolves %s', async (functionName, args) => {
    const result = invokeFunction(createNativeArEngine(null), functionName, args);

    await expect(result).resolves.toBeUndefined();
  });
});
