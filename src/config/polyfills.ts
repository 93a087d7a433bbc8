// Hermes has the other change-by-copy methods, and TypeScript and Node accept this one too.
if (!('toSorted' in Array.prototype)) {
  // eslint-disable-next-line no-extend-native -- This is a polyfill of a standard method.
  Object.defineProperty(Array.prototype, 'toSorted', {
    configurable: true,
    writable: true,
    value<Item>(this: Item[], compare?: (first: Item, second: Item) => number): Item[] {
      return Array.from(this).sort(compare);
    },
  });
}
