import { CATEGORY_LABELS } from '@/config/library';
import type { ModelCategory } from '@/types/catalog';
import type { Model, ModelSource } from '@/types/model';

export interface ModelFilter {
  source: ModelSource;
  /** Null matches every category. Only built-in models have one. */
  category: ModelCategory | null;
  query: string;
}

/** Ignores letter case and accents. */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

function getCategory(model: Model): ModelCategory | null {
  return model.source === 'builtin' ? model.category : null;
}

function matchesTerms(model: Model, terms: string[]): boolean {
  const fields =
    model.source === 'builtin'
      ? [model.name, model.description, CATEGORY_LABELS[model.category]]
      : [model.name];
  const searchText = normalizeSearchText(fields.join(' '));
  return terms.every((term) => searchText.includes(term));
}

/** Each word of the query must occur in the model's name, materials or category. */
export function filterModels(models: Model[], { source, category, query }: ModelFilter): Model[] {
  const terms = normalizeSearchText(query).split(/\s+/);
  return models.filter(
    (model) =>
      model.source === source &&
      (category === null || getCategory(model) === category) &&
      matchesTerms(model, terms),
  );
}

/** The categories that occur in `models`, in order of first occurrence. */
export function listCategories(models: Model[]): ModelCategory[] {
  return [...new Set(models.map(getCategory))].filter((category) => category !== null);
}
