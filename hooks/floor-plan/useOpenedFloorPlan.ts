import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { createFloorPlan, type FloorPlan } from '@/stores/floor-plan/createFloorPlan';
import type { Space } from '@/types/space';

/** Edits one Space from mount to unmount. The arguments are read once. */
export function useOpenedFloorPlan(space: Space, draftId: string | undefined): FloorPlan {
  const services = useServices();
  const { showToast } = useToast();
  const [plan] = useState(() => {
    const draft = draftId === undefined ? undefined : services.drafts.getDraft(draftId);
    return createFloorPlan({ services, space, draft, showToast });
  });
  useEffect(() => plan.saving.observeEdits(), [plan]);
  return plan;
}
