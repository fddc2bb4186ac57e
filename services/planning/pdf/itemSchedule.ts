import type { Model } from '@/types/model';
import type { UnitSystem } from '@/types/settings';

import { type Footprint, formatItemSize } from '../footprints';

/** The items that share a model and a size. */
export interface ScheduleRow {
  /** From 1. The drawing marks the row's items with it. */
  rowNumber: number;
  name: string;
  model: Model | undefined;
  sizeLabel: string;
  footprints: Footprint[];
}

/** Sorted by name. */
export function createItemSchedule(footprints: Footprint[], units: UnitSystem): ScheduleRow[] {
  const rowsByKey = new Map<string, ScheduleRow>();
  const sorted = [...footprints].sort((first, second) => first.name.localeCompare(second.name));
  for (const footprint of sorted) {
    const { item, name, model } = footprint;
    const sizeLabel = formatItemSize(footprint, units);
    const key = `${item.modelId} ${sizeLabel}`;
    const rowNumber = rowsByKey.size + 1;
    const row = rowsByKey.get(key) ?? { rowNumber, name, model, sizeLabel, footprints: [] };
    rowsByKey.set(key, { ...row, footprints: [...row.footprints, footprint] });
  }
  return [...rowsByKey.values()];
}
