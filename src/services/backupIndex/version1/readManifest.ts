/** A row of a version 1 table, with its JSON columns parsed. */
export type ManifestRow = Record<string, unknown>;

export interface ManifestPhoto {
  photo: ManifestRow & { id: string };
  voiceNote: ManifestRow | null;
  draft: ManifestRow | null;
  /** Size in bytes by file name. */
  fileSizes: Record<string, number>;
}

export interface ManifestHeader {
  formatVersion: number;
  createdAt: number;
  settings: Record<string, unknown>;
  templates: ManifestRow[];
  missions: ManifestRow[];
  missionPoints: ManifestRow[];
  photoSequences: ManifestRow[];
}

const CHUNK_BYTES = 256 * 1024;
// A quote inside a JSON string is escaped, so this text only ever starts an element of `photos`, the last key.
const PHOTO_PREFIX = '{"photo":{"id":"';
const MANIFEST_SUFFIX = ']}';

/** Yields the text that precedes the first photo, then the text of each photo with what follows it. */
function* splitManifest(bytes: Uint8Array): Generator<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let text = '';
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    text += decoder.decode(bytes.subarray(offset, offset + CHUNK_BYTES), { stream: true });
    let start = 0;
    for (let end = text.indexOf(PHOTO_PREFIX, 1); end !== -1; end = text.indexOf(PHOTO_PREFIX, end + 1)) {
      yield text.slice(start, end);
      start = end;
    }
    text = text.slice(start);
  }
  yield text.trimEnd();
}

/**
 * Parses a version 1 manifest one photo at a time, since it repeats the template in each photo and can exceed 200 MB.
 * Rejects if it is not complete JSON. The values are validated later, in the index.
 */
export const readManifest = async (
  bytes: Uint8Array,
  onPhoto: (photo: ManifestPhoto) => Promise<void>,
): Promise<ManifestHeader> => {
  let remainingText = '';
  for (const part of splitManifest(bytes)) {
    if (!part.startsWith(PHOTO_PREFIX)) {
      remainingText = part;
      continue;
    }
    const separator = part.endsWith(MANIFEST_SUFFIX) ? MANIFEST_SUFFIX : ',';
    await onPhoto(JSON.parse(part.slice(0, -separator.length)) as ManifestPhoto);
    if (separator === MANIFEST_SUFFIX) remainingText += MANIFEST_SUFFIX;
  }

  // A manifest that an editor has reformatted has no PHOTO_PREFIX, so its photos are still in this text.
  const { photos, ...header } = JSON.parse(remainingText) as ManifestHeader & { photos: ManifestPhoto[] };
  if (header.formatVersion !== 1) throw new Error(`Unknown manifest: formatVersion=${header.formatVersion}`);
  for (const photo of photos) await onPhoto(photo);
  return header;
};
