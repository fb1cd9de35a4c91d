import { getControl } from '../e2e/browser';

/** Covers deferred rendering and the session's double-tap guard. */
const SETTLE_TIMEOUT_MS = 400;
const CPU_METRICS = ['ScriptDuration', 'RecalcStyleDuration', 'LayoutDuration'];

/** Returns functions that act on `page` and record the main thread's CPU time by name. */
export async function createRecorder(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Performance.enable', { timeDomain: 'threadTicks' });
  const durations = new Map();

  async function readCpuTime() {
    await page.waitForTimeout(SETTLE_TIMEOUT_MS);
    const { metrics } = await session.send('Performance.getMetrics');
    return metrics
      .filter(({ name }) => CPU_METRICS.includes(name))
      .reduce((total, { value }) => total + value * 1000, 0);
  }

  async function recordAction(name, runAction) {
    const start = await readCpuTime();
    await runAction();
    const duration = (await readCpuTime()) - start;
    durations.set(name, [...(durations.get(name) ?? []), duration]);
  }

  return {
    durations,
    /** Locates the control first, since Playwright's own script would count. */
    async recordTap(name, label) {
      const control = getControl(page, label);
      await control.scrollIntoViewIfNeeded();
      const { x, y, width, height } = await control.boundingBox();
      await recordAction(name, () =>
        page.mouse.click(x + width / 2, y + height / 2),
      );
    },
    async recordTyping(name, label, text) {
      await getControl(page, label).focus();
      for (const character of text) {
        await recordAction(name, () => page.keyboard.insertText(character));
      }
    },
  };
}
