import type { Position } from 'geojson';
import { createDataView } from '@/utils/createDataView';
import { createMalformedFileError } from '../../routeRejectionError';
import { createEmptyGeometry, type SourceGeometry } from '../../sourceLayer';
import { hasSignature } from '../hasSignature';

const HEADER = { flagsOffset: 3, sizeBytes: 8 };
/** By the envelope code in bits 1 to 3 of the flags. */
const ENVELOPE_SIZES_BYTES = [0, 32, 48, 48, 64];
/** By the thousands of an ISO WKB type: XY, XYZ, XYM and XYZM. */
const VERTEX_SIZES_BYTES = [16, 24, 24, 32];
const WKB_TYPES = {
  point: 1,
  lineString: 2,
  polygon: 3,
  circularString: 8,
  compoundCurve: 9,
  curvePolygon: 10,
  triangle: 17,
};

/** Reads a `GP` header followed by well-known binary. An arc becomes the line through its control points. */
export const readGeoPackageGeometry = (bytes: Uint8Array): SourceGeometry => {
  const view = createDataView(bytes);
  const envelopeSizeBytes = ENVELOPE_SIZES_BYTES[(view.getUint8(HEADER.flagsOffset) >> 1) & 0b111];
  if (!hasSignature(bytes, 'GP') || envelopeSizeBytes === undefined) throw createMalformedFileError();
  let offset = HEADER.sizeBytes + envelopeSizeBytes;

  /** Returns the offset of the next `sizeBytes`, and moves past them. */
  const consumeBytes = (sizeBytes: number): number => {
    offset += sizeBytes;
    return offset - sizeBytes;
  };

  const appendWkb = (geometry: SourceGeometry): SourceGeometry => {
    const isLittleEndian = view.getUint8(consumeBytes(1)) === 1;
    const type = view.getUint32(consumeBytes(4), isLittleEndian);
    const vertexSizeBytes = VERTEX_SIZES_BYTES[Math.floor(type / 1000)];
    if (vertexSizeBytes === undefined) throw createMalformedFileError();

    const readList = <Item>(readItem: () => Item): Item[] => {
      const count = view.getUint32(consumeBytes(4), isLittleEndian);
      const items: Item[] = [];
      while (items.length < count) items.push(readItem());
      return items;
    };
    const readVertex = (): [number, number] => {
      const vertexOffset = consumeBytes(vertexSizeBytes);
      return [view.getFloat64(vertexOffset, isLittleEndian), view.getFloat64(vertexOffset + 8, isLittleEndian)];
    };
    const readMemberLines = (): Position[][] => readList(() => appendWkb(createEmptyGeometry()).lines).flat();

    switch (type % 1000) {
      case WKB_TYPES.point: {
        const [x, y] = readVertex();
        // An empty point has NaN coordinates.
        if (!Number.isNaN(x)) geometry.points.push({ x, y });
        break;
      }
      case WKB_TYPES.lineString:
      case WKB_TYPES.circularString:
        geometry.lines.push(readList(readVertex));
        break;
      case WKB_TYPES.compoundCurve:
        geometry.lines.push(readMemberLines().flat());
        break;
      case WKB_TYPES.polygon:
      case WKB_TYPES.triangle:
        geometry.polygons.push(readList(() => readList(readVertex)));
        break;
      case WKB_TYPES.curvePolygon:
        geometry.polygons.push(readMemberLines());
        break;
      default:
        readList(() => appendWkb(geometry));
    }
    return geometry;
  };

  return appendWkb(createEmptyGeometry());
};
