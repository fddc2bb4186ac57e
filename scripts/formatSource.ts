import { format, resolveConfig } from 'prettier';

/** Formats a generated file as `npm run format` would. */
export async function formatSource(filepath: string, source: string): Promise<string> {
  return format(source, { ...(await resolveConfig(filepath)), filepath });
}
