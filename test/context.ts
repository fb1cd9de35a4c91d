import { createAppContext } from '../src/usecases/appContext';
import { addPeople } from '../src/usecases/people/addPeople';
import { updateSettings } from '../src/usecases/settings/updateSettings';
import { loadData } from '../src/usecases/storage/loadData';
import { runTransaction } from '../src/usecases/storage/runTransaction';
import { createFakeServices } from './fakes';

/** Launches the use cases without a UI. Pass earlier `services` to relaunch. */
export async function launchContext(services = createFakeServices()) {
  const context = createAppContext(services);
  await loadData(context);
  return context;
}

export async function createOnboardedContext(services = createFakeServices()) {
  const context = await launchContext(services);
  await updateSettings(context, { hasOnboarded: true });
  return context;
}

/** Returns what a launch would load now. It changes neither storage nor files. */
export async function readStoredTables(services) {
  const { tables } = await createAppContext(services).repository.loadSnapshot();
  return tables;
}

export async function readStoredPeople(services) {
  return [...(await readStoredTables(services)).people.values()];
}

export function commitChanges(context, changes) {
  return runTransaction(context, ({ commit }) => commit(changes));
}

export function createPhotoUri(context) {
  return context.services.temporaryFiles.createFile({ width: 512, height: 512 })
    .uri;
}

/** Saves one person; `cardFields` overrides the new card state. */
export async function seedPerson(context, draft, cardFields) {
  const [person] = await addPeople(context, [{ source: 'manual', ...draft }]);
  if (cardFields) {
    const cardState = context.store.getState().cardStates.get(person.id);
    await commitChanges(context, {
      put: { cardStates: [{ ...cardState, ...cardFields }] },
    });
  }
  return person;
}
