import { areNamesEqual, createUniqueName, getNameLengthError } from '@/utils/names';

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

test('appends the first free suffix', () => {
  expect(createUniqueName('Vase', ['vase', 'Vase (2)'])).toBe('Vase (3)');
});

test('shortens a name to fit its suffix', () => {
  const longName = 'a'.repeat(40);

  expect(createUniqueName(longName, [longName])).toBe(`${'a'.repeat(36)} (2)`);
});
