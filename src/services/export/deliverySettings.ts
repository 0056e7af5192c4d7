import { eq, isNull, not, or } from 'drizzle-orm';
import isDeepEqual from 'fast-deep-equal';
import type { Services } from '@/services/createServices';
import { commitWrite } from '@/services/database/commitWrite';
import { isInList } from '@/services/database/conditions';
import { missionPoints, missions, photos } from '@/services/database/schema';
import type { FileNameValues } from '@/services/fileNames/fileNamePattern';
import { findMission, listAllMissions } from '@/services/missions/missionQueries';
import { listImportedColumns } from '@/services/missions/pointColumns';
import { readDeliverySettings, readSizeLimits } from '@/services/settings/readDeliverySettings';
import { readSettings, writeSetting } from '@/services/settings/storedSettings';
import { listTemplates } from '@/services/templates/templateQueries';
import type { AppSettings } from '@/types/appSettings.types';
import type { DeliverySettings } from '@/types/delivery.types';
import type { Database } from '@/types/storage.types';
import { invalidateStamps } from './restampPhotos';

const SETTING_KEYS = [
  'fileNamePattern',
  'hasPointDirectories',
  'includesOriginals',
  'maxLongSidePx',
  'maxFileSizeBytes',
  'maxPartSizeBytes',
  'stampExtras',
] satisfies (keyof DeliverySettings)[];

/** `orderReference` is empty, and not stored, for the app's defaults. */
export type DeliveryValues = DeliverySettings & { orderReference: string };

/** What the delivery settings' screen shows. */
export interface DeliveryForm {
  /** Null for the app's defaults. */
  missionName: string | null;
  values: DeliveryValues;
  /** The imported columns and the fields that a file name can use. The app's defaults get the newest mission's columns. */
  columnNames: string[];
  fieldLabels: string[];
  exampleValues: FileNameValues;
}

/** A brace would end the token. */
const listTokenNames = (names: string[]): string[] => [...new Set(names)].filter((name) => !/[{}]/.test(name));

export const readDeliveryForm = async (database: Database, missionId: string | null): Promise<DeliveryForm> => {
  const mission = findMission(database, missionId);
  const columnSource = mission ?? listAllMissions(database)[0];
  const columns = columnSource ? await listImportedColumns(database, columnSource.id) : [];
  const templates = listTemplates(database);
  const fields =
    templates.find(({ id }) => id === mission?.templateId)?.fields ?? templates.flatMap((template) => template.fields);
  const [firstPoint] = database
    .select({ name: missionPoints.name })
    .from(missionPoints)
    .where(eq(missionPoints.missionId, missionId ?? ''))
    .orderBy(missionPoints.order)
    .limit(1)
    .all();
  const examples = [
    ['pointName', firstPoint?.name],
    ['missionName', mission?.name],
    ['orderReference', mission?.orderReference],
    ['surveyorName', readSettings(database).surveyorName],
    ...columns.map(({ name, sampleValue }) => [`column:${name}`, sampleValue] as const),
    ...fields.map(({ label, choices }) => [`field:${label}`, choices[0] ?? label] as const),
  ] as const;

  return {
    missionName: mission?.name ?? null,
    values: { ...readDeliverySettings(database, missionId), orderReference: mission?.orderReference ?? '' },
    columnNames: listTokenNames(columns.map(({ name }) => name)),
    fieldLabels: listTokenNames(fields.map(({ label }) => label)),
    exampleValues: Object.fromEntries(examples.filter(([, value]) => value)),
  };
};

/** Runs `write`, then queues a render of each photo whose size limits it has changed. */
const applySizeLimits = (transaction: Database, write: () => void): void => {
  const missionIds = listAllMissions(transaction).map(({ id }) => id);
  const previousLimits = new Map([null, ...missionIds].map((id) => [id, readSizeLimits(transaction, id)]));
  write();
  const hasNoMission = or(isNull(photos.missionId), not(isInList(photos.missionId, missionIds)));
  for (const [missionId, limits] of previousLimits) {
    if (isDeepEqual(limits, readSizeLimits(transaction, missionId))) continue;
    invalidateStamps(transaction, missionId === null ? hasNoMission : eq(photos.missionId, missionId));
  }
};

/**
 * Stores those of `values` that differ from the ones in force, for a mission or, if `missionId` is null, as the app's
 * defaults. A mission keeps following the app for the settings that were never changed. Returns the app's settings.
 */
export const updateDeliverySettings = (
  services: Services,
  missionId: string | null,
  values: Partial<DeliveryValues>,
): AppSettings => {
  const mission = findMission(services.database, missionId);
  const savedValues = readDeliverySettings(services.database, missionId);
  const newValues = { ...savedValues, ...values };
  const changedKeys = SETTING_KEYS.filter((key) => !isDeepEqual(newValues[key], savedValues[key]));

  const writeValues = (transaction: Database): void => {
    if (missionId === null) return changedKeys.forEach((key) => writeSetting(transaction, key, newValues[key]));
    const changes = Object.fromEntries(changedKeys.map((key) => [key, newValues[key]]));
    transaction
      .update(missions)
      .set({
        orderReference: values.orderReference?.trim(),
        deliveryOverrides: { ...mission?.deliveryOverrides, ...changes },
      })
      .where(eq(missions.id, missionId))
      .run();
  };
  commitWrite(services, 'missions', (transaction) => applySizeLimits(transaction, () => writeValues(transaction)));
  services.changes.emit('photos');
  return readSettings(services.database);
};
