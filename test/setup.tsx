import '@shopify/flash-list/jestSetup';
import { configure } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset's Modal never calls `onDismiss`, which iOS calls after hiding.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { createElement, useEffect, useRef } = require('react');
  function Modal({ visible = true, onDismiss, ...props }) {
    const wasVisible = useRef(visible);
    useEffect(() => {
      if (wasVisible.current && !visible) {
        onDismiss?.();
      }
      wasVisible.current = visible;
    });
    return visible ? createElement('Modal', props) : null;
  }
  return { __esModule: true, default: Modal };
});

// react-native-modal triggers the InteractionManager deprecation notice.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => {
  const { default: warnOnce } = jest.requireActual(
    'react-native/Libraries/Utilities/warnOnce',
  );
  return {
    __esModule: true,
    default: (key, message) =>
      message.startsWith('InteractionManager') || warnOnce(key, message),
  };
});

configure({ asyncUtilTimeout: 10000 });

beforeEach(() => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(true);
});
