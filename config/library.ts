import type { ModelCategory } from '@/types/catalog';
import type { ModelSource } from '@/types/model';

/** In display order. */
export const MODEL_SOURCES: ModelSource[] = ['builtin', 'imported', 'captured'];

export const SOURCE_LABELS: Record<ModelSource, string> = {
  builtin: 'Built-in',
  imported: 'Imported',
  captured: 'Captured',
};

export const CATEGORY_LABELS: Record<ModelCategory, string> = {
  sofas: 'Sofas',
  chairs: 'Chairs',
  tables: 'Tables',
  storage: 'Storage',
  beds: 'Beds',
  lamps: 'Lamps',
  rugs: 'Rugs',
  plants: 'Plants',
  figures: 'Figures',
  scenes: 'Scenes',
};
