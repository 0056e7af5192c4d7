import { JpegEmbedder } from '@cantoo/pdf-lib';
import type { Services } from '@/services/createServices';
import { insertMetadata } from '@/services/exif/insertMetadata';
import { encodeThumbnail } from '@/services/stamp/encodeThumbnail';
import { decodeImage } from '@/services/stamp/imageCodec';
import type { Photo } from '@/types/photo.types';
import { UserFacingError } from '@/utils/errors';
import { isCompleteJpeg } from '@/utils/jpegSegments';

/** The longer side of a thumbnail that version 1 rendered, which is too small to print. */
const VERSION_1_THUMBNAIL_SIDE_PX = 400;
const UNAVAILABLE_ERROR_KEYS = ['photoFiles.damagedError', 'photoFiles.freedError', 'errors.unreadableImage'];

export interface ReportImage {
  /** Null if no image of the photo is left. */
  jpeg: Uint8Array | null;
  /** With `outdated`, the original is damaged and `jpeg` predates an edit. */
  problem: 'damaged' | 'outdated' | 'freed' | 'unreadable' | null;
}

const readCompleteJpeg = async ({ fileStorage }: Services, path: string | null): Promise<Uint8Array | null> => {
  if (path === null || fileStorage.getFileSize(path) === null) return null;
  const bytes = await fileStorage.readFile(path);
  return isCompleteJpeg(bytes) ? bytes : null;
};

const isPrintable = (thumbnail: Uint8Array): Promise<boolean> =>
  JpegEmbedder.for(thumbnail).then(
    ({ width, height }) => Math.max(width, height) > VERSION_1_THUMBNAIL_SIDE_PX,
    () => false,
  );

const downscaleStampedJpeg = async (services: Services, photo: Photo): Promise<Uint8Array | null> => {
  const stampedJpeg = await readCompleteJpeg(services, photo.stampedPath);
  const image = stampedJpeg && decodeImage(services.graphics.skia, stampedJpeg);
  if (!image) return null;
  try {
    const { jpeg, size } = await services.graphics.runRasterWorklet(encodeThumbnail, image);
    return insertMetadata(jpeg, stampedJpeg, { ...photo, ...size });
  } finally {
    image.dispose();
  }
};

const findProblem = (photo: Photo, isRendered: boolean): ReportImage['problem'] => {
  if (photo.originalState === 'freed') return 'freed';
  if (!isRendered) return 'damaged';
  if (photo.originalState === 'present') return null;
  return photo.renderedRevision < photo.stampRevision ? 'outdated' : 'damaged';
};

/** Renders `listedPhoto` if it is outdated, and reads the best printable image that is left of it. */
export const readReportImage = async (services: Services, listedPhoto: Photo): Promise<ReportImage> => {
  const renderedPhoto = await services.renderQueue.ensureRendered(listedPhoto.id).catch((error: unknown) => {
    if (error instanceof UserFacingError && UNAVAILABLE_ERROR_KEYS.includes(error.messageKey)) return null;
    throw error;
  });
  const photo = renderedPhoto ?? listedPhoto;
  const thumbnail = await readCompleteJpeg(services, photo.thumbnailPath);
  const usesThumbnail = thumbnail !== null && (await isPrintable(thumbnail));
  const jpeg = usesThumbnail ? thumbnail : ((await downscaleStampedJpeg(services, photo)) ?? thumbnail);
  return { jpeg, problem: findProblem(photo, renderedPhoto !== null) ?? (jpeg ? null : 'unreadable') };
};
