import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { GestureSurface } from '@/components/ui/GestureSurface';
import { Panel } from '@/components/ui/Panel';
import { RADIUS } from '@/config/designTokens';
import { useCanvasState, useFloorPlan } from '@/hooks/floor-plan/useFloorPlan';
import { usePlanGesture } from '@/hooks/floor-plan/usePlanGesture';

import { CanvasControls } from './CanvasControls';
import { EmptyPlanHint } from './EmptyPlanHint';
import { PlanDrawing } from './PlanDrawing';
import { ToolOverlay } from './ToolOverlay';

const PAN_STEP_POINTS = 40;

export function PlanCanvas({ onAddItem }: { onAddItem(): void }): ReactElement {
  const { setCanvasSize, panPlan } = useFloorPlan().view;
  const isLaidOut = useCanvasState((canvas) => canvas.viewport.width > 0);
  const panActions = {
    'Pan left': () => panPlan({ x: PAN_STEP_POINTS, y: 0 }),
    'Pan right': () => panPlan({ x: -PAN_STEP_POINTS, y: 0 }),
    'Pan up': () => panPlan({ x: 0, y: PAN_STEP_POINTS }),
    'Pan down': () => panPlan({ x: 0, y: -PAN_STEP_POINTS }),
  };

  return (
    <Panel
      onLayout={({ nativeEvent: { layout } }) => setCanvasSize(layout.width, layout.height)}
      style={styles.canvas}
    >
      <GestureSurface
        label="Floor plan"
        gesture={usePlanGesture()}
        actions={panActions}
        style={styles.surface}
      >
        {isLaidOut && <PlanDrawing />}
        <ToolOverlay />
      </GestureSurface>
      <EmptyPlanHint />
      {isLaidOut && <CanvasControls onAddItem={onAddItem} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, padding: 0, borderRadius: RADIUS.sheet },
  surface: { flex: 1, borderRadius: RADIUS.sheet, overflow: 'hidden' },
});
