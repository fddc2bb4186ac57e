import { STORAGE_RESERVE_BYTES } from '@/config/limits';
import type { FileStore } from '@/types/fileStore';
import type { StorageService } from '@/types/services/storageService';
import { AppError } from '@/utils/appError';

import type { Repositories } from './repositories';

export function createStorageService(
  repositories: Repositories,
  fileStore: FileStore,
): StorageService {
  const { spaces, drafts, models, captures, entitlement, settings } = repositories;

  return {
    unreadableRecordCount: [spaces, drafts, models, captures, entitlement, settings].reduce(
      (count, repository) => count + repository.unreadableRecordCount,
      0,
    ),

    getUsage: async () => ({
      spaceBytes: (await spaces.getUsedBytes()) + (await drafts.getUsedBytes()),
      modelBytes: await models.getUsedBytes(),
      captureBytes: await captures.getUsedBytes(),
    }),

    async requireAvailableBytes(byteCount) {
      const requiredBytes = byteCount + STORAGE_RESERVE_BYTES;
      const availableBytes = await fileStore.getAvailableBytes();
      if (availableBytes >= requiredBytes) return;
      throw new AppError(
        'insufficientStorage',
        `byteCount ${byteCount} requires ${requiredBytes} available bytes, got ${availableBytes}`,
      );
    },
  };
}
