import type { ArSessionModule } from '@/modules/ar-session/ArSessionModule';
import type { ArEngine } from '@/types/arEngine';

import { createArEngineEventSource } from './arEngineEvents';
import { callNativeModule } from './nativeErrors';

/** With a null `nativeModule`, as on Android, the engine reports an unsupported device. */
export function createNativeArEngine(nativeModule: ArSessionModule | null): ArEngine {
  const eventSource = createArEngineEventSource(nativeModule);

  function callModule<Result>(call: (module: ArSessionModule) => Promise<Result>): Promise<Result> {
    return callNativeModule(nativeModule, call);
  }

  /** For calls that do nothing without a session, so that a screen's cleanup never rejects. */
  async function sendCommand(call: (module: ArSessionModule) => Promise<void>): Promise<void> {
    if (nativeModule !== null) await callModule(call);
  }

  return {
    getCapabilities: () => ({ isSupported: nativeModule?.isSupported() ?? false }),
    addListener: eventSource.addListener,

    start() {
      const runId = eventSource.beginRun({ hasWorldMap: false });
      return callModule((module) => module.start(runId));
    },
    stopSession() {
      eventSource.endRun();
      return sendCommand((module) => module.stopSession());
    },
    async loadWorldMap(worldMapUri) {
      const runId = eventSource.beginRun({ hasWorldMap: true });
      try {
        await callModule((module) => module.loadWorldMap(worldMapUri, runId));
      } catch (error) {
        eventSource.cancelRelocalization(runId);
        throw error;
      }
    },
    retryRelocalization: eventSource.retryRelocalization,
    getWorldMap: (outputUri, itemIds) =>
      callModule((module) => module.getWorldMap(outputUri, itemIds)),

    hitTest: (x, y) => callModule((module) => module.hitTest(x, y)),
    findItemAtPoint: (x, y) => callModule((module) => module.findItemAtPoint(x, y)),
    getScreenRay: (x, y) => callModule((module) => module.getScreenRay(x, y)),
    getCameraPosition: () => callModule((module) => module.getCameraPosition()),
    setCameraEventsEnabled: (isEnabled) =>
      sendCommand((module) => module.setCameraEventsEnabled(isEnabled)),
    getSurfaces: () => callModule((module) => module.getSurfaces()),
    getItemPoses: () => callModule((module) => module.getItemPoses()),

    place: (modelUri, pose, options) =>
      callModule((module) => module.place(modelUri, pose, options)),
    update: (itemId, itemUpdate) => sendCommand((module) => module.update(itemId, itemUpdate)),
    commitItemPose: (itemId, pose) => sendCommand((module) => module.commitItemPose(itemId, pose)),
    removeItem: (itemId) => sendCommand((module) => module.removeItem(itemId)),
    select: (itemId) => sendCommand((module) => module.select(itemId)),

    setPreviewModel: (previewModel) =>
      sendCommand((module) => module.setPreviewModel(previewModel)),
    setSurfaceIndicatorVisible: (isVisible) =>
      sendCommand((module) => module.setSurfaceIndicatorVisible(isVisible)),
    setMeasurementLine: (line) => sendCommand((module) => module.setMeasurementLine(line)),

    playClip: (itemId, clipName, loop) =>
      sendCommand((module) => module.playClip(itemId, clipName, loop)),
    pauseClip: (itemId) => sendCommand((module) => module.pauseClip(itemId)),
    resumeClip: (itemId) => sendCommand((module) => module.resumeClip(itemId)),
    stopClip: (itemId) => sendCommand((module) => module.stopClip(itemId)),

    capturePhoto: (outputUri, options = {}) =>
      callModule((module) => module.capturePhoto(outputUri, options)),
    startVideo: (outputUri, { hasAudio }) =>
      callModule((module) => module.startVideo(outputUri, hasAudio)),
    stopVideo: () => callModule((module) => module.stopVideo()),
  };
}
