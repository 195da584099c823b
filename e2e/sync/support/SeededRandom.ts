import { createHash } from 'node:crypto';

/** A reproducible random sequence: the hashes of a seed and a counter. */
export class SeededRandom {
  private counter = 0;

  constructor(private readonly seed: number) {}

  /** Returns an integer from 0 to `limit`, exclusive. */
  drawInteger(limit: number) {
    this.counter += 1;
    return (
      createHash('sha256').update(`${this.seed}:${this.counter}`).digest().readUInt32BE() % limit
    );
  }

  drawBoolean(percentage: number) {
    return this.drawInteger(100) < percentage;
  }

  pickItem<Item>(items: readonly Item[]): Item | undefined {
    return items[this.drawInteger(items.length)];
  }
}
