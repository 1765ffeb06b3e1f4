/** In epoch milliseconds. `endMs` is exclusive, so intervals that only touch do not overlap. */
export interface TimeInterval {
  startMs: number;
  endMs: number;
}

export function toTimeInterval(from: Date, to: Date): TimeInterval {
  return { startMs: from.getTime(), endMs: to.getTime() };
}

export function hasOverlap(first: TimeInterval, second: TimeInterval): boolean {
  return first.startMs < second.endMs && second.startMs < first.endMs;
}

/** Returns the shortest interval that contains all of `intervals`. */
export function getSpan(intervals: TimeInterval[]): TimeInterval {
  return {
    startMs: Math.min(...intervals.map(({ startMs }) => startMs)),
    endMs: Math.max(...intervals.map(({ endMs }) => endMs)),
  };
}
