import * as v from 'valibot';

import { idSchema, pathSchema, timestampSchema } from '@/services/storage/commonSchemas';
import { placedItemsSchema } from '@/services/storage/placedItemsSchema';
import type { RecordKind } from '@/services/storage/recordKind';
import type { Draft } from '@/types/space';

export const DRAFT_KIND: RecordKind<Draft> = {
  name: 'draft',
  schema: v.object({
    id: idSchema,
    editor: v.picklist(['ar', 'floorPlan']),
    spaceId: v.nullable(idSchema),
    items: placedItemsSchema,
    worldMapPath: v.nullable(pathSchema),
    thumbnailPath: v.nullable(pathSchema),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  }),
  getFilePaths: (draft) => [draft.worldMapPath, draft.thumbnailPath],
};
