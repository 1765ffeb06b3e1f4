/** Returns a position that sorts after every row of `rows`. */
export function getNextPosition(rows: { position: number }[]): number {
  return Math.max(-1, ...rows.map((row) => row.position)) + 1;
}
