import {
  FLOOR_POINTS,
  openSpace,
  openTray,
  saveSpace,
  startArSession,
  tapScene,
} from '../../support/arActions';
import { pressModelCard } from '../../support/libraryActions';
import { seedImport, seedPro } from '../../support/records';
import { advanceTime, renderApp, restartApp } from '../../support/renderApp';
import { startServices, type TestServices } from '../../support/storage';
import { pressButton, pressControl } from '../../support/userActions';

const CLIP_DURATION_SECONDS = 2;

let services: TestServices;

beforeEach(async () => {
  services = await startServices();
  await seedPro(services);
  await seedImport(services, 'Fox', {
    timelines: ['Idle', 'Run'].map((name) => ({ name, durationSeconds: CLIP_DURATION_SECONDS })),
  });
  await renderApp(services);
  await startArSession();
  await openTray();
  await pressControl('radio', 'Imported');
  await pressModelCard('Fox');
  await tapScene(FLOOR_POINTS[0]);
  await pressButton('Animation');
  await pressControl('radio', 'Run');
});

function getPlayback() {
  const { playback } = services.arEngine.getItems()[0];
  return playback && { clipName: playback.clip.name, loop: playback.loop, state: playback.state };
}

describe('AnimationPanel', () => {
  it('loops the selected clip', () => {
    expect(getPlayback()).toEqual({ clipName: 'Run', loop: true, state: 'playing' });
  });

  it('pauses the clip', async () => {
    await pressButton('Pause');

    expect(getPlayback()).toMatchObject({ clipName: 'Run', state: 'paused' });
  });

  it('resumes a paused clip', async () => {
    await pressButton('Pause');

    await pressButton('Play');

    expect(getPlayback()).toMatchObject({ clipName: 'Run', state: 'playing' });
  });

  it('plays a clip that is selected while paused', async () => {
    await pressButton('Pause');

    await pressControl('radio', 'Idle');

    expect(getPlayback()).toMatchObject({ clipName: 'Idle', state: 'playing' });
  });

  it('replays a clip that finished with Loop off', async () => {
    await pressControl('switch', 'Loop');
    await advanceTime(CLIP_DURATION_SECONDS * 1000);

    await pressButton('Play');

    expect(getPlayback()).toEqual({ clipName: 'Run', loop: false, state: 'playing' });
  });

  it('restores the clip, the loop setting and the pause with the Space', async () => {
    await pressControl('switch', 'Loop');
    await pressButton('Pause');
    await saveSpace('Den');

    await restartApp(services);
    await openSpace('Den');

    expect(getPlayback()).toEqual({ clipName: 'Run', loop: false, state: 'paused' });
  });
});
