import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PanelHeader } from '@/components/ar/ControlPanel';
import { TILE_SIZE } from '@/components/ar/ModelTile';
import { ActionButton } from '@/components/ui/ActionButton';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/config/designTokens';
import { useCanvasState, useFloorPlan } from '@/hooks/floor-plan/useFloorPlan';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useSettings } from '@/hooks/useStoredData';
import { getMeasurementLine } from '@/stores/floor-plan/canvasStore';
import { getLength } from '@/utils/planPoints';
import { formatLength } from '@/utils/units';

const CROSSHAIR_HINT = 'Or drag the plan under the cross.';

/** Indexed by the number of points that are set. */
const STEPS = [
  { subtitle: 'Tap the start point', hint: CROSSHAIR_HINT, buttonLabel: 'Set start point' },
  { subtitle: 'Tap the end point', hint: CROSSHAIR_HINT, buttonLabel: 'Set end point' },
  {
    subtitle: 'Between your points',
    hint: 'Drag either end to adjust it.',
    buttonLabel: 'Measure again',
  },
];

export function MeasurementDetails({ pointCount }: { pointCount: number }): ReactElement {
  const { measuring, canvasStore } = useFloorPlan();
  const { units } = useSettings();
  const distanceLabel = useCanvasState((canvas) => {
    const line = getMeasurementLine(canvas);
    return line && formatLength(getLength(line), units);
  });
  useAnnouncement(distanceLabel);
  const { subtitle, hint, buttonLabel } = STEPS[pointCount];
  const isComplete = pointCount === 2;
  const addCenterPoint = (): void => measuring.addPoint(canvasStore.getState().viewport.center);

  return (
    <>
      <PanelHeader
        picture={<IconTile icon="resize" size={TILE_SIZE} />}
        title={distanceLabel ?? 'Measure'}
        subtitle={subtitle}
      >
        <IconButton icon="checkmark" label="Done" fill="inset" onPress={measuring.stopMeasuring} />
      </PanelHeader>
      <Typography variant="footnote" tone="secondaryText" style={styles.hint}>
        {hint}
      </Typography>
      <ActionButton
        label={buttonLabel}
        variant="secondary"
        onPress={isComplete ? measuring.startMeasuring : addCenterPoint}
      />
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACING.xxs },
});
