import { createSlice } from '@reduxjs/toolkit';

/** Holds only the mode, which a screen that acts on the selected photos ends. The Library holds the photos. */
export const librarySelectionSlice = createSlice({
  name: 'librarySelection',
  initialState: { isSelecting: false },
  reducers: {
    startLibrarySelection: () => ({ isSelecting: true }),
    endLibrarySelection: () => ({ isSelecting: false }),
  },
});

export const { startLibrarySelection, endLibrarySelection } = librarySelectionSlice.actions;
