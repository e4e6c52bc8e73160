import {useCallback, useRef, useState, type ReactNode} from 'react';
import {View} from 'react-native';
import ReanimatedSwipeable, {type SwipeableMethods} from 'react-native-gesture-handler/ReanimatedSwipeable';
import styled from 'styled-components/native';
import {useRequiredContext} from '../../../hooks/context/useRequiredContext';
import {Icon} from '../../common/Icon';
import {ThemedText} from '../../common/ThemedText';
import {SwipeActionContext, Touchable, type SwipeActionProps} from '../../common/Touchable';
import {OpenRowContext} from './OpenRowContext';

export const SWIPE_HINT = 'Swipe left to delete';

const DELETE_ACTION = {name: 'delete', label: 'Delete'};

interface Props {
  /** Names the record for screen readers. */
  name: string;
  onDelete: () => void;
  children: ReactNode;
}

/** Give it the record's id as its key: FlashList recycles rows, and would pass an open row on to another record. */
export function SwipeToDeleteRow({name, onDelete, children}: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const rowRef = useRef<SwipeableMethods>(null);
  const closeRow = useCallback(() => rowRef.current?.close(), []);
  const closeOpenRowRef = useRequiredContext(OpenRowContext, 'OpenRowContext');

  const handleWillOpen = () => {
    if (closeOpenRowRef.current !== closeRow) {
      closeOpenRowRef.current?.();
    }
    closeOpenRowRef.current = closeRow;
    setIsOpen(true);
  };

  const swipeActionProps: SwipeActionProps = {
    accessibilityActions: [DELETE_ACTION],
    onAccessibilityAction: ({nativeEvent}) => nativeEvent.actionName === DELETE_ACTION.name && onDelete(),
  };

  const renderDeleteButton = () => (
    <View aria-hidden={!isOpen}>
      <DeleteButton aria-label={`Delete ${name}`} onPress={onDelete}>
        <Icon name="trash-can-outline" color="onDanger" />
        <ThemedText variant="caption" weight="bold" color="onDanger">
          {DELETE_ACTION.label}
        </ThemedText>
      </DeleteButton>
    </View>
  );

  return (
    <SwipeActionContext value={swipeActionProps}>
      <ReanimatedSwipeable
        ref={rowRef}
        overshootRight={false}
        renderRightActions={renderDeleteButton}
        onSwipeableWillOpen={handleWillOpen}
        onSwipeableWillClose={() => setIsOpen(false)}
      >
        {/* A tap on an open row only closes it. */}
        <OpaqueBackground pointerEvents={isOpen ? 'box-only' : 'auto'}>{children}</OpaqueBackground>
      </ReanimatedSwipeable>
    </SwipeActionContext>
  );
}

const OpaqueBackground = styled.View`
  background-color: ${({theme}) => theme.colors.background};
`;

const DeleteButton = styled(Touchable)`
  flex: 1;
  align-items: center;
  justify-content: center;
  min-width: 88px;
  padding: 0 12px;
  background-color: ${({theme}) => theme.colors.danger};
`;
