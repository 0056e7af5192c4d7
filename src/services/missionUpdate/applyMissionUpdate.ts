import { eq } from 'drizzle-orm';
import { v4 as createUuid } from 'uuid';
import type { Services } from '@/services/createServices';
import { commitWrite } from '@/services/database/commitWrite';
import { isInList } from '@/services/database/conditions';
import { buildBulkInsert, buildBulkUpdate } from '@/services/database/jsonRows';
import { missionPoints, missions } from '@/services/database/schema';
import { writePointNames } from '@/services/missions/editPoints';
import {
  assertPointCount,
  buildPointRow,
  buildPointSearchText,
  deletePointRows,
  markPointsChanged,
} from '@/services/missions/pointRows';
import { buildImportSettings } from '@/services/routeImport/mapping/importSettings';
import type { ImportedRouteFile } from '@/services/routeImport/parseRouteFile';
import type {
  ColleagueVisit,
  MissionUpdateOptions,
  MissionUpdatePlan,
  PointRevision,
} from '@/types/missionUpdate.types';
import type { Database } from '@/types/storage.types';
import { projectToMercator } from '@/utils/mercator';
import { listStoredPoints } from './missionUpdateQueries';
import { hasListChanges, isChanged, isKeptWhenRemoved, isMoved, planMissionUpdate } from './planMissionUpdate';

type PointUpdate = Partial<typeof missionPoints.$inferInsert> & { id: string };
type AddedPointIds = Map<ColleagueVisit['point'], string>;

const updatePoints = (transaction: Database, updates: PointUpdate[]): void => {
  if (updates.length > 0) transaction.run(buildBulkUpdate('missionPoints', updates));
};

const buildPositionUpdate = ({ storedPoint: { id }, listedPoint }: PointRevision): PointUpdate => {
  const { mercatorX, mercatorY } = projectToMercator(listedPoint);
  return {
    id,
    listedLat: listedPoint.lat,
    listedLon: listedPoint.lon,
    listedMercatorX: mercatorX,
    listedMercatorY: mercatorY,
  };
};

const buildValueUpdate = ({ storedPoint, listedPoint }: PointRevision): PointUpdate => {
  const { importedAttributes } = listedPoint;
  return {
    id: storedPoint.id,
    listedName: listedPoint.isNameGenerated ? storedPoint.listedName : listedPoint.name,
    isRemovedFromList: false,
    importedAttributes,
    searchText: buildPointSearchText({ name: storedPoint.name, importedAttributes }),
  };
};

/** A name that the surveyor has corrected stays. */
const takesListedName = ({ storedPoint, valueChanges }: PointRevision): boolean =>
  storedPoint.name === storedPoint.listedName && valueChanges.some(({ header }) => header === null);

const writeListChanges = (transaction: Database, missionId: string, plan: MissionUpdatePlan): AddedPointIds => {
  const { revisions, removedPoints, orderedPoints } = plan;
  assertPointCount(orderedPoints.length);
  const deletedIds = removedPoints.filter((point) => !isKeptWhenRemoved(point)).map(({ id }) => id);
  const keptPoints = removedPoints.filter(isKeptWhenRemoved);
  deletePointRows(transaction, isInList(missionPoints.id, deletedIds));
  updatePoints(
    transaction,
    keptPoints.map(({ id }) => ({ id, isRemovedFromList: true })),
  );
  updatePoints(transaction, revisions.filter(isMoved).map(buildPositionUpdate));
  updatePoints(transaction, revisions.filter(isChanged).map(buildValueUpdate));
  writePointNames(
    transaction,
    revisions.filter(takesListedName).map(({ storedPoint, listedPoint }) => ({ ...listedPoint, id: storedPoint.id })),
  );
  // The office has not seen that work was done at a point that it withdrew.
  markPointsChanged(
    transaction,
    keptPoints.map(({ id }) => id),
  );

  const addedPointIds: AddedPointIds = new Map();
  const addedRows: ReturnType<typeof buildPointRow>[] = [];
  const orderUpdates: PointUpdate[] = [];
  for (const [order, point] of orderedPoints.entries()) {
    if ('id' in point) {
      if (point.order !== order) orderUpdates.push({ id: point.id, order });
    } else {
      const row = buildPointRow(point, { missionId, order, origin: 'list' });
      addedRows.push(row);
      addedPointIds.set(point, row.id);
    }
  }
  updatePoints(transaction, orderUpdates);
  transaction.run(buildBulkInsert('missionPoints', addedRows));
  return addedPointIds;
};

const insertVisits = (transaction: Database, visits: ColleagueVisit[], addedPointIds?: AddedPointIds): void => {
  const rows = visits.map(({ point, visitedAt, ...visit }) => ({
    ...visit,
    id: createUuid(),
    pointId: 'id' in point ? point.id : addedPointIds?.get(point),
    creationOrder: Date.now(),
    createdAt: visitedAt ?? Date.now(),
  }));
  transaction.run(buildBulkInsert('pointVisits', rows));
};

/** Applies a revised list or a colleague's point table in one transaction. A second time changes nothing. */
export const applyMissionUpdate = (
  services: Services,
  missionId: string,
  { source, choices, result: route }: ImportedRouteFile,
  options: MissionUpdateOptions,
): void => {
  const { revisions } = commitWrite(services, 'missions', (transaction) => {
    const plan = planMissionUpdate(listStoredPoints(transaction, missionId), route, options);
    const addedPointIds = hasListChanges(plan) ? writeListChanges(transaction, missionId, plan) : undefined;
    if (options.importsVisits) insertVisits(transaction, plan.offeredVisits, addedPointIds);
    if (!plan.isPointTable) {
      const importSettings = buildImportSettings(route, choices, options.keyHeader);
      transaction
        .update(missions)
        .set({ sourceFile: source.fileName, crs: route.crs ?? undefined, importSettings })
        .where(eq(missions.id, missionId))
        .run();
    }
    return plan;
  });
  if (revisions.some(takesListedName)) services.changes.emit('photos');
};
