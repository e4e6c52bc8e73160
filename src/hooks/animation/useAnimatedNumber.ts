import {useEffect, useRef, useState} from 'react';
import {Animated, Easing} from 'react-native';
import {MOTION_DURATION_MS} from '../../theme/metrics';
import {useReduceMotion} from '../accessibility/useReduceMotion';

/** Returns an animated value that eases to each new targetValue, or jumps to it under Reduce Motion. */
export function useAnimatedNumber(targetValue: number, initialValue = targetValue): Animated.Value {
  const [value] = useState(() => new Animated.Value(initialValue));
  const previousTarget = useRef(initialValue);
  const duration = useReduceMotion() ? 0 : MOTION_DURATION_MS;

  useEffect(() => {
    if (previousTarget.current !== targetValue) {
      previousTarget.current = targetValue;
      const easing = Easing.out(Easing.cubic);
      Animated.timing(value, {toValue: targetValue, duration, easing, useNativeDriver: true}).start();
    }
  }, [value, targetValue, duration]);

  return value;
}
