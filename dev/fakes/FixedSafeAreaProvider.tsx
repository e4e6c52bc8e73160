import type {ReactNode} from 'react';
import {SafeAreaFrameContext, SafeAreaInsetsContext, type EdgeInsets} from 'react-native-safe-area-context';

const PHONE_FRAME = {x: 0, y: 0, width: 390, height: 844};
const PHONE_INSETS = {top: 47, right: 0, bottom: 24, left: 0};

interface Props {
  /** Defaults to those of a phone with a notch and a home indicator. */
  insets?: EdgeInsets;
  children?: ReactNode;
}

export function FixedSafeAreaProvider({insets = PHONE_INSETS, children}: Props) {
  return (
    <SafeAreaFrameContext value={PHONE_FRAME}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
