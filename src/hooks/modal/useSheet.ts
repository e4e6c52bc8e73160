import {useState} from 'react';

export function useSheet() {
  const [isVisible, setIsVisible] = useState(false);
  return {openSheet: () => setIsVisible(true), sheetProps: {isVisible, onClose: () => setIsVisible(false)}};
}
