import type {PropsWithChildren} from 'react';
import {useWindowDimensions} from 'react-native';
import {FixedSafeAreaProvider} from '../fakes/FixedSafeAreaProvider';

/** Equals the breakpoint in preview.css from which the page draws a phone frame. */
const MIN_FRAMED_WINDOW_WIDTH = 760;
const NO_INSETS = {top: 0, right: 0, bottom: 0, left: 0};

export function PreviewSafeAreaProvider({children}: PropsWithChildren) {
  const isFramed = useWindowDimensions().width >= MIN_FRAMED_WINDOW_WIDTH;
  return <FixedSafeAreaProvider insets={isFramed ? undefined : NO_INSETS}>{children}</FixedSafeAreaProvider>;
}
