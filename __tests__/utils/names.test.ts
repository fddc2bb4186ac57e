import { areNamesEqual, createUniqueName, getNameLengthError, normalizeName } from '@/utils/names';

test('compares names without case, padding or Unicode form', () => {
  expect(areNamesEqual(' CAFE\u0301 ', 'caf\u00e9')).toBe(true);
});

test('counts name length in code points', () => {
  expect(getNameLengthError('🪑'.repeat(40))).toBeNull();
  expect(getNameLengthError('🪑'.repeat(41))).toBe('Use 40 characters or fewer.');
});

test('refuses a blank name', () => {
  expect(getNameLengthError('   ')).toBe('Enter a name.');
});

test('refuses a name that is only a zero-width space', () => {
  expect(getNameLengthError('\u200b')).toBe('Enter a name.');
});

test.each([
  ['a line break', 'Living\r\nroom', 'Living room'],
  ['a direction override', '\u202eDen', 'Den'],
  ['a joined emoji', '🧑\u200d🍳', '🧑\u200d🍳'],
])('normalizes a name with %s', (_, name, expectedName) => {
  expect(normalizeName(name)).toBe(expectedName);
});

test('appends the first free suffix', () => {
  expect(createUniqueName('Vase', ['vase', 'Vase (2)'])).toBe('Vase (3)');
});

test('shortens a name to fit its suffix', () => {
  const longName = 'a'.repeat(40);

  expect(createUniqueName(longName, [longName])).toBe(`${'a'.repeat(36)} (2)`);
});
