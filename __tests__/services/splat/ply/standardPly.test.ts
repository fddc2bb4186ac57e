import fc from 'fast-check';

import { getPlyValues } from '@/scripts/splatEncoding';
import {
  createElement,
  createGaussian,
  createGaussianSequence,
  encodePly,
  encodePlyElements,
  encodeText,
  type PlyTypeName,
  type TestElement,
} from '../../../support/splatFiles';
import {
  arbitraryGaussians,
  decodeFile,
  expectGaussians,
  PROPERTY_PARAMETERS,
} from '../../../support/splatSources';

const FORMATS = ['ascii', 'binary_little_endian', 'binary_big_endian'] as const;
const VALID_RECORD = getPlyValues(createGaussian({ opacity: 0.5 }));

function createPropertiesArbitrary(splatTypes: PlyTypeName[], extraTypes: PlyTypeName[]) {
  const createPropertyArbitrary = (name: string, types: PlyTypeName[]) =>
    fc.tuple(fc.constant(name), fc.constantFrom(...types));
  return fc
    .tuple(fc.constantFrom(0, 9, 24, 45), fc.subarray(['nx', 'ny', 'nz', 'red', 'state']))
    .chain(([harmonicCount, extraNames]) => {
      const harmonicNames = Array.from({ length: harmonicCount }, (_, index) => `f_rest_${index}`);
      return fc.tuple(
        ...Object.keys(VALID_RECORD).map((name) => createPropertyArbitrary(name, splatTypes)),
        ...[...harmonicNames, ...extraNames].map((name) =>
          createPropertyArbitrary(name, extraTypes),
        ),
      );
    })
    .chain((properties) => fc.shuffledSubarray(properties, { minLength: properties.length }));
}

function decodeRecords(...records: TestElement['records']) {
  return decodeFile(encodePlyElements([createElement('vertex', records)]), 'ply');
}

test('decodes any property order, type, byte order, line ending and extra element', () =>
  fc.assert(
    fc.asyncProperty(
      arbitraryGaussians,
      fc.oneof(
        createPropertiesArbitrary(['float'], ['float']),
        createPropertiesArbitrary(['float', 'float32', 'double'], ['uchar', 'short', 'float']),
      ),
      fc.record({ format: fc.constantFrom(...FORMATS), lineEnding: fc.constantFrom('\n', '\r\n') }),
      fc.subarray([createElement('version', [{ major: 1 }, { major: 2 }], 'uchar')]),
      fc.subarray([createElement('camera', [{ focal_length: 35 }])]),
      async (gaussians, properties, options, leadingElements, trailingElements) => {
        const vertices = { name: 'vertex', properties, records: gaussians.map(getPlyValues) };
        const bytes = encodePlyElements(
          [...leadingElements, vertices, ...trailingElements],
          options,
        );

        expectGaussians(await decodeFile(bytes, 'ply'), gaussians);
      },
    ),
    PROPERTY_PARAMETERS,
  ));

test.each(FORMATS)('decodes %s across chunk boundaries', async (format) => {
  const gaussians = createGaussianSequence(9000);

  expectGaussians(await decodeFile(encodePly(gaussians, { format }), 'ply'), gaussians);
});

test.each(Object.keys(VALID_RECORD))('drops a row whose %s is NaN', async (name) => {
  expect(await decodeRecords({ ...VALID_RECORD, [name]: NaN }, VALID_RECORD)).toHaveLength(1);
});

test.each([{ x: Infinity }, { z: -Infinity }, { scale_1: Infinity }])(
  'drops a row with %p',
  async (values) => {
    expect(await decodeRecords({ ...VALID_RECORD, ...values }, VALID_RECORD)).toHaveLength(1);
  },
);

test.each([
  [{ opacity: Infinity }, { opacity: 1 }],
  [{ opacity: -Infinity }, { opacity: 0 }],
  [{ scale_0: -Infinity, scale_1: 0, scale_2: 0 }, { scale: [0, 1, 1] }],
  [{ f_dc_0: 9, f_dc_1: -9, f_dc_2: 9 }, { color: [1, 0, 1] }],
  [{ rot_0: 3, rot_1: 3, rot_2: -3, rot_3: 3 }, { rotation: [0.5, 0.5, -0.5, 0.5] }],
  [{ rot_0: 0 }, { rotation: [0, 0, 0, 0] }],
])('decodes %p as %p', async (values, expectedFields) => {
  expect(await decodeRecords({ ...VALID_RECORD, ...values })).toMatchObject([expectedFields]);
});

test('gives a 2DGS splat zero thickness', async () => {
  const entries = Object.entries(VALID_RECORD).filter(([name]) => name !== 'scale_2');

  const [{ scale }] = await decodeRecords(Object.fromEntries(entries));

  expect(scale).toEqual([expect.closeTo(0.1), expect.closeTo(0.1), 0]);
});

describe('ASCII', () => {
  function decodeEditedText(
    editText: (text: string) => string,
    ...records: TestElement['records']
  ) {
    const bytes = encodePlyElements([createElement('vertex', records)], { format: 'ascii' });
    return decodeFile(encodeText(editText(Buffer.from(bytes).toString())), 'ply');
  }

  test("reads C's spellings nan and inf", async () => {
    const gaussians = await decodeEditedText(
      (text) => text.replace('NaN', '-nan').replace('Infinity', 'inf'),
      { ...VALID_RECORD, x: NaN },
      { ...VALID_RECORD, opacity: Infinity },
    );

    expect(gaussians).toMatchObject([{ opacity: 1 }]);
  });

  test.each<[string, (text: string) => string]>([
    ['no final line feed', (text) => text.trimEnd()],
    ['blank lines', (text) => text.replaceAll('\n', '\n\n')],
    ['tabs', (text) => text.replaceAll(' ', '\t')],
    ['a byte order mark', (text) => `\uFEFF${text}`],
    [
      'an empty face element',
      (text) => text.replace('end_header', 'element face 0\nproperty list uchar int indices\n$&'),
    ],
  ])('accepts %s', async (_, editText) => {
    expect(await decodeEditedText(editText, VALID_RECORD, VALID_RECORD)).toHaveLength(2);
  });
});
