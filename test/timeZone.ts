import { runInThisContext } from 'node:vm';

/** Runs `action` in `timeZone`, as after a flight. */
export async function runInTimeZone(timeZone, action) {
  // Jest gives tests a copy of `process.env`, which `Date` does not read.
  const { env } = runInThisContext('process');
  const previousTimeZone = env.TZ;
  env.TZ = timeZone;
  try {
    return await action();
  } finally {
    env.TZ = previousTimeZone;
  }
}
