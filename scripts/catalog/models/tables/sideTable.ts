import {
  createLathe,
  createSlab,
  createSphere,
  filletCorners,
  sampleSuperellipse,
} from '../../geometry';
import { TERRACOTTA, TERRAZZO } from '../../materials';
import type { ModelDefinition, PartTree } from '../../types';

const HEIGHT = 0.5;

function createSideTable(): PartTree {
  const baseProfile = filletCorners(
    [
      [0, 0],
      [0.16, 0],
      [0.045, 0.33],
      [0, 0.33],
    ],
    0.012,
  );
  return [
    createLathe(TERRACOTTA, baseProfile, { segmentCount: 48 }),
    createSphere(TERRACOTTA, 0.085, { position: [0, 0.39, 0], segmentCount: 32 }),
    createSlab(TERRAZZO, sampleSuperellipse([0.45, 0.45]), 0.036, {
      position: [0, HEIGHT, 0],
      edgeRadius: 0.006,
    }),
  ];
}

export const SIDE_TABLE: ModelDefinition = {
  id: '16db3121-12a6-4f5d-bb93-c197228ce2e7',
  slug: 'side-table',
  name: 'Side table',
  category: 'tables',
  description: 'Terrazzo, terracotta',
  createParts: createSideTable,
};
