import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

/** Waits for the control, presses it, and runs the promises and renders that result. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

/** Both presses arrive before the first one has rendered. */
export async function pressButtonTwice(name: string): Promise<void> {
  const button = await screen.findByRole('button', { name });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime(0);
}

/** Runs a gesture or an engine event, and the promises and renders that result. */
export async function performAction(action: () => void): Promise<void> {
  act(action);
  await advanceTime(0);
}

export function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}
