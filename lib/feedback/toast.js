import { explain } from '../i18n/explain';
import { createSlot } from './slot';

export const toastSlot = createSlot();

/** A passing message, with an optional `{ label, onPress }` such as Undo. */
export const toast = (message, action) => toastSlot.fill({ message, action });

export const toastError = (error) => toast(explain(error));
