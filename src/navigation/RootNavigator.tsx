import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { useReducedMotion, useTheme } from '../context/ThemeProvider';
import { useAppState } from '../hooks/useAppState';
import { contactsScreens } from '../screens/contacts';
import { eventScreens } from '../screens/events';
import { importScreens } from '../screens/import';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { packScreens } from '../screens/packs';
import { peopleScreens } from '../screens/people';
import { practiceScreens } from '../screens/practice';
import { youScreens } from '../screens/you';
import { selectSettings } from '../store/selectors/settings';
import type { StackRoutes } from './routes';
import { ScreenLayout } from './ScreenLayout';
import { TabNavigator } from './TabNavigator';
import { useReminderPress } from './useReminderPress';

const Stack = createNativeStackNavigator<StackRoutes>();

const FEATURE_SCREENS = Object.entries({
  ...contactsScreens,
  ...eventScreens,
  ...importScreens,
  ...packScreens,
  ...peopleScreens,
  ...practiceScreens,
  ...youScreens,
}) as [keyof StackRoutes, ComponentType][];

export function RootNavigator(): ReactElement {
  const { colors, tones, isDark } = useTheme();
  const isMotionReduced = useReducedMotion();
  const hasOnboarded = useAppState(state => selectSettings(state).hasOnboarded);
  const navigationRef = useNavigationContainerRef<StackRoutes>();
  useReminderPress(navigationRef);
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      ...DefaultTheme.colors,
      primary: tones.primary.fill,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
    },
  };
  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <Stack.Navigator
        screenLayout={ScreenLayout}
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'default',
        }}
      >
        {hasOnboarded ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {FEATURE_SCREENS.map(([name, component]) => (
              <Stack.Screen key={name} name={name} component={component} />
            ))}
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
