import { screen } from '@testing-library/react-native';
import { seedPerson } from '../../test/context';
import { answerCard } from '../../test/practice';
import { press, renderApp } from '../../test/renderApp';

/** Leaves the People tab mounted behind a finished session. */
async function rateAnaOverPeopleTab() {
  await renderApp(context => seedPerson(context, { name: 'Ana' }));
  await press('People');
  await press('Practice');
  await press('Start session');
  await answerCard('Got it');
}

test('a rating does not update a covered screen', async () => {
  await rateAnaOverPeopleTab();
  expect(
    screen.getByLabelText('Ana, Box 1', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

test('a covered screen catches up when it is focused', async () => {
  await rateAnaOverPeopleTab();
  await press('Close');
  await press('People');
  expect(screen.getByLabelText('Ana, Box 2')).toBeVisible();
});
