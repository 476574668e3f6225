import { createSlice } from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  // `welcomed` is set once this person has a profile, or has chosen to look around without one.
  initialState: { user: null, welcomed: false },
  reducers: {
    sessionRestored: (state, { payload }) => ({ ...state, ...payload }),
    signedIn: (_, { payload: user }) => ({ user, welcomed: false }),
    signedOut: (state) => ({ ...state, user: null }),
    welcomePassed: (state) => ({ ...state, welcomed: true }),
  },
  selectors: { selectUser: (state) => state.user, selectWelcomed: (state) => state.welcomed },
});

export const { sessionRestored, signedIn, signedOut, welcomePassed } = sessionSlice.actions;
export const { selectUser, selectWelcomed } = sessionSlice.selectors;
