import fc from 'fast-check';
import {
  createOnboardedContext,
  launchContext,
  seedPerson,
} from '../../../test/context';
import { enableReminder, setDueTime } from '../../../test/reminders';
import { planReminders } from '../../domain/reminders';
import { selectSettings } from '../../store/selectors/settings';
import { updateSettings } from '../settings/updateSettings';
import { IssuedReminders } from './IssuedReminders';
import { syncReminders } from './syncReminders';

const HOUR_MS = 3_600_000;

/** Time passes, the user changes something, and a sync runs that may be cut short. */
const stepArbitrary = fc.record({
  elapsedHours: fc.integer({ min: 0, max: 8 }),
  dueInHours: fc.constantFrom(0, 0, 0, 5, 72),
  settings: fc.record({
    reminderOn: fc.constantFrom(true, true, true, false),
    reminderTime: fc.constantFrom('00:00', '08:00', '13:00', '19:00', '23:00'),
  }),
  successfulCallCount: fc.constantFrom(0, 1, 2, 3, 10, Infinity, Infinity),
  isKilled: fc.boolean(),
});

/** Makes the calls of a sync reject once `callBudget.count` is used up. */
function limitCalls({ keyValueStore, reminders }, callBudget) {
  for (const [service, methodName] of [
    [keyValueStore, 'setMany'],
    [reminders, 'scheduleReminder'],
    [reminders, 'cancelReminders'],
  ]) {
    const method = service[methodName];
    service[methodName] = async (...parameters) => {
      callBudget.count -= 1;
      if (callBudget.count < 0) {
        throw new Error(`Simulated failure of ${methodName}.`);
      }
      return method(...parameters);
    };
  }
}

/** Runs `steps`, then one uninterrupted sync, and returns the context. */
async function runSteps(steps) {
  let context = await createOnboardedContext();
  const { services } = context;
  const { clock, reminders } = services;
  const { id } = await seedPerson(context, { name: 'Ana' });
  await enableReminder(context);
  let issuedReminders = new IssuedReminders(reminders);
  const callBudget = { count: Infinity };
  limitCalls(services, callBudget);

  for (const step of steps) {
    clock.advanceTime(step.elapsedHours * HOUR_MS);
    const dueTime = clock.getNow().getTime() + step.dueInHours * HOUR_MS;
    await setDueTime(context, id, new Date(dueTime));
    await updateSettings(context, step.settings);
    callBudget.count = step.successfulCallCount;
    await syncReminders(context, issuedReminders, 'nextTrigger').catch(error =>
      expect(error.message).toMatch('Simulated failure'),
    );
    callBudget.count = Infinity;
    if (step.isKilled) {
      context = await launchContext(services);
      issuedReminders = new IssuedReminders(reminders);
    }
  }
  await syncReminders(context, issuedReminders, 'allTriggers');
  return context;
}

function assertAfterSteps(checkContext) {
  return fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 4, maxLength: 12 }),
      async steps => checkContext(await runSteps(steps)),
    ),
    { seed: 1, numRuns: 100 },
  );
}

test('no failure or kill gives two reminders on one date', () =>
  assertAfterSteps(({ services: { reminders } }) => {
    const dates = [
      ...reminders.listDelivered(),
      ...reminders.listPending(),
    ].map(({ date }) => date);
    expect(dates).toEqual([...new Set(dates)]);
  }));

test('the next sync after any failure or kill restores the plan', () =>
  assertAfterSteps(({ services, store }) => {
    const state = store.getState();
    const settings = selectSettings(state);
    const expected = settings.reminderOn
      ? planReminders(state.cardStates, settings, services.clock.getNow())
          .triggers
      : [];
    expect(
      services.reminders.listPending().map(({ date, time, dueCount }) => ({
        date,
        time: time.toISOString(),
        dueCount,
      })),
    ).toEqual(expected);
  }));
