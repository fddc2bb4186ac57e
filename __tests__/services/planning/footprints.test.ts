import { COLLISION_SHAPE_BY_NAME } from '@/data/collisionShapes';
import { BUILT_IN_FURNITURE } from '@/data/furnitureCatalog';
import { sortByDrawingOrder } from '@/services/planning/footprints';
import { createCatalogFootprint } from '../../support/planning';

it('has a built-in model for each named collision shape', () => {
  expect(BUILT_IN_FURNITURE.map(({ name }) => name)).toEqual(
    expect.arrayContaining(Object.keys(COLLISION_SHAPE_BY_NAME)),
  );
});

it('treats exactly the rugs of the catalog as flat', () => {
  const flatEntries = BUILT_IN_FURNITURE.filter(({ name }) => createCatalogFootprint(name).isFlat);

  expect(flatEntries).toEqual(BUILT_IN_FURNITURE.filter(({ category }) => category === 'rugs'));
});

it('draws a rug under a chair, the chair under a table, and a lamp on top', () => {
  const footprints = [
    createCatalogFootprint('Table lamp', { heightOffset: 0.75 }),
    createCatalogFootprint('Dining table'),
    createCatalogFootprint('Dining chair'),
    createCatalogFootprint('Wool rug'),
  ];

  expect(sortByDrawingOrder(footprints)).toEqual([...footprints].reverse());
});
