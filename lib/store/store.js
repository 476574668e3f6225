import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { searchSlice } from './searchSlice';
import { selectUser, sessionSlice } from './sessionSlice';

export const store = configureStore({ reducer: combineSlices(sessionSlice, searchSlice) });

export const currentUserId = () => selectUser(store.getState())?.id;
