import { RELOCALIZATION_TIMEOUT_MS } from '@/config/limits';
import {
  CONFIRMATION_DELAY_MS,
  createRelocalizationMonitor,
} from '@/services/ar/relocalizationMonitor';
import type { TrackingState } from '@/types/tracking';

beforeEach(() => jest.useFakeTimers());

function beginAttempt({ hasItemAnchor = false } = {}) {
  const emittedStates: string[] = [];
  const monitor = createRelocalizationMonitor((state) => emittedStates.push(state));
  monitor.beginAttempt();
  function reportStates(...states: TrackingState[]) {
    for (const state of states) {
      monitor.reportTrackingStatus({ state, hasItemAnchor, ambientLumens: null });
    }
  }
  return { monitor, emittedStates, reportStates };
}

test('ignores normal tracking that precedes relocalizing', () => {
  const { emittedStates, reportStates } = beginAttempt({ hasItemAnchor: true });

  reportStates('initializing', 'normal', 'notAvailable', 'initializing', 'relocalizing');
  jest.advanceTimersByTime(CONFIRMATION_DELAY_MS);

  expect(emittedStates).toEqual(['searching']);
});

test('succeeds on normal tracking that follows relocalizing', () => {
  const { emittedStates, reportStates } = beginAttempt();

  reportStates('relocalizing', 'excessiveMotion', 'normal');
  jest.advanceTimersByTime(RELOCALIZATION_TIMEOUT_MS);

  expect(emittedStates).toEqual(['searching', 'limited', 'relocalized']);
});

test('succeeds on sustained normal tracking with an item anchor', () => {
  const { emittedStates, reportStates } = beginAttempt({ hasItemAnchor: true });

  reportStates('normal');
  jest.advanceTimersByTime(CONFIRMATION_DELAY_MS);

  expect(emittedStates).toEqual(['searching', 'relocalized']);
});

test('times out on sustained normal tracking without an item anchor', () => {
  const { emittedStates, reportStates } = beginAttempt();

  reportStates('normal');
  jest.advanceTimersByTime(RELOCALIZATION_TIMEOUT_MS);

  expect(emittedStates).toEqual(['searching', 'failed']);
});

test('still succeeds after the timeout', () => {
  const { emittedStates, reportStates } = beginAttempt();
  jest.advanceTimersByTime(RELOCALIZATION_TIMEOUT_MS);

  reportStates('relocalizing', 'normal');

  expect(emittedStates).toEqual(['searching', 'failed', 'relocalized']);
});

test('runs the timeout again on retry', () => {
  const { monitor, emittedStates } = beginAttempt();
  jest.advanceTimersByTime(RELOCALIZATION_TIMEOUT_MS);

  monitor.retryAttempt();
  jest.advanceTimersByTime(RELOCALIZATION_TIMEOUT_MS);

  expect(emittedStates).toEqual(['searching', 'failed', 'searching', 'failed']);
});

test('emits nothing once cancelled', () => {
  const { monitor, emittedStates, reportStates } = beginAttempt();

  monitor.cancelAttempt();
  reportStates('relocalizing', 'normal');
  jest.advanceTimersByTime(RELOCALIZATION_TIMEOUT_MS);

  expect(emittedStates).toEqual(['searching']);
});
