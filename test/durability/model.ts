import {
  selectMyCard,
  selectSettings,
} from '../../src/store/selectors/settings';

/** What the user has saved. Every name is unique, and serves as the key. */
export function createEmptyModel() {
  return {
    cards: {},
    packs: {},
    events: {},
    myCard: null,
    theme: 'system',
    totalReviewCount: 0,
  };
}

function indexByName(records, getName) {
  return Object.fromEntries(
    [...records.values()].map(record => [getName(record), true]),
  );
}

/** Describes the loaded store, its photo files and its review logs as a model. */
export function observeModel(state, { keyValueStore, photoStore }) {
  function getPhotoLabel({ photoFileName }) {
    return photoFileName
      ? (photoStore.photos.get(photoFileName)?.label ?? 'missing file')
      : null;
  }

  function describeCard(item) {
    const log = JSON.parse(
      keyValueStore.rows.get(`reviewLogs:${item.id}`) ?? 'null',
    );
    return {
      pack: item.packId ? state.packs.get(item.packId).title : null,
      tags: item.tags ?? [],
      photo: getPhotoLabel(item),
      box: JSON.parse(keyValueStore.rows.get(`cardStates:${item.id}`)).box,
      reviewCount: log?.reviews.length ?? 0,
    };
  }

  const myCard = selectMyCard(state);
  const items = [...state.people.values(), ...state.packItems.values()];
  return {
    cards: Object.fromEntries(
      items.map(item => [item.name ?? item.answer, describeCard(item)]),
    ),
    packs: indexByName(state.packs, pack => pack.title),
    events: indexByName(state.events, event => event.name),
    myCard: myCard ? { name: myCard.name, photo: getPhotoLabel(myCard) } : null,
    theme: selectSettings(state).theme,
    totalReviewCount: [...state.reviewCounts.values()].reduce(
      (total, { count }) => total + count,
      0,
    ),
  };
}

/** Lists the rows and photo files that belong to nothing in the loaded store. */
export function listOrphans(state, { keyValueStore, photoStore }) {
  const owners = [
    ...state.people.values(),
    ...state.packItems.values(),
    ...state.myCard.values(),
  ];
  const orphanKeys = [...keyValueStore.rows.keys()].filter(key => {
    const [table, id] = key.split(':');
    const records = table === 'reviewLogs' ? state.cardStates : state[table];
    return key !== 'meta:formatVersion' && !records?.has(id);
  });
  const orphanPhotos = [...photoStore.photos.keys()].filter(
    fileName => !owners.some(owner => owner.photoFileName === fileName),
  );
  return [...orphanKeys, ...orphanPhotos];
}
