import type {ReactNode} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import {FlexColumn} from '../common/flexLayouts';

interface Props {
  /** Keeps the content above the keyboard. */
  hasTextInput?: boolean;
  children: ReactNode;
}

/** The themed background of a screen, below the status bar. */
export function ScreenContainer({hasTextInput = false, children}: Props) {
  const {top, left, right} = useSafeAreaInsets();

  return (
    // Android needs the padding too, because an edge-to-edge window does not resize for the keyboard.
    <Background behavior="padding" enabled={hasTextInput}>
      <FlexColumn style={{paddingTop: top, paddingLeft: left, paddingRight: right}}>{children}</FlexColumn>
    </Background>
  );
}

const Background = styled.KeyboardAvoidingView`
  flex: 1;
  background-color: ${({theme}) => theme.colors.background};
`;
