import * as v from 'valibot';

import {
  idSchema,
  nonNegativeNumberSchema,
  pathSchema,
  timestampSchema,
} from '@/services/storage/commonSchemas';
import type { RecordKind } from '@/services/storage/recordKind';
import type { Capture } from '@/types/capture';

export const CAPTURE_KIND: RecordKind<Capture> = {
  name: 'capture',
  schema: v.object({
    id: idSchema,
    type: v.picklist(['photo', 'video']),
    filePath: pathSchema,
    posterPath: v.nullable(pathSchema),
    durationSec: v.nullable(nonNegativeNumberSchema),
    spaceId: v.nullable(idSchema),
    createdAt: timestampSchema,
  }),
  getFilePaths: (capture) => [capture.filePath, capture.posterPath],
};
