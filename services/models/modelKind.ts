import * as v from 'valibot';

import {
  idSchema,
  nameSchema,
  nonNegativeNumberSchema,
  pathSchema,
  positiveNumberSchema,
  timestampSchema,
  vector3Schema,
} from '@/services/storage/commonSchemas';
import type { RecordKind } from '@/services/storage/recordKind';
import type { UserModel } from '@/types/model';

const timelineSchema = v.object({
  name: v.nullable(v.string()),
  durationSeconds: nonNegativeNumberSchema,
});

const clipSchema = v.object({
  name: nameSchema,
  timelineName: v.nullable(v.string()),
  startSeconds: nonNegativeNumberSchema,
  endSeconds: nonNegativeNumberSchema,
});

const splatMetadataSchema = v.object({
  cachePath: pathSchema,
  splatCount: nonNegativeNumberSchema,
  renderedSplatCount: nonNegativeNumberSchema,
  center: vector3Schema,
});

export const MODEL_KIND: RecordKind<UserModel> = {
  name: 'model',
  schema: v.object({
    id: idSchema,
    source: v.picklist(['imported', 'captured']),
    kind: v.picklist(['usdz', 'splat']),
    name: nameSchema,
    filePath: pathSchema,
    thumbnailPath: v.nullable(pathSchema),
    boundsMeters: vector3Schema,
    unitScale: positiveNumberSchema,
    timelines: v.array(timelineSchema),
    clips: v.array(clipSchema),
    splat: v.nullable(splatMetadataSchema),
    fileSizeBytes: nonNegativeNumberSchema,
    createdAt: timestampSchema,
  }),
  getFilePaths: (model) => [model.filePath, model.thumbnailPath, model.splat?.cachePath ?? null],
};
