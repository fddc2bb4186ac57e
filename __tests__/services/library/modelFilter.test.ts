import { filterModels, listCategories, type ModelFilter } from '@/services/library/modelFilter';
import type { Model } from '@/types/model';
import { seedImport } from '../../support/records';
import { startServices } from '../../support/storage';

const MODEL_NAMES = ['Armchair', 'Dining chair', 'Floor lamp', 'Café chair (old)'];

let models: Model[];

beforeAll(async () => {
  const services = await startServices();
  await seedImport(services, 'Café chair (old)');
  models = MODEL_NAMES.flatMap((name) =>
    services.models.getModels().filter((model) => model.name === name),
  );
});

describe('filterModels', () => {
  it.each<[string, Partial<ModelFilter>, string[]]>([
    ['source', { source: 'imported' }, ['Café chair (old)']],
    ['category', { category: 'lamps' }, ['Floor lamp']],
    ['part of a name in any letter case', { query: 'CHAIR' }, ['Armchair', 'Dining chair']],
    ['words in any order', { query: ' chair  dining ' }, ['Dining chair']],
    ['material', { query: 'teal wool' }, ['Armchair']],
    ['category label', { query: 'lamps' }, ['Floor lamp']],
    ['a name without its accents', { source: 'imported', query: 'cafe' }, ['Café chair (old)']],
    ['punctuation as plain text', { source: 'imported', query: '(old' }, ['Café chair (old)']],
  ])('filters by %s', (_description, overrides, expectedNames) => {
    const filter: ModelFilter = { source: 'builtin', category: null, query: '', ...overrides };

    expect(filterModels(models, filter).map(({ name }) => name)).toEqual(expectedNames);
  });
});

describe('listCategories', () => {
  it('lists each category once, in order of first occurrence', () => {
    expect(listCategories(models)).toEqual(['chairs', 'lamps']);
  });
});
