import type {ReactNode} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import {INSETS} from '../../theme/metrics';

interface Props {
  children?: ReactNode;
}

/** Ends a screen or sheet that has no tab bar, and keeps its last content clear of the home indicator. */
export function ScreenFooter({children}: Props) {
  const {bottom} = useSafeAreaInsets();
  return <Container $bottomInset={bottom}>{children}</Container>;
}

const Container = styled.View<{$bottomInset: number}>`
  gap: 10px;
  padding: 12px ${INSETS.control}px ${({$bottomInset}) => $bottomInset + INSETS.control}px;
`;
