import {useAppSelector} from '../../../hooks/redux/reduxHooks';
import {selectRemindersByStatus} from '../../../provider/redux/slices/remindersSlice';
import {SectionedList} from '../../section/SectionedList';
import {DeliveryNotice} from './DeliveryNotice';
import {ReminderRow} from './ReminderRow';
import {SavedEmptyState} from './SavedEmptyState';
import {SWIPE_HINT} from './SwipeToDeleteRow';

export function ReminderList() {
  const {active, orphaned} = useAppSelector(selectRemindersByStatus);
  const sections = [
    {title: 'Needs attention', items: orphaned},
    {title: 'Every week', note: SWIPE_HINT, items: active},
  ].filter(section => section.items.length > 0);

  if (sections.length === 0) {
    return (
      <SavedEmptyState
        icon="bell"
        title="No reminders"
        message="Open a locale and tap Reminder to be notified before a service each week."
      />
    );
  }
  return (
    <SectionedList
      sections={sections}
      getItemKey={reminder => reminder.id}
      renderItem={reminder => <ReminderRow reminder={reminder} />}
      header={<DeliveryNotice />}
    />
  );
}
