import type { Person } from '../records';
import { getWholeNames, splitNameWords } from '../search';

const FIRST_HAN_CODE_POINT = 0x3400;
/** A single character is a surname, which many people share. */
const CHINESE_FULL_NAME = /[\u3400-\u9fff]{2,}/;

export type NamesakeFinder = (name: string) => readonly Person[];

function joinRotations(words: readonly string[]): string[] {
  return words.map((_, index) =>
    [...words.slice(index), ...words.slice(0, index)].join(''),
  );
}

/** Returns 陈怡君 for 陈怡君joycechen, and undefined for a name in one script. */
function findChineseName(wholeName: string): string | undefined {
  // This runs for every saved name, so most names skip the regular expression.
  const isBilingual =
    wholeName.charCodeAt(0) >= FIRST_HAN_CODE_POINT !==
    wholeName.charCodeAt(wholeName.length - 1) >= FIRST_HAN_CODE_POINT;
  return isBilingual ? wholeName.match(CHINESE_FULL_NAME)?.[0] : undefined;
}

/** Covers every order of up to three words, and "van Doorn, Camille" for longer names. */
function listWordOrders(words: readonly string[]): string[] {
  return [...joinRotations(words), ...joinRotations([...words].reverse())];
}

/** Lists the whole names that are likely the same as `name`. */
export function listNameKeys(name: string): string[] {
  const words = splitNameWords(name);
  const chineseName = findChineseName(words.join(''));
  return listWordOrders(words).concat(chineseName ?? []);
}

/** Reads the stored search keys, so it folds no name and loads no dictionary. */
function indexByWholeName(
  people: ReadonlyMap<string, Person>,
): Map<string, Person[]> {
  const index = new Map<string, Person[]>();
  function addEntry(wholeName: string, person: Person) {
    const namesakes = index.get(wholeName);
    if (namesakes) {
      namesakes.push(person);
    } else {
      index.set(wholeName, [person]);
    }
  }
  function addName(wholeName: string, person: Person) {
    addEntry(wholeName, person);
    const chineseName = findChineseName(wholeName);
    if (chineseName) {
      addEntry(chineseName, person);
    }
  }
  people.forEach(person => {
    const { name, altName } = getWholeNames(person.searchKey);
    addName(name, person);
    if (altName) {
      addName(altName, person);
    }
  });
  return index;
}

/**
 * The finder lists the `people` whose name or alternate name differs from a name
 * only in case, accents, spacing, word order, Chinese script, or a Latin name
 * beside the Chinese one.
 */
export function createNamesakeFinder(
  people: ReadonlyMap<string, Person>,
): NamesakeFinder {
  let index: Map<string, Person[]> | undefined;
  function findByWholeName(wholeName: string): Person[] {
    index ??= indexByWholeName(people);
    return index.get(wholeName) ?? [];
  }
  return name => [...new Set(listNameKeys(name).flatMap(findByWholeName))];
}
