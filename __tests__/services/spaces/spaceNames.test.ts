import { seedSpace } from '../../support/records';
import { restartServices, startServices, type TestServices } from '../../support/storage';

let services: TestServices;

beforeEach(async () => {
  services = await startServices();
});

describe('Space names', () => {
  it('trims a name and normalizes it to NFC', async () => {
    const space = await seedSpace(services, '  Cafe\u0301 ');

    expect(space.name).toBe('Caf\u00e9');
  });

  it.each([
    ['   ', 'Enter a name.'],
    ['x'.repeat(41), 'Use 40 characters or fewer.'],
    [' DEN ', 'You already have a Space with this name.'],
  ])('rejects "%s" with invalidName', async (name, userDetail) => {
    await seedSpace(services, 'Den');

    await expect(seedSpace(services, name)).rejects.toMatchObject({
      code: 'invalidName',
      userDetail,
    });
  });

  it('lets a Space keep its own name', async () => {
    const { id } = await seedSpace(services, 'Den');

    expect(services.spaces.getNameError('den', id)).toBeNull();
  });

  it('rejects a rename to the name of another Space', async () => {
    await seedSpace(services, 'Den');
    const { id } = await seedSpace(services, 'Study');

    await expect(services.spaces.renameSpace(id, 'Den')).rejects.toMatchObject({
      code: 'invalidName',
    });
  });

  it('releases the previous name on rename', async () => {
    const { id } = await seedSpace(services, 'Den');

    await services.spaces.renameSpace(id, 'Study');

    expect(services.spaces.getNameError('Den')).toBeNull();
    expect(services.spaces.getNameError('Study')).not.toBeNull();
  });

  it('releases the name on delete', async () => {
    const { id } = await seedSpace(services, 'Den');

    await services.spaces.deleteSpace(id);

    expect(services.spaces.getNameError('Den')).toBeNull();
  });

  it('keeps a name taken after a restart', async () => {
    await seedSpace(services, 'Den');

    expect((await restartServices(services)).spaces.getNameError('Den')).not.toBeNull();
  });
});
