-- Sets the version 1 tables aside. copyVersion1Rows then fills the new tables and drops these.
DROP INDEX `missionPointsByOrder`;--> statement-breakpoint
DROP INDEX `missionPointsByPosition`;--> statement-breakpoint
DROP INDEX `photosByTime`;--> statement-breakpoint
DROP INDEX `photosByDay`;--> statement-breakpoint
DROP INDEX `photosByMission`;--> statement-breakpoint
DROP INDEX `photosByTemplate`;--> statement-breakpoint
DROP INDEX `photosByPosition`;--> statement-breakpoint
DROP INDEX `photosByPoint`;--> statement-breakpoint
DROP INDEX `photosBySeries`;--> statement-breakpoint
DROP INDEX `photosByExportTime`;--> statement-breakpoint
DROP INDEX `photosPendingRender`;--> statement-breakpoint
DROP INDEX `voiceNotes_photoId_unique`;--> statement-breakpoint
ALTER TABLE `appSettings` RENAME TO `v1_appSettings`;--> statement-breakpoint
ALTER TABLE `missionPoints` RENAME TO `v1_missionPoints`;--> statement-breakpoint
ALTER TABLE `missions` RENAME TO `v1_missions`;--> statement-breakpoint
ALTER TABLE `photoDrafts` RENAME TO `v1_photoDrafts`;--> statement-breakpoint
ALTER TABLE `photoSequences` RENAME TO `v1_photoSequences`;--> statement-breakpoint
ALTER TABLE `photos` RENAME TO `v1_photos`;--> statement-breakpoint
ALTER TABLE `templates` RENAME TO `v1_templates`;--> statement-breakpoint
ALTER TABLE `voiceNotes` RENAME TO `v1_voiceNotes`;--> statement-breakpoint
CREATE TABLE `annotationDrafts` (
	`photoId` text PRIMARY KEY NOT NULL,
	`strokes` text NOT NULL,
	FOREIGN KEY (`photoId`) REFERENCES `photos`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `appSettings` (
	`key` text PRIMARY KEY NOT NULL,
	`versionVector` text DEFAULT '{"created":1}' NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `deliveredFiles` (
	`missionId` text NOT NULL,
	`path` text NOT NULL,
	`photoId` text NOT NULL,
	`kind` text NOT NULL,
	`sha256` text,
	`deliveredAt` integer NOT NULL,
	PRIMARY KEY(`missionId`, `path`)
);
--> statement-breakpoint
CREATE INDEX `deliveredFilesByPhoto` ON `deliveredFiles` (`photoId`);--> statement-breakpoint
CREATE TABLE `missionLayers` (
	`id` text PRIMARY KEY NOT NULL,
	`versionVector` text DEFAULT '{"created":1}' NOT NULL,
	`missionId` text NOT NULL,
	`name` text NOT NULL,
	`sourceFile` text NOT NULL,
	`featureCount` integer NOT NULL,
	`vertexCount` integer NOT NULL,
	`attributes` text DEFAULT '[]' NOT NULL,
	`geojson` text NOT NULL,
	FOREIGN KEY (`missionId`) REFERENCES `missions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `missionLayersByMission` ON `missionLayers` (`missionId`);--> statement-breakpoint
CREATE TABLE `missionPoints` (
	`id` text PRIMARY KEY NOT NULL,
	`versionVector` text DEFAULT '{"created":1}' NOT NULL,
	`missionId` text NOT NULL,
	`name` text NOT NULL,
	`order` integer NOT NULL,
	`origin` text NOT NULL,
	`listedName` text NOT NULL,
	`listedLat` real NOT NULL,
	`listedLon` real NOT NULL,
	`listedMercatorX` integer NOT NULL,
	`listedMercatorY` integer NOT NULL,
	`siteAccuracyM` real,
	`isRemovedFromList` integer DEFAULT false NOT NULL,
	`previousPointId` text,
	`hasUnexportedChange` integer DEFAULT false NOT NULL,
	`isStale` integer DEFAULT true NOT NULL,
	`lat` real DEFAULT 0 NOT NULL,
	`lon` real DEFAULT 0 NOT NULL,
	`mercatorX` integer DEFAULT 0 NOT NULL,
	`mercatorY` integer DEFAULT 0 NOT NULL,
	`measuredAccuracyM` real,
	`visited` integer DEFAULT false NOT NULL,
	`visitedAt` integer,
	`visitOutcome` text,
	`visitComment` text DEFAULT '' NOT NULL,
	`photoCount` integer DEFAULT 0 NOT NULL,
	`noFixCount` integer DEFAULT 0 NOT NULL,
	`defectCount` integer DEFAULT 0 NOT NULL,
	`missingSteps` text DEFAULT '[]' NOT NULL,
	`blankFieldLabels` text DEFAULT '[]' NOT NULL,
	`isSurveyMissing` integer DEFAULT false NOT NULL,
	`searchText` text NOT NULL,
	`importedAttributes` text NOT NULL,
	FOREIGN KEY (`missionId`) REFERENCES `missions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `missionPointsByOrder` ON `missionPoints` (`missionId`,`order`);--> statement-breakpoint
CREATE INDEX `missionPointsByPosition` ON `missionPoints` (`visited`,`mercatorX`,`mercatorY`);--> statement-breakpoint
CREATE INDEX `missionPointsStale` ON `missionPoints` (`id`) WHERE isStale;--> statement-breakpoint
CREATE TABLE `missions` (
	`id` text PRIMARY KEY NOT NULL,
	`versionVector` text DEFAULT '{"created":1}' NOT NULL,
	`name` text NOT NULL,
	`sourceFile` text NOT NULL,
	`crs` text,
	`createdAt` integer NOT NULL,
	`templateId` text,
	`isArchived` integer DEFAULT false NOT NULL,
	`previousMissionId` text,
	`captionColumn` text,
	`instructionColumn` text,
	`fieldColumns` text DEFAULT '{}' NOT NULL,
	`orderReference` text DEFAULT '' NOT NULL,
	`deliveryOverrides` text DEFAULT '{}' NOT NULL,
	`importSettings` text
);
--> statement-breakpoint
CREATE TABLE `photoDrafts` (
	`photoId` text PRIMARY KEY NOT NULL,
	`isNewPhoto` integer NOT NULL,
	`photoStep` text,
	`note` text NOT NULL,
	`voiceNote` text,
	`annotationStrokes` text,
	FOREIGN KEY (`photoId`) REFERENCES `photos`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `photoSequences` (
	`id` text PRIMARY KEY NOT NULL,
	`photoIds` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`versionVector` text DEFAULT '{"created":1}' NOT NULL,
	`surveyId` text NOT NULL,
	`status` text NOT NULL,
	`trashedAt` integer,
	`editedAt` integer,
	`exportedAt` integer,
	`createdAt` integer NOT NULL,
	`utcOffsetMinutes` integer NOT NULL,
	`localDate` text NOT NULL,
	`lat` real,
	`lon` real,
	`mercatorX` integer,
	`mercatorY` integer,
	`altitude` real,
	`accuracyM` real,
	`accuracyClass` text NOT NULL,
	`fixAgeMs` integer,
	`isMocked` integer NOT NULL,
	`azimuthDeg` real,
	`azimuthRef` text,
	`missionId` text,
	`missionName` text,
	`pointId` text,
	`pointName` text,
	`templateId` text,
	`photoStep` text,
	`photoStepIndex` integer,
	`replacedPhotoId` text,
	`originalPath` text NOT NULL,
	`originalSize` integer,
	`originalSha256` text,
	`originalState` text DEFAULT 'present' NOT NULL,
	`backupLocation` text,
	`stampedPath` text,
	`thumbnailPath` text,
	`stampedSize` integer,
	`stampedCrc32` integer,
	`stampedSha256` text,
	`stampRevision` integer NOT NULL,
	`renderedRevision` integer NOT NULL,
	`renderedLimits` text,
	`stampOptions` text NOT NULL,
	`voiceNoteId` text,
	`note` text NOT NULL,
	`searchText` text NOT NULL,
	`annotationStrokes` text,
	FOREIGN KEY (`surveyId`) REFERENCES `surveys`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `photosByTime` ON `photos` (`status`,`createdAt`);--> statement-breakpoint
CREATE INDEX `photosByDay` ON `photos` (`status`,`localDate`,`createdAt`,`accuracyClass`,`voiceNoteId`,`searchText`,`pointId`,`missionId`,`templateId`);--> statement-breakpoint
CREATE INDEX `photosByMission` ON `photos` (`missionId`,`status`,`localDate`,`createdAt`,`accuracyClass`,`voiceNoteId`,`searchText`,`pointId`,`templateId`);--> statement-breakpoint
CREATE INDEX `photosByTemplate` ON `photos` (`templateId`,`status`,`localDate`,`createdAt`,`accuracyClass`,`voiceNoteId`,`searchText`,`pointId`,`missionId`);--> statement-breakpoint
CREATE INDEX `photosByPosition` ON `photos` (`status`,`mercatorX`,`mercatorY`,`missionId`);--> statement-breakpoint
CREATE INDEX `photosByPoint` ON `photos` (`pointId`,`status`,`createdAt`);--> statement-breakpoint
CREATE INDEX `photosBySurvey` ON `photos` (`surveyId`,`status`,`photoStep`);--> statement-breakpoint
CREATE INDEX `photosByExportTime` ON `photos` (`status`,`exportedAt`);--> statement-breakpoint
CREATE INDEX `photosPendingRender` ON `photos` (`createdAt`) WHERE renderedRevision < stampRevision;--> statement-breakpoint
CREATE INDEX `photosPendingDigest` ON `photos` (`createdAt`) WHERE originalSha256 is null and originalState = 'present';--> statement-breakpoint
CREATE TABLE `pointVisits` (
	`id` text PRIMARY KEY NOT NULL,
	`versionVector` text DEFAULT '{"created":1}' NOT NULL,
	`pointId` text NOT NULL,
	`surveyId` text,
	`outcome` text,
	`surveyorName` text DEFAULT '' NOT NULL,
	`creationOrder` integer NOT NULL,
	`createdAt` integer NOT NULL,
	`exportedAt` integer,
	`comment` text NOT NULL,
	FOREIGN KEY (`pointId`) REFERENCES `missionPoints`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `pointVisitsByPoint` ON `pointVisits` (`pointId`,`creationOrder`);--> statement-breakpoint
CREATE INDEX `pointVisitsByExportTime` ON `pointVisits` (`exportedAt`);--> statement-breakpoint
CREATE TABLE `replica` (
	`id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `rowChanges` (
	`revision` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`tableName` text NOT NULL,
	`rowKey` text NOT NULL,
	`isDeleted` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `rowChangesByRow` ON `rowChanges` (`tableName`,`rowKey`);--> statement-breakpoint
CREATE TABLE `spans` (
	`id` text PRIMARY KEY NOT NULL,
	`versionVector` text DEFAULT '{"created":1}' NOT NULL,
	`surveyId` text NOT NULL,
	`order` integer NOT NULL,
	`targetPointId` text,
	`targetLabel` text NOT NULL,
	`lengthM` real,
	`isLengthMeasured` integer NOT NULL,
	`azimuthDeg` real,
	`azimuthRef` text,
	`isAzimuthMeasured` integer NOT NULL,
	`templateValues` text NOT NULL,
	FOREIGN KEY (`surveyId`) REFERENCES `surveys`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`targetPointId`) REFERENCES `missionPoints`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `spansBySurvey` ON `spans` (`surveyId`);--> statement-breakpoint
CREATE INDEX `spansByTarget` ON `spans` (`targetPointId`);--> statement-breakpoint
CREATE TABLE `surveyDrafts` (
	`surveyId` text PRIMARY KEY NOT NULL,
	`isCapturing` integer DEFAULT false NOT NULL,
	`isFormOpen` integer DEFAULT false NOT NULL,
	`skippedSteps` text DEFAULT '[]' NOT NULL,
	`selectedStep` text,
	`selectedPhotoId` text,
	`templateInputs` text NOT NULL,
	`initialInputs` text NOT NULL,
	`measuredPosition` text,
	`spans` text DEFAULT '[]' NOT NULL,
	FOREIGN KEY (`surveyId`) REFERENCES `surveys`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `surveyDraftsCapturing` ON `surveyDrafts` (`isCapturing`) WHERE isCapturing;--> statement-breakpoint
CREATE TABLE `surveys` (
	`id` text PRIMARY KEY NOT NULL,
	`versionVector` text DEFAULT '{"created":1}' NOT NULL,
	`state` text NOT NULL,
	`pointId` text,
	`templateId` text,
	`templateVersionId` text,
	`hasProblem` integer DEFAULT false NOT NULL,
	`isCurrent` integer DEFAULT false NOT NULL,
	`creationOrder` integer NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`exportedAt` integer,
	`surveyorName` text DEFAULT '' NOT NULL,
	`defectCount` integer DEFAULT 0 NOT NULL,
	`measuredPosition` text,
	`searchText` text NOT NULL,
	`templateValues` text NOT NULL,
	FOREIGN KEY (`pointId`) REFERENCES `missionPoints`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`templateVersionId`) REFERENCES `templateVersions`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `surveysByPoint` ON `surveys` (`pointId`,`creationOrder`);--> statement-breakpoint
CREATE INDEX `surveysByExportTime` ON `surveys` (`state`,`exportedAt`,`pointId`);--> statement-breakpoint
CREATE TABLE `templateVersions` (
	`id` text PRIMARY KEY NOT NULL,
	`templateId` text NOT NULL,
	`name` text NOT NULL,
	`photoSteps` text NOT NULL,
	`fields` text NOT NULL,
	`spanFields` text
);
--> statement-breakpoint
CREATE TABLE `templates` (
	`id` text PRIMARY KEY NOT NULL,
	`versionVector` text DEFAULT '{"created":1}' NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`name` text NOT NULL,
	`photoSteps` text NOT NULL,
	`fields` text NOT NULL,
	`spanFields` text
);
--> statement-breakpoint
CREATE TABLE `voiceNotes` (
	`id` text PRIMARY KEY NOT NULL,
	`photoId` text NOT NULL,
	`path` text NOT NULL,
	`durationSec` real NOT NULL,
	`createdAt` integer NOT NULL,
	`sha256` text,
	FOREIGN KEY (`photoId`) REFERENCES `photos`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `voiceNotes_photoId_unique` ON `voiceNotes` (`photoId`);