import type { CatalogEntry, ModelCategory } from '@/types/catalog';
import type { Vector3 } from '@/types/geometry';

import { FURNITURE_ASSETS } from './furnitureAssets';
import manifest from './furnitureManifest.json';

/** The built-in USDZ models, in display order. `npm run build:catalog` generates both inputs. */
export const BUILT_IN_FURNITURE: CatalogEntry[] = manifest.map(({ slug, ...record }) => {
  const [modelAsset, thumbnailAsset, topViewAsset] = FURNITURE_ASSETS[slug];
  return {
    ...record,
    kind: 'usdz',
    // A JSON import widens string literals and tuples.
    category: record.category as ModelCategory,
    boundsMeters: record.boundsMeters as Vector3,
    modelAsset,
    thumbnailAsset,
    topViewAsset,
  };
});
