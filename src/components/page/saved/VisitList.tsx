import {useMemo} from 'react';
import {groupVisitsByMonth} from '../../../domain/saved/groupVisitsByMonth';
import type {Visit} from '../../../domain/saved/savedRecords';
import {formatCalendarDate} from '../../../domain/time/timeFormats';
import {useAppDispatch, useAppSelector} from '../../../hooks/redux/reduxHooks';
import {selectVisits} from '../../../provider/redux/slices/visitsSlice';
import {deleteVisit, saveVisit} from '../../../provider/redux/thunks/visitThunks';
import {runWithErrorToast, showUndoToast} from '../../layout/toasts';
import {LeadingFigure} from '../../section/LeadingFigure';
import {SectionedList} from '../../section/SectionedList';
import {RecordRow} from './RecordRow';
import {SavedEmptyState} from './SavedEmptyState';
import {SWIPE_HINT, SwipeToDeleteRow} from './SwipeToDeleteRow';

function VisitRow({visit}: {visit: Visit}) {
  const dispatch = useAppDispatch();
  const {id, visitedOn, localeName, localeCity, note} = visit;

  const deleteWithUndo = () =>
    runWithErrorToast(() => {
      dispatch(deleteVisit(id));
      showUndoToast('Visit deleted', () => dispatch(saveVisit(visit)));
    });

  return (
    <SwipeToDeleteRow key={id} name={`visit to ${localeName}`} onDelete={deleteWithUndo}>
      <RecordRow
        reference={visit}
        leading={
          <LeadingFigure figure={formatCalendarDate(visitedOn, 'd')} caption={formatCalendarDate(visitedOn, 'MMM')} />
        }
        leadingLabel={`visited ${formatCalendarDate(visitedOn)}`}
        subtitle={localeCity}
        note={note}
      />
    </SwipeToDeleteRow>
  );
}

export function VisitList() {
  const visits = useAppSelector(selectVisits);
  const sections = useMemo(
    () => groupVisitsByMonth(visits).map((month, index) => (index === 0 ? {...month, note: SWIPE_HINT} : month)),
    [visits],
  );

  if (visits.length === 0) {
    return (
      <SavedEmptyState
        icon="check-bold"
        title="No visits recorded"
        message="After you attend a service, open its locale and tap Mark visited."
      />
    );
  }
  return (
    <SectionedList
      sections={sections}
      getItemKey={visit => visit.id}
      renderItem={visit => <VisitRow visit={visit} />}
    />
  );
}
