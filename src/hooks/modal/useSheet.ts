import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';

/** State of a screen's sheet. The sheet is hidden while another screen is in front, which it would otherwise cover. */
export function useSheet() {
  const isFocused = useIsFocused();
  const [isOpen, setIsOpen] = useState(false);
  return {
    openSheet: () => setIsOpen(true),
    sheetProps: {isVisible: isOpen && isFocused, onClose: () => setIsOpen(false)},
  };
}
