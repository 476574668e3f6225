import { createSlice } from '@reduxjs/toolkit';
import { BLANK_SEARCH } from '../search/criteria';
import { signedOut } from './sessionSlice';

export const searchSlice = createSlice({
  name: 'search',
  initialState: BLANK_SEARCH,
  reducers: {
    searchChanged: (search, { payload }) => ({ ...search, ...payload }),
    searchStarted: (_, { payload }) => ({ ...BLANK_SEARCH, ...payload }),
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => BLANK_SEARCH),
});

export const { searchChanged, searchStarted } = searchSlice.actions;
export const selectSearch = searchSlice.selectSlice;
