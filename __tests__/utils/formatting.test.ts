import { formatByteCount, formatCount, formatDuration } from '@/utils/formatting';

test.each([
  [0, '0 KB'],
  [1, '1 KB'],
  [999_500, '1 MB'],
  [1_340_000, '1.3 MB'],
  [500_000_000, '500 MB'],
  [999_900_000, '1 GB'],
])('formats %p bytes as %p', (byteCount, expectedText) => {
  expect(formatByteCount(byteCount)).toBe(expectedText);
});

test.each([
  [0, '0 items'],
  [1, '1 item'],
  [1200, '1,200 items'],
])('formats the count %p as %p', (count, expectedText) => {
  expect(formatCount(count, 'item')).toBe(expectedText);
});

test('pads the seconds of a duration', () => {
  expect(formatDuration(125.9)).toBe('2:05');
});
