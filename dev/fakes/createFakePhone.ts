import {createFakeAppearance} from './createFakeAppearance';
import {createFakeCalendar} from './createFakeCalendar';
import {createFakeDevice} from './createFakeDevice';
import {createFakeExternalApps} from './createFakeExternalApps';
import {createFakeLocation} from './createFakeLocation';
import {createFakeNotifier} from './createFakeNotifier';

/** The fake services that the preview and the tests share. */
export function createFakePhone(nowMs: number) {
  const device = createFakeDevice(nowMs);

  return {
    appearance: createFakeAppearance(),
    calendar: createFakeCalendar(),
    device,
    externalApps: createFakeExternalApps(),
    location: createFakeLocation(device),
    notifier: createFakeNotifier(),
  };
}

export type FakePhone = ReturnType<typeof createFakePhone>;
