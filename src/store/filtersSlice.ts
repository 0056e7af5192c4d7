// SKELETON
import { createSlice } from '@reduxjs/toolkit';

export const filtersSlice = createSlice({ name: 'filters', initialState: {}, reducers: {} });
