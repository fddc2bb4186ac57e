import { LIGHT_PLAN_COLORS } from '@/config/planColors';
import { drawConflictTint, drawItem } from '@/services/planning/drawing/drawItems';
import { drawRoom } from '@/services/planning/drawing/drawRoom';
import type { DrawingOptions, Shape } from '@/services/planning/drawing/shapes';
import { drawRowNumbers } from '@/services/planning/pdf/drawRowNumbers';
import { createItemSchedule } from '@/services/planning/pdf/itemSchedule';
import { extractRoom } from '@/services/planning/room';
import type { Surface } from '@/types/space';
import {
  createBoxFootprint,
  createCatalogFootprint,
  createHorizontalSurface,
  createRoomSurfaces,
} from '../../support/planning';

const OPTIONS: DrawingOptions = {
  yaw: 0,
  pointsPerMeter: 100,
  units: 'metric',
  colors: LIGHT_PLAN_COLORS,
};

function drawSurfaces(surfaces: Surface[]): Shape[] {
  return drawRoom(extractRoom(surfaces, []), [0, 0, 100, 100], OPTIONS);
}

function getTextShapes(shapes: Shape[]) {
  return shapes.filter((shape) => shape.kind === 'text');
}

it('maps a picture onto the rotated footprint', () => {
  // A quarter turn counterclockwise takes the back left corner of the 1.2 × 0.6 m table to the lower left.
  const table = createCatalogFootprint('Coffee table', { x: 1, z: 2, yawDegrees: 90 });

  expect(drawItem(table, OPTIONS)).toMatchObject({
    transform: 'translate(70.00 260.00) rotate(-90.00) scale(1.20000 0.60000)',
  });
});

it('draws the conflict badge of a labeled item on its top corner', () => {
  const box = createBoxFootprint([1, 1, 1], { yawDegrees: 45 });

  const [badge] = getTextShapes(drawConflictTint(box, OPTIONS));

  expect(badge.transform).toContain('0.00 -70.71)');
});

it('draws walls outside the room, with mitered corners', () => {
  const wallVertices = drawSurfaces(createRoomSurfaces(4, 5))
    .filter((shape) => shape.kind === 'path')
    .filter(({ style }) => style.fill === LIGHT_PLAN_COLORS.wall)
    .flatMap(({ pathData }) => pathData.replace(/[-MZ]/g, '').split('L'));

  expect(new Set(wallVertices)).toEqual(new Set(['200.00 250.00', '212.00 262.00']));
});

it('dimensions the floor when there are no walls, and labels a tabletop', () => {
  const shapes = drawSurfaces([createHorizontalSurface(3, 2), createHorizontalSurface(1, 1, 0.74)]);

  expect(getTextShapes(shapes).map(({ text }) => text)).toEqual(['74 cm high', '3 m', '2 m']);
});

it('keeps the row numbers of a lamp and its table apart', () => {
  const footprints = [
    createCatalogFootprint('Side table'),
    createCatalogFootprint('Table lamp', { heightOffset: 0.5 }),
  ];

  const shapes = drawRowNumbers(createItemSchedule(footprints, 'metric'), OPTIONS);

  const [[x1, y1], [x2, y2]] = getTextShapes(shapes).map(({ transform }) =>
    transform.match(/-?[\d.]+/g)!.map(Number),
  );
  expect(Math.hypot(x2 - x1, y2 - y1)).toBeGreaterThan(24);
});
