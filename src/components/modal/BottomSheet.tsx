import type {ReactNode} from 'react';
import {Animated, Modal, ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import {useReduceMotion} from '../../hooks/accessibility/useReduceMotion';
import {useAnimatedNumber} from '../../hooks/animation/useAnimatedNumber';
import {INSETS, RADII, SIZES} from '../../theme/metrics';
import {Column, Row} from '../common/flexLayouts';
import {IconButton} from '../common/IconButton';
import {ThemedText} from '../common/ThemedText';
import {ScreenFooter} from '../layout/ScreenFooter';
import {ToastHost} from '../layout/ToastHost';

const ENTRY_OFFSET_DP = 120;

export interface SheetProps {
  isVisible: boolean;
  /** Called by the close button, a tap outside, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
}

interface Props extends SheetProps {
  title: string;
  /** Stays visible, above the keyboard, while children scroll. */
  footer?: ReactNode;
  /** Shows toasts above this sheet, for actions that leave it open. Closing the sheet removes them. */
  hasToastHost?: boolean;
  children: ReactNode;
}

function SheetContent({title, footer, onClose, children}: Props) {
  const {top} = useSafeAreaInsets();
  const translateY = useAnimatedNumber(0, ENTRY_OFFSET_DP);

  return (
    <Scrim behavior="padding">
      <DismissArea $topInset={top} onStartShouldSetResponder={() => true} onResponderRelease={onClose} />
      <Panel style={{transform: [{translateY}]}} onAccessibilityEscape={onClose}>
        <Header>
          <Title variant="heading" role="heading">
            {title}
          </Title>
          <IconButton icon="close" label="Close" color="textSecondary" onPress={onClose} />
        </Header>
        <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
          {children}
        </ScrollView>
        <ScreenFooter>{footer}</ScreenFooter>
      </Panel>
    </Scrim>
  );
}

export function BottomSheet(props: Props) {
  const animationType = useReduceMotion() ? 'none' : 'fade';

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      visible={props.isVisible}
      animationType={animationType}
      onRequestClose={props.onClose}
    >
      <SheetContent {...props} />
      {props.hasToastHost && <ToastHost />}
    </Modal>
  );
}

/** Insets the text and controls of a sheet. Full-width rows go outside it. */
export const SheetBody = styled(Column)`
  padding: 4px ${INSETS.text}px 8px;
`;

const Scrim = styled.KeyboardAvoidingView`
  flex: 1;
  background-color: ${({theme}) => theme.colors.scrim};
`;

const DismissArea = styled.View<{$topInset: number}>`
  flex: 1;
  min-height: ${({$topInset}) => $topInset + SIZES.touchTarget}px;
`;

const Panel = styled(Animated.View)`
  flex-shrink: 1;
  margin: 0 -1px -1px;
  border: 1px solid ${({theme}) => theme.colors.surfaceBorder};
  border-top-left-radius: ${RADII.card}px;
  border-top-right-radius: ${RADII.card}px;
  background-color: ${({theme}) => theme.colors.surface};
`;

const Header = styled(Row)`
  padding: 12px 8px 4px ${INSETS.text}px;
`;

const Title = styled(ThemedText)`
  flex: 1;
  padding: 8px 0;
`;
