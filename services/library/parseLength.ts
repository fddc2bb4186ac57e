import { INCHES_PER_FOOT, METERS_PER_INCH } from '@/utils/units';

export type LengthParseResult = { meters: number } | { errorMessage: string };

export const METERS_PER_UNIT = {
  millimeters: 0.001,
  centimeters: 0.01,
  meters: 1,
  inches: METERS_PER_INCH,
  feet: METERS_PER_INCH * INCHES_PER_FOOT,
};

export type LengthUnit = keyof typeof METERS_PER_UNIT;

const UNIT_PATTERNS: [LengthUnit, RegExp][] = [
  ['millimeters', /^(mm|millimet(er|re)s?)$/],
  ['centimeters', /^(cm|centimet(er|re)s?)$/],
  ['meters', /^(m|met(er|re)s?)$/],
  ['inches', /^("|in|inch|inches)$/],
  ['feet', /^('|ft|foot|feet)$/],
];

/** The unit of the second term in `2' 9"` and `1 m 20`. */
const SUBUNIT_BY_UNIT: Partial<Record<LengthUnit, LengthUnit>> = {
  meters: 'centimeters',
  feet: 'inches',
};

const FRACTION_SOURCE = /(?:\d+[ -])?\d+\/\d+/.source;
const DECIMAL_SOURCE = /\d*[.,]\d+|\d+/.source;
const QUANTITY_SOURCE = `(${FRACTION_SOURCE}|${DECIMAL_SOURCE})`;
const UNIT_SOURCE = / ?([a-z]+|['"])\.?/.source;

/** A quantity, then optionally its unit, a second quantity and that one's unit. */
const LENGTH_PATTERN = new RegExp(
  `^${QUANTITY_SOURCE}(?:${UNIT_SOURCE}(?:[ -]*${QUANTITY_SOURCE}(?:${UNIT_SOURCE})?)?)?$`,
);

/** The comma in `1,200` is a thousands separator in some regions and a decimal one in others. */
const AMBIGUOUS_QUANTITY_PATTERN = /^[1-9]\d{0,2},\d{3}$/;

const SYNTAX_ERROR_MESSAGE = `Type a length such as 85 cm, 0.85 m or 2' 9".`;

/** Rewrites smart quotes, primes, `½` and full-width digits as ASCII. */
function normalizeLengthText(text: string): string {
  return text
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .normalize('NFKC')
    .replace(/⁄/g, '/')
    .replace(/[‘’′]/g, "'")
    .replace(/[“”„]|''/g, '"')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/** Parses `85`, `0,85`, `1/2` or `33 1/2`. */
function parseQuantity(quantityText: string): number {
  return quantityText.split(/[ -]/).reduce((sum, part) => {
    const [numerator, denominator = '1'] = part.replace(',', '.').split('/');
    return sum + Number(numerator) / Number(denominator);
  }, 0);
}

function findUnit(unitText: string): LengthUnit | undefined {
  return UNIT_PATTERNS.find(([, pattern]) => pattern.test(unitText))?.[0];
}

function describeAmbiguity(quantityText: string): string {
  const groupedValue = quantityText.replace(',', '');
  const decimalValue = parseQuantity(quantityText);
  return `${quantityText} could mean ${groupedValue} or ${decimalValue}. Type it without the comma.`;
}

/** Parses a positive length that the user typed, such as `85 cm`, `0,85 m` or `2' 9 1/2"`. */
export function parseLength(text: string): LengthParseResult {
  const match = LENGTH_PATTERN.exec(normalizeLengthText(text));
  if (!match) return { errorMessage: SYNTAX_ERROR_MESSAGE };
  const [, quantityText, unitText, subquantityText, subunitText] = match;

  if (AMBIGUOUS_QUANTITY_PATTERN.test(quantityText)) {
    return { errorMessage: describeAmbiguity(quantityText) };
  }
  if (!unitText) return { errorMessage: 'Add a unit: mm, cm, m, in or ft.' };
  const unit = findUnit(unitText);
  if (!unit) return { errorMessage: 'Use one of these units: mm, cm, m, in or ft.' };

  let meters = parseQuantity(quantityText) * METERS_PER_UNIT[unit];
  if (subquantityText) {
    const subunit = SUBUNIT_BY_UNIT[unit];
    if (!subunit || (subunitText && findUnit(subunitText) !== subunit)) {
      return { errorMessage: SYNTAX_ERROR_MESSAGE };
    }
    meters += parseQuantity(subquantityText) * METERS_PER_UNIT[subunit];
  }

  if (!Number.isFinite(meters)) return { errorMessage: SYNTAX_ERROR_MESSAGE };
  return meters > 0 ? { meters } : { errorMessage: 'Type a length greater than zero.' };
}
