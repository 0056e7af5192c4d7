import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { EMPTY_FILTERS } from '@/services/library/libraryFilters';
import type { Grouping, LibraryCriteria, LibraryFilters } from '@/types/library.types';

const initialState: LibraryCriteria = { filters: EMPTY_FILTERS, grouping: 'day' };

export const filtersSlice = createSlice({
  name: 'filters',
  initialState,
  reducers: {
    updateFilters: (state, action: PayloadAction<Partial<LibraryFilters>>) => {
      Object.assign(state.filters, action.payload);
    },
    clearFilters: (state) => {
      state.filters = EMPTY_FILTERS;
    },
    setGrouping: (state, action: PayloadAction<Grouping>) => {
      state.grouping = action.payload;
    },
  },
  selectors: { selectLibraryCriteria: (state) => state },
});

export const { updateFilters, clearFilters, setGrouping } = filtersSlice.actions;

export const { selectLibraryCriteria } = filtersSlice.selectors;
