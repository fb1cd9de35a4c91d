import { act, screen } from '@testing-library/react-native';
import { seedPerson } from '../../../test/context';
import {
  answerCard,
  pressInStepFooter,
  renderSession,
  seedDuePeople,
  seedPack,
} from '../../../test/practice';
import { press, pressInDialog, renderApp } from '../../../test/renderApp';
import { i18n } from '../../i18n';

async function finishSession(names, ratingLabels) {
  await renderSession(context => seedDuePeople(context, names));
  for (const ratingLabel of ratingLabels) {
    await answerCard(ratingLabel);
  }
}

test('a re-queued card counts by its first rating', async () => {
  await finishSession(['Ana', 'Bo'], ['Forgot', 'Got it', 'Got it']);
  expect(screen.getByText('You remembered 1 of 2.')).toBeVisible();
});

test('it names the group that was practised', async () => {
  await renderApp(context =>
    seedPerson(context, { name: 'Ana', tags: ['Period 3'] }),
  );
  await press(/^Practise Period 3/);
  await answerCard('Got it');
  expect(screen.getByText('Period 3')).toBeVisible();
});

test('the faces to work on are those not rated Got it', async () => {
  await finishSession(['Ana', 'Bo'], ['Hard', 'Got it']);
  expect(screen.getByLabelText('Ana')).toBeVisible();
  expect(screen.queryByLabelText('Bo')).toBeNull();
});

test('with nothing left it names the next due time', async () => {
  await finishSession(['Ana'], ['Hard']);
  expect(screen.getByText('Next due tomorrow at 09:00')).toBeVisible();
});

test('deleting a person opened from the summary disables undo', async () => {
  await finishSession(['Ana'], ['Hard']);
  await press('Ana');
  await press('Delete');
  await pressInDialog('Delete');
  expect(screen.getByLabelText('Undo last answer')).toBeDisabled();
});

test('a difficult pack item is listed with its answer', async () => {
  await renderSession(context =>
    seedPack(context, 'Capitals', [{ prompt: 'Peru', answer: 'Lima' }]),
  );
  await answerCard('Hard');
  expect(screen.getByText('Cards to work on')).toBeVisible();
  expect(screen.getByText('Lima')).toBeVisible();
});

test('with 23 due, the summary continues with the last 3', async () => {
  const names = Array.from({ length: 23 }, (_, index) => `Student ${index}`);
  await finishSession(names, Array(20).fill('Got it'));
  await pressInStepFooter('Continue with the next 3');
  expect(screen.getByLabelText('Card 1 of 3')).toBeVisible();
});

test('it renders together with hidden screens that hold an older state', async () => {
  await renderApp(context =>
    seedPack(context, 'Capitals', [{ prompt: 'Peru', answer: 'Lima' }]),
  );
  await press('Packs');
  await press(/^Capitals/);
  await press('Practise · 1 due');
  await answerCard('Got it');
  await act(() => i18n.changeLanguage('zh-Hans'));
  expect(screen.getByText('本轮完成')).toBeVisible();
});
