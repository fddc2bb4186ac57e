import { FREE_IMPORT_LIMIT } from '@/config/limits';
import type { Model } from '@/types/model';
import { AppError } from '@/utils/appError';

/** The models that count towards FREE_IMPORT_LIMIT. */
export function countImportedModels(models: Model[]): number {
  return models.filter((model) => model.source === 'imported').length;
}

export function createImportLimitError(): AppError {
  return new AppError('importLimit', `FREE_IMPORT_LIMIT ${FREE_IMPORT_LIMIT} is reached`);
}
