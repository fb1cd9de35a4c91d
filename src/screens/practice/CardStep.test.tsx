import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, ScrollView } from 'react-native';
import { createPhotoUri, seedPerson } from '../../../test/context';
import {
  pressInStepFooter,
  renderSession,
  revealCard,
  seedPack,
} from '../../../test/practice';

function renderPerson(draft) {
  return renderSession(context =>
    seedPerson(context, { photoUri: createPhotoUri(context), ...draft }),
  );
}

function failPhotoLoad() {
  fireEvent(screen.getByTestId('cardPhoto'), 'error', {
    nativeEvent: { error: 'No such file.' },
  });
}

test('no text or label holds the name before Reveal', async () => {
  await renderPerson({ name: 'Ana', note: 'Ana sails', tags: ["Ana's team"] });
  expect(screen.queryByText(/Ana/)).toBeNull();
  expect(screen.queryByLabelText(/Ana/)).toBeNull();
});

test('the cue masks the name until Reveal', async () => {
  await renderPerson({ name: 'Ana Lima', note: 'Ana sails' });
  expect(screen.getByText('••• sails')).toBeVisible();
  await revealCard();
  expect(screen.getByText('Ana sails')).toBeVisible();
});

test('a note that is switched off is not shown', async () => {
  await renderPerson({ name: 'Ana', note: 'Sails', showNoteInPractice: false });
  expect(screen.queryByText('Sails')).toBeNull();
});

test('Reveal shows the alternate name and pinyin', async () => {
  await renderPerson({ name: '王芳', altName: 'Fiona', pinyin: 'wang fang' });
  await revealCard();
  expect(screen.getByText('Fiona · wang fang')).toBeVisible();
});

test('Reveal announces the name', async () => {
  await renderPerson({ name: 'Noor' });
  await revealCard();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Noor',
  );
});

test('the hint shows the first letter', async () => {
  await renderPerson({ name: 'Ana' });
  await pressInStepFooter('Hint');
  expect(screen.getByText('Starts with “A”')).toBeVisible();
});

test('without a photo the front shows the note, tags and date added', async () => {
  await renderSession(context =>
    seedPerson(context, { name: 'Ana', note: 'Sails', tags: ['Design'] }),
  );
  expect(screen.getByText('Sails')).toBeVisible();
  expect(screen.getByText('Design')).toBeVisible();
  expect(screen.getByText('Added 11 Jan 2027')).toBeVisible();
});

test('a missing photo file shows the cue and no initials', async () => {
  await renderPerson({ name: 'Ana Lima' });
  failPhotoLoad();
  expect(screen.getByText('Added 11 Jan 2027')).toBeVisible();
  expect(screen.queryByText('AL', { includeHiddenElements: true })).toBeNull();
});

test("the next card's photo is loaded with the current one", async () => {
  let nextPerson;
  await renderSession(async context => {
    const dueAt = new Date(2027, 0, 1).toISOString();
    await seedPerson(context, { name: 'Ana' }, { dueAt });
    const photoUri = createPhotoUri(context);
    nextPerson = await seedPerson(context, { name: 'Bo', photoUri });
  });
  const { source } = screen.getByTestId('nextCardPhoto', {
    includeHiddenElements: true,
  }).props;
  expect(JSON.stringify(source)).toContain(nextPerson.photoFileName);
});

describe('a pack item', () => {
  function renderItem(item) {
    return renderSession(context => seedPack(context, 'Capitals', [item]));
  }

  test('shows its prompt, and its answer only after Reveal', async () => {
    await renderItem({ prompt: 'Peru', answer: 'Lima' });
    expect(screen.getByText('Peru')).toBeVisible();
    expect(screen.queryByText('Lima')).toBeNull();
    await revealCard();
    expect(screen.getByText('Lima')).toBeVisible();
  });

  test('shows both an image and a text prompt', async () => {
    await renderItem({
      prompt: 'Peru',
      answer: 'Lima',
      photoFileName: 'a.jpg',
    });
    expect(screen.getByTestId('cardPhoto')).toBeVisible();
    expect(screen.getByText('Peru')).toBeVisible();
  });

  test('says when its image file is missing', async () => {
    await renderItem({ prompt: '', answer: 'Lima', photoFileName: 'a.jpg' });
    failPhotoLoad();
    expect(screen.getByText('This image is missing')).toBeVisible();
  });
});

test('Reveal scrolls to the top of the card', async () => {
  await renderPerson({ name: 'Ana' });
  ScrollView.prototype.scrollTo.mockClear();
  await revealCard();
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({
    y: 0,
    animated: false,
  });
});
