import { differenceInSeconds } from 'date-fns';
import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState } from 'react';

/** Starts on mount. It reads the clock on each tick, so time spent in the background counts. */
export function useCountdown(durationSeconds: number): {
  remainingSeconds: number;
  restartCountdown: () => void;
} {
  const [startedAt, setStartedAt] = useState(() => new Date());
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const isRunning = elapsedSeconds < durationSeconds;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(
      () => setElapsedSeconds(differenceInSeconds(new Date(), startedAt)),
      millisecondsInSecond,
    );
    return () => clearInterval(timer);
  }, [isRunning, startedAt]);

  function restartCountdown(): void {
    setStartedAt(new Date());
    setElapsedSeconds(0);
  }

  return { remainingSeconds: Math.max(durationSeconds - elapsedSeconds, 0), restartCountdown };
}
