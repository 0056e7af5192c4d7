import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Stroke } from '@/types/annotation.types';
import type { AccuracyClass, AzimuthReference } from '@/types/geo.types';
import type { ImportedAttributes, MissionStatus, VisitOutcome } from '@/types/mission.types';
import type { PhotoStatus, StampOptions, VoiceNote } from '@/types/photo.types';
import type { TemplateDefinition, TemplateField, TemplateInputs, TemplateValues } from '@/types/template.types';

// templateId, missionId and pointId have no foreign key: a photo outlives its template and its mission.
export const photos = sqliteTable(
  'photos',
  {
    id: text().primaryKey(),
    status: text().$type<PhotoStatus>().notNull(),
    trashedAt: integer(),
    exportedAt: integer(),
    createdAt: integer().notNull(),
    utcOffsetMinutes: integer().notNull(),
    localDate: text().notNull(),
    lat: real(),
    lon: real(),
    mercatorX: integer(),
    mercatorY: integer(),
    altitude: real(),
    accuracyM: real(),
    accuracyClass: text().$type<AccuracyClass>().notNull(),
    fixAgeMs: integer(),
    isMocked: integer({ mode: 'boolean' }).notNull(),
    azimuthDeg: real(),
    azimuthRef: text().$type<AzimuthReference>(),
    missionId: text(),
    missionName: text(),
    pointId: text(),
    pointName: text(),
    seriesId: text(),
    photoStep: text(),
    photoStepIndex: integer(),
    originalPath: text().notNull(),
    stampedPath: text(),
    thumbnailPath: text(),
    stampedSize: integer(),
    stampedCrc32: integer(),
    stampedSha256: text(),
    stampRevision: integer().notNull(),
    renderedRevision: integer().notNull(),
    stampOptions: text({ mode: 'json' }).$type<StampOptions>().notNull(),
    note: text().notNull(),
    searchText: text().notNull(),
    voiceNoteId: text(),
    templateId: text(),
    templateValues: text({ mode: 'json' }).$type<TemplateValues>().notNull(),
    templateSnapshot: text({ mode: 'json' }).$type<TemplateDefinition>(),
    annotationStrokes: text({ mode: 'json' }).$type<Stroke[]>(),
  },
  (table) => {
    // The Library's sort order, then the columns that it filters on, so that a search reads only the matching rows.
    const libraryColumns = [table.localDate, table.createdAt, table.accuracyClass, table.voiceNoteId, table.searchText];
    return [
      index('photosByTime').on(table.status, table.createdAt),
      index('photosByDay').on(table.status, ...libraryColumns, table.missionId, table.templateId),
      index('photosByMission').on(table.missionId, table.status, ...libraryColumns, table.templateId),
      index('photosByTemplate').on(table.templateId, table.status, ...libraryColumns, table.missionId),
      index('photosByPosition').on(table.status, table.mercatorX, table.mercatorY),
      index('photosByPoint').on(table.pointId, table.status, table.createdAt),
      index('photosBySeries').on(table.seriesId),
      index('photosByExportTime').on(table.status, table.exportedAt),
      index('photosPendingRender')
        .on(table.createdAt)
        .where(sql`renderedRevision < stampRevision`),
    ];
  },
);

export const voiceNotes = sqliteTable('voiceNotes', {
  id: text().primaryKey(),
  photoId: text()
    .notNull()
    .unique()
    .references(() => photos.id, { onDelete: 'cascade' }),
  path: text().notNull(),
  durationSec: real().notNull(),
  createdAt: integer().notNull(),
});

export const photoDrafts = sqliteTable('photoDrafts', {
  photoId: text()
    .primaryKey()
    .references(() => photos.id, { onDelete: 'cascade' }),
  isNewPhoto: integer({ mode: 'boolean' }).notNull(),
  note: text().notNull(),
  templateInputs: text({ mode: 'json' }).$type<TemplateInputs>().notNull(),
  voiceNote: text({ mode: 'json' }).$type<VoiceNote>(),
  annotationStrokes: text({ mode: 'json' }).$type<Stroke[]>(),
});

export const templates = sqliteTable('templates', {
  id: text().primaryKey(),
  name: text().notNull(),
  fields: text({ mode: 'json' }).$type<TemplateField[]>().notNull(),
  photoSteps: text({ mode: 'json' }).$type<string[]>().notNull(),
  createdAt: integer().notNull(),
  updatedAt: integer().notNull(),
});

export const missions = sqliteTable('missions', {
  id: text().primaryKey(),
  name: text().notNull(),
  sourceFile: text().notNull(),
  crs: text(),
  createdAt: integer().notNull(),
  status: text().$type<MissionStatus>().notNull(),
});

export const missionPoints = sqliteTable(
  'missionPoints',
  {
    id: text().primaryKey(),
    missionId: text()
      .notNull()
      .references(() => missions.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    lat: real().notNull(),
    lon: real().notNull(),
    mercatorX: integer().notNull(),
    mercatorY: integer().notNull(),
    order: integer().notNull(),
    visited: integer({ mode: 'boolean' }).notNull(),
    visitedAt: integer(),
    visitOutcome: text().$type<VisitOutcome>(),
    visitComment: text().notNull(),
    importedAttributes: text({ mode: 'json' }).$type<ImportedAttributes>().notNull(),
  },
  (table) => [
    index('missionPointsByOrder').on(table.missionId, table.order),
    index('missionPointsByPosition').on(table.visited, table.mercatorX, table.mercatorY),
  ],
);

/** Numbers the photos of a point, or those with equal file names. No id is removed, so no number is used twice. */
export const photoSequences = sqliteTable('photoSequences', {
  id: text().primaryKey(),
  photoIds: text({ mode: 'json' }).$type<string[]>().notNull(),
});

/** One row for each setting that the user has changed. */
export const appSettings = sqliteTable('appSettings', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }).notNull(),
});
