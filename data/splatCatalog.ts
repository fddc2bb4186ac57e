import thumbnailAsset from '@/assets/splats/pagoda-garden-thumbnail.png';
import modelAsset from '@/assets/splats/pagoda-garden.splat';
import type { CatalogEntry } from '@/types/catalog';
import type { Vector3 } from '@/types/geometry';

import manifest from './splatManifest.json';

/** `npm run build:sample-splat` generates the assets and the manifest. */
export const BUILT_IN_SPLATS: CatalogEntry[] = [
  {
    id: 'd11d7617-a381-43b3-82a0-13acadfe9f74',
    kind: 'splat',
    name: 'Pagoda garden',
    category: 'scenes',
    description: 'Cherry trees, a koi pond and a red bridge',
    // A JSON import widens tuples.
    boundsMeters: manifest.boundsMeters as Vector3,
    fileSizeBytes: manifest.fileSizeBytes,
    clips: [],
    modelAsset,
    thumbnailAsset,
    topViewAsset: null,
  },
];
