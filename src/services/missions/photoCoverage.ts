import { and, count, eq, max, sql } from 'drizzle-orm';
import { photos } from '@/services/database/schema';
import { isPhotoActive } from '@/services/photos/photoConditions';
import type { CoverageByPointId, PhotoCoverage, PointSummary } from '@/types/mission.types';
import type { Photo } from '@/types/photo.types';
import type { Database } from '@/types/storage.types';
import { groupByKey } from '@/utils/groupByKey';

/** Photos of one point that share a template version and its values, typically one series. */
interface PhotoGroup extends Pick<Photo, 'templateId' | 'templateSnapshot' | 'templateValues'> {
  photoCount: number;
  geotaggedCount: number;
  photoSteps: (string | null)[];
}

export type CoverageScope = { missionId: string } | { pointId: string };

export type MissingItem =
  { kind: 'photo' } | { kind: 'steps' | 'values'; labels: string[] } | { kind: 'fix'; photoCount: number };

/** `groups` are oldest first. The latest version of each template defines what the point requires. */
const summarizeGroups = (groups: PhotoGroup[]): PhotoCoverage => {
  const coverage: PhotoCoverage = { photoCount: 0, noFixCount: 0, missingSteps: [], blankFieldLabels: [] };
  for (const { photoCount, geotaggedCount } of groups) {
    coverage.photoCount += photoCount;
    coverage.noFixCount += photoCount - geotaggedCount;
  }
  for (const templateId of new Set(groups.map((group) => group.templateId))) {
    const templateGroups = groups.filter((group) => group.templateId === templateId);
    const { photoSteps = [], fields = [] } = templateGroups.at(-1)?.templateSnapshot ?? {};
    const takenSteps = templateGroups.flatMap((group) => group.photoSteps);
    const blankFields = fields.filter(
      ({ id, required }) => required && templateGroups.every(({ templateValues }) => templateValues[id] === undefined),
    );
    coverage.missingSteps.push(...photoSteps.filter((step) => !takenSteps.includes(step)));
    coverage.blankFieldLabels.push(...blankFields.map(({ label }) => label));
  }
  return coverage;
};

export const readPhotoCoverage = (database: Database, scope: CoverageScope): CoverageByPointId => {
  const isInScope = 'pointId' in scope ? eq(photos.pointId, scope.pointId) : eq(photos.missionId, scope.missionId);
  const groups = database
    .select({
      pointId: photos.pointId,
      templateId: photos.templateId,
      templateSnapshot: photos.templateSnapshot,
      templateValues: photos.templateValues,
      photoCount: count(),
      geotaggedCount: count(photos.lat),
      photoSteps: sql`json_group_array(${photos.photoStep})`.mapWith(
        (json: string) => JSON.parse(json) as (string | null)[],
      ),
    })
    .from(photos)
    .where(and(isInScope, isPhotoActive))
    .groupBy(photos.pointId, photos.templateId, photos.templateSnapshot, photos.templateValues)
    .orderBy(max(photos.createdAt))
    .all();

  const coverageByPointId: CoverageByPointId = {};
  groupByKey(groups, ({ pointId }) => pointId).forEach((pointGroups, pointId) => {
    if (pointId !== null) coverageByPointId[pointId] = summarizeGroups(pointGroups);
  });
  return coverageByPointId;
};

/** Lists what a point lacks, other than its visit. An inaccessible or not found point needs no photo or step. */
export const listMissingItems = (
  { visitOutcome }: Pick<PointSummary, 'visitOutcome'>,
  coverage: PhotoCoverage | undefined,
): MissingItem[] => {
  if (!coverage) return visitOutcome === 'done' ? [{ kind: 'photo' }] : [];
  const { missingSteps, blankFieldLabels, noFixCount } = coverage;
  const areStepsRequired = visitOutcome === 'done' || visitOutcome === null;
  const items: MissingItem[] = [];
  if (areStepsRequired && missingSteps.length > 0) items.push({ kind: 'steps', labels: missingSteps });
  if (blankFieldLabels.length > 0) items.push({ kind: 'values', labels: blankFieldLabels });
  if (noFixCount > 0) items.push({ kind: 'fix', photoCount: noFixCount });
  return items;
};

export const isPointIncomplete = (point: PointSummary, coverage: PhotoCoverage | undefined): boolean =>
  !point.visited || listMissingItems(point, coverage).length > 0;
