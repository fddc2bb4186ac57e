import { v4 as createUuid } from 'uuid';

import type { PlatformServices } from '@/types/platformServices';
import type { AppServices } from '@/types/services/appServices';

import { createCaptureService } from './captures/captureService';
import { createDraftService } from './drafts/draftService';
import { createEntitlementService } from './entitlement/entitlementService';
import { createModelService } from './models/modelService';
import { createSettingsService } from './settings/settingsService';
import { createSpaceService } from './spaces/spaceService';
import { createMutationQueue } from './storage/mutationQueue';
import { loadRepositories } from './storage/repositories';
import type { ServiceContext } from './storage/serviceContext';
import { createStorageService } from './storage/storageService';

const UUID_BYTE_COUNT = 16;

/** Loads the stored data. The app store is first queried by `entitlement.observeStore`. */
export async function createAppServices(platform: PlatformServices): Promise<AppServices> {
  const { billing, device, fileStore } = platform;
  await fileStore.prepareDirectories();

  const context: ServiceContext = {
    repositories: await loadRepositories(platform),
    fileStore,
    runMutation: createMutationQueue(fileStore),
    createId: () => createUuid({ random: device.getRandomBytes(UUID_BYTE_COUNT) }),
  };
  const entitlement = createEntitlementService(context, billing);

  return {
    ...platform,
    spaces: createSpaceService(context, entitlement),
    drafts: createDraftService(context),
    models: createModelService(context, entitlement),
    captures: createCaptureService(context),
    entitlement,
    settings: createSettingsService(context, device.regionUnits),
    storage: createStorageService(context.repositories, fileStore),
    createId: context.createId,
  };
}
