import { expect, getButton, getField, getHeading, pickPhotos, POSTCODES, test } from './harness';

test.use({ locale: 'fr-FR' });

test('a French phone goes from photo to price in French', async ({ page }) => {
  await getButton(page, 'Nouvelle estimation').click();
  await getButton(page, /^Choc carrosserie/).click();
  await getButton(page, 'Ajouter la portière gauche').click();
  await pickPhotos(getButton(page, 'Galerie'), ['dent']);
  await expect(page.getByRole('img', { name: 'Photo 1' })).toBeVisible();
  await getButton(page, 'Analyser').click();
  await expect(getHeading(page, 'Bosse')).toBeVisible();

  await getButton(page, 'Voir les prix').click();
  await getField(page, 'Code postal').fill(POSTCODES.mende);
  await getButton(page, 'Afficher les prix').click();

  await expect(getHeading(page, '1 estimation · 48000')).toBeVisible();
  await expect(getButton(page, /Carrosserie du Gévaudan/)).toContainText(/422\s€\s*TTC/);
});
