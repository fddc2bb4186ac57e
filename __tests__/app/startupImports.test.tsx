import { screen } from '@testing-library/react-native';

import { openLibrary, pressModelCard } from '../support/libraryActions';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

/** three.js sets this global when it is evaluated, through whichever of its entry points. */
function isThreeEvaluated(): boolean {
  return '__THREE__' in window;
}

test('evaluates three.js only once the splat viewer opens', async () => {
  await renderApp();
  expect(screen.getByText('New AR session')).toBeOnTheScreen();
  expect(isThreeEvaluated()).toBe(false);

  await openLibrary();
  await pressModelCard('Pagoda garden');
  await pressButton('View scene');

  expect(isThreeEvaluated()).toBe(true);
});
