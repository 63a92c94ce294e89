/** Returns a `Map`, because keys such as `constructor` come from users' text. */
export function indexBy<Item, Key extends keyof Item>(items: Item[], key: Key) {
  return new Map(items.map((item) => [item[key], item]));
}
