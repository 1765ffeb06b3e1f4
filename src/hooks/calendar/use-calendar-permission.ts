import { useEffect, useState } from 'react';

import type { PermissionStatus } from '../../services/device/permission';
import { useDevice } from '../device/use-device';

/** The status is read again on resume, because the user may have changed it in the system settings. */
export function useCalendarPermission(): { isDenied: boolean; requestAccess: () => Promise<boolean> } {
  const { calendar, appLifecycle } = useDevice();
  const [status, setStatus] = useState<PermissionStatus>('undetermined');

  useEffect(() => {
    const readStatus = (): void => void calendar.getPermission().then(setStatus);
    readStatus();
    return appLifecycle.subscribe(readStatus);
  }, [calendar, appLifecycle]);

  async function requestAccess(): Promise<boolean> {
    const answer = await calendar.requestPermission();
    setStatus(answer);
    return answer === 'granted';
  }

  return { isDenied: status === 'denied', requestAccess };
}
