import { screen } from '@testing-library/react-native';

import { describeOnPlatform } from '../helpers/describeOnPlatform';
import { renderApp } from '../helpers/renderApp';
import { getButtonNames, isControlSelected } from '../helpers/screenQueries';
import {
  deleteAllData,
  enterText,
  openTab,
  pickDateTime,
  pressButton,
  selectOption,
  toggleSwitch,
} from '../helpers/userActions';

let app;
beforeEach(async () => {
  app = await renderApp();
  await openTab('Settings');
});

const getGoalButton = () => screen.getByRole('button', { name: /^Daily goal/ });

async function typeGoal(text) {
  await pressButton(/^Daily goal/);
  await enterText('Lifts a day', text);
  await pressButton('Save');
}

it('keeps a changed interval after a restart', async () => {
  await selectOption('45 min');
  await app.restartApp();
  await openTab('Settings');
  expect(isControlSelected('radio', '45 min')).toBe(true);
});

describe('daily goal', () => {
  it('follows the interval', async () => {
    await selectOption('15 min');
    expect(getGoalButton()).toHaveTextContent('60');
  });

  it('stops following the interval after a step', async () => {
    await pressButton('Increase goal');
    await selectOption('15 min');
    expect(getGoalButton()).toHaveTextContent('31');
  });

  it('follows the interval again after one tap', async () => {
    await pressButton('Decrease goal');
    await pressButton('Follow my interval');
    expect(getGoalButton()).toHaveTextContent('30');
  });

  it('accepts a typed number', async () => {
    await typeGoal(' 48 ');
    expect(getGoalButton()).toHaveTextContent('48');
  });

  it('cannot step above 200', async () => {
    await typeGoal('200');
    expect(screen.getByRole('button', { name: 'Increase goal' })).toBeDisabled();
  });

  it('names the range for a typed number outside it', async () => {
    await typeGoal('201');
    expect(screen.getByText('Enter a whole number from 1 to 200')).toBeOnTheScreen();
  });
});

describe('quiet hours', () => {
  it('stores midnight as "00:00"', async () => {
    await pickDateTime('Start', '00:00');
    expect(JSON.parse(app.entries['sitwell:settings']).quietStart).toBe('00:00');
  });

  it('rejects an equal start and end', async () => {
    await pickDateTime('Start', '07:00');
    expect(screen.getByText("Quiet hours can't start and end at the same time")).toBeOnTheScreen();
    expect(getButtonNames('Start')).toEqual(['Start, 22:00']);
  });

  it.each(['Settings', 'Today'])(
    'says on %s when the waking time is too short',
    async (tabName) => {
      await pickDateTime('Start', '07:20');
      await openTab(tabName);
      expect(screen.getByText('No reminders will come')).toBeOnTheScreen();
    },
  );
});

it.each([
  ['Sound', { sound: false, vibrate: true }],
  ['Vibration', { sound: true, vibrate: false }],
])('reschedules the reminders when %s is turned off', async (name, expectedOptions) => {
  await toggleSwitch(name);
  const options = app.notificationCenter.listPending().map((notification) => notification.options);
  expect(options).toEqual(Array(48).fill(expectedOptions));
});

it('shows the severity descriptions with the skin-tone note', async () => {
  await pressButton('Severity descriptions');
  expect(screen.getByText('Deep or open wound. Seek care now.')).toBeOnTheScreen();
  expect(screen.getByText(/^On darker skin, redness may look purple/)).toBeOnTheScreen();
});

it('shows the disclaimer with its acceptance date', async () => {
  await pressButton('Disclaimer');
  expect(screen.getByText('Not a medical device')).toBeOnTheScreen();
  expect(screen.getByText('You accepted this on 8 Jan 2027.')).toBeOnTheScreen();
});

describeOnPlatform('android', () => {
  it('opens the battery settings', async () => {
    await pressButton('Battery settings');
    expect(app.systemSettings.openBatterySettings).toHaveBeenCalledTimes(1);
  });
});

describeOnPlatform('ios', () => {
  it('has no battery settings row', () => {
    expect(screen.queryByText('Battery settings')).toBeNull();
  });
});

describe('Delete all data', () => {
  it('accepts a dictated "Delete."', async () => {
    await deleteAllData(' Delete. ');
    expect(app.entries).toEqual({});
  });

  it('deletes nothing for another word', async () => {
    await deleteAllData('yes');
    expect(screen.getByText('Type the word DELETE to go ahead')).toBeOnTheScreen();
    expect(app.entries).toHaveProperty(['sitwell:settings']);
  });

  it('cancels every notification', async () => {
    await toggleSwitch('Morning reminder');
    await pressButton('Send a test reminder');
    await deleteAllData();
    expect(app.notificationCenter.listPending()).toEqual([]);
    expect(app.notificationCenter.skinCheckTimes).toEqual([]);
  });
});
