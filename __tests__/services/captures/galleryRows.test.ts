import { createGalleryRows } from '@/services/captures/galleryRows';

/** Describes each row as 'date' or as its capture count. The times are local. */
function getRowLayout(localTimes: string[]) {
  const captures = localTimes.map((time) => ({ createdAt: new Date(time).toISOString() }));
  return createGalleryRows(captures).map((row) =>
    row.type === 'date' ? 'date' : row.captures.length,
  );
}

test('wraps the captures of one day into rows of three', () => {
  const localTimes = Array(4).fill('2027-01-09T12:00');

  expect(getRowLayout(localTimes)).toEqual(['date', 3, 1]);
});

test('starts a section at local midnight', () => {
  const localTimes = ['2027-01-09T23:59', '2027-01-09T00:00', '2027-01-08T23:59'];

  expect(getRowLayout(localTimes)).toEqual(['date', 2, 'date', 1]);
});
