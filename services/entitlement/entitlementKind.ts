import * as v from 'valibot';

import { timestampSchema } from '@/services/storage/commonSchemas';
import type { RecordKind } from '@/services/storage/recordKind';
import type { Entitlement } from '@/types/entitlement';

export const ENTITLEMENT_KIND: RecordKind<Entitlement> = {
  name: 'entitlement',
  schema: v.object({
    isPro: v.boolean(),
    productId: v.string(),
    transactionId: v.nullable(v.string()),
    verifiedAt: v.nullable(timestampSchema),
    hasFailedVerification: v.boolean(),
  }),
  getFilePaths: () => [],
};
