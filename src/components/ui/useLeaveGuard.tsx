import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ConfirmDialog } from './ConfirmDialog';

interface LeaveGuard {
  /** Render this anywhere in the screen. */
  discardDialog: ReactElement;
  /** Call this after a successful save, before navigating away. */
  allowLeaving(): void;
}

/** Asks before the screen is left while `hasUnsavedChanges`. */
export function useLeaveGuard(hasUnsavedChanges: boolean): LeaveGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isAllowedRef.current) {
      navigation.dispatch(data.action);
    } else {
      Keyboard.dismiss();
      setBlockedAction(data.action);
    }
  });

  return {
    allowLeaving() {
      isAllowedRef.current = true;
    },
    discardDialog: (
      <ConfirmDialog
        isVisible={blockedAction !== undefined}
        title={t('common.discard.title')}
        message={t('common.discard.message')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
        onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(undefined)}
      />
    ),
  };
}
