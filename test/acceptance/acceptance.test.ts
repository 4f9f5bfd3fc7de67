import { screen } from '@testing-library/react-native';

import { createAreaHistory, createLift } from '../../dev/scenarios/records';
import { advanceClock, getInstant, setClock } from '../helpers/appClock';
import { renderApp, resumeAppAt, setAppState } from '../helpers/renderApp';
import {
  getButtonNames,
  getChartBarHeights,
  getMarkerColor,
  getRingAppearance,
  getRingText,
  getScheduledTimes,
  isControlSelected,
} from '../helpers/screenQueries';
import {
  deleteAllData,
  enterText,
  logArea,
  openAreaDetail,
  openAreaForm,
  openSkinLog,
  openTab,
  pickDateTime,
  pressButton,
  selectOption,
  toggleSwitch,
} from '../helpers/userActions';

describe('fresh install', () => {
  beforeEach(async () => {
    await renderApp({ entries: {} });
    await pressButton('I understand');
  });

  it('counts down from 30:00', async () => {
    expect(getRingText('30:00')).toBeOnTheScreen();
    await advanceClock(1000);
    expect(getRingText('29:59')).toBeOnTheScreen();
  });

  it('shows 0 lifts and 0%', () => {
    expect(screen.getByText('0 of 30 lifts today')).toBeOnTheScreen();
    expect(screen.getByText('0%')).toBeOnTheScreen();
    expect(screen.getByText('No lifts yet today')).toBeOnTheScreen();
  });

  it('shows no badge', () => {
    expect(getButtonNames(/Watch|Mild|Moderate|Severe/)).toEqual([]);
  });
});

describe('interval change', () => {
  let app;
  beforeEach(async () => {
    app = await renderApp({
      installedAt: '09:00',
      now: '10:25',
      lifts: [createLift(getInstant('10:00'))],
    });
    await openTab('Settings');
    await selectOption('10 min');
    await openTab('Today');
  });

  it('resets the ring to 10:00', () => {
    expect(getRingText('10:00')).toBeOnTheScreen();
  });

  it('spaces the reminders 10 minutes apart', async () => {
    const times = await getScheduledTimes(app);
    expect(times.slice(0, 3)).toEqual(['10:35', '10:45', '10:55']);
    expect(times.slice(23)).toEqual(['14:25']);
  });
});

describe('overdue', () => {
  it('shows a red, pulsing ring that counts up', async () => {
    await renderApp({ settings: { intervalMin: 10 } });
    await setClock('10:10:07');
    expect(getRingText('+00:07')).toBeOnTheScreen();
    expect(getRingAppearance()).toEqual({ color: '#BF2626', pulsePeriodMs: 1000 });
  });

  it('delivers a notification', async () => {
    const app = await renderApp({ settings: { intervalMin: 10 } });
    await setAppState('background');
    await setClock('10:10:07');
    expect(app.notificationCenter.listDelivered()).toMatchObject([{ kind: 'lift' }]);
  });
});

describe('log a lift', () => {
  beforeEach(async () => {
    await renderApp({ installedAt: '09:45' });
    await pressButton('Lift done');
    await advanceClock(500);
    await pressButton('Lift done');
  });

  it('logs one lift for two presses within 1 s', () => {
    expect(screen.getByText('1 of 30 lifts today')).toBeOnTheScreen();
  });

  it('returns the ring to a full interval', () => {
    expect(getRingText('30:00')).toBeOnTheScreen();
  });
});

describe('undo', () => {
  beforeEach(async () => {
    await renderApp({ installedAt: '09:00', lifts: [createLift(getInstant('09:45'))] });
    await pressButton('Lift done');
    await advanceClock(4500);
    await pressButton('Undo');
  });

  it('restores the previous count', () => {
    expect(screen.getByText('1 of 30 lifts today')).toBeOnTheScreen();
  });

  it('restores the previous due time', () => {
    expect(getRingText('Due at 10:15')).toBeOnTheScreen();
  });

  it('removes the lift from History', async () => {
    await openTab('History');
    expect(getButtonNames(/^\d\d:\d\d/)).toEqual(['09:45']);
  });
});

describe('quiet hours', () => {
  let app;
  beforeEach(async () => {
    app = await renderApp({
      now: '22:50',
      settings: { quietEnabled: false, quietStart: '01:00', quietEnd: '05:00' },
    });
    await openTab('Settings');
    await toggleSwitch('Quiet hours');
    await pickDateTime('Start', '22:00');
    await pickDateTime('End', '07:00');
    await openTab('Today');
    await resumeAppAt('23:00');
  });

  it('shows the quiet status on a grey ring', () => {
    expect(getRingText('Quiet hours until 07:00')).toBeOnTheScreen();
    expect(getRingAppearance()).toEqual({ color: '#5C6873' });
  });

  it('delivers no reminder before 07:00', async () => {
    await setAppState('background');
    await setClock('2027-01-09T07:00');
    expect(app.notificationCenter.listDelivered()).toEqual([]);
    expect((await getScheduledTimes(app, 'EEE HH:mm'))[0]).toBe('Sat 07:30');
  });
});

describe('new area', () => {
  beforeEach(async () => {
    await renderApp();
    await logArea('Sacrum', 'Mild');
  });

  it('turns the sacrum marker orange', () => {
    expect(getMarkerColor('Sacrum')).toBe('#F5923E');
  });

  it('shows Mild on the badge', async () => {
    await openTab('Today');
    expect(screen.getByRole('button', { name: 'Mild · Sacrum' })).toBeOnTheScreen();
  });
});

describe('highest severity', () => {
  beforeEach(async () => {
    await renderApp({ areas: [createAreaHistory(getInstant('08:00'), { severity: 'mild' })] });
    await logArea('Left heel', 'Severe');
  });

  it('shows Severe with the seek-care line on the badge', async () => {
    await openTab('Today');
    expect(getButtonNames(/·/)).toEqual([
      'Severe · Left heel, Seek medical attention for open wounds',
    ]);
  });

  it('returns the badge to Mild when the heel area is resolved', async () => {
    await openAreaDetail('Left heel');
    await pressButton('Mark resolved');
    await pressButton('Resolve');
    await pressButton('Go back');
    await openTab('Today');
    expect(getButtonNames(/·/)).toEqual(['Mild · Sacrum, Open 1 day']);
  });
});

describe('days open', () => {
  beforeEach(async () => {
    await renderApp();
    await openAreaForm('Sacrum');
    await selectOption('Watch');
    await pickDateTime('First noticed', '2027-01-04T00:00');
    await pressButton('Save');
    await openSkinLog();
  });

  it('shows 5 days in the Skin list', () => {
    expect(getButtonNames('Sacrum')).toEqual(['Sacrum, Watch, 5 days']);
  });

  it('shows 5 days on the detail screen', async () => {
    await pressButton('Sacrum');
    expect(screen.getByText('Active since 4 Jan')).toBeOnTheScreen();
    expect(screen.getByText('5 days')).toBeOnTheScreen();
  });
});

describe('weekly chart', () => {
  beforeEach(async () => {
    await renderApp({ now: '2027-01-07T09:00' });
    for (const time of ['2027-01-07T10:00', '2027-01-07T11:00', '08:00', '08:30', '09:00']) {
      await resumeAppAt(time);
      await pressButton('Lift done');
    }
    await openTab('History');
  });

  it('draws bars of 2 and 3', () => {
    const [yesterdayHeight, todayHeight] = getChartBarHeights().slice(-2);
    expect(todayHeight / yesterdayHeight).toBeCloseTo(1.5);
    expect(screen.getByRole('img', { name: /Thursday 2 lifts, Today 3 lifts$/ })).toBeOnTheScreen();
  });

  it('groups the log under two days', () => {
    const logTexts = screen
      .getAllByText(/^(Yesterday|\d lifts|\d\d:\d\d)$/)
      .map((text) => text.props.children);
    expect(logTexts).toEqual([
      '3 lifts',
      '09:00',
      '08:30',
      '08:00',
      'Yesterday',
      '2 lifts',
      '11:00',
      '10:00',
    ]);
  });
});

describe('offline', () => {
  const networkApis = {
    fetch: global.fetch,
    XMLHttpRequest: global.XMLHttpRequest,
    WebSocket: global.WebSocket,
  };
  afterEach(() => Object.assign(global, networkApis));

  it('makes no network call in any feature', async () => {
    const networkCall = jest.fn();
    Object.assign(global, {
      fetch: networkCall,
      XMLHttpRequest: networkCall,
      WebSocket: networkCall,
    });

    await renderApp({ entries: {} });
    await pressButton('I understand');
    await pressButton('Lift done');
    await pressButton('Add note');
    await enterText('Note', 'Side lean');
    await pressButton('Save');
    await pressButton('Pause');
    await pressButton('1 hour');
    await logArea('Sacrum', 'Mild');
    await pressButton('Log check');
    await openAreaDetail('Sacrum');
    await pressButton('Go back');
    await pressButton('Summary');
    await pressButton('Go back');
    await openTab('Settings');
    await selectOption('10 min');
    await pressButton('Send a test reminder');
    await deleteAllData();

    expect(networkCall).not.toHaveBeenCalled();
  });
});

describe('delete all data', () => {
  let app;
  beforeEach(async () => {
    app = await renderApp({
      settings: { intervalMin: 10, sound: false },
      lifts: [createLift(getInstant('09:00'))],
      areas: [createAreaHistory(getInstant('08:00'), { pointId: 'sacrum' })],
    });
    await deleteAllData();
  });

  it('shows the disclaimer again', () => {
    expect(screen.getByText('Not a medical device')).toBeOnTheScreen();
  });

  it('removes every key', () => {
    expect(app.entries).toEqual({});
  });

  it('empties the lift log', async () => {
    await pressButton('I understand');
    await openTab('History');
    expect(screen.getByText('No lifts yet')).toBeOnTheScreen();
  });

  it('empties the Skin list', async () => {
    await pressButton('I understand');
    await openSkinLog();
    expect(screen.getByText('No skin areas yet')).toBeOnTheScreen();
  });

  it('makes the map neutral', async () => {
    await pressButton('I understand');
    await openTab('Body Map');
    expect(getMarkerColor('Sacrum')).toBe('#FFFFFF');
    expect(screen.getByText('No areas being watched')).toBeOnTheScreen();
  });

  it('restores the default settings', async () => {
    await pressButton('I understand');
    await openTab('Settings');
    expect(isControlSelected('radio', '30 min')).toBe(true);
    expect(screen.getByRole('switch', { name: 'Sound' })).toBeChecked();
  });
});
