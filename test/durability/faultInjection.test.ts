import fc from 'fast-check';
import { launchContext } from '../context';
import { createFakeServices } from '../fakes';
import { ACTIONS } from './actions';
import { createProcess, FAULT_TYPES } from './faults';
import { createEmptyModel, listOrphans, observeModel } from './model';

const SEQUENCE_COUNT = 1000;
/** Repeated so that sequences build up data for the other actions. */
const FREQUENT_ACTIONS = [
  'addPeople',
  'createPack',
  'addPackItems',
  'rateCard',
];

function createFaultArbitrary(maxCallIndex) {
  return fc.option(
    fc.record({
      type: fc.constantFrom(...FAULT_TYPES),
      callIndex: fc.nat(maxCallIndex),
    }),
    { freq: 2, nil: undefined },
  );
}

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    ...Object.keys(ACTIONS),
    ...FREQUENT_ACTIONS,
    ...FREQUENT_ACTIONS,
  ),
  recordIndex: fc.nat(9),
  fault: createFaultArbitrary(3),
  /** Hits the launch that follows a kill. */
  launchFault: createFaultArbitrary(10),
});

async function startApp(services, fault) {
  const appProcess = createProcess(services);
  appProcess.fault = fault;
  const context = await launchContext(appProcess.services);
  const isRunning =
    !appProcess.isKilled && context.store.getState().status === 'ready';
  return isRunning ? { appProcess, context, session: {} } : startApp(services);
}

function pickRecords({ people, packItems, packs, events }, recordIndex) {
  function pickRecord(records) {
    return [...records.values()][recordIndex % records.size];
  }
  return {
    person: pickRecord(people),
    packItem: pickRecord(packItems),
    item: pickRecord(new Map([...people, ...packItems])),
    pack: pickRecord(packs),
    event: pickRecord(events),
  };
}

/** Runs one step and returns the models that storage may now hold. */
async function runStep({ appProcess, context, session }, model, step, label) {
  const nextModel = JSON.parse(JSON.stringify(model));
  const records = pickRecords(context.store.getState(), step.recordIndex);
  appProcess.fault = step.fault;
  try {
    await ACTIONS[step.action]({
      context,
      model: nextModel,
      label,
      session,
      ...records,
    });
    return [nextModel];
  } catch (error) {
    expect(error.message).toMatch(/Injected|killed/);
    return appProcess.isKilled ? [model, nextModel] : [model];
  }
}

async function checkSequence(steps) {
  const services = createFakeServices();
  let app = await startApp(services);
  let model = createEmptyModel();
  for (const [index, step] of steps.entries()) {
    const allowedModels = await runStep(app, model, step, `Step ${index}`);
    if (app.appProcess.isKilled) {
      app = await startApp(services, step.launchFault);
    }
    model = observeModel(app.context.store.getState(), services);
    expect(allowedModels).toContainEqual(model);
  }

  const state = (await launchContext(services)).store.getState();
  expect(observeModel(state, services)).toEqual(model);
  expect(listOrphans(state, services)).toEqual([]);
}

test('each action is saved whole or not at all under failures and kills', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 10, maxLength: 25 }),
      checkSequence,
    ),
    { seed: 20270110, numRuns: SEQUENCE_COUNT },
  );
});
