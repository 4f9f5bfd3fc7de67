import { fillField, tapControls } from '../helpers/steps';
import type { ScreenStates } from './screenState';

const openAreaForm = tapControls('Body Map', 'Right shoulder blade', 'Log new area');
const openActiveArea = tapControls('Body Map', 'Sacrum', 'Mild');

export const BODY_MAP_STATES: ScreenStates = {
  'body map': { steps: [tapControls('Body Map')], expectedText: '2 active areas' },
  'body map front without areas': {
    scenario: 'empty',
    steps: [tapControls('Body Map', 'Front')],
    expectedText: 'Left knee',
  },
  'body map with four areas on one point': {
    scenario: 'long-content',
    steps: [tapControls('Body Map')],
    expectedText: 'Seek medical attention',
  },
  'skin check toast': {
    steps: [tapControls('Body Map', 'Log check')],
    expectedText: 'Skin check logged',
  },
  'skin check sheet': {
    steps: [tapControls('Body Map', '2 active areas')],
    expectedText: 'Remove check',
  },
  'point sheet': {
    steps: [tapControls('Body Map', 'Right sit bone')],
    expectedText: 'Since 7 Jan',
  },
  'point sheet without areas': {
    steps: [tapControls('Body Map', 'Tailbone')],
    expectedText: 'No active areas here',
  },
  'point sheet with four areas': {
    scenario: 'long-content',
    steps: [tapControls('Body Map', 'Right shoulder blade')],
    expectedText: '401 days',
  },
  'area form': {
    steps: [tapControls('Body Map', 'Left heel', 'Log new area', 'Mild')],
    expectedText: 'How does it look?',
  },
  'area form without a severity': {
    steps: [openAreaForm, tapControls('Save')],
    expectedText: 'Choose how the area looks',
  },
  'area form with a note that is too long': {
    steps: [
      openAreaForm,
      tapControls('Severe'),
      fillField('Note (optional)', 'Warm and firm. '.repeat(67)),
    ],
    expectedText: 'Shorten the note to 1000 characters',
  },
  'area form with a future date': {
    steps: [
      openAreaForm,
      tapControls('First noticed'),
      fillField('First noticed date', '2027-02-01'),
      tapControls('Done'),
    ],
    expectedText: "The date can't be in the future",
  },
  'area form with a save error': {
    scenario: 'write-failure',
    steps: [openAreaForm, tapControls('Mild', 'Save')],
    expectedText: "Couldn't save, try again",
  },
  'date picker': { steps: [openAreaForm, tapControls('First noticed')], expectedText: 'Cancel' },
  'area detail': { steps: [openActiveArea], expectedText: 'Active since 4 Jan' },
  'area detail with the longest note': {
    scenario: 'long-content',
    steps: [tapControls('Body Map', 'Right shoulder blade', 'Severe')],
    expectedText: 'First noticed as Severe',
  },
  'area detail with earlier notes': {
    scenario: 'many-notes',
    steps: [openActiveArea],
    expectedText: 'Show earlier notes',
  },
  'area detail when resolved': {
    steps: [tapControls('History', 'Skin', 'Left hip')],
    expectedText: 'Reopen',
  },
  'resolve dialog': {
    steps: [openActiveArea, tapControls('Mark resolved')],
    expectedText: 'Mark this area resolved?',
  },
  'delete area dialog': {
    steps: [openActiveArea, tapControls('Delete area')],
    expectedText: 'Delete this area?',
  },
  'area note sheet without a note': {
    steps: [openActiveArea, tapControls('Add note', 'Save')],
    expectedText: 'Write a note first',
  },
  'severity form with an unchanged level': {
    steps: [openActiveArea, tapControls('Change severity', 'Save')],
    expectedText: 'Choose a different level',
  },
  'area correction form': {
    steps: [openActiveArea, tapControls('Correct place or date')],
    expectedText: 'The correction is recorded',
  },
};
