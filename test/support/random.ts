import * as fc from "fast-check";

const SAMPLE_COUNT = 20_000;

/** A deterministic source of choices. */
export function createRandom(seed: number) {
  const values = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: SAMPLE_COUNT });
  let index = 0;
  const pickInteger = (minimum: number, maximum: number) =>
    minimum + (values[index++ % SAMPLE_COUNT]! % (maximum - minimum + 1));
  return {
    pickInteger,
    pickBoolean: () => pickInteger(0, 1) === 1,
    pickItem: <Item>(items: readonly Item[]) => items[pickInteger(0, items.length - 1)]!,
  };
}
