import { createBeam, createBox, createSphere, mirrorX } from '../../geometry';
import { CREAM_BOUCLE, OAK, OCHRE_BOUCLE, RUST_WOOL } from '../../materials';
import { createCushion, createPillow } from '../../parts/upholstery';
import type { ModelDefinition, PartTree, Point3 } from '../../types';

function createCurvedLoveseat(): PartTree {
  const backrestPath: Point3[] = [
    [-0.71, 0.36, 0.2],
    [-0.68, 0.385, -0.1],
    [-0.44, 0.41, -0.31],
    [0, 0.42, -0.36],
    [0.44, 0.41, -0.31],
    [0.68, 0.385, -0.1],
    [0.71, 0.36, 0.2],
  ];
  return [
    mirrorX([
      createSphere(OAK, 0.058, { position: [0.62, 0.058, 0.2] }),
      createSphere(OAK, 0.058, { position: [0.5, 0.058, -0.24] }),
    ]),
    createBeam(CREAM_BOUCLE, backrestPath, {
      widths: [0.22],
      heights: [0.52, 0.62, 0.64, 0.62, 0.52],
      radius: 0.105,
      segmentCount: 36,
    }),
    createBox(CREAM_BOUCLE, [1.3, 0.19, 0.66], { position: [0, 0.195, 0.05], radius: 0.08 }),
    createCushion(CREAM_BOUCLE, [1.25, 0.17, 0.68], {
      position: [0, 0.35, 0.065],
      radius: 0.08,
      bulge: 0.025,
      hasPiping: false,
    }),
    createPillow(RUST_WOOL, [0.4, 0.38, 0.15], {
      position: [-0.37, 0.6, -0.08],
      rotation: [-20, 28, 0],
    }),
    createSphere(OCHRE_BOUCLE, 0.125, { position: [-0.02, 0.57, -0.08], segmentCount: 28 }),
  ];
}

export const CURVED_LOVESEAT: ModelDefinition = {
  id: '7e1a1518-6641-4ba7-9d71-081b400eaea1',
  slug: 'curved-loveseat',
  name: 'Curved loveseat',
  category: 'sofas',
  description: 'Cream bouclé, oak',
  createParts: createCurvedLoveseat,
};
