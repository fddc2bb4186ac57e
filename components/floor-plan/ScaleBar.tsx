import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { RADIUS, SPACING } from '@/config/designTokens';
import { useCanvasState, useDrawingOptions, useFloorPlan } from '@/hooks/floor-plan/useFloorPlan';
import { drawScaleBar, getGridStep } from '@/services/planning/drawing/drawGrid';
import { formatLength } from '@/utils/units';

import { ShapeList } from './ShapeList';

const HEIGHT = 32;

export function ScaleBar(): ReactElement {
  const pointsPerMeter = useCanvasState((canvas) => canvas.viewport.pointsPerMeter);
  const options = useDrawingOptions({ yaw: useFloorPlan().planYaw, pointsPerMeter });
  const gridStep = getGridStep(options);
  const width = 2 * (gridStep * pointsPerMeter + SPACING.xs);
  return (
    <View
      accessible
      role="img"
      aria-label={`Each grid square is ${formatLength(gridStep, options.units)}`}
      style={[styles.frame, { backgroundColor: options.colors.background }]}
    >
      <Svg width={width} height={HEIGHT}>
        <ShapeList shapes={drawScaleBar([width - SPACING.xs, HEIGHT - SPACING.xs], options)} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.tile },
});
