/** Alphabetical order. On Android, each call of `localeCompare` would create a native collator. */
export const compareText = new Intl.Collator().compare;

export function compareByName(first: { name: string }, second: { name: string }): number {
  return compareText(first.name, second.name);
}

export function compareByPosition(first: { position: number }, second: { position: number }): number {
  return first.position - second.position;
}

export function compareByStart(first: { start: string }, second: { start: string }): number {
  return Date.parse(first.start) - Date.parse(second.start);
}

export function compareNewestFirst(first: { createdAt: string }, second: { createdAt: string }): number {
  return Date.parse(second.createdAt) - Date.parse(first.createdAt);
}

export function compareByDueAt(first: { dueAt: Date }, second: { dueAt: Date }): number {
  return first.dueAt.getTime() - second.dueAt.getTime();
}
