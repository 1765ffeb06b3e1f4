import type { RowChange } from '../rows/confirmed-rows';
import type { StoredRow } from '../rows/row-table';

// A typical chunk is 60 kB. The largest row, a coverage request that 200 members declined, is 16 kB,
// so no chunk reaches the 2 MB that Android can read.
const MAX_ROWS_PER_CHUNK = 100;

/** Assigns each row to a chunk of bounded size, so that one change rewrites one chunk at any cache size. */
export class ChunkLayout {
  private readonly chunkIndexesByRow = new Map<StoredRow, number>();
  private readonly unfilledChunkIndexes = new Set<number>();

  constructor(readonly chunks: StoredRow[][] = []) {
    chunks.forEach((rows, chunkIndex) => {
      rows.forEach((row) => this.chunkIndexesByRow.set(row, chunkIndex));
      this.setChunk(chunkIndex, rows);
    });
  }

  /** Returns the index of the chunk that changed. */
  applyChange({ previous, next }: RowChange): number {
    const chunkIndex = (previous && this.chunkIndexesByRow.get(previous)) ?? this.findUnfilledChunkIndex();
    const rows = this.chunks[chunkIndex] ?? [];
    if (previous) {
      rows.splice(rows.indexOf(previous), 1);
      this.chunkIndexesByRow.delete(previous);
    }
    if (next) {
      rows.push(next);
      this.chunkIndexesByRow.set(next, chunkIndex);
    }
    this.setChunk(chunkIndex, rows);
    return chunkIndex;
  }

  private findUnfilledChunkIndex(): number {
    const [chunkIndex = this.chunks.length] = this.unfilledChunkIndexes;
    return chunkIndex;
  }

  private setChunk(chunkIndex: number, rows: StoredRow[]): void {
    this.chunks[chunkIndex] = rows;
    if (rows.length < MAX_ROWS_PER_CHUNK) this.unfilledChunkIndexes.add(chunkIndex);
    else this.unfilledChunkIndexes.delete(chunkIndex);
  }
}
