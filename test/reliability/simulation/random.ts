import fc from 'fast-check';

const PREFERENCE_PERCENT = 85;

export type Random = ReturnType<typeof createRandom>;

/** Draws values during a run, so that each choice can depend on the model's current state. */
export function createRandom(generate: fc.GeneratorValue) {
  function pickInteger(min: number, max: number): number {
    return generate(fc.integer, { min, max });
  }

  function pickBoolean(truePercent = 50): boolean {
    return pickInteger(1, 100) <= truePercent;
  }

  /** Returns `undefined` when `items` is empty. */
  function pickItem<Item>(items: readonly Item[]): Item {
    return items[pickInteger(0, Math.max(0, items.length - 1))];
  }

  /** Usually returns an item that satisfies `isPreferred`, so that most calls can succeed. */
  function pickPreferred<Item>(items: readonly Item[], isPreferred: (item: Item) => boolean): Item {
    const preferredItems = items.filter(isPreferred);
    const isRestricted = preferredItems.length > 0 && pickBoolean(PREFERENCE_PERCENT);
    return pickItem(isRestricted ? preferredItems : items);
  }

  /** Returns a positive amount inside the range, on one of its limits, or one cent outside it. */
  function pickAmountCents(minCents: number, maxCents: number): number {
    const amountCents = pickBoolean(65)
      ? pickInteger(minCents, Math.max(minCents, maxCents))
      : pickItem([minCents - 1, minCents, maxCents, maxCents + 1]);
    return Math.max(1, amountCents);
  }

  return { pickInteger, pickBoolean, pickItem, pickPreferred, pickAmountCents };
}
