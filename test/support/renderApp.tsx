import {act, render, screen} from '@testing-library/react-native';
import {App} from '../../src/App';
import {openUserStorage} from '../../src/storage/user/openUserStorage';
import {createTestServices, type TestServices} from './createTestServices';

/** Longer than any animation, and shorter than a toast or the download timeout. */
const SETTLE_DURATION_MS = 400;

beforeEach(() => {
  jest.useFakeTimers();
  // The app logs each failure that it handles, and many tests cause one.
  jest.spyOn(console, 'warn').mockImplementation();
});

export async function advanceTimers(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs action, then the renders, promises and timers that it causes. */
export async function runAndSettle(action: () => unknown = () => {}) {
  await act(async () => void action());
  // React renders when act ends, so timers that those renders start need a second pass.
  await advanceTimers(SETTLE_DURATION_MS);
  await advanceTimers(SETTLE_DURATION_MS);
}

export async function renderFreshInstall(services = createTestServices()) {
  render(<App services={services} />);
  await runAndSettle();
  return services;
}

/** Renders the app for a user who has passed the first-launch screens. It opens on Nearby. */
export function renderApp(services = createTestServices()) {
  openUserStorage(services.storage).writeSetting('onboardingStep', 'complete');
  return renderFreshInstall(services);
}

export function restartApp(services: TestServices) {
  screen.unmount();
  return renderFreshInstall(services);
}

export function resumeAppAt({device}: TestServices, now: string) {
  device.nowMs = Date.parse(now);
  return runAndSettle(device.emitForeground);
}

export function tickClockTo({device}: TestServices, now: string) {
  device.nowMs = Date.parse(now);
  return runAndSettle(device.emitMinuteTick);
}
