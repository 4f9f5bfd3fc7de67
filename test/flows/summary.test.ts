import { screen } from '@testing-library/react-native';

import {
  createAreaHistory,
  createLift,
  createResolveChange,
  createSeverityChange,
  createSkinCheck,
} from '../../dev/scenarios/records';
import { getInstant } from '../helpers/appClock';
import { renderApp } from '../helpers/renderApp';
import { openAreaDetail, openTab, pressButton, selectOption } from '../helpers/userActions';

function createLifts(day, liftCount) {
  return Array.from({ length: liftCount }, (_, index) =>
    createLift(getInstant(`${day}T08:00`) + index * 60_000),
  );
}

let app;
beforeEach(async () => {
  const resolvedAt = getInstant('2027-01-01T08:00');
  app = await renderApp({
    installedAt: '2026-12-20T07:00',
    settings: { dailyGoal: 20, isDailyGoalCustom: true },
    lifts: [
      ...createLifts('2026-12-22', 25),
      ...createLifts('2027-01-05', 20),
      ...createLifts('2027-01-08', 15),
    ],
    skinChecks: ['2027-01-07T08:00', '2027-01-07T21:00'].map((time) =>
      createSkinCheck(getInstant(time)),
    ),
    areas: [
      createAreaHistory(
        getInstant('2026-12-21T08:00'),
        { pointId: 'heel-left', severity: 'watch' },
        [
          createSeverityChange(getInstant('2026-12-23T08:00'), 'watch', 'moderate'),
          createSeverityChange(getInstant('2026-12-28T08:00'), 'moderate', 'mild'),
          createResolveChange(resolvedAt),
        ],
      ),
    ],
  });
});

async function openSummary(period) {
  await openTab('History');
  await pressButton('Summary');
  await selectOption(period);
}

it.each([
  ['7 days', '5 lifts a day'],
  ['30 days', '3 lifts a day'],
  ['90 days', '3 lifts a day'],
])('averages %s without the days before the first launch', async (period, expectedAverage) => {
  await openSummary(period);
  expect(screen.getByLabelText(expectedAverage)).toBeOnTheScreen();
});

it('counts the days at the current goal', async () => {
  await openSummary('30 days');
  expect(screen.getByLabelText('2 days at 20+')).toBeOnTheScreen();
});

it('counts the days with a check or a new area', async () => {
  await openSummary('30 days');
  expect(screen.getByLabelText('2 days checked')).toBeOnTheScreen();
});

it('shows each daily count in the calendar', async () => {
  await openSummary('30 days');
  expect(screen.getByLabelText('Tuesday 22 December, 25 lifts')).toBeOnTheScreen();
});

it("gives an area's dates, severity changes and worst level", async () => {
  await openSummary('30 days');
  expect(
    screen.getByText(
      '21 Dec – 1 Jan, resolved Watch, then Moderate on 23 Dec, then Mild on 28 Dec Worst level: Moderate',
    ),
  ).toBeOnTheScreen();
});

it('says when an area was resolved and reopened', async () => {
  await openAreaDetail('Left heel');
  await pressButton('Reopen');
  await pressButton('Go back');
  await openSummary('7 days');
  expect(screen.getByText(/Resolved 1 Jan, reopened 8 Jan/)).toBeOnTheScreen();
});

it('omits an area that was resolved before the period', async () => {
  await openSummary('7 days');
  expect(screen.getByText('No areas open in this period')).toBeOnTheScreen();
});

it('marks an unreadable day instead of counting it as zero', async () => {
  app.storageFaults.failingReadKeys = /2026-12-22/;
  await openSummary('30 days');
  expect(screen.getByLabelText("Tuesday 22 December, couldn't be read")).toBeOnTheScreen();
});
