import { copyStringIntoBuffer, PDFStream, type PDFDict } from '@cantoo/pdf-lib';

/** A stream that is serialized with one copy. pdf-lib's own loops over each byte, which takes 4 ms for one photo. */
export class ByteStream extends PDFStream {
  private readonly contents: Uint8Array;

  constructor(dict: PDFDict, contents: Uint8Array) {
    super(dict);
    this.contents = contents;
  }

  override getContentsSize(): number {
    return this.contents.length;
  }

  override copyBytesInto(buffer: Uint8Array, startOffset: number): number {
    this.updateDict();
    let offset = startOffset + this.dict.copyBytesInto(buffer, startOffset);
    offset += copyStringIntoBuffer('\nstream\n', buffer, offset);
    buffer.set(this.contents, offset);
    offset += this.contents.length;
    offset += copyStringIntoBuffer('\nendstream', buffer, offset);
    return offset - startOffset;
  }
}
