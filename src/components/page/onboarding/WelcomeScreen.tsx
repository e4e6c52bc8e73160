import {ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import {useSetting} from '../../../hooks/settings/useSetting';
import {Button} from '../../common/Button';
import {FlexColumn} from '../../common/flexLayouts';
import {ScreenFooter} from '../../layout/ScreenFooter';
import {Disclaimer} from '../../section/Disclaimer';
import {OnboardingContent} from './OnboardingContent';
import {WelcomeArtwork} from './WelcomeArtwork';

export function WelcomeScreen() {
  const {top} = useSafeAreaInsets();
  const [, setOnboardingStep] = useSetting('onboardingStep');

  return (
    <FlexColumn>
      <StatusBarBackground style={{height: top}} />
      <ScrollView bounces={false}>
        <WelcomeArtwork />
        <OnboardingContent
          title="Welcome to Dalo"
          introduction="Find the nearest Iglesia Ni Cristo locale and its next worship service, even offline."
        >
          <Disclaimer />
        </OnboardingContent>
      </ScrollView>
      <ScreenFooter>
        <Button label="I understand" testID="accept-notice" onPress={() => setOnboardingStep('location')} />
      </ScreenFooter>
    </FlexColumn>
  );
}

const StatusBarBackground = styled.View`
  background-color: ${({theme}) => theme.colors.heroBackground};
`;
