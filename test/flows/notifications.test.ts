import { screen } from '@testing-library/react-native';

import { advanceClock, waitForIdle } from '../helpers/appClock';
import { renderApp, resumeAppAt, setAppState } from '../helpers/renderApp';
import { getRingText, getScheduledTimes, isControlSelected } from '../helpers/screenQueries';
import {
  openAreaForm,
  openTab,
  pressButton,
  selectOption,
  sendNotificationResponse,
} from '../helpers/userActions';

const LIFT_DONE = { type: 'liftDone', notificationId: '3f0c1f0e-8a54-4c57-9d1e-0d6f4f5b7a10' };

describe('a "Lift done" response that launches the app', () => {
  beforeEach(() =>
    renderApp({
      installedAt: '2027-01-04T21:00',
      now: '2027-01-05T07:10',
      configureServices: ({ notificationCenter }) => notificationCenter.sendResponse(LIFT_DONE),
    }),
  );

  it('logs the lift at the time it is handled', () => {
    expect(screen.getByText('Last lift at 07:10')).toBeOnTheScreen();
    expect(getRingText('Due at 07:40')).toBeOnTheScreen();
  });

  it('offers Undo', () => {
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });
});

it('offers Undo for a response that is saved before the app becomes active', async () => {
  const app = await renderApp();
  await setAppState('background');
  await sendNotificationResponse(app, LIFT_DONE);
  await setAppState('active');
  await waitForIdle();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

describe('a tap on a notification body', () => {
  it('opens Today and logs nothing', async () => {
    const app = await renderApp();
    await openTab('History');
    await pressButton('Summary');
    await sendNotificationResponse(app, { type: 'open', destination: 'Today' });
    expect(screen.getByText('No lifts yet today')).toBeOnTheScreen();
  });

  it('launches the app on Body Map for a skin-check reminder', async () => {
    const response = { type: 'open', destination: 'BodyMap' };
    await renderApp({
      configureServices: ({ notificationCenter }) => notificationCenter.sendResponse(response),
    });
    expect(isControlSelected('tab', 'Body Map')).toBe(true);
  });

  it('asks before it leaves a form with unsaved input', async () => {
    const app = await renderApp();
    await openAreaForm('Sacrum');
    await selectOption('Mild');
    await sendNotificationResponse(app, { type: 'open', destination: 'Today' });
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

it('dismisses delivered reminders on foreground', async () => {
  const app = await renderApp();
  await resumeAppAt('11:45');
  expect(app.notificationCenter.listDelivered()).toEqual([]);
});

describe('delivery banner', () => {
  it.each([
    ['permissionDenied', 'Notifications are off', 'Open settings'],
    ['channelBlocked', 'Lift notifications are blocked', 'Open settings'],
    ['permissionUndetermined', 'Notifications are off', 'Allow notifications'],
  ])('names the cause and the fix for %s', async (status, expectedTitle, expectedAction) => {
    const app = await renderApp();
    app.notificationCenter.deliveryStatus = status;
    await resumeAppAt('10:05');
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: expectedAction })).toBeOnTheScreen();
  });

  describe('after scheduling fails', () => {
    let app;
    beforeEach(async () => {
      app = await renderApp();
      app.schedulerFaults.failingMethod = 'schedule';
      await resumeAppAt('10:05');
      app.schedulerFaults.failingMethod = undefined;
    });

    it('reports the failure', () => {
      expect(screen.getByText("Couldn't schedule reminders")).toBeOnTheScreen();
    });

    it.each([
      ['"Try again"', () => pressButton('Try again')],
      ['the next foreground', () => resumeAppAt('10:06')],
    ])('recovers on %s', async (_trigger, retryScheduling) => {
      await retryScheduling();
      expect(await getScheduledTimes(app)).toHaveLength(24);
      expect(screen.queryByText("Couldn't schedule reminders")).toBeNull();
    });
  });
});

describe('test reminder', () => {
  let app;
  beforeEach(async () => {
    app = await renderApp();
    await openTab('Settings');
  });

  it('arrives after 5 s, also when the lift reminders are rescheduled', async () => {
    await pressButton('Send a test reminder');
    await selectOption('15 min');
    await advanceClock(5000);
    expect(app.notificationCenter.listDelivered()).toMatchObject([{ kind: 'test' }]);
  });

  it('logs no lift', async () => {
    await pressButton('Send a test reminder');
    await advanceClock(6000);
    await openTab('Today');
    expect(screen.getByText('No lifts yet today')).toBeOnTheScreen();
  });

  it('offers system settings when notifications are off', async () => {
    app.notificationCenter.deliveryStatus = 'permissionDenied';
    await pressButton('Send a test reminder');
    await pressButton('Open settings');
    expect(app.systemSettings.openNotificationSettings).toHaveBeenCalledTimes(1);
  });

  it('reports a scheduling failure', async () => {
    app.schedulerFaults.failingMethod = 'scheduleTestReminder';
    await pressButton('Send a test reminder');
    expect(screen.getByText("Couldn't send the test, try again")).toBeOnTheScreen();
  });
});
