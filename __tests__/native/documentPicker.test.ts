import type { DocumentPickerResult } from 'expo-document-picker';

import { createNativeDocumentPicker } from '@/native/documentPicker';
import { createExternalFileSystem } from '../support/externalFileSystem';

const IOS_URI = 'file:///container/tmp/com.roomtack.app-Inbox/Blue%20vase.USDZ';
const ANDROID_URIS = ['content://documents/1', 'content://documents/2'];

/** No URIs means that the user cancels. */
function createPicker(uris: string[], name = 'Blue vase.USDZ') {
  const fileSystem = createExternalFileSystem(Object.fromEntries(uris.map((uri) => [uri, 2048])));
  const result: DocumentPickerResult =
    uris.length === 0
      ? { canceled: true, assets: null }
      : { canceled: false, assets: uris.map((uri) => ({ uri, name, lastModified: 0 })) };
  const getDocumentAsync = jest.fn(async () => result);
  const picker = createNativeDocumentPicker({ getDocumentAsync }, fileSystem.dependencies);
  return { ...fileSystem, picker, getDocumentAsync };
}

describe('createNativeDocumentPicker', () => {
  it('requests several files of any type without a second copy', async () => {
    const { picker, getDocumentAsync } = createPicker([]);

    await picker.pickFiles();

    expect(getDocumentAsync).toHaveBeenCalledWith({
      type: '*/*',
      multiple: true,
      copyToCacheDirectory: false,
    });
  });

  it('resolves with no files when the user cancels', async () => {
    expect(await createPicker([]).picker.pickFiles()).toEqual([]);
  });

  it("moves iOS's copy to a temporary URI with a lower-case extension", async () => {
    const { picker, listUris } = createPicker([IOS_URI]);

    expect(await picker.pickFiles()).toEqual([
      { uri: 'file:///temporary/1.usdz', fileName: 'Blue vase.USDZ', sizeBytes: 2048 },
    ]);
    expect(listUris()).toEqual(['file:///temporary/1.usdz']);
  });

  it("copies an Android document and keeps the user's original", async () => {
    const { picker, listUris } = createPicker([ANDROID_URIS[0]]);

    await picker.pickFiles();

    expect(listUris()).toEqual([ANDROID_URIS[0], 'file:///temporary/1.usdz']);
  });

  it('keeps an unknown extension out of the temporary URI', async () => {
    const { picker } = createPicker([ANDROID_URIS[0]], 'notes./../data');

    expect(await picker.pickFiles()).toMatchObject([{ uri: 'file:///temporary/1.bin' }]);
  });

  it('deletes the earlier copies when the disk fills', async () => {
    const { picker, failingUris, listUris } = createPicker(ANDROID_URIS);
    failingUris.add(ANDROID_URIS[1]);

    await expect(picker.pickFiles()).rejects.toMatchObject({ code: 'insufficientStorage' });

    expect(listUris()).toEqual(ANDROID_URIS);
  });
});
