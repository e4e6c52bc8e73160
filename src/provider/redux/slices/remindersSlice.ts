import {createEntityAdapter, createSelector, createSlice, type EntityState, type PayloadAction} from '@reduxjs/toolkit';
import type {Reminder} from '../../../domain/saved/savedRecords';
import {compareWeeklyStarts} from '../../../domain/schedule/weeklyOrder';

/** Why enabled reminders may not ring on time. */
export type DeliveryProblem = 'permissionRevoked' | 'schedulingFailed' | 'inexactAlarms';

interface RemindersState extends EntityState<Reminder, string> {
  deliveryProblem?: DeliveryProblem;
}

const adapter = createEntityAdapter<Reminder>({
  sortComparer: (first, second) => compareWeeklyStarts(first.service, second.service),
});

export const createRemindersState = (reminders: Reminder[]): RemindersState =>
  adapter.getInitialState(undefined, reminders);

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState: createRemindersState([]),
  reducers: {
    reminderSaved: adapter.setOne,
    reminderRemoved: adapter.removeOne,
    deliveryProblemChanged(state, action: PayloadAction<DeliveryProblem | undefined>) {
      state.deliveryProblem = action.payload;
    },
  },
});

export const {reminderSaved, reminderRemoved, deliveryProblemChanged} = remindersSlice.actions;

/** selectReminders returns them in weekly order. */
export const {selectAll: selectReminders, selectEntities: selectRemindersById} = adapter.getSelectors(
  (state: {reminders: RemindersState}) => state.reminders,
);

export const selectLocaleReminders = createSelector(
  [selectReminders, (_: unknown, localeId: string) => localeId],
  (reminders, localeId) => reminders.filter(reminder => reminder.localeId === localeId),
);

export const selectRemindersByStatus = createSelector(selectReminders, reminders => ({
  active: reminders.filter(({status}) => status === 'active'),
  orphaned: reminders.filter(({status}) => status === 'orphaned'),
}));
