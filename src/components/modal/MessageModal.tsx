import {Button, type ButtonProps} from '../common/Button';
import {ThemedText} from '../common/ThemedText';
import {BottomSheet, SheetBody, type SheetProps} from './BottomSheet';

export interface MessageContent {
  title: string;
  message: string;
  /** Pressing it also closes the sheet. */
  action?: Pick<ButtonProps, 'label' | 'variant' | 'onPress'>;
  closeLabel: string;
}

type Props = MessageContent & SheetProps;

export function MessageModal({title, message, action, closeLabel, isVisible, onClose}: Props) {
  const handleActionPress = () => {
    onClose();
    action?.onPress();
  };

  const footer = (
    <>
      {action && <Button {...action} onPress={handleActionPress} />}
      <Button label={closeLabel} variant="outlined" onPress={onClose} />
    </>
  );

  return (
    <BottomSheet title={title} footer={footer} isVisible={isVisible} onClose={onClose}>
      <SheetBody>
        <ThemedText color="textSecondary">{message}</ThemedText>
      </SheetBody>
    </BottomSheet>
  );
}
