import { pressButton } from './page.mjs';

/** In the spray finder, checks each of `names` in the sheet that `chipName` opens. */
export const checkSheetOptions = async (page, chipName, names) => {
  await pressButton(page, chipName);
  const sheet = page.getByRole('dialog');
  for (const name of names) {
    const filter = sheet.getByRole('searchbox');
    if (await filter.isVisible()) {
      await filter.fill(name);
    }
    await sheet
      .getByRole('checkbox', { name: new RegExp(`^${name}\\b`, 'i') })
      .first()
      .click();
  }
};
