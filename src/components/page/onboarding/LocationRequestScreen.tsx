import styled from 'styled-components/native';
import {useAppDispatch} from '../../../hooks/redux/reduxHooks';
import {useSetting} from '../../../hooks/settings/useSetting';
import {requestLocationPermission, syncLocation} from '../../../provider/redux/thunks/locationThunks';
import {Button} from '../../common/Button';
import {ScreenContainer} from '../../layout/ScreenContainer';
import {ScreenFooter} from '../../layout/ScreenFooter';
import {InfoItem} from '../../section/InfoItem';
import {StateIllustration} from '../../section/StateIllustration';
import {OnboardingContent} from './OnboardingContent';

export function LocationRequestScreen() {
  const dispatch = useAppDispatch();
  const [, setOnboardingStep] = useSetting('onboardingStep');

  const allowLocation = async () => {
    await dispatch(requestLocationPermission());
    setOnboardingStep('complete');
    await dispatch(syncLocation());
  };

  return (
    <ScreenContainer>
      <CenteredScrollView>
        <StateIllustration icon="crosshairs-gps" />
        <OnboardingContent
          title="See what’s near you"
          introduction="Location is used to find locales near you; stays on this device."
        >
          <InfoItem
            icon="shield-lock-outline"
            title="Private by design"
            description="Dalo never sends or stores your position."
          />
          <InfoItem
            icon="city-variant-outline"
            title="Your choice"
            description="Without location, you can search by city."
          />
        </OnboardingContent>
      </CenteredScrollView>
      <ScreenFooter>
        <Button label="Allow location" testID="allow-location" onPress={() => void allowLocation()} />
        <Button label="Not now" variant="outlined" onPress={() => setOnboardingStep('complete')} />
      </ScreenFooter>
    </ScreenContainer>
  );
}

const CenteredScrollView = styled.ScrollView.attrs({
  alwaysBounceVertical: false,
  contentContainerStyle: {flexGrow: 1, justifyContent: 'center', gap: 16, paddingTop: 16},
})`
  flex: 1;
`;
