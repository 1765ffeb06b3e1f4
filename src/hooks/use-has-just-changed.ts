import { useEffect, useState } from 'react';

/** Returns true for `durationMs` after each change of `value`. */
export function useHasJustChanged(value: string, durationMs: number): boolean {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    if (value === debouncedValue) return;
    const timer = setTimeout(() => setDebouncedValue(value), durationMs);
    return () => clearTimeout(timer);
  }, [value, debouncedValue, durationMs]);
  return value !== debouncedValue;
}
