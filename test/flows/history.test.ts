import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { createAreaHistory, createLift, createResolveChange } from '../../dev/scenarios/records';
import { DAY_MS } from '../../src/domain/time';
import { getInstant, setClock, waitForIdle } from '../helpers/appClock';
import { renderApp } from '../helpers/renderApp';
import {
  getButtonNames,
  getChartBarHeights,
  getRingText,
  getScheduledTimes,
} from '../helpers/screenQueries';
import {
  enterText,
  openSkinLog,
  openTab,
  pickDateTime,
  pressButton,
  selectOption,
} from '../helpers/userActions';

const LIFT_ROW = /^\d\d:\d\d/;

async function renderHistory(options) {
  const app = await renderApp(options);
  await openTab('History');
  return app;
}

it('draws seven flat bars without lifts', async () => {
  await renderHistory();
  expect(getChartBarHeights()).toEqual([2, 2, 2, 2, 2, 2, 2]);
});

it('gives the chart a spoken summary', async () => {
  await renderHistory({ lifts: [createLift(getInstant('2027-01-02T00:00'))] });
  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Last 7 days. Goal 30. Saturday 1 lift, Sunday 0 lifts, Monday 0 lifts, Tuesday 0 lifts, Wednesday 0 lifts, Thursday 0 lifts, Today 0 lifts',
  );
});

it.each([
  ['at the end of the list', () => fireEvent(screen.getByTestId('history-list'), 'endReached')],
  ['on a tap', () => pressButton('Show older days')],
])('pages in seven older days %s', async (_trigger, requestPage) => {
  const lifts = Array.from({ length: 30 }, (_, daysAgo) =>
    createLift(getInstant('09:00') - daysAgo * DAY_MS),
  );
  await renderHistory({ lifts });
  await requestPage();
  await waitForIdle();
  expect(screen.getByTestId('history-list').props.data.at(-1).dayKey).toBe('2026-12-26');
});

it('scrolls to the top when its tab is pressed again', async () => {
  await renderHistory();
  ScrollView.prototype.getScrollResponder.mockReturnThis();
  await openTab('History');
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 0, animated: false });
});

describe('lift row', () => {
  let app;
  beforeEach(async () => {
    app = await renderHistory({
      installedAt: '09:00',
      lifts: [createLift(getInstant('09:40')), createLift(getInstant('09:55'), 'Tilt')],
    });
  });

  it.each([
    ['tap', () => pressButton('09:55')],
    [
      'long press',
      () => userEvent.longPress(screen.getByRole('button', { name: '09:55' }), { duration: 2000 }),
    ],
    ['swipe', () => fireEvent(screen.getAllByTestId('lift-row')[0], 'swipeableWillOpen')],
  ])('opens the actions on a %s', async (_gesture, performGesture) => {
    await performGesture();
    await waitForIdle();
    expect(getButtonNames(/./)).toEqual(['Close', 'Edit note', 'Delete lift']);
  });

  it('shows an edited note', async () => {
    await pressButton('09:55');
    await pressButton('Edit note');
    await enterText('Note', 'Full tilt');
    await pressButton('Save');
    expect(getButtonNames(LIFT_ROW)).toEqual(['09:55, Full tilt', '09:40']);
  });

  it('keeps the lift when the deletion is cancelled', async () => {
    await pressButton('09:55');
    await pressButton('Delete lift');
    await pressButton('Cancel');
    await pressButton('Close');
    expect(getButtonNames(LIFT_ROW)).toEqual(['09:55, Tilt', '09:40']);
  });

  it('moves the countdown and the reminders back when the latest lift is deleted', async () => {
    await pressButton('09:55');
    await pressButton('Delete lift');
    await pressButton('Delete');
    await openTab('Today');
    expect(getRingText('Due at 10:10')).toBeOnTheScreen();
    expect((await getScheduledTimes(app))[0]).toBe('10:10');
  });
});

describe('Add an earlier lift', () => {
  beforeEach(async () => {
    await renderHistory();
    await pressButton('Add an earlier lift');
  });

  it('logs a lift yesterday with its note', async () => {
    await selectOption('Yesterday');
    await pickDateTime('Time', '18:15');
    await enterText('Note (optional)', 'At physio');
    await pressButton('Save');
    expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
    expect(getButtonNames(LIFT_ROW)).toEqual(['18:15, At physio']);
  });

  it('rejects a future time', async () => {
    await pickDateTime('Time', '10:01');
    await pressButton('Save');
    expect(screen.getByText("The time can't be in the future")).toBeOnTheScreen();
  });

  it('clears the future-time error when the day changes to yesterday', async () => {
    await pickDateTime('Time', '18:15');
    await selectOption('Yesterday');
    expect(screen.queryByText("The time can't be in the future")).toBeNull();
  });
});

it('lists active areas worst first, then resolved areas latest first', async () => {
  const openedAt = getInstant('2027-01-01T08:00');
  const resolveAt = (time) => [createResolveChange(getInstant(time))];
  await renderApp({
    areas: [
      createAreaHistory(openedAt, { pointId: 'knee-left' }, resolveAt('2027-01-02T08:00')),
      createAreaHistory(openedAt, { pointId: 'sacrum', severity: 'watch' }),
      createAreaHistory(openedAt, { pointId: 'heel-left' }, resolveAt('2027-01-06T08:00')),
      createAreaHistory(openedAt, { pointId: 'coccyx', severity: 'moderate' }),
    ],
  });
  await openSkinLog();
  expect(getButtonNames(/days$/)).toEqual([
    'Tailbone, Moderate, 8 days',
    'Sacrum, Watch, 8 days',
    'Left heel, Mild · 1–6 Jan, 6 days',
    'Left knee, Mild · 1–2 Jan, 2 days',
  ]);
});

describe('at midnight with the screen open', () => {
  beforeEach(() =>
    renderApp({
      now: '23:59',
      lifts: [createLift(getInstant('21:00'))],
      areas: [createAreaHistory(getInstant('08:00'), {})],
    }),
  );

  it("resets Today's count", async () => {
    await setClock('2027-01-09T00:00');
    expect(screen.getByText('No lifts yet today')).toBeOnTheScreen();
  });

  it('shifts the chart', async () => {
    await openTab('History');
    await setClock('2027-01-09T00:00:01');
    expect(screen.getByRole('img', { name: /Friday 1 lift, Today 0 lifts$/ })).toBeOnTheScreen();
  });

  it('increments days open', async () => {
    await openSkinLog();
    await setClock('2027-01-09T00:00:01');
    expect(getButtonNames('Sacrum')).toEqual(['Sacrum, Mild, 2 days']);
  });
});
