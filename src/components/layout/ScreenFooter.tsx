import type {ReactNode} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import {INSETS} from '../../theme/metrics';

interface Props {
  /** Separates the footer from a list that scrolls under it. */
  hasDivider?: boolean;
  children?: ReactNode;
}

/** Ends a screen or sheet that has no tab bar, and keeps its last content clear of the home indicator. */
export function ScreenFooter({hasDivider = false, children}: Props) {
  const {bottom} = useSafeAreaInsets();
  return (
    <Container $bottomInset={bottom} $hasDivider={hasDivider}>
      {children}
    </Container>
  );
}

const Container = styled.View<{$bottomInset: number; $hasDivider: boolean}>`
  border-top-width: ${({$hasDivider}) => ($hasDivider ? 1 : 0)}px;
  border-top-color: ${({theme}) => theme.colors.divider};
  gap: 10px;
  padding: 12px ${INSETS.control}px ${({$bottomInset}) => $bottomInset + INSETS.control}px;
`;
