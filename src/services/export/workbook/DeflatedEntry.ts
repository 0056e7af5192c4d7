import { Deflate, ZipPassThrough } from 'fflate';
import { getZipTime } from '../archive/zipRecords';

const DEFLATE_METHOD = 8;
// The default `mem` allocates 2 MB for each entry, and compresses a sheet no better.
const DEFLATE_OPTIONS = { level: 1, mem: 4 } as const;

/** Compresses each chunk as it is pushed. fflate's `ZipDeflate` compresses its first 96 KiB in one call of 50 ms. */
export class DeflatedEntry extends ZipPassThrough {
  override compression = DEFLATE_METHOD;
  override mtime = getZipTime();
  private readonly deflate = new Deflate(DEFLATE_OPTIONS, (data, isFinal) => this.ondata(null, data, isFinal));

  protected override process(chunk: Uint8Array, isFinal: boolean): void {
    const isFirstChunk = this.size === chunk.length;
    this.deflate.push(chunk, isFinal);
    if (isFirstChunk && !isFinal) this.deflate.flush();
  }
}
