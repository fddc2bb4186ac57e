import { createBox, createLathe, createRod, mirrorX, mirrorZ, transformParts } from '../geometry';
import { CANE } from '../materials';
import type { Material, PartTree, Point2, Point3 } from '../types';

export const PANEL_THICKNESS = 0.02;

/** An open-fronted cabinet body whose underside is at `baseHeight`. */
export function createCarcass(
  material: Material,
  [width, height, depth]: Point3,
  baseHeight: number,
): PartTree {
  const edgeOffset = (height - PANEL_THICKNESS) / 2;
  return transformParts({ position: [0, baseHeight + height / 2, 0] }, [
    [-edgeOffset, edgeOffset].map((y) =>
      createBox(material, [width, PANEL_THICKNESS, depth], { position: [0, y, 0] }),
    ),
    mirrorX(
      createBox(material, [PANEL_THICKNESS, height - PANEL_THICKNESS, depth - 0.002], {
        position: [(width - PANEL_THICKNESS) / 2 - 0.001, 0, 0],
      }),
    ),
    createBox(material, [width - PANEL_THICKNESS, height - PANEL_THICKNESS, 0.008], {
      position: [0, 0, 0.01 - depth / 2],
      radius: 0,
    }),
  ]);
}

/** Four splayed, tapered legs joined by rails. `width` and `depth` span the tops of the legs. */
export function createLegFrame(
  material: Material,
  [width, height, depth]: Point3,
  legRadius = 0.022,
): PartTree {
  const splay = 0.02 + 0.05 * height;
  const railHeight = 2 * legRadius;
  const railY = height - railHeight / 2;
  return [
    mirrorX(
      mirrorZ(
        createRod(
          material,
          [width / 2 + splay, 0, depth / 2 + splay / 2],
          [width / 2, height, depth / 2],
          [0.55 * legRadius, legRadius],
        ),
      ),
    ),
    mirrorZ(
      createBox(material, [width, railHeight, PANEL_THICKNESS], {
        position: [0, railY, depth / 2],
      }),
    ),
    mirrorX(
      createBox(material, [PANEL_THICKNESS, railHeight, depth], {
        position: [width / 2, railY, 0],
      }),
    ),
  ];
}

/** A drawer or door front that leaves a narrow gap inside an opening of the given size. */
export function createFrontPanel(
  material: Material,
  [width, height]: Point2,
  position: Point3,
): PartTree {
  return createBox(material, [width - 0.007, height - 0.007, PANEL_THICKNESS], {
    position,
    radius: 0.003,
  });
}

/** A cane panel in a wooden frame, facing +Z. */
export function createCanePanel(
  material: Material,
  [width, height]: Point2,
  position: Point3,
): PartTree {
  const frameWidth = 0.048;
  return transformParts({ position }, [
    mirrorX(
      createBox(material, [frameWidth, height, PANEL_THICKNESS], {
        position: [(width - frameWidth) / 2, 0, 0],
      }),
    ),
    [-1, 1].map((side) =>
      createBox(material, [width - frameWidth, frameWidth, PANEL_THICKNESS - 0.002], {
        position: [0, (side * (height - frameWidth - 0.001)) / 2, 0],
      }),
    ),
    createBox(CANE, [width - frameWidth, height - frameWidth, 0.004], { radius: 0 }),
  ]);
}

/** A knob that extends along +Z from `position`. */
export function createKnob(material: Material, position: Point3): PartTree {
  const profile: Point2[] = [
    [0.007, 0],
    [0.007, 0.012],
    [0.016, 0.018],
    [0.016, 0.024],
    [0.01, 0.028],
    [0, 0.029],
  ];
  return createLathe(material, profile, { position, rotation: [90, 0, 0], segmentCount: 14 });
}
