import {screen} from '@testing-library/react-native';
import {MABINI, SAKURA} from '../fixtures/testLocales';
import {renderApp, restartApp, runAndSettle} from '../support/renderApp';
import {
  addReminder,
  getLocaleRow,
  openLocale,
  openSavedList,
  pressButton,
  pressSwipeDelete,
  refreshData,
  selectOption,
  toggleSwitch,
} from '../support/userActions';

let services;

const listFireTimes = () =>
  [...services.notifier.scheduledById.values()].map(({weekday, time}) => `${weekday} ${time}`);

beforeEach(async () => {
  services = await renderApp();
});

describe('Reminder Editor', () => {
  it('says when the reminder rings, in the phone’s time too', async () => {
    await openLocale(SAKURA);
    await pressButton('Reminder');

    await selectOption('1 hour');

    expect(screen.getByText('Rings Sundays at 9:00 AM')).toBeOnTheScreen();
    expect(screen.getByText('Next: Sun, 9:00 AM (8:00 AM your time)')).toBeOnTheScreen();
  });

  it('leads to Settings when notifications are denied', async () => {
    services.notifier.hasPermission = false;
    await addReminder(MABINI);
    expect(screen.getByText('Enable notifications in Settings')).toBeOnTheScreen();

    await pressButton('Open Settings');

    expect(services.externalApps.openedUrls).toEqual(['app-settings:']);
  });

  it('reports a failure to schedule', async () => {
    jest.spyOn(services.notifier, 'scheduleWeekly').mockRejectedValue(new Error('Alarm rejected'));

    await addReminder(MABINI);

    expect(screen.getByText('Couldn’t save this change')).toBeOnTheScreen();
  });

  it('adds a reminder for a second service', async () => {
    await addReminder(MABINI);
    await pressButton('Reminder');
    await selectOption(/^Sunday, 10:00 AM/);

    await pressButton('Save reminder');

    expect(listFireTimes()).toEqual(['3 19:00', '0 09:30']);
  });

  it('deletes the selected service’s reminder', async () => {
    await addReminder(MABINI);
    await pressButton('Reminder');

    await pressButton('Delete');

    expect(listFireTimes()).toEqual([]);
  });
});

describe('Reminders list', () => {
  beforeEach(async () => {
    await addReminder(MABINI);
    await openSavedList('Reminders');
  });

  it('pauses a reminder with its switch', async () => {
    await toggleSwitch('Reminder for Mabini, Wednesday, 7:30 PM');

    expect(getLocaleRow('mabini')).toHaveTextContent(/Paused/);
    expect(listFireTimes()).toEqual([]);
  });

  it('schedules a deleted reminder again on Undo', async () => {
    await pressSwipeDelete('reminder for Mabini, Wednesday, 7:30 PM');
    expect(listFireTimes()).toEqual([]);

    await pressButton('Undo');

    expect(listFireTimes()).toEqual(['3 19:00']);
  });

  it.each([
    ['revoked permission', {hasPermission: false}, 'Your reminders can’t ring. Enable notifications in Settings'],
    ['inexact alarms', {allowsExactAlarms: false}, 'Reminders may ring late on this phone. Turn on exact alarms'],
    [
      'failed scheduling',
      {scheduleWeekly: () => Promise.reject(new Error())},
      'Some reminders couldn’t be scheduled. Retry',
    ],
  ])('warns about %s on return to the foreground', async (_, notifierState, expectedText) => {
    Object.assign(services.notifier, notifierState);

    await runAndSettle(services.device.emitForeground);

    expect(screen.getByRole('button', {name: expectedText})).toBeOnTheScreen();
  });
});

describe('a reminder whose service was removed', () => {
  beforeEach(async () => {
    await addReminder(MABINI);
    services.datasetHost.publishLocales([{...MABINI, schedules: MABINI.schedules.slice(1)}]);
    await refreshData();
    await openSavedList('Reminders');
  });

  it('is flagged in its row and on the Saved tab', () => {
    expect(getLocaleRow('mabini')).toHaveTextContent(/Service no longer listed/);
    expect(screen.getByTestId('tab-saved')).toHaveAccessibleName('Saved, 1 to review');
  });

  it('is replaced by a reminder for another service', async () => {
    await pressButton(/^Change/);

    await pressButton('Save reminder');

    expect(getLocaleRow('mabini')).toHaveAccessibleName('Mabini, Sunday, 10:00 AM, 30 min before · Filipino');
  });
});

it('moves an orphaned reminder to the closest service, and leaves the locale’s other reminder alone', async () => {
  await addReminder(MABINI);
  await pressButton('Reminder');
  await selectOption(/^Sunday, 10:00 AM/);
  await selectOption('15 min');
  await pressButton('Save reminder');
  const [wednesday, children, sunday] = MABINI.schedules;
  services.datasetHost.publishLocales([{...MABINI, schedules: [wednesday, children, {...sunday, startTime: '09:30'}]}]);
  await refreshData();
  await openSavedList('Reminders');

  await pressButton(/^Change/);
  await pressButton('Save reminder');

  expect(listFireTimes()).toEqual(['3 19:00', '0 09:15']);
});

it('opens Locale Detail when a notification is tapped', async () => {
  await runAndSettle(() => services.notifier.emitTap('sakura'));

  expect(screen.getByText('1-2-3 Sakura, Tokyo')).toBeOnTheScreen();
});

it('opens Locale Detail for the tap that launched the app', async () => {
  jest.spyOn(services.notifier, 'subscribeToTaps').mockImplementationOnce(listener => {
    listener('sakura');
    return () => {};
  });

  await restartApp(services);

  expect(screen.getByText('1-2-3 Sakura, Tokyo')).toBeOnTheScreen();
});
