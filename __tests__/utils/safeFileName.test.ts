import { createSafeFileName } from '@/utils/safeFileName';

test.each([
  ['Küche 🪑', 'Küche 🪑.pdf'],
  ['Living/dining: 50%?', 'Living dining 50.pdf'],
  ['../../Den', 'Den.pdf'],
  ['..', 'Roomtack.pdf'],
])('names the file for %p as %p', (displayName, expectedFileName) => {
  expect(createSafeFileName(displayName, 'pdf')).toBe(expectedFileName);
});
