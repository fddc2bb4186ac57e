import { SINGLETON_ID } from '@/services/storage/recordKind';
import type { RecordRepository } from '@/services/storage/RecordRepository';
import type { Repositories } from '@/services/storage/repositories';
import type { Settings } from '@/types/settings';
import type { Draft, Space } from '@/types/space';

/** Always removes the references in memory, and rejects if a record could not be stored. */
export async function removeModelReferences(
  modelId: string,
  { spaces, drafts, settings }: Pick<Repositories, 'spaces' | 'drafts' | 'settings'>,
): Promise<void> {
  const isStored = [
    await removePlacements(modelId, spaces),
    await removePlacements(modelId, drafts),
    await removeSplatOrientation(modelId, settings),
  ].every(Boolean);
  if (!isStored) throw new Error(`Stored records still refer to modelId ${modelId}`);
}

/** Resolves with whether every change was stored. */
async function removePlacements<Layout extends Space | Draft>(
  modelId: string,
  repository: RecordRepository<Layout>,
): Promise<boolean> {
  let isStored = true;
  for (const layout of repository.getRecords()) {
    const items = layout.items.filter((item) => item.modelId !== modelId);
    if (items.length === layout.items.length) continue;
    if (!(await repository.applyRecord(layout.id, { ...layout, items }))) isStored = false;
  }
  return isStored;
}

/** Resolves with whether the change was stored. */
async function removeSplatOrientation(
  modelId: string,
  repository: RecordRepository<Settings>,
): Promise<boolean> {
  const settings = repository.getRecord(SINGLETON_ID);
  const { [modelId]: orientation, ...splatOrientations } = settings?.splatOrientations ?? {};
  if (!settings || !orientation) return true;
  return repository.applyRecord(SINGLETON_ID, { ...settings, splatOrientations });
}
