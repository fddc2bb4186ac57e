import type { PlatformServices } from '../platformServices';
import type { CaptureService } from './captureService';
import type { DraftService } from './draftService';
import type { EntitlementService } from './entitlementService';
import type { ModelService } from './modelService';
import type { SettingsService } from './settingsService';
import type { SpaceService } from './spaceService';
import type { StorageService } from './storageService';

/**
 * The platform plus the services over stored data. Their functions do not use `this`.
 *
 * Mutations run one at a time. One that rejects changes nothing, and a full disk rejects with
 * 'insufficientStorage'. A mutation takes over the staged files that it is given: it stores them
 * or deletes them.
 */
export interface AppServices extends PlatformServices {
  spaces: SpaceService;
  drafts: DraftService;
  models: ModelService;
  captures: CaptureService;
  entitlement: EntitlementService;
  settings: SettingsService;
  storage: StorageService;
  /** Returns a new UUID. */
  createId(): string;
}
