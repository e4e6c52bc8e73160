import {createEntityAdapter, createSelector, createSlice, type EntityState} from '@reduxjs/toolkit';
import type {Visit} from '../../../domain/saved/savedRecords';

const adapter = createEntityAdapter<Visit>();

export const createVisitsState = (visits: Visit[]) => adapter.getInitialState(undefined, visits);

export const visitsSlice = createSlice({
  name: 'visits',
  initialState: createVisitsState([]),
  reducers: {visitSaved: adapter.setOne, visitRemoved: adapter.removeOne},
});

export const {visitSaved, visitRemoved} = visitsSlice.actions;

const selectors = adapter.getSelectors((state: {visits: EntityState<Visit, string>}) => state.visits);

function compareNewestFirst(first: Visit, second: Visit): number {
  if (first.visitedOn !== second.visitedOn) {
    return first.visitedOn > second.visitedOn ? -1 : 1;
  }
  return Date.parse(second.createdAt) - Date.parse(first.createdAt);
}

export const selectVisitsById = selectors.selectEntities;

/** Returns the most recent visit first. */
export const selectVisits = createSelector(selectors.selectAll, visits => [...visits].sort(compareNewestFirst));
