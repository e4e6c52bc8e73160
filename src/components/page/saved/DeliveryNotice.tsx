import {useAppDispatch, useAppSelector} from '../../../hooks/redux/reduxHooks';
import {useOpenAppSettings} from '../../../hooks/services/useOpenAppSettings';
import {useServices} from '../../../hooks/services/useServices';
import type {DeliveryProblem} from '../../../provider/redux/slices/remindersSlice';
import {reconcileReminders} from '../../../provider/redux/thunks/reconcileReminders';
import {InsetNotice, type NoticeProps} from '../../common/Notice';
import {runWithErrorToast} from '../../layout/toasts';

/** Warns when reminders may not ring on time, and offers the fix. */
export function DeliveryNotice() {
  const dispatch = useAppDispatch();
  const {notifier} = useServices();
  const openAppSettings = useOpenAppSettings();
  const problem = useAppSelector(state => state.reminders.deliveryProblem);

  // After a restore from backup, iOS has never asked, and Settings has no notification switch until it has.
  const enableNotifications = async () =>
    (await notifier.requestPermission()) ? dispatch(reconcileReminders()) : openAppSettings();

  const notices: Record<DeliveryProblem, NoticeProps> = {
    permissionRevoked: {
      icon: 'bell-off-outline',
      message: 'Your reminders can’t ring.',
      action: {label: 'Enable notifications in Settings', onPress: () => runWithErrorToast(enableNotifications)},
    },
    schedulingFailed: {
      icon: 'bell-alert-outline',
      message: 'Some reminders couldn’t be scheduled.',
      action: {label: 'Retry', onPress: () => void dispatch(reconcileReminders())},
    },
    inexactAlarms: {
      icon: 'clock-alert-outline',
      message: 'Reminders may ring late on this phone.',
      action: {
        label: 'Turn on exact alarms',
        onPress: () => runWithErrorToast(() => notifier.openExactAlarmSettings(), 'Couldn’t open Settings.'),
      },
    },
  };

  return problem && <InsetNotice {...notices[problem]} />;
}
