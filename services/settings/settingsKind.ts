import * as v from 'valibot';

import type { RecordKind } from '@/services/storage/recordKind';
import type { Settings } from '@/types/settings';

const quarterTurnCountSchema = v.picklist([0, 1, 2, 3]);
const splatOrientationSchema = v.object({
  flipCount: quarterTurnCountSchema,
  rotationCount: quarterTurnCountSchema,
});

export const SETTINGS_KIND: RecordKind<Settings> = {
  name: 'settings',
  schema: v.object({
    units: v.picklist(['metric', 'imperial']),
    appearance: v.picklist(['system', 'light', 'dark']),
    lastPresetId: v.nullable(v.string()),
    splatOrientations: v.record(v.string(), v.optional(splatOrientationSchema)),
    hasSeenGestureHint: v.boolean(),
    isHomeTipDismissed: v.boolean(),
  }),
  getFilePaths: () => [],
};
