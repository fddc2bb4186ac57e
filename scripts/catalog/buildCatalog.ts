// Usage: npm run build:catalog [-- SLUG...]
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';

import { assembleModel } from './assembleModel';
import { getAssetPaths, MODEL_DIRECTORY } from './assetPaths';
import { MODEL_DEFINITIONS } from './models';
import { type ImageRenderer, launchImageRenderer } from './rendering/launchImageRenderer';
import type { ModelDefinition } from './types';
import { encodeUsdz } from './usd/encodeUsdz';
import { writeCatalogData } from './writeCatalogData';

function hasAllAssets(slug: string): boolean {
  return Object.values(getAssetPaths(slug)).every(existsSync);
}

/** Models with a missing asset are always selected, so the catalog never imports a missing file. */
function selectDefinitions(slugs: string[]): ModelDefinition[] {
  if (slugs.length === 0) return MODEL_DEFINITIONS;
  const knownSlugs = MODEL_DEFINITIONS.map(({ slug }) => slug);
  const unknownSlug = slugs.find((slug) => !knownSlugs.includes(slug));
  if (unknownSlug !== undefined) {
    throw new Error(`Unknown slug "${unknownSlug}"; expected one of ${knownSlugs.join(', ')}`);
  }
  return MODEL_DEFINITIONS.filter(({ slug }) => slugs.includes(slug) || !hasAllAssets(slug));
}

async function buildModel(definition: ModelDefinition, renderer: ImageRenderer): Promise<void> {
  const model = assembleModel(definition);
  const usdz = encodeUsdz(model);
  const { thumbnail, topView } = await renderer.renderImages(usdz);
  const { modelPath, thumbnailPath, topViewPath } = getAssetPaths(definition.slug);
  writeFileSync(modelPath, usdz);
  writeFileSync(thumbnailPath, thumbnail);
  writeFileSync(topViewPath, topView);
  console.log(
    `${modelPath}: ${model.boundsMeters.join(' x ')} m, ${Math.round(usdz.length / 1000)} kB`,
  );
}

async function buildCatalog(slugs: string[]): Promise<void> {
  const definitions = selectDefinitions(slugs);
  mkdirSync(MODEL_DIRECTORY, { recursive: true });
  const renderer = await launchImageRenderer();
  try {
    for (const definition of definitions) await buildModel(definition, renderer);
  } finally {
    await renderer.close();
  }
  await writeCatalogData(MODEL_DEFINITIONS);
}

buildCatalog(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
