import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { HistoryButtons } from '@/components/ar/HistoryButtons';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/config/designTokens';
import { useCanvasState, useFloorPlan } from '@/hooks/floor-plan/useFloorPlan';
import { usePalette } from '@/hooks/usePalette';

import { ScaleBar } from './ScaleBar';

const ZOOM_STEP_RATIO = 1.5;
/** A narrower window, at the default text size, shows the tools as icons. */
const MIN_LABELED_TOOLS_WIDTH = 350;
/** Makes a round button concentric with the canvas's corner. */
const CONTROL_INSET = RADIUS.sheet - MIN_TOUCH_TARGET / 2;

interface CanvasControlsProps {
  onAddItem(): void;
}

function ButtonGroup({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={[styles.buttonGroup, { backgroundColor: usePalette().inset }]}>{children}</View>
  );
}

function ZoomButtons(): ReactElement {
  const { zoomPlan, fitPlan } = useFloorPlan().view;
  const isFitted = useCanvasState((canvas) => canvas.viewport === canvas.fittedViewport);
  const zoomIn = (): void => zoomPlan(ZOOM_STEP_RATIO);
  const zoomOut = (): void => zoomPlan(1 / ZOOM_STEP_RATIO);
  return (
    <ButtonGroup>
      {!isFitted && (
        <IconButton icon="scan-outline" label="Show whole plan" fill="none" onPress={fitPlan} />
      )}
      <IconButton icon="remove" label="Zoom out" fill="none" onPress={zoomOut} />
      <IconButton icon="add" label="Zoom in" fill="none" onPress={zoomIn} />
    </ButtonGroup>
  );
}

function ToolChips({ onAddItem }: CanvasControlsProps): ReactElement {
  const { startMeasuring, stopMeasuring } = useFloorPlan().measuring;
  const isMeasuring = useCanvasState((canvas) => canvas.measurementPoints !== null);
  const { width, fontScale } = useWindowDimensions();
  const addProps = {
    icon: 'bed-outline',
    'aria-label': 'Add an item',
    label: 'Add',
    onPress: () => onAddItem(),
  } as const;
  const measureProps = {
    role: 'switch',
    'aria-checked': isMeasuring,
    icon: 'resize',
    label: 'Measure',
    onPress: isMeasuring ? stopMeasuring : startMeasuring,
  } as const;

  if (width < MIN_LABELED_TOOLS_WIDTH * fontScale) {
    return (
      <ButtonGroup>
        <IconButton {...addProps} fill="none" />
        <IconButton {...measureProps} fill={isMeasuring ? 'accentFill' : 'none'} />
      </ButtonGroup>
    );
  }
  return (
    <View style={styles.chips}>
      <Chip {...addProps} />
      <Chip {...measureProps} isSelected={isMeasuring} />
    </View>
  );
}

/** One group in each corner, which leaves the dimension labels at the edges' centers visible. */
export function CanvasControls({ onAddItem }: CanvasControlsProps): ReactElement {
  const { layoutStore } = useFloorPlan();
  return (
    <View style={[StyleSheet.absoluteFill, styles.container]}>
      <View style={styles.row}>
        <ButtonGroup>
          <HistoryButtons layoutStore={layoutStore} fill="inset" />
        </ButtonGroup>
        <ZoomButtons />
      </View>
      <View style={styles.row}>
        <ToolChips onAddItem={onAddItem} />
        <ScaleBar />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'space-between', padding: CONTROL_INSET, pointerEvents: 'box-none' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  buttonGroup: { flexDirection: 'row', borderRadius: RADIUS.pill },
  chips: { flexDirection: 'row', gap: SPACING.xs, marginLeft: SPACING.xxs },
});
