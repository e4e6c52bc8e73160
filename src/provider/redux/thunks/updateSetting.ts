import type {Settings} from '../../../domain/settings/settingsSchema';
import type {AppThunk} from '../createAppStore';
import {settingsChanged} from '../slices/settingsSlice';

/** Throws, and changes nothing, when the write fails. */
export function updateSetting<Name extends keyof Settings>(name: Name, value: Settings[Name]): AppThunk {
  return (dispatch, _, {userStorage}) => {
    userStorage.writeSetting(name, value);
    dispatch(settingsChanged({[name]: value}));
  };
}
