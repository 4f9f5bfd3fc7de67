import { screen } from '@testing-library/react-native';

import { setClock } from '../helpers/appClock';
import { renderApp } from '../helpers/renderApp';
import { openTab, pressButton } from '../helpers/userActions';

let app;
beforeEach(async () => {
  app = await renderApp();
  app.device.getAppVersion.mockImplementation(() => {
    throw new Error('Injected failure in getAppVersion');
  });
  // React logs the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  await openTab('Settings');
});

it('shows the error screen after a render error', () => {
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

it('lets the system show reminders on the error screen', async () => {
  await setClock('10:30');
  expect(app.notificationCenter.listDelivered()).toMatchObject([{ kind: 'lift' }]);
});

it('returns to Today on "Try again"', async () => {
  await pressButton('Try again');
  expect(screen.getByRole('button', { name: 'Lift done' })).toBeOnTheScreen();
});
