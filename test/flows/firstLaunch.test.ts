import { screen } from '@testing-library/react-native';

import { renderApp, resumeAppAt } from '../helpers/renderApp';
import { getScheduledTimes } from '../helpers/screenQueries';
import { pressButton } from '../helpers/userActions';

const BANNER_MESSAGE = 'Reminders only appear while the app is open.';

function renderFreshInstall(promptResult = 'available') {
  return renderApp({
    entries: {},
    configureServices: ({ notificationCenter }) =>
      Object.assign(notificationCenter, { deliveryStatus: 'permissionUndetermined', promptResult }),
  });
}

it('shows the disclaimer with a single button', async () => {
  await renderFreshInstall();
  expect(
    screen.getByText(/It is not a medical device and gives no medical advice/),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button')).toHaveAccessibleName('I understand');
});

it('hides the splash screen', async () => {
  const app = await renderFreshInstall();
  expect(app.device.hideSplashScreen).toHaveBeenCalled();
});

it('requests permission only after the disclaimer is accepted', async () => {
  const app = await renderFreshInstall();
  expect(app.notificationCenter.deliveryStatus).toBe('permissionUndetermined');
  await pressButton('I understand');
  expect(app.notificationCenter.deliveryStatus).toBe('available');
});

it('starts the countdown at acceptance, not at launch', async () => {
  const app = await renderFreshInstall();
  await resumeAppAt('10:20');
  await pressButton('I understand');
  expect((await getScheduledTimes(app))[0]).toBe('10:50');
});

it('skips the disclaimer after a restart', async () => {
  const app = await renderFreshInstall();
  await pressButton('I understand');
  await app.restartApp();
  expect(screen.getByRole('button', { name: 'Lift done' })).toBeOnTheScreen();
});

it('stays on the disclaimer when the write fails', async () => {
  const app = await renderFreshInstall();
  app.storageFaults.failingWriteKeys = /./;
  await pressButton('I understand');
  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
});

describe('with permission refused', () => {
  let app;
  beforeEach(async () => {
    app = await renderFreshInstall('permissionDenied');
    await pressButton('I understand');
  });

  it('shows the banner on Today', () => {
    expect(screen.getByText(BANNER_MESSAGE)).toBeOnTheScreen();
  });

  it('opens system settings from the banner', async () => {
    await pressButton('Open settings');
    expect(app.systemSettings.openNotificationSettings).toHaveBeenCalledTimes(1);
  });

  it('clears the banner when permission is granted', async () => {
    app.notificationCenter.deliveryStatus = 'available';
    await resumeAppAt('10:01');
    expect(screen.queryByText(BANNER_MESSAGE)).toBeNull();
  });
});
