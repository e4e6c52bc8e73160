import {MS_PER_MINUTE} from '../../domain/time/timeUnits';
import type {Unsubscribe} from '../../services/Unsubscribe';

/** Computes each delay from the clock, because an interval drifts and is suspended in the background. */
export function subscribeToMinuteTicks(listener: () => void): Unsubscribe {
  const scheduleTick = () => setTimeout(handleTick, MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE));
  let timeoutId = scheduleTick();

  function handleTick(): void {
    timeoutId = scheduleTick();
    listener();
  }

  return () => clearTimeout(timeoutId);
}
