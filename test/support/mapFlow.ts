import { GOOD_FIX } from '@test/fakes/createFakeLocation';
import { launchApp, layOutMap, openTab } from './app';
import { createSavedPhoto } from './records';

export const openMap = async () => {
  await openTab('Map');
  await layOutMap();
};

export const launchOfflineMap = async (phone) => {
  await launchApp(phone);
  await openMap();
  await phone.map.fireTileError();
};

/** Saves one photo for each offset, in degrees north of `GOOD_FIX`. */
export const createPhotosAtOffsets = async (phone, latOffsets) => {
  for (const latOffset of latOffsets) await createSavedPhoto(phone, { fix: { lat: GOOD_FIX.lat + latOffset } });
};
