const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** A seeded Lehmer generator, so that every run evaluates the same samples. */
export class Random {
  private state: number;

  constructor(seed: string) {
    this.state =
      Array.from(seed).reduce(
        (hash, character) =>
          ((hash + character.charCodeAt(0)) * MULTIPLIER) % MODULUS,
        1,
      ) || 1;
  }

  getFloat(minimum = 0, maximum = 1): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return minimum + (this.state / MODULUS) * (maximum - minimum);
  }

  /** Both bounds are inclusive. */
  getInteger(minimum: number, maximum: number): number {
    return Math.floor(this.getFloat(minimum, maximum + 1));
  }

  getBoolean(probability = 0.5): boolean {
    return this.getFloat() < probability;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.getInteger(0, items.length - 1)]!;
  }

  shuffleItems<Item>(items: readonly Item[]): Item[] {
    return items
      .map(item => ({ item, key: this.getFloat() }))
      .sort((a, b) => a.key - b.key)
      .map(({ item }) => item);
  }
}
