import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CaptureSelection } from '@/services/capture/captureState';
import type { AzimuthLock } from '@/services/compass/azimuthLocks';

export interface CaptureSliceState {
  selection: CaptureSelection;
  /** From 0 (widest) to 1. */
  zoomsByKey: Record<string, number>;
  azimuthLocks: AzimuthLock[];
}

const initialState: CaptureSliceState = {
  selection: { templateId: null, pointId: null },
  zoomsByKey: {},
  azimuthLocks: [],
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
    setZoom: ({ zoomsByKey }, { payload }: PayloadAction<{ zoomKey: string; zoom: number }>) => {
      zoomsByKey[payload.zoomKey] = payload.zoom;
    },
    setAzimuthLocks: (state, action: PayloadAction<AzimuthLock[]>) => {
      state.azimuthLocks = action.payload;
    },
  },
});

export const { restoreSelection, setTemplateId, setPointId, setZoom, setAzimuthLocks } = captureSlice.actions;
