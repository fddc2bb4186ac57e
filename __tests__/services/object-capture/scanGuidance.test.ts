import { getFeedbackMessage } from '@/services/object-capture/scanGuidance';
import { INITIAL_SCAN_PROGRESS, type ScanProgress } from '@/services/object-capture/scanProgress';

function createProgress(overrides: Partial<ScanProgress>): ScanProgress {
  return { ...INITIAL_SCAN_PROGRESS, state: 'capturing', ...overrides };
}

describe('getFeedbackMessage', () => {
  it('prefers a condition that stops the scan to one that lowers its quality', () => {
    const progress = createProgress({ feedback: ['environmentLowLight', 'outOfFieldOfView'] });

    expect(getFeedbackMessage(progress)).toBe('Point at the object');
  });

  it('returns null without feedback', () => {
    expect(getFeedbackMessage(createProgress({ feedback: [] }))).toBeNull();
  });

  it('returns null once the pass is complete', () => {
    const progress = createProgress({ feedback: ['objectTooFar'], isPassComplete: true });

    expect(getFeedbackMessage(progress)).toBeNull();
  });
});
