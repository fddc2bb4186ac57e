import { screen } from '@testing-library/react-native';

import { FLOOR_POINTS, openTray, startArSession, tapScene } from '../support/arActions';
import { pressModelCard } from '../support/libraryActions';
import { renderApp } from '../support/renderApp';
import { pressButton, pressControl } from '../support/userActions';

it('locks the clips for a free user, and switches them after Pro is bought', async () => {
  const { arEngine } = await renderApp();
  const getPlayback = () => arEngine.getItems()[0].playback;
  await startArSession();
  await openTray();
  await pressModelCard('Toy robot');
  await tapScene(FLOOR_POINTS[0]);

  await pressButton('Animation');
  expect(screen.getAllByRole('button', { name: /^(Wave|Walk|Dance), locked$/ })).toHaveLength(3);
  expect(getPlayback()).toBeNull();

  await pressButton('Unlock with Pro');
  await pressButton(/^Buy/);
  await pressControl('radio', 'Walk');
  expect(getPlayback()?.clip.name).toBe('Walk');

  await pressControl('radio', 'Dance');
  expect(getPlayback()?.clip.name).toBe('Dance');
});
