import { failWrites, tapControls } from '../helpers/steps';
import type { ScreenStates } from './screenState';

export const LAUNCH_STATES: ScreenStates = {
  welcome: { scenario: 'first-launch', expectedText: 'I understand' },
  'welcome with a save error': {
    scenario: 'first-launch',
    steps: [failWrites, tapControls('I understand')],
    expectedText: "Couldn't save, try again",
  },
  'read error': { scenario: 'read-failure', expectedText: "Couldn't open your records" },
  recovery: { scenario: 'damaged-store', expectedText: 'Some saved data is damaged' },
  'recovery reset': {
    scenario: 'damaged-store',
    steps: [tapControls('Reset and delete all data')],
    expectedText: 'Type DELETE to confirm',
  },
  'update required': { scenario: 'newer-version', expectedText: 'Update Sitwell to continue' },
  crash: { scenario: 'crash', expectedText: 'Something went wrong' },
};
