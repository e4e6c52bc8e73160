import {useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Returns the system's Reduce Motion setting. */
export function useReduceMotion(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(isEnabledAtMount => isEnabledAtMount && setIsEnabled(true));
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);

  return isEnabled;
}
