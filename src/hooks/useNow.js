import { MS_PER_MINUTE } from '@calendula/domain/moscowTime.js';
import { useEffect, useState } from 'react';
import useServices from './useServices';

/** Returns the current time, updated at each multiple of `intervalMs` and on foregrounding. */
export default function useNow(intervalMs = MS_PER_MINUTE) {
  const { appState, clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());

  useEffect(() => {
    const delayMs = intervalMs - (now.getTime() % intervalMs);
    const timer = setTimeout(() => setNow(clock.getNow()), delayMs);

    return () => clearTimeout(timer);
  }, [clock, intervalMs, now]);

  useEffect(
    () =>
      appState.subscribe(isActive => {
        if (isActive) {
          setNow(clock.getNow());
        }
      }),
    [appState, clock],
  );

  return now;
}
