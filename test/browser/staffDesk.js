import { createStaff } from '../helpers/people.js';

/** Opens a queue, or a file, as a new staff member at a wide screen. */
export async function openDesk(app, path) {
  await app.page.setViewportSize({ width: 1360, height: 820 });
  await app.open(`/staff/${path}`, { as: await createStaff() });
  const file = app.page.getByRole('region', { name: 'File' });
  return {
    ...app,
    file,

    /** Searches the queue and opens the match. */
    async find(words) {
      await app.page.getByRole('searchbox').fill(words);
      await app.page.getByRole('button', { name: words }).first().click();
      await file.getByText(words).first().waitFor();
    },

    /** Taps a decision, gives its reason if it takes one, and confirms. */
    async decide(action, reason) {
      await app.button(action).click();
      if (reason) await app.field('Reason').fill(reason);
      await app.page.getByRole('dialog').getByRole('button', { name: action, exact: true }).click();
    },
  };
}
