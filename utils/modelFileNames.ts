import type { ModelFileExtension } from '@/types/stagedModel';

const MODEL_FILE_EXTENSIONS: ModelFileExtension[] = ['usdz', 'ply', 'splat'];

/** Matches in any letter case. Returns null for a file that is not importable. */
export function getModelFileExtension(fileName: string): ModelFileExtension | null {
  const lowerCaseName = fileName.toLowerCase();
  return MODEL_FILE_EXTENSIONS.find((extension) => lowerCaseName.endsWith(`.${extension}`)) ?? null;
}

/** The file name without its extension, or without SuperSplat's `.compressed.ply`. */
export function getModelName(fileName: string): string {
  return fileName.replace(/(\.compressed)?\.[^.]*$/i, '');
}
