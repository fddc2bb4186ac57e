export const MODEL_DIRECTORY = 'assets/models';

/** Paths relative to the repository root. */
export interface AssetPaths {
  modelPath: string;
  thumbnailPath: string;
  topViewPath: string;
}

export function getAssetPaths(slug: string): AssetPaths {
  return {
    modelPath: `${MODEL_DIRECTORY}/${slug}.usdz`,
    thumbnailPath: `${MODEL_DIRECTORY}/${slug}-thumbnail.webp`,
    topViewPath: `${MODEL_DIRECTORY}/${slug}-top.webp`,
  };
}
