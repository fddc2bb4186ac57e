import { type ReactElement, useEffect } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { useArSession } from '@/hooks/ar/useArSession';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useSettings } from '@/hooks/useStoredData';
import type { MeasurementLine } from '@/types/arEngine';
import { getDistance } from '@/utils/pose';
import { formatLength } from '@/utils/units';

import { ControlPanel, PanelHeader } from './ControlPanel';
import { TILE_SIZE } from './ModelTile';

const TRACKING_INTERVAL_MS = 50;

interface MeasurePanelProps {
  line: MeasurementLine | null;
  isComplete: boolean;
}

export function MeasurePanel({ line, isComplete }: MeasurePanelProps): ReactElement {
  const { tools } = useArSession();
  const { units } = useSettings();
  const distanceLabel = line && formatLength(getDistance(line.start, line.end), units);
  const pointName = line ? 'end point' : 'start point';
  const isTracking = line !== null && !isComplete;
  useAnnouncement(isComplete ? distanceLabel : null);

  useEffect(() => {
    if (!isTracking) return;
    const timerId = setInterval(tools.trackMeasurementEnd, TRACKING_INTERVAL_MS);
    return () => clearInterval(timerId);
  }, [isTracking, tools]);

  return (
    <ControlPanel>
      <PanelHeader
        picture={<IconTile icon="resize" size={TILE_SIZE} />}
        title={distanceLabel ?? 'Measure'}
        titleVariant={line ? 'title' : 'headline'}
        subtitle={isComplete ? 'Point to point' : `Aim at the ${pointName}`}
      >
        <IconButton icon="checkmark" label="Done" fill="inset" onPress={tools.closeTool} />
      </PanelHeader>
      {isComplete ? (
        <ActionButton label="Measure again" variant="secondary" onPress={tools.startMeasuring} />
      ) : (
        <ActionButton label={`Set ${pointName}`} onPress={() => tools.setMeasurementEndpoint()} />
      )}
    </ControlPanel>
  );
}
