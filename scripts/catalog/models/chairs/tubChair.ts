import {
  createBox,
  createRod,
  createSlab,
  getPolarPoint,
  repeatAroundY,
  sampleInterval,
  sampleSuperellipse,
} from '../../geometry';
import { OCHRE_WOOL, WALNUT } from '../../materials';
import type { ModelDefinition, PartTree } from '../../types';

const CHANNEL_COUNT = 11;

/** The upholstered channels are tallest at the back and step down toward the arms. */
function createChannel(angleDegrees: number): PartTree {
  const height = 0.58 - 0.17 * ((angleDegrees - 180) / 110) ** 2;
  return createBox(OCHRE_WOOL, [0.15, height, 0.11], {
    position: getPolarPoint(0.3 + 0.07 * height, angleDegrees, 0.2 + height / 2),
    rotation: [8, angleDegrees, 0],
    radius: 0.054,
  });
}

function createTubChair(): PartTree {
  const leg = createRod(
    WALNUT,
    getPolarPoint(0.34, 45, 0),
    getPolarPoint(0.26, 45, 0.22),
    [0.012, 0.024],
  );
  return [
    repeatAroundY(4, leg),
    createSlab(OCHRE_WOOL, sampleSuperellipse([0.66, 0.68], 2.3), 0.12, {
      position: [0, 0.32, 0.02],
      edgeRadius: 0.025,
    }),
    createSlab(OCHRE_WOOL, sampleSuperellipse([0.62, 0.66], 2.4), 0.135, {
      position: [0, 0.45, 0.045],
      edgeRadius: 0.06,
    }),
    sampleInterval(70, 290, CHANNEL_COUNT).map(createChannel),
  ];
}

export const TUB_CHAIR: ModelDefinition = {
  id: '1263ca10-88cb-4c19-8af9-7878d4a16ecf',
  slug: 'tub-chair',
  name: 'Tub chair',
  category: 'chairs',
  description: 'Ochre wool, walnut',
  createParts: createTubChair,
};
