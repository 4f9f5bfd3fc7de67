import { screen } from '@testing-library/react-native';

import { createSkinCheck } from '../../dev/scenarios/records';
import { getInstant } from '../helpers/appClock';
import { renderApp } from '../helpers/renderApp';
import { logArea, openTab, pickDateTime, pressButton, toggleSwitch } from '../helpers/userActions';

describe('Body Map', () => {
  let app;
  beforeEach(async () => {
    app = await renderApp({ skinChecks: [createSkinCheck(getInstant('2026-12-20T21:05'))] });
    await openTab('Body Map');
  });

  it('shows a logged check, also after a restart', async () => {
    await pressButton('Log check');
    await app.restartApp();
    await openTab('Body Map');
    expect(screen.getByText('Last checked today at 10:00')).toBeOnTheScreen();
  });

  it('shows the previous check after one Undo of a double tap', async () => {
    await pressButton('Log check');
    await pressButton('Log check');
    await pressButton('Undo');
    expect(screen.getByText('Last checked 20 Dec at 21:05')).toBeOnTheScreen();
  });

  it('removes the last check without the toast', async () => {
    await pressButton(/Last checked 20 Dec/);
    await pressButton('Remove check');
    expect(screen.getByText('No skin check logged yet')).toBeOnTheScreen();
  });

  it('counts a new area as a check', async () => {
    await logArea('Sacrum', 'Watch');
    expect(screen.getByText('Last checked today at 10:00')).toBeOnTheScreen();
  });
});

describe('reminders', () => {
  let app;
  beforeEach(async () => {
    app = await renderApp();
    await openTab('Settings');
  });

  it('are off by default', () => {
    expect(app.notificationCenter.skinCheckTimes).toEqual([]);
  });

  it('repeat at the chosen times', async () => {
    await toggleSwitch('Morning reminder');
    await toggleSwitch('Evening reminder');
    await pickDateTime('Evening time', '20:15');
    expect(app.notificationCenter.skinCheckTimes).toEqual(['08:00', '20:15']);
  });

  describe('when quiet hours grow over their time', () => {
    beforeEach(async () => {
      await toggleSwitch('Morning reminder');
      await pickDateTime('End', '09:30');
    });

    it('move to the end of quiet hours', () => {
      expect(app.notificationCenter.skinCheckTimes).toEqual(['09:30']);
    });

    it('show the moved time', () => {
      expect(screen.getByText('In quiet hours, so it comes at 09:30')).toBeOnTheScreen();
    });
  });
});

it('shows a check from before the loaded days when the only recent one is removed', async () => {
  await renderApp({
    skinChecks: ['2026-11-03T08:00', '09:00'].map((time) => createSkinCheck(getInstant(time))),
  });
  await openTab('Body Map');
  await pressButton(/Last checked today/);
  await pressButton('Remove check');
  expect(screen.getByText('Last checked 3 Nov at 08:00')).toBeOnTheScreen();
});
