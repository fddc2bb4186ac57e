import type { Capture } from '@/types/capture';
import { getStartOfDay } from '@/utils/dates';

export const GALLERY_COLUMN_COUNT = 3;

export type GalleryRow =
  { type: 'date'; startOfDay: string } | { type: 'captures'; captures: Capture[] };

/** Lays out `captures`, which are newest first, as grid rows under a heading for each local day. */
export function createGalleryRows(captures: Capture[]): GalleryRow[] {
  const rows: GalleryRow[] = [];
  let startOfDay: string | null = null;

  for (const capture of captures) {
    // ISO 8601 times in UTC order as strings, so only the first capture of a day is parsed.
    if (startOfDay === null || capture.createdAt < startOfDay) {
      startOfDay = getStartOfDay(capture.createdAt);
      rows.push({ type: 'date', startOfDay });
    }
    const lastRow = rows[rows.length - 1];
    if (lastRow.type === 'captures' && lastRow.captures.length < GALLERY_COLUMN_COUNT) {
      lastRow.captures.push(capture);
    } else {
      rows.push({ type: 'captures', captures: [capture] });
    }
  }
  return rows;
}
