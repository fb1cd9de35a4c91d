import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { Box } from '../../domain/records';
import type { EventRoutes } from './events';
import type { ImportRoutes } from './imports';
import type { PackRoutes } from './packs';
import type { PeopleRoutes } from './people';
import type { PracticeRoutes } from './practice';
import type { YouRoutes } from './you';

export type TabRoutes = {
  Practice: undefined;
  /** `box` opens the By box filter on that box. */
  People: { box?: Box } | undefined;
  Packs: undefined;
  You: undefined;
};

export type StackRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
} & EventRoutes &
  ImportRoutes &
  PackRoutes &
  PeopleRoutes &
  PracticeRoutes &
  YouRoutes;

export type StackScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<StackRoutes>
>;

/** The stack screens of one feature, by route name. */
export type StackScreens = {
  [Name in keyof StackRoutes]?: ComponentType<StackScreenProps<Name>>;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
