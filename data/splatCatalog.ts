import type { CatalogEntry } from '@/types/catalog';

export const SPLAT_CATALOG: CatalogEntry[] = [];
