import { setImmediate as flushPromises } from 'node:timers/promises';
import { DeviceEventEmitter } from 'react-native';

import { createNativeIncomingFiles } from '@/native/incomingFiles';
import { createExternalFileSystem } from '../support/externalFileSystem';

const INBOX_URL = 'file:///container/Documents/Inbox/Caf%C3%A9%20chair.usdz';
const DATA_URL = 'file:///container/Documents/roomtack/data/model/1.usdz';
const EXPECTED_FILE = {
  uri: 'file:///temporary/1.usdz',
  fileName: 'Café chair.usdz',
  sizeBytes: 2048,
};

function createIncomingFiles(initialUrl: string | null = null, inboxUrisAtLaunch: string[] = []) {
  const fileSystem = createExternalFileSystem({ [INBOX_URL]: 2048, [DATA_URL]: 1024 });
  const incomingFiles = createNativeIncomingFiles(
    {
      getInitialURL: async () => initialUrl,
      addEventListener: (eventName, handler) => DeviceEventEmitter.addListener(eventName, handler),
    },
    fileSystem.dependencies,
    { exists: true, list: () => inboxUrisAtLaunch.map((uri) => ({ uri })) },
  );
  const listener = jest.fn();
  const unsubscribe = incomingFiles.addListener(listener);
  return { ...fileSystem, incomingFiles, listener, unsubscribe };
}

async function emitUrl(url: string): Promise<void> {
  DeviceEventEmitter.emit('url', { url });
  await flushPromises();
}

afterEach(() => DeviceEventEmitter.removeAllListeners('url'));

describe('createNativeIncomingFiles', () => {
  it('moves an opened file out of the Inbox and reports it', async () => {
    const { listener, listUris } = createIncomingFiles();

    await emitUrl(INBOX_URL);

    expect(listener.mock.calls).toEqual([[EXPECTED_FILE]]);
    expect(listUris()).not.toContain(INBOX_URL);
  });

  it('reports the launch file to the first listener only', async () => {
    const { incomingFiles, listener } = createIncomingFiles(INBOX_URL);
    const secondListener = jest.fn();

    incomingFiles.addListener(secondListener);
    await flushPromises();

    expect(listener.mock.calls).toEqual([[EXPECTED_FILE]]);
    expect(secondListener).not.toHaveBeenCalled();
  });

  it('reports a file that a killed launch left in the Inbox', async () => {
    const { listener } = createIncomingFiles(null, [INBOX_URL]);

    await flushPromises();

    expect(listener.mock.calls).toEqual([[EXPECTED_FILE]]);
  });

  it.each([
    ['a deep link', 'roomtack://Inbox/chair.usdz'],
    ['a file outside the Inbox', DATA_URL],
    ['a file that no longer exists', 'file:///container/Documents/Inbox/Moved.usdz'],
  ])('ignores %s', async (_description, url) => {
    const { listener } = createIncomingFiles();

    await emitUrl(url);

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports the file in the Inbox when the move fails', async () => {
    const { listener, failingUris } = createIncomingFiles();
    failingUris.add(INBOX_URL);

    await emitUrl(INBOX_URL);

    expect(listener).toHaveBeenCalledWith({ ...EXPECTED_FILE, uri: INBOX_URL });
  });

  it('stops reporting after unsubscribe', async () => {
    const { listener, unsubscribe } = createIncomingFiles();

    unsubscribe();
    await emitUrl(INBOX_URL);

    expect(listener).not.toHaveBeenCalled();
  });
});
