import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { useShallow } from 'zustand/shallow';

import {
  useCanvasState,
  useDrawingOptions,
  useFloorPlan,
  useFootprints,
  useSelectedFootprint,
} from '@/hooks/floor-plan/useFloorPlan';
import { drawItem } from '@/services/planning/drawing/drawItems';
import {
  drawConflicts,
  drawCrosshair,
  drawMeasurement,
  drawSelection,
} from '@/services/planning/drawing/drawTools';
import { checkFit } from '@/services/planning/fit';
import type { Footprint } from '@/services/planning/footprints';
import { getViewBox, type Viewport } from '@/services/planning/viewport';
import { getMeasurementLine } from '@/stores/floor-plan/canvasStore';

import { ShapeList } from './ShapeList';

interface OverlayProps {
  viewport: Viewport;
}

function OverlayLayer({ viewport, children }: PropsWithChildren<OverlayProps>): ReactElement {
  return (
    <View style={styles.layer}>
      <Svg width={viewport.width} height={viewport.height} viewBox={getViewBox(viewport).join(' ')}>
        {children}
      </Svg>
    </View>
  );
}

function SelectionOverlay(props: OverlayProps & { footprint: Footprint }): ReactElement {
  const { viewport, footprint } = props;
  const options = useDrawingOptions(viewport);
  const isDragging = useCanvasState((canvas) => canvas.draggedItem !== null);
  const footprints = useFootprints();
  const { walls } = useFloorPlan().room;
  const fit = useMemo(() => checkFit(footprint, footprints, walls), [footprint, footprints, walls]);
  return (
    <OverlayLayer viewport={viewport}>
      {isDragging && (
        <ShapeList
          shapes={[drawItem(footprint, options), ...drawConflicts(footprint, fit, options)]}
        />
      )}
      <ShapeList shapes={drawSelection(footprint, fit, options)} />
    </OverlayLayer>
  );
}

function MeasurementOverlay({ viewport }: OverlayProps): ReactElement {
  const options = useDrawingOptions(viewport);
  const line = useCanvasState(useShallow(getMeasurementLine));
  const isComplete = useCanvasState((canvas) => canvas.measurementPoints?.length === 2);
  return (
    <OverlayLayer viewport={viewport}>
      {!isComplete && <ShapeList shapes={drawCrosshair(viewport.center, options)} />}
      {line && <ShapeList shapes={drawMeasurement(line, options)} />}
    </OverlayLayer>
  );
}

/** What changes on every frame of a gesture, in a small Svg of its own. */
export function ToolOverlay(): ReactElement | null {
  const viewport = useCanvasState((canvas) => canvas.viewport);
  const isMeasuring = useCanvasState((canvas) => canvas.measurementPoints !== null);
  const footprint = useSelectedFootprint();
  if (isMeasuring) return <MeasurementOverlay viewport={viewport} />;
  return footprint ? <SelectionOverlay viewport={viewport} footprint={footprint} /> : null;
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', pointerEvents: 'none' },
});
