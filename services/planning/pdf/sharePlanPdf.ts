import type { AssetModule } from '@/types/catalog';
import type { FileStore } from '@/types/fileStore';
import type { Model } from '@/types/model';
import type { PlatformServices } from '@/types/platformServices';

import { createPlanHtml, type PlanDocument } from './planDocument';

/** A4 and US Letter, in points. */
const PAGE_SIZE_BY_UNITS = {
  metric: { width: 595, height: 842 },
  imperial: { width: 612, height: 792 },
};

export type PlanContent = Omit<PlanDocument, 'createdAt' | 'topViewUris' | 'thumbnailUris'>;

async function readCatalogPicture(fileStore: FileStore, asset: AssetModule): Promise<string> {
  return `data:image/webp;base64,${await fileStore.readBase64(await fileStore.getAssetUri(asset))}`;
}

async function readTopView(fileStore: FileStore, model: Model): Promise<string | null> {
  if (model.source !== 'builtin' || model.topViewAsset === null) return null;
  return readCatalogPicture(fileStore, model.topViewAsset);
}

async function readThumbnail(fileStore: FileStore, model: Model): Promise<string | null> {
  if (model.source === 'builtin') return readCatalogPicture(fileStore, model.thumbnailAsset);
  const { thumbnailPath } = model;
  if (thumbnailPath === null || !(await fileStore.hasFile(thumbnailPath))) return null;
  return `data:image/png;base64,${await fileStore.readBase64(fileStore.getUri(thumbnailPath))}`;
}

/** Data URIs by model id, for the models that have a picture. */
async function readPictures(
  { footprints }: PlanContent,
  readPicture: (model: Model) => Promise<string | null>,
): Promise<Map<string, string>> {
  const dataUris = new Map<string, string>();
  for (const model of new Set(footprints.flatMap((footprint) => footprint.model ?? []))) {
    const dataUri = await readPicture(model);
    if (dataUri !== null) dataUris.set(model.id, dataUri);
  }
  return dataUris;
}

/** Resolves when the share sheet closes. */
export async function sharePlanPdf(
  services: Pick<PlatformServices, 'fileStore' | 'pdfWriter' | 'shareSheet'>,
  plan: PlanContent,
): Promise<void> {
  const { fileStore, pdfWriter, shareSheet } = services;
  const html = createPlanHtml({
    ...plan,
    createdAt: new Date().toISOString(),
    topViewUris: await readPictures(plan, (model) => readTopView(fileStore, model)),
    thumbnailUris: await readPictures(plan, (model) => readThumbnail(fileStore, model)),
  });
  const pdfUri = fileStore.createTemporaryUri('pdf');
  try {
    await pdfWriter.writePdf(html, PAGE_SIZE_BY_UNITS[plan.units], pdfUri);
    await shareSheet.shareFile(pdfUri, `${plan.spaceName} plan`, 'pdf');
  } finally {
    await fileStore.deleteTemporaryEntry(pdfUri);
  }
}
