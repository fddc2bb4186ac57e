import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HistoryButtons } from '@/components/ar/HistoryButtons';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { RADIUS, SPACING } from '@/config/designTokens';
import { useCanvasState, useFloorPlan } from '@/hooks/floor-plan/useFloorPlan';
import { usePalette } from '@/hooks/usePalette';

import { ScaleBar } from './ScaleBar';

const ZOOM_STEP_RATIO = 1.5;

function ZoomButtons(): ReactElement {
  const { zoomPlan, fitPlan } = useFloorPlan().view;
  const zoomIn = (): void => zoomPlan(ZOOM_STEP_RATIO);
  const zoomOut = (): void => zoomPlan(1 / ZOOM_STEP_RATIO);
  return (
    <View style={[styles.zoomButtons, { backgroundColor: usePalette().inset }]}>
      <IconButton icon="remove" label="Zoom out" fill="none" onPress={zoomOut} />
      <IconButton icon="scan-outline" label="Show whole plan" fill="none" onPress={fitPlan} />
      <IconButton icon="add" label="Zoom in" fill="none" onPress={zoomIn} />
    </View>
  );
}

export function CanvasControls({ onAddItem }: { onAddItem(): void }): ReactElement {
  const { layoutStore, measuring } = useFloorPlan();
  const isMeasuring = useCanvasState((canvas) => canvas.measurementPoints !== null);
  return (
    <View style={[StyleSheet.absoluteFill, styles.container]}>
      <View style={styles.row}>
        <View style={styles.leadingGroup}>
          <HistoryButtons layoutStore={layoutStore} fill="inset" />
        </View>
        <ZoomButtons />
      </View>
      <View style={styles.row}>
        <View style={styles.leadingGroup}>
          <Chip icon="add" label="Add" aria-label="Add an item" onPress={() => onAddItem()} />
          <Chip
            role="switch"
            icon="resize"
            label="Measure"
            isSelected={isMeasuring}
            onPress={isMeasuring ? measuring.stopMeasuring : measuring.startMeasuring}
          />
        </View>
        <ScaleBar />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    justifyContent: 'space-between',
    padding: SPACING.sm,
    paddingBottom: SPACING.xs,
    pointerEvents: 'box-none',
  },
  row: { flexDirection: 'row', alignItems: 'center', pointerEvents: 'box-none' },
  leadingGroup: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xs,
    pointerEvents: 'box-none',
  },
  zoomButtons: { flexDirection: 'row', borderRadius: RADIUS.pill },
});
