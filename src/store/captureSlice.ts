import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CaptureSelection } from '@/services/capture/captureTarget';
import type { Azimuth } from '@/types/geo.types';

interface CaptureState {
  selection: CaptureSelection;
  /** What the stored photos of a series cannot tell: skipped steps and a step selected out of order. */
  series: { minStepIndex: number; retakeStepIndex: number | null };
  /** Overrides the live azimuth for the next photo only. */
  lockedAzimuth: Azimuth | null;
  /** The point at which the editor has just saved a new photo. Capture offers to mark it visited. */
  savedPointId: string | null;
}

const initialState: CaptureState = {
  selection: { templateId: null, pointId: null },
  series: { minStepIndex: 0, retakeStepIndex: null },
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
      state.series = initialState.series;
    },
    setPointId: (state, action: PayloadAction<string | null>) => {
      state.selection.pointId = action.payload;
      state.series = initialState.series;
      state.savedPointId = null;
    },
    advanceSeries: (state, action: PayloadAction<number>) => {
      state.series = { minStepIndex: action.payload, retakeStepIndex: null };
    },
    setRetakeStepIndex: (state, action: PayloadAction<number>) => {
      state.series.retakeStepIndex = action.payload;
    },
    resetSeries: (state) => {
      state.series = initialState.series;
    },
    setLockedAzimuth: (state, action: PayloadAction<Azimuth | null>) => {
      state.lockedAzimuth = action.payload;
    },
    setSavedPointId: (state, action: PayloadAction<string | null>) => {
      state.savedPointId = action.payload;
    },
  },
});

export const {
  restoreSelection,
  setTemplateId,
  setPointId,
  advanceSeries,
  setRetakeStepIndex,
  resetSeries,
  setLockedAzimuth,
  setSavedPointId,
} = captureSlice.actions;
