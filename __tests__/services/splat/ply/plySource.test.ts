import fc from 'fast-check';

import {
  createElement,
  createGaussianSequence,
  encodePly,
  encodePlyElements,
  encodeText,
} from '../../../support/splatFiles';
import { decodeFile, matchRefusal, PROPERTY_PARAMETERS } from '../../../support/splatSources';

const BINARY_FILE = encodePly(createGaussianSequence(3));
const ASCII_FILE = encodePly(createGaussianSequence(3), { format: 'ascii' });
const POINTS = createElement('vertex', [{ x: 0, y: 0, z: 0 }]);

function editAsciiFile(pattern: string | RegExp, replacement: string): Uint8Array {
  return encodeText(Buffer.from(ASCII_FILE).toString().replace(pattern, replacement));
}

test.each([
  ['an empty file', new Uint8Array(), 'no splats'],
  ['another kind of file', encodeText('Shopping list: lamp, rug'), "isn't a PLY file"],
  ['a point cloud', encodePlyElements([POINTS]), 'point cloud'],
  ['a mesh', encodePlyElements([POINTS, createElement('face', [{ flags: 0 }])]), 'mesh'],
  ['a vertex count of 0', editAsciiFile('vertex 3', 'vertex 0'), 'no splats'],
  ['a count beyond the file size', editAsciiFile('vertex 3', 'vertex 900000000000'), 'incomplete'],
  ['a missing last line', editAsciiFile('vertex 3', 'vertex 4'), 'incomplete'],
  ['a negative count', editAsciiFile('vertex 3', 'vertex -3'), 'damaged'],
  ['an unknown format', editAsciiFile('ascii', 'binary'), 'damaged'],
  ['a decimal comma', editAsciiFile(/\.(\d{3})/g, ',$1'), 'damaged'],
  ['a line with too few values', editAsciiFile(/ \S+\n$/, '\n'), 'damaged'],
  ['a missing property', editAsciiFile('f_dc_1', 'green'), 'this kind of splat file'],
  [
    'an integer opacity',
    editAsciiFile('float opacity', 'uchar opacity'),
    'this kind of splat file',
  ],
  ['an unknown type', editAsciiFile('float x', 'half x'), 'this kind of splat file'],
])('refuses %s', async (_, bytes, expectedDetail) => {
  await expect(decodeFile(bytes, 'ply')).rejects.toMatchObject(matchRefusal(expectedDetail));
});

test('refuses a binary file truncated at any length', () =>
  fc.assert(
    fc.asyncProperty(fc.integer({ min: 4, max: BINARY_FILE.length - 1 }), (byteLength) =>
      expect(decodeFile(BINARY_FILE.slice(0, byteLength), 'ply')).rejects.toMatchObject(
        matchRefusal('incomplete'),
      ),
    ),
    PROPERTY_PARAMETERS,
  ));

test('yields finite positions or a refusal for any corrupted bytes', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(BINARY_FILE, ASCII_FILE),
      fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 4 }),
      async (file, corruptions) => {
        const bytes = file.slice();
        for (const [offset, value] of corruptions) bytes[offset % bytes.length] = value;

        await decodeFile(bytes, 'ply').then(
          (gaussians) =>
            expect(gaussians.flatMap(({ position }) => position).every(Number.isFinite)).toBe(true),
          (error) => expect(error).toMatchObject({ code: 'unreadableModel' }),
        );
      },
    ),
    { ...PROPERTY_PARAMETERS, numRuns: 2000 },
  ));
