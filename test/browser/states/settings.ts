import { failTestReminder, fillField, tapControls } from '../helpers/steps';
import type { ScreenStates } from './screenState';

const sendTestReminder = tapControls('Settings', 'Send a test reminder');

export const SETTINGS_STATES: ScreenStates = {
  settings: { steps: [tapControls('Settings')], expectedText: 'Remind me every' },
  'settings with every option on': {
    scenario: 'long-content',
    steps: [tapControls('Settings')],
    expectedText: 'In quiet hours, so it comes at',
  },
  'settings with a short waking time': {
    scenario: 'short-waking-time',
    steps: [tapControls('Settings')],
    expectedText: '07:20',
  },
  'time picker': { steps: [tapControls('Settings', 'Start')], expectedText: 'Cancel' },
  'equal quiet hours toast': {
    steps: [
      tapControls('Settings', 'Start'),
      fillField('Start time', '07:00'),
      tapControls('Done'),
    ],
    expectedText: "Quiet hours can't start and end at the same time",
  },
  'test reminder toast': { steps: [sendTestReminder], expectedText: 'A test reminder will arrive' },
  'test reminder toast without permission': {
    scenario: 'channel-blocked',
    steps: [sendTestReminder],
    expectedText: 'Notifications are off',
  },
  'test reminder toast after a failure': {
    steps: [failTestReminder, sendTestReminder],
    expectedText: "Couldn't send the test, try again",
  },
  'daily goal sheet with an invalid number': {
    steps: [
      tapControls('Settings', 'Daily goal 30'),
      fillField('Lifts a day', '201'),
      tapControls('Save'),
    ],
    expectedText: 'Enter a whole number from 1 to 200',
  },
  'severity descriptions': {
    steps: [tapControls('Settings', 'Severity descriptions')],
    expectedText: 'On darker skin',
  },
  disclaimer: {
    steps: [tapControls('Settings', 'Disclaimer')],
    expectedText: 'You accepted this on',
  },
  'delete all data without confirmation': {
    steps: [tapControls('Settings', 'Delete all data', 'Delete everything')],
    expectedText: 'Type the word DELETE to go ahead',
  },
};
