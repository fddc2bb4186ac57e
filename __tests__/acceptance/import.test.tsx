import { screen } from '@testing-library/react-native';

import { FREE_IMPORT_LIMIT } from '@/config/limits';
import { createTextFile, createUsdzFile, seedImports } from '../support/importFixtures';
import { importFiles, openLibrary } from '../support/libraryActions';
import { renderApp } from '../support/renderApp';
import { getUserRecords, restartServices, startServices } from '../support/storage';

it('opens the Paywall and copies no file when a free user imports a sixth model', async () => {
  const services = await startServices();
  await seedImports(services, FREE_IMPORT_LIMIT);
  await renderApp(services);
  const expectedUris = services.fileStore.listAllUris();
  await openLibrary();

  await importFiles(services, [createUsdzFile()]);

  expect(await screen.findByRole('button', { name: /^Buy/ })).toBeOnTheScreen();
  expect(services.documentPicker.openCount).toBe(0);
  expect(services.fileStore.listAllUris()).toEqual(expectedUris);
});

it('shows an error and creates no record for a text file renamed to .usdz', async () => {
  const services = await renderApp();
  await openLibrary();

  await importFiles(services, [createTextFile('Notes.usdz')]);

  expect(screen.getByText("Couldn't read this model")).toBeOnTheScreen();
  expect(screen.getByText(/isn't a USDZ file/)).toBeOnTheScreen();
  expect(services.fileStore.listAllUris()).toEqual([]);
  expect(getUserRecords(await restartServices(services)).models).toEqual([]);
});
