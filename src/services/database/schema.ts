import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import type { Stroke } from '@/types/annotation.types';
import type { DeliveredFileKind, DeliverySettings, SizeLimits } from '@/types/delivery.types';
import type { AccuracyClass, AzimuthReference } from '@/types/geo.types';
import type { ImportedAttributes, Mission, MissionPoint, VisitOutcome } from '@/types/mission.types';
import type { OriginalState, PhotoStatus, StampOptions, VoiceNote } from '@/types/photo.types';
import type { ImportSettings } from '@/types/routeImport.types';
import type { VersionVector } from '@/types/storage.types';
import type { MeasuredPosition, Span, StepChoice, SurveyState } from '@/types/survey.types';
import type { TemplateField, TemplateInputs, TemplateValues } from '@/types/template.types';

// Large columns come last in each table, so that reading the others does not follow overflow pages.

const versionColumns = {
  versionVector: text({ mode: 'json' }).$type<VersionVector>().notNull().default({ created: 1 }),
};

const templateDefinitionColumns = {
  name: text().notNull(),
  photoSteps: text({ mode: 'json' }).$type<string[]>().notNull(),
  fields: text({ mode: 'json' }).$type<TemplateField[]>().notNull(),
  spanFields: text({ mode: 'json' }).$type<TemplateField[]>(),
};

export const templates = sqliteTable('templates', {
  id: text().primaryKey(),
  ...versionColumns,
  createdAt: integer().notNull(),
  updatedAt: integer().notNull(),
  ...templateDefinitionColumns,
});

// No templateId has a foreign key: versions, missions, surveys and photos outlive their template.
export const templateVersions = sqliteTable('templateVersions', {
  id: text().primaryKey(),
  templateId: text().notNull(),
  ...templateDefinitionColumns,
});

export const missions = sqliteTable('missions', {
  id: text().primaryKey(),
  ...versionColumns,
  name: text().notNull(),
  sourceFile: text().notNull(),
  crs: text(),
  createdAt: integer().notNull(),
  templateId: text(),
  isArchived: integer({ mode: 'boolean' }).notNull().default(false),
  previousMissionId: text(),
  captionColumn: text(),
  instructionColumn: text(),
  fieldColumns: text({ mode: 'json' }).$type<Mission['fieldColumns']>().notNull().default({}),
  orderReference: text().notNull().default(''),
  deliveryOverrides: text({ mode: 'json' }).$type<Partial<DeliverySettings>>().notNull().default({}),
  importSettings: text({ mode: 'json' }).$type<ImportSettings>(),
});

export const missionPoints = sqliteTable(
  'missionPoints',
  {
    id: text().primaryKey(),
    ...versionColumns,
    missionId: text()
      .notNull()
      .references(() => missions.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    order: integer().notNull(),
    origin: text().$type<MissionPoint['origin']>().notNull(),
    listedName: text().notNull(),
    listedLat: real().notNull(),
    listedLon: real().notNull(),
    listedMercatorX: integer().notNull(),
    listedMercatorY: integer().notNull(),
    siteAccuracyM: real(),
    isRemovedFromList: integer({ mode: 'boolean' }).notNull().default(false),
    previousPointId: text(),
    hasUnexportedChange: integer({ mode: 'boolean' }).notNull().default(false),

    // Triggers set isStale, and refreshPointStates then derives this group. Nothing else writes it.
    isStale: integer({ mode: 'boolean' }).notNull().default(true),
    lat: real().notNull().default(0),
    lon: real().notNull().default(0),
    mercatorX: integer().notNull().default(0),
    mercatorY: integer().notNull().default(0),
    measuredAccuracyM: real(),
    visited: integer({ mode: 'boolean' }).notNull().default(false),
    visitedAt: integer(),
    visitOutcome: text().$type<VisitOutcome>(),
    visitComment: text().notNull().default(''),
    photoCount: integer().notNull().default(0),
    noFixCount: integer().notNull().default(0),
    defectCount: integer().notNull().default(0),
    missingSteps: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
    blankFieldLabels: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
    isSurveyMissing: integer({ mode: 'boolean' }).notNull().default(false),

    searchText: text().notNull(),
    importedAttributes: text({ mode: 'json' }).$type<ImportedAttributes>().notNull(),
  },
  (table) => [
    index('missionPointsByOrder').on(table.missionId, table.order),
    index('missionPointsByPosition').on(table.visited, table.mercatorX, table.mercatorY),
    index('missionPointsStale')
      .on(table.id)
      .where(sql`isStale`),
  ],
);

export const missionLayers = sqliteTable(
  'missionLayers',
  {
    id: text().primaryKey(),
    ...versionColumns,
    missionId: text()
      .notNull()
      .references(() => missions.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    sourceFile: text().notNull(),
    featureCount: integer().notNull(),
    vertexCount: integer().notNull(),
    /** One entry for each feature of `geojson`, whose own properties are empty so that the map can take it as it is. */
    attributes: text({ mode: 'json' }).$type<ImportedAttributes[]>().notNull().default([]),
    geojson: text().notNull(),
  },
  (table) => [index('missionLayersByMission').on(table.missionId)],
);

export const surveys = sqliteTable(
  'surveys',
  {
    id: text().primaryKey(),
    ...versionColumns,
    state: text().$type<SurveyState>().notNull(),
    pointId: text().references(() => missionPoints.id, { onDelete: 'set null' }),
    templateId: text(),
    templateVersionId: text().references(() => templateVersions.id),
    hasProblem: integer({ mode: 'boolean' }).notNull().default(false),
    isCurrent: integer({ mode: 'boolean' }).notNull().default(false),
    creationOrder: integer().notNull(),
    createdAt: integer().notNull(),
    updatedAt: integer().notNull(),
    exportedAt: integer(),
    surveyorName: text().notNull().default(''),
    defectCount: integer().notNull().default(0),
    measuredPosition: text({ mode: 'json' }).$type<MeasuredPosition>(),
    searchText: text().notNull(),
    templateValues: text({ mode: 'json' }).$type<TemplateValues>().notNull(),
  },
  (table) => [
    index('surveysByPoint').on(table.pointId, table.creationOrder),
    index('surveysByExportTime').on(table.state, table.exportedAt, table.pointId),
  ],
);

export const spans = sqliteTable(
  'spans',
  {
    id: text().primaryKey(),
    ...versionColumns,
    surveyId: text()
      .notNull()
      .references(() => surveys.id, { onDelete: 'cascade' }),
    order: integer().notNull(),
    targetPointId: text().references(() => missionPoints.id, { onDelete: 'set null' }),
    targetLabel: text().notNull(),
    lengthM: real(),
    isLengthMeasured: integer({ mode: 'boolean' }).notNull(),
    azimuthDeg: real(),
    azimuthRef: text().$type<AzimuthReference>(),
    isAzimuthMeasured: integer({ mode: 'boolean' }).notNull(),
    templateValues: text({ mode: 'json' }).$type<TemplateValues>().notNull(),
  },
  (table) => [index('spansBySurvey').on(table.surveyId), index('spansByTarget').on(table.targetPointId)],
);

export const pointVisits = sqliteTable(
  'pointVisits',
  {
    id: text().primaryKey(),
    ...versionColumns,
    pointId: text()
      .notNull()
      .references(() => missionPoints.id, { onDelete: 'cascade' }),
    // No foreign key: a visit does not change when its survey is moved or deleted.
    surveyId: text(),
    outcome: text().$type<VisitOutcome>(),
    surveyorName: text().notNull().default(''),
    creationOrder: integer().notNull(),
    createdAt: integer().notNull(),
    exportedAt: integer(),
    comment: text().notNull(),
  },
  (table) => [
    index('pointVisitsByPoint').on(table.pointId, table.creationOrder),
    index('pointVisitsByExportTime').on(table.exportedAt),
  ],
);

// missionId and pointId have no foreign key: a photo keeps the link on its stamp when the point is deleted.
export const photos = sqliteTable(
  'photos',
  {
    id: text().primaryKey(),
    ...versionColumns,
    surveyId: text()
      .notNull()
      .references(() => surveys.id),
    status: text().$type<PhotoStatus>().notNull(),
    trashedAt: integer(),
    editedAt: integer(),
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
    templateId: text(),
    photoStep: text(),
    photoStepIndex: integer(),
    replacedPhotoId: text(),
    originalPath: text().notNull(),
    originalSize: integer(),
    originalSha256: text(),
    originalState: text().$type<OriginalState>().notNull().default('present'),
    backupLocation: text(),
    stampedPath: text(),
    thumbnailPath: text(),
    stampedSize: integer(),
    stampedCrc32: integer(),
    stampedSha256: text(),
    stampRevision: integer().notNull(),
    renderedRevision: integer().notNull(),
    renderedLimits: text({ mode: 'json' }).$type<SizeLimits>(),
    stampOptions: text({ mode: 'json' }).$type<StampOptions>().notNull(),
    voiceNoteId: text(),
    note: text().notNull(),
    searchText: text().notNull(),
    annotationStrokes: text({ mode: 'json' }).$type<Stroke[]>(),
  },
  (table) => {
    // The Library's sort order, then the columns that it filters on, so that a search reads only the matching rows.
    const { localDate, createdAt, accuracyClass, voiceNoteId, searchText, pointId } = table;
    const libraryColumns = [localDate, createdAt, accuracyClass, voiceNoteId, searchText, pointId];
    return [
      index('photosByTime').on(table.status, table.createdAt),
      index('photosByDay').on(table.status, ...libraryColumns, table.missionId, table.templateId),
      index('photosByMission').on(table.missionId, table.status, ...libraryColumns, table.templateId),
      index('photosByTemplate').on(table.templateId, table.status, ...libraryColumns, table.missionId),
      index('photosByPosition').on(table.status, table.mercatorX, table.mercatorY, table.missionId),
      index('photosByPoint').on(table.pointId, table.status, table.createdAt),
      index('photosBySurvey').on(table.surveyId, table.status, table.photoStep),
      index('photosByExportTime').on(table.status, table.exportedAt),
      index('photosPendingRender')
        .on(table.createdAt)
        .where(sql`renderedRevision < stampRevision`),
      index('photosPendingDigest')
        .on(table.createdAt)
        .where(sql`originalSha256 is null and originalState = 'present'`),
    ];
  },
);

/** A recording never changes. `photos.voiceNoteId` names the current one. */
export const voiceNotes = sqliteTable('voiceNotes', {
  id: text().primaryKey(),
  photoId: text()
    .notNull()
    .unique()
    .references(() => photos.id, { onDelete: 'cascade' }),
  path: text().notNull(),
  durationSec: real().notNull(),
  createdAt: integer().notNull(),
  sha256: text(),
});

export const surveyDrafts = sqliteTable(
  'surveyDrafts',
  {
    surveyId: text()
      .primaryKey()
      .references(() => surveys.id, { onDelete: 'cascade' }),
    isCapturing: integer({ mode: 'boolean' }).notNull().default(false),
    isFormOpen: integer({ mode: 'boolean' }).notNull().default(false),
    skippedSteps: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
    selectedStep: text({ mode: 'json' }).$type<StepChoice>(),
    selectedPhotoId: text(),
    templateInputs: text({ mode: 'json' }).$type<TemplateInputs>().notNull(),
    initialInputs: text({ mode: 'json' }).$type<TemplateInputs>().notNull(),
    measuredPosition: text({ mode: 'json' }).$type<MeasuredPosition>(),
    spans: text({ mode: 'json' }).$type<Span[]>().notNull().default([]),
  },
  (table) => [
    uniqueIndex('surveyDraftsCapturing')
      .on(table.isCapturing)
      .where(sql`isCapturing`),
  ],
);

export const photoDrafts = sqliteTable('photoDrafts', {
  photoId: text()
    .primaryKey()
    .references(() => photos.id, { onDelete: 'cascade' }),
  isNewPhoto: integer({ mode: 'boolean' }).notNull(),
  photoStep: text(),
  note: text().notNull(),
  voiceNote: text({ mode: 'json' }).$type<VoiceNote>(),
  annotationStrokes: text({ mode: 'json' }).$type<Stroke[]>(),
});

/** The strokes of an annotation that is being drawn. */
export const annotationDrafts = sqliteTable('annotationDrafts', {
  photoId: text()
    .primaryKey()
    .references(() => photos.id, { onDelete: 'cascade' }),
  strokes: text({ mode: 'json' }).$type<Stroke[]>().notNull(),
});

/** Numbers the photos of a point, or those with equal file names. No id is removed, so no number is used twice. */
export const photoSequences = sqliteTable('photoSequences', {
  id: text().primaryKey(),
  photoIds: text({ mode: 'json' }).$type<string[]>().notNull(),
});

/** The files that the office holds. No foreign key: a row outlives its photo until an export reports the deletion. */
export const deliveredFiles = sqliteTable(
  'deliveredFiles',
  {
    // Empty for a photo without a mission.
    missionId: text().notNull(),
    path: text().notNull(),
    photoId: text().notNull(),
    kind: text().$type<DeliveredFileKind>().notNull(),
    sha256: text(),
    deliveredAt: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.missionId, table.path] }), index('deliveredFilesByPhoto').on(table.photoId)],
);

/** One row for each setting that the user has changed. */
export const appSettings = sqliteTable('appSettings', {
  key: text().primaryKey(),
  ...versionColumns,
  value: text({ mode: 'json' }).notNull(),
});

/** One row: the key of this database in a `VersionVector`. */
export const replica = sqliteTable('replica', { id: text().primaryKey() });

/** The latest change to each row of a versioned table, written by triggers. */
export const rowChanges = sqliteTable(
  'rowChanges',
  {
    revision: integer().primaryKey({ autoIncrement: true }),
    tableName: text().notNull(),
    rowKey: text().notNull(),
    isDeleted: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [uniqueIndex('rowChangesByRow').on(table.tableName, table.rowKey)],
);
