const CHUNK_SIZE = 100;

export interface VersionedRecord {
  id: string;
  changeSeq: number;
}

/**
 * The records of one type, in chunks that are stored separately. A record stays in the chunk that
 * first received it, so one change rewrites one chunk. A deleted record that is saved again returns
 * to that chunk: an interrupted write of two chunks could otherwise store it in both.
 */
export class RecordTable<Row extends VersionedRecord> {
  private readonly chunks: Row[][] = [];
  private readonly chunkIndexById = new Map<string, number>();
  private readonly unsavedChunkIndexes = new Set<number>();
  private rows: readonly Row[] | null = null;

  loadChunk(chunkIndex: number, rows: Row[]): void {
    this.chunks[chunkIndex] = rows;
    for (const row of rows) this.chunkIndexById.set(row.id, chunkIndex);
    this.rows = null;
  }

  /** Returns the same array until a row changes. */
  getRows(): readonly Row[] {
    return (this.rows ??= this.chunks.flat());
  }

  getRow(id: string): Row | undefined {
    const chunkIndex = this.chunkIndexById.get(id);
    if (chunkIndex === undefined) return undefined;
    return this.chunks[chunkIndex]?.find((row) => row.id === id);
  }

  /** Returns false when the table already holds this version or a later one. */
  putRow(row: Row): boolean {
    const current = this.getRow(row.id);
    if (current && current.changeSeq >= row.changeSeq) return false;
    const chunkIndex = this.chunkIndexById.get(row.id) ?? this.getAppendChunkIndex();
    const chunk = (this.chunks[chunkIndex] ??= []);
    chunk[current ? chunk.indexOf(current) : chunk.length] = row;
    this.chunkIndexById.set(row.id, chunkIndex);
    this.markUnsaved(chunkIndex);
    return true;
  }

  /** Returns false when the row is absent or was written after the deletion. */
  deleteRow({ id, changeSeq }: VersionedRecord): boolean {
    const current = this.getRow(id);
    const chunkIndex = this.chunkIndexById.get(id);
    if (!current || chunkIndex === undefined || current.changeSeq > changeSeq) return false;
    this.chunks[chunkIndex] = this.chunks[chunkIndex]?.filter((row) => row !== current) ?? [];
    this.markUnsaved(chunkIndex);
    return true;
  }

  hasUnsavedChunks(): boolean {
    return this.unsavedChunkIndexes.size > 0;
  }

  getUnsavedChunks(): [chunkIndex: number, rows: Row[]][] {
    return [...this.unsavedChunkIndexes].map((index) => [index, this.chunks[index] ?? []]);
  }

  markSaved(): void {
    this.unsavedChunkIndexes.clear();
  }

  private getAppendChunkIndex(): number {
    const lastChunk = this.chunks.at(-1);
    const hasSpace = lastChunk !== undefined && lastChunk.length < CHUNK_SIZE;
    return hasSpace ? this.chunks.length - 1 : this.chunks.length;
  }

  private markUnsaved(chunkIndex: number): void {
    this.unsavedChunkIndexes.add(chunkIndex);
    this.rows = null;
  }
}
