import { createContext } from 'react';

import type { FloorPlan } from '@/stores/floor-plan/createFloorPlan';

export const FloorPlanContext = createContext<FloorPlan | null>(null);
