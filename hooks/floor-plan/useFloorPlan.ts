import { useContext, useMemo } from 'react';
import { useStore } from 'zustand';

import { DARK_PLAN_COLORS, LIGHT_PLAN_COLORS } from '@/config/planColors';
import { FloorPlanContext } from '@/contexts/FloorPlanContext';
import { usePalette } from '@/hooks/usePalette';
import { useModels, useSettings } from '@/hooks/useStoredData';
import { findConflictingFootprints } from '@/services/planning/collisions';
import type { DrawingOptions } from '@/services/planning/drawing/shapes';
import { type Footprint, getFootprint, getFootprints } from '@/services/planning/footprints';
import type { Projection } from '@/services/planning/viewport';
import type { CanvasState } from '@/stores/floor-plan/canvasStore';
import type { FloorPlan } from '@/stores/floor-plan/createFloorPlan';
import { getSelectedItem, type LayoutState } from '@/stores/layoutStore';

export function useFloorPlan(): FloorPlan {
  const plan = useContext(FloorPlanContext);
  if (plan === null) throw new Error('useFloorPlan requires a FloorPlanContext provider');
  return plan;
}

export function useCanvasState<Value>(selectValue: (state: CanvasState) => Value): Value {
  return useStore(useFloorPlan().canvasStore, selectValue);
}

export function usePlanLayout<Value>(selectValue: (state: LayoutState) => Value): Value {
  return useStore(useFloorPlan().layoutStore, selectValue);
}

/** As of the last committed edit. */
export function useFootprints(): Footprint[] {
  const items = usePlanLayout((layout) => layout.items);
  const models = useModels();
  return useMemo(() => getFootprints(items, models), [items, models]);
}

/** As of the last committed edit. */
export function useConflictingFootprints(): Footprint[] {
  const { walls } = useFloorPlan().room;
  const footprints = useFootprints();
  return useMemo(() => findConflictingFootprints(footprints, walls), [footprints, walls]);
}

/** Follows a drag. */
export function useSelectedFootprint(): Footprint | undefined {
  const selectedItem = usePlanLayout(getSelectedItem);
  const draggedItem = useCanvasState((canvas) => canvas.draggedItem);
  const models = useModels();
  return selectedItem && getFootprint(draggedItem ?? selectedItem, models);
}

/** Keeps its identity while the plan is only panned. */
export function useDrawingOptions({ yaw, pointsPerMeter }: Projection): DrawingOptions {
  const { units } = useSettings();
  const colors = usePalette().isDark ? DARK_PLAN_COLORS : LIGHT_PLAN_COLORS;
  return useMemo(
    () => ({ yaw, pointsPerMeter, colors, units }),
    [yaw, pointsPerMeter, colors, units],
  );
}
