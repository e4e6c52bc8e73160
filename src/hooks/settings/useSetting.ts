import {runWithErrorToast} from '../../components/layout/toasts';
import type {Settings} from '../../domain/settings/settingsSchema';
import {updateSetting} from '../../provider/redux/thunks/updateSetting';
import {useAppDispatch, useAppSelector} from '../redux/reduxHooks';

/** Returns a setting and a setter that stores it. */
export function useSetting<Name extends keyof Settings>(name: Name): [Settings[Name], (value: Settings[Name]) => void] {
  const dispatch = useAppDispatch();
  const value = useAppSelector(state => state.settings[name]);
  return [value, newValue => runWithErrorToast(() => dispatch(updateSetting(name, newValue)))];
}
