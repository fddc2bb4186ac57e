import type { ExpoWebGLRenderingContext } from 'expo-gl';

import { createNativeGlSnapshotWriter } from '@/native/glSnapshotWriter';
import { createExternalFileSystem } from '../support/externalFileSystem';

const SNAPSHOT_URI = 'file:///caches/GLView/snapshot.png';
const OUTPUT_URI = 'file:///temporary/overlay.png';

function createWriter() {
  const callNames: string[] = [];
  /** Every method records its name, and returns that name as its object handle. */
  const gl = new Proxy({} as ExpoWebGLRenderingContext, {
    get: (_, name: string) => () => {
      callNames.push(name);
      return name;
    },
  });
  const takeSnapshotAsync = jest.fn(async (_context, _options) => {
    callNames.push('takeSnapshotAsync');
    return { uri: SNAPSHOT_URI, localUri: SNAPSHOT_URI, width: 1, height: 1 };
  });
  const fileSystem = createExternalFileSystem({ [SNAPSHOT_URI]: 100 });
  const writer = createNativeGlSnapshotWriter({ takeSnapshotAsync }, fileSystem.dependencies);
  return {
    writeSnapshot: () => writer.writeSnapshot(gl, 'png', OUTPUT_URI),
    callNames,
    takeSnapshotAsync,
    fileSystem,
  };
}

test('moves the snapshot to outputUri', async () => {
  const { writeSnapshot, fileSystem } = createWriter();

  await writeSnapshot();

  expect(fileSystem.listUris()).toEqual([OUTPUT_URI]);
});

test('reads its own framebuffer in the requested format', async () => {
  const { writeSnapshot, takeSnapshotAsync } = createWriter();

  await writeSnapshot();

  expect(takeSnapshotAsync.mock.calls[0][1]).toMatchObject({
    framebuffer: 'createFramebuffer',
    format: 'png',
  });
});

test('flushes the copy before the snapshot, and deletes it afterwards', async () => {
  const { writeSnapshot, callNames } = createWriter();
  const expectedNames = [
    'blitFramebuffer',
    'flushEXP',
    'takeSnapshotAsync',
    'deleteFramebuffer',
    'deleteRenderbuffer',
  ];

  await writeSnapshot();

  expect(callNames.filter((name) => expectedNames.includes(name))).toEqual(expectedNames);
});

test("rejects with 'insufficientStorage' on a full disk", async () => {
  const { writeSnapshot, fileSystem } = createWriter();
  fileSystem.failingUris.add(SNAPSHOT_URI);

  await expect(writeSnapshot()).rejects.toMatchObject({ code: 'insufficientStorage' });
});
