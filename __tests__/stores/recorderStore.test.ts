import { MAX_VIDEO_DURATION_SECONDS } from '@/config/limits';
import { createRecorderStore } from '@/stores/recorderStore';
import { startServices } from '../support/storage';

beforeEach(() => jest.useFakeTimers());

async function createRecorder() {
  const services = await startServices();
  await services.arEngine.start();
  const store = createRecorderStore(services);
  return { services, store, ...store.getState() };
}

test('stores the video when the recording stops', async () => {
  const { services, recordVideo, stopRecording } = await createRecorder();
  const pendingCapture = recordVideo(null);
  await jest.advanceTimersByTimeAsync(5000);

  stopRecording();
  await pendingCapture;

  expect(services.captures.getCaptures()).toMatchObject([{ type: 'video', durationSec: 5 }]);
});

test('counts elapsed seconds', async () => {
  const { store, recordVideo } = await createRecorder();

  void recordVideo(null);
  await jest.advanceTimersByTimeAsync(61_500);

  expect(store.getState().elapsedSeconds).toBe(61);
});

test('stops at MAX_VIDEO_DURATION_SECONDS', async () => {
  const { recordVideo } = await createRecorder();

  const pendingCapture = recordVideo(null);
  await jest.advanceTimersByTimeAsync((MAX_VIDEO_DURATION_SECONDS + 20) * 1000);

  expect(await pendingCapture).toMatchObject({ durationSec: 180 });
});

test('records without audio when the microphone is denied', async () => {
  const { services, recordVideo } = await createRecorder();
  services.permissions.statuses.microphone = 'denied';

  void recordVideo(null);
  await jest.advanceTimersByTimeAsync(1000);

  expect(services.arEngine.recording).toMatchObject({ hasAudio: false });
});

test('keeps the video when the session is interrupted', async () => {
  const { services, recordVideo } = await createRecorder();
  const pendingCapture = recordVideo(null);
  await jest.advanceTimersByTimeAsync(3000);

  services.arEngine.setInterrupted(true);

  expect(await pendingCapture).toMatchObject({ durationSec: 3 });
});

test('keeps the video when the session fails', async () => {
  const { services, recordVideo } = await createRecorder();
  const pendingCapture = recordVideo(null);
  await jest.advanceTimersByTimeAsync(3000);

  services.arEngine.failSession();

  expect(await pendingCapture).toMatchObject({ durationSec: 3 });
});

test('does not start when stopped during the microphone prompt', async () => {
  const { services, recordVideo, stopRecording } = await createRecorder();

  const pendingCapture = recordVideo(null);
  stopRecording();

  expect(await pendingCapture).toBeNull();
  expect(services.fileStore.listAllUris()).toEqual([]);
});

test('discards a recording that is stopped before its first frame', async () => {
  const { services, recordVideo, stopRecording } = await createRecorder();
  jest.spyOn(services.arEngine, 'startVideo').mockImplementation(async () => stopRecording());

  expect(await recordVideo(null)).toBeNull();
  expect(services.fileStore.listAllUris()).toEqual([]);
});

test('ignores a second start', async () => {
  const { recordVideo } = await createRecorder();
  void recordVideo(null);

  expect(await recordVideo(null)).toBeNull();
});

test('refuses to start when storage is low', async () => {
  const { services, recordVideo } = await createRecorder();
  services.fileStore.availableBytes = 30_000_000;

  await expect(recordVideo(null)).rejects.toMatchObject({ code: 'insufficientStorage' });
});

test('leaves no file when the engine cannot finish the video', async () => {
  const { services, recordVideo, stopRecording } = await createRecorder();
  jest.spyOn(services.arEngine, 'stopVideo').mockRejectedValue(new Error('writer failed'));
  const pendingCapture = recordVideo(null);
  await jest.advanceTimersByTimeAsync(1000);

  stopRecording();

  await expect(pendingCapture).rejects.toThrow('writer failed');
  expect(services.fileStore.listAllUris()).toEqual([]);
});
