CREATE TABLE `appSettings` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `missionPoints` (
	`id` text PRIMARY KEY NOT NULL,
	`missionId` text NOT NULL,
	`name` text NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`mercatorX` integer NOT NULL,
	`mercatorY` integer NOT NULL,
	`order` integer NOT NULL,
	`visited` integer NOT NULL,
	`visitedAt` integer,
	`visitOutcome` text,
	`visitComment` text NOT NULL,
	`importedAttributes` text NOT NULL,
	FOREIGN KEY (`missionId`) REFERENCES `missions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `missionPointsByOrder` ON `missionPoints` (`missionId`,`order`);--> statement-breakpoint
CREATE INDEX `missionPointsByPosition` ON `missionPoints` (`visited`,`mercatorX`,`mercatorY`);--> statement-breakpoint
CREATE TABLE `missions` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`sourceFile` text NOT NULL,
	`crs` text,
	`createdAt` integer NOT NULL,
	`status` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `photoDrafts` (
	`photoId` text PRIMARY KEY NOT NULL,
	`isNewPhoto` integer NOT NULL,
	`note` text NOT NULL,
	`templateInputs` text NOT NULL,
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
	`status` text NOT NULL,
	`trashedAt` integer,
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
	`seriesId` text,
	`photoStep` text,
	`photoStepIndex` integer,
	`originalPath` text NOT NULL,
	`stampedPath` text,
	`thumbnailPath` text,
	`stampedSize` integer,
	`stampedCrc32` integer,
	`stampedSha256` text,
	`stampRevision` integer NOT NULL,
	`renderedRevision` integer NOT NULL,
	`stampOptions` text NOT NULL,
	`note` text NOT NULL,
	`searchText` text NOT NULL,
	`voiceNoteId` text,
	`templateId` text,
	`templateValues` text NOT NULL,
	`templateSnapshot` text,
	`annotationStrokes` text
);
--> statement-breakpoint
CREATE INDEX `photosByTime` ON `photos` (`status`,`createdAt`);--> statement-breakpoint
CREATE INDEX `photosByDay` ON `photos` (`status`,`localDate`,`createdAt`,`accuracyClass`,`voiceNoteId`,`searchText`,`missionId`,`templateId`);--> statement-breakpoint
CREATE INDEX `photosByMission` ON `photos` (`missionId`,`status`,`localDate`,`createdAt`,`accuracyClass`,`voiceNoteId`,`searchText`,`templateId`);--> statement-breakpoint
CREATE INDEX `photosByTemplate` ON `photos` (`templateId`,`status`,`localDate`,`createdAt`,`accuracyClass`,`voiceNoteId`,`searchText`,`missionId`);--> statement-breakpoint
CREATE INDEX `photosByPosition` ON `photos` (`status`,`mercatorX`,`mercatorY`);--> statement-breakpoint
CREATE INDEX `photosByPoint` ON `photos` (`pointId`,`status`,`createdAt`);--> statement-breakpoint
CREATE INDEX `photosBySeries` ON `photos` (`seriesId`);--> statement-breakpoint
CREATE INDEX `photosByExportTime` ON `photos` (`status`,`exportedAt`);--> statement-breakpoint
CREATE INDEX `photosPendingRender` ON `photos` (`createdAt`) WHERE renderedRevision < stampRevision;--> statement-breakpoint
CREATE TABLE `templates` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`fields` text NOT NULL,
	`photoSteps` text NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `voiceNotes` (
	`id` text PRIMARY KEY NOT NULL,
	`photoId` text NOT NULL,
	`path` text NOT NULL,
	`durationSec` real NOT NULL,
	`createdAt` integer NOT NULL,
	FOREIGN KEY (`photoId`) REFERENCES `photos`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `voiceNotes_photoId_unique` ON `voiceNotes` (`photoId`);