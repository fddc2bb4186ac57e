/** Formats in decimal units, as iOS does: "820 KB", "1.3 MB". */
export function formatByteCount(byteCount: number): string {
  if (byteCount >= 999_500_000) return `${Number((byteCount / 1e9).toFixed(1))} GB`;
  if (byteCount >= 100_000_000) return `${Math.round(byteCount / 1e6)} MB`;
  if (byteCount > 999_000) return `${Number((byteCount / 1e6).toFixed(1))} MB`;
  return `${Math.ceil(byteCount / 1e3)} KB`;
}

/** Formats as "1 item" or "1,200 items". */
export function formatCount(count: number, singularNoun: string): string {
  return `${count.toLocaleString('en-US')} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** Formats as "2:05", rounded down. */
export function formatDuration(durationSeconds: number): string {
  const wholeSeconds = Math.floor(durationSeconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

export function formatPercentage(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}
