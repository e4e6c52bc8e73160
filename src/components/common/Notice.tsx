import {View} from 'react-native';
import styled from 'styled-components/native';
import {INSETS, RADII, SIZES} from '../../theme/metrics';
import {Row} from './flexLayouts';
import {Icon, type IconName} from './Icon';
import {ThemedText} from './ThemedText';
import {Touchable, type TouchableProps} from './Touchable';

export interface NoticeProps extends Pick<TouchableProps, 'style'> {
  icon: IconName;
  message: string;
  /** Follows the message as a link. The whole notice is its touch target. */
  action?: {label: string; onPress: () => void};
}

export function Notice({icon, message, action, style}: NoticeProps) {
  const content = (
    <Container $gap={10}>
      <Icon name={icon} color="warningText" size={20} />
      <Message variant="secondary" color="warningText">
        {message}
        {action && ' '}
        {action && (
          <ActionLabel variant="secondary" color="warningText" weight="bold">
            {action.label}
          </ActionLabel>
        )}
      </Message>
    </Container>
  );

  if (!action) {
    return (
      <View style={style} aria-live="polite">
        {content}
      </View>
    );
  }
  return (
    <Target style={style} aria-live="polite" aria-label={`${message} ${action.label}`} onPress={action.onPress}>
      {content}
    </Target>
  );
}

/** A notice between full-width parts of a screen. */
export const InsetNotice = styled(Notice)`
  margin: 0 ${INSETS.control}px 12px;
`;

const Target = styled(Touchable)`
  border-radius: ${RADII.button}px;
`;

const Container = styled(Row)`
  min-height: ${SIZES.touchTarget}px;
  padding: 10px 14px;
  border-radius: ${RADII.button}px;
  background-color: ${({theme}) => theme.colors.warningBackground};
`;

const Message = styled(ThemedText)`
  flex: 1;
`;

const ActionLabel = styled(ThemedText)`
  text-decoration-line: underline;
`;
