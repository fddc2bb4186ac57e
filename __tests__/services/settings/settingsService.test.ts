import type { Settings } from '@/types/settings';
import {
  createTestPlatform,
  restartServices,
  setDiskFull,
  startServices,
} from '../../support/storage';

it.each(['metric', 'imperial'] as const)(
  'defaults units to regionUnits %s',
  async (regionUnits) => {
    const platform = createTestPlatform();
    platform.device.regionUnits = regionUnits;

    expect((await startServices(platform)).settings.getSettings().units).toBe(regionUnits);
  },
);

it('restores every setting after a restart', async () => {
  const services = await startServices();
  const settings: Settings = {
    units: 'imperial',
    appearance: 'dark',
    lastPresetId: 'room',
    splatOrientations: { [services.createId()]: { flipCount: 1, rotationCount: 3 } },
    hasSeenGestureHint: true,
    isHomeTipDismissed: true,
  };

  await services.settings.updateSettings(settings);

  expect((await restartServices(services)).settings.getSettings()).toEqual(settings);
});

it('merges concurrent updates', async () => {
  const { settings } = await startServices();

  await Promise.all([
    settings.updateSettings({ units: 'imperial' }),
    settings.updateSettings({ appearance: 'dark' }),
  ]);

  expect(settings.getSettings()).toMatchObject({ units: 'imperial', appearance: 'dark' });
});

it('changes nothing on a full disk', async () => {
  const services = await startServices();
  setDiskFull(services, true);

  await expect(services.settings.updateSettings({ units: 'imperial' })).rejects.toMatchObject({
    code: 'insufficientStorage',
  });
  expect(services.settings.getSettings().units).toBe('metric');
});
