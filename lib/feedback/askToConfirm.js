import { createSlot } from './slot';

export const questionSlot = createSlot();

/** Shows `{ title, message, confirmLabel, cancelLabel?, danger? }` and resolves to whether the person agreed. */
export function askToConfirm(question) {
  questionSlot.read()?.answer(false);
  return new Promise((resolve) => {
    questionSlot.fill({
      ...question,
      answer(agreed) {
        questionSlot.fill(null);
        resolve(agreed);
      },
    });
  });
}
