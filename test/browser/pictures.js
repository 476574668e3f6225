import { drawSpecimens } from '../../dev/local/specimens.js';

/** Taps `button` and answers the file chooser that it opens. */
export async function choosePicture(button, buffer) {
  const [chooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

/** Fills both slots of Verify identity, in either language. */
export async function chooseIdentityPictures({ page }) {
  const pictures = await drawSpecimens({ name: 'Camille', born: '20/05/1995' });
  for (const [place, picture] of Object.values(pictures).entries()) {
    const slot = page.getByRole('group').nth(place);
    await choosePicture(slot.getByRole('button').last(), picture);
    await slot.locator('img').first().waitFor();
  }
}
