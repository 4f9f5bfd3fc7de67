import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createLift } from '../../dev/scenarios/records';
import { advanceClock, getInstant, setClock } from '../helpers/appClock';
import { renderApp, resumeAppAt, setAppState } from '../helpers/renderApp';
import { getRingAppearance, getRingText, getScheduledTimes } from '../helpers/screenQueries';

it('is green and steady while counting down', async () => {
  await renderApp();
  expect(getRingAppearance()).toEqual({ color: '#18763F' });
});

it('is red and steady when overdue with Reduce Motion on', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);
  await renderApp({ installedAt: '09:00' });
  expect(getRingAppearance()).toEqual({ color: '#BF2626' });
});

it('stops pulsing in the background', async () => {
  await renderApp({ installedAt: '09:00' });
  await setAppState('background');
  expect(getRingAppearance()).toEqual({ color: '#BF2626' });
});

it('runs no timer in the background', async () => {
  await renderApp();
  await advanceClock(5000);
  await setAppState('background');
  expect(jest.getTimerCount()).toBe(0);
});

it('shows hours for the 2-hour interval', async () => {
  await renderApp({ settings: { intervalMin: 120 } });
  expect(getRingText('2:00:00')).toBeOnTheScreen();
});

it('follows a 12-hour clock setting', async () => {
  await renderApp({
    now: '15:20',
    configureServices: ({ device }) => device.uses24HourClock.mockReturnValue(false),
  });
  expect(getRingText('Due at 3:50 PM')).toBeOnTheScreen();
});

it.each(['21:40', '06:50'])('names the 07:30 reminder after a lift at %s', async (time) => {
  await renderApp({ now: time, lifts: [createLift(getInstant(time))] });
  expect(getRingText('Next reminder at 07:30')).toBeOnTheScreen();
});

it('keeps its accessible name between ticks', async () => {
  await renderApp();
  await advanceClock(30_000);
  expect(screen.getByRole('timer')).toHaveAccessibleName('Next lift in 30 minutes. Due at 10:30');
});

it('restarts and counts down after the clock is set back', async () => {
  await renderApp({ lifts: [createLift(getInstant('10:00'))] });
  await resumeAppAt('08:00');
  await advanceClock(2000);
  expect(getRingText('29:58')).toBeOnTheScreen();
});

describe('with the app open from 21:00 to 11:30', () => {
  let app;
  beforeEach(async () => {
    app = await renderApp({ now: '21:00' });
    await setClock('2027-01-09T11:30');
  });

  it('counts the overdue time from the end of quiet hours', () => {
    expect(getRingText('+4:00:00')).toBeOnTheScreen();
  });

  it('keeps 24 future reminders', async () => {
    const times = await getScheduledTimes(app, 'EEE HH:mm');
    expect(times).toHaveLength(24);
    expect(times[0]).toBe('Sat 12:00');
  });
});
