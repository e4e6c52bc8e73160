import {useRef, useState} from 'react';
import styled from 'styled-components/native';
import {formatCount} from '../../../domain/text/formatCount';
import {useAppSelector} from '../../../hooks/redux/reduxHooks';
import {selectRemindersByStatus} from '../../../provider/redux/slices/remindersSlice';
import {INSETS} from '../../../theme/metrics';
import {InsetNotice} from '../../common/Notice';
import {SegmentedControl, type Option} from '../../common/SegmentedControl';
import {ScreenContainer} from '../../layout/ScreenContainer';
import {ScreenHeader} from '../../layout/ScreenHeader';
import {FavoriteList} from './FavoriteList';
import {OpenRowContext} from './OpenRowContext';
import {ReminderList} from './ReminderList';
import {VisitList} from './VisitList';

type ListName = 'favorites' | 'visits' | 'reminders';

const LIST_OPTIONS: Option<ListName>[] = [
  {value: 'favorites', label: 'Favorites'},
  {value: 'visits', label: 'Visited'},
  {value: 'reminders', label: 'Reminders'},
];

export function SavedScreen() {
  const [listName, setListName] = useState<ListName>('favorites');
  const closeOpenRowRef = useRef<() => void>(undefined);
  const orphanedCount = useAppSelector(selectRemindersByStatus).orphaned.length;

  return (
    <ScreenContainer>
      <ScreenHeader title="Saved" />
      <ControlFrame>
        <SegmentedControl label="Saved lists" options={LIST_OPTIONS} value={listName} onChange={setListName} />
      </ControlFrame>
      {orphanedCount > 0 && listName !== 'reminders' && (
        <InsetNotice
          icon="bell-off-outline"
          message={`A schedule change stopped ${formatCount(orphanedCount, 'reminder')}.`}
          action={{label: 'Review', onPress: () => setListName('reminders')}}
        />
      )}
      <OpenRowContext value={closeOpenRowRef}>
        {listName === 'favorites' && <FavoriteList />}
        {listName === 'visits' && <VisitList />}
        {listName === 'reminders' && <ReminderList />}
      </OpenRowContext>
    </ScreenContainer>
  );
}

const ControlFrame = styled.View`
  margin: 0 ${INSETS.control}px 12px;
`;
