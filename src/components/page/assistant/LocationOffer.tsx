import {ASSISTANT_SCREEN_TEXT} from '../../../domain/assistant/assistantScreenText';
import type {LanguageCode} from '../../../domain/schedule/scheduleLabels';
import {useAppDispatch, useAppSelector} from '../../../hooks/redux/reduxHooks';
import {useOpenAppSettings} from '../../../hooks/services/useOpenAppSettings';
import {locateDevice} from '../../../provider/redux/thunks/locationThunks';
import {Button} from '../../common/Button';
import {Notice} from '../../common/Notice';

interface Props {
  languageCode: LanguageCode;
}

export function LocationOffer({languageCode}: Props) {
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => state.location.status);
  const openAppSettings = useOpenAppSettings();
  const screenText = ASSISTANT_SCREEN_TEXT[languageCode];

  return (
    <>
      <Button
        label={status === 'locating' ? screenText.locating : screenText.useLocation}
        icon="crosshairs-gps"
        variant="outlined"
        isBusy={status === 'locating'}
        onPress={() => void dispatch(locateDevice())}
      />
      {status === 'denied' && (
        <Notice
          icon="map-marker-off-outline"
          message={screenText.locationDenied}
          action={{label: screenText.openSettings, onPress: openAppSettings}}
        />
      )}
      {status === 'unavailable' && <Notice icon="crosshairs-question" message={screenText.locationUnavailable} />}
    </>
  );
}
