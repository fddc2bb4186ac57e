import {
  CatmullRomCurve3,
  MathUtils,
  QuadraticBezierCurve,
  SplineCurve,
  Vector2,
  Vector3,
} from 'three';

import type { Point2, Point3 } from '../types';

export const TAU = 2 * Math.PI;

export function createRange(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

/** Returns `count` evenly spaced values from `start` to `end`, both included. */
export function sampleInterval(start: number, end: number, count: number): number[] {
  return createRange(count).map((index) => start + ((end - start) * index) / (count - 1));
}

/** Evaluates a spline through evenly spaced `values` at `progress`, from 0 to 1. */
export function interpolateValues(values: number[], progress: number): number {
  const lastIndex = values.length - 1;
  if (lastIndex < 2) return MathUtils.lerp(values[0], values[lastIndex], progress);
  const points = values.map((value) => new Vector3(value, 0, 0));
  return new CatmullRomCurve3(points, false, 'catmullrom').getPoint(progress).x;
}

/** Returns the point at `radius` from the Y axis. 0 degrees is +Z and 90 degrees is +X. */
export function getPolarPoint(radius: number, angleDegrees: number, y: number): Point3 {
  const angle = (angleDegrees / 360) * TAU;
  return [radius * Math.sin(angle), y, radius * Math.cos(angle)];
}

export function sampleSpline(controlPoints: Point2[], segmentCount = 16): Point2[] {
  const spline = new SplineCurve(controlPoints.map((point) => new Vector2(...point)));
  return spline.getPoints(segmentCount).map(({ x, y }) => [x, y]);
}

/** Replaces each interior corner of `polyline` with a fillet of at most `radius`. */
export function filletCorners(polyline: Point2[], radius: number): Point2[] {
  return polyline.flatMap((point, index): Point2[] => {
    if (index === 0 || index === polyline.length - 1) return [point];
    const corner = new Vector2(...point);
    const [start, end] = [polyline[index - 1], polyline[index + 1]].map((neighbor) => {
      const edge = new Vector2(...neighbor).sub(corner);
      return edge.setLength(Math.min(radius, edge.length() * 0.45)).add(corner);
    });
    const fillet = new QuadraticBezierCurve(start, corner, end);
    return fillet.getPoints(radius > 0.02 ? 6 : 2).map(({ x, y }) => [x, y]);
  });
}

/** Returns a closed counterclockwise outline. `exponent` 2 is an ellipse; higher is squarer. */
export function sampleSuperellipse([width, height]: Point2, exponent = 2): Point2[] {
  const applyExponent = (value: number): number =>
    Math.abs(value) < 1e-9 ? 0 : Math.sign(value) * Math.abs(value) ** (2 / exponent);
  return sampleInterval(0, TAU, 73).map((angle) => [
    (width / 2) * applyExponent(Math.cos(angle)),
    (height / 2) * applyExponent(Math.sin(angle)),
  ]);
}

/** Returns a closed counterclockwise outline. */
export function sampleRoundedRectangle(
  [width, height]: Point2,
  radius: number,
  cornerPointCount = 8,
): Point2[] {
  const points = createRange(4).flatMap((quadrant) => {
    const centerX = (quadrant === 0 || quadrant === 3 ? 1 : -1) * (width / 2 - radius);
    const centerY = (quadrant < 2 ? 1 : -1) * (height / 2 - radius);
    return sampleInterval(quadrant / 4, (quadrant + 1) / 4, cornerPointCount).map(
      (turns): Point2 => [
        centerX + radius * Math.cos(turns * TAU),
        centerY + radius * Math.sin(turns * TAU),
      ],
    );
  });
  return [...points, points[0]];
}
