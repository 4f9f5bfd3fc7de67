import { advanceClock, fillField, tapControls } from '../helpers/steps';
import type { ScreenStates } from './screenState';

const openLiftNote = tapControls('Lift done', 'Add note');
const overrideQuietHours = tapControls("I'm still up", '1 hour');

export const TODAY_STATES: ScreenStates = {
  today: { expectedText: 'Next lift in' },
  'today without lifts': { scenario: 'empty', expectedText: 'No lifts yet today' },
  'today with the longest content': { scenario: 'long-content', expectedText: '2:00:00' },
  'today overdue': { scenario: 'overdue', expectedText: 'Lift overdue' },
  'today overdue by hours': {
    scenario: 'long-content',
    steps: [advanceClock(240)],
    expectedText: '+2:00:00',
  },
  'today before quiet hours': { scenario: 'late-evening', expectedText: 'Next reminder at 07:45' },
  'today in quiet hours': { scenario: 'quiet-hours', expectedText: 'Quiet hours until 07:00' },
  'today in quiet hours on a 12-hour clock': {
    scenario: 'long-content',
    steps: [advanceClock(720)],
    expectedText: 'Quiet hours until 7:00',
  },
  'today paused': { scenario: 'paused', expectedText: 'Paused until 16:30' },
  'today during a hold': {
    scenario: 'hold-timer',
    steps: [tapControls('Hold 1 min'), advanceClock(0.25)],
    expectedText: '00:45',
  },
  'today while still up': {
    scenario: 'quiet-hours',
    steps: [overrideQuietHours],
    expectedText: 'Still up until 06:40',
  },
  'banner for denied permission': { scenario: 'permission-denied', expectedText: 'Open settings' },
  'banner for undetermined permission': {
    scenario: 'permission-undetermined',
    expectedText: 'Allow notifications',
  },
  'banner for a blocked channel': {
    scenario: 'channel-blocked',
    expectedText: 'Lift notifications are blocked',
  },
  'banner for failed scheduling': {
    scenario: 'scheduling-failure',
    expectedText: "Couldn't schedule reminders",
  },
  'banner for a short waking time': {
    scenario: 'short-waking-time',
    expectedText: 'No reminders will come',
  },
  'undo toast': { steps: [tapControls('Lift done')], expectedText: 'Lift logged' },
  'save error toast': {
    scenario: 'write-failure',
    steps: [tapControls('Lift done')],
    expectedText: "Couldn't save, try again",
  },
  'reminder toast on another tab': {
    steps: [tapControls('Body Map'), advanceClock(22)],
    expectedText: 'Time for a pressure relief lift',
  },
  'pause sheet': { steps: [tapControls('Pause')], expectedText: 'Pause reminders' },
  'still-up sheet': {
    scenario: 'quiet-hours',
    steps: [tapControls("I'm still up")],
    expectedText: 'Keep reminders going from now',
  },
  'still-up sheet with an option that is too short': {
    scenario: 'long-content',
    steps: [advanceClock(720), tapControls("I'm still up")],
    expectedText: 'too short for a reminder',
  },
  'still-up sheet while still up': {
    scenario: 'quiet-hours',
    steps: [overrideQuietHours, tapControls('Still up until 06:40')],
    expectedText: 'Cancel staying up',
  },
  'lift note sheet': { steps: [openLiftNote], expectedText: '0 of 280' },
  'lift note that is too long': {
    steps: [openLiftNote, fillField('Note', 'Leaned forward. '.repeat(18))],
    expectedText: 'Shorten the note to 280 characters',
  },
  'discard dialog': {
    steps: [openLiftNote, fillField('Note', 'Side lean'), tapControls('Close')],
    expectedText: 'Discard changes?',
  },
};
