import type { ModelDefinition } from '../types';
import { DOUBLE_BED } from './beds/doubleBed';
import { KING_BED } from './beds/kingBed';
import { SINGLE_BED } from './beds/singleBed';
import { ARMCHAIR } from './chairs/armchair';
import { COUNTER_STOOL } from './chairs/counterStool';
import { DESK_CHAIR } from './chairs/deskChair';
import { DINING_CHAIR } from './chairs/diningChair';
import { POUF } from './chairs/pouf';
import { ROCKING_CHAIR } from './chairs/rockingChair';
import { TUB_CHAIR } from './chairs/tubChair';
import { WOVEN_BENCH } from './chairs/wovenBench';
import { TOY_ROBOT } from './figures/toyRobot';
import { VASE_TRIO } from './figures/vaseTrio';
import { WOODEN_DOG } from './figures/woodenDog';
import { ARC_LAMP } from './lamps/arcLamp';
import { DESK_LAMP } from './lamps/deskLamp';
import { FLOOR_LAMP } from './lamps/floorLamp';
import { TABLE_LAMP } from './lamps/tableLamp';
import { CACTUS } from './plants/cactus';
import { FIDDLE_LEAF_FIG } from './plants/fiddleLeafFig';
import { MONSTERA } from './plants/monstera';
import { SNAKE_PLANT } from './plants/snakePlant';
import { JUTE_RUG } from './rugs/juteRug';
import { KILIM_RUNNER } from './rugs/kilimRunner';
import { WOOL_RUG } from './rugs/woolRug';
import { CORNER_SOFA } from './sofas/cornerSofa';
import { CURVED_LOVESEAT } from './sofas/curvedLoveseat';
import { DAYBED } from './sofas/daybed';
import { LEATHER_SOFA } from './sofas/leatherSofa';
import { THREE_SEAT_SOFA } from './sofas/threeSeatSofa';
import { BOOKCASE } from './storage/bookcase';
import { DRESSER } from './storage/dresser';
import { LADDER_SHELF } from './storage/ladderShelf';
import { NIGHTSTAND } from './storage/nightstand';
import { SIDEBOARD } from './storage/sideboard';
import { TV_BENCH } from './storage/tvBench';
import { WARDROBE } from './storage/wardrobe';
import { COFFEE_TABLE } from './tables/coffeeTable';
import { CONSOLE_TABLE } from './tables/consoleTable';
import { DINING_TABLE } from './tables/diningTable';
import { ROUND_TABLE } from './tables/roundTable';
import { SIDE_TABLE } from './tables/sideTable';
import { WRITING_DESK } from './tables/writingDesk';

/** The built-in models, in the order that the Library shows them. */
export const MODEL_DEFINITIONS: ModelDefinition[] = [
  ARMCHAIR,
  DINING_CHAIR,
  THREE_SEAT_SOFA,
  COFFEE_TABLE,
  FLOOR_LAMP,
  FIDDLE_LEAF_FIG,
  SIDEBOARD,
  TUB_CHAIR,
  TABLE_LAMP,
  DOUBLE_BED,
  WOOL_RUG,
  TOY_ROBOT,
  BOOKCASE,
  CURVED_LOVESEAT,
  ROUND_TABLE,
  MONSTERA,
  WOODEN_DOG,
  CORNER_SOFA,
  WRITING_DESK,
  DESK_CHAIR,
  DESK_LAMP,
  KING_BED,
  NIGHTSTAND,
  DRESSER,
  KILIM_RUNNER,
  LEATHER_SOFA,
  SIDE_TABLE,
  SNAKE_PLANT,
  ROCKING_CHAIR,
  TV_BENCH,
  ARC_LAMP,
  DINING_TABLE,
  COUNTER_STOOL,
  VASE_TRIO,
  DAYBED,
  LADDER_SHELF,
  JUTE_RUG,
  POUF,
  SINGLE_BED,
  WARDROBE,
  CONSOLE_TABLE,
  CACTUS,
  WOVEN_BENCH,
];
