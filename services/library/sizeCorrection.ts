import type { Vector3 } from '@/types/geometry';
import type { Model } from '@/types/model';
import type { UnitSystem } from '@/types/settings';
import { getModelSize } from '@/utils/modelSize';
import { formatLength } from '@/utils/units';

import { type LengthUnit, METERS_PER_UNIT, parseLength } from './parseLength';

export type SizePlausibility = 'plausible' | 'tooSmall' | 'tooLarge';

export interface UnitSuggestion {
  /** The unit that the model was probably authored in. */
  unit: LengthUnit;
  unitScale: number;
}

export interface ReferenceDimension {
  name: 'height' | 'width' | 'depth';
  /** Before `unitScale`. */
  meters: number;
}

export type UnitScaleParseResult = { unitScale: number } | { errorMessage: string };

/** The longest side of things in a room: from a small figure to a large corner sofa. */
const PLAUSIBLE_SIDE_METERS = { minimum: 0.05, maximum: 6 };

/** The longest side that a typed length may produce. */
const CORRECTED_SIDE_METERS = { minimum: 0.005, maximum: 100 };

/** A side below this fraction of the longest one is too thin to measure, like a rug's height. */
const MIN_MEASURABLE_SIDE_RATIO = 0.02;

/** Most likely first. */
const AUTHORING_UNITS: LengthUnit[] = ['centimeters', 'millimeters', 'meters', 'inches', 'feet'];

/** Exporters declare meters, or leave USD's default of centimeters. */
const DECLARED_UNITS: LengthUnit[] = ['meters', 'centimeters'];

export function getSizePlausibility(
  model: Pick<Model, 'boundsMeters' | 'unitScale'>,
): SizePlausibility {
  const longestSideMeters = Math.max(...getModelSize(model));
  if (longestSideMeters < PLAUSIBLE_SIDE_METERS.minimum) return 'tooSmall';
  return longestSideMeters > PLAUSIBLE_SIDE_METERS.maximum ? 'tooLarge' : 'plausible';
}

/** Splat scenes have no reliable unit, so only a USDZ can have a wrong size. */
export function needsSizeCorrection(model: Model): boolean {
  return model.kind === 'usdz' && getSizePlausibility(model) !== 'plausible';
}

/** The units that give a plausible size if the file declares a different one by mistake. */
export function getUnitSuggestions(boundsMeters: Vector3): UnitSuggestion[] {
  return AUTHORING_UNITS.flatMap((unit) => {
    const plausibleScale = DECLARED_UNITS.filter((declaredUnit) => declaredUnit !== unit)
      .map((declaredUnit) => METERS_PER_UNIT[unit] / METERS_PER_UNIT[declaredUnit])
      .find((unitScale) => getSizePlausibility({ boundsMeters, unitScale }) === 'plausible');
    return plausibleScale === undefined ? [] : [{ unit, unitScale: plausibleScale }];
  });
}

/** The current scale while it is plausible, and otherwise the most likely one. */
export function getSuggestedUnitScale(model: Pick<Model, 'boundsMeters' | 'unitScale'>): number {
  if (getSizePlausibility(model) === 'plausible') return model.unitScale;
  return getUnitSuggestions(model.boundsMeters)[0]?.unitScale ?? model.unitScale;
}

/** The side whose real length the user types: the height, or the width of a flat model. */
export function getReferenceDimension([width, height, depth]: Vector3): ReferenceDimension {
  const minMeasurableMeters = Math.max(width, height, depth) * MIN_MEASURABLE_SIDE_RATIO;
  if (height >= minMeasurableMeters) return { name: 'height', meters: height };
  if (width >= minMeasurableMeters) return { name: 'width', meters: width };
  return { name: 'depth', meters: depth };
}

/** Converts the typed real length of the reference dimension to a `unitScale`. */
export function parseUnitScale(
  lengthText: string,
  boundsMeters: Vector3,
  units: UnitSystem,
): UnitScaleParseResult {
  const length = parseLength(lengthText);
  if ('errorMessage' in length) return length;

  const unitScale = length.meters / getReferenceDimension(boundsMeters).meters;
  const longestSideMeters = Math.max(...boundsMeters) * unitScale;
  if (longestSideMeters < CORRECTED_SIDE_METERS.minimum) {
    const minimum = formatLength(CORRECTED_SIDE_METERS.minimum, units);
    return { errorMessage: `That makes the model smaller than ${minimum}. Check the unit.` };
  }
  if (longestSideMeters > CORRECTED_SIDE_METERS.maximum) {
    const maximum = formatLength(CORRECTED_SIDE_METERS.maximum, units);
    return { errorMessage: `That makes the model larger than ${maximum}. Check the unit.` };
  }
  return { unitScale };
}
