import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import type { IconName } from '@/components/ui/Icon';
import { useSessionState } from '@/hooks/ar/useArSession';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { ADVICE_BY_PROBLEM, type TrackingProblem } from '@/services/ar/trackingAdvice';
import { formatCount } from '@/utils/formatting';

import { RestartButton } from './RestartButton';

const ICON_BY_PROBLEM: Record<TrackingProblem, IconName> = {
  insufficientLight: 'bulb',
  excessiveMotion: 'speedometer',
  insufficientFeatures: 'scan',
  positionLost: 'locate',
};

export function TrackingNotice(): ReactElement | null {
  const problem = useSessionState((state) => state.trackingProblem);
  useAnnouncement(problem && ADVICE_BY_PROBLEM[problem].title);
  if (!problem) return null;
  const { title, detail } = ADVICE_BY_PROBLEM[problem];
  return (
    <>
      <Banner icon={ICON_BY_PROBLEM[problem]} hue="warning" title={title} message={detail} />
      {problem === 'positionLost' && <RestartButton variant="card" isCompact />}
    </>
  );
}

export function UnrestoredItemsNotice(): ReactElement | null {
  const itemCount = useSessionState((state) => state.unrestoredItems.length);
  const [dismissedCount, setDismissedCount] = useState(0);
  const isVisible = itemCount > dismissedCount;
  const title = `${formatCount(itemCount, 'item')} could not be restored`;
  useAnnouncement(isVisible ? title : null);
  if (!isVisible) return null;
  return (
    <Banner
      icon="alert-circle"
      hue="warning"
      title={title}
      message="A model file is missing or damaged."
      onDismiss={() => setDismissedCount(itemCount)}
    />
  );
}
