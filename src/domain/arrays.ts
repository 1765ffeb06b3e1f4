/** Keeps the first item of each key, in order. */
export function listUniqueBy<Item>(items: readonly Item[], getKey: (item: Item) => string): Item[] {
  const itemsByKey = new Map<string, Item>();
  for (const item of items) {
    const key = getKey(item);
    if (!itemsByKey.has(key)) itemsByKey.set(key, item);
  }
  return [...itemsByKey.values()];
}

/** Returns `values` with or without `value`. It returns the same array if `value` is already included as asked. */
export function setIncluded<Value>(values: Value[], value: Value, isIncluded: boolean): Value[] {
  if (values.includes(value) === isIncluded) return values;
  return isIncluded ? [...values, value] : values.filter((other) => other !== value);
}
