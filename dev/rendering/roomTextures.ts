import { CanvasTexture, MathUtils, SRGBColorSpace } from 'three';

import { createCanvasContext } from './canvas';

/** Draws in meters, from the top-left corner. */
export type TexturePainter = (
  context: CanvasRenderingContext2D,
  width: number,
  height: number,
) => void;

const PLANK_WIDTH_METERS = 0.17;
const PLANK_LENGTH_METERS = 1.5;
const GRAIN_LINES_PER_PLANK = 26;
const CORNER_SHADE = 'rgba(70, 50, 30, 0.16)';
const NO_SHADE = 'rgba(70, 50, 30, 0)';

export function createTexture(
  [width, height]: [number, number],
  pixelsPerMeter: number,
  paintTexture: TexturePainter,
): CanvasTexture {
  const context = createCanvasContext(width * pixelsPerMeter, height * pixelsPerMeter);
  context.scale(pixelsPerMeter, pixelsPerMeter);
  // A fixed seed makes screenshots reproducible.
  MathUtils.seededRandom(1);
  paintTexture(context, width, height);
  return Object.assign(new CanvasTexture(context.canvas), {
    colorSpace: SRGBColorSpace,
    anisotropy: 4,
  });
}

function getRandomNumber(minimum: number, maximum: number): number {
  return MathUtils.lerp(minimum, maximum, MathUtils.seededRandom());
}

function fillGradient(
  context: CanvasRenderingContext2D,
  axis: Parameters<CanvasRenderingContext2D['createLinearGradient']>,
  colors: string[],
): void {
  const gradient = context.createLinearGradient(...axis);
  colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));
  context.fillStyle = gradient;
  context.fillRect(0, 0, context.canvas.width, context.canvas.height);
}

export function fillCircle(
  context: CanvasRenderingContext2D,
  [x, y, radius]: [number, number, number],
  color: string,
): void {
  context.fillStyle = color;
  context.beginPath();
  context.arc(x, y, radius, 0, 2 * Math.PI);
  context.fill();
}

/** Approximates ambient occlusion along the left, right and top edges. */
const shadeCorners: TexturePainter = (context, width) => {
  fillGradient(context, [0, 0, 0.5, 0], [CORNER_SHADE, NO_SHADE]);
  fillGradient(context, [width, 0, width - 0.5, 0], [CORNER_SHADE, NO_SHADE]);
  fillGradient(context, [0, 0, 0, 0.5], [CORNER_SHADE, NO_SHADE]);
};

function paintPlank(context: CanvasRenderingContext2D, left: number, top: number): void {
  context.fillStyle = `hsl(${getRandomNumber(31, 34)} 40% ${getRandomNumber(64, 70)}%)`;
  context.fillRect(left, top, PLANK_WIDTH_METERS, PLANK_LENGTH_METERS);
  for (let lineIndex = 0; lineIndex < GRAIN_LINES_PER_PLANK; lineIndex++) {
    const x = left + getRandomNumber(0.005, PLANK_WIDTH_METERS - 0.005);
    const controlX = x + getRandomNumber(-0.02, 0.02);
    context.strokeStyle = `rgba(120, 78, 40, ${getRandomNumber(0.02, 0.1)})`;
    context.lineWidth = getRandomNumber(0.001, 0.005);
    context.beginPath();
    context.moveTo(x, top);
    context.quadraticCurveTo(
      controlX,
      top + getRandomNumber(0, PLANK_LENGTH_METERS),
      x,
      top + PLANK_LENGTH_METERS,
    );
    context.stroke();
  }
  context.strokeStyle = 'rgba(85, 55, 30, 0.4)';
  context.lineWidth = 0.003;
  context.strokeRect(left, top, PLANK_WIDTH_METERS, PLANK_LENGTH_METERS);
}

/** The window's panes, projected onto the floor. */
function paintSunlight(context: CanvasRenderingContext2D): void {
  context.filter = 'blur(9px)';
  context.fillStyle = 'rgba(255, 247, 226, 0.42)';
  context.transform(1, 0, 0.3, 1, 0.75, 1.5);
  context.beginPath();
  for (const left of [0, 0.62]) {
    context.rect(left, 0, 0.54, 1.45);
    context.rect(left, 1.55, 0.54, 0.65);
  }
  context.fill();
}

export const paintFloor: TexturePainter = (context, width, height) => {
  for (let left = 0; left < width; left += PLANK_WIDTH_METERS) {
    const firstTop = -getRandomNumber(0, PLANK_LENGTH_METERS);
    for (let top = firstTop; top < height; top += PLANK_LENGTH_METERS) {
      paintPlank(context, left, top);
    }
  }
  shadeCorners(context, width, height);
  paintSunlight(context);
};

export const paintTabletop: TexturePainter = (context, _width, height) => {
  const grainColors = Array.from({ length: 160 }, () => `hsl(27 30% ${getRandomNumber(38, 45)}%)`);
  fillGradient(context, [0, 0, 0, height], grainColors);
};

export const paintWall: TexturePainter = (context, width, height) => {
  fillGradient(context, [0, 0, 0, height], ['#ece7df', '#f1ede6', '#ebe6dd', '#d9d1c4']);
  shadeCorners(context, width, height);
};

export const paintGarden: TexturePainter = (context, width, height) => {
  fillGradient(context, [0, 0, 0, height], ['#bcdcf7', '#eef7fd', '#ffffff']);
  for (let leafIndex = 0; leafIndex < 900; leafIndex++) {
    const x = getRandomNumber(0, width);
    const y = getRandomNumber(height * (0.62 - 0.2 * Math.cos(4 * x)), height);
    const color = `hsl(${getRandomNumber(75, 115)} 34% ${getRandomNumber(52, 84)}% / 0.55)`;
    fillCircle(context, [x, y, getRandomNumber(0.015, 0.06)], color);
  }
};

export const paintCurtain: TexturePainter = (context, width) => {
  const foldColors = Array.from(
    { length: 9 },
    (_, index) => `hsl(38 26% ${getRandomNumber(0, 4) + (index % 2 === 0 ? 80 : 92)}%)`,
  );
  fillGradient(context, [0, 0, width, 0], foldColors);
};

export const paintPrint: TexturePainter = (context, width, height) => {
  const margin = 0.07;
  context.fillStyle = '#fbf9f4';
  context.fillRect(0, 0, width, height);
  context.rect(margin, margin, width - 2 * margin, height - 2 * margin);
  context.clip();
  fillGradient(context, [0, 0, 0, height], ['#f1e4cf', '#ecd0ae']);
  fillCircle(context, [width * 0.6, height * 0.33, 0.085], '#d9773f');
  fillCircle(context, [width * 0.2, height * 0.92, 0.34], '#8aa392');
  fillCircle(context, [width * 0.85, height * 1.08, 0.38], '#33545c');
};
