import { CREAM_CERAMIC, TEAL_CERAMIC, TERRACOTTA } from '../../materials';
import { createVase } from '../../parts/decor';
import type { ModelDefinition, PartTree } from '../../types';

function createVaseTrio(): PartTree {
  return [
    createVase(TERRACOTTA, 'bottle', 0.38, { position: [-0.02, 0, -0.07], segmentCount: 40 }),
    createVase(CREAM_CERAMIC, 'flared', 0.26, {
      position: [-0.13, 0, 0.05],
      segmentCount: 88,
      ribs: { count: 22, depth: 0.06 },
    }),
    createVase(TEAL_CERAMIC, 'globe', 0.16, { position: [0.115, 0, 0.025], segmentCount: 40 }),
  ];
}

export const VASE_TRIO: ModelDefinition = {
  id: '2be8c9ff-ca37-4e71-9f46-fb282c146fe5',
  slug: 'vase-trio',
  name: 'Vase trio',
  category: 'figures',
  description: 'Stoneware, terracotta',
  createParts: createVaseTrio,
};
