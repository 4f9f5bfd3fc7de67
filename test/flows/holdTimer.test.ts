import { screen } from '@testing-library/react-native';

import { advanceClock, setClock } from '../helpers/appClock';
import { renderApp, resumeAppAt, setAppState } from '../helpers/renderApp';
import { getButtonNames, getRingText } from '../helpers/screenQueries';
import { openTab, pressButton, selectOption } from '../helpers/userActions';

async function startHold(options = {}) {
  const app = await renderApp({
    ...options,
    settings: { holdDurationSeconds: 60, ...options.settings },
  });
  await pressButton('Hold 1 min');
  return app;
}

it('is off by default', async () => {
  await renderApp();
  expect(getButtonNames(/^Hold/)).toEqual([]);
});

it('adds a button to Today when a duration is chosen', async () => {
  await renderApp();
  await openTab('Settings');
  await selectOption('30 sec');
  await openTab('Today');
  expect(getButtonNames(/^Hold/)).toEqual(['Hold 30 sec']);
});

it('counts down in the ring', async () => {
  await startHold();
  await advanceClock(15_000);
  expect(getRingText('00:45')).toBeOnTheScreen();
});

it('keeps the screen awake only during the hold', async () => {
  const app = await startHold();
  await setClock('10:01:02');
  expect(app.device.setKeepAwake.mock.calls).toEqual([[true], [false]]);
});

it('logs one lift at the end', async () => {
  await startHold();
  await setClock('10:01:02');
  await advanceClock(10_000);
  expect(screen.getByText('1 of 30 lifts today')).toBeOnTheScreen();
});

it.each([
  [true, 1],
  [false, 0],
])('with sound and vibration %s ends with %d alerts', async (isOn, expectedCount) => {
  const app = await startHold({ settings: { sound: isOn, vibrate: isOn } });
  await setClock('10:01:02');
  expect(app.audio.playChime).toHaveBeenCalledTimes(expectedCount);
  expect(app.haptics.playAlert).toHaveBeenCalledTimes(expectedCount);
});

it('reports a failed write at the end', async () => {
  const app = await startHold();
  app.storageFaults.failingWriteKeys = /./;
  await setClock('10:01:02');
  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
});

it('logs nothing when cancelled', async () => {
  await startHold();
  await advanceClock(2000);
  await pressButton('Cancel');
  await setClock('10:02');
  expect(screen.getByText('No lifts yet today')).toBeOnTheScreen();
});

it('logs nothing when the user leaves the app', async () => {
  await startHold();
  await resumeAppAt('10:02');
  await advanceClock(2000);
  expect(screen.getByText('No lifts yet today')).toBeOnTheScreen();
});

it('logs one lift when "Lift done" ends it early', async () => {
  await startHold();
  await pressButton('Lift done');
  await setClock('10:02');
  expect(screen.getByText('1 of 30 lifts today')).toBeOnTheScreen();
});

describe('a reminder that falls due during the hold', () => {
  let app;
  beforeEach(async () => {
    app = await startHold({ installedAt: '09:30:20' });
    await setClock('10:00:30');
  });

  it('stays silent', () => {
    expect(app.audio.playChime).not.toHaveBeenCalled();
    expect(app.notificationCenter.listDelivered()).toEqual([]);
  });

  it('sounds when the hold is cancelled', async () => {
    await pressButton('Cancel');
    expect(app.audio.playChime).toHaveBeenCalledTimes(1);
  });

  it('arrives as a notification when the user leaves the app', async () => {
    await setAppState('background');
    expect(app.notificationCenter.listDelivered()).toMatchObject([{ kind: 'immediateLift' }]);
  });

  it('adds no second chime to the end of the hold', async () => {
    await setClock('10:01:02');
    expect(app.audio.playChime).toHaveBeenCalledTimes(1);
  });
});
