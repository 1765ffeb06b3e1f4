/** Returns `values` with or without `value`. It returns the same array if `value` is already included as asked. */
export function setIncluded<Value>(values: Value[], value: Value, isIncluded: boolean): Value[] {
  if (values.includes(value) === isIncluded) return values;
  return isIncluded ? [...values, value] : values.filter((other) => other !== value);
}
