/** Path separators, control characters, URI syntax, and what Windows forbids in a file name. */
const UNSAFE_CHARACTERS = /[\u0000-\u001f\u007f/\\:*?"<>|#%[\]^]+/g;
const FALLBACK_STEM = 'Roomtack';

/** Returns a single, visible path segment for any `displayName`. */
export function createSafeFileName(displayName: string, extension: string): string {
  const stem = displayName
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+|[. ]+$/g, '');
  return `${stem || FALLBACK_STEM}.${extension}`;
}
