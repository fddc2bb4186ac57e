import { seedDraft, seedSpace } from '../../support/records';
import {
  getReferencedUris,
  restartServices,
  startServices,
  type TestServices,
} from '../../support/storage';

let services: TestServices;

beforeEach(async () => {
  services = await startServices();
});

it('restores a draft after a restart', async () => {
  const draft = await seedDraft(services);

  expect((await restartServices(services)).drafts.getDraft(draft.id)).toEqual(draft);
});

it('lists the newest draft first', async () => {
  const firstDraft = await seedDraft(services);
  const secondDraft = await seedDraft(services);

  expect(services.drafts.getDrafts()).toEqual([secondDraft, firstDraft]);
});

it('keeps the stored scan when scan is omitted', async () => {
  const { id, worldMapPath, thumbnailPath } = await seedDraft(services);

  const draft = await services.drafts.saveDraft({ id, editor: 'ar', spaceId: null, items: [] });

  expect(draft).toMatchObject({ items: [], worldMapPath, thumbnailPath });
  expect(services.fileStore.listAllUris()).toEqual(getReferencedUris(services));
});

it('removes the stored scan when scan is null', async () => {
  const { id } = await seedDraft(services);

  const draft = await seedDraft(services, { id, scan: null });

  expect(draft).toMatchObject({ worldMapPath: null, thumbnailPath: null });
  expect(services.fileStore.listAllUris()).toEqual([]);
});

it('leaves the Space that a draft started from unchanged', async () => {
  const space = await seedSpace(services, 'Den');

  await seedDraft(services, { id: space.id, spaceId: space.id, items: [] });

  expect((await restartServices(services)).spaces.getSpaces()).toEqual([space]);
});

it('applies a delete after the save that was queued before it', async () => {
  await Promise.all([
    services.drafts.saveDraft({ id: 'draft', editor: 'ar', spaceId: null, items: [] }),
    services.drafts.deleteDraft('draft'),
  ]);

  expect(services.drafts.getDrafts()).toEqual([]);
});

it('resolves a delete of an unknown id', async () => {
  await expect(services.drafts.deleteDraft('unknown')).resolves.toBeUndefined();
});

it('refuses an id that contains a separator', async () => {
  await expect(seedDraft(services, { id: 'plan:1' })).rejects.toThrow('plan:1');
});
