import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from '../../context/ThemeProvider';
import { durations, opacities } from '../../theme/tokens';
import { ToastHost } from './ToastHost';

export interface OverlayProps {
  isVisible: boolean;
  /** Called by a backdrop tap, Android Back and the screen reader's escape. */
  onClose(): void;
  /** Called once the overlay has gone and a picker or screen can be presented. */
  onHidden?(): void;
  children: ReactNode;
}

interface Props extends OverlayProps {
  position: 'bottom' | 'center';
}

/** react-native-modal replaces a duration of 0 with its default. */
const MINIMUM_DURATION_MS = 1;

/** The only user of react-native-modal. */
export function Overlay({
  isVisible,
  onClose,
  onHidden,
  position,
  children,
}: Props): ReactElement {
  const duration = useReducedMotion() ? MINIMUM_DURATION_MS : durations.medium;
  // `onModalHide` precedes native dismissal, and iOS cannot present during it.
  const hiddenCallback =
    Platform.OS === 'ios'
      ? { onDismiss: onHidden }
      : onHidden && { onModalHide: onHidden };
  return (
    <Modal
      isVisible={isVisible}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      animationIn={position === 'bottom' ? 'slideInUp' : 'fadeIn'}
      animationOut={position === 'bottom' ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={duration}
      backdropOpacity={opacities.backdrop}
      useNativeDriver
      useNativeDriverForBackdrop
      statusBarTranslucent
      style={styles.modal}
      {...hiddenCallback}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.container, styles[position]]}
      >
        {children}
        <ToastHost />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  container: { flex: 1, pointerEvents: 'box-none' },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center' },
});
