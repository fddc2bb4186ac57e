import type { PlanPoint } from '@/types/geometry';
import {
  addPoints,
  getAngleBetween,
  getLength,
  getMidpoint,
  getSegmentYaw,
  getSignedDistance,
  intersectLines,
  offsetSegment,
  rotatePoint,
  type Segment,
  subtractPoints,
} from '@/utils/planPoints';
import { getBoundingRectangle, getCorners, getEdges } from '@/utils/polygons';
import { formatLength } from '@/utils/units';

import { getScanBounds } from '../planBounds';
import type { HorizontalPlane, Room } from '../room';
import { projectPoint, type ViewBox } from '../viewport';
import { MIN_CORNER_ANGLE_RADIANS } from '../walls';
import { drawGrid } from './drawGrid';
import {
  type DrawingOptions,
  drawLines,
  drawPolygon,
  drawText,
  estimateTextWidth,
  FONT_SIZE,
  projectPoints,
  type Shape,
} from './shapes';

/** Nominal, since a scan sees only one face of a wall. */
const WALL_THICKNESS_METERS = 0.12;
const MAX_WALL_THICKNESS_POINTS = 14;
const DIMENSION_GAP_POINTS = 10;
const TICK_RADIUS_POINTS = 4;
const LABEL_GAP_POINTS = 9;
/** Keeps nearly vertical labels reading upwards, whichever way they lean. */
const LABEL_FLIP_BIAS_RADIANS = 0.1;

/** Projects `segment` and orders its ends so that its normal points away from `roomCenter`. */
function projectFace(segment: Segment, roomCenter: PlanPoint, options: DrawingOptions): Segment {
  const [start, end] = projectPoints(segment, options);
  return getSignedDistance(roomCenter, segment) <= 0 ? [start, end] : [end, start];
}

/** The thickness lies behind `face`, and is mitered where two faces share an end. */
function drawWall(face: Segment, faces: Segment[], thickness: number, color: string): Shape {
  const rearFace = offsetSegment(face, thickness);
  const [rearStart, rearEnd] = face.map((end, index) => {
    const adjoiningFace = faces.find(
      (other) =>
        getAngleBetween(face, other) >= MIN_CORNER_ANGLE_RADIANS &&
        other.some((otherEnd) => getLength([end, otherEnd]) < 1),
    );
    if (!adjoiningFace) return rearFace[index];
    return intersectLines(rearFace, offsetSegment(adjoiningFace, thickness));
  });
  // The stroke hides the seam at a miter.
  return drawPolygon([...face, rearEnd, rearStart], {
    fill: color,
    stroke: color,
    strokeWidth: 0.5,
  });
}

/** A line with slanted ticks, `offset` points behind `face`. Omitted if its label would not fit. */
function drawDimension(face: Segment, offset: number, options: DrawingOptions): Shape[] {
  const { colors, pointsPerMeter, units } = options;
  const label = formatLength(getLength(face) / pointsPerMeter, units);
  if (estimateTextWidth(label) > getLength(face)) return [];

  const line = offsetSegment(face, offset);
  const yaw = getSegmentYaw(line);
  const ticks = [Math.PI / 4, Math.PI / 2].flatMap((tickAngle) => {
    const radius = rotatePoint([TICK_RADIUS_POINTS, 0], yaw + tickAngle);
    return line.map((end) => [subtractPoints(end, radius), addPoints(end, radius)]);
  });
  const isUpsideDown = Math.cos(yaw - LABEL_FLIP_BIAS_RADIANS) < 0;
  const labelCenter = getMidpoint(offsetSegment(line, LABEL_GAP_POINTS));
  return [
    drawLines([line, ...ticks], { stroke: colors.dimensionLine }),
    drawText(label, labelCenter, colors.text, isUpsideDown ? yaw + Math.PI : yaw),
  ];
}

function drawFloor({ floorPlanes }: Room, options: DrawingOptions): Shape[] {
  const { floor, floorOutline } = options.colors;
  const outlines = floorPlanes.map(({ outline }) => projectPoints(outline, options));
  const outlineStyle = { stroke: floorOutline, strokeWidth: 2.5, strokeDasharray: '5 4' };
  // The fills cover every stroke inside the floor, which leaves the outline of the planes' union.
  return [
    ...outlines.map((outline) => drawPolygon(outline, outlineStyle)),
    ...outlines.map((outline) => drawPolygon(outline, { fill: floor })),
  ];
}

function drawRaisedPlane(plane: HorizontalPlane, floorY: number, options: DrawingOptions): Shape[] {
  const { colors, units } = options;
  const outline = projectPoints(plane.outline, options);
  const polygon = drawPolygon(outline, { fill: colors.raisedPlane, stroke: colors.floorOutline });
  const { center, width, depth } = getBoundingRectangle(outline, 0);
  const label = `${formatLength(plane.y - floorY, units)} high`;
  const doesLabelFit = width > estimateTextWidth(label) && depth > 2 * FONT_SIZE;
  return doesLabelFit ? [polygon, drawText(label, center, colors.text)] : [polygon];
}

/** Everything under the items: the floor, the grid, raised surfaces, walls and dimensions. */
export function drawRoom(room: Room, viewBox: ViewBox, options: DrawingOptions): Shape[] {
  const bounds = getScanBounds(room, options.yaw);
  if (bounds === null) return [drawGrid(viewBox, [0, 0], options)];

  const corners = getCorners(bounds);
  const [topEdge, , , leftEdge] = getEdges(corners);
  const projectFaces = (segments: Segment[]): Segment[] =>
    segments.map((segment) => projectFace(segment, bounds.center, options));
  const wallFaces = projectFaces(room.walls);
  const dimensionedFaces = wallFaces.length > 0 ? wallFaces : projectFaces([topEdge, leftEdge]);
  const thickness = Math.min(
    WALL_THICKNESS_METERS * options.pointsPerMeter,
    MAX_WALL_THICKNESS_POINTS,
  );
  const dimensionOffset = thickness + DIMENSION_GAP_POINTS;
  return [
    ...drawFloor(room, options),
    drawGrid(viewBox, projectPoint(corners[0], options), options),
    ...room.raisedPlanes.flatMap((plane) => drawRaisedPlane(plane, room.floorY, options)),
    ...wallFaces.map((face) => drawWall(face, wallFaces, thickness, options.colors.wall)),
    ...dimensionedFaces.flatMap((face) => drawDimension(face, dimensionOffset, options)),
  ];
}
