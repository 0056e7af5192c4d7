import type { PDFImage } from '@cantoo/pdf-lib';
import { i18n } from '@/i18n/i18n';
import { findVoiceNote } from '@/services/photos/photoQueries';
import { buildStampLines } from '@/services/stamp/buildStampLines';
import type { Size } from '@/types/graphics.types';
import type { Photo } from '@/types/photo.types';
import { fitSize } from '@/utils/fitSize';
import { formatAudioTime } from '@/utils/formatAudioTime';
import { joinLabels } from '@/utils/photoLabels';
import type { TextLine } from '../layout/createPageCanvas';
import { measureRowsHeight, type Row } from '../layout/createPageFlow';
import { BLOCK_GAP, CONTENT_WIDTH, pageColors, SECTION_GAP, textStyles } from '../layout/pageStyles';
import type { ReportContext } from './reportContext.types';

export const PHOTOS_PER_ROW = 2;

const COLUMN_STRIDE = (CONTENT_WIDTH + SECTION_GAP) / PHOTOS_PER_ROW;
const COLUMN_WIDTH = COLUMN_STRIDE - SECTION_GAP;
/** Fits a point with six values and four portrait photos on one page. */
const MAX_IMAGE_HEIGHT = 225;

const buildCaptionLines = ({ canvas, content, database }: ReportContext, photo: Photo): TextLine[] => {
  const [positionLine = '', timeLine = ''] = buildStampLines({ ...photo, stampOptions: content.displayOptions });
  const voiceNote = findVoiceNote(database, photo.id);
  const details = [
    positionLine,
    // A photo keeps the names of a deleted mission and its point.
    content.unassignedPhotos.includes(photo) ? joinLabels([photo.pointName, photo.missionName]) : '',
    joinLabels([
      `${content.getBaseName(photo.id)}.jpg`,
      voiceNote && i18n.t('report.voiceNote', { duration: formatAudioTime(voiceNote.durationSec) }),
    ]),
  ];
  return [
    ...canvas.layOutText(joinLabels([photo.photoStep, timeLine]), textStyles.strong, COLUMN_WIDTH),
    ...details.flatMap((detail) => canvas.layOutText(detail, textStyles.caption, COLUMN_WIDTH)),
    ...canvas.layOutText(photo.note, textStyles.body, COLUMN_WIDTH),
  ];
};

const buildCaptionRow = (context: ReportContext, photos: Photo[]): Row => ({
  cells: photos.map((photo, index) => ({ x: index * COLUMN_STRIDE, lines: buildCaptionLines(context, photo) })),
  verticalPadding: 3,
});

const fitImage = ({ width, height }: PDFImage): Size =>
  fitSize(width / height, { width: COLUMN_WIDTH, height: MAX_IMAGE_HEIGHT });

/** Returns an upper bound, which needs no decoded image. */
export const estimatePhotoRowHeight = (context: ReportContext, photos: Photo[]): number =>
  BLOCK_GAP + MAX_IMAGE_HEIGHT + measureRowsHeight([buildCaptionRow(context, photos)]);

/** Draws up to `PHOTOS_PER_ROW` uncropped photos side by side, above their captions and notes. */
export const drawPhotoRow = async (context: ReportContext, photos: Photo[]): Promise<void> => {
  const { canvas, flow, embedPhoto, advanceProgress } = context;
  const images: PDFImage[] = [];
  for (const { id } of photos) {
    images.push(await embedPhoto(id));
    await advanceProgress('photo');
  }
  const frameHeight = Math.max(...images.map((image) => fitImage(image).height));
  const captionRow = buildCaptionRow(context, photos);

  flow.reserveHeight(BLOCK_GAP + frameHeight + measureRowsHeight([captionRow]));
  flow.advanceCursor(BLOCK_GAP);
  images.forEach((image, index) => {
    const frame = { x: index * COLUMN_STRIDE, y: flow.getCursorY(), width: COLUMN_WIDTH, height: frameHeight };
    const size = fitImage(image);
    canvas.fillRectangle(pageColors.surface, frame);
    canvas.drawImage(image, {
      x: frame.x + (frame.width - size.width) / 2,
      y: frame.y + (frame.height - size.height) / 2,
      ...size,
    });
  });
  flow.advanceCursor(frameHeight);
  flow.drawRow(captionRow);
};
