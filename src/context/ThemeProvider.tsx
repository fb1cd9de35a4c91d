import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';
import { useAppState } from '../hooks/useAppState';
import { selectSettings } from '../store/selectors/settings';
import { darkTheme, lightTheme, type Theme } from '../theme/tokens';

/** Provide `darkTheme` here to darken a full-screen media view. */
export const ThemeContext = createContext(lightTheme);
const ReducedMotionContext = createContext(false);

export function ThemeProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const preference = useAppState(state => selectSettings(state).theme);
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;

  const [isMotionReduced, setIsMotionReduced] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);

  return (
    <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>
      <ReducedMotionContext value={isMotionReduced}>
        {children}
      </ReducedMotionContext>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function useReducedMotion(): boolean {
  return useContext(ReducedMotionContext);
}
