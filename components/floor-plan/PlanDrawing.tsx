import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import {
  useCanvasState,
  useConflictingFootprints,
  useDrawingOptions,
  useFloorPlan,
  useFootprints,
} from '@/hooks/floor-plan/useFloorPlan';
import { drawConflictTint, drawItem, drawItemLabel } from '@/services/planning/drawing/drawItems';
import { drawRoom } from '@/services/planning/drawing/drawRoom';
import type { DrawingOptions } from '@/services/planning/drawing/shapes';
import { type Footprint, sortByDrawingOrder } from '@/services/planning/footprints';
import { getViewBox, projectPoint, type Viewport } from '@/services/planning/viewport';
import { subtractPoints } from '@/utils/planPoints';

import { ShapeList } from './ShapeList';

/** The drawing extends this far past each edge of the canvas, so that a pan uncovers more of it. */
const OVERSCAN_POINTS = 200;
const DRAG_ORIGIN_OPACITY = 0.25;

interface ItemDrawingProps {
  footprint: Footprint;
  options: DrawingOptions;
  isDragged: boolean;
}

const ItemDrawing = memo(function ItemDrawing(props: ItemDrawingProps): ReactElement {
  return (
    <G opacity={props.isDragged ? DRAG_ORIGIN_OPACITY : 1}>
      <ShapeList shapes={[drawItem(props.footprint, props.options)]} />
    </G>
  );
});

const RenderedPlan = memo(function RenderedPlan(props: { viewport: Viewport }): ReactElement {
  const { room } = useFloorPlan();
  const options = useDrawingOptions(props.viewport);
  const footprints = useFootprints();
  const draggedItemId = useCanvasState((canvas) => canvas.draggedItem?.id);
  const tintedFootprints = useConflictingFootprints().filter(
    ({ item }) => item.id !== draggedItemId,
  );
  const width = props.viewport.width + 2 * OVERSCAN_POINTS;
  const height = props.viewport.height + 2 * OVERSCAN_POINTS;
  const viewBox = getViewBox({ ...props.viewport, width, height });

  return (
    <Svg width={width} height={height} viewBox={viewBox.join(' ')}>
      <ShapeList shapes={drawRoom(room, viewBox, options)} />
      {sortByDrawingOrder(footprints).map((footprint) => (
        <ItemDrawing
          key={footprint.item.id}
          footprint={footprint}
          options={options}
          isDragged={footprint.item.id === draggedItemId}
        />
      ))}
      <ShapeList
        shapes={tintedFootprints.flatMap((footprint) => drawConflictTint(footprint, options))}
      />
      <ShapeList shapes={footprints.flatMap((footprint) => drawItemLabel(footprint, options))} />
    </Svg>
  );
});

/**
 * The room and its items. On a phone any change to an Svg rasterizes all of it, so a pan or a pinch
 * only transforms the view around it, and the Svg is rendered again when the gesture ends.
 */
export function PlanDrawing(): ReactElement {
  const viewport = useCanvasState((canvas) => canvas.viewport);
  const rendered = useCanvasState((canvas) => canvas.renderedViewport);
  const [translateX, translateY] = projectPoint(
    subtractPoints(rendered.center, viewport.center),
    viewport,
  );
  const scale = viewport.pointsPerMeter / rendered.pointsPerMeter;
  return (
    <View style={[styles.layer, { transform: [{ translateX }, { translateY }, { scale }] }]}>
      <RenderedPlan viewport={rendered} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: -OVERSCAN_POINTS,
    top: -OVERSCAN_POINTS,
    pointerEvents: 'none',
  },
});
