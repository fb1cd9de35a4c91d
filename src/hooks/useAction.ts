import { NavigationContext } from '@react-navigation/native';
import { useContext, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useShowToast } from '../context/ToastProvider';

interface Action<Parameters extends unknown[]> {
  runAction(...parameters: Parameters): Promise<void>;
  isPending: boolean;
}

/** Returns a function that shows `message`, by default "Couldn't save, try again". */
export function useReportFailure(message?: string): () => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return () => {
    Keyboard.dismiss();
    showToast({ message: message ?? t('common.saveFailed'), isError: true });
  };
}

/**
 * Wraps the handler of a tap that writes. Taps are ignored while `action` is
 * pending and after its screen has been left. A rejection shows `failureMessage`.
 */
export function useAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
  failureMessage?: string,
): Action<Parameters> {
  const navigation = useContext(NavigationContext);
  const reportFailure = useReportFailure(failureMessage);
  // A second tap can arrive before the state update has rendered.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  async function runAction(...parameters: Parameters) {
    if (isPendingRef.current || navigation?.isFocused() === false) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await action(...parameters);
    } catch {
      reportFailure();
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { runAction, isPending };
}
