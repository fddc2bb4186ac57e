import { MAX_IMPORT_BYTES } from '@/config/limits';
import type { ExternalFile } from '@/types/externalFiles';
import type { ModelFileExtension } from '@/types/stagedModel';
import { AppError } from '@/utils/appError';
import { getModelFileExtension } from '@/utils/modelFileNames';

/** Runs the checks that need no read, and returns the file's extension in lower case. */
export function checkImportableFile({
  fileName,
  sizeBytes,
}: Pick<ExternalFile, 'fileName' | 'sizeBytes'>): ModelFileExtension {
  const extension = getModelFileExtension(fileName);
  if (extension === null) {
    throw new AppError('unreadableModel', `fileName "${fileName}" has no supported extension`, {
      userDetail: 'Roomtack imports .usdz models, and .ply or .splat scenes.',
    });
  }
  if (sizeBytes > MAX_IMPORT_BYTES) {
    throw new AppError('fileTooLarge', `sizeBytes ${sizeBytes} exceeds ${MAX_IMPORT_BYTES}`);
  }
  return extension;
}
