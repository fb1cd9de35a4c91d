import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../context/AppContextProvider';
import { usePermission } from '../../hooks/usePermission';

/** Asks for the camera once per mount, if the user has not yet decided. */
export function useCameraAccess(): 'pending' | 'granted' | 'denied' {
  const { status, requestPermission } = usePermission(useServices().qrScanner);
  // Android reports a first refusal as undetermined on the next check.
  const [wasAnswered, setWasAnswered] = useState(false);
  const shouldRequest = status === 'undetermined' && !wasAnswered;
  const requestAccess = useEffectEvent(async () => {
    await requestPermission();
    setWasAnswered(true);
  });
  useEffect(() => {
    if (shouldRequest) {
      requestAccess();
    }
  }, [shouldRequest]);

  if (status === undefined || shouldRequest) {
    return 'pending';
  }
  return status === 'granted' ? 'granted' : 'denied';
}
