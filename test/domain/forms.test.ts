import {
  areaNoteFormSchema,
  countCharacters,
  createAreaCorrectionFormSchema,
  createAreaFormSchema,
  createBackdatedLiftFormSchema,
  createSeverityFormSchema,
  dailyGoalFormSchema,
  deleteDataFormSchema,
  liftNoteFormSchema,
} from '../../src/domain/forms';
import { createSkinArea, getInstant, TODAY_KEY } from '../helpers/domainFixtures';

/** Returns the error message of each invalid field. */
function getErrors(schema, values) {
  const issues = schema.safeParse(values).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path[0], message]));
}

describe('lift note', () => {
  it.each([
    ['  Leaned left \n', 'Leaned left'],
    ['Line one\nLine two', 'Line one\nLine two'],
    ['درد 👩🏽‍🦽 痛み', 'درد 👩🏽‍🦽 痛み'],
    ['', null],
    [' \n\t\u00A0', null],
  ])('parses %j as %j', (note, expectedNote) => {
    expect(liftNoteFormSchema.parse({ note })).toEqual({ note: expectedNote });
  });

  it.each(['a', '💪'])('accepts 280 of %s inside spaces', (character) => {
    expect(getErrors(liftNoteFormSchema, { note: ` ${character.repeat(280)} ` })).toEqual({});
  });

  it('rejects 281 characters', () => {
    const errors = getErrors(liftNoteFormSchema, { note: 'a'.repeat(281) });
    expect(errors).toEqual({ note: 'Shorten the note to 280 characters' });
  });

  it('counts an emoji as one character', () => {
    expect(countCharacters('ok 💪')).toBe(4);
  });

  it('does not count surrounding spaces', () => {
    expect(countCharacters(' ok ')).toBe(2);
  });
});

describe('area note', () => {
  it.each([
    [0, { note: 'Write a note first' }],
    [1000, {}],
    [1001, { note: 'Shorten the note to 1000 characters' }],
  ])('with %d characters and a space has errors %j', (length, expectedErrors) => {
    const note = `${'a'.repeat(length)} `;
    expect(getErrors(areaNoteFormSchema, { note })).toEqual(expectedErrors);
  });
});

describe('area form', () => {
  it.each([
    [{}, {}],
    [{ openedOn: '2019-06-30' }, {}],
    [{ openedOn: '2027-01-09' }, { openedOn: "The date can't be in the future" }],
    [{ severity: null }, { severity: 'Choose how the area looks' }],
  ])('with %j has errors %j', (fields, expectedErrors) => {
    const values = { severity: 'mild', openedOn: TODAY_KEY, note: '', ...fields };
    expect(getErrors(createAreaFormSchema(TODAY_KEY), values)).toEqual(expectedErrors);
  });
});

describe('severity form for a mild area', () => {
  it.each([
    ['mild', { severity: 'Choose a different level' }],
    ['watch', {}],
  ])('with %s has errors %j', (severity, expectedErrors) => {
    const errors = getErrors(createSeverityFormSchema('mild'), { severity, note: '' });
    expect(errors).toEqual(expectedErrors);
  });
});

describe('area correction form', () => {
  it.each([
    [{}, '2027-01-08', undefined],
    [{}, '2027-01-09', "The date can't be in the future"],
    [{ openedOn: '2027-01-09' }, '2027-01-09', undefined],
    [{ resolvedOn: '2027-01-06' }, '2027-01-06', undefined],
    [{ resolvedOn: '2027-01-06' }, '2027-01-07', "The date can't be after the area was resolved"],
  ])('for area %j and openedOn %s has error %s', (fields, openedOn, expectedMessage) => {
    const schema = createAreaCorrectionFormSchema(createSkinArea(fields), TODAY_KEY);
    expect(getErrors(schema, { pointId: 'coccyx', openedOn }).openedOn).toBe(expectedMessage);
  });
});

describe('backdated lift form', () => {
  const schema = createBackdatedLiftFormSchema(() => getInstant('10:00'));

  it('combines the local day and time', () => {
    setTimeZone('Asia/Kolkata');
    const values = schema.parse({ dayKey: '2027-01-07', timeOfDay: '00:15', note: ' ' });
    expect(values).toEqual({ at: Date.parse('2027-01-06T18:45Z'), note: null });
  });

  it.each([
    ['10:00', {}],
    ['10:01', { timeOfDay: "The time can't be in the future" }],
  ])('at 10:00 with %s has errors %j', (timeOfDay, expectedErrors) => {
    expect(getErrors(schema, { dayKey: TODAY_KEY, timeOfDay, note: '' })).toEqual(expectedErrors);
  });
});

describe('daily goal', () => {
  it.each([
    ['1', 1],
    ['200', 200],
    [' 25 ', 25],
    ['025', 25],
    ['25.', 25],
    ['２５', 25],
    ['٢٥', 25],
    ['۲۵', 25],
  ])('parses %j as %d', (dailyGoal, expectedGoal) => {
    expect(dailyGoalFormSchema.parse({ dailyGoal })).toEqual({ dailyGoal: expectedGoal });
  });

  it.each(['', ' ', '.', '0', '201', '-5', '2.5', '2,5', '1e2', '0x10', '2 5', 'ten'])(
    'rejects %j',
    (dailyGoal) => {
      const errors = getErrors(dailyGoalFormSchema, { dailyGoal });
      expect(errors).toEqual({ dailyGoal: 'Enter a whole number from 1 to 200' });
    },
  );
});

describe('delete confirmation', () => {
  it.each(['DELETE', 'delete', ' Delete ', 'Delete.', 'Delete. ', 'ＤＥＬＥＴＥ'])(
    'accepts %j',
    (confirmation) => {
      expect(getErrors(deleteDataFormSchema, { confirmation })).toEqual({});
    },
  );

  it.each(['', 'DELET', 'DELETED', "don't delete", 'DEL ETE', 'Delete?', '.delete'])(
    'rejects %j',
    (confirmation) => {
      const errors = getErrors(deleteDataFormSchema, { confirmation });
      expect(errors).toEqual({ confirmation: 'Type the word DELETE to go ahead' });
    },
  );
});
