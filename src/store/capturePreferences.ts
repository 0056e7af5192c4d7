import type { Services } from '@/services/createServices';
import { captureSlice, type CaptureSliceState } from './captureSlice';

const PREFERENCE_KEYS: Record<keyof CaptureSliceState, string> = {
  selection: 'captureSelection',
  zoomsByKey: 'captureZooms',
  azimuthLocks: 'azimuthLocks',
};
const FIELD_NAMES = Object.keys(PREFERENCE_KEYS) as (keyof CaptureSliceState)[];

export const readCapturePreferences = async ({ preferences }: Services): Promise<CaptureSliceState> => {
  const state = { ...captureSlice.getInitialState() };
  for (const fieldName of FIELD_NAMES) {
    const json = await preferences.getItem(PREFERENCE_KEYS[fieldName]);
    if (json) Object.assign(state, { [fieldName]: JSON.parse(json) as unknown });
  }
  return state;
};

/** Writes the fields of `state` that differ from `previousState`. */
export const writeCapturePreferences = async (
  { preferences }: Services,
  state: CaptureSliceState,
  previousState: CaptureSliceState,
): Promise<void> => {
  for (const fieldName of FIELD_NAMES.filter((name) => state[name] !== previousState[name])) {
    await preferences.setItem(PREFERENCE_KEYS[fieldName], JSON.stringify(state[fieldName]));
  }
};
