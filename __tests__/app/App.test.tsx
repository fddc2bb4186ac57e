import { render, screen } from '@testing-library/react-native';

import { App } from '@/app/App';
import { createFakeServices } from '@/dev/createFakeServices';
import { advanceTime, renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

test('starts on retry after storage failed to load', async () => {
  jest.useFakeTimers();
  const services = createFakeServices();
  jest.spyOn(services.fileStore, 'prepareDirectories').mockRejectedValueOnce(new Error('EIO'));
  render(<App services={services} />);
  await advanceTime(0);
  expect(screen.getByText("Roomtack couldn't start")).toBeOnTheScreen();

  await pressButton('Try again');

  expect(screen.getByText('New AR session')).toBeOnTheScreen();
});

test('starts while the app store has not answered', async () => {
  const services = createFakeServices();
  jest.spyOn(services.billing, 'currentEntitlement').mockReturnValue(new Promise(() => {}));

  await renderApp(services);

  expect(services.billing.currentEntitlement).toHaveBeenCalled();
  expect(screen.getByText('New AR session')).toBeOnTheScreen();
});
