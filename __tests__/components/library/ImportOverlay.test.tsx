import { act, fireEvent, screen } from '@testing-library/react-native';

import { FREE_IMPORT_LIMIT } from '@/config/limits';
import { createFakeServices } from '@/dev/createFakeServices';
import type { Vector3 } from '@/types/geometry';
import {
  createTextFile,
  createUsdzFile,
  seedImports,
  suspendNextInspection,
} from '../../support/importFixtures';
import { importFiles, openLibrary, queryModelCard } from '../../support/libraryActions';
import { advanceTime, renderApp } from '../../support/renderApp';
import { startServices } from '../../support/storage';
import { pressButton, pressControl, queryButton } from '../../support/userActions';

const THREE_FILES = ['Vase.usdz', 'Bowl.usdz', 'Clock.usdz'].map((name) => createUsdzFile(name));

async function renderLibrary(importCount = 0) {
  const services = await startServices();
  await seedImports(services, importCount);
  await renderApp(services);
  await openLibrary();
  return services;
}

describe('results', () => {
  it('opens the Imported source with the new model after Done', async () => {
    await importFiles(await renderLibrary(), [createUsdzFile('Vase.usdz')]);

    await pressButton('Done');

    expect(queryModelCard('Vase')).toBeOnTheScreen();
  });

  it('continues after a file that fails', async () => {
    await importFiles(await renderLibrary(), [createTextFile('Notes.usdz'), createUsdzFile()]);

    expect(screen.getByText('Added 1 of 2')).toBeOnTheScreen();
  });

  it('adds a suffix to a duplicate name', async () => {
    await importFiles(await renderLibrary(), [createUsdzFile(), createUsdzFile()]);

    expect(screen.getByText('Vase (2)')).toBeOnTheScreen();
  });

  it('shows nothing when the picker is cancelled', async () => {
    await importFiles(await renderLibrary(), []);

    expect(queryButton('Close')).toBeNull();
  });
});

describe('progress', () => {
  it('shows the running file and the queued ones', async () => {
    const services = await renderLibrary();
    suspendNextInspection(services);

    await importFiles(services, THREE_FILES);

    expect(screen.getByText('Importing 1 of 3')).toBeOnTheScreen();
    expect(screen.getAllByText('Waiting')).toHaveLength(2);
  });

  it('deletes the running file and the queued ones on Cancel', async () => {
    const services = await renderLibrary();
    const resumeInspection = suspendNextInspection(services);
    await importFiles(services, THREE_FILES);

    await pressButton('Cancel');
    resumeInspection();
    await advanceTime(0);

    expect(queryButton('Close')).toBeNull();
    expect(services.fileStore.listAllUris()).toEqual([]);
  });

  it('imports again after Cancel', async () => {
    const services = await renderLibrary();
    const resumeInspection = suspendNextInspection(services);
    await importFiles(services, THREE_FILES);
    await pressButton('Cancel');
    resumeInspection();

    await importFiles(services, [createUsdzFile()]);

    expect(screen.getByText('Added to your Library')).toBeOnTheScreen();
  });

  it('keeps the result of a finished file on Cancel', async () => {
    const services = await renderLibrary();
    suspendNextInspection(services);
    await importFiles(services, [createTextFile('Notes.usdz'), createUsdzFile()]);

    await pressButton('Cancel');

    expect(screen.getByText("Couldn't read this model")).toBeOnTheScreen();
  });
});

describe('free limit', () => {
  it('imports what fits when the Paywall is closed once', async () => {
    await importFiles(await renderLibrary(FREE_IMPORT_LIMIT - 1), THREE_FILES);

    await pressButton('Close');

    expect(screen.getByText('Added 1 of 3')).toBeOnTheScreen();
    expect(screen.getAllByText('Your free imports are used up')).toHaveLength(2);
  });

  it('imports the rest of the selection after a purchase', async () => {
    await importFiles(await renderLibrary(FREE_IMPORT_LIMIT - 1), THREE_FILES);

    await pressButton(/^Buy/);

    expect(await screen.findByText('Added to your Library')).toBeOnTheScreen();
  });

  it('opens the picker after a purchase at the limit', async () => {
    const services = await renderLibrary(FREE_IMPORT_LIMIT);
    await importFiles(services, []);

    await pressButton(/^Buy/);

    expect(services.documentPicker.openCount).toBe(1);
  });
});

describe('incoming files', () => {
  it('imports a file that is opened while the app runs', async () => {
    const { incomingFiles } = await renderApp();

    await act(() => incomingFiles.openFile(createUsdzFile()));

    expect(await screen.findByText('Added to your Library')).toBeOnTheScreen();
  });

  it('imports the file that launched the app, then shows it in the Library', async () => {
    const services = createFakeServices();
    await services.incomingFiles.openFile(createUsdzFile('Vase.usdz'));
    await renderApp(services);

    await pressButton('Done');

    expect(queryModelCard('Vase')).toBeOnTheScreen();
  });
});

describe('size correction', () => {
  async function importModelWithBounds(boundsMeters: Vector3, files = [createUsdzFile()]) {
    const services = await renderLibrary();
    services.modelInspector.inspection = { boundsMeters, timelines: [] };
    await importFiles(services, files);
  }

  it('shows the size of an implausibly large model', async () => {
    await importModelWithBounds([41, 75, 142]);

    expect(screen.getByText(/41 × 142 × 75 m. That looks too large/)).toBeOnTheScreen();
  });

  it('applies the most likely unit by default', async () => {
    await importModelWithBounds([41, 75, 142]);

    await pressButton('Save size');

    expect(screen.getByText('41 × 142 × 75 cm')).toBeOnTheScreen();
    expect(screen.getByText('Added to your Library')).toBeOnTheScreen();
  });

  it('applies a selected unit', async () => {
    await importModelWithBounds([41, 75, 142]);

    await pressControl('radio', /^Millimeters/);
    await pressButton('Save size');
    await pressButton('Done');

    expect(queryModelCard('Vase')).toHaveAccessibleName('Vase, 4.1 × 14 × 7.5 cm');
  });

  it('applies a typed width to a flat model', async () => {
    await importModelWithBounds([0.016, 0, 0.01]);

    fireEvent.changeText(screen.getByLabelText('Or type its real width'), '2,4 m');
    await pressButton('Save size');

    expect(screen.getByText('240 × 150 × 0 cm')).toBeOnTheScreen();
  });

  it('keeps an ambiguous length in its field and names the cause', async () => {
    await importModelWithBounds([41, 75, 142]);

    fireEvent.changeText(screen.getByLabelText('Or type its real height'), '1,200');
    await pressButton('Save size');

    expect(screen.getByText(/could mean 1200 or 1.2/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('1,200')).toBeOnTheScreen();
  });

  it('tags a model whose correction was dismissed', async () => {
    await importModelWithBounds([41, 75, 142]);

    await pressButton('Close');
    await pressButton('Done');

    expect(queryModelCard('Vase')).toHaveAccessibleName('Vase, 41 × 142 × 75 m, Check size');
  });

  it('offers a correction for each implausible model', async () => {
    await importModelWithBounds([41, 75, 142], THREE_FILES.slice(0, 2));

    await pressButton('Save size');
    await pressButton('Save size');

    expect(screen.getAllByText('41 × 142 × 75 cm')).toHaveLength(2);
  });
});
