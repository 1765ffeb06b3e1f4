/** Compares two JSON objects by value. Objects whose keys are in a different order count as different. */
export function isEqualJson(first: object | undefined, second: object | undefined): boolean {
  if (first === second) return true;
  return first !== undefined && second !== undefined && JSON.stringify(first) === JSON.stringify(second);
}
