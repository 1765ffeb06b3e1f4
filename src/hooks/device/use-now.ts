import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import { useDevice } from './use-device';

/** Returns the current time, updated at the start of each minute and when the app resumes. */
export function useNow(): Date {
  const { appLifecycle } = useDevice();
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const timer = setTimeout(
      () => setNow(new Date()),
      millisecondsInMinute - (now.getTime() % millisecondsInMinute),
    );
    return () => clearTimeout(timer);
  }, [now]);

  useEffect(
    () =>
      appLifecycle.subscribe((isForeground) => {
        if (isForeground) setNow(new Date());
      }),
    [appLifecycle],
  );

  return now;
}
