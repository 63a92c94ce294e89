export function splitIntoChunks<Item>(items: Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

export function indexBy<Item, Key extends keyof Item>(items: Item[], key: Key) {
  return new Map(items.map((item) => [item[key], item]));
}
