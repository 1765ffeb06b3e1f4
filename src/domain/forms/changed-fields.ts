/** Returns the fields of `next` that differ from `previous`, so that a PATCH keeps others' edits to the rest. */
export function pickChangedFields<Fields extends object>(previous: Fields, next: Fields): Partial<Fields> {
  const changedFields: Partial<Fields> = {};
  for (const field in next) {
    if (JSON.stringify(next[field]) !== JSON.stringify(previous[field])) changedFields[field] = next[field];
  }
  return changedFields;
}

export function hasFields(fields: object): boolean {
  return Object.keys(fields).length > 0;
}
