import { screen } from '@testing-library/react-native';

import { createLift } from '../../dev/scenarios/records';
import { advanceClock, getInstant } from '../helpers/appClock';
import { renderApp } from '../helpers/renderApp';
import { getButtonNames, getScheduledTimes } from '../helpers/screenQueries';
import { enterText, openTab, pressButton } from '../helpers/userActions';

const getStoredLifts = (app) => JSON.parse(app.entries['sitwell:lifts:2027-01-08']);

describe('Lift done', () => {
  it('updates the goal percentage', async () => {
    await renderApp({ settings: { dailyGoal: 4, isDailyGoalCustom: true } });
    await pressButton('Lift done');
    expect(screen.getByText('25%')).toBeOnTheScreen();
  });

  it('reschedules the reminders from the lift', async () => {
    const app = await renderApp({ installedAt: '09:45' });
    await pressButton('Lift done');
    expect((await getScheduledTimes(app)).slice(0, 2)).toEqual(['10:30', '11:00']);
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('with vibrate %s plays %d haptic confirmations', async (vibrate, expectedCount) => {
    const app = await renderApp({ settings: { vibrate } });
    await pressButton('Lift done');
    expect(app.haptics.playConfirmation).toHaveBeenCalledTimes(expectedCount);
  });

  it('announces the lift', async () => {
    const app = await renderApp();
    await pressButton('Lift done');
    expect(app.accessibility.announce).toHaveBeenCalledWith('Lift logged');
  });

  it('keeps the lift after a restart', async () => {
    const app = await renderApp();
    await pressButton('Lift done');
    await app.restartApp();
    expect(screen.getByText('1 of 30 lifts today')).toBeOnTheScreen();
  });
});

describe('undo toast', () => {
  it('closes after 5 s', async () => {
    await renderApp();
    await pressButton('Lift done');
    await advanceClock(5300);
    expect(screen.queryByText('Undo')).toBeNull();
  });

  it('closes when another tab opens', async () => {
    await renderApp();
    await pressButton('Lift done');
    await openTab('History');
    expect(screen.queryByText('Undo')).toBeNull();
  });

  it('stays for the accessibility timeout', async () => {
    const app = await renderApp();
    app.accessibility.getRecommendedTimeoutMs.mockResolvedValue(30_000);
    await pressButton('Lift done');
    await advanceClock(29_000);
    expect(screen.getByText('Undo')).toBeOnTheScreen();
  });

  it('undoes only the latest of two lifts', async () => {
    const app = await renderApp();
    await pressButton('Lift done');
    await advanceClock(3000);
    await pressButton('Lift done');
    await pressButton('Undo');
    expect(getStoredLifts(app)).toMatchObject([{ at: '2027-01-08T10:00:00.150Z' }]);
  });
});

describe('note sheet', () => {
  let app;
  beforeEach(async () => {
    app = await renderApp();
    await pressButton('Lift done');
    await pressButton('Add note');
  });

  it('keeps a trimmed note with emoji and any script after a restart', async () => {
    await enterText('Note', '  تکیه <b>左</b> 💪 ');
    await pressButton('Save');
    await app.restartApp();
    await openTab('History');
    expect(getButtonNames(/^10:00/)).toEqual(['10:00, تکیه <b>左</b> 💪']);
  });

  it('counts the characters', async () => {
    await enterText('Note', 'Lean 💪');
    expect(screen.getByText('6 of 280')).toBeOnTheScreen();
  });

  it('rejects 281 characters without cutting the text', async () => {
    await enterText('Note', 'a'.repeat(281));
    await pressButton('Save');
    expect(screen.getByText('Shorten the note to 280 characters')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('a'.repeat(281));
  });

  it('closes without a confirmation when nothing was typed', async () => {
    await pressButton('Close');
    expect(screen.getByRole('timer')).toBeOnTheScreen();
  });

  it('keeps unsaved input when the user chooses to keep editing', async () => {
    await enterText('Note', 'Side lean');
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Side lean');
  });

  it('closes without saving when the user discards the input', async () => {
    await enterText('Note', 'Side lean');
    await pressButton('Close');
    await pressButton('Discard');
    expect(screen.getByRole('timer')).toBeOnTheScreen();
    expect(getStoredLifts(app)).toMatchObject([{ note: null }]);
  });
});

it("opens the last lift's actions from the progress card", async () => {
  await renderApp({ lifts: [createLift(getInstant('09:40'), 'Tilt')] });
  await pressButton(/Last lift at 09:40/);
  expect(getButtonNames(/./)).toEqual(['Close', 'Edit note', 'Delete lift']);
});
