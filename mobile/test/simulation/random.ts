import fc from 'fast-check';

/** Seeded random choices. */
export class Random {
  private readonly values: Iterator<number>;

  constructor(seed: number, valueCount: number) {
    const values = fc.sample(fc.nat(), { seed, numRuns: valueCount, unbiased: true });
    this.values = values[Symbol.iterator]();
  }

  pickInteger(min: number, max: number): number {
    const { value, done } = this.values.next();
    if (done) throw new Error('valueCount is too small for this run');
    return min + (value % (max - min + 1));
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.pickInteger(0, items.length - 1)];
  }

  pickBoolean(truePercent: number): boolean {
    return this.pickInteger(1, 100) <= truePercent;
  }

  sampleArbitrary<Value>(arbitrary: fc.Arbitrary<Value>): Value {
    return fc.sample(arbitrary, { seed: this.pickInteger(0, 1e9), numRuns: 1, unbiased: true })[0];
  }
}
