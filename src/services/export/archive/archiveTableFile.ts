import type { TableFile } from '../tables/listTableFiles';
import { ENTRY_OVERHEAD_BYTES, type PartWriter } from './createPartWriter';

/** Adds a file to the current part, or else to the next. One that fits in no part is split by rows. */
export const archiveTableFile = async (
  writer: PartWriter,
  { path, createContent, splitFile }: TableFile,
  yieldIfBusy: () => Promise<void>,
): Promise<void> => {
  const bytes = await createContent(yieldIfBusy);
  if (splitFile && bytes.length > writer.maxFileSizeBytes) {
    const fileCount = Math.ceil(bytes.length / writer.maxFileSizeBytes);
    for (const file of splitFile(fileCount)) await archiveTableFile(writer, file, yieldIfBusy);
    return;
  }
  if (!writer.hasCapacity(bytes.length + ENTRY_OVERHEAD_BYTES)) await writer.endPart();
  await writer.addFile(path, bytes);
};
