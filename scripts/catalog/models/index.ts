import type { ModelDefinition } from '../types';
import { ARMCHAIR } from './chairs/armchair';
import { DINING_CHAIR } from './chairs/diningChair';
import { FLOOR_LAMP } from './lamps/floorLamp';
import { FIDDLE_LEAF_FIG } from './plants/fiddleLeafFig';
import { THREE_SEAT_SOFA } from './sofas/threeSeatSofa';
import { COFFEE_TABLE } from './tables/coffeeTable';

/** The built-in models, in the order that the Library shows them. */
export const MODEL_DEFINITIONS: ModelDefinition[] = [
  ARMCHAIR,
  DINING_CHAIR,
  THREE_SEAT_SOFA,
  COFFEE_TABLE,
  FLOOR_LAMP,
  FIDDLE_LEAF_FIG,
];
