/** Compares two JSON objects by value. Objects whose keys are in a different order count as different. */
export function isEqualJson(left: object | undefined, right: object | undefined): boolean {
  if (left === right) return true;
  return left !== undefined && right !== undefined && JSON.stringify(left) === JSON.stringify(right);
}
