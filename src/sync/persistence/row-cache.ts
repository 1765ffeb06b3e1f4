import type { KeyValueStorage } from '../../services/device/storage';
import { ConfirmedRows, type RowChange } from '../rows/confirmed-rows';
import type { StoredRow } from '../rows/row-table';
import { ChunkLayout } from './chunk-layout';
import { readVersionedJson, writeVersionedJson } from './versioned-json';

// Increment it when a row gains a required field: the cache is then dropped and fetched again.
const CACHE_FORMAT_VERSION = 1;
const KEY_PREFIX = 'cache/';
const MANIFEST_KEY = `${KEY_PREFIX}manifest`;

interface Manifest {
  userId: string;
  cursor: string;
  chunkCount: number;
  /** Counts saves. A chunk with a higher generation belongs to a save that did not finish. */
  generation: number;
}

interface Chunk {
  generation: number;
  rows: StoredRow[];
}

export interface CachedRows {
  confirmedRows: ConfirmedRows;
  cursor: string;
}

function getChunkKey(chunkIndex: number): string {
  return `${KEY_PREFIX}chunk/${chunkIndex}`;
}

/** The confirmed rows and their cursor on the device. Calls must not overlap. */
export class RowCache {
  private layout = new ChunkLayout();
  private generation = 0;
  private isEvicted = false;

  constructor(private readonly storage: KeyValueStorage) {}

  /** Resolves to null, and empties the cache, if it is absent, unreadable or another user's. */
  async load(userId: string): Promise<CachedRows | null> {
    const cachedRows = await this.readRows(userId).catch(() => null);
    if (!cachedRows) await this.evict();
    this.isEvicted = false;
    return cachedRows;
  }

  /** Writes the changed chunks and then the cursor. If storage is full, it evicts the cache. */
  async save(userId: string, changes: RowChange[], cursor: string): Promise<void> {
    if (this.isEvicted) return;
    const changedIndexes = new Set(changes.map((change) => this.layout.applyChange(change)));
    this.generation += 1;
    const { generation, layout } = this;
    const manifest: Manifest = { userId, cursor, generation, chunkCount: layout.chunks.length };
    const entries = Array.from(changedIndexes, (chunkIndex): [string, string] => [
      getChunkKey(chunkIndex),
      JSON.stringify({ generation, rows: layout.chunks[chunkIndex] }),
    ]);
    try {
      // AsyncStorage rejects an empty list.
      if (entries.length > 0) await this.storage.multiSet(entries);
      await writeVersionedJson(this.storage, MANIFEST_KEY, CACHE_FORMAT_VERSION, manifest);
    } catch {
      await this.evict();
    }
  }

  /** Deletes the cache. Saves are ignored until the next `load`, because they hold only changes. */
  async evict(): Promise<void> {
    this.isEvicted = true;
    this.layout = new ChunkLayout();
    // Keys that cannot be removed must not stop the app: `load` checks their user and generation.
    await this.removeKeys().catch(() => undefined);
  }

  private async removeKeys(): Promise<void> {
    const keys = await this.storage.getAllKeys();
    const cacheKeys = keys.filter((key) => key.startsWith(KEY_PREFIX));
    if (cacheKeys.length > 0) await this.storage.multiRemove(cacheKeys);
  }

  private async readRows(userId: string): Promise<CachedRows | null> {
    const manifest = await readVersionedJson<Manifest>(this.storage, MANIFEST_KEY, CACHE_FORMAT_VERSION);
    if (manifest?.userId !== userId) return null;

    const keys = Array.from({ length: manifest.chunkCount }, (_, chunkIndex) => getChunkKey(chunkIndex));
    // Android returns the entries in its own order.
    const textsByKey = new Map(await this.storage.multiGet(keys));
    const chunks = keys.map((key) => {
      const chunk: Chunk | null = JSON.parse(textsByKey.get(key) ?? 'null');
      if (chunk && chunk.generation <= manifest.generation) return chunk.rows;
      throw new Error(
        `read ${key}: generation=${chunk?.generation}, expected at most ${manifest.generation}`,
      );
    });

    this.layout = new ChunkLayout(chunks);
    this.generation = manifest.generation;
    return { confirmedRows: new ConfirmedRows(chunks.flat()), cursor: manifest.cursor };
  }
}
