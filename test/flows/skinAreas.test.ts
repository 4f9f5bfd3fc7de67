import { screen } from '@testing-library/react-native';

import { createAreaHistory, createResolveChange } from '../../dev/scenarios/records';
import { advanceClock, getInstant } from '../helpers/appClock';
import { renderApp, resumeAppAt } from '../helpers/renderApp';
import { getButtonNames } from '../helpers/screenQueries';
import {
  enterText,
  openAreaDetail,
  openAreaForm,
  openSkinLog,
  openTab,
  pickDateTime,
  pressButton,
  selectOption,
} from '../helpers/userActions';

const OPENED_AT = getInstant('2027-01-04T08:00');

describe('area form', () => {
  let app;
  beforeEach(async () => {
    app = await renderApp();
    await openAreaForm('Sacrum');
  });

  it('requires a severity', async () => {
    await pressButton('Save');
    expect(screen.getByText('Choose how the area looks')).toBeOnTheScreen();
  });

  it('rejects a future date', async () => {
    await selectOption('Mild');
    await pickDateTime('First noticed', '2027-01-09T00:00');
    await pressButton('Save');
    expect(screen.getByText("The date can't be in the future")).toBeOnTheScreen();
  });

  it('leaves an untouched form without a confirmation', async () => {
    await pressButton('Go back');
    expect(screen.getByText('Log new area')).toBeOnTheScreen();
  });

  it('asks before it discards a chosen severity', async () => {
    await selectOption('Mild');
    await pressButton('Go back');
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('saves once for a double tap during a slow write', async () => {
    app.storageFaults.writeDelayMs = 1000;
    await selectOption('Mild');
    await pressButton('Save');
    await pressButton('Save');
    await advanceClock(3000);
    expect(getButtonNames('Sacrum')).toEqual(['Sacrum, Mild, 1 active area']);
  });

  it('announces the save', async () => {
    await selectOption('Mild');
    await pressButton('Save');
    expect(app.accessibility.announce).toHaveBeenCalledWith('Saved');
  });

  it('keeps the note after a restart', async () => {
    await selectOption('Mild');
    await enterText('Note (optional)', 'Coin sized');
    await pressButton('Save');
    await app.restartApp();
    await openAreaDetail('Sacrum');
    expect(screen.getByText('Coin sized')).toBeOnTheScreen();
  });
});

describe('area detail', () => {
  beforeEach(async () => {
    await renderApp({
      areas: [createAreaHistory(OPENED_AT, { pointId: 'sacrum', severity: 'watch' })],
    });
    await openAreaDetail('Sacrum');
  });

  it('adds a note to the timeline', async () => {
    await pressButton('Add note');
    await enterText('Note', 'Smaller');
    await pressButton('Save');
    expect(screen.getByText('Smaller')).toBeOnTheScreen();
    expect(screen.getByText('Today, 10:00')).toBeOnTheScreen();
  });

  it('rejects a blank note', async () => {
    await pressButton('Add note');
    await enterText('Note', '  ');
    await pressButton('Save');
    expect(screen.getByText('Write a note first')).toBeOnTheScreen();
  });

  it('logs a severity change as a note', async () => {
    await pressButton('Change severity');
    await selectOption('Moderate');
    await pressButton('Save');
    expect(screen.getByText('Changed from Watch to Moderate')).toBeOnTheScreen();
  });

  it('keeps the area active when the confirmation is cancelled', async () => {
    await pressButton('Mark resolved');
    await pressButton('Cancel');
    expect(screen.getByText('Active since 4 Jan')).toBeOnTheScreen();
  });

  it('records the resolved date when the area is reopened', async () => {
    await pressButton('Mark resolved');
    await pressButton('Resolve');
    await resumeAppAt('2027-01-12T09:00');
    await pressButton('Reopen');
    expect(screen.getByText('Reopened. It had been resolved on 8 Jan 2027.')).toBeOnTheScreen();
  });

  it('corrects the point and records it', async () => {
    await pressButton('Correct place or date');
    await selectOption('Front');
    await selectOption('Left hip');
    await pressButton('Save');
    expect(screen.getByRole('heading', { name: 'Left hip' })).toBeOnTheScreen();
    expect(screen.getByText('Place corrected from Sacrum to Left hip.')).toBeOnTheScreen();
  });

  it('corrects the first-observed date and records it', async () => {
    await pressButton('Correct place or date');
    await pickDateTime('First noticed', '2027-01-02T00:00');
    await pressButton('Save');
    expect(screen.getByText('7 days')).toBeOnTheScreen();
    expect(
      screen.getByText('First noticed date corrected from 4 Jan 2027 to 2 Jan 2027.'),
    ).toBeOnTheScreen();
  });

  it('deletes the area after confirmation', async () => {
    await pressButton('Delete area');
    await pressButton('Delete');
    expect(screen.getByText('No skin areas yet')).toBeOnTheScreen();
  });
});

describe('a resolved area', () => {
  beforeEach(async () => {
    const changes = [
      createResolveChange(getInstant('2027-01-05T08:00')),
      { at: getInstant('09:00'), text: 'Still clear' },
    ];
    await renderApp({ areas: [createAreaHistory(OPENED_AT, { note: 'Coin sized' }, changes)] });
    await openAreaDetail('Sacrum');
  });

  it('offers no severity change', () => {
    expect(screen.queryByText('Change severity')).toBeNull();
  });

  it('places the resolution between the earlier and the later notes', () => {
    const texts = screen
      .getAllByText(/Still clear|Marked resolved|Coin sized/)
      .map((text) => text.props.children);
    expect(texts).toEqual(['Still clear', 'Marked resolved', 'Coin sized']);
  });
});

it('pages in the notes before the latest 20', async () => {
  const changes = Array.from({ length: 21 }, (_, index) => ({
    at: OPENED_AT + index,
    text: `Note ${index}`,
  }));
  await renderApp({ areas: [createAreaHistory(OPENED_AT, {}, changes)] });
  await openAreaDetail('Sacrum');
  expect(screen.queryByText('Note 0')).toBeNull();
  await pressButton('Show earlier notes');
  expect(screen.getByText('Note 0')).toBeOnTheScreen();
});

it.each([
  ['map', () => openTab('Body Map')],
  ['point sheet', () => openTab('Body Map').then(() => pressButton('Sacrum'))],
  ['form', () => openAreaForm('Tailbone').then(() => selectOption('Severe'))],
  ['detail screen', () => openAreaDetail('Sacrum')],
  ['Skin list', openSkinLog],
  ['Summary', () => openTab('History').then(() => pressButton('Summary'))],
])('shows the seek-care line for a Severe area on the %s', async (_screenName, openScreen) => {
  await renderApp({
    areas: [createAreaHistory(OPENED_AT, { pointId: 'sacrum', severity: 'severe' })],
  });
  await openScreen();
  expect(screen.getByText('Seek medical attention for open wounds')).toBeOnTheScreen();
});
