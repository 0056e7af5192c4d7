import { eq, type SQL } from 'drizzle-orm';
import { v4 as createUuid } from 'uuid';
import type { Services } from '@/services/createServices';
import { commitBulkWrite } from '@/services/database/commitBulkWrite';
import { isInList } from '@/services/database/conditions';
import { buildBulkInsert, buildBulkUpdate } from '@/services/database/jsonRows';
import { missionPoints, missions } from '@/services/database/schema';
import {
  assertPointCount,
  buildPointChangeMark,
  buildPointDeletion,
  buildPointRenaming,
  buildPointRow,
  buildPointSearchText,
} from '@/services/missions/pointRows';
import { buildImportSettings } from '@/services/routeImport/mapping/importSettings';
import type { ImportedRouteFile } from '@/services/routeImport/parseRouteFile';
import type {
  ColleagueVisit,
  MissionUpdateOptions,
  MissionUpdatePlan,
  PointRevision,
  StoredPoint,
} from '@/types/missionUpdate.types';
import type { Database } from '@/types/storage.types';
import type { TaskControl } from '@/types/task.types';
import {
  createProgressReporter,
  createStageReporter,
  SHORT_YIELD_INTERVAL_MS,
  type ProgressReporter,
} from '@/utils/createProgressReporter';
import { mapInBatches } from '@/utils/mapInBatches';
import { memoizeByKey } from '@/utils/memoizeByKey';
import { projectToMercator } from '@/utils/mercator';
import { listStoredPoints } from './missionUpdateQueries';
import { hasListChanges, isChanged, isKeptWhenRemoved, isMoved, planMissionUpdate } from './planMissionUpdate';

type PointUpdate = Partial<typeof missionPoints.$inferInsert> & { id: string };
type PlannedPoint = MissionUpdatePlan['orderedPoints'][number];

interface UpdateContext {
  database: Database;
  missionId: string;
  /** Gives an added point a new id. */
  getPointId: (point: PlannedPoint) => string;
}

const POINTS_PER_BATCH = 200;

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

const buildRemoval = (removedPoints: StoredPoint[]): SQL[] => {
  const deletedIds = removedPoints.filter((point) => !isKeptWhenRemoved(point)).map(({ id }) => id);
  const keptIds = removedPoints.filter(isKeptWhenRemoved).map(({ id }) => id);
  const keptRows = keptIds.map((id) => ({ id, isRemovedFromList: true }));
  return [
    ...buildPointDeletion(isInList(missionPoints.id, deletedIds)),
    buildBulkUpdate('missionPoints', keptRows),
    // The office has not seen that work was done at a point that it withdrew.
    buildPointChangeMark(keptIds),
  ];
};

const buildRevisions = ({ database, missionId }: UpdateContext, revisions: PointRevision[]): SQL[] => {
  const renamedPoints = revisions
    .filter(takesListedName)
    .map(({ storedPoint, listedPoint }) => ({ ...listedPoint, id: storedPoint.id }));
  return [
    buildBulkUpdate('missionPoints', revisions.filter(isMoved).map(buildPositionUpdate)),
    buildBulkUpdate('missionPoints', revisions.filter(isChanged).map(buildValueUpdate)),
    ...buildPointRenaming(database, missionId, renamedPoints),
  ];
};

/** Inserts the added points, and renumbers the others. */
const buildRoute = ({ missionId, getPointId }: UpdateContext, entries: [number, PlannedPoint][]): SQL[] => {
  const orderUpdates = entries.flatMap(([order, point]) =>
    'id' in point && point.order !== order ? { id: point.id, order } : [],
  );
  const addedRows = entries.flatMap(([order, point]) =>
    'id' in point ? [] : { ...buildPointRow(point, { missionId, order, origin: 'list' }), id: getPointId(point) },
  );
  return [buildBulkUpdate('missionPoints', orderUpdates), buildBulkInsert('missionPoints', addedRows)];
};

const buildListChanges = async (
  context: UpdateContext,
  { revisions, removedPoints, orderedPoints }: MissionUpdatePlan,
  reportProgress: ProgressReporter,
): Promise<SQL[]> => {
  assertPointCount(orderedPoints.length);
  const buildStage = <Item>(
    stageIndex: number,
    items: Item[],
    buildBatch: (context: UpdateContext, batch: Item[]) => SQL[],
  ): Promise<SQL[]> =>
    mapInBatches(
      items,
      (batch) => buildBatch(context, batch),
      createStageReporter(reportProgress, stageIndex, 2),
      POINTS_PER_BATCH,
    );
  return [
    ...buildRemoval(removedPoints),
    ...(await buildStage(0, revisions, buildRevisions)),
    ...(await buildStage(1, [...orderedPoints.entries()], buildRoute)),
  ];
};

const buildVisitInsert = ({ getPointId }: UpdateContext, visits: ColleagueVisit[]): SQL => {
  const rows = visits.map(({ point, visitedAt, ...visit }) => ({
    ...visit,
    id: createUuid(),
    pointId: getPointId(point),
    creationOrder: Date.now(),
    createdAt: visitedAt ?? Date.now(),
  }));
  return buildBulkInsert('pointVisits', rows);
};

/** Applies a revised list or a colleague's point table in one transaction. A second time changes nothing. */
export const applyMissionUpdate = async (
  services: Services,
  missionId: string,
  { source, choices, result: route }: ImportedRouteFile,
  options: MissionUpdateOptions,
  control: Partial<TaskControl> = {},
): Promise<void> => {
  const { database } = services;
  const reportProgress = createProgressReporter(control, SHORT_YIELD_INTERVAL_MS);
  const plan = planMissionUpdate(await listStoredPoints(database, missionId), route, options);
  await reportProgress(0);

  const getPointId = memoizeByKey((point: PlannedPoint) => ('id' in point ? point.id : createUuid()));
  const context = { database, missionId, getPointId };
  const listChanges = hasListChanges(plan) ? await buildListChanges(context, plan, reportProgress) : [];
  const visitInserts = await mapInBatches(
    options.importsVisits ? plan.offeredVisits : [],
    (visits) => [buildVisitInsert(context, visits)],
    () => reportProgress(1),
    POINTS_PER_BATCH,
  );
  const importSettings = buildImportSettings(route, choices, options.keyHeader);
  const missionUpdate = database
    .update(missions)
    .set({ sourceFile: source.fileName, crs: route.crs ?? undefined, importSettings })
    .where(eq(missions.id, missionId));

  const statements = [...listChanges, ...visitInserts, ...(plan.isPointTable ? [] : [missionUpdate])];
  await commitBulkWrite(services, 'photos', statements, control);
};
