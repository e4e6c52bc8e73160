import fc from 'fast-check';
import {createDataset, offsetTables} from '../../../../test/fixtures/datasetFixtures';
import {LUNA, MABINI} from '../../../../test/fixtures/testLocales';
import {createTestServices} from '../../../../test/support/createTestServices';
import {openTestStore} from '../../../../test/support/openTestStore';
import {createReminder} from '../../../domain/reminder/reminderRules';
import {openUserStorage} from '../../../storage/user/openUserStorage';
import {selectFavoritesByLocaleId} from '../slices/favoritesSlice';
import {selectRemindersById} from '../slices/remindersSlice';
import {refreshDataset} from './datasetThunks';
import {removeFavorite, restoreFavorite} from './favoriteThunks';
import {deleteReminder, restoreReminder, saveReminder, setReminderEnabled} from './reminderThunks';

const TARGETS = [MABINI, LUNA].flatMap(locale => locale.schedules.map(schedule => ({locale, schedule})));
const LOCALE_LISTS = [[MABINI, LUNA], [{...MABINI, schedules: MABINI.schedules.slice(1)}, LUNA], [MABINI], [LUNA]];

function publishLocales({datasetHost}, locales) {
  datasetHost.publishText(
    JSON.stringify({...createDataset(locales), timezones: {'Asia/Manila': offsetTables['Asia/Manila']}}),
  );
}

const OPERATIONS = {
  save: ({store}, {reminder}) => store.dispatch(saveReminder(reminder)),
  pause: ({store}, {reminder}) => store.dispatch(setReminderEnabled(reminder.id, false)),
  resume: ({store}, {reminder}) => store.dispatch(setReminderEnabled(reminder.id, true)),
  async delete({store, undoActions}, {reminder}) {
    const savedReminder = selectRemindersById(store.getState())[reminder.id];
    if (savedReminder) {
      await store.dispatch(deleteReminder(reminder.id));
      undoActions.push(restoreReminder(savedReminder));
    }
  },
  async removeFavorite({store, undoActions}, {reminder}) {
    const favorite = selectFavoritesByLocaleId(store.getState())[reminder.localeId];
    if (favorite) {
      undoActions.push(restoreFavorite(favorite, await store.dispatch(removeFavorite(favorite.localeId))));
    }
  },
  undo: ({store, undoActions}) => undoActions.length > 0 && store.dispatch(undoActions.pop()),
  refresh({store, services}, {locales}) {
    publishLocales(services, locales);
    return store.dispatch(refreshDataset());
  },
};

const operationArbitrary = fc.record({
  name: fc.constantFrom('save', ...Object.keys(OPERATIONS)),
  reminder: fc
    .tuple(fc.constantFrom(...TARGETS), fc.constantFrom(15, 30, 60, 120))
    .map(args => createReminder(...args)),
  locales: fc.constantFrom(...LOCALE_LISTS),
});

/** The operations of one step run concurrently. */
const stepArbitrary = fc.record({
  operations: fc.array(operationArbitrary, {minLength: 1, maxLength: 3}),
  restartsAfter: fc.boolean(),
});

const getLeadMinutesById = records => Object.fromEntries(records.map(({id, leadMinutes}) => [id, leadMinutes]));

it('scheduled notifications always equal the enabled, active reminders', async () => {
  jest.spyOn(console, 'warn').mockImplementation();

  const property = fc.asyncProperty(fc.array(stepArbitrary, {minLength: 10, maxLength: 25}), async steps => {
    const services = createTestServices();
    publishLocales(services, [MABINI, LUNA]);
    const context = {services, store: await openTestStore(services), undoActions: []};

    for (const {operations, restartsAfter} of steps) {
      await Promise.all(operations.map(operation => OPERATIONS[operation.name](context, operation)));

      const storedReminders = openUserStorage(services.storage).reminders.readAll();
      const expectedReminders = storedReminders.filter(({enabled, status}) => enabled && status === 'active');
      expect(getLeadMinutesById([...services.notifier.scheduledById.values()])).toEqual(
        getLeadMinutesById(expectedReminders),
      );

      if (restartsAfter) {
        context.store = await openTestStore(services);
      }
    }
  });

  await fc.assert(property, {seed: 20270108, numRuns: 60});
});
