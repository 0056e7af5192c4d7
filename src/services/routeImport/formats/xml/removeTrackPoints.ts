const TRACK_POINT_START = '<trkpt ';
/** Without any of these between two track points, both are siblings in one segment. */
const BOUNDARY_MARKERS = ['trkseg', '<!', '-->', ']]>'];

/**
 * Removes the track points of a GPX `chunk` up to its last one, and keeps its line count. Reading points does not
 * need them, yet tokenizing them takes most of a large file's parse time.
 */
export const removeTrackPoints = (chunk: string): string => {
  const startIndex = chunk.indexOf(TRACK_POINT_START);
  if (startIndex === -1) return chunk;
  const endIndex = chunk.lastIndexOf(TRACK_POINT_START);
  const removedText = chunk.slice(startIndex, endIndex);
  if (BOUNDARY_MARKERS.some((marker) => removedText.includes(marker))) return chunk;

  const lineBreaks = '\n'.repeat(removedText.split('\n').length - 1);
  return chunk.slice(0, startIndex) + lineBreaks + chunk.slice(endIndex);
};
