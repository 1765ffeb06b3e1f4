interface KidFields {
  kidIds?: string[];
  expectedKidIds?: string[];
}

/** Applies the difference from `oldKidIds` to `newKidIds` to `storedKidIds`. */
export function applyKidChange(storedKidIds: string[], oldKidIds: string[], newKidIds: string[]): string[] {
  const keptKidIds = storedKidIds.filter((kidId) => newKidIds.includes(kidId) || !oldKidIds.includes(kidId));
  const addedKidIds = newKidIds.filter((kidId) => !oldKidIds.includes(kidId));
  return [...new Set([...keptKidIds, ...addedKidIds])];
}

/** Adds the list that the user saw to an edit that has `kidIds`, so that it cannot undo someone else's change. */
export function addExpectedKidIds<Input extends KidFields>(input: Input, expectedKidIds: string[]): Input {
  return input.kidIds ? { ...input, expectedKidIds } : input;
}

/** Returns `input` without `expectedKidIds`, and with the `kidIds` that the server will store. */
export function resolveKidIds<Input extends KidFields>(
  input: Input,
  storedKidIds: string[],
): Omit<Input, 'expectedKidIds'> {
  const { expectedKidIds = storedKidIds, ...fields } = input;
  if (!input.kidIds) return fields;
  return { ...fields, kidIds: applyKidChange(storedKidIds, expectedKidIds, input.kidIds) };
}
