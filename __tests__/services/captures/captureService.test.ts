import { seedCapture, stageCapture } from '../../support/records';
import {
  getReferencedUris,
  getUserRecords,
  restartServices,
  setDiskFull,
  startServices,
  type TestServices,
} from '../../support/storage';

let services: TestServices;

beforeEach(async () => {
  services = await startServices();
});

describe('addCapture', () => {
  it('stores a photo as a JPEG without a poster', async () => {
    const photo = await seedCapture(services);

    expect(photo).toMatchObject({ filePath: `capture/${photo.id}_1.jpg`, posterPath: null });
  });

  it('stores a video as an MP4 with its poster and duration', async () => {
    const video = await seedCapture(services, { type: 'video', durationSec: 42.5 });

    expect(video).toMatchObject({
      filePath: `capture/${video.id}_1.mp4`,
      posterPath: `capture/${video.id}_1.poster.jpg`,
      durationSec: 42.5,
    });
  });

  it('puts the new capture first', async () => {
    const firstCapture = await seedCapture(services);
    const secondCapture = await seedCapture(services);

    expect(services.captures.getCaptures()).toEqual([secondCapture, firstCapture]);
  });

  it('deletes the staged files on a full disk', async () => {
    const staged = await stageCapture(services.fileStore, { type: 'video' });
    setDiskFull(services, true);

    await expect(services.captures.addCapture(staged)).rejects.toMatchObject({
      code: 'insufficientStorage',
    });
    expect(services.fileStore.listAllUris()).toEqual([]);
  });
});

describe('assignSpace', () => {
  it('links the captures that still exist', async () => {
    const capture = await seedCapture(services);
    const spaceId = services.createId();

    await services.captures.assignSpace(['deleted', capture.id], spaceId);

    expect(services.captures.getCaptures()).toEqual([{ ...capture, spaceId }]);
  });
});

describe('deleteCaptures', () => {
  it('deletes only the given captures and their files', async () => {
    const captureIds = [(await seedCapture(services)).id, (await seedCapture(services)).id];
    const remainingCapture = await seedCapture(services);

    await services.captures.deleteCaptures(captureIds);

    expect(services.captures.getCaptures()).toEqual([remainingCapture]);
    expect(services.fileStore.listAllUris()).toEqual(getReferencedUris(services));
  });

  it('deletes none if the second journal entry fails', async () => {
    const captureIds = [(await seedCapture(services)).id, (await seedCapture(services)).id];
    const initialRecords = getUserRecords(services);
    services.fileStore.faults.scheduleFault('failure', 2);

    await expect(services.captures.deleteCaptures(captureIds)).rejects.toThrow();

    expect(getUserRecords(await restartServices(services))).toEqual(initialRecords);
  });
});
