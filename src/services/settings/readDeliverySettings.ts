import { eq } from 'drizzle-orm';
import { missions } from '@/services/database/schema';
import type { DeliverySettings, SizeLimits } from '@/types/delivery.types';
import type { Database } from '@/types/storage.types';
import { readSettings } from './storedSettings';

/** Returns the app's settings with the mission's overrides. A null or unknown `missionId` has none. */
export const readDeliverySettings = (database: Database, missionId: string | null): DeliverySettings => {
  const [mission] = database
    .select({ overrides: missions.deliveryOverrides })
    .from(missions)
    .where(eq(missions.id, missionId ?? ''))
    .all();
  return { ...readSettings(database), ...mission?.overrides };
};

export const readSizeLimits = (database: Database, missionId: string | null): SizeLimits => {
  const { maxLongSidePx, maxFileSizeBytes } = readDeliverySettings(database, missionId);
  return { maxLongSidePx, maxFileSizeBytes };
};
