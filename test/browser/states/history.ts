import { delayReads, fillField, tapControls } from '../helpers/steps';
import type { ScreenStates } from './screenState';

const openSummary = tapControls('History', 'Summary');
const openBackdatedLift = tapControls('History', 'Add an earlier lift');

export const HISTORY_STATES: ScreenStates = {
  'lift log': { steps: [tapControls('History')], expectedText: 'Side lean, both sides' },
  'lift log without lifts': {
    scenario: 'empty',
    steps: [tapControls('History')],
    expectedText: 'Each lift you log appears here',
  },
  'lift log with the longest note': {
    scenario: 'long-content',
    steps: [tapControls('History')],
    expectedText: 'Leaned to each side',
  },
  'lift log with a damaged day': {
    scenario: 'damaged-history',
    steps: [tapControls('History')],
    expectedText: 'Tap to repair',
  },
  'lift log with an unreadable day': {
    scenario: 'unreadable-history',
    steps: [tapControls('History')],
    expectedText: "Couldn't read lifts on 27 December",
  },
  'repair dialog': {
    scenario: 'damaged-history',
    steps: [tapControls('History', 'Lifts on 27 December are damaged')],
    expectedText: 'Repair 27 December',
  },
  'lift sheet': { steps: [tapControls('History', '15:20')], expectedText: 'Delete lift' },
  'lift sheet with the longest note': {
    scenario: 'long-content',
    steps: [tapControls('History', '10:48\\sAM')],
    expectedText: 'Edit note',
  },
  'delete lift dialog': {
    steps: [tapControls('History', '15:20', 'Delete lift')],
    expectedText: 'Delete this lift?',
  },
  'earlier lift form': { steps: [openBackdatedLift], expectedText: 'Note (optional)' },
  'earlier lift form with a future time': {
    steps: [
      openBackdatedLift,
      tapControls('Time'),
      fillField('Time time', '18:00'),
      tapControls('Done'),
    ],
    expectedText: "The time can't be in the future",
  },
  'skin log': {
    scenario: 'overdue',
    steps: [tapControls('History', 'Skin')],
    expectedText: 'Resolved',
  },
  'skin log without areas': {
    scenario: 'empty',
    steps: [tapControls('History', 'Skin')],
    expectedText: 'No skin areas yet',
  },
  'skin log with the longest content': {
    scenario: 'long-content',
    steps: [tapControls('History', 'Skin')],
    expectedText: '401 days',
  },
  summary: { steps: [openSummary], expectedText: 'Lifts logged' },
  'summary without data': {
    scenario: 'empty',
    steps: [openSummary, tapControls('7 days')],
    expectedText: '2 Jan – 8 Jan',
  },
  'summary of 90 days': {
    scenario: 'long-content',
    steps: [openSummary, tapControls('90 days')],
    expectedText: '11 Oct – 8 Jan',
  },
  'summary while loading': {
    steps: [delayReads, openSummary, (page) => page.getByRole('progressbar').waitFor()],
    expectedText: '90 days',
  },
  'summary that is incomplete': {
    scenario: 'unreadable-history',
    steps: [openSummary],
    expectedText: "Some days couldn't be read",
  },
};
