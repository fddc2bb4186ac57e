import type { AssetModule } from '@/types/catalog';
import type { PlanPoint } from '@/types/geometry';
import { addPoints } from '@/utils/planPoints';
import { getBoundingRectangle, getCorners } from '@/utils/polygons';

import type { Footprint } from '../footprints';
import { type Projection, projectPoint } from '../viewport';
import {
  CHARACTER_WIDTH,
  drawBadge,
  type DrawingOptions,
  drawPolygon,
  drawText,
  estimateTextWidth,
  FONT_SIZE,
  formatTransform,
  type PathStyle,
  PICTURE_SIZE,
  projectPoints,
  type Shape,
} from './shapes';

/** A label keeps at least this many characters, however small its footprint is drawn. */
const MIN_LABEL_LENGTH = 18;
const LABEL_PADDING_POINTS = 8;

export function drawBounds(footprint: Footprint, projection: Projection, style: PathStyle): Shape {
  return drawPolygon(projectPoints(getCorners(footprint), projection), style);
}

function drawPicture(footprint: Footprint, asset: AssetModule, projection: Projection): Shape {
  const { item, width, depth, yaw } = footprint;
  const backLeftCorner = projectPoint(getCorners(footprint)[0], projection);
  const formatScale = (sizeMeters: number): string =>
    ((sizeMeters * projection.pointsPerMeter) / PICTURE_SIZE).toFixed(5);
  const pose = formatTransform(backLeftCorner, yaw - projection.yaw);
  const transform = `${pose} scale(${formatScale(width)} ${formatScale(depth)})`;
  return { kind: 'picture', modelId: item.modelId, asset, transform };
}

/** A built-in model's picture from above, or else a rectangle, which is dashed for a missing model. */
export function drawItem(footprint: Footprint, options: DrawingOptions): Shape {
  const { model } = footprint;
  const { colors } = options;
  if (model?.source === 'builtin' && model.topViewAsset !== null) {
    return drawPicture(footprint, model.topViewAsset, options);
  }
  const style: PathStyle = model
    ? { fill: colors.footprint, stroke: colors.accent }
    : { fill: colors.background, stroke: colors.text, strokeDasharray: '3 3' };
  return drawBounds(footprint, options, style);
}

function truncateText(text: string, maxLength: number): string {
  const codePoints = [...text];
  if (codePoints.length <= maxLength) return text;
  return `${codePoints
    .slice(0, maxLength - 1)
    .join('')
    .trimEnd()}…`;
}

/** Names an item that has no picture: inside its footprint if the name fits, and below it if not. */
export function drawItemLabel(footprint: Footprint, options: DrawingOptions): Shape[] {
  if (footprint.model?.source === 'builtin') return [];
  const { colors } = options;
  const corners = projectPoints(getCorners(footprint), options);
  const { center, width, depth } = getBoundingRectangle(corners, 0);
  const innerWidth = width - 2 * LABEL_PADDING_POINTS;
  const maxLength = Math.max(MIN_LABEL_LENGTH, Math.floor(innerWidth / CHARACTER_WIDTH));
  const label = truncateText(footprint.name, maxLength);
  if (estimateTextWidth(label) <= innerWidth && depth > 2 * FONT_SIZE) {
    return [drawText(label, center, colors.text)];
  }
  const labelCenter = addPoints(center, [0, depth / 2 + FONT_SIZE]);
  return drawBadge(label, labelCenter, colors.background, colors.text);
}

/** A label can cover the center, so a labeled item has its badge on its top corner. */
function getBadgePoint(footprint: Footprint, projection: Projection): PlanPoint {
  if (footprint.model?.source === 'builtin') return projectPoint(footprint.center, projection);
  const corners = projectPoints(getCorners(footprint), projection);
  return corners.reduce((topCorner, corner) => (corner[1] < topCorner[1] ? corner : topCorner));
}

/** The badge keeps the warning visible on furniture of the tint's own color. */
export function drawConflictTint(footprint: Footprint, options: DrawingOptions): Shape[] {
  const { conflict, conflictText } = options.colors;
  const style = { fill: conflict, fillOpacity: 0.35, stroke: conflict, strokeWidth: 2 };
  return [
    drawBounds(footprint, options, style),
    ...drawBadge('!', getBadgePoint(footprint, options), conflict, conflictText),
  ];
}
