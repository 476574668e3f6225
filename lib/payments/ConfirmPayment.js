import { createContext } from 'react';

/** Holds the `confirm()` that the app's entry handed over. See confirmInBrowser. */
export const ConfirmPayment = createContext(null);
