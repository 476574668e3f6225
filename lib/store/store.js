import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { selectUser, sessionSlice } from './sessionSlice';

export const store = configureStore({ reducer: combineSlices(sessionSlice) });

export const currentUserId = () => selectUser(store.getState())?.id;
