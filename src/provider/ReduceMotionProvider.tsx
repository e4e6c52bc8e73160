import {createContext, useEffect, useState, type ReactNode} from 'react';
import {AccessibilityInfo} from 'react-native';

interface Props {
  children: ReactNode;
}

export const ReduceMotionContext = createContext(false);

/** Reads the setting once at the root, because the query is asynchronous and entry animations start at mount. */
export function ReduceMotionProvider({children}: Props) {
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);

  return <ReduceMotionContext value={isEnabled}>{children}</ReduceMotionContext>;
}
