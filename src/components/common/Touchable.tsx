import {createContext, useContext, type ReactNode} from 'react';
import {Platform, Pressable, StyleSheet, type AccessibilityProps, type StyleProp, type ViewStyle} from 'react-native';
import {Pressable as GesturePressable} from 'react-native-gesture-handler';
import {useTheme} from 'styled-components/native';

export interface TouchableProps extends AccessibilityProps {
  onPress: () => void;
  disabled?: boolean;
  /** False keeps a touch that an ancestor's pan responder tries to take. */
  cancelable?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children?: ReactNode;
}

export type SwipeActionProps = Pick<AccessibilityProps, 'accessibilityActions'> & {
  onAccessibilityAction: (event: {nativeEvent: {actionName: string}}) => void;
};

/** Set inside a swipeable row. It holds the swipe's equivalent for screen readers. */
export const SwipeActionContext = createContext<SwipeActionProps | undefined>(undefined);

const styles = StyleSheet.create({
  // Clips the Android ripple to the border radius.
  base: {overflow: 'hidden'},
  pressed: {opacity: Platform.select({android: 1, default: 0.6})},
});

/** The base of every control: a ripple on Android and a dimmed state on iOS. */
export function Touchable({style, onPress, ...otherProps}: TouchableProps) {
  const {colors} = useTheme();
  const swipeActionProps = useContext(SwipeActionContext);
  const pressableProps = {
    role: 'button' as const,
    android_ripple: {color: colors.ripple, foreground: true},
    style: ({pressed}: {pressed: boolean}) => [styles.base, style, pressed && styles.pressed],
    onPress: () => onPress(),
    ...otherProps,
  };

  // A swipe cancels only gesture-handler's Pressable. React Native's would still fire when the finger lifts.
  if (swipeActionProps) {
    return (
      <GesturePressable
        {...pressableProps}
        {...swipeActionProps}
        // Only React Native's own components translate aria props for the native view.
        accessibilityLabel={otherProps['aria-label']}
        accessibilityState={{checked: otherProps['aria-checked']}}
      />
    );
  }
  return <Pressable {...pressableProps} />;
}
