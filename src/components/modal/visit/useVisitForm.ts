import {useState} from 'react';
import type {Locale} from '../../../domain/dataset/datasetSchema';
import {createVisit, getVisitDates, getVisitId} from '../../../domain/saved/visitRules';
import {useTimeContext} from '../../../hooks/dataset/useTimeContext';
import {useAppDispatch, useAppSelector} from '../../../hooks/redux/reduxHooks';
import {selectVisitsById} from '../../../provider/redux/slices/visitsSlice';
import {saveVisit} from '../../../provider/redux/thunks/visitThunks';
import {showToast} from '../../layout/toasts';

/** What the user has entered. An absent field shows its default. */
interface VisitDraft {
  date?: string;
  note?: string;
  status?: 'saveFailed' | 'confirmingDiscard';
}

export function useVisitForm(locale: Locale, onClose: () => void) {
  const dispatch = useAppDispatch();
  const timeContext = useTimeContext();
  const [draft, setDraft] = useState<VisitDraft>({});

  const dates = getVisitDates(locale, timeContext);
  const date = draft.date ?? dates.today;
  const existingVisit = useAppSelector(state => selectVisitsById(state)[getVisitId(locale.id, date)]);
  const savedNote = existingVisit?.note ?? '';
  const note = draft.note ?? savedNote;
  const visit = createVisit(locale, date, note, timeContext);

  const updateDraft = (changes: VisitDraft) => setDraft({...draft, status: undefined, ...changes});

  const closeForm = () => {
    setDraft({});
    onClose();
  };

  const requestClose = () => (note.trim() === savedNote ? closeForm() : updateDraft({status: 'confirmingDiscard'}));

  const submitForm = () => {
    if (!visit) {
      return;
    }
    try {
      dispatch(saveVisit(visit));
      closeForm();
      showToast(existingVisit ? 'Visit updated' : 'Visit saved');
    } catch (error) {
      console.warn('Visit write failed', error);
      updateDraft({status: 'saveFailed'});
    }
  };

  return {
    dates,
    date,
    note,
    status: draft.status,
    isFutureDate: visit === undefined,
    isEditing: existingVisit !== undefined,
    updateDraft,
    submitForm,
    requestClose,
    closeForm,
  };
}
