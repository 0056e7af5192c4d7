import type { Services } from '@/services/createServices';
import { isInList } from '@/services/database/conditions';
import { photos } from '@/services/database/schema';
import type { Photo } from '@/types/photo.types';
import { listExportPhotos } from './exportQueries';

const serializeContent = ({ id, stampRevision, templateValues, voiceNoteId }: Photo): string =>
  JSON.stringify([id, stampRevision, templateValues, voiceNoteId]);

const setExportTime = ({ database, changes }: Services, targets: Photo[], exportedAt: number | null): void => {
  const photoIds = targets.map(({ id }) => id);
  database.update(photos).set({ exportedAt }).where(isInList(photos.id, photoIds)).run();
  changes.emit('photos');
};

/** Marks the photos that are unchanged since they were archived. Returns those that were not marked before. */
export const markPhotosExported = (services: Services, archivedPhotos: Photo[]): Photo[] => {
  const archivedContents = new Set(archivedPhotos.map(serializeContent));
  const photoIds = archivedPhotos.map(({ id }) => id);
  const unchangedPhotos = listExportPhotos(services.database, { kind: 'selection', photoIds }).filter((photo) =>
    archivedContents.has(serializeContent(photo)),
  );
  setExportTime(services, unchangedPhotos, Date.now());
  return unchangedPhotos.filter(({ exportedAt }) => exportedAt === null);
};

export const clearExportMarks = (services: Services, markedPhotos: Photo[]): void =>
  setExportTime(services, markedPhotos, null);
