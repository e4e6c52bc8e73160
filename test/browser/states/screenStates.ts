import {ASSISTANT_STATES} from './assistantStates';
import {FAILURE_STATES} from './failureStates';
import {LAUNCH_STATES} from './launchStates';
import {LOCALE_STATES} from './localeStates';
import {MAP_STATES} from './mapStates';
import {NEARBY_STATES} from './nearbyStates';
import {SAVED_STATES} from './savedStates';
import {SETTINGS_STATES} from './settingsStates';

export const SCREEN_STATES = [
  ...LAUNCH_STATES,
  ...MAP_STATES,
  ...NEARBY_STATES,
  ...LOCALE_STATES,
  ...ASSISTANT_STATES,
  ...SAVED_STATES,
  ...SETTINGS_STATES,
  ...FAILURE_STATES,
];
