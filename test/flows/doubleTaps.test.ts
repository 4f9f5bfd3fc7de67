import { screen } from '@testing-library/react-native';

import { createAreaHistory } from '../../dev/scenarios/records';
import { advanceClock, getInstant, setClock } from '../helpers/appClock';
import { renderApp } from '../helpers/renderApp';
import { getRingText, isControlSelected } from '../helpers/screenQueries';
import { openAreaDetail, openTab, pressButton, tapAtFixedPosition } from '../helpers/userActions';

async function doubleTap(firstName, secondName = firstName, role = 'button') {
  await tapAtFixedPosition(role, firstName);
  await tapAtFixedPosition(role, secondName);
}

beforeEach(() =>
  renderApp({
    settings: { holdDurationSeconds: 60 },
    areas: [createAreaHistory(getInstant('08:00'), {})],
  }),
);

describe('the second tap does not reach', () => {
  it('the confirmation that the first tap opened', async () => {
    await openAreaDetail('Sacrum');
    await doubleTap('Delete area', 'Delete');
    expect(screen.getByText('Delete this area?')).toBeOnTheScreen();
  });

  it('"Lift done" under the sheet that the first tap closed', async () => {
    await pressButton('Pause');
    await doubleTap('2 hours', 'Lift done');
    expect(screen.getByText('No lifts yet today')).toBeOnTheScreen();
  });

  it('Undo on the toast that replaces the reminder', async () => {
    await openTab('Settings');
    await setClock('10:30');
    await doubleTap('Lift done', 'Undo');
    await openTab('Today');
    expect(screen.getByText('1 of 30 lifts today')).toBeOnTheScreen();
  });

  it('Cancel for the hold that the first tap started', async () => {
    await doubleTap('Hold 1 min', 'Cancel');
    expect(getRingText('Keep holding')).toBeOnTheScreen();
  });

  it('the hold button after the first tap cancelled a hold', async () => {
    await pressButton('Hold 1 min');
    await doubleTap('Cancel', 'Hold 1 min');
    expect(getRingText('Next lift in')).toBeOnTheScreen();
  });
});

it('toggles a switch once', async () => {
  await openTab('Settings');
  await doubleTap('Sound', 'Sound', 'switch');
  expect(isControlSelected('switch', 'Sound')).toBe(false);
});

it('steps the goal twice', async () => {
  await openTab('Settings');
  await doubleTap('Increase goal');
  expect(screen.getByText('32')).toBeOnTheScreen();
});

it('accepts a tap at the same position after 600 ms', async () => {
  await tapAtFixedPosition('button', 'Hold 1 min');
  await advanceClock(600);
  await tapAtFixedPosition('button', 'Cancel');
  expect(getRingText('Next lift in')).toBeOnTheScreen();
});
