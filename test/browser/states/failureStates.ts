import {createReminder} from '../../../src/domain/reminder/reminderRules';
import {USER_KEYS, USER_STORE} from '../../../src/storage/storageKeys';
import {createLocale, createSchedule} from '../../fixtures/datasetFixtures';
import type {PreviewPage} from '../support/PreviewPage';
import type {ScreenState} from './ScreenState';

/** Stores a Sunday reminder for each of localeIds, then restarts. */
async function restartWithReminders(app: PreviewPage, localeIds: string[]) {
  const entries = localeIds
    .map(id => createReminder({locale: createLocale({id}), schedule: createSchedule()}, 30))
    .map(reminder => [USER_KEYS.reminderPrefix + reminder.id, JSON.stringify(reminder)]);
  await app.page.evaluate(
    ([storeId, newEntries]) =>
      localStorage.setItem(storeId, JSON.stringify([...JSON.parse(localStorage[storeId]), ...newEntries])),
    [USER_STORE.id, entries],
  );
  await app.launchApp();
}

async function saveNearestReminder(app: PreviewPage) {
  await app.openNearbyLocale();
  await app.pressButton('Reminder');
  await app.pressButton('Save reminder');
}

export const FAILURE_STATES: ScreenState[] = [
  {
    name: 'reminder-failed',
    expectedText: 'has free storage',
    query: 'notifications=failing',
    reachState: saveNearestReminder,
  },
  {
    name: 'reminder-limit',
    expectedText: 'No room for another reminder',
    async reachState(app) {
      await restartWithReminders(
        app,
        Array.from({length: 64}, (_, index) => String(index)),
      );
      await saveNearestReminder(app);
    },
  },
  {
    name: 'reminder-no-schedule',
    expectedText: 'no service to remind you about',
    async reachState(app) {
      await restartWithReminders(app, ['montalban-foothills']);
      await app.openSavedList('Reminders');
      await app.pressButton(/^Change/);
    },
  },
  {
    name: 'reminders-unscheduled',
    expectedText: 'couldn’t be scheduled',
    async reachState(app) {
      await app.saveRecords(['']);
      await app.launchApp('notifications=failing');
      await app.openSavedList('Reminders');
    },
  },
  {
    name: 'visit-failed',
    expectedText: 'Couldn’t save this change',
    async reachState(app) {
      await app.launchApp('storage=full');
      await app.openNearbyLocale();
      await app.enterVisitNote('With family');
      await app.pressButton('Save visit');
    },
  },
];
