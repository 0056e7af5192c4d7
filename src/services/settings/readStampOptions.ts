import { eq } from 'drizzle-orm';
import { getCurrentLanguage } from '@/i18n/i18n';
import { missions } from '@/services/database/schema';
import type { StampOptions } from '@/types/photo.types';
import type { Database } from '@/types/storage.types';
import { readSettings } from './storedSettings';

/**
 * Returns the current stamp settings for a photo of `missionId`. A photo that already has `stampOptions` keeps its
 * surveyor, who is the one that took it.
 */
export const readStampOptions = (
  database: Database,
  photo: { missionId: string | null; stampOptions?: StampOptions },
): StampOptions => {
  const [mission] = database
    .select({ crs: missions.crs, orderReference: missions.orderReference, overrides: missions.deliveryOverrides })
    .from(missions)
    .where(eq(missions.id, photo.missionId ?? ''))
    .all();
  const { crs, orderReference, overrides } = mission ?? {};
  const settings = { ...readSettings(database), ...overrides };
  const { coordFormat, units, stampPosition, companyName, stampExtras } = settings;
  const { surveyorName } = photo.stampOptions ?? settings;
  return {
    language: getCurrentLanguage(),
    coordFormat,
    units,
    stampPosition,
    ...(surveyorName && { surveyorName }),
    ...(companyName && { companyName }),
    ...(orderReference && { orderReference }),
    ...(stampExtras.length > 0 && { stampExtras }),
    ...(crs && stampExtras.includes('projectedCoordinates') && { crs }),
  };
};
