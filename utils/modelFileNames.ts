import type { ModelFileExtension } from '@/types/stagedModel';

import { normalizeName } from './names';

const MODEL_FILE_EXTENSIONS: ModelFileExtension[] = ['usdz', 'ply', 'splat'];
const DEFAULT_MODEL_NAME = 'Untitled model';

/** Matches in any letter case. Returns null for a file that is not importable. */
export function getModelFileExtension(fileName: string): ModelFileExtension | null {
  const lowerCaseName = fileName.toLowerCase();
  return MODEL_FILE_EXTENSIONS.find((extension) => lowerCaseName.endsWith(`.${extension}`)) ?? null;
}

/** The file name without its extension, or without SuperSplat's `.compressed.ply`. */
export function getModelName(fileName: string): string {
  return normalizeName(fileName.replace(/(\.compressed)?\.[^.]*$/i, '')) || DEFAULT_MODEL_NAME;
}
