import { BUILT_IN_FURNITURE } from '@/data/furnitureCatalog';
import type { CatalogEntry } from '@/types/catalog';
import type { FakeFileStore } from './FakeFileStore';

export function getCatalogEntry(modelName: string): CatalogEntry {
  const entry = BUILT_IN_FURNITURE.find(({ name }) => name === modelName);
  if (entry === undefined) throw new Error(`The catalog has no model named "${modelName}"`);
  return entry;
}

export async function readCatalogModel(
  fileStore: FakeFileStore,
  modelName: string,
): Promise<Uint8Array> {
  return fileStore.readFile(await fileStore.getAssetUri(getCatalogEntry(modelName).modelAsset));
}
