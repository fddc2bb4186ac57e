import { createNanoEvents } from 'nanoevents';

import type { ArSessionModule } from '@/modules/ar-session/ArSessionModule';
import { createRelocalizationMonitor } from '@/services/ar/relocalizationMonitor';
import type { ArEngine, ArEngineEvents } from '@/types/arEngine';
import type { Matrix4 } from '@/types/geometry';

export const NEAR_PLANE_METERS = 0.01;
export const FAR_PLANE_METERS = 1000;

/**
 * A run lasts from one reset of tracking to the next. Native events can arrive after a later call
 * has resolved, so each carries the id of its run, and those of earlier runs are dropped.
 */
export interface ArEngineEventSource extends Pick<ArEngine, 'addListener' | 'retryRelocalization'> {
  /** Returns the id of the new run. */
  beginRun(options: { hasWorldMap: boolean }): number;
  /** Ends the relocalization attempt of `runId`, unless a later run has begun. */
  cancelRelocalization(runId: number): void;
  endRun(): void;
}

/** Replaces the two depth terms, so the result does not depend on ARKit's depth range. */
function convertToGlProjection(projectionMatrix: Matrix4): Matrix4 {
  const depthRange = FAR_PLANE_METERS - NEAR_PLANE_METERS;
  const glProjection = [...projectionMatrix];
  glProjection[10] = -(FAR_PLANE_METERS + NEAR_PLANE_METERS) / depthRange;
  glProjection[14] = (-2 * FAR_PLANE_METERS * NEAR_PLANE_METERS) / depthRange;
  return glProjection;
}

/** Translates the events of the native module into those of ArEngine. */
export function createArEngineEventSource(arSession: ArSessionModule | null): ArEngineEventSource {
  const emitter = createNanoEvents<ArEngineEvents>();
  let runCount = 0;
  let activeRunId: number | null = null;
  let isWorldMapPending = false;

  const monitor = createRelocalizationMonitor((state) => {
    if (state === 'relocalized') isWorldMapPending = false;
    emitter.emit('relocState', state);
  });

  function endRun(): void {
    activeRunId = null;
    monitor.cancelAttempt();
  }

  arSession?.addListener('onPlaneFound', ({ runId }) => {
    if (runId === activeRunId) emitter.emit('planeFound');
  });
  arSession?.addListener('onMappingStatus', ({ runId, status }) => {
    if (runId === activeRunId) emitter.emit('mappingStatus', status);
  });
  arSession?.addListener('onTrackingStatus', ({ runId, ...status }) => {
    if (runId !== activeRunId) return;
    emitter.emit('trackingStatus', status);
    // The monitor takes an anchor as proof that a world map was applied. With no map pending there
    // is nothing to prove, and a session without items must also recover from an interruption.
    const hasItemAnchor = status.hasItemAnchor || !isWorldMapPending;
    monitor.reportTrackingStatus({ ...status, hasItemAnchor });
  });
  arSession?.addListener('onInterruption', ({ isInterrupted }) => {
    if (activeRunId === null) return;
    emitter.emit('interrupted', isInterrupted);
    if (isInterrupted) monitor.cancelAttempt();
    else monitor.beginAttempt();
  });
  arSession?.addListener('onSessionFailure', (failure) => {
    if (activeRunId === null) return;
    endRun();
    emitter.emit('sessionFailed', failure);
  });
  arSession?.addListener('onCameraPose', ({ viewMatrix, projectionMatrix }) => {
    emitter.emit('cameraPose', {
      viewMatrix,
      projectionMatrix: convertToGlProjection(projectionMatrix),
    });
  });
  arSession?.addListener('onClipFinished', ({ itemId }) => emitter.emit('clipFinished', itemId));

  return {
    addListener: (eventName, listener) => emitter.on(eventName, listener),
    retryRelocalization: monitor.retryAttempt,
    beginRun({ hasWorldMap }) {
      runCount += 1;
      const runId = runCount;
      activeRunId = runId;
      isWorldMapPending = hasWorldMap;
      monitor.cancelAttempt();
      if (hasWorldMap) monitor.beginAttempt();
      return runId;
    },
    cancelRelocalization(runId) {
      if (runId !== activeRunId) return;
      isWorldMapPending = false;
      monitor.cancelAttempt();
    },
    endRun,
  };
}
