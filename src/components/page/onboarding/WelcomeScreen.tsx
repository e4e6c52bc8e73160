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
      <Content>
        <WelcomeArtwork />
        <OnboardingContent
          title="Welcome to Dalo"
          introduction="Find the nearest Iglesia Ni Cristo locale and its next worship service, even offline."
        >
          <Disclaimer />
        </OnboardingContent>
        <FlexColumn />
        <ScreenFooter>
          <Button label="I understand" testID="accept-notice" onPress={() => setOnboardingStep('location')} />
        </ScreenFooter>
      </Content>
    </FlexColumn>
  );
}

/** The button scrolls with the notice, so on a small screen it cannot be pressed before the notice has been seen. */
const Content = styled.ScrollView.attrs({bounces: false, contentContainerStyle: {flexGrow: 1}})`
  flex: 1;
`;

const StatusBarBackground = styled.View`
  background-color: ${({theme}) => theme.colors.heroBackground};
`;
