import { getPackagePath, runNodeScript, type PlatformName } from './project';

/** What settings.gradle and the Podfile link, apart from Expo modules. */
export interface ReactNativeConfig {
  dependencies: Record<string, { root: string }>;
}

export interface ExpoModule {
  packageName: string;
  /** Present on Android only. */
  projects?: { sourceDir: string }[];
}

function runAutolinking<Result>(command: string, platform: string): Result {
  const args = [command, '--json', '--platform', platform];
  return JSON.parse(
    runNodeScript(getPackagePath('expo/bin/autolinking'), args),
  );
}

export function resolveReactNativeConfig(
  platform: PlatformName,
): ReactNativeConfig {
  return runAutolinking('react-native-config', platform);
}

export function resolveExpoModules(platform: PlatformName): ExpoModule[] {
  const expoPlatform = platform === 'ios' ? 'apple' : platform;
  return runAutolinking<{ modules: ExpoModule[] }>('resolve', expoPlatform)
    .modules;
}
