import { screen } from '@testing-library/react-native';

import { advanceClock, setClock, waitForIdle } from '../helpers/appClock';
import { renderApp, resumeAppAt, setAppState } from '../helpers/renderApp';
import { openTab, pressButton } from '../helpers/userActions';

const REMINDER_MESSAGE = 'Time for a pressure relief lift';

function countAlerts({ audio, haptics }) {
  return {
    chimeCount: audio.playChime.mock.calls.length,
    vibrationCount: haptics.playAlert.mock.calls.length,
  };
}

it('plays the chime and the vibration once when a reminder is due', async () => {
  const app = await renderApp();
  await setClock('10:30');
  await advanceClock(5000);
  expect(countAlerts(app)).toEqual({ chimeCount: 1, vibrationCount: 1 });
});

it('alerts again one interval later', async () => {
  const app = await renderApp();
  await setClock('10:30');
  await setClock('11:00');
  expect(countAlerts(app)).toEqual({ chimeCount: 2, vibrationCount: 2 });
});

it.each([
  [{ sound: false }, { chimeCount: 0, vibrationCount: 1 }],
  [{ vibrate: false }, { chimeCount: 1, vibrationCount: 0 }],
])('follows the setting %j', async (settings, expectedCounts) => {
  const app = await renderApp({ settings });
  await setClock('10:30');
  expect(countAlerts(app)).toEqual(expectedCounts);
});

it('alerts without notification permission', async () => {
  const app = await renderApp();
  app.notificationCenter.deliveryStatus = 'permissionDenied';
  await resumeAppAt('10:01');
  await setClock('10:30');
  expect(app.audio.playChime).toHaveBeenCalledTimes(1);
});

it('alerts while the app is inactive but still on screen', async () => {
  const app = await renderApp();
  await setAppState('inactive');
  await setClock('10:30');
  expect(app.audio.playChime).toHaveBeenCalledTimes(1);
});

it('hides the system notification', async () => {
  const app = await renderApp();
  await setClock('10:30');
  expect(app.notificationCenter.listDelivered()).toEqual([]);
});

it('does not repeat a reminder that was due in the background', async () => {
  const app = await renderApp();
  await resumeAppAt('10:35');
  await advanceClock(2000);
  expect(app.audio.playChime).not.toHaveBeenCalled();
});

it('stays silent in quiet hours', async () => {
  const app = await renderApp({ now: '21:45' });
  await setClock('22:15');
  expect(app.audio.playChime).not.toHaveBeenCalled();
});

it('announces the overdue lift on Today without a toast', async () => {
  const app = await renderApp();
  await setClock('10:30');
  expect(app.accessibility.announce).toHaveBeenCalledWith(`Lift overdue. ${REMINDER_MESSAGE}`);
  expect(screen.queryByText(REMINDER_MESSAGE)).toBeNull();
});

describe('on another tab', () => {
  beforeEach(async () => {
    await renderApp();
    await openTab('Settings');
    await setClock('10:30');
  });

  it('shows the reminder in a toast', () => {
    expect(screen.getByText(REMINDER_MESSAGE)).toBeOnTheScreen();
  });

  it('closes the toast on Today', async () => {
    await openTab('Today');
    expect(screen.queryByText(REMINDER_MESSAGE)).toBeNull();
  });

  it('logs a lift from the toast', async () => {
    await pressButton('Lift done');
    await openTab('Today');
    expect(screen.getByText('1 of 30 lifts today')).toBeOnTheScreen();
  });
});

it('shows the toast on a return to another tab when a reminder fell due in the background', async () => {
  await renderApp();
  await openTab('Settings');
  await resumeAppAt('10:35');
  await waitForIdle();
  expect(screen.getByText(REMINDER_MESSAGE)).toBeOnTheScreen();
});

it('plays a reminder that is due just before quiet hours start', async () => {
  const app = await renderApp({ now: '21:29:59.990' });
  await setClock('22:00:00.010');
  expect(app.audio.playChime).toHaveBeenCalledTimes(1);
});
