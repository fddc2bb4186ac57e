import { fireEvent, screen } from '@testing-library/react-native';

import type { UserModel } from '@/types/model';
import { openLibrary, pressModelCard } from '../support/libraryActions';
import { createPlacedItem, seedDraft, seedImport, stageSplat } from '../support/records';
import { renderApp } from '../support/renderApp';
import { restartServices, setDiskFull, startServices, type TestServices } from '../support/storage';
import { pressButton, pressControl, queryButton } from '../support/userActions';

let services: TestServices;
let importedModel: UserModel;

beforeEach(async () => {
  services = await startServices();
  importedModel = await seedImport(services, 'Fox', {
    boundsMeters: [0.5, 0.8, 0.4],
    timelines: [{ name: null, durationSeconds: 6 }],
  });
});

async function renderDetail(modelName = 'Fox', sourceLabel = 'Imported'): Promise<void> {
  await renderApp(services);
  await openLibrary(sourceLabel);
  await pressModelCard(modelName);
}

async function readStoredModel() {
  return (await restartServices(services)).models.getModel(importedModel.id);
}

describe('details', () => {
  it('shows width, depth and height', async () => {
    await renderDetail();

    const lengths = screen.getAllByText(/^\d+ cm$/).map((element) => element.props.children);

    expect(lengths).toEqual(['50 cm', '40 cm', '80 cm']);
  });

  it('offers no editing for a built-in model', async () => {
    await renderDetail('Armchair', 'Built-in');

    expect(screen.getByRole('button', { name: 'Place in AR' })).toBeOnTheScreen();
    expect(queryButton(/Rename|Share|Delete|Correct/)).toBeNull();
  });

  it('replaces Place in AR with the reason on an unsupported device', async () => {
    services.arEngine.setScenario({ isSupported: false });
    await renderDetail();

    expect(screen.getByText("This device can't run AR")).toBeOnTheScreen();
    expect(queryButton('Place in AR')).toBeNull();
  });

  it('offers the viewer instead of placement for a splat', async () => {
    await services.models.addModel('Garden', 'imported', await stageSplat(services.fileStore));
    await renderDetail('Garden');

    expect(screen.getByRole('button', { name: 'View scene' })).toBeOnTheScreen();
    expect(queryButton('Place in AR')).toBeNull();
  });
});

describe('actions', () => {
  it('renames the model', async () => {
    await renderDetail();
    await pressButton('Rename');

    fireEvent.changeText(screen.getByLabelText('Name'), 'Red fox');
    await pressButton('Save name');

    expect(screen.getByRole('heading', { name: 'Red fox' })).toBeOnTheScreen();
  });

  it("shares the stored file under the model's name", async () => {
    await renderDetail();

    await pressButton('Share');

    expect(services.shareSheet.sharedFiles).toMatchObject([
      {
        uri: services.fileStore.getUri(importedModel.filePath),
        displayName: 'Fox',
        extension: 'usdz',
      },
    ]);
  });

  it('reports a missing file instead of sharing it', async () => {
    await services.fileStore.deleteFile(importedModel.filePath);
    await renderDetail();

    await pressButton('Share');

    expect(screen.getByText("This model's file is missing")).toBeOnTheScreen();
  });

  it('deletes the model with its files and returns to the Library', async () => {
    await renderDetail();

    await pressButton('Delete model');
    await pressButton('Delete');

    expect(screen.getByText('Import a USDZ from Files')).toBeOnTheScreen();
    expect(services.fileStore.listAllUris()).toEqual([]);
  });

  it('warns when the model is only in a draft', async () => {
    await seedDraft(services, { items: [createPlacedItem({ modelId: importedModel.id })] });
    await renderDetail();

    await pressButton('Delete model');

    expect(screen.getByText(/removes it from your unsaved layouts/)).toBeOnTheScreen();
  });

  it('keeps the model when the deletion is cancelled', async () => {
    await renderDetail();

    await pressButton('Delete model');
    await pressButton('Cancel');

    expect(await readStoredModel()).toEqual(importedModel);
  });
});

describe('Correct size', () => {
  it('stores the scale for a typed height', async () => {
    await renderDetail();
    await pressButton('Correct size');

    fireEvent.changeText(screen.getByLabelText('Or type its real height'), '40 cm');
    await pressButton('Save size');

    expect((await readStoredModel())?.unitScale).toBeCloseTo(0.5);
  });

  it("restores the file's own size", async () => {
    await services.models.setUnitScale(importedModel.id, 0.5);
    await renderDetail();
    await pressButton('Correct size');

    await pressControl('radio', /^As in the file/);
    await pressButton('Save size');

    expect((await readStoredModel())?.unitScale).toBe(1);
  });
});

describe('Split into clips', () => {
  beforeEach(async () => {
    await renderDetail();
    await pressButton('Split into clips');
    await pressButton('Split clip 1');
    fireEvent.changeText(screen.getByLabelText('Name of clip 2'), 'Run');
  });

  it('stores the named ranges', async () => {
    fireEvent.changeText(screen.getByLabelText(/^Start of clip 2/), '3,5');
    await pressButton('Save clips');

    expect((await readStoredModel())?.clips).toEqual([
      { name: 'Animation', timelineName: null, startSeconds: 0, endSeconds: 3 },
      { name: 'Run', timelineName: null, startSeconds: 3.5, endSeconds: 6 },
    ]);
  });

  it('removes a clip', async () => {
    await pressButton('Remove clip 1');
    await pressButton('Save clips');

    expect((await readStoredModel())?.clips).toMatchObject([{ name: 'Run' }]);
  });

  it('shows an error for an end after the timeline', async () => {
    fireEvent.changeText(screen.getByLabelText(/^End of clip 2/), '9');
    await pressButton('Save clips');

    expect(screen.getByText('The animation ends at 6 s.')).toBeOnTheScreen();
  });

  it('asks before discarding edits', async () => {
    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps the edits when saving fails', async () => {
    setDiskFull(services, true);

    await pressButton('Save clips');
    await pressButton('OK');

    expect(screen.getByDisplayValue('Run')).toBeOnTheScreen();
  });
});
