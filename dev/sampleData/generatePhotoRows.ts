import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { v4 as createUuid } from 'uuid';
import { buildPlainTarget, buildShutterReading } from '@/services/capture/captureRecord';
import { buildPhotoRow } from '@/services/photos/buildPhotoRow';
import { buildSearchText } from '@/services/photos/buildSearchText';
import { createRevisionPath } from '@/services/photos/photoFiles';
import type { RenderedPhoto } from '@/types/photo.types';
import { createRandom } from '../createRandom';
import { SAMPLE_POSITION } from './samplePosition';

const PHOTOS_PER_DAY = 420;
const PHOTOS_PER_POINT = 4;
const AREA_SPAN_DEG = 0.4;
const NOTE_WORDS =
  'poteau câble boîtier fissuré côté rue hauban détendu élagage chambre fourreau bouché tampon façade ancrage rouille'.split(
    ' ',
  );

/** Generates rendered rows for a large library, without files: 420 photos a day and 4 for each point. */
export const generatePhotoRows = (photoCount: number, seed: number): RenderedPhoto[] => {
  const nextRandom = createRandom(seed);
  const pickWord = (): string => NOTE_WORDS[Math.floor(nextRandom() * NOTE_WORDS.length)] ?? '';
  let position = SAMPLE_POSITION;

  return Array.from({ length: photoCount }, (_, index) => {
    if (index % PHOTOS_PER_POINT === 0) {
      position = {
        lat: SAMPLE_POSITION.lat + (nextRandom() - 0.5) * AREA_SPAN_DEG,
        lon: SAMPLE_POSITION.lon + (nextRandom() - 0.5) * AREA_SPAN_DEG,
      };
    }
    const ageMs =
      (2 + Math.floor(index / PHOTOS_PER_DAY)) * millisecondsInDay + (index % PHOTOS_PER_DAY) * millisecondsInMinute;
    const fix = { ...position, altitude: 396, accuracyM: 3 + nextRandom() ** 4 * 40, isMocked: false, fixAgeMs: 500 };
    const survey = { id: createUuid(), templateId: null, searchText: '' };
    const row = {
      ...buildPhotoRow(
        {
          id: createUuid(),
          ...buildShutterReading(fix, null, new Date(Date.now() - ageMs)),
          ...buildPlainTarget(survey.id),
          pointName: `E${String(Math.floor(index / PHOTOS_PER_POINT)).padStart(6, '0')}`,
          stampOptions: { language: 'en', coordFormat: 'dd', units: 'm', stampPosition: 'bottom' },
        },
        survey,
      ),
      note: `${Array.from({ length: 6 }, pickWord).join(' ')} [REF:PB-${String(index).padStart(6, '0')}]`,
    };
    return {
      ...row,
      searchText: buildSearchText(row, survey),
      renderedRevision: row.stampRevision,
      stampedPath: createRevisionPath(row.id, 'stamped'),
      thumbnailPath: createRevisionPath(row.id, 'thumbnail'),
      stampedSize: 0,
      stampedCrc32: 0,
      stampedSha256: '',
    };
  });
};
