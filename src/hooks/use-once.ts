import { useRef } from 'react';

/** Ignores every call after the first, so that a double tap on a form that is closing saves it once. */
export function useOnce<Argument>(callback: (argument: Argument) => void): (argument: Argument) => void {
  const hasRunRef = useRef(false);
  return (argument) => {
    if (hasRunRef.current) return;
    hasRunRef.current = true;
    callback(argument);
  };
}
