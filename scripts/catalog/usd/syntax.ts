export const ROOT_PRIM_NAME = 'Model';

/** Positions are rounded to 0.1 mm. */
export const POSITION_DECIMALS = 4;

export function formatTuple(values: number[], decimalCount: number): string {
  return `(${values.map((value) => Number(value.toFixed(decimalCount))).join()})`;
}

export function formatTokens(tokens: string[]): string {
  return `[${tokens.map((token) => `"${token}"`).join(', ')}]`;
}

export function indentLines(lines: string[]): string[] {
  return lines.map((line) => `  ${line}`);
}

/** Writes one metadata entry per line, which three's line-based USDA parser requires. */
export function appendMetadata(declaration: string, metadata: string[]): string[] {
  return metadata.length === 0
    ? [declaration]
    : [`${declaration} (`, ...indentLines(metadata), ')'];
}

export function formatPrim(
  type: string,
  name: string,
  body: string[],
  metadata: string[] = [],
): string[] {
  return [...appendMetadata(`def ${type} "${name}"`, metadata), '{', ...indentLines(body), '}'];
}
