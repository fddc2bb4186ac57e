import type { Vector3 } from '@/types/geometry';
import type { UnitSystem } from '@/types/settings';

export const METERS_PER_INCH = 0.0254;
export const INCHES_PER_FOOT = 12;

/** Furniture is sold in centimeters and inches; sizes above this switch to meters and feet. */
const LARGE_SIZE_METERS = 10;

/** Keeps two significant digits below 10 and whole numbers above. */
function roundForDisplay(value: number): number {
  return Math.abs(value) < 10 ? Number(Number(value.toFixed(2)).toPrecision(2)) : Math.round(value);
}

function formatMetricLength(meters: number): string {
  const centimeters = roundForDisplay(meters * 100);
  return centimeters < 100 ? `${centimeters} cm` : `${centimeters / 100} m`;
}

function formatImperialLength(meters: number): string {
  const inches = roundForDisplay(meters / METERS_PER_INCH);
  if (inches < INCHES_PER_FOOT) return `${inches} in`;
  const feet = Math.floor(inches / INCHES_PER_FOOT);
  const remainingInches = inches % INCHES_PER_FOOT;
  return remainingInches === 0 ? `${feet} ft` : `${feet} ft ${remainingInches} in`;
}

/** Formats as "85 cm", "2.4 m" or "2 ft 9 in". */
export function formatLength(meters: number, units: UnitSystem): string {
  const formatMagnitude = units === 'metric' ? formatMetricLength : formatImperialLength;
  const magnitude = formatMagnitude(Math.abs(meters));
  return meters < 0 && magnitude !== formatMagnitude(0) ? `−${magnitude}` : magnitude;
}

/** Formats `[width, height, depth]` in a furniture shop's order, width × depth × height. */
export function formatDimensions([width, height, depth]: Vector3, units: UnitSystem): string {
  const lengths = [width, depth, height];
  if (Math.max(...lengths) >= LARGE_SIZE_METERS) {
    const metersPerUnit = units === 'metric' ? 1 : METERS_PER_INCH * INCHES_PER_FOOT;
    const values = lengths.map((meters) => Number((meters / metersPerUnit).toFixed(1)));
    return `${values.join(' × ')} ${units === 'metric' ? 'm' : 'ft'}`;
  }
  const metersPerUnit = units === 'metric' ? 0.01 : METERS_PER_INCH;
  const values = lengths.map((meters) => roundForDisplay(meters / metersPerUnit));
  return `${values.join(' × ')} ${units === 'metric' ? 'cm' : 'in'}`;
}
