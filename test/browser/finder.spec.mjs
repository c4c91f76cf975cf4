import { expect, test } from './support/fixtures.mjs';
import { getVisibleText, pressButton, selectPest } from './support/page.mjs';

test('offline, a mistyped product leads to its directions on each crop', async ({
  page,
  context,
  sharedDeployment,
}) => {
  await page.goto(sharedDeployment.url);
  await page.getByTestId('crop-card').first().waitFor();
  await context.setOffline(true);
  await pressButton(page, 'Search');
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('captn 80');
  await pressButton(page, 'Captan 80 WDG');
  const cards = page.getByTestId('listing-card');
  await expect(cards.filter({ hasText: 'Peach' })).toContainText(
    'Harvest after24 hours',
  );
  await expect(cards.filter({ hasText: 'Blueberry' })).toContainText(
    'Harvest after48 hours',
  );
});

test('a spray recorded from the finder rules out its group next time', async ({
  page,
  sharedDeployment,
}) => {
  const openFinder = async () => {
    await page.goto(sharedDeployment.url);
    await selectPest(page, 'Peach', 'disease', 'Brown rot');
    await pressButton(page, 'What can I spray?');
  };
  await openFinder();
  await pressButton(page, 'Fenbuconazole 2F');
  await pressButton(page, 'Record a spray');
  await page.getByLabel('Block name').fill('Hilltop');
  await pressButton(page, 'Save');
  await getVisibleText(page, 'Keep out until').first().waitFor();
  // The toast appears once the write is durable.
  await getVisibleText(page, 'Spray saved').waitFor();

  await openFinder();
  await expect(getVisibleText(page, 'Last used: group 3')).toBeVisible();
  await page.getByRole('tab', { name: 'Ruled out' }).click();
  await expect(
    page.getByTestId('candidate').filter({ hasText: 'Propiconazole 3.6 EC' }),
  ).toContainText('Group 3 again');
});
