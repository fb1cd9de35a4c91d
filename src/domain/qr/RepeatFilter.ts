/** Outlasts a camera restart and the gaps between reads of a dense code. */
export const REPEAT_TIMEOUT_MS = 4000;

/** Suppresses a code until it has been out of view for `REPEAT_TIMEOUT_MS`. */
export class RepeatFilter {
  private readonly lastSeenTimes = new Map<string, number>();

  /** Records that `text` is in view, and returns whether it is a new scan. */
  recordScan(text: string, timeMs: number): boolean {
    this.lastSeenTimes.forEach((lastSeenMs, seenText) => {
      if (timeMs - lastSeenMs >= REPEAT_TIMEOUT_MS) {
        this.lastSeenTimes.delete(seenText);
      }
    });
    const isNew = !this.lastSeenTimes.has(text);
    this.lastSeenTimes.set(text, timeMs);
    return isNew;
  }

  /** Call this when the camera resumes: a pause is not time out of view. */
  restartTimeouts(timeMs: number): void {
    this.lastSeenTimes.forEach((_, text) =>
      this.lastSeenTimes.set(text, timeMs),
    );
  }
}
