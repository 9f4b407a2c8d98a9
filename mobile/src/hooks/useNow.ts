import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const TICK_INTERVAL_MS = 30_000;

/** Returns the current time in milliseconds, updated at an interval and on resume. */
export function useNow(): number {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const updateNow = () => setNowMs(Date.now());
    const intervalId = setInterval(updateNow, TICK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, []);

  return nowMs;
}
