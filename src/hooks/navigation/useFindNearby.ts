import {useNavigation} from '@react-navigation/native';
import {locateDevice} from '../../provider/redux/thunks/locationThunks';
import {useAppDispatch} from '../redux/reduxHooks';

/** Returns the action of every "Find nearby" button: get a fix, and list the locales around it on the Nearby tab. */
export function useFindNearby(): () => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  return () => {
    navigation.navigate('Main', {screen: 'Nearby', params: {usesDevicePosition: true}}, {pop: true});
    void dispatch(locateDevice());
  };
}
