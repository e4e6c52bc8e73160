import {useContext} from 'react';
import {ReduceMotionContext} from '../../provider/ReduceMotionProvider';

/** Returns the system's Reduce Motion setting. */
export function useReduceMotion(): boolean {
  return useContext(ReduceMotionContext);
}
