import { CAPTURE_KIND } from '@/services/captures/captureKind';
import { DRAFT_KIND } from '@/services/drafts/draftKind';
import { ENTITLEMENT_KIND } from '@/services/entitlement/entitlementKind';
import { MODEL_KIND } from '@/services/models/modelKind';
import { removeModelReferences } from '@/services/models/modelReferences';
import { SETTINGS_KIND } from '@/services/settings/settingsKind';
import { SPACE_KIND } from '@/services/spaces/spaceKind';
import type { Capture } from '@/types/capture';
import type { Entitlement } from '@/types/entitlement';
import type { UserModel } from '@/types/model';
import type { Settings } from '@/types/settings';
import type { Draft, Space } from '@/types/space';

import { RecordRepository, type StorageBackends } from './RecordRepository';

export interface Repositories {
  spaces: RecordRepository<Space>;
  drafts: RecordRepository<Draft>;
  models: RecordRepository<UserModel>;
  captures: RecordRepository<Capture>;
  entitlement: RecordRepository<Entitlement>;
  settings: RecordRepository<Settings>;
}

export async function loadRepositories(stores: StorageBackends): Promise<Repositories> {
  const spaces = new RecordRepository(stores, SPACE_KIND);
  const drafts = new RecordRepository(stores, DRAFT_KIND);
  const captures = new RecordRepository(stores, CAPTURE_KIND);
  const entitlement = new RecordRepository(stores, ENTITLEMENT_KIND);
  const settings = new RecordRepository(stores, SETTINGS_KIND);
  const models = new RecordRepository(stores, MODEL_KIND, (modelId) =>
    removeModelReferences(modelId, { spaces, drafts, settings }),
  );

  await Promise.all(
    [spaces, drafts, captures, entitlement, settings].map((repository) => repository.loadRecords()),
  );
  // Last, because finishing an interrupted delete of a model rewrites Spaces and drafts.
  await models.loadRecords();
  return { spaces, drafts, models, captures, entitlement, settings };
}
