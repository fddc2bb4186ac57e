export type MappingStatus = 'notAvailable' | 'limited' | 'extending' | 'mapped';

/** ARKit's camera tracking state, with each reason for limited tracking as a state of its own. */
export type TrackingState =
  | 'notAvailable'
  | 'initializing'
  | 'relocalizing'
  | 'excessiveMotion'
  | 'insufficientFeatures'
  | 'normal';

export interface TrackingStatus {
  state: TrackingState;
  /** Whether the session holds at least one item anchor, restored or placed. */
  hasItemAnchor: boolean;
  /** Rounded to the nearest 50; 1000 is a well-lit room. Null before the first estimate. */
  ambientLumens: number | null;
}

export type RelocalizationState = 'notStarted' | 'searching' | 'limited' | 'relocalized' | 'failed';
