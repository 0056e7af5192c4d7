import { eq } from 'drizzle-orm';
import { appSettings } from '@/services/database/schema';
import type { AppSettings } from '@/types/appSettings.types';
import type { Database } from '@/types/storage.types';
import { LOGO_KEY, readSettings, writeSetting } from './storedSettings';

export interface SurveyorProfile extends Pick<AppSettings, 'surveyorName' | 'companyName'> {
  /** The data URI of a JPEG. Empty if there is no logo. */
  logoUri: string;
}

export const readLogoUri = ({ database }: { database: Database }): string => {
  const [row] = database.select().from(appSettings).where(eq(appSettings.key, LOGO_KEY)).all();
  return typeof row?.value === 'string' ? row.value : '';
};

/** Writes only the values that change, since a restore skips those that the user has set. Returns the app's settings. */
export const writeSurveyorProfile = ({ database }: { database: Database }, profile: SurveyorProfile): AppSettings =>
  database.transaction((transaction) => {
    const settings = readSettings(transaction);
    for (const key of ['surveyorName', 'companyName'] as const) {
      if (profile[key].trim() !== settings[key]) writeSetting(transaction, key, profile[key].trim());
    }
    if (profile.logoUri !== readLogoUri({ database: transaction }))
      writeSetting(transaction, LOGO_KEY, profile.logoUri);
    return readSettings(transaction);
  });
