import {useRef, type MouseEvent, type ReactNode} from 'react';

interface Props {
  label: string;
  testId: string;
  onPress: () => void;
  children: ReactNode;
}

const MAX_CLICK_DISTANCE_PX = 5;

export function MarkerButton({label, testId, onPress, children}: Props) {
  const pointerDownRef = useRef({clientX: 0, clientY: 0});

  // A marker follows the pointer during a pan, so a pan that starts on it also ends in a click.
  function handleClick({clientX, clientY, detail: clickCount}: MouseEvent) {
    const distance = Math.hypot(clientX - pointerDownRef.current.clientX, clientY - pointerDownRef.current.clientY);
    const isKeyboardClick = clickCount === 0;
    if (isKeyboardClick || distance <= MAX_CLICK_DISTANCE_PX) {
      onPress();
    }
  }

  return (
    <button
      type="button"
      aria-label={label}
      data-testid={testId}
      onPointerDown={event => (pointerDownRef.current = event)}
      onClick={handleClick}
    >
      {children}
    </button>
  );
}
