import { addPackItems } from '../src/usecases/packs/addPackItems';
import { createPack } from '../src/usecases/packs/createPack';
import { readStoredTables } from './context';
import { press, renderApp } from './renderApp';

export const PERU = { prompt: 'Peru', answer: 'Lima' };
export const KENYA = { prompt: 'Kenya', answer: 'Nairobi' };

export async function seedPack(context, drafts = [], title = 'Capitals') {
  const pack = await createPack(context, { title });
  return { pack, items: await addPackItems(context, pack.id, drafts) };
}

export async function readStoredItems(services) {
  const { packItems } = await readStoredTables(services);
  return [...packItems.values()].sort(
    (first, second) => first.position - second.position,
  );
}

/** Opens a pack named "Capitals" that holds `drafts`. */
export async function renderPackDetail(drafts) {
  const services = await renderApp(context => seedPack(context, drafts));
  await press('Packs');
  await press(/^Capitals, \d+ item/);
  return services;
}
