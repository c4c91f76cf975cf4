import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Presses the first button whose name contains, or matches, `name`. */
export const pressButton = (page, name) =>
  page.getByRole('button', { name }).first().click();

/** Finds text on the current screen. Screens lower in the stack stay in the DOM. */
export const getVisibleText = (page, text, options) =>
  page.getByText(text, options).filter({ visible: true });

export const openCrop = (page, cropName) =>
  page.getByTestId('crop-card').filter({ hasText: cropName }).click();

/** From the crop picker, selects a pest on the main screen. */
export const selectPest = async (page, cropName, kind, pestName) => {
  await openCrop(page, cropName);
  await page
    .getByTestId('kind-tabs')
    .getByRole('tab')
    .nth(kind === 'insect' ? 0 : 1)
    .click();
  await page.getByTestId('pest-dropdown').click();
  await page
    .getByRole('dialog')
    .getByRole('radio', { name: pestName })
    .first()
    .click();
};

export const expectNoSeriousAxeViolation = async page => {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const descriptions = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
  expect.soft(descriptions).toEqual([]);
};
