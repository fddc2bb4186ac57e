import { MAX_NAME_LENGTH } from '@/config/limits';

/** Soft hyphen, zero-width space, word joiner and direction marks. Emoji need U+200D, so it stays. */
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;

/** Pasted text and file names can contain line breaks and invisible characters. */
export function normalizeName(name: string): string {
  return name.replace(INVISIBLE_CHARACTERS, '').replace(/\s+/g, ' ').normalize('NFC').trim();
}

export function getComparisonKey(name: string): string {
  return normalizeName(name).toLowerCase();
}

export function areNamesEqual(firstName: string, secondName: string): boolean {
  return getComparisonKey(firstName) === getComparisonKey(secondName);
}

/** The message for a name that is empty or longer than MAX_NAME_LENGTH, or null. */
export function getNameLengthError(name: string): string | null {
  const codePointCount = [...normalizeName(name)].length;
  if (codePointCount === 0) return 'Enter a name.';
  if (codePointCount > MAX_NAME_LENGTH) return `Use ${MAX_NAME_LENGTH} characters or fewer.`;
  return null;
}

/** Appends " (2)", " (3)" and so on until the name is free, within MAX_NAME_LENGTH. */
export function createUniqueName(name: string, existingNames: string[]): string {
  const existingKeys = new Set(existingNames.map(getComparisonKey));
  const codePoints = [...normalizeName(name)];
  for (let copyNumber = 1; ; copyNumber += 1) {
    const suffix = copyNumber === 1 ? '' : ` (${copyNumber})`;
    const stem = codePoints.slice(0, MAX_NAME_LENGTH - suffix.length).join('');
    const candidateName = stem.trimEnd() + suffix;
    if (!existingKeys.has(getComparisonKey(candidateName))) return candidateName;
  }
}
