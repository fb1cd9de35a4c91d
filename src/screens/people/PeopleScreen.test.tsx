import { screen } from '@testing-library/react-native';
import { seedPerson } from '../../../test/context';
import { press, renderApp, typeText } from '../../../test/renderApp';

async function openList() {
  await renderApp(async context => {
    await seedPerson(context, { name: 'Cy', tags: ['Period 3'] }, { box: 4 });
    await seedPerson(context, { name: 'Bo', note: 'Knows Cy' }, { box: 2 });
    await seedPerson(context, { name: '陳偉', tags: ['Period 3'] }, { box: 2 });
  });
  await press('People');
}

function listShownNames() {
  return screen
    .queryAllByText(/^(Bo|Cy|陳偉)$/)
    .map(text => text.props.children)
    .sort();
}

test('the Add sheet offers five sources', async () => {
  await renderApp();
  await press('Add');
  expect(
    screen.getAllByText(
      /^(From (photos|list screenshot|contacts)|Scan QR card|Add manually)$/,
    ),
  ).toHaveLength(5);
});

test('events are reachable before anyone is added', async () => {
  await renderApp();
  await press('Events');
  expect(screen.getByText('Join event')).toBeVisible();
});

test('a search covers names and notes', async () => {
  await openList();
  await typeText('Search people', 'cy');
  expect(listShownNames()).toEqual(['Bo', 'Cy']);
});

test('typing in the Events view searches people', async () => {
  await openList();
  await press('Events');
  await typeText('Search people', 'chen');
  expect(listShownNames()).toEqual(['陳偉']);
});

test('a search without results offers to add that name', async () => {
  await openList();
  await typeText('Search people', ' Zara  Khan ');
  await press('Add “Zara Khan”');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Zara Khan');
});

test('a search without results in a tag can be widened to everyone', async () => {
  await openList();
  await press('Tag Period 3');
  await typeText('Search people', 'bo');
  await press('Search everyone');
  expect(listShownNames()).toEqual(['Bo']);
});

test('a tag chip filters the list', async () => {
  await openList();
  await press('Tag Period 3');
  expect(listShownNames()).toEqual(['Cy', '陳偉']);
});

test('a chosen tag can be practised, with its due count', async () => {
  await openList();
  await press('Tag Period 3');
  expect(screen.getByLabelText('Practise · 2 due')).toBeVisible();
});

test('By box opens on the lowest box that has people', async () => {
  await openList();
  await press('By box');
  expect(listShownNames()).toEqual(['Bo', '陳偉']);
});

test('a box and a tag combine', async () => {
  await openList();
  await press('By box');
  await press('Tag Period 3');
  await press('Box 2, 1 person');
  expect(listShownNames()).toEqual(['陳偉']);
});

test('an empty box says how names reach it', async () => {
  await openList();
  await press('By box');
  await press('Box 5, 0 people');
  expect(screen.getByText('No one in this box')).toBeVisible();
});

test('a bar of the Practice chart opens its box each time', async () => {
  await openList();
  await press('Practice');
  await press(/^Box 4/);
  await press('All');
  await press('Practice');
  await press(/^Box 4/);
  expect(listShownNames()).toEqual(['Cy']);
});

test('a person added from a search within a tag is listed after saving', async () => {
  await openList();
  await press('Tag Period 3');
  await typeText('Search people', 'Zara');
  await press('Add “Zara”');
  await press('Save');
  expect(screen.getByText('Zara')).toBeVisible();
});
