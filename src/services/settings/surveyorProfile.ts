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

/** Returns the app's settings. */
export const writeSurveyorProfile = ({ database }: { database: Database }, profile: SurveyorProfile): AppSettings =>
  database.transaction((transaction) => {
    writeSetting(transaction, 'surveyorName', profile.surveyorName.trim());
    writeSetting(transaction, 'companyName', profile.companyName.trim());
    // A restore skips a setting that has a row, so a logo that was never chosen gets none.
    if (profile.logoUri !== readLogoUri({ database: transaction })) {
      transaction
        .insert(appSettings)
        .values({ key: LOGO_KEY, value: profile.logoUri })
        .onConflictDoUpdate({ target: appSettings.key, set: { value: profile.logoUri } })
        .run();
    }
    return readSettings(transaction);
  });
