import { screen } from '@testing-library/react-native';

import { MAX_FIRST_PAGE_ROW_COUNT, ROWS_PER_PAGE } from '@/services/planning/pdf/planDocument';
import { renderPlan, tapPlan } from '../../support/planActions';
import { createCatalogItem } from '../../support/planning';
import { createPlacedItem, seedImport } from '../../support/records';
import { setDiskFull, startServices, type TestServices } from '../../support/storage';
import { pressButton } from '../../support/userActions';

async function sharePdf({ pdfWriter }: TestServices): Promise<string> {
  await pressButton('Share as PDF');
  return pdfWriter.documents[0].html;
}

/** The name, size and quantity in each row of the list. */
function parseRows(html: string): string[][] {
  const rowPattern = /<b>(.*)<\/b>.*\n<td>(.*)<\/td>\n<td class="quantity">(\d+)/g;
  return [...html.matchAll(rowPattern)].map((match) => match.slice(1));
}

it('shares a PDF named after the Space, and leaves no file behind', async () => {
  const services = await renderPlan([createCatalogItem('Armchair')]);
  const expectedUris = services.fileStore.listAllUris();

  await sharePdf(services);

  expect(services.shareSheet.sharedFiles).toMatchObject([
    { displayName: 'Den plan', extension: 'pdf' },
  ]);
  expect(services.fileStore.listAllUris()).toEqual(expectedUris);
});

it('counts items by model and size', async () => {
  const services = await renderPlan([
    createCatalogItem('Coffee table'),
    createCatalogItem('Coffee table', { scale: 0.5 }),
    createCatalogItem('Coffee table'),
  ]);

  expect(parseRows(await sharePdf(services))).toEqual([
    ['Coffee table', '120 × 60 × 42 cm', '2'],
    ['Coffee table', '60 × 30 × 21 cm (50%)', '1'],
  ]);
});

it('uses inches and US Letter for imperial units', async () => {
  const services = await startServices();
  await services.settings.updateSettings({ units: 'imperial' });
  await renderPlan([createCatalogItem('Coffee table')], { services });

  expect(parseRows(await sharePdf(services))).toEqual([['Coffee table', '47 × 24 × 17 in', '1']]);
  expect(services.pdfWriter.documents[0].pageSize).toEqual({ width: 612, height: 792 });
});

it('includes unsaved edits', async () => {
  const services = await renderPlan([createCatalogItem('Coffee table')]);
  await tapPlan([0, 0]);
  await pressButton('Duplicate');

  expect(parseRows(await sharePdf(services))).toEqual([['Coffee table', '120 × 60 × 42 cm', '2']]);
});

it('escapes the names of the Space and of models', async () => {
  const name = '<i>"R&D"';
  const services = await startServices();
  const { id: modelId } = await seedImport(services, name);
  await renderPlan([createPlacedItem({ modelId })], { services, spaceName: name });

  const html = await sharePdf(services);

  expect(html).not.toContain('<i>');
  // In the title, the heading, the drawing and the list.
  expect(html.match(/&lt;i&gt;&quot;R&amp;D&quot;/g)).toHaveLength(4);
});

it('embeds the top view and the thumbnail of a model once each', async () => {
  const services = await renderPlan([-1, 0, 1].map((x) => createCatalogItem('Armchair', { x })));

  expect((await sharePdf(services)).match(/data:image\/webp;base64,/g)).toHaveLength(2);
});

it('lists a model whose thumbnail file is missing', async () => {
  const services = await startServices();
  const model = await seedImport(services, 'Stool');
  await services.fileStore.deleteFile(model.thumbnailPath!);
  await renderPlan([createPlacedItem({ modelId: model.id })], { services });

  expect(parseRows(await sharePdf(services))).toEqual([['Stool', '50 × 40 × 80 cm', '1']]);
});

it.each([
  [0, [0]],
  [MAX_FIRST_PAGE_ROW_COUNT, [MAX_FIRST_PAGE_ROW_COUNT]],
  [ROWS_PER_PAGE + 1, [0, ROWS_PER_PAGE, 1]],
])('distributes %i rows over pages as %j', async (rowCount, expectedRowCounts) => {
  const services = await renderPlan(
    Array.from({ length: rowCount }, (_, index) => createPlacedItem({ scale: 1 + index / 10 })),
  );

  const pages = (await sharePdf(services)).split('<section>').slice(1);

  expect(pages.map((page) => parseRows(page).length)).toEqual(expectedRowCounts);
});

it('reports a full disk', async () => {
  const services = await renderPlan([createCatalogItem('Armchair')]);
  setDiskFull(services, true);

  await pressButton('Share as PDF');

  expect(await screen.findByText('Not enough storage')).toBeOnTheScreen();
});
