import { act, screen } from '@testing-library/react-native';
import { commitChanges, seedPerson } from '../../../test/context';
import {
  answerCard,
  pressInStepFooter,
  renderSession,
  revealCard,
  seedDuePeople,
  seedPack,
} from '../../../test/practice';
import { press, renderApp } from '../../../test/renderApp';

const TOMORROW = new Date(2027, 0, 12, 9);

function seedPersonDueTomorrow(context, draft = { name: 'Ana' }) {
  return seedPerson(context, draft, { box: 4, dueAt: TOMORROW.toISOString() });
}

function seedCapitals(context) {
  return seedPack(context, 'Capitals', [{ prompt: 'Peru', answer: 'Lima' }]);
}

test('with nothing due it names the next due time', async () => {
  await renderApp(seedPersonDueTomorrow);
  expect(
    screen.getByText('All caught up; next due tomorrow at 09:00'),
  ).toBeVisible();
});

test('the due count follows the clock', async () => {
  const { clock } = await renderApp(seedPersonDueTomorrow);
  await act(async () => clock.advanceTime(24 * 60 * 60 * 1000));
  expect(screen.getByText('1 due')).toBeVisible();
});

test('the due count updates on foreground', async () => {
  const { clock, appLifecycle } = await renderApp(seedPersonDueTomorrow);
  clock.setNow(TOMORROW);
  await act(async () => appLifecycle.enterForeground());
  expect(screen.getByText('1 due')).toBeVisible();
});

test('the chart totals each memory level', async () => {
  await renderApp(async context => {
    for (const box of [1, 2, 3, 4, 5, 5]) {
      await seedPerson(context, { name: 'Ana' }, { box });
    }
  });
  expect(screen.getByText('2 slipping')).toBeVisible();
  expect(screen.getByText('1 learning')).toBeVisible();
  expect(screen.getByText('3 solid')).toBeVisible();
});

test('a bar opens the people in its box', async () => {
  await renderApp(async context => {
    await seedPersonDueTomorrow(context);
    await seedPerson(context, { name: 'Bo' });
  });
  await press('Box 4, Solid: 1 person');
  expect(screen.getByText('Ana')).toBeVisible();
  expect(screen.queryByText('Bo')).toBeNull();
});

test("the week strip counts today's answers", async () => {
  await renderSession(context => seedDuePeople(context, ['Ana']));
  await answerCard('Got it');
  await pressInStepFooter('Done');
  expect(screen.getByLabelText('11 Jan, 1 answer')).toBeVisible();
});

test('the days ahead count each card on its due date', async () => {
  await renderApp(seedPersonDueTomorrow);
  expect(screen.getByLabelText('12 Jan, 1 due')).toBeVisible();
});

describe('groups', () => {
  test('a tag practises only its due people', async () => {
    await renderApp(async context => {
      await seedDuePeople(context, ['Cy']);
      await seedPersonDueTomorrow(context, { name: 'Bo', tags: ['Period 3'] });
      await seedPerson(context, { name: 'Ana', tags: ['Period 3'] });
    });
    await press('Practise Period 3, 2 people, 1 due');
    await revealCard();
    expect(screen.getByLabelText('Card 1 of 1')).toBeVisible();
    expect(screen.getByText('Ana')).toBeVisible();
  });

  test('an event is listed with its due count', async () => {
    await renderApp(async context => {
      const event = {
        id: 'offsite',
        code: 'K7Q2M9XA',
        name: 'Offsite',
        date: '2027-01-12',
        joinedAt: TOMORROW.toISOString(),
      };
      await commitChanges(context, { put: { events: [event] } });
      await seedPerson(context, { name: 'Ana', eventId: event.id });
    });
    expect(
      screen.getByLabelText('Practise Offsite, 1 person, 1 due'),
    ).toBeVisible();
  });

  describe('with eight tags', () => {
    beforeEach(() =>
      renderApp(async context => {
        const tags = [1, 2, 3, 4, 5, 6, 7].map(period => `Period ${period}`);
        await seedPersonDueTomorrow(context, { name: 'Ana', tags });
        await seedPerson(context, { name: 'Bo', tags: ['Period 8'] });
      }),
    );

    test('a tag with due people is listed first', () => {
      expect(screen.getAllByText(/^Period/)[0]).toHaveTextContent('Period 8');
    });

    test('the last tags are listed under Show all groups', async () => {
      expect(screen.queryByText('Period 6')).toBeNull();
      await press('Show all groups');
      expect(screen.getByText('Period 6')).toBeVisible();
    });
  });
});

describe('packs', () => {
  test('a session of people holds no pack item', async () => {
    await renderSession(async context => {
      await seedCapitals(context);
      await seedDuePeople(context, ['Ana']);
    });
    expect(screen.getByLabelText('Card 1 of 1')).toBeVisible();
    expect(screen.getByText('Who is this?')).toBeVisible();
  });

  test('Start session practises a due pack once people are caught up', async () => {
    await renderSession(async context => {
      await seedCapitals(context);
      await seedPersonDueTomorrow(context);
    });
    expect(screen.getByText('Peru')).toBeVisible();
  });

  test('people can still be practised while a pack is due', async () => {
    await renderApp(async context => {
      await seedCapitals(context);
      await seedPersonDueTomorrow(context);
    });
    await press('Practise Everyone, 1 person, Caught up');
    expect(screen.getByText('Who is this?')).toBeVisible();
  });

  test('without people the chart counts pack items', async () => {
    await renderApp(seedCapitals);
    expect(screen.getByLabelText('Box 1, Slipping: 1 item')).toBeVisible();
  });
});
