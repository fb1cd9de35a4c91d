import { screen } from '@testing-library/react-native';
import { readStoredPeople, seedPerson } from '../../../test/context';
import {
  press,
  pressInDialog,
  renderApp,
  typeText,
} from '../../../test/renderApp';
import { OFFSITE, openEvents } from '../../../test/swap';
import { joinEvent } from '../../usecases/events/joinEvent';

async function openOffsite() {
  const services = await renderApp(async context => {
    const { id } = await joinEvent(context, OFFSITE);
    await seedPerson(context, { name: 'Ana', eventId: id });
    await seedPerson(context, { name: 'Bruno' });
  });
  await openEvents();
  await press(/^Offsite, 11 Jan/);
  return services;
}

test('lists only the people met there', async () => {
  await openOffsite();
  expect(screen.getByText('Ana')).toBeVisible();
  expect(screen.queryByText('Bruno')).toBeNull();
});

test('a person added from the event joins its list', async () => {
  await openOffsite();
  await press('Add a person');
  await typeText('Name', 'Omar');
  await press('Save');
  expect(screen.getByText('2 people')).toBeVisible();
});

test("offers to practise the event's people alone", async () => {
  await openOffsite();
  expect(screen.getByLabelText('Practise · 1 due')).toBeVisible();
});

test('renaming keeps the code', async () => {
  await openOffsite();
  await press('Edit');
  await typeText('Event name', 'Summit');
  await press('Save');
  expect(screen.getByRole('heading', { name: 'Summit' })).toBeVisible();
  expect(screen.getByLabelText('Event code, K7Q2 M9XA')).toBeVisible();
});

test('deleting the event keeps its people', async () => {
  const services = await openOffsite();
  await press('Delete event');
  await pressInDialog('Delete');
  expect(screen.getByText('No events yet')).toBeVisible();
  expect(await readStoredPeople(services)).toHaveLength(2);
});
