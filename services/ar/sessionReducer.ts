import type { MappingStatus, RelocalizationState, TrackingStatus } from '@/types/tracking';

import { getTrackingProblem, type TrackingProblem } from './trackingAdvice';

/**
 * coaching ──────────────► editing ◄──► relocalizing
 *     └──► aligning ──────────┘
 *
 * 'runStarted' enters 'coaching' or 'relocalizing' from any phase, and any phase can fail or stop.
 */
type SessionPhase = 'coaching' | 'relocalizing' | 'aligning' | 'editing' | 'failed' | 'stopped';

/** Whether the items' poses are in the current world space, or what will bring them there. */
export type LayoutAnchoring = 'anchored' | 'awaitingWorldMap' | 'awaitingAlignment';

export type FailureReason =
  'unsupportedDevice' | 'unreadableWorldMap' | 'cameraUnauthorized' | 'sessionError';

export interface SessionStatus {
  phase: SessionPhase;
  anchoring: LayoutAnchoring;
  relocalizationState: RelocalizationState;
  isInterrupted: boolean;
  mappingStatus: MappingStatus;
  trackingProblem: TrackingProblem | null;
  /** Null unless `phase` is 'failed'. */
  failureReason: FailureReason | null;
}

export type SessionEvent =
  | { type: 'runStarted'; anchoring: LayoutAnchoring }
  | { type: 'planeFound' | 'layoutAnchored' | 'runStopped' }
  | { type: 'relocalizationChanged'; state: RelocalizationState }
  | { type: 'interruptionChanged'; isInterrupted: boolean }
  | { type: 'mappingChanged'; status: MappingStatus }
  | { type: 'trackingChanged'; status: TrackingStatus }
  | { type: 'runFailed'; reason: FailureReason };

export function createSessionStatus(anchoring: LayoutAnchoring): SessionStatus {
  const hasWorldMap = anchoring === 'awaitingWorldMap';
  return {
    phase: hasWorldMap ? 'relocalizing' : 'coaching',
    anchoring,
    relocalizationState: hasWorldMap ? 'searching' : 'notStarted',
    isInterrupted: false,
    mappingStatus: 'notAvailable',
    trackingProblem: null,
    failureReason: null,
  };
}

export function reduceSession(status: SessionStatus, event: SessionEvent): SessionStatus {
  switch (event.type) {
    case 'runStarted':
      return createSessionStatus(event.anchoring);
    case 'planeFound':
      if (status.phase !== 'coaching') return status;
      return { ...status, phase: status.anchoring === 'anchored' ? 'editing' : 'aligning' };
    case 'layoutAnchored':
      return { ...status, phase: 'editing', anchoring: 'anchored' };
    case 'relocalizationChanged':
      if (status.phase !== 'relocalizing') return status;
      return { ...status, relocalizationState: event.state };
    case 'interruptionChanged': {
      const { isInterrupted } = event;
      const hasWorldSpace = status.phase === 'editing' || status.phase === 'relocalizing';
      if (!isInterrupted || !hasWorldSpace) return { ...status, isInterrupted };
      return { ...status, isInterrupted, phase: 'relocalizing', relocalizationState: 'searching' };
    }
    case 'mappingChanged':
      return { ...status, mappingStatus: event.status };
    case 'trackingChanged': {
      // ARKit also relocalizes without an interruption, such as after the camera was covered.
      const isLayoutShown = status.phase === 'editing' || status.phase === 'aligning';
      const isPositionLost = isLayoutShown && event.status.state === 'relocalizing';
      const trackingProblem = isPositionLost ? 'positionLost' : getTrackingProblem(event.status);
      return { ...status, trackingProblem };
    }
    case 'runFailed':
      return { ...status, phase: 'failed', isInterrupted: false, failureReason: event.reason };
    case 'runStopped':
      return { ...status, phase: 'stopped' };
  }
}

export function canSaveWorldMap(status: SessionStatus): boolean {
  const isMapped = status.mappingStatus === 'mapped' || status.mappingStatus === 'extending';
  return isMapped && status.phase === 'editing' && status.trackingProblem !== 'positionLost';
}
