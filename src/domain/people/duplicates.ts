import type { Person } from '../records';
import {
  getWholeNames,
  isUnspacedWord,
  splitNameWords,
  splitWords,
} from '../search';

export type NamesakeFinder = (name: string) => readonly Person[];

/**
 * Names that are likely the same person's have equal keys. Latin words may come
 * in any order; Chinese characters may not, since 杨林 and 林杨 are two people.
 */
export function getDuplicateKey(name: string): string {
  const words = splitWords(name);
  const spacedWords = words.filter(word => !isUnspacedWord(word)).sort();
  const unspacedWords = words.filter(isUnspacedWord);
  return [...spacedWords, ...unspacedWords].join('') || name.trim();
}

function joinRotations(words: readonly string[]): string[] {
  return words.map((_, index) =>
    [...words.slice(index), ...words.slice(0, index)].join(''),
  );
}

/** Covers every order of up to three words, and "van Doorn, Camille" for longer names. */
function listWordOrders(name: string): string[] {
  const words = splitNameWords(name);
  return [...joinRotations(words), ...joinRotations([...words].reverse())];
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
  people.forEach(person => {
    const { name, altName } = getWholeNames(person.searchKey);
    addEntry(name, person);
    if (altName) {
      addEntry(altName, person);
    }
  });
  return index;
}

/**
 * The finder lists the `people` whose name or alternate name differs from a name
 * only in case, accents, spacing, word order or Chinese script.
 */
export function createNamesakeFinder(
  people: ReadonlyMap<string, Person>,
): NamesakeFinder {
  let index: Map<string, Person[]> | undefined;
  function findByWholeName(wholeName: string): Person[] {
    index ??= indexByWholeName(people);
    return index.get(wholeName) ?? [];
  }
  return name => [...new Set(listWordOrders(name).flatMap(findByWholeName))];
}
