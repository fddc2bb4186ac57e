import fc from 'fast-check';

import { parseLength } from '@/services/library/parseLength';
import { METERS_PER_INCH } from '@/utils/units';

describe('parseLength', () => {
  it.each([
    ['85 cm', 0.85],
    ['85cm', 0.85],
    ['  85\u00a0CM ', 0.85],
    ['８５ｃｍ', 0.85],
    ['0,85 m', 0.85],
    ['0,850 m', 0.85],
    ['.85 metres', 0.85],
    ['850 mm', 0.85],
    ['1,25 m', 1.25],
    ['1 m 20 cm', 1.2],
    ['1m20', 1.2],
  ])('parses %p as %p meters', (text, expectedMeters) => {
    expect(parseLength(text)).toEqual({ meters: expect.closeTo(expectedMeters, 9) });
  });

  it.each([
    [`2' 9"`, 33],
    [`2'9`, 33],
    [`2'-9"`, 33],
    [`2' 9''`, 33],
    ['2’ 9”', 33],
    ['2‘ 9“', 33],
    ['2′ 9″', 33],
    ['2 ft. 9 in.', 33],
    ['2.75 feet', 33],
    ['33 inches', 33],
    ['33 1/2"', 33.5],
    ['33-1/2 in', 33.5],
    ['33½”', 33.5],
    [`2' 9 1/2"`, 33.5],
    ['3/4 in', 0.75],
    ['⅜"', 0.375],
    ['1.125 in', 1.125],
  ])('parses %p as %p inches', (text, expectedInches) => {
    expect(parseLength(text)).toEqual({
      meters: expect.closeTo(expectedInches * METERS_PER_INCH, 9),
    });
  });

  it.each(['1,200', '1,200 mm'])('names both readings of %p', (text) => {
    expect(parseLength(text)).toEqual({
      errorMessage: '1,200 could mean 1200 or 1.2. Type it without the comma.',
    });
  });

  it.each([
    ['85', /^Add a unit/],
    ['3 yards', /^Use one of these units/],
    ['0 cm', /greater than zero/],
    ['', /^Type a length such as/],
    ['tall', /^Type a length such as/],
    ['-85 cm', /^Type a length such as/],
    ['1 200 mm', /^Type a length such as/],
    ['1.2.3 m', /^Type a length such as/],
    ['1/0 in', /^Type a length such as/],
    ['2 ft 9 cm', /^Type a length such as/],
    ['85 cm 3', /^Type a length such as/],
  ])('rejects %p', (text, expectedMessage) => {
    expect(parseLength(text)).toEqual({ errorMessage: expect.stringMatching(expectedMessage) });
  });

  it('returns a positive finite length or a message for any text', () => {
    const token = fc.constantFrom(...`0 1 25 200 . , / - ' " ’ ½ m cm ft in e`.split(' '), ' ');

    fc.assert(
      fc.property(fc.array(token, { maxLength: 7 }), (tokens) => {
        const result = parseLength(tokens.join(''));
        return 'errorMessage' in result || (Number.isFinite(result.meters) && result.meters > 0);
      }),
      { seed: 20270109, numRuns: 5000 },
    );
  });
});
