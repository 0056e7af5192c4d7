import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CaptureSelection } from '@/services/capture/captureState';
import type { Azimuth } from '@/types/geo.types';

interface CaptureSliceState {
  selection: CaptureSelection;
  /** Overrides the live azimuth for the next photo. */
  lockedAzimuth: Azimuth | null;
  /** The locks that photos have used, which apply again to their retakes. */
  lockedAzimuthsByPhotoId: Record<string, Azimuth>;
}

const initialState: CaptureSliceState = {
  selection: { templateId: null, pointId: null },
  lockedAzimuth: null,
  lockedAzimuthsByPhotoId: {},
};

export const captureSlice = createSlice({
  name: 'capture',
  initialState,
  reducers: {
    restoreSelection: (state, action: PayloadAction<CaptureSelection>) => {
      state.selection = action.payload;
    },
    setTemplateId: ({ selection }, action: PayloadAction<string | null>) => {
      selection.templateId = action.payload;
      selection.overridesMissionTemplate = selection.pointId !== null;
    },
    setPointId: ({ selection }, action: PayloadAction<string | null>) => {
      if (selection.pointId !== action.payload) selection.overridesMissionTemplate = false;
      selection.pointId = action.payload;
    },
    lockAzimuth: (state, action: PayloadAction<Azimuth>) => {
      state.lockedAzimuth = action.payload;
    },
    unlockAzimuth: (state, { payload }: PayloadAction<{ retakenPhotoId: string | undefined }>) => {
      state.lockedAzimuth = null;
      if (payload.retakenPhotoId) delete state.lockedAzimuthsByPhotoId[payload.retakenPhotoId];
    },
    consumeAzimuthLock: (state, { payload }: PayloadAction<{ photoId: string; azimuth: Azimuth }>) => {
      state.lockedAzimuth = null;
      state.lockedAzimuthsByPhotoId[payload.photoId] = payload.azimuth;
    },
  },
});

export const { restoreSelection, setTemplateId, setPointId, lockAzimuth, unlockAzimuth, consumeAzimuthLock } =
  captureSlice.actions;
