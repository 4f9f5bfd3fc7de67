import { screen } from '@testing-library/react-native';

import { setClock } from '../helpers/appClock';
import { renderApp } from '../helpers/renderApp';
import { getButtonNames, getRingText, getScheduledTimes } from '../helpers/screenQueries';
import { openTab, pressButton } from '../helpers/userActions';

it('is offered from one hour before quiet hours', async () => {
  await renderApp({ now: '20:59' });
  expect(screen.queryByText("I'm still up")).toBeNull();
  await setClock('21:00');
  expect(screen.getByText("I'm still up")).toBeOnTheScreen();
});

it('keeps the running countdown when chosen before quiet hours', async () => {
  const app = await renderApp({ installedAt: '21:40', now: '21:50' });
  await pressButton("I'm still up");
  await pressButton('1 hour');
  expect((await getScheduledTimes(app)).slice(0, 3)).toEqual(['22:10', '22:40', '07:30']);
});

describe('chosen during quiet hours', () => {
  let app;
  beforeEach(async () => {
    app = await renderApp({ installedAt: '20:00', now: '23:10', settings: { intervalMin: 45 } });
    await pressButton("I'm still up");
    await pressButton('2 hours');
  });

  it('starts the countdown from now', () => {
    expect(getRingText('45:00')).toBeOnTheScreen();
  });

  it('shows its end time, also after a restart', async () => {
    await app.restartApp();
    expect(screen.getByText('Still up until 01:10')).toBeOnTheScreen();
  });

  it('schedules reminders until it ends', async () => {
    expect((await getScheduledTimes(app)).slice(0, 3)).toEqual(['23:55', '00:40', '07:45']);
  });

  it('returns to quiet hours when it ends', async () => {
    await setClock('2027-01-09T01:11:01');
    expect(getRingText('Quiet hours until 07:00')).toBeOnTheScreen();
  });

  it('returns to quiet hours when cancelled', async () => {
    await pressButton('Still up until 01:10');
    await pressButton('Cancel staying up');
    expect(getRingText('Quiet hours until 07:00')).toBeOnTheScreen();
  });

  it('leaves the saved hours unchanged', async () => {
    await openTab('Settings');
    expect(getButtonNames(/^(Start|End)/)).toEqual(['Start, 22:00', 'End, 07:00']);
  });
});

describe('with a 2-hour interval', () => {
  let app;
  beforeEach(async () => {
    app = await renderApp({ now: '22:31', settings: { intervalMin: 120 } });
    await pressButton("I'm still up");
  });

  it('flags the duration that would give no reminder', () => {
    expect(getButtonNames(/Until/)).toEqual([
      '1 hour, Until 23:31, too short for a reminder',
      '2 hours, Until 00:31',
      '4 hours, Until 02:31',
    ]);
  });

  it('includes the reminder at the end of 2 hours', async () => {
    await pressButton('2 hours');
    expect((await getScheduledTimes(app)).slice(0, 2)).toEqual(['00:31', '09:00']);
  });
});
