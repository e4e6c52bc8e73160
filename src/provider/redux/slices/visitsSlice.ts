import {createSelector, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Visit} from '../../../domain/saved/savedRecords';

/** Not an entity adapter: with 1,000 visits, filtering its list of ids on a removal takes most of a frame. */
type VisitsById = Record<string, Visit>;

export const createVisitsState = (visits: Visit[]): VisitsById =>
  Object.fromEntries(visits.map(visit => [visit.id, visit]));

export const visitsSlice = createSlice({
  name: 'visits',
  initialState: createVisitsState([]),
  reducers: {
    visitSaved(state, {payload: visit}: PayloadAction<Visit>) {
      state[visit.id] = visit;
    },
    visitRemoved(state, {payload: visitId}: PayloadAction<string>) {
      delete state[visitId];
    },
  },
});

export const {visitSaved, visitRemoved} = visitsSlice.actions;

export const selectVisitsById = (state: {visits: VisitsById}) => state.visits;

function compareNewestFirst(first: Visit, second: Visit): number {
  if (first.visitedOn !== second.visitedOn) {
    return first.visitedOn > second.visitedOn ? -1 : 1;
  }
  return Date.parse(second.createdAt) - Date.parse(first.createdAt);
}

/** Returns the most recent visit first. */
export const selectVisits = createSelector(selectVisitsById, visitsById =>
  Object.values(visitsById).sort(compareNewestFirst),
);
