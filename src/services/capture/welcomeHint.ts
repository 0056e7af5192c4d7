import type { Services } from '@/services/createServices';
import { missions, photos, templates } from '@/services/database/schema';

const PREFERENCE_KEY = 'hasLaunched';

/** Resolves to true for the first call since the app was installed. */
export const registerLaunch = async ({ preferences }: Services): Promise<boolean> => {
  if (await preferences.getItem(PREFERENCE_KEY)) return false;
  await preferences.setItem(PREFERENCE_KEY, 'true');
  return true;
};

export const isNotebookEmpty = ({ database }: Services): boolean =>
  [photos, missions, templates].every(
    (table) => database.select({ id: table.id }).from(table).limit(1).all().length === 0,
  );
