import { screen } from '@testing-library/react-native';

import { FLOOR_POINTS, openTray, startArSession, tapScene } from '../../support/arActions';
import { createSplatFile, createUsdzFile } from '../../support/importFixtures';
import { importFiles, pressModelCard, queryModelCard } from '../../support/libraryActions';
import { seedImport, stageSplat } from '../../support/records';
import { renderApp } from '../../support/renderApp';
import { startServices, type TestServices } from '../../support/storage';
import { pressButton, pressControl, queryButton } from '../../support/userActions';

let services: TestServices;

beforeEach(async () => {
  services = await startServices();
  await seedImport(services, 'Bowl');
  await services.models.addModel('Garden', 'imported', await stageSplat(services.fileStore));
  await renderApp(services);
  await startArSession();
  await openTray();
});

describe('ModelTray', () => {
  it('omits splat scenes', async () => {
    await pressControl('radio', 'Imported');

    expect(queryModelCard('Bowl')).toBeOnTheScreen();
    expect(queryModelCard('Garden')).toBeNull();
  });

  it('counts splat scenes among the free imports', async () => {
    await pressControl('radio', 'Imported');

    expect(screen.getByText('2 of 5 free imports used')).toBeOnTheScreen();
  });

  it('says where an imported splat scene opens', async () => {
    await importFiles(services, [createSplatFile()]);

    expect(await screen.findByText(/Splat scenes open from the Library tab/)).toBeOnTheScreen();
  });

  it('omits object capture', async () => {
    await pressControl('radio', 'Captured');

    expect(queryButton('Scan an object')).toBeNull();
  });

  it('imports and places a model without leaving the session', async () => {
    await importFiles(services, [createUsdzFile('Vase.usdz')]);
    await pressButton('Done');

    await pressModelCard('Vase');
    await tapScene(FLOOR_POINTS[0]);

    expect(services.arEngine.getItems()).toHaveLength(1);
  });
});
