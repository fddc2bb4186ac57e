import { screen } from '@testing-library/react-native';

import { seedImports } from '../../support/importFixtures';
import { openLibrary, queryModelCard, searchModels } from '../../support/libraryActions';
import { seedPro, stageSplat } from '../../support/records';
import { renderApp } from '../../support/renderApp';
import { startServices, type TestServices } from '../../support/storage';
import { pressButton, pressControl } from '../../support/userActions';

let services: TestServices;

beforeEach(async () => {
  services = await startServices();
});

async function renderLibrary(sourceLabel?: string): Promise<void> {
  await renderApp(services);
  await openLibrary(sourceLabel);
}

describe('Built-in', () => {
  it('filters by category', async () => {
    await renderLibrary();

    await pressControl('radio', 'Lamps');

    expect(queryModelCard('Floor lamp')).toBeOnTheScreen();
    expect(queryModelCard('Armchair')).toBeNull();
  });

  it('searches outside the selected category', async () => {
    await renderLibrary();
    await pressControl('radio', 'Lamps');

    await searchModels('armchair');

    expect(queryModelCard('Armchair')).toBeOnTheScreen();
  });

  it('clears a search without matches', async () => {
    await renderLibrary();
    await searchModels('submarine');

    await pressButton('Show all');

    expect(queryModelCard('Armchair')).toBeOnTheScreen();
  });
});

describe('Imported', () => {
  it('opens the picker from the empty state', async () => {
    await renderLibrary('Imported');

    await pressButton('Choose files');

    expect(screen.getByText('Import a USDZ from Files')).toBeOnTheScreen();
    expect(services.documentPicker.openCount).toBe(1);
  });

  it('says so where USDZ files cannot be imported', async () => {
    services.modelInspector.isSupported = false;

    await renderLibrary('Imported');

    expect(screen.getByText(/USDZ models need an iPhone or iPad/)).toBeOnTheScreen();
  });

  it('shows sizes in the selected units', async () => {
    await seedImports(services, 1);
    await services.settings.updateSettings({ units: 'imperial' });

    await renderLibrary('Imported');

    expect(screen.getByText('20 × 16 × 31 in')).toBeOnTheScreen();
  });

  it('shows the splat count and a tag for a scene', async () => {
    await services.models.addModel('Garden', 'imported', await stageSplat(services.fileStore));

    await renderLibrary('Imported');

    expect(queryModelCard('Garden')).toHaveAccessibleName('Garden, 1 splat, Splat');
  });

  it('shows the free imports used', async () => {
    await seedImports(services, 2);

    await renderLibrary('Imported');

    expect(screen.getByText('2 of 5 free imports used')).toBeOnTheScreen();
  });

  it('omits the free imports with Pro', async () => {
    await seedImports(services, 2);
    await seedPro(services);

    await renderLibrary('Imported');

    expect(screen.queryByText(/free imports used/)).toBeNull();
  });
});

describe('Captured', () => {
  it.each([
    [true, 1],
    [false, 0],
  ])(
    'with objectCapture.isSupported %p shows %p scan buttons',
    async (isSupported, expectedCount) => {
      services.objectCapture.isSupported = isSupported;

      await renderLibrary('Captured');

      expect(screen.queryAllByRole('button', { name: 'Scan an object' })).toHaveLength(
        expectedCount,
      );
    },
  );
});
