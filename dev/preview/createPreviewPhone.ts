import {MS_PER_MINUTE} from '../../src/domain/time/timeUnits';
import {createFakePhone, type FakePhone} from '../fakes/createFakePhone';
import type {Scenario} from './scenarioSchema';

const CLOCK_INTERVAL_MS = 250;
const LOCATION_TIMEOUT_MS = 2000;
const APPROXIMATE_ACCURACY_M = 3000;
const EXPIRED_FIX_AGE_MS = 45 * MS_PER_MINUTE;
const LOCATION_PROMPT_KEY = 'hasPromptedForLocation';
const CALENDAR_RESULTS = {granted: 'added', denied: 'denied', missing: 'noCalendar'} as const;

/** Advances the fake clock in real time, and treats a return to the browser tab as a return to the foreground. */
function connectClock({device}: FakePhone): void {
  const clockOffsetMs = device.nowMs - Date.now();
  const updateClock = () => {
    const previousMinute = Math.floor(device.nowMs / MS_PER_MINUTE);
    device.nowMs = Date.now() + clockOffsetMs;
    if (Math.floor(device.nowMs / MS_PER_MINUTE) !== previousMinute) {
      device.emitMinuteTick();
    }
  };

  setInterval(updateClock, CLOCK_INTERVAL_MS);
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) {
      updateClock();
      device.emitForeground();
    }
  });
}

function connectColorScheme({appearance}: FakePhone): void {
  const darkSchemeQuery = matchMedia('(prefers-color-scheme: dark)');
  const updateScheme = () => appearance.setSystemScheme(darkSchemeQuery.matches ? 'dark' : 'light');
  darkSchemeQuery.addEventListener('change', updateScheme);
  updateScheme();
}

function connectNetwork({device}: FakePhone, scenario: Scenario): void {
  device.isOnline = scenario.network === 'online';
  addEventListener('online', () => device.setOnline(scenario.network === 'online'));
  addEventListener('offline', () => device.setOnline(false));
}

function configureLocation({location}: FakePhone, scenario: Scenario): void {
  location.position = scenario.position;
  location.promptResult = scenario.location === 'denied' ? 'denied' : 'granted';

  // As on a phone, the answer to the prompt outlives a restart.
  if (localStorage.getItem(LOCATION_PROMPT_KEY)) {
    location.permission = location.promptResult;
  }
  const requestPermission = location.requestPermission.bind(location);
  location.requestPermission = () => {
    localStorage.setItem(LOCATION_PROMPT_KEY, 'true');
    return requestPermission();
  };

  if (scenario.location === 'approximate') {
    location.accuracyM = APPROXIMATE_ACCURACY_M;
  } else if (scenario.location === 'expired') {
    location.fixAgeMs = EXPIRED_FIX_AGE_MS;
  } else if (scenario.location === 'pending') {
    location.getFix = () => new Promise(() => {});
  } else if (scenario.location === 'timeout') {
    location.getFix = () => new Promise(resolve => setTimeout(() => resolve(undefined), LOCATION_TIMEOUT_MS));
  }
}

function configureNotifier({notifier}: FakePhone, scenario: Scenario): void {
  notifier.hasPermission = scenario.notifications !== 'denied';
  notifier.allowsExactAlarms = scenario.notifications !== 'inexact';
  if (scenario.notifications === 'failing') {
    notifier.scheduleWeekly = ({id}) => Promise.reject(new Error(`Cannot schedule notification "${id}"`));
  }
}

/** Returns the fake phone in the state that scenario describes, driven by the browser's clock and settings. */
export function createPreviewPhone(scenario: Scenario): FakePhone {
  const phone = createFakePhone(scenario.now);
  phone.device.regionalSettings.timezone = scenario.timezone;
  phone.device.regionalSettings.usesMetricSystem = scenario.units === 'metric';
  phone.calendar.result = CALENDAR_RESULTS[scenario.calendar];

  connectClock(phone);
  connectColorScheme(phone);
  connectNetwork(phone, scenario);
  configureLocation(phone, scenario);
  configureNotifier(phone, scenario);
  return phone;
}
