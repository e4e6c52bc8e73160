import {createLocale} from '../../../../test/fixtures/datasetFixtures';
import {LUNA, MABINI, SAKURA, TEST_LOCALES} from '../../../../test/fixtures/testLocales';
import {createTestServices, failAllWrites} from '../../../../test/support/createTestServices';
import {openTestStore} from '../../../../test/support/openTestStore';
import {createReminder} from '../../../domain/reminder/reminderRules';
import {openUserStorage} from '../../../storage/user/openUserStorage';
import {refreshDataset} from './datasetThunks';
import {deleteReminder, saveReminder} from './reminderThunks';

const createFirstServiceReminder = (locale, leadMinutes = 30) =>
  createReminder({locale, schedule: locale.schedules[0]}, leadMinutes);

const MABINI_REMINDER = createFirstServiceReminder(MABINI);

let services;
let store;

const listNotifications = () => [...services.notifier.scheduledById.values()];
const readStoredReminders = () => openUserStorage(services.storage).reminders.readAll();
const readStoredFavorites = () => openUserStorage(services.storage).favorites.readAll();

async function refreshToLocales(locales) {
  services.datasetHost.publishLocales(locales);
  await store.dispatch(refreshDataset());
}

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  services = createTestServices();
  store = await openTestStore(services);
});

describe('saveReminder', () => {
  it('schedules a notification that names the start time', async () => {
    await store.dispatch(saveReminder(MABINI_REMINDER));

    expect(listNotifications()).toMatchObject([
      {
        title: 'Worship service – Mabini',
        body: 'Starts Wednesday, 7:30 PM (Manila time) · Filipino',
        localeId: 'mabini',
      },
    ]);
  });

  it('makes the locale a favorite', async () => {
    await store.dispatch(saveReminder(MABINI_REMINDER));

    expect(readStoredFavorites()).toMatchObject([{localeId: 'mabini'}]);
  });

  it('keeps one reminder per service', async () => {
    await store.dispatch(saveReminder(MABINI_REMINDER));
    await store.dispatch(saveReminder(createFirstServiceReminder(MABINI, 120)));

    expect(readStoredReminders()).toMatchObject([{leadMinutes: 120}]);
    expect(listNotifications()).toMatchObject([{time: '17:30'}]);
  });

  it('saves nothing, not even the favorite, when permission is denied', async () => {
    services.notifier.hasPermission = false;

    expect(await store.dispatch(saveReminder(MABINI_REMINDER))).toBe('denied');
    expect([...readStoredReminders(), ...readStoredFavorites(), ...listNotifications()]).toEqual([]);
  });

  it('refuses a 65th reminder', async () => {
    const locales = Array.from({length: 65}, (_, index) => createLocale({id: String(index)}));
    await refreshToLocales(locales);

    const results = await Promise.all(
      locales.map(locale => store.dispatch(saveReminder(createFirstServiceReminder(locale)))),
    );

    expect(results.slice(-2)).toEqual(['saved', 'limitReached']);
    expect(listNotifications()).toHaveLength(64);
  });

  it('stores nothing when scheduling fails', async () => {
    jest.spyOn(services.notifier, 'scheduleWeekly').mockRejectedValue(new Error('Alarm rejected'));

    await expect(store.dispatch(saveReminder(MABINI_REMINDER))).rejects.toThrow('Alarm rejected');
    expect([...readStoredReminders(), ...readStoredFavorites()]).toEqual([]);
  });

  it('cancels the notification when the write fails', async () => {
    failAllWrites(services);

    await expect(store.dispatch(saveReminder(MABINI_REMINDER))).rejects.toThrow('No space left');
    expect(listNotifications()).toEqual([]);
  });
});

describe('with a saved reminder', () => {
  beforeEach(() => store.dispatch(saveReminder(MABINI_REMINDER)));

  it('restores the previous notification when an edit cannot be written', async () => {
    failAllWrites(services);

    await expect(store.dispatch(saveReminder(createFirstServiceReminder(MABINI, 120)))).rejects.toThrow();
    expect(listNotifications()).toMatchObject([{time: '19:00'}]);
  });

  it('keeps the notification when a deletion cannot be written', async () => {
    failAllWrites(services);

    await expect(store.dispatch(deleteReminder(MABINI_REMINDER.id))).rejects.toThrow();
    expect(listNotifications()).toHaveLength(1);
  });

  it('orphans it and cancels its notification when a refresh removes the service', async () => {
    await refreshToLocales([{...MABINI, schedules: MABINI.schedules.slice(1)}]);

    expect(readStoredReminders()).toMatchObject([{status: 'orphaned'}]);
    expect(listNotifications()).toEqual([]);
  });

  it('reactivates it when the service returns', async () => {
    await refreshToLocales([LUNA]);
    await refreshToLocales(TEST_LOCALES);

    expect(readStoredReminders()).toMatchObject([{status: 'active'}]);
    expect(listNotifications()).toHaveLength(1);
  });

  it('keeps its notification while no dataset is readable', async () => {
    services.storage.stores.get('dataset-a').clear();
    services.device.isOnline = false;

    await openTestStore(services);

    expect(listNotifications()).toHaveLength(1);
  });

  it('schedules next week’s notification at a launch after the service', async () => {
    services.notifier.scheduledById.clear();
    services.device.nowMs = Date.parse('2027-01-06T21:00+08:00');

    await openTestStore(services);

    expect(listNotifications()).toMatchObject([{firstFireMs: Date.parse('2027-01-13T19:00+08:00')}]);
  });

  it('cancels at launch a notification whose record is gone', async () => {
    services.storage.stores.get('user').clear();

    await openTestStore(services);

    expect(listNotifications()).toEqual([]);
  });
});

it('keeps a notification after a fallback to an older dataset that lacks its service', async () => {
  const newLocale = createLocale({id: 'new'});
  await refreshToLocales([newLocale]);
  await store.dispatch(saveReminder(createFirstServiceReminder(newLocale)));
  services.storage.stores.get('dataset-b').clear();
  services.device.isOnline = false;

  await openTestStore(services);

  expect(listNotifications()).toHaveLength(1);
});

it('keeps a reminder on the locale’s clock when the phone changes zone', async () => {
  services.device.regionalSettings.timezone = 'America/Los_Angeles';
  await store.dispatch(saveReminder(createFirstServiceReminder(SAKURA)));

  services.device.regionalSettings.timezone = 'Asia/Tokyo';
  await openTestStore(services);

  expect(listNotifications()).toMatchObject([
    {timezone: 'Asia/Tokyo', time: '09:30', firstFireMs: Date.parse('2027-01-10T00:30Z')},
  ]);
});
