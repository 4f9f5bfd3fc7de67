import { screen } from '@testing-library/react-native';

import { createAreaHistory, createLift, createResolveChange } from '../../dev/scenarios/records';
import { getInstant, waitForIdle } from '../helpers/appClock';
import { renderApp } from '../helpers/renderApp';
import { isControlSelected } from '../helpers/screenQueries';
import {
  enterText,
  openAreaDetail,
  openAreaForm,
  openTab,
  pressButton,
  selectOption,
} from '../helpers/userActions';

const FAILURE_MESSAGE = "Couldn't save, try again";

let app;
beforeEach(async () => {
  const at = getInstant('21:00');
  app = await renderApp({
    now: '21:10',
    lifts: [createLift(at)],
    areas: [
      createAreaHistory(at, { pointId: 'sacrum' }),
      createAreaHistory(at, { pointId: 'coccyx' }, [createResolveChange(at)]),
    ],
  });
});

/** Presses `buttonName` while writes fail, and checks that only the toast results from it. */
async function expectFailedWrite(buttonName) {
  const getData = () => {
    const { settings, lifts, areas, skinChecks } = app.store.getState();
    return { settings, lifts, areas, skinChecks, entries: { ...app.entries } };
  };
  const expectedData = getData();
  app.storageFaults.failingWriteKeys = /./;
  await pressButton(buttonName);
  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  expect(getData()).toEqual(expectedData);
}

describe('keeps the input and changes nothing when it cannot save', () => {
  it('a lift note', async () => {
    await pressButton(/Last lift/);
    await pressButton('Add note');
    await enterText('Note', 'Side lean');
    await expectFailedWrite('Save');
    expect(screen.getByDisplayValue('Side lean')).toBeOnTheScreen();
  });

  it('an earlier lift', async () => {
    await openTab('History');
    await pressButton('Add an earlier lift');
    await enterText('Note (optional)', 'At physio');
    await expectFailedWrite('Save');
    expect(screen.getByDisplayValue('At physio')).toBeOnTheScreen();
  });

  it('a new area', async () => {
    await openAreaForm('Left heel');
    await selectOption('Moderate');
    await enterText('Note (optional)', 'Blister');
    await expectFailedWrite('Save');
    expect(isControlSelected('radio', 'Moderate')).toBe(true);
    expect(screen.getByDisplayValue('Blister')).toBeOnTheScreen();
  });

  it('an area note', async () => {
    await openAreaDetail('Sacrum');
    await pressButton('Add note');
    await enterText('Note', 'Smaller');
    await expectFailedWrite('Save');
    expect(screen.getByDisplayValue('Smaller')).toBeOnTheScreen();
  });

  it.each([
    ['a severity change', 'Change severity', 'Watch'],
    ['a correction', 'Correct place or date', 'Left heel'],
  ])('%s', async (_write, buttonName, optionName) => {
    await openAreaDetail('Sacrum');
    await pressButton(buttonName);
    await selectOption(optionName);
    await expectFailedWrite('Save');
    expect(isControlSelected('radio', optionName)).toBe(true);
  });

  it.each([
    ['a typed goal', /^Daily goal/, 'Lifts a day', '48', 'Save'],
    [
      'the deletion of all data',
      'Delete all data',
      'Type DELETE to confirm',
      'DELETE',
      'Delete everything',
    ],
  ])('%s', async (_write, rowName, fieldLabel, text, buttonName) => {
    await openTab('Settings');
    await pressButton(rowName);
    await enterText(fieldLabel, text);
    await expectFailedWrite(buttonName);
    expect(screen.getByDisplayValue(text)).toBeOnTheScreen();
  });
});

describe('changes nothing when it cannot save', () => {
  it('a lift', async () => {
    await expectFailedWrite('Lift done');
  });

  it('an undo', async () => {
    await pressButton('Lift done');
    await expectFailedWrite('Undo');
  });

  it('the deletion of a lift', async () => {
    await openTab('History');
    await pressButton('21:00');
    await pressButton('Delete lift');
    await expectFailedWrite('Delete');
  });

  it.each([
    ['a resolution', 'Mark resolved', 'Resolve'],
    ['the deletion of an area', 'Delete area', 'Delete'],
  ])('%s', async (_write, buttonName, confirmationName) => {
    await openAreaDetail('Sacrum');
    await pressButton(buttonName);
    await expectFailedWrite(confirmationName);
  });

  it('a reopening', async () => {
    await openAreaDetail('Tailbone');
    await expectFailedWrite('Reopen');
  });

  it('a skin check', async () => {
    await openTab('Body Map');
    await expectFailedWrite('Log check');
  });

  it('the undo of a skin check', async () => {
    await openTab('Body Map');
    await pressButton('Log check');
    await expectFailedWrite('Undo');
  });

  it.each(['Pause', "I'm still up"])('"%s"', async (buttonName) => {
    await pressButton(buttonName);
    await expectFailedWrite('2 hours');
  });

  it('the removal of a skin check', async () => {
    await openTab('Body Map');
    await pressButton('Log check');
    await pressButton(/Last checked/);
    await expectFailedWrite('Remove check');
  });

  it('a resumption', async () => {
    await pressButton('Pause');
    await pressButton('30 minutes');
    await expectFailedWrite('Resume');
  });

  it('a setting', async () => {
    await openTab('Settings');
    await expectFailedWrite('Increase goal');
  });
});

it('announces the failure', async () => {
  await expectFailedWrite('Lift done');
  expect(app.accessibility.announce).toHaveBeenCalledWith(FAILURE_MESSAGE);
});

describe('when a second attempt succeeds', () => {
  beforeEach(async () => {
    await openAreaForm('Left heel');
    await selectOption('Mild');
    await expectFailedWrite('Save');
    app.storageFaults.failingWriteKeys = undefined;
    await pressButton('Save');
  });

  it('saves the input', () => {
    expect(
      screen.getByRole('button', { name: 'Left heel, Mild, 1 active area' }),
    ).toBeOnTheScreen();
  });

  it('closes the failure toast', async () => {
    await waitForIdle();
    expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();
  });
});
