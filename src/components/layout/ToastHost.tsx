import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig, type ToastConfigParams} from 'react-native-toast-message';
import styled from 'styled-components/native';
import {useReduceMotion} from '../../hooks/accessibility/useReduceMotion';
import {INSETS, MOTION_DURATION_MS, RADII, SIZES} from '../../theme/metrics';
import {Icon} from '../common/Icon';
import {RaisedCard} from '../common/RaisedCard';
import {TextButton} from '../common/TextButton';
import {ThemedText} from '../common/ThemedText';
import type {ToastContent} from './toasts';

function ToastCard({message, tone, action}: ToastContent) {
  const handleActionPress = () => {
    Toast.hide();
    action?.onPress();
  };

  return (
    <Card>
      {tone === 'success' ? <Icon name="check-circle" /> : <Icon name="alert-circle" color="danger" />}
      <Message weight="medium">{message}</Message>
      {/* The toast's swipe gesture would take the touch after 2 dp of movement. */}
      {action && <TextButton label={action.label} cancelable={false} onPress={handleActionPress} />}
    </Card>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // The library only moves a hidden toast off the screen, where a screen reader could still reach its action.
  themed: ({isVisible, props}: ToastConfigParams<ToastContent>) => isVisible && <ToastCard {...props} />,
};

/** A toast appears in the host that mounted last. A native modal covers the root's host, so it needs its own. */
export function ToastHost() {
  const {bottom} = useSafeAreaInsets();
  const duration = useReduceMotion() ? 0 : MOTION_DURATION_MS;

  return (
    <Toast
      config={TOAST_CONFIG}
      type="themed"
      position="bottom"
      bottomOffset={bottom + SIZES.tabBar + INSETS.control}
      animationConfig={{type: 'timing', duration}}
    />
  );
}

const Card = styled(RaisedCard)`
  flex-direction: row;
  align-items: center;
  align-self: stretch;
  min-height: 54px;
  margin: 0 ${INSETS.control}px;
  padding: 2px 4px 2px 14px;
  border-radius: ${RADII.field}px;
`;

const Message = styled(ThemedText)`
  flex: 1;
  padding: 10px;
`;
