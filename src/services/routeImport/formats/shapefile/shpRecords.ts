import type { Position } from 'geojson';
import { createMalformedFileError, RouteRejectionError } from '../../routeRejectionError';
import { createEmptyGeometry, type SourceGeometry, type SourcePosition } from '../../sourceLayer';
import { groupRings } from '../groupRings';

// Offsets follow the ESRI Shapefile Technical Description, whose sizes are in 16-bit words.
const FILE_HEADER = { fileSizeOffset: 24, shapeTypeOffset: 32, sizeBytes: 100 };
const RECORD_HEADER = { contentSizeOffset: 4, sizeBytes: 8 };
const CONTENT = { pointOffset: 4, countOffset: 36, multiPointOffset: 40, vertexCountOffset: 40, partsOffset: 44 };
const FILE_CODE = 9994;
const VERTEX_SIZE_BYTES = 16;
const SHAPE_TYPES = { point: 1, polyline: 3, polygon: 5, multiPoint: 8 };
const MULTIPATCH_TYPE = 31;

/** The variants with heights or measures add 10 or 20 to the type, and append those values to the record. */
const readShapeType = (view: DataView, offset: number): number => {
  const type = view.getUint32(offset, true);
  return type === MULTIPATCH_TYPE ? type : type % 10;
};

export const isLineOrPolygonFile = (view: DataView): boolean =>
  [SHAPE_TYPES.polyline, SHAPE_TYPES.polygon].includes(readShapeType(view, FILE_HEADER.shapeTypeOffset));

/** Returns the offset of each record's content. Only the `.shx` index reveals the gaps that editing in place leaves. */
export const listRecordOffsets = (view: DataView, indexView: DataView | null): number[] => {
  if (view.getUint32(0) !== FILE_CODE) throw createMalformedFileError();
  const fileSizeBytes = 2 * view.getUint32(FILE_HEADER.fileSizeOffset);
  if (fileSizeBytes > view.byteLength) throw new RouteRejectionError({ rejectionReason: 'truncated_file' });

  const offsets: number[] = [];
  let offset = FILE_HEADER.sizeBytes;
  if (indexView) {
    for (; offset < indexView.byteLength; offset += RECORD_HEADER.sizeBytes) {
      offsets.push(2 * indexView.getUint32(offset) + RECORD_HEADER.sizeBytes);
    }
    return offsets;
  }
  while (offset < fileSizeBytes) {
    offsets.push(offset + RECORD_HEADER.sizeBytes);
    offset += RECORD_HEADER.sizeBytes + 2 * view.getUint32(offset + RECORD_HEADER.contentSizeOffset);
  }
  return offsets;
};

const readPoint = (view: DataView, offset: number): SourcePosition => ({
  x: view.getFloat64(offset, true),
  y: view.getFloat64(offset + 8, true),
});

const readParts = (view: DataView, recordOffset: number): Position[][] => {
  const partCount = view.getUint32(recordOffset + CONTENT.countOffset, true);
  const vertexCount = view.getUint32(recordOffset + CONTENT.vertexCountOffset, true);
  const partsOffset = recordOffset + CONTENT.partsOffset;
  const verticesOffset = partsOffset + 4 * partCount;
  const parts: Position[][] = [];
  let vertexIndex = 0;
  for (let partNumber = 1; partNumber <= partCount; partNumber += 1) {
    const endIndex = partNumber < partCount ? view.getUint32(partsOffset + 4 * partNumber, true) : vertexCount;
    const vertices: Position[] = [];
    for (; vertexIndex < endIndex; vertexIndex += 1) {
      const { x, y } = readPoint(view, verticesOffset + vertexIndex * VERTEX_SIZE_BYTES);
      vertices.push([x, y]);
    }
    parts.push(vertices);
  }
  return parts;
};

export const readRecordGeometry = (view: DataView, recordOffset: number): SourceGeometry => {
  const geometry = createEmptyGeometry();
  switch (readShapeType(view, recordOffset)) {
    case SHAPE_TYPES.point:
      geometry.points.push(readPoint(view, recordOffset + CONTENT.pointOffset));
      break;
    case SHAPE_TYPES.multiPoint: {
      const isSinglePoint = view.getUint32(recordOffset + CONTENT.countOffset, true) === 1;
      geometry.points.push(isSinglePoint ? readPoint(view, recordOffset + CONTENT.multiPointOffset) : 'not_a_point');
      break;
    }
    case SHAPE_TYPES.polyline:
      geometry.lines = readParts(view, recordOffset);
      break;
    case SHAPE_TYPES.polygon:
      geometry.polygons = groupRings(readParts(view, recordOffset));
      break;
  }
  return geometry;
};
