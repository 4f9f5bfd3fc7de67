import { screen } from '@testing-library/react-native';

import { createAreaHistory, createLift, createStoreEntries } from '../../dev/scenarios/records';
import { getInstant, setClock } from '../helpers/appClock';
import { renderApp, resumeAppAt } from '../helpers/renderApp';
import { getButtonNames, getScheduledTimes } from '../helpers/screenQueries';
import { enterText, openTab, pressButton } from '../helpers/userActions';

const TRUNCATED_VALUE = '[{"id":"5d0c';

function createEntries(overrides = {}) {
  const lifts = ['2026-12-01T08:00', '2026-12-03T08:30', '09:45'].map((time) =>
    createLift(getInstant(time)),
  );
  const areas = [createAreaHistory(getInstant('08:00'), {})];
  return {
    ...createStoreEntries({ installedAt: getInstant('2026-12-01T07:00'), lifts, areas }),
    ...overrides,
  };
}

describe('with a damaged recent day', () => {
  let app;
  beforeEach(async () => {
    app = await renderApp({ entries: createEntries() });
    app.entries['sitwell:lifts:2027-01-06'] = TRUNCATED_VALUE;
    await app.restartApp();
  });

  it('names the day', () => {
    expect(screen.getByText('Lifts on 6 January')).toBeOnTheScreen();
  });

  it('offers "Keep the rest" before the reset', () => {
    expect(getButtonNames(/./)).toEqual(['Keep the rest', 'Reset and delete all data']);
  });

  it('lets scheduled reminders arrive', async () => {
    await setClock('10:15');
    expect(app.notificationCenter.listDelivered()).toMatchObject([{ kind: 'lift' }]);
  });

  it('keeps the other records', async () => {
    await pressButton('Keep the rest');
    expect(screen.getByText('Last lift at 09:45')).toBeOnTheScreen();
    expect(screen.getByText('Mild · Sacrum')).toBeOnTheScreen();
  });

  it('resets after the typed confirmation', async () => {
    await pressButton('Reset and delete all data');
    await enterText('Type DELETE to confirm', 'DELETE');
    await pressButton('Delete everything');
    expect(screen.getByText('I understand')).toBeOnTheScreen();
  });
});

describe('with a damaged older day', () => {
  let app;
  beforeEach(async () => {
    app = await renderApp({
      entries: createEntries({ 'sitwell:lifts:2026-12-02': TRUNCATED_VALUE }),
    });
    await openTab('History');
  });

  it('shows one row between the other days', () => {
    expect(getButtonNames(/^\d|damaged/)).toEqual([
      '09:45',
      '08:30',
      'Lifts on 2 December are damaged, Tap to repair',
      '08:00',
    ]);
  });

  it('keeps the row when the repair cannot be saved', async () => {
    app.storageFaults.failingWriteKeys = /./;
    await pressButton(/damaged/);
    await pressButton('Keep the rest');
    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(getButtonNames(/damaged/)).toHaveLength(1);
  });

  it('repairs the day after confirmation', async () => {
    await pressButton(/damaged/);
    await pressButton('Keep the rest');
    expect(getButtonNames(/^\d|damaged/)).toEqual(['09:45', '08:30', '08:00']);
  });
});

it('repairs a damaged older day of skin checks from the Summary', async () => {
  await renderApp({ entries: createEntries({ 'sitwell:skinChecks:2026-12-20': TRUNCATED_VALUE }) });
  await openTab('History');
  await pressButton('Summary');
  await pressButton('Skin checks on 20 December are damaged');
  await pressButton('Keep the rest');
  expect(screen.queryByText("Some days couldn't be read")).toBeNull();
});

it('offers recovery on the next foreground after a save finds damage', async () => {
  const app = await renderApp({ entries: createEntries() });
  app.entries['sitwell:lifts:2027-01-08'] = TRUNCATED_VALUE;
  await pressButton('Lift done');
  await resumeAppAt('10:01');
  expect(screen.getByText('Lifts on 8 January')).toBeOnTheScreen();
});

it('loads an unreadable older day on "Try again"', async () => {
  const app = await renderApp({ entries: createEntries() });
  app.storageFaults.failingReadKeys = /2026-12-03/;
  await openTab('History');
  app.storageFaults.failingReadKeys = undefined;
  await pressButton("Couldn't read lifts on 3 December, Try again");
  expect(getButtonNames(/^\d/)).toEqual(['09:45', '08:30', '08:00']);
});

describe('after "Try again" on a store that was unreadable', () => {
  let app;
  beforeEach(async () => {
    app = await renderApp({
      entries: createEntries(),
      configureServices: ({ storageFaults }) => (storageFaults.failingReadKeys = /./),
    });
    app.storageFaults.failingReadKeys = undefined;
    await pressButton('Try again');
  });

  it('opens the records', () => {
    expect(screen.getByText('Last lift at 09:45')).toBeOnTheScreen();
  });

  it('schedules the reminders', async () => {
    expect((await getScheduledTimes(app))[0]).toBe('10:15');
  });
});

it('asks for an update, and offers no reset, for a store from a newer version', async () => {
  await renderApp({ entries: createEntries({ 'sitwell:version': '2' }) });
  expect(screen.getByText('Update Sitwell to continue')).toBeOnTheScreen();
  expect(getButtonNames(/./)).toEqual([]);
});
