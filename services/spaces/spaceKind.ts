import * as v from 'valibot';

import {
  idSchema,
  nameSchema,
  pathSchema,
  timestampSchema,
  vector3Schema,
} from '@/services/storage/commonSchemas';
import { placedItemsSchema } from '@/services/storage/placedItemsSchema';
import type { RecordKind } from '@/services/storage/recordKind';
import type { Space } from '@/types/space';

const surfaceSchema = v.object({
  alignment: v.picklist(['horizontal', 'vertical']),
  boundary: v.array(vector3Schema),
});

export const SPACE_KIND: RecordKind<Space> = {
  name: 'space',
  schema: v.object({
    id: idSchema,
    name: nameSchema,
    worldMapPath: pathSchema,
    thumbnailPath: pathSchema,
    items: placedItemsSchema,
    surfaces: v.optional(v.array(surfaceSchema), []),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    lastOpenedAt: v.nullable(timestampSchema),
  }),
  getFilePaths: (space) => [space.worldMapPath, space.thumbnailPath],
};
