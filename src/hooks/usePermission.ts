import { useEffect, useState } from 'react';
import { useServices } from '../context/AppContextProvider';

interface PermissionSource<Status> {
  getPermissionStatus(): Promise<Status>;
  requestPermission(): Promise<Status>;
}

interface Permission<Status> {
  /** Undefined until the first check has finished. */
  status: Status | 'denied' | undefined;
  requestPermission(): Promise<Status | 'denied'>;
}

/** Checks `source` on mount and on each foreground. A failed call reads as denied. */
export function usePermission<Status>(
  source: PermissionSource<Status>,
): Permission<Status> {
  const { appLifecycle } = useServices();
  const [status, setStatus] = useState<Status | 'denied'>();

  useEffect(() => {
    function checkStatus() {
      source.getPermissionStatus().then(setStatus, () => setStatus('denied'));
    }
    checkStatus();
    return appLifecycle.subscribeToForeground(checkStatus);
  }, [appLifecycle, source]);

  async function requestPermission() {
    const result = await source
      .requestPermission()
      .catch(() => 'denied' as const);
    setStatus(result);
    return result;
  }

  return { status, requestPermission };
}
