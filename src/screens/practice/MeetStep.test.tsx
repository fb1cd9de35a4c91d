import { screen } from '@testing-library/react-native';
import { seedPerson } from '../../../test/context';
import {
  pressInStepFooter,
  renderSession,
  seedDuePeople,
} from '../../../test/practice';
import { press } from '../../../test/renderApp';

function seedPractisedPerson(context) {
  const lastReviewedAt = new Date(2027, 0, 1).toISOString();
  return seedPerson(context, { name: 'Cy' }, { lastReviewedAt });
}

async function renderMeetStep() {
  const services = await renderSession(async context => {
    await seedDuePeople(context, ['Ana', 'Bo']);
    await seedPractisedPerson(context);
  });
  await pressInStepFooter('Meet them first');
  return services;
}

test('it is not offered for a person who has been practised', async () => {
  await renderSession(seedPractisedPerson);
  expect(screen.queryByLabelText('Meet them first')).toBeNull();
});

test('it shows the name of each person who has never been practised', async () => {
  await renderMeetStep();
  expect(screen.getByText('Ana')).toBeVisible();
  await pressInStepFooter('Next');
  expect(screen.getByText('Bo')).toBeVisible();
  expect(screen.getByLabelText('Card 2 of 2')).toBeVisible();
});

test('it can go back to the previous person', async () => {
  await renderMeetStep();
  await pressInStepFooter('Next');
  await press('Previous person');
  expect(screen.getByText('Ana')).toBeVisible();
});

test('it writes nothing', async () => {
  const { keyValueStore } = await renderMeetStep();
  const rows = new Map(keyValueStore.rows);
  await pressInStepFooter('Next');
  await pressInStepFooter('Start practising');
  expect(keyValueStore.rows).toEqual(rows);
});

test('closing it returns to the front of the first card', async () => {
  await renderMeetStep();
  await press('Close');
  expect(screen.getByLabelText('Card 1 of 3')).toBeVisible();
  expect(screen.getByText('Who is this?')).toBeVisible();
});

test('it is offered again after closing it early', async () => {
  await renderMeetStep();
  await press('Close');
  expect(screen.getByLabelText('Meet them first')).toBeVisible();
});

test('it is not offered again after the last person', async () => {
  await renderMeetStep();
  await pressInStepFooter('Next');
  await pressInStepFooter('Start practising');
  expect(screen.queryByLabelText('Meet them first')).toBeNull();
});
