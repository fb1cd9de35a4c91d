import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;
export type PlatformName = (typeof PLATFORMS)[number];

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Returns the path of a file in an installed package, such as `expo/bin/cli`. */
export function getPackagePath(relativePath: string): string {
  return path.join(PROJECT_ROOT, 'node_modules', relativePath);
}

/** Returns the script's stdout. Throws, with its output, on a non-zero exit code. */
export function runNodeScript(
  scriptPath: string,
  args: string[],
  environment: Record<string, string> = {},
): string {
  return execFileSync(process.execPath, [scriptPath, ...args], {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', ...environment },
    stdio: 'pipe',
  });
}
