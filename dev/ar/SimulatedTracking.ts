import type { Emitter } from 'nanoevents';

import { createRelocalizationMonitor } from '@/services/ar/relocalizationMonitor';
import type { ArEngineEvents } from '@/types/arEngine';
import type { MappingStatus, TrackingState } from '@/types/tracking';

import type { ArScenario } from './arScenario';

interface TrackingStep {
  /** Since the previous step. */
  delayMs: number;
  state: TrackingState;
  mappingStatus: MappingStatus;
  /** The sequence pauses before this step while the scenario prevents the milestone. */
  milestone?: 'planeFound' | 'mapRecognized' | 'relocalized';
}

const SCAN_STEPS: TrackingStep[] = [
  { delayMs: 50, state: 'initializing', mappingStatus: 'notAvailable' },
  { delayMs: 250, state: 'normal', mappingStatus: 'limited' },
  { delayMs: 700, state: 'normal', mappingStatus: 'limited', milestone: 'planeFound' },
  { delayMs: 1000, state: 'normal', mappingStatus: 'extending' },
  { delayMs: 1000, state: 'normal', mappingStatus: 'mapped' },
];

const RELOCALIZATION_STEPS: TrackingStep[] = [
  { delayMs: 50, state: 'initializing', mappingStatus: 'notAvailable' },
  // ARKit can report 'normal' before it has started to relocalize.
  { delayMs: 150, state: 'normal', mappingStatus: 'notAvailable' },
  { delayMs: 200, state: 'notAvailable', mappingStatus: 'notAvailable' },
  { delayMs: 200, state: 'initializing', mappingStatus: 'notAvailable' },
  { delayMs: 200, state: 'relocalizing', mappingStatus: 'limited' },
  { delayMs: 700, state: 'excessiveMotion', mappingStatus: 'limited', milestone: 'mapRecognized' },
  { delayMs: 1000, state: 'normal', mappingStatus: 'mapped', milestone: 'relocalized' },
];

function sumDelays(steps: TrackingStep[]): number {
  return steps.reduce((totalMs, step) => totalMs + step.delayMs, 0);
}

export const PLANE_DELAY_MS = sumDelays(SCAN_STEPS.slice(0, 3));
export const MAPPED_DELAY_MS = sumDelays(SCAN_STEPS);
export const RELOCALIZATION_DELAY_MS = sumDelays(RELOCALIZATION_STEPS);

const PROBLEM_STATES: Record<ArScenario['trackingProblem'], TrackingState | null> = {
  none: null,
  dark: 'insufficientFeatures',
  featureless: 'insufficientFeatures',
  fast: 'excessiveMotion',
  lost: 'relocalizing',
};

interface TrackingDelegate {
  emitter: Emitter<ArEngineEvents>;
  getScenario(): ArScenario;
  hasItemAnchor(): boolean;
  /** Runs before the events that report relocalization. */
  onRelocalized(): void;
}

/** Emits ARKit's tracking and mapping sequences on timers. */
export class SimulatedTracking {
  hasPlane = false;
  readonly monitor = createRelocalizationMonitor((state) =>
    this.delegate.emitter.emit('relocState', state),
  );

  private currentStep: TrackingStep | undefined;
  private remainingSteps: TrackingStep[] = [];
  private timerId: ReturnType<typeof setTimeout> | undefined;
  private isBlocked = false;

  constructor(private readonly delegate: TrackingDelegate) {}

  beginScan(): void {
    this.scheduleSteps(SCAN_STEPS);
  }

  beginRelocalization(): void {
    this.scheduleSteps(RELOCALIZATION_STEPS);
    this.monitor.beginAttempt();
  }

  pauseTracking(): void {
    this.scheduleSteps([]);
    this.monitor.cancelAttempt();
    this.currentStep = undefined;
  }

  resetTracking(): void {
    this.pauseTracking();
    this.hasPlane = false;
  }

  applyScenarioChange(): void {
    this.emitStatus();
    if (this.isBlocked) this.scheduleSteps(this.remainingSteps);
  }

  getMappingStatus(): MappingStatus {
    if (this.currentStep === undefined) return 'notAvailable';
    const { mappingStatus } = this.delegate.getScenario();
    return mappingStatus === 'progressing' ? this.currentStep.mappingStatus : mappingStatus;
  }

  private scheduleSteps(steps: TrackingStep[]): void {
    clearTimeout(this.timerId);
    this.isBlocked = false;
    this.remainingSteps = steps;
    if (steps.length > 0) this.timerId = setTimeout(() => this.runNextStep(), steps[0].delayMs);
  }

  private runNextStep(): void {
    const [step, ...laterSteps] = this.remainingSteps;
    this.isBlocked = !this.canRunStep(step);
    if (this.isBlocked) return;

    this.currentStep = step;
    this.scheduleSteps(laterSteps);
    if (step.milestone === 'relocalized') this.delegate.onRelocalized();
    this.emitStatus();
    if (!this.hasPlane && (step.milestone === 'planeFound' || step.milestone === 'relocalized')) {
      this.hasPlane = true;
      this.delegate.emitter.emit('planeFound');
    }
  }

  private canRunStep({ milestone }: TrackingStep): boolean {
    if (milestone === undefined) return true;
    const { canFindSurface, canRelocalize, trackingProblem } = this.delegate.getScenario();
    if (milestone === 'planeFound') return canFindSurface;
    return canRelocalize && trackingProblem === 'none';
  }

  private emitStatus(): void {
    if (this.currentStep === undefined) return;
    const { trackingProblem } = this.delegate.getScenario();
    const status = {
      state: PROBLEM_STATES[trackingProblem] ?? this.currentStep.state,
      hasItemAnchor: this.delegate.hasItemAnchor(),
      ambientLumens: trackingProblem === 'dark' ? 50 : 1000,
    };
    this.delegate.emitter.emit('mappingStatus', this.getMappingStatus());
    this.delegate.emitter.emit('trackingStatus', status);
    this.monitor.reportTrackingStatus(status);
  }
}
