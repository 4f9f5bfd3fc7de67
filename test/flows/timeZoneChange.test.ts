import { screen } from '@testing-library/react-native';

import { createAreaHistory, createLift } from '../../dev/scenarios/records';
import { renderApp, resumeAppAt } from '../helpers/renderApp';
import { getButtonNames, getScheduledTimes } from '../helpers/screenQueries';
import {
  openAreaDetail,
  openAreaForm,
  openTab,
  pressButton,
  selectOption,
} from '../helpers/userActions';

const LIFT_AT = Date.parse('2027-04-12T01:00Z');

let app;
beforeEach(async () => {
  setTimeZone('Asia/Singapore');
  app = await renderApp({
    now: '2027-04-12T01:00Z',
    lifts: [createLift(LIFT_AT)],
    areas: [createAreaHistory(LIFT_AT, {})],
  });
});

async function resumeInLosAngeles() {
  setTimeZone('America/Los_Angeles');
  await resumeAppAt('2027-04-12T06:00Z');
}

it('does not reload in the same zone', async () => {
  await resumeAppAt('2027-04-12T06:00Z');
  expect(app.device.reloadApp).not.toHaveBeenCalled();
});

it('reloads the runtime in a new zone', async () => {
  await resumeInLosAngeles();
  expect(app.device.reloadApp).toHaveBeenCalledTimes(1);
});

it('defers the reload until an open form is closed', async () => {
  await openAreaForm('Tailbone');
  await selectOption('Mild');
  await resumeInLosAngeles();
  expect(app.device.reloadApp).not.toHaveBeenCalled();
  await pressButton('Go back');
  await pressButton('Discard');
  await pressButton('Close');
  expect(app.device.reloadApp).toHaveBeenCalledTimes(1);
});

describe('after the reload', () => {
  beforeEach(async () => {
    await resumeInLosAngeles();
    await app.restartApp();
  });

  it('lists the lift at its new local day and time', async () => {
    await openTab('History');
    expect(screen.getByRole('img', { name: /Saturday 0 lifts, Today 1 lift$/ })).toBeOnTheScreen();
    expect(getButtonNames(/^\d/)).toEqual(['18:00']);
  });

  it("keeps the area's date", async () => {
    await openAreaDetail('Sacrum');
    expect(screen.getByText('Active since 12 Apr')).toBeOnTheScreen();
    expect(screen.getByText('1 day')).toBeOnTheScreen();
  });

  it('applies quiet hours in the new zone', async () => {
    expect((await getScheduledTimes(app, 'd MMM HH:mm xxx'))[0]).toBe('12 Apr 07:30 -07:00');
  });
});
