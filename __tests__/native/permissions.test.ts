import { Linking } from 'react-native';

import type { MediaPermissionsModule } from '@/modules/ar-session/MediaPermissionsModule';
import { createNativePermissions } from '@/native/permissions';

describe.each(['getStatus', 'requestAccess'] as const)('%s', (functionName) => {
  it('returns the native status of the requested kind', async () => {
    const nativeFunction = jest.fn().mockResolvedValue('granted');
    const nativeModule: Partial<MediaPermissionsModule> = { [functionName]: nativeFunction };
    const permissions = createNativePermissions(nativeModule as MediaPermissionsModule);

    expect(await permissions[functionName]('microphone')).toBe('granted');
    expect(nativeFunction).toHaveBeenCalledWith('microphone');
  });

  it('returns denied without the native module', async () => {
    expect(await createNativePermissions(null)[functionName]('camera')).toBe('denied');
  });
});

it("opens the app's page in the system settings", async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

  await createNativePermissions(null).openSystemSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});
