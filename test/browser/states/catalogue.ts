import { BODY_MAP_STATES } from './bodyMap';
import { HISTORY_STATES } from './history';
import { LAUNCH_STATES } from './launch';
import { SETTINGS_STATES } from './settings';
import { TODAY_STATES } from './today';

/** Every screen, sheet, dialog, toast, banner, form error, empty state and error state. */
export const SCREEN_STATES = {
  ...LAUNCH_STATES,
  ...TODAY_STATES,
  ...BODY_MAP_STATES,
  ...HISTORY_STATES,
  ...SETTINGS_STATES,
};
