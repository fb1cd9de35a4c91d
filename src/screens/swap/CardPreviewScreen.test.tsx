import { screen } from '@testing-library/react-native';
import {
  createPhotoUri,
  readStoredPeople,
  readStoredTables,
  seedPerson,
} from '../../../test/context';
import { createJpegBase64 } from '../../../test/jpeg';
import {
  flushUpdates,
  press,
  renderApp,
  typeText,
} from '../../../test/renderApp';
import { OFFSITE, openScanner, scanCode } from '../../../test/swap';
import { encodeCardPayload } from '../../domain/qr';
import { joinEvent } from '../../usecases/events/joinEvent';

const CARD = { name: 'Mei Lin', note: 'Design team' };

async function scanCard(seed, photo = createJpegBase64()) {
  const services = await renderApp(seed);
  await openScanner();
  await scanCode(encodeCardPayload(CARD, photo));
  return services;
}

describe('a new name', () => {
  test('Save stores the name, note and photo', async () => {
    const services = await scanCard();
    await press('Save');
    expect(await readStoredPeople(services)).toMatchObject([
      { ...CARD, source: 'qr', photoFileName: expect.any(String) },
    ]);
  });

  test('Cancel leaves no record and no temporary file', async () => {
    const services = await scanCard();
    await press('Cancel');
    expect(await readStoredPeople(services)).toEqual([]);
    expect(services.temporaryFiles.files.size).toBe(0);
  });

  test('a slow save does not close the scanner after the preview was left', async () => {
    const services = await scanCard();
    const releaseWrites = services.keyValueStore.blockWrites();
    await press('Save');
    await press('Cancel');
    releaseWrites();
    await flushUpdates();
    expect(screen.getByTestId('scanner')).toBeOnTheScreen();
  });

  test('the event can be changed before saving', async () => {
    const services = await scanCard(context => joinEvent(context, OFFSITE));
    await press('Event, Offsite');
    await press('No event');
    await press('Save');
    expect((await readStoredPeople(services))[0].eventId).toBeUndefined();
  });

  test('an event two days old is not offered', async () => {
    await scanCard(context =>
      joinEvent(context, { ...OFFSITE, date: '2027-01-09' }),
    );
    expect(screen.getByLabelText('Event, No event')).toBeVisible();
  });

  test('an oversized photo never reaches the decoder', async () => {
    const services = await scanCard(
      context =>
        jest.spyOn(context.services.imageProcessor, 'createUprightImage'),
      createJpegBase64({ width: 30000 }),
    );
    expect(screen.getByText(/photo couldn't be read/)).toBeVisible();
    expect(services.imageProcessor.createUprightImage).not.toHaveBeenCalled();
  });

  test('the name saves when the photo fails to decode', async () => {
    const services = await scanCard(context => {
      jest
        .spyOn(context.services.imageProcessor, 'createUprightImage')
        .mockRejectedValue(new Error('Cannot decode.'));
    });
    await press('Save');
    expect(await readStoredPeople(services)).toMatchObject([CARD]);
  });

  test('a failed write can be retried with the photo', async () => {
    const services = await scanCard();
    services.keyValueStore.failNextWrite();
    await press('Save');
    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    await press('Save');
    expect(services.photoStore.photos.size).toBe(1);
  });
});

describe('a name that is already saved', () => {
  const seedEmptyNamesake = context =>
    seedPerson(context, { name: 'mei lin' }, { box: 4 });

  async function scanOverFullNamesake() {
    let person;
    const services = await scanCard(async context => {
      const pastEvent = {
        code: 'B4NDW2RK',
        name: 'Summit',
        date: '2026-05-01',
      };
      person = await seedPerson(context, {
        name: 'Mei Lin',
        note: 'Two greyhounds',
        photoUri: createPhotoUri(context),
        eventId: (await joinEvent(context, pastEvent)).id,
      });
      await joinEvent(context, OFFSITE);
    });
    return { services, person };
  }

  test('both people are shown', async () => {
    await scanOverFullNamesake();
    expect(screen.getByText('Two greyhounds')).toBeVisible();
    expect(screen.getByText('Design team')).toBeVisible();
  });

  test('an update fills the empty fields', async () => {
    const services = await scanCard(async context => {
      await seedEmptyNamesake(context);
      await joinEvent(context, OFFSITE);
    });
    await press('Update saved person');
    expect(await readStoredPeople(services)).toMatchObject([
      {
        name: 'mei lin',
        note: 'Design team',
        photoFileName: expect.any(String),
        eventId: expect.any(String),
      },
    ]);
  });

  test('an update keeps progress', async () => {
    const services = await scanCard(seedEmptyNamesake);
    await press('Update saved person');
    const { cardStates } = await readStoredTables(services);
    expect([...cardStates.values()]).toMatchObject([{ box: 4 }]);
  });

  test('nothing is replaced unless it is ticked', async () => {
    const { services, person } = await scanOverFullNamesake();
    await press('Keep saved person');
    expect(await readStoredPeople(services)).toEqual([person]);
  });

  test('ticking the note replaces only the note', async () => {
    const { services, person } = await scanOverFullNamesake();
    await press('Replace the note');
    await press('Update saved person');
    expect(await readStoredPeople(services)).toMatchObject([
      {
        note: 'Design team',
        photoFileName: person.photoFileName,
        eventId: person.eventId,
      },
    ]);
  });

  test('adding another person leaves the saved one unchanged', async () => {
    const { services, person } = await scanOverFullNamesake();
    await press('Add as another person');
    const people = await readStoredPeople(services);
    expect(people).toHaveLength(2);
    expect(people).toContainEqual(person);
  });

  test('of several namesakes, the chosen one is updated', async () => {
    const services = await scanCard(async context => {
      await seedPerson(context, { name: 'Mei Lin', note: 'Finance' });
      await seedPerson(context, { name: 'Mei Lin', note: 'Legal' });
    });
    await press('Mei Lin, Legal');
    await press('Update saved person');
    const people = await readStoredPeople(services);
    expect(people.filter(person => person.photoFileName)).toMatchObject([
      { note: 'Legal' },
    ]);
  });
});

describe('a card without a photo or note', () => {
  async function scanAndTypeNote(note) {
    const services = await renderApp();
    await openScanner();
    await scanCode(encodeCardPayload({ name: 'Omar', note: '' }));
    await typeText('Note', note);
    return services;
  }

  test('is saved with a typed note', async () => {
    const services = await scanAndTypeNote(' Red scarf ');
    await press('Save');
    expect(await readStoredPeople(services)).toMatchObject([
      { name: 'Omar', note: 'Red scarf' },
    ]);
  });

  test('returns to the scanner after saving a typed note', async () => {
    await scanAndTypeNote('Red scarf');
    await press('Save');
    expect(screen.getByTestId('scanner')).toBeOnTheScreen();
  });

  test('refuses a note of 501 characters', async () => {
    await scanAndTypeNote('a'.repeat(501));
    await press('Save');
    expect(screen.getByText('Use 500 characters or fewer')).toBeVisible();
  });

  test('asks before discarding a typed note', async () => {
    await scanAndTypeNote('Red scarf');
    await press('Cancel');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
