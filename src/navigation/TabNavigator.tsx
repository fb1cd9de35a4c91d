import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/ui';
import { useAppContext } from '../context/AppContextProvider';
import { useTheme } from '../context/ThemeProvider';
import { PacksScreen } from '../screens/packs/PacksScreen';
import { PeopleScreen } from '../screens/people/PeopleScreen';
import { PracticeScreen } from '../screens/practice/PracticeScreen';
import { YouScreen } from '../screens/you/YouScreen';
import { FONT_FAMILY, fontSizes, sizes } from '../theme/tokens';
import type { TabRoutes } from './routes';
import { ScreenLayout } from './ScreenLayout';

const Tab = createBottomTabNavigator<TabRoutes>();

function getTabOptions(
  title: string,
  focusedIcon: IconName,
  icon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? focusedIcon : icon}
        size="lg"
        color={focused ? 'primary' : 'muted'}
      />
    ),
  };
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { store } = useAppContext();
  const insets = useSafeAreaInsets();
  const [hasCards] = useState(() => store.getState().cardStates.size > 0);
  return (
    <Tab.Navigator
      initialRouteName={hasCards ? 'Practice' : 'People'}
      screenLayout={ScreenLayout}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: tones.primary.text,
        tabBarInactiveTintColor: colors.mutedText,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          fontFamily: FONT_FAMILY,
          fontSize: fontSizes.xs,
          fontWeight: '600',
        },
        tabBarStyle: {
          height: sizes.header + insets.bottom,
          backgroundColor: colors.surface,
        },
      }}
    >
      <Tab.Screen
        name="Practice"
        component={PracticeScreen}
        options={getTabOptions(
          t('common.tabs.practice'),
          'flash',
          'flash-outline',
        )}
      />
      <Tab.Screen
        name="People"
        component={PeopleScreen}
        options={getTabOptions(
          t('common.tabs.people'),
          'people',
          'people-outline',
        )}
      />
      <Tab.Screen
        name="Packs"
        component={PacksScreen}
        options={getTabOptions(
          t('common.tabs.packs'),
          'albums',
          'albums-outline',
        )}
      />
      <Tab.Screen
        name="You"
        component={YouScreen}
        options={getTabOptions(
          t('common.tabs.you'),
          'person-circle',
          'person-circle-outline',
        )}
      />
    </Tab.Navigator>
  );
}
