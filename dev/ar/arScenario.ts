import type { MappingStatus } from '@/types/tracking';

export interface ArScenario {
  isSupported: boolean;
  /** False withholds `planeFound` and further mapping. */
  canFindSurface: boolean;
  /** False is "never relocalize". Setting it to true lets the current attempt succeed. */
  canRelocalize: boolean;
  /** Restores a world map into a shifted world space, as ARKit can. */
  hasAnchorShift: boolean;
  /** 'progressing' advances on a timer; any other value is reported throughout. */
  mappingStatus: MappingStatus | 'progressing';
  /** 'lost' reports 'relocalizing' without an interruption. Any problem delays relocalization. */
  trackingProblem: 'none' | 'dark' | 'fast' | 'featureless' | 'lost';
  /** In fractions of the view. A hit test outside it misses. */
  hitRectangle: { left: number; top: number; right: number; bottom: number };
}

export const DEFAULT_AR_SCENARIO: ArScenario = {
  isSupported: true,
  canFindSurface: true,
  canRelocalize: true,
  hasAnchorShift: false,
  mappingStatus: 'progressing',
  trackingProblem: 'none',
  // With the initial camera orientation, the floor fills this rectangle.
  hitRectangle: { left: 0, top: 0.46, right: 1, bottom: 1 },
};
