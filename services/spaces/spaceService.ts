import { FREE_SPACE_LIMIT } from '@/config/limits';
import { createCachedGetter, sortNewestFirst } from '@/services/storage/selectors';
import type { ServiceContext } from '@/services/storage/serviceContext';
import type { EntitlementService } from '@/types/services/entitlementService';
import type { SpaceContent, SpaceService } from '@/types/services/spaceService';
import type { Space } from '@/types/space';
import { AppError } from '@/utils/appError';
import { getNameLengthError, normalizeName } from '@/utils/names';

import { attachScanFiles, getScanUris } from './scanFiles';
import { createSpaceNameIndex } from './spaceNameIndex';

function getLastUsedAt({ lastOpenedAt, updatedAt }: Space): string {
  return lastOpenedAt !== null && lastOpenedAt > updatedAt ? lastOpenedAt : updatedAt;
}

export function createSpaceService(
  { repositories: { spaces }, runMutation, createId }: ServiceContext,
  entitlement: EntitlementService,
): SpaceService {
  const findSpaceIdByName = createSpaceNameIndex(spaces);

  function getNameError(name: string, spaceId?: string): string | null {
    const ownerId = findSpaceIdByName(name);
    if (ownerId && ownerId !== spaceId) return 'You already have a Space with this name.';
    return getNameLengthError(name);
  }

  function parseName(name: string, spaceId: string): string {
    const userDetail = getNameError(name, spaceId);
    if (userDetail === null) return normalizeName(name);
    throw new AppError('invalidName', `name "${name}" is invalid or taken`, { userDetail });
  }

  function canCreateSpace(): boolean {
    return !entitlement.hasFreeLimits() || spaces.getRecords().length < FREE_SPACE_LIMIT;
  }

  function writeContent({ name, items, scan }: SpaceContent, previous?: Space): Promise<Space> {
    const id = previous?.id ?? createId();
    const now = new Date().toISOString();
    return spaces.writeRecord(id, (attachFile) => ({
      id,
      name: parseName(name, id),
      ...attachScanFiles(scan, attachFile),
      items,
      surfaces: scan.surfaces,
      createdAt: previous?.createdAt ?? now,
      updatedAt: now,
      // A Space that was aligned by hand is first marked as opened by its update.
      lastOpenedAt: previous ? now : null,
    }));
  }

  function writeChanges(spaceId: string, changes: Partial<Space>): Promise<Space> {
    return spaces.writeRecord(spaceId, () => ({ ...spaces.requireRecord(spaceId), ...changes }));
  }

  return {
    subscribe: spaces.subscribe,
    getSpaces: createCachedGetter(spaces, () =>
      sortNewestFirst(spaces.getRecords(), getLastUsedAt),
    ),
    getSpace: (spaceId) => spaces.getRecord(spaceId),
    getNameError,
    canCreateSpace,

    createSpace: (content) =>
      runMutation(() => {
        if (!canCreateSpace()) {
          throw new AppError('spaceLimit', `FREE_SPACE_LIMIT ${FREE_SPACE_LIMIT} is reached`);
        }
        return writeContent(content);
      }, getScanUris(content.scan)),

    updateSpace: (spaceId, content) =>
      runMutation(
        () => writeContent(content, spaces.requireRecord(spaceId)),
        getScanUris(content.scan),
      ),

    updateItems: (spaceId, items) =>
      runMutation(() => writeChanges(spaceId, { items, updatedAt: new Date().toISOString() })),

    renameSpace: (spaceId, name) =>
      runMutation(() => writeChanges(spaceId, { name: parseName(name, spaceId) })),

    markOpened: (spaceId) =>
      runMutation(() => writeChanges(spaceId, { lastOpenedAt: new Date().toISOString() })),

    deleteSpace: (spaceId) => runMutation(() => spaces.deleteRecords([spaceId])),
  };
}
