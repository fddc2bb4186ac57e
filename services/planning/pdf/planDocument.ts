import escapeHtml from 'escape-html';

import { LIGHT_PLAN_COLORS } from '@/config/planColors';
import type { UnitSystem } from '@/types/settings';
import { formatDate } from '@/utils/dates';
import { formatCount } from '@/utils/formatting';
import { formatLength } from '@/utils/units';

import { drawScaleBar, getGridStep } from '../drawing/drawGrid';
import { drawItem, drawItemLabel } from '../drawing/drawItems';
import { drawRoom } from '../drawing/drawRoom';
import type { DrawingOptions } from '../drawing/shapes';
import { type Footprint, sortByDrawingOrder } from '../footprints';
import { getPlanBounds } from '../planBounds';
import { describeScan, type Room } from '../room';
import { fitViewport, getViewBox } from '../viewport';
import { DOCUMENT_STYLES } from './documentStyles';
import { drawRowNumbers } from './drawRowNumbers';
import { createItemSchedule, type ScheduleRow } from './itemSchedule';
import { createSvgMarkup } from './svgMarkup';

/** A longer list starts on the second page and leaves the first to the drawing. */
export const MAX_FIRST_PAGE_ROW_COUNT = 5;
export const ROWS_PER_PAGE = 17;

// In drawing space. The drawing is scaled to the width of the page.
const DRAWING_WIDTH = 640;
const FULL_PAGE_DRAWING_HEIGHT = 740;
const SHARED_PAGE_DRAWING_HEIGHT = 470;
const DRAWING_MARGIN = { x: 56, y: 60 };
const SCALE_BAR_MARGIN = 14;

export interface PlanDocument {
  spaceName: string;
  /** ISO 8601. */
  createdAt: string;
  units: UnitSystem;
  room: Room;
  planYaw: number;
  footprints: Footprint[];
  /** Data URIs by model id. */
  topViewUris: Map<string, string>;
  thumbnailUris: Map<string, string>;
}

function formatFigure(plan: PlanDocument, rows: ScheduleRow[], height: number): string {
  const { room, footprints, planYaw: yaw, units } = plan;
  const bounds = getPlanBounds(room, footprints, yaw);
  const viewport = fitViewport({ yaw, width: DRAWING_WIDTH, height }, bounds, DRAWING_MARGIN);
  const options: DrawingOptions = { ...viewport, units, colors: LIGHT_PLAN_COLORS };
  const viewBox = getViewBox(viewport);
  const [right, bottom] = [viewBox[0] + DRAWING_WIDTH, viewBox[1] + height];
  const shapes = [
    ...drawRoom(room, viewBox, options),
    ...sortByDrawingOrder(footprints).map((footprint) => drawItem(footprint, options)),
    ...footprints.flatMap((footprint) => drawItemLabel(footprint, options)),
    ...drawRowNumbers(rows, options),
    ...drawScaleBar([right - SCALE_BAR_MARGIN, bottom - SCALE_BAR_MARGIN], options),
  ];
  const gridStepLabel = formatLength(getGridStep(options), units);
  return `<figure>${createSvgMarkup(shapes, viewBox, plan.topViewUris)}
<figcaption><small>${describeScan(room)} Each grid square is ${gridStepLabel}.</small></figcaption>
</figure>`;
}

function formatRow(row: ScheduleRow, { thumbnailUris }: PlanDocument): string {
  const { rowNumber, name, model, sizeLabel, footprints } = row;
  const thumbnailUri = model && thumbnailUris.get(model.id);
  const description = model?.source === 'builtin' ? model.description : '';
  return `<tr>
<td class="number">${rowNumber}</td>
<td>${thumbnailUri ? `<img alt="" src="${thumbnailUri}">` : ''}</td>
<td><b>${escapeHtml(name)}</b><small>${escapeHtml(description)}</small></td>
<td>${sizeLabel}</td>
<td class="quantity">${footprints.length}</td>
</tr>`;
}

function formatTable(rows: ScheduleRow[], plan: PlanDocument): string {
  return `<h2>${rows[0].rowNumber === 1 ? 'Items' : 'Items, continued'}</h2>
<table>
<thead><tr>
<th class="number">No.</th><th class="picture"></th><th>Name</th>
<th class="size">Width × depth × height</th><th class="quantity">Quantity</th>
</tr></thead>
<tbody>${rows.map((row) => formatRow(row, plan)).join('')}</tbody>
</table>`;
}

/** One table for each page of the list. */
function formatTables(rows: ScheduleRow[], plan: PlanDocument): string[] {
  return Array.from({ length: Math.ceil(rows.length / ROWS_PER_PAGE) }, (_, pageIndex) =>
    formatTable(rows.slice(pageIndex * ROWS_PER_PAGE, (pageIndex + 1) * ROWS_PER_PAGE), plan),
  );
}

function formatPages(plan: PlanDocument): string[] {
  const { spaceName, footprints, createdAt, units } = plan;
  const header = `<header><h1>${escapeHtml(spaceName)}</h1><span class="brand">Roomtack</span></header>
<p>Floor plan · ${formatCount(footprints.length, 'item')} · ${formatDate(createdAt)}</p>`;
  const rows = createItemSchedule(footprints, units);
  const tables = formatTables(rows, plan);
  if (rows.length > 0 && rows.length <= MAX_FIRST_PAGE_ROW_COUNT) {
    return [header + formatFigure(plan, rows, SHARED_PAGE_DRAWING_HEIGHT) + tables[0]];
  }
  return [header + formatFigure(plan, rows, FULL_PAGE_DRAWING_HEIGHT), ...tables];
}

export function createPlanHtml(plan: PlanDocument): string {
  const sections = formatPages(plan).map((page) => `<section>${page}</section>`);
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(plan.spaceName)}</title>
<style>${DOCUMENT_STYLES}</style>
</head>
<body>${sections.join('\n')}</body>
</html>`;
}
