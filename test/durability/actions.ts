import { createEvent } from '../../src/usecases/events/createEvent';
import { deleteEvent } from '../../src/usecases/events/deleteEvent';
import { addPackItems } from '../../src/usecases/packs/addPackItems';
import { createPack } from '../../src/usecases/packs/createPack';
import { deletePack } from '../../src/usecases/packs/deletePack';
import { deletePackItem } from '../../src/usecases/packs/deletePackItem';
import { addPeople } from '../../src/usecases/people/addPeople';
import { deletePeople } from '../../src/usecases/people/deletePeople';
import { tagPeople } from '../../src/usecases/people/tagPeople';
import { updatePerson } from '../../src/usecases/people/updatePerson';
import { rateCard } from '../../src/usecases/practice/rateCard';
import { resetProgress } from '../../src/usecases/practice/resetProgress';
import { undoAnswer } from '../../src/usecases/practice/undoAnswer';
import { updateSettings } from '../../src/usecases/settings/updateSettings';
import { deleteAllData } from '../../src/usecases/storage/deleteAllData';
import { saveMyCard } from '../../src/usecases/swap/saveMyCard';
import { createEmptyModel } from './model';

function createPhotoUri({ services }, label) {
  return services.temporaryFiles.createFile({ label }).uri;
}

function createCard(photo, pack = null) {
  return { pack, tags: [], photo, box: 1, reviewCount: 0 };
}

function getCard(model, item) {
  return model.cards[item.name ?? item.answer];
}

/**
 * Each action changes `model` to the expected result and runs the use case.
 * `label` is unique to the step; `person`, `item` (a person or a pack item),
 * `packItem`, `pack` and `event` are saved records; `session` lasts one process.
 * An action does nothing if the record that it needs is undefined.
 */
export const ACTIONS = {
  async addPeople({ context, model, label }) {
    const names = [`${label} a`, `${label} b`];
    names.forEach(name => (model.cards[name] = createCard(name)));
    await addPeople(
      context,
      names.map(name => ({
        name,
        source: 'photo',
        photoUri: createPhotoUri(context, name),
      })),
    );
  },
  async replacePhoto({ context, model, label, person }) {
    if (person) {
      getCard(model, person).photo = label;
      await updatePerson(
        context,
        person.id,
        {},
        createPhotoUri(context, label),
      );
    }
  },
  async removePhoto({ context, model, person }) {
    if (person) {
      getCard(model, person).photo = null;
      await updatePerson(context, person.id, {}, null);
    }
  },
  async tagEveryone({ context, model, label }) {
    const { people } = context.store.getState();
    people.forEach(person => getCard(model, person).tags.push(label));
    await tagPeople(context, [...people.keys()], [label]);
  },
  async deletePerson({ context, model, person }) {
    if (person) {
      delete model.cards[person.name];
      await deletePeople(context, [person.id]);
    }
  },
  async rateCard({ context, model, item, session }) {
    if (item) {
      const card = getCard(model, item);
      card.box = Math.min(card.box + 1, 5);
      card.reviewCount += 1;
      model.totalReviewCount += 1;
      session.lastRating = {
        item,
        answer: await rateCard(context, item.id, 'good'),
      };
    }
  },
  async undoAnswer({ context, model, session }) {
    const { item, answer } = session.lastRating ?? {};
    if (
      item &&
      context.store.getState().cardStates.get(item.id) === answer.cardState
    ) {
      const card = getCard(model, item);
      card.box = answer.previousCardState.box;
      card.reviewCount -= 1;
      model.totalReviewCount -= 1;
      await undoAnswer(context, answer);
    }
  },
  async resetProgress({ context, model, item }) {
    if (item) {
      Object.assign(getCard(model, item), { box: 1, reviewCount: 0 });
      await resetProgress(context, item.id);
    }
  },
  async createPack({ context, model, label }) {
    model.packs[label] = true;
    await createPack(context, { title: label });
  },
  async addPackItems({ context, model, label, pack }) {
    if (pack) {
      const answers = [`${label} a`, `${label} b`];
      answers.forEach(
        answer => (model.cards[answer] = createCard(answer, pack.title)),
      );
      await addPackItems(
        context,
        pack.id,
        answers.map(answer => ({
          prompt: '',
          answer,
          photoUri: createPhotoUri(context, answer),
        })),
      );
    }
  },
  async deletePackItem({ context, model, packItem }) {
    if (packItem) {
      delete model.cards[packItem.answer];
      await deletePackItem(context, packItem.id);
    }
  },
  async deletePack({ context, model, pack }) {
    if (pack) {
      delete model.packs[pack.title];
      model.cards = Object.fromEntries(
        Object.entries(model.cards).filter(
          ([, card]) => card.pack !== pack.title,
        ),
      );
      await deletePack(context, pack.id);
    }
  },
  async createEvent({ context, model, label }) {
    model.events[label] = true;
    await createEvent(context, { name: label, date: '2027-01-11' });
  },
  async deleteEvent({ context, model, event }) {
    if (event) {
      delete model.events[event.name];
      await deleteEvent(context, event.id);
    }
  },
  async saveMyCard({ context, model, label }) {
    model.myCard = { name: label, photo: label };
    await saveMyCard(
      context,
      { name: label, note: '' },
      createPhotoUri(context, label),
    );
  },
  async toggleTheme({ context, model }) {
    model.theme = model.theme === 'dark' ? 'light' : 'dark';
    await updateSettings(context, { theme: model.theme });
  },
  async deleteAllData({ context, model }) {
    Object.assign(model, createEmptyModel());
    await deleteAllData(context);
  },
};
