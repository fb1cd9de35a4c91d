import { launchContext, readStoredTables } from '../../../test/context';
import { selectActiveEvent } from '../../store/selectors/events';
import { joinEvent } from './joinEvent';

const SCANNED = { code: 'K7Q2M9XA', name: 'Offsite', date: '2027-01-12' };
const TYPED = { code: 'K7Q2M9XA', name: 'Event K7Q2M9XA', date: '2027-01-11' };

async function readStoredEvents({ services }) {
  return [...(await readStoredTables(services)).events.values()];
}

test('scanning fills in the name and date of a typed event and keeps its ID', async () => {
  const context = await launchContext();
  const { id } = await joinEvent(context, TYPED, { isProvisional: true });
  await joinEvent(context, SCANNED);
  expect(await readStoredEvents(context)).toMatchObject([
    { ...SCANNED, id, isProvisional: false },
  ]);
});

test('typing the code of a scanned event keeps its name and date', async () => {
  const context = await launchContext();
  await joinEvent(context, SCANNED);
  await joinEvent(context, TYPED, { isProvisional: true });
  expect(await readStoredEvents(context)).toMatchObject([SCANNED]);
});

test('scanning a joined event again keeps its saved name', async () => {
  const context = await launchContext();
  await joinEvent(context, SCANNED);
  await joinEvent(context, { ...SCANNED, name: 'Renamed' });
  expect(await readStoredEvents(context)).toMatchObject([SCANNED]);
});

test('overlapping joins of one code store one event', async () => {
  const context = await launchContext();
  await Promise.all([joinEvent(context, SCANNED), joinEvent(context, SCANNED)]);
  expect(await readStoredEvents(context)).toHaveLength(1);
});

test('joining an event again makes it the active one', async () => {
  const context = await launchContext();
  for (const invitation of [
    SCANNED,
    { ...SCANNED, code: 'B4NDW2RK' },
    SCANNED,
  ]) {
    context.services.clock.advanceTime(1000);
    await joinEvent(context, invitation);
  }
  expect(selectActiveEvent(context.store.getState()).code).toBe(SCANNED.code);
});
