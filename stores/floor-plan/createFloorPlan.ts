import { restoreItemPoses } from '@/services/layout/anchorPoses';
import { getFootprints } from '@/services/planning/footprints';
import { findPlanYaw } from '@/services/planning/planBounds';
import { extractRoom } from '@/services/planning/room';
import { createLayoutStore } from '@/stores/layoutStore';
import type { AppServices } from '@/types/services/appServices';
import type { Draft, PlacedItem, Space } from '@/types/space';
import { createPose } from '@/utils/pose';

import { createCanvasStore, type PlanContext } from './canvasStore';
import { createMeasureActions, type MeasureActions } from './measureActions';
import { createSaveActions, type SaveActions, type SaveOptions } from './saveActions';
import { createTouchActions, type TouchActions } from './touchActions';
import { createViewportActions, type ViewportActions } from './viewportActions';

/** The state and actions of one visit to the floor plan. */
export interface FloorPlan extends Omit<PlanContext, 'services'> {
  view: ViewportActions;
  measuring: MeasureActions;
  touches: TouchActions;
  saving: SaveActions;
  /** Adds the model on the floor at the center of the canvas, square to the plan. */
  addModel(modelId: string): void;
}

interface FloorPlanOptions extends SaveOptions {
  services: AppServices;
}

/** The Space may have been scanned again since the draft was written, in a new world space. */
function restoreDraftItems(draft: Draft, space: Space): PlacedItem[] {
  const anchorEntries = space.items.flatMap(({ id, anchorTransform }) =>
    anchorTransform ? [[id, anchorTransform] as const] : [],
  );
  return restoreItemPoses(draft.items, Object.fromEntries(anchorEntries));
}

export function createFloorPlan({
  services,
  space,
  draft,
  showToast,
}: FloorPlanOptions): FloorPlan {
  const { createId, models, haptics } = services;
  const items = draft ? restoreDraftItems(draft, space) : space.items;
  const layoutStore = createLayoutStore({ createId, getModel: models.getModel });
  layoutStore.getState().loadItems(items);
  if (draft) layoutStore.getState().markUnsaved();

  const room = extractRoom(space.surfaces, items);
  const planYaw = findPlanYaw(room, getFootprints(items, models.getModels()));
  const canvasStore = createCanvasStore(planYaw);
  const context: PlanContext = {
    services,
    room,
    planYaw,
    layoutStore,
    canvasStore,
    getFootprints: () => getFootprints(layoutStore.getState().items, models.getModels()),
  };
  const view = createViewportActions(context);
  const measuring = createMeasureActions(context);

  return {
    ...context,
    view,
    measuring,
    touches: createTouchActions(context, view, measuring),
    saving: createSaveActions(context, { space, draft, showToast }),
    addModel(modelId) {
      const [x, z] = canvasStore.getState().viewport.center;
      measuring.stopMeasuring();
      layoutStore.getState().addItem(modelId, createPose([x, room.floorY, z], planYaw));
      haptics.playFeedback('placement');
    },
  };
}
