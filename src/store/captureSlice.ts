import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CaptureSelection } from '@/services/capture/captureTarget';
import type { Azimuth } from '@/types/geo.types';

interface CaptureState {
  selection: CaptureSelection;
  /** Overrides the live azimuth for the next photo only. */
  lockedAzimuth: Azimuth | null;
  /** The point at which the editor has just saved a new photo. Capture offers to mark it visited. */
  savedPointId: string | null;
}

const initialState: CaptureState = {
  selection: { templateId: null, pointId: null },
  lockedAzimuth: null,
  savedPointId: null,
};

export const captureSlice = createSlice({
  name: 'capture',
  initialState,
  reducers: {
    restoreSelection: (state, action: PayloadAction<CaptureSelection>) => {
      state.selection = action.payload;
    },
    setTemplateId: (state, action: PayloadAction<string | null>) => {
      state.selection.templateId = action.payload;
    },
    setPointId: (state, action: PayloadAction<string | null>) => {
      state.selection.pointId = action.payload;
      state.savedPointId = null;
    },
    setLockedAzimuth: (state, action: PayloadAction<Azimuth | null>) => {
      state.lockedAzimuth = action.payload;
    },
    setSavedPointId: (state, action: PayloadAction<string | null>) => {
      state.savedPointId = action.payload;
    },
  },
});

export const { restoreSelection, setTemplateId, setPointId, setLockedAzimuth, setSavedPointId } = captureSlice.actions;
