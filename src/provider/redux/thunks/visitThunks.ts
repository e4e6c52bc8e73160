import type {Visit} from '../../../domain/saved/savedRecords';
import type {AppThunk} from '../createAppStore';
import {selectVisitsById, visitRemoved, visitSaved} from '../slices/visitsSlice';

/** Adds visit, or updates the note of the visit that has its locale and date. Throws when the write fails. */
export function saveVisit(visit: Visit): AppThunk {
  return (dispatch, getState, {userStorage}) => {
    const {createdAt} = selectVisitsById(getState())[visit.id] ?? visit;
    const savedVisit = {...visit, createdAt};
    userStorage.visits.writeRecord(visit.id, savedVisit);
    dispatch(visitSaved(savedVisit));
  };
}

export function deleteVisit(visitId: string): AppThunk {
  return (dispatch, _, {userStorage}) => {
    userStorage.visits.removeRecord(visitId);
    dispatch(visitRemoved(visitId));
  };
}
